import { noticesApi, type Notice } from '@pabal/contract/notices';
import { router } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Button } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { FeaturedCard } from '@/src/components/card';
import { Facts } from '@/src/components/facts';
import { ConfirmButton } from '@/src/components/overlays/confirm-button';
import { DetailScreen } from '@/src/components/screens/screen';
import { Text } from '@/src/components/text';
import { AttachmentList } from '@/src/files/attachment-list';
import { useAction } from '@/src/hooks/use-action';
import { useCommon } from '@/src/i18n/common';
import { dotted, useFormat } from '@/src/i18n/format';
import { ReceiptChip } from '@/src/receipts/receipt-chip';
import { useReceipt } from '@/src/receipts/use-receipt';
import { RichText } from '@/src/rich-text/rich-text';
import { useStrings } from './strings';

function OpenNotice({ notice }: { notice: Notice }) {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const { id, readAt, editedAt, readers } = notice;
  const isAuthor = useIdentity().member.id === notice.authorId;
  useReceipt('notice', notice);
  const remove = useAction(noticesApi.delete, {
    success: t('deleted'),
    onDone: () => router.dismissTo('/notices'),
  });

  return (
    <>
      <FeaturedCard
        headline={notice.title}
        date={format.dateTime(notice.createdAt)}
        capsules={notice.pinned && <Capsule tone="amber" label={t('pinned')} />}
      >
        <Text variant="second">
          {dotted(
            notice.author.name,
            editedAt && t('edited', { time: format.recent(editedAt) }),
            !isAuthor && readAt && t('readAt', { time: format.recent(readAt) }),
          )}
        </Text>
      </FeaturedCard>
      <RichText html={notice.body} />
      <AttachmentList files={notice.attachments} />
      {readers && (
        <Facts
          facts={[[t('readBy'), <ReceiptChip key="chip" {...readers} href={`/notices/${id}/recipients`} />]]}
        />
      )}
      {notice.actions.includes('edit') && (
        <Button
          kind="outline"
          icon="create-outline"
          label={common('edit')}
          onPress={() => router.push(`/notices/${id}/edit`)}
        />
      )}
      {notice.actions.includes('delete') && (
        <ConfirmButton
          icon="trash-outline"
          label={common('delete')}
          busy={remove.isPending}
          question={{ title: t('deleteTitle'), text: t('deleteText') }}
          onPress={() => remove.run({ id })}
        />
      )}
    </>
  );
}

export function NoticeDetail({ id }: { id: string }) {
  const t = useStrings();
  return (
    <DetailScreen title={t('notice')} back="/notices" query={useApi(noticesApi.read, { id })}>
      {(notice) => <OpenNotice notice={notice} />}
    </DetailScreen>
  );
}
