import { currentMemberId, leftOrg, signIn } from '@/src/api/session';
import { clearPrompts } from '@/src/components/overlays/prompts';
import { clearToasts, toast } from '@/src/components/overlays/toasts';
import { translate } from './strings';

/** Takes one member's toasts and questions off the screen before the next arrives. Returns the way to stop. */
export function watchMemberChanges() {
  let memberId = currentMemberId();
  return signIn.subscribe(() => {
    if (memberId === currentMemberId()) return;
    memberId = currentMemberId();
    clearToasts();
    clearPrompts();
  });
}

export const announceRemovals = () =>
  leftOrg.subscribe(() => toast(translate('removed', { name: leftOrg.get()?.name ?? '' }), { tone: 'red' }));
