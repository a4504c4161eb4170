import { and, sql, type SQL } from 'drizzle-orm';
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

const newestAmong = (candidates: SQL, { stretch, matches, matchesAtCost }: Lookup, count: number) => sql`
  ${selectMatch} from (select * from ${candidates} entry where ${and(stretch, matches)} ${newestFirst} offset 0) entry
  where ${matchesAtCost ?? sql`true`} ${newestFirst} limit ${count}`;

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

/** Reads every entry that has the keys. They come in no order, so if it stops its matches mean nothing. */
export const lookUp = (lookup: Lookup, bound: number, count: number) => sql`
  with candidates as (
    select document_id, org_id, date, serial, is_void, audience, details, type, tags, folded_tags, blob_ids
    from ${lookup.index} entry where ${lookup.hasKeys} limit ${bound})
  (${selectStop} from candidates entry offset ${bound - 1})
  union all
  (${newestAmong(sql`candidates`, lookup, count)})`;

/** Looks up one month after another, back in time, until it has enough. */
export function lookUpByMonth(lookup: Lookup, count: number) {
  const { index, stretch, hasKeys } = lookup;
  const candidates = sql`(
    select * from ${index} entry
    where ${hasKeys} and entry.keys @> array[to_char(month, 'YYYYMM')::integer] offset 0)`;
  const isInMonth = sql`entry.date >= month and entry.date < month + interval '1 month'`;
  return sql`
    select found.*
    from (select max(entry.date)::timestamp as newest, min(entry.date)::timestamp as oldest from ${index} entry where ${stretch}) span,
      generate_series(date_trunc('month', newest), date_trunc('month', oldest), '-1 month') month,
      lateral (${newestAmong(candidates, { ...lookup, stretch: and(stretch, isInMonth) }, count)}) found
    limit ${count}`;
}
