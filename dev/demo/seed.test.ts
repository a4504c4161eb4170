import { users } from '@pabal/backend/orgs/tables';
import { pabalForFile } from '@pabal/backend/test/harness';
import { isNotNull } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { demoLogins } from './logins';
import { seedDemo } from './seed';

const pabal = await pabalForFile();

test('the demo data loads, and the listed logins are exactly those with a password', async () => {
  await seedDemo(pabal.ctx);
  const withPassword = await pabal.ctx.db.select().from(users).where(isNotNull(users.passwordHash));
  expect(withPassword.map((user) => user.email).sort()).toEqual(Object.keys(demoLogins).sort());
});
