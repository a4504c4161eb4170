import { communitiesApi, type Community } from '@pabal/contract/communities';
import type { Membership } from '@pabal/contract/communities/memberships';
import { useState } from 'react';
import { useList } from '@/src/api/queries';
import { Capsule } from '@/src/components/capsule';
import { confirm } from '@/src/components/overlays/prompts';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { useAction } from '@/src/hooks/use-action';
import { useFormat } from '@/src/i18n/format';
import { InviteDialog } from './invite-dialog';
import { useStrings } from './strings';
import type { TabFrame } from './tab-frame';

function MemberRow({ membership }: { membership: Membership }) {
  const { id, name, orgId, state, isHost, isAdviser, createdAt, actions } = membership;
  const t = useStrings();
  const format = useFormat();
  const setAdviser = useAction(communitiesApi.setAdviser);
  const end = useAction(communitiesApi.endMembership);
  const isInvited = state === 'invited';

  async function toggleAdviser() {
    const question = { title: t('appointTitle', { name }), text: t('appointText'), action: t('appoint') };
    if (isAdviser || (await confirm({ ...question, icon: 'ribbon-outline' })))
      setAdviser.run({ id, isAdviser: !isAdviser });
  }

  async function remove() {
    const question = { title: t('removeTitle', { name }), text: t('accessEnds'), action: t('remove') };
    if (isInvited || (await confirm({ ...question, danger: true }))) end.run({ id });
  }

  return (
    <Row
      icon={orgId ? 'business-outline' : 'person-outline'}
      tone={isInvited ? 'amber' : 'green'}
      title={name}
      date={format.date(createdAt)}
      capsules={
        <>
          {isHost && <Capsule tone="green" label={t('host')} />}
          {isAdviser && <Capsule tone="blue" label={t('adviser')} />}
          {isInvited && <Capsule tone="amber" label={t('invited')} />}
          {!orgId && <Capsule label={t('individual')} />}
        </>
      }
      menu={[
        actions.includes('setAdviser') && {
          label: t(isAdviser ? 'dismiss' : 'appoint'),
          icon: 'ribbon-outline',
          onPress: toggleAdviser,
        },
        actions.includes('remove') && {
          label: t(isInvited ? 'withdraw' : 'remove'),
          icon: 'person-remove-outline',
          tone: 'red',
          onPress: remove,
        },
      ]}
    />
  );
}

export function MembersTab({ community: { id, actions }, frame }: { community: Community; frame: TabFrame }) {
  const t = useStrings();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <>
      <ListScreen
        {...frame}
        add={actions.includes('invite') && { label: t('invite'), onPress: () => setIsInviting(true) }}
        list={useList(communitiesApi.memberships, { id })}
        empty={{ icon: 'people-outline', title: t('memberCount', { count: 0 }) }}
        renderItem={(membership) => <MemberRow membership={membership} />}
      />
      {isInviting && <InviteDialog communityId={id} onClose={() => setIsInviting(false)} />}
    </>
  );
}
