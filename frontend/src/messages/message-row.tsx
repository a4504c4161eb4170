import type { MessageSummary } from '@pabal/contract/messages';
import { Capsule } from '@/src/components/capsule';
import { Row } from '@/src/components/row';
import { useSelection } from '@/src/components/screens/split-view';
import { useFormat } from '@/src/i18n/format';
import { ReceiptChip } from '@/src/receipts/receipt-chip';
import { useStrings } from './strings';
import { useNames } from './use-names';

const looks = {
  sent: { icon: 'paper-plane-outline', tone: 'blue' },
  unread: { icon: 'mail-outline', tone: 'green' },
  opened: { icon: 'mail-open-outline', tone: 'grey' },
} as const;

export function MessageRow({ message }: { message: MessageSummary }) {
  const t = useStrings();
  const format = useFormat();
  const { from, to } = useNames(message);
  const { selectedId, select } = useSelection('/messages');
  const { id, read, total, readAt } = message;
  const isSent = read !== undefined;

  return (
    <Row
      {...(isSent ? looks.sent : looks[readAt ? 'opened' : 'unread'])}
      title={message.subject}
      second={isSent ? t('toNames', { names: to }) : from}
      date={format.recent(message.sentAt)}
      capsules={
        <>
          {readAt === null && <Capsule tone="green" label={t('unread')} />}
          {message.hasAttachments && <Capsule icon="attach" label={t('attached')} />}
        </>
      }
      after={isSent && <ReceiptChip read={read} total={total} href={`/messages/${id}/recipients`} />}
      selected={id === selectedId}
      onPress={() => select(id)}
    />
  );
}
