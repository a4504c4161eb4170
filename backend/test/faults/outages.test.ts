import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import { filesApi } from '@pabal/contract/files';
import { sessionsApi } from '@pabal/contract/sessions';
import { systemApi } from '@pabal/contract/system';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { createLog } from '../../src/core/log';
import { queueMail } from '../../src/core/mail/queue';
import { publish } from '../../src/core/realtime/publish';
import { pabalForFile } from '../harness';
import { storedKeys } from '../stored-keys';
import { cuttableLink } from './cuttable-link';

// `steady` owns the database and the mailbox. The server under test reaches both through links.
const steady = await pabalForFile();
const database = await cuttableLink(steady.settings.DATABASE_URL);
const smtp = await cuttableLink(steady.settings.SMTP_URL);
const pabal = await pabalForFile({
  environment: { DATABASE_URL: database.url, SMTP_URL: smtp.url },
  handIn: () => ({ log: createLog('silent') }),
});
await pabal.app.startJobs();
const { admin } = await pabal.company();

const text = { en: 'Waiting', ko: '대기' };
const letterTo = (to) => ({ to, language: 'en', subject: text, paragraphs: [] });
const patiently = { timeout: 40_000 };

test('without its database the server says so, then recovers with its sockets and jobs', async () => {
  const closed = once((await admin.listen()).socket, 'close');
  database.cut();
  await expect(admin.call(sessionsApi.me)).rejects.toMatchObject({ status: 503, code: 'unavailable' });
  await expect(pabal.nobody.call(systemApi.health)).rejects.toMatchObject({ status: 503 });
  await queueMail(steady.ctx, letterTo('during@test.example'));

  database.mend();
  await closed;
  const { events } = await admin.listen();
  await publish(steady.ctx, { event: 'message.new', id: admin.id, to: [admin.id] });
  await expect.poll(() => events).toEqual([{ event: 'message.new', id: admin.id }]);
  await expect.poll(() => steady.mailTo('during@test.example'), patiently).toHaveLength(1);
});

test('mail waits while the mail server is away, and then goes out once', async () => {
  const failedTries = async () =>
    (await steady.ctx.db.execute(sql`select from graphile_worker.jobs where last_error is not null`))
      .rowCount;
  smtp.cut();
  await queueMail(pabal.ctx, letterTo('later@test.example'));
  await expect.poll(failedTries, patiently).toBe(1);

  smtp.mend();
  await expect.poll(failedTries, patiently).toBe(0);
  expect(steady.mailTo('later@test.example')).toHaveLength(1);
});

test('without its storage the server refuses files clearly, and serves them again when it is back', async () => {
  const { id } = await admin.upload('kept.txt', 'kept');
  const folder = pabal.settings.STORAGE_DIR;
  await rename(folder, `${folder}-away`);
  await expect(admin.upload('new.txt', 'new')).rejects.toMatchObject({ status: 503 });
  await expect(admin.call(filesApi.download, { id })).rejects.toMatchObject({ status: 503 });

  await rename(`${folder}-away`, folder);
  expect(await (await admin.request(filesApi.download, { id })).text()).toBe('kept');
});

test('a disk that fills in mid-upload is named, and the partial file is removed', async () => {
  const before = await storedKeys(pabal);
  const { write } = pabal.ctx.storage;
  async function* untilFull(source) {
    for await (const chunk of source) {
      yield chunk;
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
    }
  }
  vi.spyOn(pabal.ctx.storage, 'write').mockImplementationOnce((key, source) => write(key, untilFull(source)));

  await expect(admin.upload('large.bin', Buffer.alloc(3_000_000))).rejects.toMatchObject({
    status: 507,
    code: 'disk_full',
  });
  expect(await storedKeys(pabal)).toEqual(before);
  expect((await admin.upload('large.bin', Buffer.alloc(3_000_000))).size).toBe(3_000_000);
});
