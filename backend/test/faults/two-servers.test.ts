import { once } from 'node:events';
import { authApi } from '@pabal/contract/auth';
import { SOCKET_SIGNED_OUT } from '@pabal/contract/core/events';
import { handoverApi } from '@pabal/contract/handover';
import { messagesApi } from '@pabal/contract/messages';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { queueMails } from '../../src/core/mail/queue';
import { remindOfEndingShares } from '../../src/drive/jobs';
import { shares } from '../../src/drive/tables';
import { notifications } from '../../src/notifications/tables';
import { busyMember } from '../busy-member';
import { pabalForFile } from '../harness';
import { beginUpload } from '../slow-upload';
import { storedKeys } from '../stored-keys';
import { startBuiltServer } from './built-server';

const first = await pabalForFile();
const second = await startBuiltServer(first);
await first.app.startJobs();
afterAll(() => second.stop('SIGKILL'));

const jobsLeft = async () => (await first.ctx.db.execute(sql`select from graphile_worker.jobs`)).rowCount;

test('an event on one server reaches a socket on the other, and a removal closes it', async () => {
  const company = await first.company();
  const member = await company.hire();
  const { socket, events } = await member.listen();
  const admin = second.as(company.admin);

  const { id } = await admin.call(messagesApi.send, { memberIds: [member.id], subject: 'Hello' });
  await expect.poll(() => events).toContainEqual({ event: 'message.new', id });

  const closed = once(socket, 'close');
  await admin.call(handoverApi.removeMember, { id: member.id, successorId: company.admin.id });
  expect((await closed)[0]).toBe(SOCKET_SIGNED_OUT);
});

test('guesses used up on one server are used up on the other', async () => {
  const guess = async (client) =>
    (await client.request(authApi.login, { email: 'shared@test.example', password: 'wrong password' }))
      .status;
  const statuses = [];
  while (statuses.length < 50 && statuses.at(-1) !== 429) statuses.push(await guess(first.nobody));
  expect([statuses[0], await guess(second.as())]).toEqual([401, 429]);
});

test('each job runs once', async () => {
  const addresses = Array.from({ length: 60 }, (_, index) => `once${index}@test.example`);
  await queueMails(
    first.ctx,
    addresses.map((to) => ({ to, language: 'en', subject: { en: 'Once' }, paragraphs: [] })),
  );
  await expect.poll(jobsLeft, { timeout: 40_000 }).toBe(0);
  expect(addresses.filter((address) => first.mailTo(address).length !== 1)).toEqual([]);
});

test('a reminder goes out once, even when several workers look for it together', async () => {
  const { partner } = await busyMember(first);
  await first.ctx.db.update(shares).set({ remindedAt: null });
  const told = () => first.ctx.db.$count(notifications, sql`member_id = ${partner.id}`);
  const before = await told();

  await first.ctx.db.execute(
    sql`select graphile_worker.add_job(${remindOfEndingShares.name}) from generate_series(1, 8)`,
  );
  await expect.poll(jobsLeft, { timeout: 40_000 }).toBe(0);
  expect(await told()).toBe(before + 1);
});

test('SIGTERM lets an upload in flight finish, and then the server exits cleanly', async () => {
  const leaving = await startBuiltServer(first);
  const { length } = await storedKeys(first);
  const upload = await beginUpload(leaving, await first.outsider(), 'last.bin');
  await expect.poll(() => storedKeys(first)).toHaveLength(length + 1);

  const exited = leaving.stop('SIGTERM');
  await expect.poll(() => fetch(`${leaving.url}/api/health`).catch(() => 'refused')).toBe('refused');
  expect(await upload.finish()).toMatchObject({ status: 201, body: { size: 200_000 } });
  expect(await exited).toBe(0);
});
