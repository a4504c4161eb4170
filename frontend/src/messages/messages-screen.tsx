import { messagesApi } from '@pabal/contract/messages';
import { router } from 'expo-router';
import { useIsOnline } from '@/src/api/connection';
import { useList } from '@/src/api/queries';
import { Tabs } from '@/src/components/inputs/chips';
import { ListScreen } from '@/src/components/screens/list-screen';
import { SplitView } from '@/src/components/screens/split-view';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { isQueued, type Draft } from '@/src/offline/draft';
import { DraftRow } from '@/src/offline/draft-row';
import { readDrafts } from '@/src/offline/draft-store';
import { useDrafts } from '@/src/offline/use-drafts';
import { MESSAGE_DRAFT, type MessageValues } from './compose-screens';
import { MessageDetail } from './message-detail';
import { MessageRow } from './message-row';
import { useStrings } from './strings';

const boxes = ['inbox', 'sent', 'drafts'] as const;

const renderDraft = (draft: Draft<MessageValues>) => (
  <DraftRow
    key={draft.id}
    draft={draft}
    title={draft.values.subject}
    second={draft.values.body}
    onPress={() => router.push(`/messages/new?draft=${draft.id}`)}
  />
);

function MessageList() {
  const t = useStrings();
  const isOnline = useIsOnline();
  const [box, setBox] = useUrlChoice('box', boxes);
  const drafts = useDrafts<MessageValues>(MESSAGE_DRAFT);
  const queued = drafts.filter(isQueued);
  const messages = useList(messagesApi.list, { box: box === 'sent' ? box : 'inbox' });
  const add = { label: t('newMessage'), onPress: () => router.push('/messages/new') };
  const options = boxes.map((value) => ({
    value,
    label: t(value),
    count: value === 'drafts' ? drafts.length : 0,
  }));

  const screen = {
    title: t('messages'),
    add,
    filters: <Tabs options={options} value={box} onChange={setBox} />,
    empty: { icon: 'mail-outline', title: t(`${box}.empty`), hint: t(`${box}.hint`), action: add },
  } as const;

  // An error under a message that was just queued would read as if the message had failed.
  const hasOnlyQueue = box === 'sent' && queued.length > 0 && !isOnline && !messages.items;
  const onDevice = box === 'drafts' ? drafts : hasOnlyQueue && queued;

  return onDevice ? (
    <ListScreen
      {...screen}
      list={{ items: onDevice, error: null, hasMore: false, loadMore() {}, refetch: readDrafts }}
      renderItem={renderDraft}
    />
  ) : (
    <ListScreen
      {...screen}
      list={messages}
      header={box === 'sent' && queued.length > 0 && queued.map(renderDraft)}
      renderItem={(message) => <MessageRow message={message} />}
    />
  );
}

export const MessagesScreen = () => (
  <SplitView icon="mail-outline" list={<MessageList />} detail={(id) => <MessageDetail id={id} />} />
);
