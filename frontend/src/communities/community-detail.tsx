import { communitiesApi } from '@pabal/contract/communities';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { Section } from '@/src/components/card';
import { Tabs } from '@/src/components/inputs/chips';
import { askText } from '@/src/components/overlays/ask-text';
import { confirm } from '@/src/components/overlays/prompts';
import { DetailScreen } from '@/src/components/screens/screen';
import { Banner } from '@/src/components/states';
import { useAction, useRefresh } from '@/src/hooks/use-action';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { MembersTab } from './members-tab';
import { PostsTab } from './posts-tab';
import { useStrings } from './strings';
import type { TabFrame } from './tab-frame';

const tabs = ['board', 'advice', 'members'] as const;

export interface MeetingsSlot {
  /** The regular advice meetings. They belong to the schedule, which stands above this feature. */
  meetings: (communityId: string) => ReactNode;
}

function Advisers({ names }: { names: string[] }) {
  const t = useStrings();
  return names.length > 0 ? (
    <Banner tone="blue" icon="ribbon-outline" text={t('advisedBy', { names: names.join(', ') })} />
  ) : (
    <Banner text={t('noAdviser')} />
  );
}

export function CommunityDetail({ id, meetings }: MeetingsSlot & { id: string }) {
  const t = useStrings();
  const [tab, setTab] = useUrlChoice('tab', tabs);
  const query = useApi(communitiesApi.read, { id });
  const refresh = useRefresh();
  const end = useAction(communitiesApi.endMembership, { onDone: () => router.replace('/communities') });

  const community = query.data;
  if (!community)
    return (
      <DetailScreen title={t('title')} back="/communities" query={query}>
        {() => null}
      </DetailScreen>
    );

  const { name, hostOrgName, ownMembershipId, adviserNames, actions } = community;

  const rename = () =>
    askText({
      title: t('rename'),
      label: t('name'),
      action: t('rename'),
      initial: name,
      save: (name) => call(communitiesApi.rename, { id, name }).then(refresh),
    });

  async function leave(membershipId: string) {
    const question = { title: t('leaveTitle', { name }), text: t('accessEnds'), action: t('leaveAction') };
    if (await confirm({ ...question, danger: true })) end.run({ id: membershipId });
  }

  const frame: TabFrame = {
    title: name,
    second: t('hostedBy', { name: hostOrgName }),
    back: '/communities',
    menu: [
      actions.includes('rename') && { label: t('rename'), icon: 'create-outline', onPress: rename },
      ownMembershipId !== null && {
        label: t('leave'),
        icon: 'exit-outline',
        tone: 'red',
        onPress: () => leave(ownMembershipId),
      },
    ],
    filters: (
      <Tabs value={tab} onChange={setTab} options={tabs.map((value) => ({ value, label: t(value) }))} />
    ),
  };

  if (tab === 'members') return <MembersTab community={community} frame={frame} />;
  return (
    <PostsTab communityId={id} kind={tab} frame={frame}>
      {tab === 'advice' && (
        <>
          <Advisers names={adviserNames} />
          {meetings(id)}
          <Section title={t('threads')} />
        </>
      )}
    </PostsTab>
  );
}
