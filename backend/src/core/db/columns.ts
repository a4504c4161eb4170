import { sql, type SQLWrapper } from 'drizzle-orm';
import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Milliseconds, as in a JS date: with microseconds, a cursor would skip rows. Set it from `ctx.clock`. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** A list of ids as one parameter, however long it is. */
export const idArray = (ids: string[]) => sql`${sql.param(ids)}::uuid[]`;

export const isAnyOf = (column: SQLWrapper, ids: string[]) => sql`${column} = any(${idArray(ids)})`;

/** A `LIKE` pattern that finds the text literally, anywhere. */
export const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;
