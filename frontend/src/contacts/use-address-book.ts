import { addressBook } from '@pabal/contract/contacts/records';
import { useMemo } from 'react';
import { useApi } from '@/src/api/queries';
import { useStrings } from './strings';

/** Contacts and groups as picker options. Each contact's option also carries the contact itself. */
export function useAddressBook() {
  const t = useStrings();
  const { data } = useApi(addressBook, {});

  return useMemo(
    () => ({
      contacts: (data?.contacts ?? []).map((contact) => ({
        value: contact.id,
        label: contact.name,
        second: contact.company && contact.person,
        icon: 'person-outline' as const,
        contact,
      })),
      groups: (data?.groups ?? []).map(({ id, name, size }) => ({
        value: id,
        label: name,
        second: t('contactCount', { count: size }),
        icon: 'people-outline' as const,
      })),
    }),
    [data, t],
  );
}
