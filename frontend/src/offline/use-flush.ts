import { messageOf } from '@/src/api/api-error';
import { toast } from '@/src/components/overlays/toasts';
import { useRefresh } from '@/src/hooks/use-action';
import type { DraftSlot } from './draft';
import { sendQueued, type Outcome } from './outbox';
import { translate } from './strings';

export function announceOutcome(outcome: Outcome) {
  if (outcome.state === 'sent') toast(translate('sentToast'));
  if (outcome.state === 'refused')
    toast(translate('returnedToast', { reason: messageOf(outcome.error) }), { tone: 'red' });
}

/** Sends a queued draft whose form is no longer waiting for it, and says what became of it. */
export function useFlush() {
  const refresh = useRefresh();
  return async (slot: DraftSlot) => {
    const outcome = await sendQueued(slot);
    announceOutcome(outcome);
    if (outcome.state !== 'waiting') refresh();
    return outcome;
  };
}
