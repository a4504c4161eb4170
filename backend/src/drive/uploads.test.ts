import { randomUUID } from 'node:crypto';
import { driveApi } from '@pabal/contract/drive';
import { filesApi, MAX_FILE_BYTES } from '@pabal/contract/files';
import { parse } from 'content-disposition';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { bidOf, namesOf } from '../../test/drive';
import { pabalForFile } from '../../test/harness';
import { beginUpload } from '../../test/slow-upload';
import { storedKeys } from '../../test/stored-keys';
import { storageUsage } from '../files/tables';
import { notifications } from '../notifications/tables';

const pabal = await pabalForFile();

const textOf = async (person, input) => (await person.request(filesApi.download, input)).text();
const notificationCount = (person) =>
  pabal.ctx.db.$count(notifications, eq(notifications.memberId, person.id));

async function beginSlowly(person, name, folder) {
  const before = await storedKeys(pabal);
  const upload = await beginUpload(pabal, person, name, `?folderId=${folder.id}`);
  await expect.poll(() => storedKeys(pabal)).not.toEqual(before);
  return { upload, before };
}

test('the same name in NFD and then in NFC is one file, whose old version only the host can download', async () => {
  const { host, folder, solo } = await bidOf(pabal);
  const { id } = await folder.put(host, '견적서.pdf'.normalize('NFD'), 'first');
  await folder.put(host, '견적서.pdf', 'second');

  expect(await folder.files(solo)).toMatchObject([{ id, name: '견적서.pdf', version: 2, size: 6 }]);
  expect(await textOf(host, { id, version: 1 })).toBe('first');
  expect(await textOf(solo, { id })).toBe('second');
  expect((await solo.request(filesApi.download, { id, version: 1 })).status).toBe(404);
});

test('two partners who upload one name at the same moment make two files, and learn nothing of each other', async () => {
  const { host, folder, supplier, solo } = await bidOf(pabal);
  const [theirs, his] = await Promise.all([supplier, solo].map((who) => folder.put(who, '견적서.pdf')));

  expect(await folder.files(supplier)).toMatchObject([{ id: theirs.id, name: '견적서.pdf', holders: null }]);
  expect(await folder.files(solo, { q: '견적' })).toMatchObject([{ id: his.id, name: '견적서.pdf' }]);
  expect((await solo.request(filesApi.download, { id: theirs.id })).status).toBe(404);
  expect((await folder.files(host)).map((file) => file.privateTo).sort()).toEqual(['새봄정밀', '오태식']);
});

test('uploads of one name at the same moment become versions of one file', async () => {
  const { host, folder } = await bidOf(pabal);
  await Promise.all([1, 2, 3, 4, 5, 6].map((copy) => folder.put(host, 'Plan.txt', `copy ${copy}`)));
  expect(await folder.files(host)).toMatchObject([{ version: 6 }]);
});

test('a partner never adds a version to the host’s file, but does to their own beside it', async () => {
  const { host, folder, solo } = await bidOf(pabal);
  await folder.put(host, 'form.xlsx', 'blank', { shareId: solo.share.id });
  await folder.put(solo, 'form.xlsx', 'filled');
  await folder.put(solo, 'form.xlsx', 'corrected');

  expect(await folder.files(solo, { sort: 'oldest' })).toMatchObject([
    { name: 'form.xlsx', version: 1, actions: [] },
    { name: 'form (2).xlsx', version: 2, actions: ['rename', 'delete'] },
  ]);
});

test('where everybody sees everything, partners see each other’s files and cannot change them', async () => {
  const { host, folder, supplier, solo } = await bidOf(pabal, { partnersSeeAll: true });
  const { id } = await folder.put(supplier, 'minutes.txt');
  await folder.put(solo, 'minutes.txt');

  expect(namesOf(await folder.files(solo, { sort: 'oldest' }))).toEqual(['minutes.txt', 'minutes (2).txt']);
  await expect(solo.call(driveApi.deleteFile, { id })).rejects.toMatchObject({ status: 403 });
  await expect(folder.put(host, 'a.txt', 'a', { shareId: solo.share.id })).rejects.toMatchObject({
    code: 'nothing_is_private',
  });
});

