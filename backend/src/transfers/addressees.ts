import { errors } from '@pabal/contract/core/errors';
import type { Address } from '@pabal/contract/transfers';
import { MAX_RECIPIENTS, transferErrors } from '@pabal/contract/transfers/rules';
import { and, eq, ne, not, or, sql } from 'drizzle-orm';
import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';
import { requireCommunity } from '../communities/policy';
import { memberships } from '../communities/tables';
import { expandContacts } from '../contacts/groups';
import { orgsByCode } from '../contacts/org-codes';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { isAnyOf } from '../core/db/columns';
import { fieldRefusal, refuseUnless } from '../core/refusal';
import { orgs } from '../orgs/tables';
import { isKnownTo } from './correspondents';
import { findSent, isLive } from './policy';
import { transferRecipients as recipients, type RecipientRow } from './tables';

export type Addressee = Pick<RecipientRow, 'name' | 'orgId' | 'email'>;

type Source = (ctx: Context, actor: Staff, to: Address[]) => Promise<Addressee[]> | Addressee[];

const orgColumns = { name: orgs.name, orgId: orgs.id, email: sql<null>`null` };
const atOrg = ({ id, name }: { id: string; name: string }) => ({ name, orgId: id, email: null });

/** The distinct values of one kind of address. */
const valuesOf = <Key extends string>(to: Address[], key: Key) => [
  ...new Set(
    to
      .filter((address): address is Address & Record<Key, string> => key in address)
      .map((address): string => address[key]),
  ),
];

const byCode: Source = async (ctx, _actor, to) => {
  const codes = valuesOf(to, 'orgCode');
  const known = await orgsByCode(ctx, codes);
  const unknown = codes.find((code) => !known.has(code));
  if (unknown) throw fieldRefusal('to', transferErrors.unknownOrgCode(unknown));
  return [...known.values()].map(atOrg);
};

const byOrgId: Source = async (ctx, actor, to) => {
  const ids = valuesOf(to, 'orgId');
  if (ids.length === 0) return [];
  const rows = await ctx.db
    .select(orgColumns)
    .from(orgs)
    .where(and(isAnyOf(orgs.id, ids), or(isKnownTo(actor), eq(orgs.id, actor.orgId))));
  refuseUnless(rows.length === ids.length, errors.notFound);
  return rows;
};

const byCommunity: Source = async (ctx, actor, to) => {
  const ids = valuesOf(to, 'communityId');
  if (ids.length === 0) return [];
  for (const id of ids) await requireCommunity(ctx, actor, id);
  return ctx.db
    .select(orgColumns)
    .from(memberships)
    .innerJoin(orgs, eq(orgs.id, memberships.orgId))
    .where(
      and(isAnyOf(memberships.communityId, ids), eq(memberships.state, 'active'), ne(orgs.id, actor.orgId)),
    );
};

const byEarlierTransfer: Source = async (ctx, actor, to) => {
  const ids = valuesOf(to, 'recipientsOf');
  if (ids.length === 0) return [];
  for (const id of ids) await findSent(ctx, actor, id);
  const exceptIds = to.flatMap((address) => ('except' in address && address.except) || []);
  return ctx.db
    .selectDistinct({ name: recipients.name, orgId: recipients.orgId, email: recipients.email })
    .from(recipients)
    .where(and(isAnyOf(recipients.transferId, ids), isLive, not(isAnyOf(recipients.id, exceptIds))));
};

/** A contact that uses Pabal gets it in their Inbox, under the name that the code really has. */
const byContact: Source = async (ctx, actor, to) => {
  const contacts = await expandContacts(ctx, actor, {
    contactIds: valuesOf(to, 'contactId'),
    groupIds: valuesOf(to, 'groupId'),
  });
  const known = await orgsByCode(
    ctx,
    contacts.map((contact) => contact.orgCode),
  );
  return contacts.map(({ company, person, email, orgCode }) => {
    const org = known.get(orgCode);
    return org ? atOrg(org) : { name: `${company} ${person}`.trim(), orgId: null, email: email || null };
  });
};

const byEmail: Source = (_ctx, _actor, to) =>
  to.flatMap((address) =>
    'email' in address ? { name: address.name || address.email, orgId: null, email: address.email } : [],
  );

/** Turns what the sender chose into distinct organizations and addresses, and tells who falls away. */
export async function resolveAddresses(ctx: Context, actor: Staff, to: Address[]) {
  let chosen: Addressee[] = [];
  for (const source of [byCode, byOrgId, byCommunity, byContact, byEarlierTransfer, byEmail])
    chosen = chosen.concat(await source(ctx, actor, to));

  const keyOf = ({ orgId, email }: Addressee) => orgId ?? email;
  const [dropped, reachable] = partition(chosen, (one) =>
    [null, actor.orgId, actor.email].includes(keyOf(one)),
  );
  const addressees = uniqBy(reachable, keyOf);
  if (addressees.length === 0) throw fieldRefusal('to', transferErrors.noRecipients);
  if (addressees.length > MAX_RECIPIENTS) throw fieldRefusal('to', transferErrors.tooManyRecipients);

  return {
    addressees,
    merged: reachable.length - addressees.length,
    leftOut: dropped.map((one) => ({ name: one.name, reason: keyOf(one) ? 'self' : 'noAddress' }) as const),
  };
}
