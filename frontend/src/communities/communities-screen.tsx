import { communitiesApi } from '@pabal/contract/communities';
import { mayCall } from '@pabal/contract/core/endpoint';
import { router } from 'expo-router';
import { call } from '@/src/api/client';
import { useList } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Capsule } from '@/src/components/capsule';
import { askText } from '@/src/components/overlays/ask-text';
import { Row } from '@/src/components/row';
import { InlineList, ListScreen } from '@/src/components/screens/list-screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { useRefresh } from '@/src/hooks/use-action';
import { dotted } from '@/src/i18n/format';
import { newId } from '@/src/utils/new-id';
import { CommunityDetail, type MeetingsSlot } from './community-detail';
import { useStrings } from './strings';

function CommunityList() {
  const t = useStrings();
  const { member, org } = useIdentity();
  const { selectedId, select } = useSelection('/communities');
  const refresh = useRefresh();
  const communities = useList(communitiesApi.list, {});
  const invitations = useList(communitiesApi.invitations, {});

  function askForName() {
    const idempotencyKey = newId();
    return askText({
      icon: 'globe-outline',
      title: t('createTitle'),
      text: t('createText'),
      label: t('name'),
      action: t('create'),
      async save(name) {
        const { id } = await call(communitiesApi.create, { name }, { idempotencyKey });
        refresh();
        select(id);
      },
    });
  }

  const mayCreate = mayCall(member.role, communitiesApi.create.caller);
  const empty = {
    icon: 'globe-outline' as const,
    title: t('none'),
    hint: mayCreate && org ? t('noneHintForAdmin', { code: org.code }) : t('noneHint'),
    action: mayCreate && { label: t('createTitle'), onPress: askForName },
  };

  return (
    <ListScreen
      title={t('title')}
      phoneBack="/more"
      add={mayCreate && { label: t('create'), onPress: askForName }}
      list={communities}
      empty={empty}
      header={
        Boolean(invitations.items?.length) && (
          <InlineList
            list={invitations}
            empty={empty}
            renderItem={({ id, communityName, hostOrgName }) => (
              <Row
                icon="mail-unread-outline"
                tone="amber"
                title={communityName}
                second={t('hostedBy', { name: hostOrgName })}
                capsules={<Capsule tone="amber" label={t('invited')} />}
                onPress={() => router.push(`/communities/accept/${id}`)}
              />
            )}
          />
        )
      }
      renderItem={({ id, name, hostOrgName, memberCount }) => (
        <Row
          icon="globe-outline"
          title={name}
          second={dotted(t('hostedBy', { name: hostOrgName }), t('memberCount', { count: memberCount }))}
          selected={id === selectedId}
          onPress={() => select(id)}
        />
      )}
    />
  );
}

export function CommunitiesScreen({ meetings }: MeetingsSlot) {
  return (
    <SplitView
      icon="globe-outline"
      list={<CommunityList />}
      detail={(id) => <CommunityDetail id={id} meetings={meetings} />}
    />
  );
}
