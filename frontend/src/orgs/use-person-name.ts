import type { Person } from '@pabal/contract/people';
import { useIdentity } from '@/src/api/session';
import { useFormat } from '@/src/i18n/format';

/** Names a colleague by name alone, and anyone else with their company. */
export function usePersonName() {
  const format = useFormat();
  const { org } = useIdentity();
  return (person: Person) => (person.orgName === org?.name ? person.name : format.person(person));
}
