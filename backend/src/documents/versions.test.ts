import { createHash } from 'node:crypto';
import { documentsApi } from '@pabal/contract/documents';
import { filesApi } from '@pabal/contract/files';
import { previewsApi } from '@pabal/contract/previews';
import { expect, test } from 'vitest';
import { archive, replaceFile, titlesFound } from '../../test/archive';
import { pabalForFile } from '../../test/harness';

const pabal = await pabalForFile();
const company = await pabal.company();
const { admin } = company;
const manager = await company.hire({ role: 'manager' });

async function comparisonOf(before, after, name = 'note.txt') {
  const { id } = await replaceFile(admin, await archive(admin, { content: before }), {
    name,
    content: after,
  });
  await pabal.runJobs();
  return admin.call(documentsApi.compare, { id, from: 1, to: 2 });
}

test('an edit makes a version with its author, note, hash and changes, and the old one stays readable', async () => {
  const annex = await admin.upload('annex.txt', 'annex');
  const first = await archive(admin, {
    title: 'Lease',
    tags: ['office', 'draft'],
    date: '2026-01-05',
    content: 'old',
    attachmentIds: [annex.id],
  });
  const { id } = await replaceFile(manager, first, {
    name: 'signed.txt',
    content: 'new',
    title: 'Lease, signed',
    tags: ['office', 'signed'],
    attachmentIds: [],
    note: 'Both parties signed',
  });

  const { items } = await admin.call(documentsApi.versions, { id });
  expect(items).toMatchObject([
    {
      version: 2,
      author: { id: manager.id },
      note: 'Both parties signed',
      sha256: createHash('sha256').update('new').digest('hex'),
    },
    { version: 1, author: { id: admin.id }, changes: [] },
  ]);
  expect(items[0].changes).toEqual([
    { field: 'file', removed: ['note.txt'], added: ['signed.txt'] },
    { field: 'title', removed: ['Lease'], added: ['Lease, signed'] },
    { field: 'tags', removed: ['draft'], added: ['signed'] },
    { field: 'attachments', removed: ['annex.txt'], added: [] },
  ]);

  const old = await manager.call(documentsApi.read, { id, version: 1 });
  expect(old).toMatchObject({
    title: 'Lease',
    version: 1,
    latestVersion: 2,
    attachments: [{ name: 'annex.txt' }],
  });
  expect(await (await manager.request(filesApi.download, { id: old.fileId })).text()).toBe('old');
  await expect(admin.call(documentsApi.read, { id, version: 3 })).rejects.toMatchObject({ status: 404 });
});

test('what an edit leaves out stays as it was, and its contents stay searchable at once', async () => {
  const annex = await admin.upload('annex.txt', 'annex');
  const first = await archive(admin, {
    tags: ['kept'],
    date: '2025-05-05',
    content: 'indemnity',
    attachmentIds: [annex.id],
  });
  await pabal.runJobs();

  expect(
    await admin.call(documentsApi.addVersion, { id: first.id, baseVersion: 1, title: 'Renamed' }),
  ).toMatchObject({
    docNumber: first.docNumber,
    fileId: first.fileId,
    tags: ['kept'],
    date: '2025-05-05',
    attachments: [{ id: annex.id }],
    textState: 'ready',
  });
  expect(await titlesFound(admin, { q: 'indemnity renamed' })).toEqual(['Renamed']);
});

