import { DrizzleQueryError, fillPlaceholders, type SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Context, Db } from '../context';

const casing = 'snake_case';

export function createPool(connectionString: string, log: Logger, max = 10) {
  const pool = new pg.Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // Statements sent together on one connection run in order, and cost one wait.
    pipeline: true,
  });
  // Without listeners, a lost connection would end the process. The pool replaces it.
  const warn = (error: Error) => log.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', warn);
  pool.on('connect', (client) => client.on('error', warn));
  return pool;
}

function memoize<Key extends object, Value>(create: (key: Key) => Value) {
  const made = new WeakMap<Key, Value>();
  return (key: Key) => {
    if (!made.has(key)) made.set(key, create(key));
    return made.get(key) as Value;
  };
}

export const dbOver = memoize((client: pg.Pool | pg.PoolClient): Db => drizzle({ client, casing }));

/** Builds a hot statement once per connection. `statement(ctx.db).execute(…)` also works in a transaction. */
export const prepared = <Statement>(build: (db: Db) => Statement) => memoize(build);

/** A hot statement that is written as SQL with placeholders, and whose rows nobody reads. */
export function statement(name: string, query: SQL) {
  const { sql: text, params } = new PgDialect({ casing }).sqlToQuery(query);
  return async (ctx: Context, given: Record<string, unknown>) => {
    await ctx.db.$client.query({ name, text, values: fillPlaceholders(params, given) });
  };
}

/** Runs `work` in a transaction, or joins the one that `ctx` is already in. */
export async function transaction<Result>(ctx: Context, work: (ctx: Context) => Promise<Result>) {
  if (!(ctx.db.$client instanceof pg.Pool)) return work(ctx);

  const client = await ctx.db.$client.connect();
  try {
    const db = dbOver(client);
    return await db.transaction(() => work({ ...ctx, db }));
  } finally {
    client.release();
  }
}

/** The row that a statement is certain to return, such as from `insert … returning`. */
export function one<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

export const violates = (error: unknown, constraint: string) =>
  error instanceof DrizzleQueryError &&
  error.cause instanceof pg.DatabaseError &&
  error.cause.constraint === constraint;
