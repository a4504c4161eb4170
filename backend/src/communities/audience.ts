import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { publish } from '../core/realtime/publish';
import { members } from '../orgs/tables';
import { consultantRoles } from './policy';
import { memberships } from './tables';

const hasJoined = (communityId: string) =>
  and(eq(memberships.communityId, communityId), eq(memberships.state, 'active'));

/** The ids of a community's organizations and single members, as `publish` takes them. */
export async function communityAudience(ctx: Context, communityId: string) {
  const rows = await ctx.db
    .select({ id: sql<string>`coalesce(${memberships.orgId}, ${memberships.memberId})` })
    .from(memberships)
    .where(hasJoined(communityId));
  return rows.map((row) => row.id);
}

/** Refreshes the screens of everyone in a community, and of those who have just left it. */
export const announceToCommunity = async (ctx: Context, id: string, alsoTo: string[] = []) =>
  publish(ctx, { event: 'community.updated', id, to: [...(await communityAudience(ctx, id)), ...alsoTo] });

export async function consultantIdsOf(ctx: Context, communityId: string) {
  const rows = await ctx.db
    .select({ id: members.id })
    .from(memberships)
    .innerJoin(members, eq(members.orgId, memberships.orgId))
    .where(
      and(
        hasJoined(communityId),
        eq(memberships.isAdviser, true),
        eq(members.status, 'active'),
        inArray(members.role, consultantRoles),
      ),
    );
  return rows.map((row) => row.id);
}

/** Who answers an invitation: the organization's admins, or every member that the address signs in as. */
export const inviteesOf = (ctx: Context, { orgId, email }: typeof memberships.$inferSelect) =>
  ctx.db
    .select({ id: members.id, email: members.email })
    .from(members)
    .where(
      and(
        eq(members.status, 'active'),
        orgId
          ? and(eq(members.orgId, orgId), eq(members.role, 'admin'))
          : sql`${members.userId} = (select id from users where email = ${email})`,
      ),
    );
