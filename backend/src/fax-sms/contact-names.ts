import type { Channel } from '@pabal/contract/fax-sms/records';
import { and, eq, sql } from 'drizzle-orm';
import { contacts } from '../contacts/tables';
import type { Context } from '../core/context';

/** The address book's name for each number, in order, or null. */
export async function contactNames(ctx: Context, orgId: string, channel: Channel, numbers: string[]) {
  const number = channel === 'sms' ? contacts.mobile : contacts.fax;
  const known = await ctx.db
    .select({ number, name: contacts.name })
    .from(contacts)
    .where(and(eq(contacts.orgId, orgId), sql`${number} = any(${sql.param(numbers)}::text[])`));
  const names = new Map(known.map((contact) => [contact.number, contact.name]));
  return numbers.map((wanted) => names.get(wanted) ?? null);
}
