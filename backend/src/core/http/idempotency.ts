import type { Endpoint, ResultOf } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import { and, eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { prepared, transaction } from '../db/database';
import { refuseUnless } from '../refusal';
import { idempotencyKeys } from '../tables';
import { sha256 } from '../tokens';
import { route, type ActorOf, type Handler } from './route';

const keepKey = prepared((db) =>
  db
    .insert(idempotencyKeys)
    .values({
      memberId: sql.placeholder('memberId'),
      endpoint: sql.placeholder('endpoint'),
      key: sql.placeholder('key'),
      inputHash: sql.placeholder('inputHash'),
      recordId: sql.placeholder('recordId'),
    })
    .prepare('keep_idempotency_key'),
);

/**
 * Runs `create` in a transaction and returns the new record's id. A request that repeats an
 * `Idempotency-Key` is rolled back, and gets the id that the first one made, unless its input differs.
 */
export async function createOnce(
  ctx: Context,
  actor: Actor,
  req: Request,
  create: (ctx: Context) => Promise<string>,
) {
  const header = req.get('Idempotency-Key');
  if (!header) return transaction(ctx, create);

  const { memberId } = actor;
  const endpoint = `${req.method} ${req.path}`;
  const key = sha256(header);
  const inputHash = sha256(header + JSON.stringify(req.body ?? {}));
  try {
    return await transaction(ctx, async (ctx) => {
      const recordId = await create(ctx);
      await keepKey(ctx.db).execute({ memberId, endpoint, key, inputHash, recordId });
      return recordId;
    });
  } catch (error) {
    // A repeat can fail before it reaches the key, as when the first request took the name.
    const [earlier] = await ctx.db
      .select()
      .from(idempotencyKeys)
      .where(
        and(
          eq(idempotencyKeys.memberId, memberId),
          eq(idempotencyKeys.endpoint, endpoint),
          eq(idempotencyKeys.key, key),
        ),
      );
    if (!earlier) throw error;
    refuseUnless((earlier.inputHash ?? inputHash) === inputHash, errors.savedEarlier);
    return earlier.recordId;
  }
}

const onceRoute =
  (status: 200 | 201) =>
  <E extends Endpoint>(
    endpoint: E,
    act: Handler<E, string>,
    read: (ctx: Context, actor: ActorOf<E>, input: { id: string }) => Promise<ResultOf<E>>,
  ) =>
    route(endpoint, async (ctx, actor, input, http) => {
      const id = await createOnce(ctx, actor as Actor, http.req, (ctx) => act(ctx, actor, input, http));
      const record = await read(ctx, actor, { id });
      if (endpoint.method === 'POST') http.res.status(status);
      return record as never;
    });

/** A route that creates a record once, then answers with it as the caller may read it today. */
export const creatingRoute = onceRoute(201);

/** The same for a change, so that a retry whose first answer was lost gets the record and not a conflict. */
export const retriableRoute = onceRoute(200);
