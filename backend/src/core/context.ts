import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Storage } from './storage/storage';
import type { Tokens } from './tokens';

export type Db = NodePgDatabase & { $client: Pool | PoolClient };

export interface Clock {
  now(): Date;
}

/** Functions that a lower feature needs from higher ones. It declares them here and `app.ts` fills them. */
export interface Links {
  /** Whether a letter about the record is still worth sending. */
  mailChecks: Record<string, (ctx: Context, id: string) => Promise<boolean>>;
}

/** The first argument of every service. Inside `transaction`, its `db` is that transaction. */
export interface Context {
  db: Db;
  clock: Clock;
  storage: Storage;
  tokens: Tokens;
  log: Logger;
  publicUrl: string;
  storageQuotaGb: number;
  links: Links;
}
