import { dayOf } from '@pabal/contract/core/days';
import { and, eq, gte, isNotNull, isNull, or } from 'drizzle-orm';
import { companyBelongsTo } from '../communities/policy';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { isAnyOf } from '../core/db/columns';
import { transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { eventAttendees, events } from './tables';

const stillRepeats = (today: string) =>
  and(isNotNull(events.recurrence), or(isNull(events.repeatUntil), gte(events.repeatUntil, today)));

const ownedBy = ({ orgId }: Staff, memberId: string) =>
  and(eq(events.orgId, orgId), eq(events.ownerId, memberId));

function needsAnOwner(ctx: Context, admin: Staff, memberId: string) {
  const now = ctx.clock.now();
  return and(
    ownedBy(admin, memberId),
    or(eq(events.shared, true), companyBelongsTo(admin.orgId, events.communityId)),
    or(gte(events.end, now), stillRepeats(dayOf(now, admin.timeZone))),
  );
}

/** A member's shared and community events that are not over. */
export const countEventsToHandOver = (ctx: Context, admin: Staff, memberId: string) =>
  ctx.db.$count(events, needsAnOwner(ctx, admin, memberId));

/** Gives those events to the successor. Private ones are not the successor's to see, so they stop repeating. */
export function handOverEvents(
  ctx: Context,
  admin: Staff,
  { memberId, successorId }: { memberId: string; successorId: string },
) {
  const today = dayOf(ctx.clock.now(), admin.timeZone);
  return transaction(ctx, async (ctx) => {
    const handed = await ctx.db
      .update(events)
      .set({ ownerId: successorId })
      .where(needsAnOwner(ctx, admin, memberId))
      .returning({ id: events.id });
    const isHanded = isAnyOf(
      eventAttendees.eventId,
      handed.map(({ id }) => id),
    );
    await ctx.db.delete(eventAttendees).where(and(isHanded, eq(eventAttendees.memberId, successorId)));
    await ctx.db
      .update(events)
      .set({ repeatUntil: today })
      .where(and(ownedBy(admin, memberId), stillRepeats(today)));
    await publish(ctx, { event: 'event.updated', id: admin.orgId, to: [admin.orgId] });
  });
}