test('a partner cannot aim an upload at another partner', async () => {
  const { folder, supplier, solo } = await bidOf(pabal);
  await folder.put(solo, 'a.txt', 'a', { shareId: supplier.share.id });
  expect(await folder.files(supplier)).toEqual([]);
});

test('a batch of 1 KB, 0 bytes and 1 KB is stored whole and makes one notification', async () => {
  const { host, folder, supplier, solo } = await bidOf(pabal);
  const batchId = randomUUID();
  const rivals = await notificationCount(supplier);
  await Promise.all(
    [1024, 0, 1024].map((size, index) => folder.put(solo, `${index}.bin`, 'x'.repeat(size), { batchId })),
  );

  expect((await folder.files(host)).map((file) => file.size)).toEqual([1024, 0, 1024]);
  expect(await notificationCount(host)).toBe(1);
  expect(await notificationCount(supplier)).toBe(rivals);
});

test('a retried upload makes no second version and no second log row', async () => {
  const { host, folder } = await bidOf(pabal);
  const send = () => host.upload('a.txt', 'a', { folderId: folder.id }, { 'Idempotency-Key': 'once' });
  await send();
  await send();
  expect(await folder.files(host)).toMatchObject([{ version: 1 }]);
  expect(await folder.log({ q: 'a.txt' })).toHaveLength(1);
});

test('a download carries exactly the file’s name', async () => {
  const { host, folder, solo } = await bidOf(pabal);
  const { id } = await folder.put(host, 'draft.pdf');
  await host.call(driveApi.changeFile, { id, name: '견적서 (최종), 50%.pdf' });
  const { headers } = await solo.request(filesApi.download, { id });
  expect(parse(headers.get('Content-Disposition')).parameters.filename).toBe('견적서 (최종), 50%.pdf');
});

test(
  '100 MB is stored, and one byte more is refused with nothing left behind',
  { timeout: 60_000 },
  async () => {
    const { folder, solo } = await bidOf(pabal);
    await folder.put(solo, 'full.bin', new Uint8Array(MAX_FILE_BYTES));
    const before = await storedKeys(pabal);

    await expect(folder.put(solo, 'over.bin', new Uint8Array(MAX_FILE_BYTES + 1))).rejects.toMatchObject({
      status: 413,
    });
    expect(await folder.files(solo)).toMatchObject([{ size: MAX_FILE_BYTES }]);
    expect(await storedKeys(pabal)).toEqual(before);
  },
);

test('a connection cut during version 2 leaves version 1 whole, and no row or bytes', async () => {
  const { host, folder } = await bidOf(pabal);
  const { id } = await folder.put(host, 'plan.txt', 'first');
  const { upload, before } = await beginSlowly(host, 'plan.txt', folder);
  upload.cut();

  await expect.poll(() => storedKeys(pabal)).toEqual(before);
  expect(await textOf(host, { id })).toBe('first');
  expect(await folder.log({ action: 'new_version' })).toEqual([]);
});

test('an upload that began before the share expired is refused when it ends', async () => {
  const { host, folder, solo } = await bidOf(pabal);
  const { upload, before } = await beginSlowly(solo, 'late.txt', folder);
  await host.call(driveApi.closeFolder, { id: folder.id });

  expect(await upload.finish()).toMatchObject({
    status: 403,
    body: { error: { message: 'This share has expired' } },
  });
  expect(await folder.files(host)).toEqual([]);
  expect(await storedKeys(pabal)).toEqual(before);
});

test('a partner’s uploads count against the host’s storage limit', async () => {
  const { company, folder, solo } = await bidOf(pabal);
  await pabal.ctx.db.insert(storageUsage).values({ accountId: company.id, bytes: 100 * 1024 ** 3 });
  await expect(folder.put(solo, 'a.txt')).rejects.toMatchObject({ code: 'storage_full' });
});
