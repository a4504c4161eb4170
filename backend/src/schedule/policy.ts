import { and, eq, or, sql, type Placeholder } from 'drizzle-orm';
import { belongsTo, communityIdsOf } from '../communities/policy';
import type { Actor } from '../core/actor';
import { eventAttendees, events } from './tables';

export function eventsVisibleTo(actor: Actor | Record<'memberId' | 'orgId', Placeholder>) {
  // Without the fence, the planner would collect every event that the member attends to check a few.
  const attends = sql`exists (
    select from ${eventAttendees} own where own.event_id = ${events.id} and own.member_id = ${actor.memberId} offset 0)`;
  const inOwnCompany = and(
    sql`${events.orgId} = ${actor.orgId}`,
    or(eq(events.shared, true), eq(events.ownerId, actor.memberId), attends),
  );
  const inCommunityWithOwner = and(
    sql`${events.communityId} = any(array${communityIdsOf(actor)})`,
    belongsTo({ memberId: events.ownerId, orgId: events.orgId }, events.communityId),
  );
  return or(inOwnCompany, inCommunityWithOwner);
}
