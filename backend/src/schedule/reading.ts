import { addDays, dayOf, endOfDay, startOfDay } from '@pabal/contract/core/days';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { MAX_RANGE_DAYS, scheduleErrors, type scheduleApi } from '@pabal/contract/schedule';
import { and, eq, getTableColumns, gt, gte, isNotNull, isNull, lte, or, type SQL } from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import * as z from 'zod';
import { communities } from '../communities/tables';
import { allowed, type Actor } from '../core/actor';
import type { Context } from '../core/context';
import { decodeCursor, keyset } from '../core/db/keyset';
import { found, refuseUnless } from '../core/refusal';
import { personOf } from '../orgs/people';
import { members } from '../orgs/tables';
import { eventsVisibleTo } from './policy';
import { occurrencesOf, withDays, type Period } from './recurrence';
import { eventAttendees, events } from './tables';

/** No repeat lasts longer, so one that began earlier than this before a period cannot touch it. */
const LONGEST_REPEAT_DAYS = 31;

const periodOf = (firstDay: string, lastDay: string, timeZone: string): Period => ({
  from: startOfDay(firstDay, timeZone),
  to: endOfDay(lastDay, timeZone),
});

const eventColumns = { ...getTableColumns(events), owner: personOf(events.ownerId) };

function isAfter(cursor: string | undefined) {
  if (!cursor) return () => true;
  const lastKey = decodeCursor(cursor, z.tuple([z.string(), z.string()])).join();
  return ({ start, id }: { start: Date; id: string }) => [start.toISOString(), id].join() > lastKey;
}

/** The database pages the single events. Repeating ones are unrolled here, then merged with that page. */
export async function listOccurrences(
  ctx: Context,
  actor: Actor,
  input: ParsedInputOf<typeof scheduleApi.list>,
) {
  const { communityId, from = dayOf(ctx.clock.now(), actor.timeZone) } = input;
  const latest = addDays(from, MAX_RANGE_DAYS - 1);
  const { to = latest } = input;
  refuseUnless(from <= to && to <= latest, scheduleErrors.badRange);

  const period = periodOf(from, to, actor.timeZone);
  const paging = keyset(input, 'asc', [events.start, events.id]);
  const select = (...conditions: (SQL | undefined)[]) =>
    ctx.db
      .select(eventColumns)
      .from(events)
      .where(
        and(
          eventsVisibleTo(actor),
          communityId ? eq(events.communityId, communityId) : undefined,
          lte(events.start, period.to),
          ...conditions,
        ),
      );
  const single = select(
    isNull(events.recurrence),
    gte(events.end, period.from),
    or(gt(events.end, period.from), eq(events.start, events.end)),
    paging.where,
  )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const repeating = select(
    isNotNull(events.recurrence),
    or(isNull(events.repeatUntil), gte(events.repeatUntil, addDays(from, -LONGEST_REPEAT_DAYS))),
  );

  const occurrences = (await repeating.unionAll(single)).flatMap((event) => occurrencesOf(event, period));
  const page = paging.toPage(
    sortBy(occurrences.filter(isAfter(input.cursor)), ['start', 'id']),
    ({ start, id }) => [start, id],
  );
  return { ...page, items: page.items.map(withDays) };
}

/** What is on the actor's schedule today, in their organization's time zone. */
export function listTodaysOccurrences(ctx: Context, actor: Actor, limit: number) {
  const today = dayOf(ctx.clock.now(), actor.timeZone);
  return listOccurrences(ctx, actor, { from: today, to: today, limit });
}

export async function readEvent(ctx: Context, actor: Actor, { id, on }: { id: string; on?: string }) {
  const event = found(
    await ctx.db
      .select({ ...eventColumns, communityName: communities.name })
      .from(events)
      .leftJoin(communities, eq(communities.id, events.communityId))
      .where(and(eq(events.id, id), eventsVisibleTo(actor))),
  );
  const attending = await ctx.db
    .select({ person: personOf(members.id) })
    .from(eventAttendees)
    .innerJoin(members, eq(members.id, eventAttendees.memberId))
    .where(and(eq(eventAttendees.eventId, id), eq(members.status, 'active')))
    .orderBy(members.name);

  const [occurrence = event] = on ? occurrencesOf(event, periodOf(on, on, event.timeZone)).slice(-1) : [];
  const isOwner = event.ownerId === actor.memberId;
  return {
    ...withDays(occurrence),
    attendees: attending.map(({ person }) => person),
    attendeeIds: attending.map(({ person }) => person.id),
    actions: allowed({ edit: isOwner, delete: isOwner }),
  };
}
