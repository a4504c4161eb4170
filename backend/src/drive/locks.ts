import { eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../core/context';
import { prepared, transaction } from '../core/db/database';
import { items, roots } from './tables';

/*
 * Each organization's drive has one lock. Changes to its folders and shares take turns on it. Uploads and
 * invites hold it together, so they run side by side, yet none lands in a folder that is being moved or deleted.
 */

export const lockKey = (text: string | SQLWrapper) => sql`hashtextextended(${text}::text, 0)`;

const driveKey = lockKey(sql`('drive ' || ${roots.orgId})`);

/** Runs `work` in a transaction that has to itself the drive which holds the item. */
export function changingDrive<Result>(ctx: Context, itemId: string, work: (ctx: Context) => Promise<Result>) {
  return transaction(ctx, async (ctx) => {
    await ctx.db
      .select({ drive: sql`pg_advisory_xact_lock(${driveKey})` })
      .from(items)
      .innerJoin(roots, eq(roots.id, items.rootId))
      .where(eq(items.id, itemId));
    return work(ctx);
  });
}

const addingLocks = prepared((db) =>
  db
    .select({
      drive: sql`pg_advisory_xact_lock_shared(${driveKey})`,
      name: sql`pg_advisory_xact_lock(${lockKey(sql.placeholder('path'))})`,
    })
    .from(items)
    .innerJoin(roots, eq(roots.id, items.rootId))
    .where(eq(items.id, sql.placeholder('folderId')))
    .prepare('drive_adding_locks'),
);

/** Uploads of one name into one folder take turns, so that the second becomes a version of the first. */
export const lockForAdding = (ctx: Context, folderId: string, nameKey: string) =>
  addingLocks(ctx.db).execute({ folderId, path: `${folderId}/${nameKey}` });
