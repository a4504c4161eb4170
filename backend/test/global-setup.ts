import { randomBytes } from 'node:crypto';
import { databasesStartingWith, dropDatabase, ensureDatabase } from '@pabal/dev/database';
import { migrateDatabase } from '../src/core/db/migrate';

/** Migrates one template, which each test server copies. The copies' names start with the template's. */
export default async function setup() {
  const template = `pabal_test_${randomBytes(4).toString('hex')}`;
  process.env.TEST_TEMPLATE = template;
  await migrateDatabase(await ensureDatabase(template));
  return async () => {
    for (const name of await databasesStartingWith(template)) await dropDatabase(name);
  };
}
