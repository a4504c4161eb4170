import type { MessageSummary } from '@pabal/contract/messages';
import type { Person } from '@pabal/contract/people';
import { useIdentity } from '@/src/api/session';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';

/** Who a message is from and to. Only people from outside are shown with their company. */
export function useNames({ sender, firstRecipient, total }: MessageSummary) {
  const t = useStrings();
  const format = useFormat();
  const { member, org } = useIdentity();
  const nameOf = (person: Person) => (person.orgName === org?.name ? person.name : format.person(person));
  const name = firstRecipient ? nameOf(firstRecipient) : member.name;
  return { from: nameOf(sender), to: total > 1 ? t('andOthers', { name, count: total - 1 }) : name };
}