test('of two edits of version 1 at once, one makes version 2 and the other can then make version 3', async () => {
  const { id } = await archive(admin);
  const edits = await Promise.all(
    [admin, manager].map(async (person) => ({
      person,
      fileId: (await person.upload('mine.txt', person.id)).id,
    })),
  );
  const answers = await Promise.all(
    edits.map(({ person, fileId }) =>
      person.request(documentsApi.addVersion, { id, baseVersion: 1, fileId }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);

  const { person, fileId } = edits[answers.findIndex(({ status }) => status === 409)];
  expect(await person.call(documentsApi.addVersion, { id, baseVersion: 2, fileId })).toMatchObject({
    version: 3,
    fileId,
  });
});

test('a retried edit is no conflict with itself, and an edit that changes nothing is refused', async () => {
  const { id } = await archive(admin);
  const send = () =>
    admin.call(documentsApi.addVersion, { id, baseVersion: 1, title: 'New' }, { 'Idempotency-Key': 'edit' });
  await send();
  expect(await send()).toMatchObject({ version: 2 });
  await expect(
    admin.call(documentsApi.addVersion, { id, baseVersion: 2, title: 'New' }),
  ).rejects.toMatchObject({ code: 'unchanged' });
});

test('restoring repeats an earlier version as a new one, and search follows the current one', async () => {
  const first = await archive(admin, { title: 'Original', content: 'arbitration' });
  const { id } = await replaceFile(admin, first, { title: 'Reworked', content: 'litigation' });
  await pabal.runJobs();
  expect(await titlesFound(admin, { q: 'arbitration' })).toEqual([]);

  expect(await admin.call(documentsApi.restore, { id, baseVersion: 2, version: 1 })).toMatchObject({
    version: 3,
    title: 'Original',
    fileId: first.fileId,
  });
  expect((await admin.call(documentsApi.versions, { id })).items[0].restoredFrom).toBe(1);
  expect(await titlesFound(admin, { q: 'arbitration' })).toEqual(['Original']);
  expect(await titlesFound(admin, { q: 'litigation' })).toEqual([]);
});

test('a file is marked as outdated for as long as the current version does not hold it', async () => {
  const first = await archive(admin, { content: 'old price' });
  const second = await replaceFile(admin, first, { content: 'new price' });
  const marks = () =>
    Promise.all(
      [first, second].map(async ({ fileId: id }) => (await admin.call(previewsApi.details, { id })).mark),
    );
  expect(await marks()).toEqual(['outdated', null]);

  await admin.call(documentsApi.addVersion, { id: first.id, baseVersion: 2, fileId: first.fileId });
  expect(await marks()).toEqual([null, 'outdated']);
});

test('the history pages to the first version, with changes across each cut', async () => {
  const { id } = await archive(admin, { title: '1' });
  for (const baseVersion of [1, 2, 3])
    await admin.call(documentsApi.addVersion, { id, baseVersion, title: `${baseVersion + 1}` });

  const first = await admin.call(documentsApi.versions, { id, limit: 2 });
  const second = await admin.call(documentsApi.versions, { id, limit: 2, cursor: first.nextCursor });
  expect(
    [...first.items, ...second.items].map(({ version, changes }) => [version, changes[0]?.removed]),
  ).toEqual([
    [4, ['3']],
    [3, ['2']],
    [2, ['1']],
    [1, undefined],
  ]);
  expect(second.nextCursor).toBeNull();
});

test('a comparison shows the changed words in their surroundings, and ignores line breaks', async () => {
  const filler = Array.from({ length: 600 }, (_, index) => `조항${index}`);
  const { places } = await comparisonOf(
    `대금은 30일 안에 지급한다 ${filler.join(' ')} 끝`,
    `대금은 45일 안에 지급한다 ${filler.join('\n')} 특약 끝`,
  );
  expect(places.map((place) => place.filter(({ kind }) => kind !== 'same'))).toEqual([
    [
      { kind: 'removed', text: '30일 ' },
      { kind: 'added', text: '45일 ' },
    ],
    [{ kind: 'added', text: '특약 ' }],
  ]);
  expect(places[0][0].text).toBe('대금은 ');
  expect(JSON.stringify(places)).not.toContain('조항300');
});

test('a comparison says why it cannot be made', async () => {
  const { id } = await replaceFile(admin, await archive(admin), { content: 'unread' });
  expect(await admin.call(documentsApi.compare, { id, from: 1, to: 2 })).toMatchObject({ state: 'pending' });
  expect(await comparisonOf('text', new Uint8Array(64), 'mould.dwg')).toMatchObject({ state: 'noText' });
  expect(await comparisonOf('text', 'word '.repeat(70_000))).toMatchObject({ state: 'tooLarge' });
});
