import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { FindLink } from '../auth/links';
import { found } from '../core/refusal';
import { orgs } from '../orgs/tables';
import { communities, memberships } from './tables';

export const findCommunityLink: FindLink = async (ctx, id) =>
  found(
    await ctx.db
      .select({
        email: sql<string>`${memberships.email}`,
        orgName: orgs.name,
        memberId: memberships.memberId,
      })
      .from(memberships)
      .innerJoin(communities, eq(communities.id, memberships.communityId))
      .innerJoin(orgs, eq(orgs.id, communities.hostOrgId))
      .where(and(eq(memberships.id, id), isNotNull(memberships.email))),
  );
