import * as z from 'zod';
import { endpoint } from '../core/endpoint';
import { id, nothing, text } from '../core/fields';

/** An organization's code as people type it. */
export const typedOrgCode = text(20).overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase());

export const storedDetails = z.object({
  company: z.string(),
  person: z.string(),
  email: z.string(),
  mobile: z.string(),
  fax: z.string(),
  orgCode: z.string(),
});

/** `name` is the company, or else the person. A detail that is not known is empty. Numbers are in E.164. */
export const contact = storedDetails.extend({ id, name: z.string(), groupIds: z.array(id) });
export type Contact = z.output<typeof contact>;

const actions = z.array(z.enum(['edit', 'delete']));
export const contactWithActions = contact.extend({ actions });

export const contactGroup = z.object({ id, name: z.string(), size: z.number(), actions });
export type ContactGroup = z.output<typeof contactGroup>;

/** Apart from the other endpoints, so that a picker does not load the phone number tables. */
export const addressBook = endpoint({
  method: 'GET',
  path: '/address-book',
  summary: 'Every contact, for pickers',
  caller: 'staff',
  input: nothing,
  output: z.object({ contacts: z.array(contact), groups: z.array(contactGroup) }),
});
