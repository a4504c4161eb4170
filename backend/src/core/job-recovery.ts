import { lt, sql } from 'drizzle-orm';
import type { Context } from './context';
import { transaction } from './db/database';
import { workerPools } from './tables';

const HEARTBEAT_MS = 10_000;

function beat(ctx: Context, poolIds: string[]) {
  // Liveness goes by the database's clock, which all servers share.
  const seenAt = sql`now()`;
  return transaction(ctx, async ({ db }) => {
    await db
      .insert(workerPools)
      .values(poolIds.map((id) => ({ id, seenAt })))
      .onConflictDoUpdate({ target: workerPools.id, set: { seenAt } });
    const dead = await db
      .delete(workerPools)
      .where(lt(workerPools.seenAt, sql`now() - interval '1 minute'`))
      .returning();
    if (dead.length > 0)
      await db.execute(
        sql`select graphile_worker.force_unlock_workers(${sql.param(dead.map((pool) => pool.id))})`,
      );
  });
}

/** Frees the jobs of a server that died, within a minute or so. The queue by itself would wait four hours. */
export async function recoverJobs(ctx: Context, ownPoolIds: string[]) {
  await beat(ctx, ownPoolIds);
  const timer = setInterval(() => {
    beat(ctx, ownPoolIds).catch((err: unknown) => ctx.log.warn({ err }, 'job heartbeat failed'));
  }, HEARTBEAT_MS);
  return () => clearInterval(timer);
}
