import { transfersApi, type Address } from '@pabal/contract/transfers';
import type { Transfer } from '@pabal/contract/transfers/records';
import { useMemo } from 'react';
import { useApi } from '@/src/api/queries';
import type { IconName } from '@/src/components/icon';
import { useAddressBook } from '@/src/contacts/use-address-book';
import { dotted } from '@/src/i18n/format';
import { useSendStrings } from './send-strings';

/** A picker's values are texts, so each holds its address as JSON. */
export const toPickerValue = (address: Address) => JSON.stringify(address);
export const fromPickerValue = (value: string) => JSON.parse(value) as Address;

const option = (address: Address, icon: IconName, label: string, second?: string) => ({
  value: toPickerValue(address),
  icon,
  label,
  second,
});

/** Everyone who can be picked, the widest choices first. A correction also offers the earlier recipients. */
export function useRecipientOptions(corrected?: Transfer) {
  const t = useSendStrings();
  const { contacts, groups } = useAddressBook();
  const { data: known } = useApi(transfersApi.correspondents, {});

  return useMemo(
    () => [
      ...(corrected?.total
        ? [option({ recipientsOf: corrected.id }, 'repeat', t('sameRecipients', { count: corrected.total }))]
        : []),
      ...groups.map(({ value, icon, label, second }) => option({ groupId: value }, icon, label, second)),
      ...(known?.communities ?? []).map(({ id, name }) =>
        option({ communityId: id }, 'globe-outline', name, t('wholeCommunity')),
      ),
      ...(known?.orgs ?? []).map(({ id, name, sharesCommunity }) =>
        option({ orgId: id }, 'business-outline', name, t(sharesCommunity ? 'fellowOrg' : 'pastOrg')),
      ),
      ...contacts
        .filter(({ contact }) => contact.email || contact.orgCode)
        .map(({ value, icon, label, second, contact }) =>
          option(
            { contactId: value },
            icon,
            label,
            dotted(second, contact.orgCode ? t('onPabal') : contact.email),
          ),
        ),
    ],
    [contacts, corrected, groups, known, t],
  );
}
