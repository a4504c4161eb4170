import type { MessageSummary } from '@pabal/contract/messages';
import { useIdentity } from '@/src/api/session';
import { usePersonName } from '@/src/orgs/use-person-name';
import { useStrings } from './strings';

/** Who a message is from and to. */
export function useNames({ sender, firstRecipient, total }: MessageSummary) {
  const t = useStrings();
  const nameOf = usePersonName();
  const { member } = useIdentity();
  const name = firstRecipient ? nameOf(firstRecipient) : member.name;
  return { from: nameOf(sender), to: total > 1 ? t('andOthers', { name, count: total - 1 }) : name };
}
