import { approvalsApi, type Approval } from '@pabal/contract/approvals';
import { router } from 'expo-router';
import { Button } from '@/src/components/button';
import { ConfirmButton } from '@/src/components/overlays/confirm-button';
import { useAction } from '@/src/hooks/use-action';
import { useCommon } from '@/src/i18n/common';
import { discardDraft } from '@/src/offline/draft-store';
import { useDirectory } from '@/src/orgs/use-directory';
import { DecisionButton } from './decision-button';
import { REQUEST_DRAFT } from './request-forms';
import { useStrings } from './strings';

interface Props {
  approval: Approval;
}

function WithdrawButton({ approval: { id } }: Props) {
  const t = useStrings();
  const { run, isPending } = useAction(approvalsApi.withdraw, { success: t('withdrew') });
  return (
    <ConfirmButton
      tone="amber"
      icon="arrow-undo-outline"
      label={t('withdraw')}
      busy={isPending}
      question={{ title: t('withdrawTitle'), text: t('withdrawText') }}
      onPress={() => run({ id })}
    />
  );
}

/** Copies the request into a new draft, without the approvers who have left since. */
function RewriteButton({ approval: { formType, title, body, attachmentIds, steps } }: Props) {
  const t = useStrings();
  const { colleagues, isFetched } = useDirectory();
  const { run, isPending } = useAction(approvalsApi.create, {
    onDone: ({ id }) => router.push(`/approvals/${id}/edit`),
  });
  const approverIds = [...new Set(steps.map((step) => step.approverId))].filter((id) =>
    colleagues.some(({ value }) => value === id),
  );
  return (
    <Button
      icon="copy-outline"
      label={t('rewrite')}
      disabled={!isFetched}
      busy={isPending}
      onPress={() => run({ formType, title, body, attachmentIds, approverIds, draft: true })}
    />
  );
}

function DeleteButton({ approval: { id, requesterId } }: Props) {
  const t = useStrings();
  const common = useCommon();
  const { run, isPending } = useAction(approvalsApi.deleteDraft, {
    success: t('deleted'),
    onDone() {
      router.dismissTo('/approvals?box=mine');
      return discardDraft({ authorId: requesterId, kind: REQUEST_DRAFT, id });
    },
  });
  return (
    <ConfirmButton
      icon="trash-outline"
      label={common('delete')}
      busy={isPending}
      question={{ title: t('deleteTitle') }}
      onPress={() => run({ id })}
    />
  );
}

/** None of these is ever queued: without a connection, each shows a toast with a retry. */
export function ApprovalButtons({ approval }: Props) {
  const t = useStrings();
  const { id, title, actions } = approval;
  return (
    <>
      {actions.includes('approve') && (
        <DecisionButton endpoint={approvalsApi.approve} decision="approve" id={id} title={title} />
      )}
      {actions.includes('reject') && (
        <DecisionButton endpoint={approvalsApi.reject} decision="reject" id={id} title={title} />
      )}
      {actions.includes('withdraw') && <WithdrawButton approval={approval} />}
      {actions.includes('rewrite') && <RewriteButton approval={approval} />}
      {actions.includes('edit') && (
        <Button
          icon="create-outline"
          label={t('editDraft')}
          onPress={() => router.push(`/approvals/${id}/edit`)}
        />
      )}
      {actions.includes('delete') && <DeleteButton approval={approval} />}
    </>
  );
}
