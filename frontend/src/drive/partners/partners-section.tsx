import type { Folder } from '@pabal/contract/drive/folders';
import type { Share } from '@pabal/contract/drive/shares';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ListQuery } from '@/src/api/queries';
import { Button, type Action } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Column } from '@/src/components/layout';
import { Avatar, PeopleStrip } from '@/src/components/people-strip';
import { Row } from '@/src/components/row';
import { InlineList } from '@/src/components/screens/list-screen';
import { Text } from '@/src/components/text';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useCommon } from '@/src/i18n/common';
import { rootPath } from '../places';
import { ExtendButtons } from './expiry';
import { PartnerDialog } from './partner-dialog';
import { lookOf, ShareCapsules, useDeadlineWords } from './share-state';
import { useStrings } from './strings';
import { usePartners } from './use-partners';

interface ListProps {
  list: ListQuery<Share>;
  onOpen: (id: string) => void;
}

function PartnerRows({ list, onOpen }: ListProps) {
  const t = useStrings();
  const deadline = useDeadlineWords();
  // Two people of one company go by the same name.
  const hasNamesake = ({ id, partnerName }: Share) =>
    list.items?.some((other) => other.id !== id && other.partnerName === partnerName);
  return (
    <InlineList
      list={list}
      empty={{ icon: 'people-outline', title: t('noPartners'), hint: t('noPartnersHint') }}
      renderItem={(share) => (
        <Row
          leading={<Avatar name={share.partnerName} size={36} tone={lookOf(share).tone} />}
          title={share.partnerName}
          second={deadline.of(share)}
          capsules={<ShareCapsules share={share} />}
          onPress={() => onOpen(share.id)}
        >
          {hasNamesake(share) && <Text variant="second">{share.partnerEmail}</Text>}
        </Row>
      )}
    />
  );
}

function PartnerStrip({ list, onOpen, invite }: ListProps & { invite: Action }) {
  const t = useStrings();
  const common = useCommon();
  const people = (list.items ?? []).map((share) => {
    const { name, tone, icon } =
      share.state === 'active' && share.hasUploaded
        ? ({ name: 'hasUploaded', tone: 'blue', icon: 'arrow-up' } as const)
        : lookOf(share);
    return {
      id: share.id,
      name: share.partnerName,
      caption: t(name),
      tone,
      badge: icon,
      onPress: () => onOpen(share.id),
    };
  });
  return (
    <>
      <PeopleStrip people={people} invite={invite} />
      {list.hasMore && <Button kind="quiet" label={common('showMore')} onPress={list.loadMore} />}
    </>
  );
}

/** A shared folder's partners, for the host: rows beside the files on a PC, and a strip above them on a phone. */
export function PartnersSection({ folder }: { folder: Folder }) {
  const t = useStrings();
  const isWide = useIsWide();
  const list = usePartners(folder);
  const [openId, setOpenId] = useState<string>();
  const shares = list.items ?? [];
  const opened = shares.find((share) => share.id === openId);
  const { partnerCount = 0, uploadedCount = 0 } = folder.host ?? {};
  const invite: Action = {
    label: t('invite'),
    icon: 'add',
    onPress: () => router.push(rootPath(folder, 'invite')),
  };

  const standing = (
    <>
      {(uploadedCount > 0 || shares.some((share) => share.canUpload && share.state !== 'revoked')) && (
        <Text variant="second">{t('uploadedTally', { uploaded: uploadedCount, count: partnerCount })}</Text>
      )}
      {shares
        .filter((share) => share.moreTimeAskedAt)
        .map((share) => (
          <Card key={share.id}>
            <Text variant="button" tone="amber">
              {t('asksForTime', { name: share.partnerName })}
            </Text>
            <ExtendButtons share={share} />
          </Card>
        ))}
    </>
  );

  return (
    <>
      {isWide ? (
        <Section title={t('partners')} count={partnerCount} action={invite}>
          {standing}
          <PartnerRows list={list} onOpen={setOpenId} />
        </Section>
      ) : (
        <Column gap="sm" role="group" aria-label={t('partners')}>
          <PartnerStrip list={list} onOpen={setOpenId} invite={invite} />
          {standing}
        </Column>
      )}
      {opened && <PartnerDialog share={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
