import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { found } from '../core/refusal';
import { lockActiveMembers } from '../orgs/people';
import { members } from '../orgs/tables';
import { communities, memberships, posts } from './tables';

/** An actor, or the placeholders or columns that stand for one. */
interface Who {
  memberId: string | SQLWrapper | null;
  orgId: string | SQLWrapper | null;
}

/** A subquery: the communities that someone belongs to, in person or through their organization. */
export const communityIdsOf = ({ memberId, orgId }: Who) => sql`(
  select own.community_id from ${memberships} own
  where own.state = 'active' and (own.member_id = ${memberId} or own.org_id = ${orgId}))`;

export const belongsTo = (who: Who, communityId: SQLWrapper) => sql`${communityId} in ${communityIdsOf(who)}`;

/** What someone does in a community that they joined in person is no business of their company. */
export const companyBelongsTo = (orgId: string, communityId: SQLWrapper) =>
  belongsTo({ memberId: null, orgId }, communityId);

/** A subquery: the other organizations that share a community with this one. */
export const orgIdsSharingCommunityWith = (orgId: string) => sql`(
  select fellow.org_id from ${memberships} own join ${memberships} fellow using (community_id)
  where own.org_id = ${orgId} and own.state = 'active' and fellow.state = 'active' and fellow.org_id <> own.org_id)`;

/** A subquery of `(member_id, community_id)`: everyone in these communities, removed members included. */
export const seatsIn = (communityIds: SQL | string[]) => sql`(
  select coalesce(seat.member_id, staff.id) as member_id, seat.community_id
  from ${memberships} seat left join ${members} staff on staff.org_id = seat.org_id
  where seat.state = 'active' and seat.community_id in ${communityIds})`;

/** The community, or 404 unless the actor belongs to it. */
export const requireCommunity = async (ctx: Context, actor: Actor, id: string) =>
  found(
    await ctx.db
      .select()
      .from(communities)
      .where(and(eq(communities.id, id), belongsTo(actor, communities.id))),
  );

/**
 * Whether every id is an active member whom the actor may address: a colleague, or someone who shares a
 * community with them. `communityId` narrows that to one community.
 */
export function lockReachable(ctx: Context, actor: Actor, memberIds: string[], communityId?: string | null) {
  const sharesCommunity = sql`exists (
    ${communityIdsOf(actor)} intersect ${communityIdsOf({ memberId: members.id, orgId: members.orgId })}
    ${sql`intersect select ${communityId}::uuid`.if(communityId)})`;
  return lockActiveMembers(ctx, memberIds, or(sql`${members.orgId} = ${actor.orgId}`, sharesCommunity));
}

export const isHostedBy = (actor: Actor) =>
  sql<boolean>`${actor.role === 'admin' ? sql`${communities.hostOrgId} = ${actor.orgId}` : sql`false`}`;

/** Whom the actor answers for: themselves, and their organization if they are an admin. */
export const answererOf = ({ role, orgId, memberId, email }: Actor) => ({
  adminOrgId: role === 'admin' ? orgId : null,
  memberId,
  email,
});
export type Answerer = Record<keyof ReturnType<typeof answererOf>, string | null | SQLWrapper>;

export const isAnsweredBy = ({ adminOrgId, memberId, email }: Answerer) => sql<boolean | null>`(
  ${memberships.orgId} = ${adminOrgId} or ${memberships.memberId} = ${memberId}
  or (${memberships.email} = ${email} and ${memberships.state} = 'invited'))`;

/** For a query that joins `memberships` to `communities`. An invitation stays between the host and the invited. */
export const maySeeMembership = (actor: Actor) =>
  or(
    isHostedBy(actor),
    isAnsweredBy(answererOf(actor)),
    and(eq(memberships.state, 'active'), belongsTo(actor, memberships.communityId)),
  );

/** A community's consultants are the consultants and admins of the firms that its host marks as advisers. */
export const consultantRoles: Actor['role'][] = ['consultant', 'admin'];

export const consultsFor = (actor: Actor, communityId: SQLWrapper) =>
  consultantRoles.includes(actor.role)
    ? sql<boolean>`${sql`${communityId}`} in (
        select firm.community_id from ${memberships} firm
        where firm.org_id = ${actor.orgId} and firm.state = 'active' and firm.is_adviser)`
    : sql<boolean>`false`;

export const maySeePost = (actor: Actor) =>
  and(
    belongsTo(actor, posts.communityId),
    or(eq(posts.isOpen, true), eq(posts.authorId, actor.memberId), consultsFor(actor, posts.communityId)),
  );
