import { approvalsApi, type Approval } from '@pabal/contract/approvals';
import { errors } from '@pabal/contract/core/errors';
import { issuesIn } from '@pabal/contract/core/issues';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useRef } from 'react';
import { ApiError } from '@/src/api/api-error';
import { Button } from '@/src/components/button';
import { askText } from '@/src/components/overlays/ask-text';
import { confirm } from '@/src/components/overlays/prompts';
import { useAction } from '@/src/hooks/use-action';
import { currentLanguage } from '@/src/i18n';
import { useCommon } from '@/src/i18n/common';
import { discardDraft } from '@/src/offline/draft-store';
import { REQUEST_DRAFT } from './request-forms';
import { useStrings } from './strings';

interface Props {
  approval: Approval;
}

const decisions = {
  approve: { icon: 'checkmark', kind: 'solid', tone: 'green', feedback: NotificationFeedbackType.Success },
  reject: { icon: 'close', kind: 'outline', tone: 'red', feedback: NotificationFeedbackType.Warning },
} as const;

function DecisionButton({ approval: { id, title }, decision }: Props & { decision: keyof typeof decisions }) {
  const t = useStrings();
  const { feedback, ...look } = decisions[decision];
  const endpoint = approvalsApi[decision];
  // After a failure, the dialog opens again with what was typed.
  const comment = useRef('');
  const { run, isPending } = useAction(endpoint, {
    success: t(`${decision}.done`),
    onDone: () => void notificationAsync(feedback),
  });

  function check(typed: string) {
    comment.current = typed;
    const [issue] =
      endpoint.input.safeParse({ id, comment: typed }, issuesIn(currentLanguage())).error?.issues ?? [];
    const { status, code } = errors.invalid;
    return issue ? Promise.reject(new ApiError(status, code, issue.message)) : Promise.resolve();
  }

  async function decide() {
    const agreed = await askText({
      title: t(`${decision}.title`),
      text: title,
      label: t(`${decision}.comment`),
      action: t(decision),
      icon: look.icon,
      danger: decision === 'reject',
      initial: comment.current,
      multiline: true,
      save: check,
    });
    if (agreed) run({ id, comment: comment.current });
  }

  return <Button {...look} label={t(decision)} busy={isPending} onPress={decide} />;
}

function WithdrawButton({ approval: { id } }: Props) {
  const t = useStrings();
  const { run, isPending } = useAction(approvalsApi.withdraw, { success: t('withdrew') });
  const question = {
    title: t('withdrawTitle'),
    text: t('withdrawText'),
    action: t('withdraw'),
    danger: true,
  };
  return (
    <Button
      kind="outline"
      tone="amber"
      icon="arrow-undo-outline"
      label={t('withdraw')}
      busy={isPending}
      onPress={async () => (await confirm(question)) && run({ id })}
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
  const question = { title: t('deleteTitle'), action: common('delete'), danger: true };
  return (
    <Button
      kind="outline"
      tone="red"
      icon="trash-outline"
      label={common('delete')}
      busy={isPending}
      onPress={async () => (await confirm(question)) && run({ id })}
    />
  );
}

/** None of these is ever queued: without a connection, each shows a toast with a retry. */
export function ApprovalButtons({ approval }: Props) {
  const t = useStrings();
  const { id, actions } = approval;
  return (
    <>
      {actions.includes('approve') && <DecisionButton approval={approval} decision="approve" />}
      {actions.includes('reject') && <DecisionButton approval={approval} decision="reject" />}
      {actions.includes('withdraw') && <WithdrawButton approval={approval} />}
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
