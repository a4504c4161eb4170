import { addDays, dayOf, endOfDay, startOfDay } from '@pabal/contract/core/days';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { MAX_RANGE_DAYS, scheduleErrors, type scheduleApi } from '@pabal/contract/schedule';
import {
  and,
  eq,
  getTableColumns,
  gt,
  gte,
  isNotNull,
  isNull,
  lte,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import * as z from 'zod';
import { communities } from '../communities/tables';
import { allowed, type Actor } from '../core/actor';
import type { Context, Db } from '../core/context';
import { prepared } from '../core/db/database';
import { decodeCursor, keyset } from '../core/db/keyset';
import { found, refuseUnless } from '../core/refusal';
import { personOf } from '../orgs/people';
import { members } from '../orgs/tables';
import { eventsVisibleTo } from './policy';
import { occurrencesOf, withDays, type Period } from './recurrence';
import { eventAttendees, events } from './tables';

/** No repeat lasts longer, so one that began earlier than this before a period cannot touch it. */
const LONGEST_REPEAT_DAYS = 31;

const periodOf = (firstDay: string, lastDay: string, timeZone: string) => ({
  from: startOfDay(firstDay, timeZone),
  to: endOfDay(lastDay, timeZone),
  repeatsSince: addDays(firstDay, -LONGEST_REPEAT_DAYS),
});

const eventColumns = { ...getTableColumns(events), owner: personOf(events.ownerId) };

function isAfter(cursor: string | undefined) {
  if (!cursor) return () => true;
  const lastKey = decodeCursor(cursor, z.tuple([z.string(), z.string()])).join();
  return ({ start, id }: { start: Date; id: string }) => [start.toISOString(), id].join() > lastKey;
}

interface Search {
  which: SQL | undefined;
  from: Date | Placeholder;
  to: Date | Placeholder;
  /** A series that ended before this day is left out. */
  repeatsSince: string | Placeholder;
  /** These two page the single events. */
  after?: SQL;
  limit: number | Placeholder;
}

/** A page of the single events in a period, and every repeating one that may touch it. */
function selectCandidates(db: Db, { which, from, to, repeatsSince, after, limit }: Search) {
  const select = (...conditions: (SQL | undefined)[]) =>
    db
      .select(eventColumns)
      .from(events)
      .where(and(which, lte(events.start, to), ...conditions));
  const single = select(
    isNull(events.recurrence),
    gte(events.end, from),
    or(gt(events.end, from), eq(events.start, events.end)),
    after,
  )
    .orderBy(events.start, events.id)
    .limit(limit);
  const repeating = select(
    isNotNull(events.recurrence),
    or(isNull(events.repeatUntil), gte(events.repeatUntil, repeatsSince)),
  );
  return repeating.unionAll(single);
}

const unroll = (candidates: Awaited<ReturnType<typeof selectCandidates>>, period: Period) =>
  sortBy(
    candidates.flatMap((event) => occurrencesOf(event, period)),
    ['start', 'id'],
  );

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
  const candidates = await selectCandidates(ctx.db, {
    ...period,
    which: and(eventsVisibleTo(actor), communityId ? eq(events.communityId, communityId) : undefined),
    after: paging.where,
    limit: paging.limit,
  });
  const occurrences = unroll(candidates, period).filter(isAfter(input.cursor));
  const page = paging.toPage(occurrences, ({ start, id }) => [start, id]);
  return { ...page, items: page.items.map(withDays) };
}

const given = sql.placeholder;

const firstCandidates = prepared((db) =>
  selectCandidates(db, {
    which: eventsVisibleTo({ memberId: given('memberId'), orgId: given('orgId') }),
    from: given('from'),
    to: given('to'),
    repeatsSince: given('repeatsSince'),
    limit: given('limit'),
  }).prepare('first_events'),
);

/** What is on the actor's schedule today, in their organization's time zone. */
export async function listTodaysOccurrences(
  ctx: Context,
  { memberId, orgId, timeZone }: Actor,
  limit: number,
) {
  const today = dayOf(ctx.clock.now(), timeZone);
  const period = periodOf(today, today, timeZone);
  const candidates = await firstCandidates(ctx.db).execute({ ...period, memberId, orgId, limit });
  return { items: unroll(candidates, period).slice(0, limit).map(withDays) };
}

/** The occurrence on a day, or else the next one, or else the first. */
function occurrenceFrom<Event extends typeof events.$inferSelect>(event: Event, day: string) {
  const through = (lastDay: string) => occurrencesOf(event, periodOf(day, lastDay, event.timeZone));
  return through(day).at(-1) ?? through(addDays(day, LONGEST_REPEAT_DAYS))[0] ?? event;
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

  const isOwner = event.ownerId === actor.memberId;
  return {
    ...withDays(on ? occurrenceFrom(event, on) : event),
    attendees: attending.map(({ person }) => person),
    attendeeIds: attending.map(({ person }) => person.id),
    actions: allowed({ edit: isOwner, delete: isOwner }),
  };
}
