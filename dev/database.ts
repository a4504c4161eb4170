import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

const envFile = fileURLToPath(new URL('../.env', import.meta.url));
if (existsSync(envFile)) process.loadEnvFile(envFile);

export const devDatabaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/pabal_dev';

/** The address of another database on the same server. */
export function databaseUrlFor(name: string) {
  const url = new URL(devDatabaseUrl);
  url.pathname = name;
  return url.href;
}

async function administer(statement: string, values?: string[]) {
  const client = new pg.Client(databaseUrlFor('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    console.error(
      `PostgreSQL at ${new URL(devDatabaseUrl).host} cannot be used (${cause}). Start it, or set DATABASE_URL.`,
    );
    process.exit(1);
  });
  try {
    return (await client.query<{ datname: string }>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export const databasesStartingWith = async (prefix: string) =>
  (await administer('select datname from pg_database where starts_with(datname, $1)', [prefix])).map(
    (row) => row.datname,
  );

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(name: string, template = 'template0') {
  if (!(await databasesStartingWith(name)).includes(name)) {
    await administer(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
    );
  }
  return databaseUrlFor(name);
}

export const dropDatabase = (name: string) =>
  administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
