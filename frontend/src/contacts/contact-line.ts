import type { ContactDetails } from '@pabal/contract/contacts';
import { formatPhoneNumber } from '@pabal/contract/phone-numbers';
import { dotted } from '@/src/i18n/format';

/** What stands under a contact's name. */
export const contactLine = ({ company, person, email, mobile, fax }: ContactDetails) =>
  `${dotted(company && person, formatPhoneNumber(mobile) || (fax && `FAX ${formatPhoneNumber(fax)}`))}\n${email}`.trim();
