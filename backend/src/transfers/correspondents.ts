import { and, ne, or, sql } from 'drizzle-orm';
import { belongsTo, orgIdsSharingCommunityWith } from '../communities/policy';
import { communities } from '../communities/tables';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { idArray } from '../core/db/columns';
import { orgs } from '../orgs/tables';
import { addressesOf, readerOf } from './policy';
import { correspondents, transferRecipients, transfers } from './tables';

const sharesCommunityWith = (actor: Staff) =>
  sql<boolean>`${orgs.id} in ${orgIdsSharingCommunityWith(actor.orgId)}`;

const hasCorrespondedWith = (actor: Staff) => sql`${orgs.id} in (
  select to_org_id from ${correspondents} where from_org_id = ${actor.orgId}
  union all select from_org_id from ${correspondents} where to_org_id = ${actor.orgId}
  union all select from_org_id from ${transferRecipients}
    join ${transfers} on ${transfers.id} = ${transferRecipients.transferId}
    where ${addressesOf(readerOf(actor)).personal})`;

/** Over `orgs`. There is no directory: any other organization is reached only by its code. */
export const isKnownTo = (actor: Staff) => or(sharesCommunityWith(actor), hasCorrespondedWith(actor));

export const listCorrespondents = async (ctx: Context, actor: Staff) => ({
  communities: await ctx.db
    .select({ id: communities.id, name: communities.name })
    .from(communities)
    .where(belongsTo(actor, communities.id))
    .orderBy(communities.name),
  orgs: await ctx.db
    .select({ id: orgs.id, name: orgs.name, sharesCommunity: sharesCommunityWith(actor) })
    .from(orgs)
    .where(and(isKnownTo(actor), ne(orgs.id, actor.orgId)))
    .orderBy(orgs.name),
});

// In order, so that two sends at once cannot deadlock.
export const rememberCorrespondents = (ctx: Context, fromOrgId: string, toOrgIds: string[]) =>
  ctx.db.execute(sql`
    insert into ${correspondents} (from_org_id, to_org_id)
    select ${fromOrgId}, unnest(${idArray(toOrgIds.toSorted())}) on conflict do nothing`);
