import { dayOf, endOfDay, startOfDay } from '@pabal/contract/core/days';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { day } from '@pabal/contract/core/fields';
import { scheduleErrors, type scheduleApi } from '@pabal/contract/schedule';
import dayjs from 'dayjs';
import { and, eq } from 'drizzle-orm';
import { requireCommunity } from '../communities/policy';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { fieldRefusal, found, refuseUnless } from '../core/refusal';
import { requireColleagues } from '../orgs/people';
import { announceChange } from './announce';
import { eventsVisibleTo } from './policy';
import { readEvent } from './reading';
import { eventAttendees, events } from './tables';

type EventInput = ParsedInputOf<typeof scheduleApi.create>;

function timesOf({ start, end, allDay }: EventInput, timeZone: string) {
  // Recurrence rules count in whole seconds.
  const toInstant = (given: string) => dayjs(given).millisecond(0).toDate();
  if (!allDay) return { start: toInstant(start), end: toInstant(end) };

  const toDay = (given: string) => day.safeParse(given).data ?? dayOf(given, timeZone);
  return { start: startOfDay(toDay(start), timeZone), end: endOfDay(toDay(end), timeZone) };
}

async function checkedColumns(
  ctx: Context,
  actor: Staff,
  input: EventInput,
  keptCommunityId?: string | null,
) {
  const { title, allDay, shared, recurrence = null, communityId = null } = input;
  const { timeZone } = actor;
  await requireColleagues(ctx, actor, input.attendeeIds);
  if (communityId && communityId !== keptCommunityId) await requireCommunity(ctx, actor, communityId);

  const times = timesOf(input, timeZone);
  const repeatUntil = recurrence && (input.repeatUntil ?? null);
  if (repeatUntil && repeatUntil < dayOf(times.start, timeZone))
    throw fieldRefusal('repeatUntil', scheduleErrors.repeatEndsFirst);

  const location = input.location || null;
  return { ...times, title, allDay, timeZone, location, shared, recurrence, repeatUntil, communityId };
}

async function addAttendees(ctx: Context, eventId: string, memberIds: string[]) {
  const attendeeIds = [...new Set(memberIds)];
  if (attendeeIds.length > 0)
    await ctx.db.insert(eventAttendees).values(attendeeIds.map((memberId) => ({ eventId, memberId })));
  return attendeeIds;
}

/** Locks the actor's own event and takes its attendees off it. Returns it as it was. */
async function takeOwnEvent(ctx: Context, actor: Staff, id: string) {
  const event = found(
    await ctx.db
      .select()
      .from(events)
      .where(and(eq(events.id, id), eventsVisibleTo(actor)))
      .for('update'),
  );
  refuseUnless(event.ownerId === actor.memberId);
  const attendees = await ctx.db.delete(eventAttendees).where(eq(eventAttendees.eventId, id)).returning();
  return { ...event, attendeeIds: attendees.map((attendee) => attendee.memberId) };
}

export function createEvent(ctx: Context, actor: Staff, input: EventInput) {
  return transaction(ctx, async (ctx) => {
    const columns = await checkedColumns(ctx, actor, input);
    const event = one(
      await ctx.db
        .insert(events)
        .values({ ...columns, orgId: actor.orgId, ownerId: actor.memberId })
        .returning(),
    );
    const attendeeIds = await addAttendees(ctx, event.id, input.attendeeIds);
    await announceChange(ctx, actor, { after: { ...event, attendeeIds } });
    return event.id;
  });
}

export function updateEvent(ctx: Context, actor: Staff, { id, ...input }: EventInput & { id: string }) {
  return transaction(ctx, async (ctx) => {
    const before = await takeOwnEvent(ctx, actor, id);
    const columns = await checkedColumns(ctx, actor, input, before.communityId);
    const event = one(await ctx.db.update(events).set(columns).where(eq(events.id, id)).returning());
    const attendeeIds = await addAttendees(ctx, id, input.attendeeIds);
    await announceChange(ctx, actor, { before, after: { ...event, attendeeIds } });
    return readEvent(ctx, actor, { id });
  });
}

export function deleteEvent(ctx: Context, actor: Staff, { id }: { id: string }) {
  return transaction(ctx, async (ctx) => {
    const before = await takeOwnEvent(ctx, actor, id);
    await ctx.db.delete(events).where(eq(events.id, id));
    await announceChange(ctx, actor, { before });
  });
}
