import { approvalsApi } from '@pabal/contract/approvals';
import { useApi } from '@/src/api/queries';
import { Capsule } from '@/src/components/capsule';
import { FeaturedCard } from '@/src/components/card';
import { DetailScreen } from '@/src/components/screens/screen';
import { Text } from '@/src/components/text';
import { AttachmentList } from '@/src/files/attachment-list';
import { dotted, useFormat } from '@/src/i18n/format';
import { RichText } from '@/src/rich-text/rich-text';
import { ApprovalButtons } from './approval-buttons';
import { ApprovalLine } from './approval-line';
import { stateTones } from './looks';
import { useStrings } from './strings';

export function ApprovalDetail({ id }: { id: string }) {
  const t = useStrings();
  const format = useFormat();
  return (
    <DetailScreen title={t('request')} back="/approvals" query={useApi(approvalsApi.read, { id })}>
      {(approval) => (
        <>
          <FeaturedCard
            headline={approval.title}
            capsules={<Capsule tone={stateTones[approval.state]} label={t(approval.state)} />}
            date={format.dateTime(approval.submittedAt ?? approval.updatedAt)}
          >
            <Text variant="second">{dotted(t(approval.formType), approval.requester.name)}</Text>
          </FeaturedCard>
          <RichText html={approval.body} />
          <AttachmentList files={approval.attachments} />
          <ApprovalLine approval={approval} />
          <ApprovalButtons approval={approval} />
        </>
      )}
    </DetailScreen>
  );
}
