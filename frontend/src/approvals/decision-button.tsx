import type { Endpoint } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import { issuesIn } from '@pabal/contract/core/issues';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef } from 'react';
import type * as z from 'zod';
import { ApiError } from '@/src/api/api-error';
import { Button } from '@/src/components/button';
import { askText } from '@/src/components/overlays/ask-text';
import { useAction } from '@/src/hooks/use-action';
import { currentLanguage } from '@/src/i18n';
import { useStrings } from './strings';

const decisions = {
  approve: { icon: 'checkmark', kind: 'solid', tone: 'green', feedback: NotificationFeedbackType.Success },
  reject: { icon: 'close', kind: 'outline', tone: 'red', feedback: NotificationFeedbackType.Warning },
} as const;

interface Props {
  endpoint: Endpoint<z.ZodType<unknown, { id: string; comment?: string }>>;
  decision: keyof typeof decisions;
  id: string;
  title: string;
}

/** Asks for a comment by the endpoint's own rules, then approves or rejects. */
export function DecisionButton({ endpoint, decision, id, title }: Props) {
  const t = useStrings();
  const { feedback, ...look } = decisions[decision];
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
