import { createRequire } from 'node:module';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { pino } from 'pino';
import { createPool, dbOver } from './database';

const backendRoot = path.dirname(createRequire(import.meta.url).resolve('@pabal/backend/package.json'));

export async function migrateDatabase(databaseUrl: string) {
  const pool = createPool(databaseUrl, pino({ level: 'silent' }), 2);
  try {
    const client = await pool.connect();
    try {
      // Servers that start together take turns. The lock ends with the connection.
      await client.query(`select pg_advisory_lock(hashtext('pabal.migrate'))`);
      await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
      await migrate(dbOver(client), { migrationsFolder: path.join(backendRoot, 'migrations') });
    } finally {
      client.release();
    }
  } finally {
    await pool.end();
  }
}
