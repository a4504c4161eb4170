import { driveApi } from '@pabal/contract/drive';
import { shareStates, type Share } from '@pabal/contract/drive/shares';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useList } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import type { Action } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Choice } from '@/src/components/inputs/chips';
import { Row, TableCell } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useUrlChoice, useUrlState } from '@/src/hooks/use-url-state';
import { dotted, useFormat } from '@/src/i18n/format';
import { lookOf, ShareCapsules, useDeadlineWords } from '../partners/share-state';
import { useStrings as usePartnerStrings } from '../partners/strings';
import { CHEVRON_WIDTH, TableHead } from '../table-head';
import { useStrings } from './strings';

type Box = 'received' | 'company';

const widths = { state: 230, expiry: 140, lastActivity: 100 };
const columns = ['state', 'expiry', 'lastActivity'] as const;

function ShareRow({ share, box }: { share: Share; box: Box }) {
  const t = useStrings();
  const format = useFormat();
  const isWide = useIsWide();
  const deadline = useDeadlineWords().of(share);
  const date = format.recent(share.lastActivityAt);
  const isReceived = box === 'received';
  const second = isReceived
    ? dotted(share.hostName, share.invitedBy.name)
    : dotted(share.folderName, share.partnerName !== share.partnerEmail && share.partnerEmail);

  const capsules = (
    <>
      <ShareCapsules share={share} />
      {isReceived && share.hasNews && <Capsule tone="blue" label={t('newFiles')} />}
    </>
  );
  const cells = (
    <>
      <TableCell width={widths.state}>{capsules}</TableCell>
      <TableCell width={widths.expiry}>{deadline}</TableCell>
      <TableCell width={widths.lastActivity}>{date}</TableCell>
    </>
  );
  return (
    <Row
      icon={isReceived ? 'folder-outline' : 'business-outline'}
      tone={lookOf(share).tone}
      title={isReceived ? share.folderName : share.partnerName}
      onPress={() =>
        router.push(
          isReceived && share.state === 'invited' ? `/drive/accept/${share.id}` : `/drive/${share.folderId}`,
        )
      }
      {...(isWide ? { second, cells } : { second: `${second}\n${deadline}`.trim(), capsules, date })}
    />
  );
}

export function ShareList({
  box,
  tabs,
  ...head
}: {
  box: Box;
  title: string;
  add?: Action;
  tabs?: ReactNode;
}) {
  const t = useStrings();
  const stateName = usePartnerStrings();
  const { email } = useIdentity().member;
  const [q, setQ] = useUrlState('q');
  const [chosenState, setState] = useUrlChoice('state', ['any', ...shareStates]);
  const isCompany = box === 'company';
  const state = isCompany && chosenState !== 'any' ? chosenState : undefined;
  const list = useList(driveApi.shares, { box, q, state }, { keepPrevious: true });
  const isTable = useIsWide() && Boolean(list.items?.length);

  return (
    <ListScreen
      {...head}
      search={{ label: t('searchShares'), value: q, onChange: setQ }}
      filters={
        <>
          {tabs}
          {isCompany && (
            <Choice
              hideLabel
              label={t('state')}
              options={[
                { value: 'any', label: t('anyState') },
                ...shareStates.map((value) => ({ value, label: stateName(value) })),
              ]}
              value={chosenState}
              onChange={setState}
            />
          )}
        </>
      }
      header={
        isTable && (
          <TableHead
            title={t(isCompany ? 'partner' : 'folder')}
            columns={columns.map((name) => [t(name), widths[name]])}
            trailing={CHEVRON_WIDTH}
          />
        )
      }
      list={list}
      isFiltered={state !== undefined}
      renderItem={(share) => <ShareRow share={share} box={box} />}
      empty={{ icon: 'cloud-outline', title: t(`${box}None`), hint: t(`${box}Hint`, { email }) }}
    />
  );
}
