import { orgsApi, type ManagedMember } from '@pabal/contract/orgs';
import { router } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { FeaturedCard } from '@/src/components/card';
import { Facts } from '@/src/components/facts';
import { ConfirmButton } from '@/src/components/overlays/confirm-button';
import { DetailScreen } from '@/src/components/screens/screen';
import { Banner } from '@/src/components/states';
import { useAction } from '@/src/hooks/use-action';
import { useCommon } from '@/src/i18n/common';
import { useFormat } from '@/src/i18n/format';
import { MailboxLink } from './mailbox-link';
import { MemberCapsules } from './member-capsules';
import { useStrings } from './strings';

function MemberButtons({ id, name, actions }: ManagedMember) {
  const t = useStrings();
  const common = useCommon();
  const resend = useAction(orgsApi.resendInvite, { success: t('inviteSent') });
  const cancel = useAction(orgsApi.cancelInvite, {
    success: t('inviteCancelled'),
    onDone: () => router.replace('/members'),
  });

  return (
    <>
      {actions.includes('resend') && (
        <Button
          icon="mail-outline"
          label={t('resend')}
          busy={resend.isPending}
          onPress={() => resend.run({ id })}
        />
      )}
      {actions.includes('edit') && (
        <Button
          kind={actions.includes('resend') ? 'outline' : 'solid'}
          icon="create-outline"
          label={common('edit')}
          onPress={() => router.push(`/members/${id}/edit`)}
        />
      )}
      {actions.includes('cancelInvite') && (
        <ConfirmButton
          label={t('cancelInvite')}
          busy={cancel.isPending}
          question={{ title: t('cancelTitle', { name }), text: t('cancelText') }}
          onPress={() => cancel.run({ id })}
        />
      )}
      {actions.includes('remove') && (
        <Button
          kind="outline"
          tone="red"
          label={t('remove')}
          onPress={() => router.push(`/members/${id}/remove`)}
        />
      )}
    </>
  );
}

export function MemberDetail({ id }: { id: string }) {
  const t = useStrings();
  const format = useFormat();
  return (
    <DetailScreen title={t('member')} back="/members" query={useApi(orgsApi.readMember, { id })}>
      {(member) => (
        <>
          <FeaturedCard
            headline={member.name}
            capsules={<MemberCapsules member={member} />}
            deadline={
              member.invite?.state === 'waiting' &&
              t('inviteUntil', { time: format.dateTime(member.invite.expiresAt) })
            }
          />
          {member.invite?.state === 'refused' && <Banner tone="red" text={t('refusedHint')} />}
          <Facts
            facts={[
              [t('email'), member.email],
              [t('phone'), member.phone],
              [t('department'), member.deptName ?? t('noDepartment')],
              [t('loginId'), member.loginId],
              [t('added'), format.date(member.createdAt)],
            ]}
          />
          <MemberButtons {...member} />
          {member.invite?.state === 'waiting' && <MailboxLink />}
        </>
      )}
    </DetailScreen>
  );
}
