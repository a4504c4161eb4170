import { contactsApi } from '@pabal/contract/contacts';
import { useList } from '@/src/api/queries';

/** Undefined until the groups have loaded. */
export const useGroupOptions = () =>
  useList(contactsApi.groups, {}).items?.map(({ id, name }) => ({ value: id, label: name }));
