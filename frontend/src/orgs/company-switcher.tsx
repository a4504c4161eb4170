import { orgsApi, type Membership } from '@pabal/contract/orgs';
import { router } from 'expo-router';
import { useState } from 'react';
import { useApi } from '@/src/api/queries';
import { switchMember, useIdentity } from '@/src/api/session';
import { Button } from '@/src/components/button';
import { Chip } from '@/src/components/inputs/chips';
import { Column } from '@/src/components/layout';
import { Dialog } from '@/src/components/overlays/dialog';
import { attempt } from '@/src/components/overlays/toasts';
import { Row, type RowProps } from '@/src/components/row';
import { Banner, Loaded } from '@/src/components/states';
import { mayLeave } from '@/src/hooks/use-leave-guard';
import { useStrings } from './strings';

export function MembershipRow({
  membership: { orgName, role },
  ...row
}: { membership: Membership } & Pick<RowProps, 'onPress' | 'selected'>) {
  const t = useStrings();
  return (
    <Row
      {...row}
      icon={orgName ? 'business-outline' : 'person-outline'}
      title={orgName ?? t('noCompany')}
      second={t(role)}
    />
  );
}

export function CompanyDialog({ onClose }: { onClose: () => void }) {
  const t = useStrings();
  const currentId = useIdentity().member.id;

  async function leaveFor(href: string, memberId = currentId) {
    if (!(await mayLeave())) return;
    onClose();
    // Leaving first keeps the other member from opening, and so receipting, whatever is on screen.
    router.push(href);
    if (memberId !== currentId) await attempt(() => switchMember(memberId));
  }

  return (
    <Dialog title={t('switchCompany')} onClose={onClose}>
      <Column gap="sm">
        <Loaded query={useApi(orgsApi.memberships, {})}>
          {({ items }) =>
            items.map((membership) => (
              <MembershipRow
                key={membership.id}
                membership={membership}
                selected={membership.id === currentId}
                onPress={() => (membership.id === currentId ? onClose() : leaveFor('/', membership.id))}
              />
            ))
          }
        </Loaded>
      </Column>
      <Column gap="xs">
        <Button kind="outline" icon="add" label={t('createOrg')} onPress={() => leaveFor('/sign-up')} />
        <Button kind="quiet" label={t('haveInvite')} onPress={() => leaveFor('/invite')} />
      </Column>
    </Dialog>
  );
}

/** For a record that was not found, which another of the user's organizations may hold. */
export function OtherCompanyHint() {
  const t = useStrings();
  const count = useApi(orgsApi.memberships, {}).data?.items.length ?? 0;
  const [isOpen, setIsOpen] = useState(false);
  if (count < 2) return null;
  return (
    <>
      <Banner
        tone="blue"
        text={t('maybeElsewhere')}
        action={{ label: t('switchCompany'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && <CompanyDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function CompanySwitcher() {
  const t = useStrings();
  const name = useIdentity().org?.name ?? t('noCompany');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        chosen
        icon="business-outline"
        trailingIcon="chevron-down"
        label={name}
        aria-label={t('switchFrom', { name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CompanyDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
