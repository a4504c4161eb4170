import type { PageInput } from '@pabal/contract/core/fields';
import { and, eq, sql } from 'drizzle-orm';
import { allowed, type Actor, type Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { found, refuseUnless } from '../core/refusal';
import { orgs } from '../orgs/tables';
import { announceToCommunity } from './audience';
import { answererOf, belongsTo, isAnsweredBy, isHostedBy, requireCommunity } from './policy';
import { communities, memberships } from './tables';

const hasJoined = sql`seat.community_id = ${communities.id} and seat.state = 'active'`;

const summaryColumns = {
  id: communities.id,
  name: communities.name,
  hostOrgId: communities.hostOrgId,
  hostOrgName: orgs.name,
  memberCount: sql<number>`(select count(*)::int from ${memberships} seat where ${hasJoined})`,
};

export async function listCommunities(ctx: Context, actor: Actor, input: PageInput) {
  const page = keyset(input, 'asc', [communities.name, communities.id]);
  const rows = await ctx.db
    .select(summaryColumns)
    .from(communities)
    .innerJoin(orgs, eq(orgs.id, communities.hostOrgId))
    .where(and(belongsTo(actor, communities.id), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (row) => [row.name, row.id]);
}

export async function readCommunity(ctx: Context, actor: Actor, { id }: { id: string }) {
  const memberOrgs = sql`${memberships} seat join ${orgs} firm on firm.id = seat.org_id where ${hasJoined}`;
  const community = found(
    await ctx.db
      .select({
        ...summaryColumns,
        memberOrgIds: sql<string[]>`array(select firm.id from ${memberOrgs})`,
        adviserNames: sql<
          string[]
        >`array(select firm.name from ${memberOrgs} and seat.is_adviser order by 1)`,
        ownMembershipId: sql<string | null>`(
          select ${memberships.id} from ${memberships}
          where ${memberships.communityId} = ${communities.id} and ${memberships.state} = 'active'
            and ${memberships.orgId} is distinct from ${communities.hostOrgId}
            and ${isAnsweredBy(answererOf(actor))}
          order by ${memberships.orgId} nulls first limit 1)`,
        isHosted: isHostedBy(actor),
      })
      .from(communities)
      .innerJoin(orgs, eq(orgs.id, communities.hostOrgId))
      .where(and(eq(communities.id, id), belongsTo(actor, communities.id))),
  );
  return { ...community, actions: allowed({ invite: community.isHosted, rename: community.isHosted }) };
}

export function createCommunity(ctx: Context, actor: Staff, { name }: { name: string }) {
  return transaction(ctx, async (ctx) => {
    const createdAt = ctx.clock.now();
    const { id } = one(
      await ctx.db.insert(communities).values({ name, hostOrgId: actor.orgId, createdAt }).returning(),
    );
    await ctx.db
      .insert(memberships)
      .values({ communityId: id, orgId: actor.orgId, state: 'active', createdAt });
    await announceToCommunity(ctx, id);
    return id;
  });
}

export function renameCommunity(ctx: Context, actor: Staff, { id, name }: { id: string; name: string }) {
  return transaction(ctx, async (ctx) => {
    refuseUnless((await requireCommunity(ctx, actor, id)).hostOrgId === actor.orgId);
    await ctx.db.update(communities).set({ name }).where(eq(communities.id, id));
    await announceToCommunity(ctx, id);
  });
}

export const countCommunities = (ctx: Context, actor: Actor) =>
  ctx.db.$count(communities, belongsTo(actor, communities.id));
