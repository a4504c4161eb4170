import { errors } from '@pabal/contract/core/errors';
import { day, instant, type Page, type PageInput } from '@pabal/contract/core/fields';
import { asc, desc, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import { fieldRefusal } from '../refusal';

type Key = string | number | boolean | Date;

const keyShapes: Record<string, z.ZodType> = {
  PgUUID: z.guid(),
  PgTimestamp: instant,
  PgDateString: day,
  PgInteger: z.int32(),
  PgBigInt53: z.int(),
  PgBoolean: z.boolean(),
  PgText: z.string().regex(/^[^\0]*$/),
};

export const encodeCursor = (keys: unknown) => Buffer.from(JSON.stringify(keys)).toString('base64url');

export function decodeCursor<Shape extends z.ZodType>(cursor: string, shape: Shape) {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw fieldRefusal('cursor', errors.invalid);
  }
}

function after(cursor: string, direction: 'asc' | 'desc', columns: PgColumn[]) {
  const shapes = columns.map((column) => keyShapes[column.columnType]) as [z.ZodType];
  const keys = decodeCursor(cursor, z.tuple(shapes));
  return sql`${columns} ${sql.raw(direction === 'asc' ? '>' : '<')} ${keys}`;
}

/**
 * Pages a query by columns that together are unique. Give the query `where`, `orderBy` and `limit`, then
 * pass its rows to `toPage` with each row's values for those columns.
 */
export function keyset({ cursor, limit }: PageInput, direction: 'asc' | 'desc', columns: PgColumn[]) {
  return {
    where: cursor ? after(cursor, direction, columns) : undefined,
    orderBy: columns.map((column) => (direction === 'asc' ? asc(column) : desc(column))),
    limit: limit + 1,
    toPage<Row>(rows: Row[], keysOf: (row: Row) => Key[]): Page<Row> {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return { items: rows.slice(0, limit), nextCursor: last ? encodeCursor(keysOf(last)) : null };
    },
  };
}
