import { createHash, randomBytes } from 'node:crypto';
import { filesApi, MAX_FILE_BYTES } from '@pabal/contract/files';
import { sessionsApi } from '@pabal/contract/sessions';
import { systemApi } from '@pabal/contract/system';
import { parse } from 'content-disposition';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { beginUpload } from '../../test/slow-upload';
import { storedKeys } from '../../test/stored-keys';
import { attachFiles } from './attachments';
import { sweepStorage } from './jobs';
import { linkFile, openFile } from './service';

const pabal = await pabalForFile({ environment: { STORAGE_QUOTA_GB: '0.1' } });
const { admin } = await pabal.company();
const download = (id, init = {}) => admin.request(filesApi.download, { id }, init);

test('a download is the upload byte for byte, under exactly its name', async () => {
  const content = randomBytes(300_000);
  const file = await admin.upload('견적서 (최종), 50%.pdf'.normalize('NFD'), content);
  const response = await download(file.id);

  expect(file.sha256).toBe(createHash('sha256').update(content).digest('hex'));
  expect(Buffer.from(await response.arrayBuffer()).equals(content)).toBe(true);
  expect(parse(response.headers.get('content-disposition')).parameters.filename).toBe(
    '견적서 (최종), 50%.pdf',
  );
});

test('a web page is served as an attachment that cannot be sniffed or run', async () => {
  const { headers } = await download((await admin.upload('page.html', '<script>alert(1)</script>')).id);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': expect.stringMatching(/^attachment/),
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining('sandbox'),
  });
});

test('an empty file is stored like any other', async () => {
  const file = await admin.upload('empty.txt', '');
  expect(file.size).toBe(0);
  expect(await (await download(file.id)).text()).toBe('');
});

test('a range is honoured only inside the file, and only for the same content', async () => {
  const { id } = await admin.upload('digits.txt', '0123456789');
  const part = await download(id, { headers: { Range: 'bytes=2-4' } });

  expect([part.status, part.headers.get('content-range'), await part.text()]).toEqual([
    206,
    'bytes 2-4/10',
    '234',
  ]);
  expect((await download(id, { headers: { Range: 'bytes=20-' } })).status).toBe(416);
  expect(await (await download(id, { headers: { Range: 'bytes=2-4', 'If-Range': '"older"' } })).text()).toBe(
    '0123456789',
  );
});

test('100 MB is stored; one byte more, or a full storage, is refused and leaves nothing', async () => {
  const { admin } = await pabal.company();
  expect((await admin.upload('full.bin', Buffer.alloc(MAX_FILE_BYTES))).size).toBe(104_857_600);

  const before = await storedKeys(pabal);
  await expect(admin.upload('over.bin', Buffer.alloc(MAX_FILE_BYTES + 1))).rejects.toMatchObject({
    status: 413,
    code: 'file_too_large',
  });
  await expect(admin.upload('more.bin', Buffer.alloc(5_000_000))).rejects.toMatchObject({
    code: 'storage_full',
  });
  expect(await storedKeys(pabal)).toEqual(before);
});

test.for(['../up.txt', 'a\\b.txt', '..', ' ', 'line\nbreak', 'x'.repeat(201)])(
  'the name %j is refused',
  async (name) => {
    await expect(admin.upload(name, 'x')).rejects.toMatchObject({
      status: 422,
      fields: { name: expect.any(String) },
    });
  },
);

test('a cut connection leaves no bytes behind', async () => {
  const before = await storedKeys(pabal);
  const upload = await beginUpload(pabal, admin, 'cut.bin');
  await expect.poll(() => storedKeys(pabal)).toHaveLength(before.length + 1);
  upload.cut();
  await expect.poll(() => storedKeys(pabal)).toEqual(before);
});

test('uploads that repeat an idempotency key make one file', async () => {
  const before = await storedKeys(pabal);
  const send = () => admin.upload('once.txt', 'once', {}, { 'Idempotency-Key': 'draft-1' });
  const answers = [...(await Promise.all([send(), send(), send()])), await send()];

  expect(new Set(answers.map((file) => file.id)).size).toBe(1);
  expect(await storedKeys(pabal)).toHaveLength(before.length + 1);
});

test('a ticket opens one URL, for five minutes, while its sign-in lasts', async () => {
  const person = await pabal.outsider();
  const [first, second] = [await person.upload('1.txt', 'one'), await person.upload('2.txt', 'two')];
  const { url } = await person.call(systemApi.createTicket, { url: `/files/${first.id}?version=1` });
  const statusOf = async (path) => (await fetch(`${pabal.url}/api${path}`)).status;

  expect(await statusOf(url)).toBe(200);
  expect(await statusOf(url.replace(first.id, second.id))).toBe(401);
  expect(await statusOf(url.replace('version=1', 'version=2'))).toBe(401);
  expect(await statusOf(`${url}&version=2`)).toBe(401);
  expect(await statusOf((await person.call(systemApi.createTicket, { url: '/me' })).url)).toBe(401);

  pabal.clock.advance({ minutes: 6 });
  expect(await statusOf(url)).toBe(401);
  pabal.clock.reset();
  await person.call(sessionsApi.logout, person.session);
  expect(await statusOf(url)).toBe(401);
});

test("nobody can attach another person's upload", async () => {
  const { id } = await admin.upload('mine.txt', 'mine');
  const { actor } = await pabal.outsider();
  await expect(attachFiles(pabal.ctx, actor, [id], { kind: 'message', id })).rejects.toMatchObject({
    spec: { status: 404 },
  });
});

test('the sweeper erases only recorded bytes that nothing has referred to for seven days', async () => {
  const stored = async (name) =>
    (await openFile(pabal.ctx, admin.actor, await admin.upload(name, name), 'details')).file;
  const [forgotten, shared] = [await stored('forgotten.txt'), await stored('shared.txt')];
  await linkFile(pabal.ctx, admin.id, shared, { kind: 'message', id: shared.id });
  await pabal.ctx.storage.write('ab-unrecorded', [Buffer.from('from a newer database')]);

  for (const days of [31, 6]) {
    pabal.clock.advance({ days });
    await pabal.runJobs(sweepStorage);
  }
  expect(await storedKeys(pabal)).toContain(forgotten.blobId);

  pabal.clock.advance({ days: 1 });
  await pabal.runJobs(sweepStorage);
  expect(await storedKeys(pabal)).toEqual([shared.blobId, 'ab-unrecorded'].sort());
});
