import { contactErrors, MAX_GROUPS, type contactsApi } from '@pabal/contract/contacts';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { idArray, isAnyOf } from '../core/db/columns';
import { one, transaction } from '../core/db/database';
import { fieldRefusal, found, refuseUnless } from '../core/refusal';
import { lockOrg } from '../orgs/members';
import { isOwnContact, isOwnGroup, withActions } from './policy';
import { contactGroupings, contactGroups, contacts } from './tables';

export const isInGroups = (groupIds: string[]) =>
  sql`${contacts.id} in (
    select ${contactGroupings.contactId} from ${contactGroupings}
    where ${isAnyOf(contactGroupings.groupId, groupIds)})`;

export async function listGroups(ctx: Context, actor: Staff) {
  const rows = await ctx.db
    .select({
      id: contactGroups.id,
      name: contactGroups.name,
      createdBy: contactGroups.createdBy,
      size: ctx.db.$count(contactGroupings, eq(contactGroupings.groupId, contactGroups.id)),
    })
    .from(contactGroups)
    .where(isOwnGroup(actor))
    .orderBy(contactGroups.name);
  return { items: rows.map((group) => withActions(actor, group)), nextCursor: null };
}

export const readGroup = async (ctx: Context, actor: Staff, { id }: { id: string }) =>
  found((await listGroups(ctx, actor)).items.filter((group) => group.id === id));

/** Refuses with 404 unless every id is a group of the actor's organization. */
export async function requireGroups(ctx: Context, actor: Staff, groupIds: string[]) {
  if (groupIds.length === 0) return;
  const count = await ctx.db.$count(
    contactGroups,
    and(isOwnGroup(actor), isAnyOf(contactGroups.id, groupIds)),
  );
  refuseUnless(count === new Set(groupIds).size, errors.notFound);
}

/** The named contacts and everyone in the named groups, each once, by name. An id from elsewhere is a 404. */
export async function expandContacts(
  ctx: Context,
  actor: Staff,
  { contactIds = [], groupIds = [] }: { contactIds?: string[]; groupIds?: string[] },
) {
  if (contactIds.length + groupIds.length === 0) return [];
  await requireGroups(ctx, actor, groupIds);
  const rows = await ctx.db
    .select()
    .from(contacts)
    .where(and(isOwnContact(actor), or(isAnyOf(contacts.id, contactIds), isInGroups(groupIds))))
    .orderBy(contacts.name, contacts.id);
  const foundIds = new Set(rows.map((row) => row.id));
  refuseUnless(
    contactIds.every((id) => foundIds.has(id)),
    errors.notFound,
  );
  return rows;
}

export const joinGroups = (ctx: Context, pairs: { groupId: string; contactId: string }[]) =>
  ctx.db.execute(sql`
    insert into ${contactGroupings} (group_id, contact_id)
    select * from unnest(
      ${idArray(pairs.map((pair) => pair.groupId))}, ${idArray(pairs.map((pair) => pair.contactId))})
    on conflict do nothing`);

/** The groups of these names, made where they are new. The caller holds the organization's lock. */
export async function ensureGroups(ctx: Context, actor: Staff, names: string[]) {
  const existing = await ctx.db.select().from(contactGroups).where(isOwnGroup(actor));
  const wanted = new Set(names);
  const missing = [...wanted].filter((name) => !existing.some((group) => group.name === name));
  refuseUnless(existing.length + missing.length <= MAX_GROUPS, contactErrors.bookFull);
  const made = missing.length
    ? await ctx.db
        .insert(contactGroups)
        .values(missing.map((name) => ({ name, orgId: actor.orgId, createdBy: actor.memberId })))
        .returning()
    : [];
  return [...existing, ...made].filter((group) => wanted.has(group.name));
}

async function requireFreeName(ctx: Context, actor: Staff, name: string) {
  if (await ctx.db.$count(contactGroups, and(isOwnGroup(actor), eq(contactGroups.name, name))))
    throw fieldRefusal('name', contactErrors.groupNameTaken);
}

export function createGroup(ctx: Context, actor: Staff, { name }: { name: string }) {
  return transaction(ctx, async (ctx) => {
    await lockOrg(ctx, actor.orgId);
    await requireFreeName(ctx, actor, name);
    return one(await ensureGroups(ctx, actor, [name])).id;
  });
}

export function changeGroup(
  ctx: Context,
  actor: Staff,
  { id, name, addIds, removeIds }: ParsedInputOf<typeof contactsApi.changeGroup>,
) {
  return transaction(ctx, async (ctx) => {
    await lockOrg(ctx, actor.orgId);
    const group = await readGroup(ctx, actor, { id });
    if (name && name !== group.name) {
      await requireFreeName(ctx, actor, name);
      await ctx.db.update(contactGroups).set({ name }).where(eq(contactGroups.id, id));
    }
    const added = await expandContacts(ctx, actor, { contactIds: addIds });
    await ctx.db
      .delete(contactGroupings)
      .where(and(eq(contactGroupings.groupId, id), isAnyOf(contactGroupings.contactId, removeIds)));
    await joinGroups(
      ctx,
      added.map((contact) => ({ groupId: id, contactId: contact.id })),
    );
    return readGroup(ctx, actor, { id });
  });
}

export function removeGroup(ctx: Context, actor: Staff, { id }: { id: string }) {
  return transaction(ctx, async (ctx) => {
    await lockOrg(ctx, actor.orgId);
    refuseUnless((await readGroup(ctx, actor, { id })).actions.includes('delete'));
    await ctx.db.delete(contactGroups).where(eq(contactGroups.id, id));
  });
}
