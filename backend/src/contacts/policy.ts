import { isManager } from '@pabal/contract/core/roles';
import { eq } from 'drizzle-orm';
import { allowed, type Staff } from '../core/actor';
import { contactGroups, contacts } from './tables';

export const isOwnContact = (actor: Staff) => eq(contacts.orgId, actor.orgId);
export const isOwnGroup = (actor: Staff) => eq(contactGroups.orgId, actor.orgId);

/** The whole staff keeps the address book up to date, but not everyone may take from it. */
export const withActions = <Entry extends { createdBy: string }>(actor: Staff, entry: Entry) => ({
  ...entry,
  actions: allowed({
    edit: true,
    delete: entry.createdBy === actor.memberId || isManager(actor.role) || actor.handlesDocuments,
  }),
});
