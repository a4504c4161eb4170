import type { Channel } from '@pabal/contract/fax-sms/records';
import { formatPhoneNumber, parseNumberList } from '@pabal/contract/phone-numbers';
import { useMemo } from 'react';
import { useAddressBook } from '@/src/contacts/use-address-book';
import { dotted } from '@/src/i18n/format';

/**
 * Turns picked contacts and groups into numbers here, so that the server reads the very text that was counted,
 * even if the address book changes in between.
 */
export function useRecipients(channel: Channel, pickedIds: string[], pasted: string) {
  const { contacts, groups } = useAddressBook();
  const field = channel === 'sms' ? 'mobile' : 'fax';

  const options = useMemo(
    () => [
      ...groups,
      ...contacts.map((option) => ({
        ...option,
        second: dotted(option.second, formatPhoneNumber(option.contact[field])),
      })),
    ],
    [contacts, groups, field],
  );

  return useMemo(() => {
    const picked = contacts
      .map((option) => option.contact)
      .filter((contact) => [contact.id, ...contact.groupIds].some((id) => pickedIds.includes(id)));
    const text = [...picked.map((contact) => contact[field]), pasted].join('\n');
    const namesWithoutNumber = picked.filter((contact) => !contact[field]).map((contact) => contact.name);
    return { options, text, namesWithoutNumber, ...parseNumberList(text) };
  }, [contacts, options, field, pickedIds, pasted]);
}
