import { MAX_COMMUNITY_PEOPLE } from '@pabal/contract/communities';
import { and, eq, ne, sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { members, orgs } from '../orgs/tables';
import { communityIdsOf, seatsIn } from './policy';

/** Taking people in this order, the limit shortens the largest organizations and leaves none out. */
const placeInOrg = sql`row_number() over (
  partition by coalesce(${members.orgId}, ${members.id})
  order by ${members.role} not in ('admin', 'manager'), ${members.id})`;

export async function listCommunityPeople(ctx: Context, actor: Actor) {
  const rows = await ctx.db
    .select({
      id: members.id,
      name: members.name,
      orgName: orgs.name,
      communityIds: sql<string[]>`array_agg(distinct seats.community_id)`,
    })
    .from(members)
    .innerJoin(sql`${seatsIn(communityIdsOf(actor))} seats`, sql`seats.member_id = ${members.id}`)
    .leftJoin(orgs, eq(orgs.id, members.orgId))
    .where(
      and(
        eq(members.status, 'active'),
        ne(members.id, actor.memberId),
        sql`(${members.orgId} = ${actor.orgId}) is not true`,
      ),
    )
    .groupBy(members.id, orgs.name)
    .orderBy(placeInOrg)
    .limit(MAX_COMMUNITY_PEOPLE + 1);
  return {
    members: sortBy(rows.slice(0, MAX_COMMUNITY_PEOPLE), 'orgName', 'name'),
    isPartial: rows.length > MAX_COMMUNITY_PEOPLE,
  };
}
