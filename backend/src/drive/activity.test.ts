import { driveApi } from '@pabal/contract/drive';
import { filesApi } from '@pabal/contract/files';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { bidOf } from '../../test/drive';
import { pabalForFile } from '../../test/harness';
import { activity } from './tables';

const pabal = await pabalForFile();

const fetchAll = async (person, endpoint, id, init = {}) =>
  (await person.request(endpoint, { id }, init)).arrayBuffer();

test('every change leaves a row that keeps the names and the version as they were', async () => {
  const { host, folder, supplier } = await bidOf(pabal);
  const inner = await folder.subfolder(host, 'inner');
  const { id } = await folder.put(host, 'old.txt');
  await fetchAll(supplier, filesApi.download, id);
  await folder.put(host, 'old.txt');
  await host.call(driveApi.changeFile, { id, name: 'new.txt', folderId: inner.id });
  await host.call(driveApi.deleteFile, { id });
  await host.call(driveApi.restoreItems, { ids: [id] });
  await host.call(driveApi.changeShare, { id: supplier.share.id, canUpload: false, expiresOn: '2099-01-01' });
  await expect(folder.put(supplier, 'late.txt')).rejects.toMatchObject({ code: 'download_only' });
  await host.call(driveApi.revokeShare, { id: supplier.share.id });

  const rows = (await folder.log()).reverse();
  expect(rows.map((row) => row.action).join(' ')).toBe(
    'invite accept invite accept new_folder upload download new_version rename move delete restore rights expiry refused revoke',
  );
  expect(rows[6]).toMatchObject({
    shareId: supplier.share.id,
    actorName: supplier.name,
    actorOrgName: '새봄정밀',
    fileName: 'old.txt',
    version: 1,
  });
});

test('the log can be neither changed nor emptied', async () => {
  await bidOf(pabal);
  const permanent = { cause: { message: expect.stringContaining('permanent') } };
  await expect(pabal.ctx.db.update(activity).set({ actorName: 'x' })).rejects.toMatchObject(permanent);
  await expect(pabal.ctx.db.delete(activity)).rejects.toMatchObject(permanent);
});

test('a HEAD and three ranges make one row, and a zip of three files makes three', async () => {
  const { host, folder, supplier, solo } = await bidOf(pabal);
  const [{ id }] = await Promise.all(['a.txt', 'b.txt', 'c.txt'].map((name) => folder.put(host, name)));
  const downloadsBy = async ({ id: actorId }) => (await folder.log({ action: 'download', actorId })).length;

  await fetchAll(solo, filesApi.download, id, { method: 'HEAD' });
  await fetchAll(solo, driveApi.zip, folder.id, { method: 'HEAD' });
  expect(await downloadsBy(solo)).toBe(0);
  await Promise.all(
    ['0-1', '2-3', '4-'].map((range) =>
      fetchAll(solo, filesApi.download, id, { headers: { Range: `bytes=${range}` } }),
    ),
  );
  await fetchAll(supplier, driveApi.zip, folder.id);
  expect([await downloadsBy(solo), await downloadsBy(supplier)]).toEqual([1, 3]);
});

test('the requests of one refused visit make one row, and a refused HEAD none', async () => {
  const { host, folder, solo } = await bidOf(pabal);
  await host.call(driveApi.closeFolder, { id: folder.id });
  await fetchAll(solo, driveApi.zip, folder.id, { method: 'HEAD' });
  expect(await folder.log({ action: 'refused' })).toEqual([]);

  await Promise.all(
    [driveApi.folder, driveApi.activity].map((endpoint) => fetchAll(solo, endpoint, folder.id)),
  );
  expect(await folder.log({ action: 'refused' })).toMatchObject([
    { actorId: solo.id, detail: { reason: { en: 'This share has expired' } } },
  ]);
});

test('a partner sees their own rows, whatever they filter by', async () => {
  const { folder, supplier, solo } = await bidOf(pabal);
  await Promise.all([supplier, solo].map((who) => folder.put(who, 'quote.pdf')));
  expect(await folder.log({}, solo)).toMatchObject([
    { action: 'upload', actorId: solo.id },
    { action: 'accept', actorId: solo.id },
  ]);
  expect(await folder.log({ actorId: supplier.id }, solo)).toEqual([]);
});

test('the log filters by the host’s days, and names everyone in it', async () => {
  pabal.clock.set('2027-01-10T23:59:59+09:00');
  const { host, folder } = await bidOf(pabal);
  await folder.put(host, 'before.txt');
  pabal.clock.advance({ seconds: 1 });
  await folder.put(host, 'after.txt');

  expect(await folder.log({ from: '2027-01-11' })).toMatchObject([{ fileName: 'after.txt' }]);
  expect(await folder.log({ to: '2027-01-10', action: 'upload' })).toMatchObject([
    { fileName: 'before.txt' },
  ]);
  expect((await host.call(driveApi.activityPeople, { id: folder.id })).people).toHaveLength(3);
});

test('the export opens in Excel with Hangul intact, and no name becomes a formula', async () => {
  pabal.clock.set('2027-01-11T08:30:00+09:00');
  const { host, folder, solo } = await bidOf(pabal);
  await folder.put(solo, '=1+1.pdf');
  const csv = Buffer.from(await fetchAll(host, driveApi.exportActivity, folder.id));

  expect(csv.subarray(0, 3).toString('hex')).toBe('efbbbf');
  expect(parse(csv, { bom: true })[1]).toEqual([
    '2027-01-11 08:30:00',
    '오태식',
    '',
    'Uploaded',
    "'=1+1.pdf",
    '1',
    '',
  ]);
});

test('the host sees who has the latest version, an older one or none, and reminds those behind', async () => {
  const { host, folder, supplier, solo } = await bidOf(pabal);
  const absent = await pabal.outsider();
  await folder.invite(absent.email);
  const { id } = await folder.put(host, '도면.dwg');
  await fetchAll(solo, filesApi.download, id);
  await folder.put(host, '도면.dwg');
  await fetchAll(supplier, filesApi.download, id);

  expect((await host.call(driveApi.history, { id })).holders).toMatchObject([
    { partnerName: '새봄정밀', has: 'latest' },
    { partnerName: '오태식', has: 'older', version: 1 },
    { partnerName: absent.email, has: 'none' },
  ]);
  expect(await folder.files(host)).toMatchObject([{ holders: { latest: 1, total: 3 } }]);
  expect(await folder.files(solo)).toMatchObject([{ holders: null, downloadedVersion: 1 }]);

  expect(await host.call(driveApi.remind, { id })).toEqual({ reminded: 2 });
  await expect(host.call(driveApi.remind, { id })).rejects.toMatchObject({ code: 'just_reminded' });
  await pabal.runJobs();
  const reminders = ({ email }) =>
    pabal.mailTo(email).filter((mail) => mail.subject.includes('도면.dwg')).length;
  expect([supplier, solo, absent].map(reminders)).toEqual([0, 1, 1]);
});

test('a partner counts as having uploaded until they withdraw it', async () => {
  const { host, folder, solo } = await bidOf(pabal);
  const tally = async () => (await host.call(driveApi.folder, { id: folder.id })).host;
  const { id } = await folder.put(solo, 'quote.pdf');
  expect(await tally()).toMatchObject({ uploadedCount: 1, partnerCount: 2 });
  await solo.call(driveApi.deleteFile, { id });
  expect(await tally()).toMatchObject({ uploadedCount: 0 });
});
