import { messagesApi, type Message } from '@pabal/contract/messages';
import { router } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Card, FeaturedCard } from '@/src/components/card';
import { Facts } from '@/src/components/facts';
import { DetailScreen } from '@/src/components/screens/screen';
import { useSelection } from '@/src/components/screens/split-view';
import { Text } from '@/src/components/text';
import { AttachmentList } from '@/src/files/attachment-list';
import { useFormat } from '@/src/i18n/format';
import { ReceiptChip } from '@/src/receipts/receipt-chip';
import { useReceipt } from '@/src/receipts/use-receipt';
import { bodyStyle } from '@/src/rich-text/look';
import { useStrings } from './strings';
import { useNames } from './use-names';

function OpenMessage({ message }: { message: Message }) {
  const t = useStrings();
  const format = useFormat();
  const { from, to } = useNames(message);
  const { select } = useSelection('/messages');
  const { id, body, read, total, replyToId } = message;
  const receipts = read !== undefined && (
    <ReceiptChip read={read} total={total} href={`/messages/${id}/recipients`} />
  );
  useReceipt('message', message);

  return (
    <>
      <FeaturedCard
        headline={message.subject}
        date={format.dateTime(message.sentAt)}
        capsules={<Capsule tone={receipts ? 'blue' : 'green'} label={t(receipts ? 'sent' : 'received')} />}
      />
      <Facts
        facts={[
          [t('from'), from],
          [t('to'), to],
          [t('openedBy'), receipts],
        ]}
      />
      {body ? (
        <Card>
          <Text selectable style={bodyStyle}>
            {body}
          </Text>
        </Card>
      ) : null}
      <AttachmentList files={message.attachments} />
      {message.actions.includes('reply') && (
        <Button
          icon="arrow-undo-outline"
          label={t('reply')}
          onPress={() => router.push(`/messages/${id}/reply`)}
        />
      )}
      {replyToId ? <Button kind="outline" label={t('original')} onPress={() => select(replyToId)} /> : null}
    </>
  );
}

export function MessageDetail({ id }: { id: string }) {
  const t = useStrings();
  return (
    <DetailScreen title={t('message')} back="/messages" query={useApi(messagesApi.read, { id })}>
      {(message) => <OpenMessage message={message} />}
    </DetailScreen>
  );
}
