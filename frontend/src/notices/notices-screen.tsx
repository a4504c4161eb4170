import { mayCall } from '@pabal/contract/core/endpoint';
import { noticesApi, type NoticeSummary } from '@pabal/contract/notices';
import { router } from 'expo-router';
import { useList } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Capsule } from '@/src/components/capsule';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { useFormat } from '@/src/i18n/format';
import { DraftRow } from '@/src/offline/draft-row';
import { useDrafts } from '@/src/offline/use-drafts';
import { NoticeDetail } from './notice-detail';
import { NOTICE_DRAFT, type NoticeValues } from './notice-forms';
import { useStrings } from './strings';

function NoticeRow({ id, title, author, pinned, isUnread, createdAt }: NoticeSummary) {
  const t = useStrings();
  const format = useFormat();
  const { selectedId, select } = useSelection('/notices');
  return (
    <Row
      icon={pinned ? 'pin-outline' : 'megaphone-outline'}
      tone={isUnread ? 'green' : 'grey'}
      title={title}
      second={author.name}
      date={format.recent(createdAt)}
      capsules={
        <>
          {pinned && <Capsule tone="amber" label={t('pinned')} />}
          {isUnread && <Capsule tone="green" label={t('unread')} />}
        </>
      }
      selected={id === selectedId}
      onPress={() => select(id)}
    />
  );
}

function NoticeList() {
  const t = useStrings();
  const mayPost = mayCall(useIdentity().member.role, noticesApi.create.caller);
  const add = mayPost && { label: t('newNotice'), onPress: () => router.push('/notices/new') };
  const drafts = useDrafts<NoticeValues>(NOTICE_DRAFT).map((draft) => (
    <DraftRow
      key={draft.id}
      draft={draft}
      title={draft.values.title}
      onPress={() => router.push(`/notices/new?draft=${draft.id}`)}
    />
  ));
  return (
    <ListScreen
      title={t('notices')}
      phoneBack="/"
      add={add}
      header={drafts.length > 0 && drafts}
      list={useList(noticesApi.list, {})}
      empty={{
        icon: 'megaphone-outline',
        title: t('empty'),
        hint: t(mayPost ? 'emptyAdminHint' : 'emptyHint'),
        action: add,
      }}
      renderItem={(notice) => <NoticeRow {...notice} />}
    />
  );
}

export const NoticesScreen = () => (
  <SplitView icon="megaphone-outline" list={<NoticeList />} detail={(id) => <NoticeDetail id={id} />} />
);
