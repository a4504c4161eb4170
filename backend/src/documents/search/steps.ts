import { and, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { detailsIndex, type SearchIndex } from './tables';

/*
 * The three queries of a search. Each gives matches, newest first. One that stops at its bound before it has
 * read everything adds the entry that it stopped at, without an id. Each `offset 0` keeps the planner from
 * merging a step into the next.
 */

/** A row of either index, as conditions name it. */
export const entry = alias(detailsIndex, 'entry');

export interface Lookup {
  index: SearchIndex;
  /** How many of the newest entries are cheaper to read through than to look up. */
  shortWalk: number;
  /** The organization and the dates: one stretch of the index by date. */
  stretch: SQL | undefined;
  /** Holds for every match, and for few other entries. */
  hasKeys: SQL | undefined;
  matches: SQL | undefined;
  /** Is asked of no more entries than it takes to fill the page. */
  matchesAtCost?: SQL | undefined;
}

const newestFirst = sql`order by entry.date desc, entry.serial desc`;
const selectMatch = sql`select entry.document_id as id, entry.date, entry.serial::float8`;
const selectStop = sql`select null::uuid as id, entry.date, entry.serial::float8`;

/** Reads the newest `bound` entries. Their keys are only worth checking to spare a costlier check. */
export const walk = (
  { index, stretch, hasKeys, matches, matchesAtCost }: Lookup,
  bound: number,
  count: number,
) => sql`
  (${selectMatch} from (select * from ${index} entry where ${stretch} ${newestFirst} limit ${bound}) entry
    where ${and(matches, matchesAtCost && and(hasKeys, matchesAtCost))} ${newestFirst})
  union all
  (${selectStop} from ${index} entry where ${stretch} ${newestFirst} offset ${bound - 1} limit 1)
  limit ${count}`;

/** Reads up to `bound` entries that have the keys. They come in no order, so if it stops its matches mean nothing. */
export function lookUp(
  { index, stretch, hasKeys, matches, matchesAtCost }: Lookup,
  bound: number,
  count: number,
) {
  const isStop = sql`entry.is_stop`;
  return sql`
    select case when not ${isStop} then entry.document_id end as id, entry.date, entry.serial::float8
    from (
      select * from (
        select *, row_number() over () = ${bound} as is_stop from ${index} entry where ${hasKeys} limit ${bound}) entry
      where ${or(isStop, and(stretch, matches))}
      order by ${isStop} desc, entry.date desc, entry.serial desc offset 0) entry
    where ${or(isStop, matchesAtCost ?? sql`true`)} limit ${count}`;
}

/** Looks up one month after another, back in time, until it has enough. */
export function lookUpByMonth({ index, stretch, hasKeys, matches, matchesAtCost }: Lookup, count: number) {
  const hasMonthKey = sql`entry.keys @> array[to_char(month, 'YYYYMM')::integer]`;
  const isInMonth = sql`entry.date >= month and entry.date < month + interval '1 month'`;
  return sql`
    select found.* from
      (select max(entry.date)::timestamp as newest, min(entry.date)::timestamp as oldest
        from ${index} entry where ${stretch}) span,
      generate_series(date_trunc('month', newest), date_trunc('month', oldest), '-1 month') month,
      lateral (
        ${selectMatch} from (
          select * from (select * from ${index} entry where ${and(hasMonthKey, hasKeys)} offset 0) entry
          where ${and(stretch, isInMonth, matches)} ${newestFirst} offset 0) entry
        where ${matchesAtCost ?? sql`true`} limit ${count}) found
    limit ${count}`;
}
