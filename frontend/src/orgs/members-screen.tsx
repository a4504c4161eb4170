import { orgsApi } from '@pabal/contract/orgs';
import { router } from 'expo-router';
import { useList } from '@/src/api/queries';
import { Tabs } from '@/src/components/inputs/chips';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { useUrlChoice, useUrlState } from '@/src/hooks/use-url-state';
import { dotted } from '@/src/i18n/format';
import { MemberCapsules, toneOf } from './member-capsules';
import { MemberDetail } from './member-detail';
import { useStrings } from './strings';

const tabs = ['current', 'invited', 'removed'] as const;

function MemberList() {
  const t = useStrings();
  const { selectedId, select } = useSelection('/members');
  const [q, setQ] = useUrlState('q');
  const [tab, setTab] = useUrlChoice('status', tabs);
  const status = tab === 'current' ? undefined : tab;
  const list = useList(orgsApi.listMembers, { q, status }, { keepPrevious: true });
  const invite = { label: t('invite'), onPress: () => router.push('/members/new') };

  return (
    <ListScreen
      title={t('members')}
      second={
        list.items && t(list.hasMore ? 'memberCountOrMore' : 'memberCount', { count: list.items.length })
      }
      phoneBack="/more"
      add={invite}
      search={{ label: t('searchMembers'), value: q, onChange: setQ }}
      filters={
        <Tabs value={tab} onChange={setTab} options={tabs.map((value) => ({ value, label: t(value) }))} />
      }
      list={list}
      empty={
        tab === 'removed'
          ? { icon: 'people-outline', title: t('noneRemoved'), hint: t('noneRemovedHint') }
          : { icon: 'mail-outline', title: t('noInvites'), hint: t('noInvitesHint'), action: invite }
      }
      renderItem={(member) => (
        <Row
          icon={member.status === 'invited' ? 'mail-outline' : 'person-outline'}
          tone={toneOf(member)}
          title={member.name}
          second={dotted(member.deptName, member.email)}
          capsules={<MemberCapsules member={member} />}
          selected={member.id === selectedId}
          onPress={() => select(member.id)}
        />
      )}
    />
  );
}

export const MembersScreen = () => (
  <SplitView icon="people-outline" list={<MemberList />} detail={(id) => <MemberDetail id={id} />} />
);
