import { contactErrors, MAX_CONTACTS, type ContactDetails, type contactsApi } from '@pabal/contract/contacts';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { and, eq, ilike, ne, or, sql } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { containing } from '../core/db/columns';
import { one, transaction } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { found, refuseUnless } from '../core/refusal';
import { lockOrg } from '../orgs/members';
import { isInGroups, joinGroups, listGroups, requireGroups } from './groups';
import { requireOrgWithCode } from './org-codes';
import { isOwnContact, withActions } from './policy';
import { contactGroupings, contacts } from './tables';

type Input<Name extends keyof typeof contactsApi> = ParsedInputOf<(typeof contactsApi)[Name]>;

const selectContacts = (ctx: Context) =>
  ctx.db
    .select({
      id: contacts.id,
      name: contacts.name,
      company: contacts.company,
      person: contacts.person,
      email: contacts.email,
      mobile: contacts.mobile,
      fax: contacts.fax,
      orgCode: contacts.orgCode,
      createdBy: contacts.createdBy,
      groupIds: sql<string[]>`array(select group_id from contact_groupings where contact_id = contacts.id)`,
    })
    .from(contacts);

function matches(q: string) {
  const inWords = [contacts.company, contacts.person, contacts.email, contacts.orgCode];
  // Stored numbers have the country code in place of the leading zero.
  const digits = /^[\d\s().+-]+$/.test(q) && q.replace(/\D/g, '').replace(/^0/, '');
  return or(
    ...inWords.map((column) => ilike(column, containing(q))),
    ...(digits ? [contacts.mobile, contacts.fax].map((column) => ilike(column, containing(digits))) : []),
  );
}

export async function listContacts(ctx: Context, actor: Staff, { q, groupId, ...paging }: Input<'list'>) {
  const page = keyset(paging, 'asc', [contacts.name, contacts.id]);
  const rows = await selectContacts(ctx)
    .where(
      and(
        isOwnContact(actor),
        q ? matches(q) : undefined,
        groupId ? isInGroups([groupId]) : undefined,
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (row) => [row.name, row.id]);
}

export const readAddressBook = async (ctx: Context, actor: Staff) => ({
  contacts: await selectContacts(ctx).where(isOwnContact(actor)).orderBy(contacts.name, contacts.id),
  groups: (await listGroups(ctx, actor)).items,
});

export const readContact = async (ctx: Context, actor: Staff, { id }: { id: string }) =>
  withActions(actor, found(await selectContacts(ctx).where(and(isOwnContact(actor), eq(contacts.id, id)))));

async function checkDetails(ctx: Context, actor: Staff, details: ContactDetails, exceptId?: string) {
  if (details.orgCode) await requireOrgWithCode(ctx, details.orgCode);

  const fields = Object.keys(details) as (keyof ContactDetails)[];
  const isTwin = and(
    isOwnContact(actor),
    eq(contacts.name, details.company || details.person),
    ...fields.map((field) => eq(contacts[field], details[field])),
    exceptId ? ne(contacts.id, exceptId) : undefined,
  );
  refuseUnless((await ctx.db.$count(contacts, isTwin)) === 0, contactErrors.exists);
}

async function setGroups(ctx: Context, actor: Staff, contactId: string, groupIds: string[]) {
  await requireGroups(ctx, actor, groupIds);
  await ctx.db.delete(contactGroupings).where(eq(contactGroupings.contactId, contactId));
  await joinGroups(
    ctx,
    groupIds.map((groupId) => ({ groupId, contactId })),
  );
}

export function createContact(ctx: Context, actor: Staff, { groupIds, ...details }: Input<'create'>) {
  return transaction(ctx, async (ctx) => {
    await lockOrg(ctx, actor.orgId);
    refuseUnless((await ctx.db.$count(contacts, isOwnContact(actor))) < MAX_CONTACTS, contactErrors.bookFull);
    await checkDetails(ctx, actor, details);
    const { id } = one(
      await ctx.db
        .insert(contacts)
        .values({ ...details, orgId: actor.orgId, createdBy: actor.memberId, createdAt: ctx.clock.now() })
        .returning({ id: contacts.id }),
    );
    await setGroups(ctx, actor, id, groupIds);
    return id;
  });
}

export function replaceContact(ctx: Context, actor: Staff, { id, groupIds, ...details }: Input<'replace'>) {
  return transaction(ctx, async (ctx) => {
    await lockOrg(ctx, actor.orgId);
    await readContact(ctx, actor, { id });
    await checkDetails(ctx, actor, details, id);
    await ctx.db.update(contacts).set(details).where(eq(contacts.id, id));
    await setGroups(ctx, actor, id, groupIds);
    return readContact(ctx, actor, { id });
  });
}

export function removeContact(ctx: Context, actor: Staff, { id }: { id: string }) {
  return transaction(ctx, async (ctx) => {
    await lockOrg(ctx, actor.orgId);
    refuseUnless((await readContact(ctx, actor, { id })).actions.includes('delete'));
    await ctx.db.delete(contacts).where(eq(contacts.id, id));
  });
}

/** Gives a contact the right e-mail address, or their organization's code. Another may have that address by right. */
export async function correctContact(
  ctx: Context,
  actor: Staff,
  wrong: { name: string; email: string },
  right: { email: string } | { orgCode: string },
) {
  const hasAddress = and(isOwnContact(actor), eq(contacts.email, wrong.email));
  const isNamed = sql`trim(${contacts.company} || ' ' || ${contacts.person}) = ${wrong.name}`;
  await ctx.db
    .update(contacts)
    .set('email' in right ? { email: right.email } : { orgCode: right.orgCode })
    .where(and(hasAddress, isNamed.if((await ctx.db.$count(contacts, hasAddress)) > 1)));
}
