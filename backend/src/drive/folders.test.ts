import { addDays, dayOf } from '@pabal/contract/core/days';
import { driveApi } from '@pabal/contract/drive';
import { expect, test } from 'vitest';
import { bidOf, sharedFolderOf } from '../../test/drive';
import { pabalForFile } from '../../test/harness';
import { countDriveHoldings, handOverDrive } from './handover';
import { countFoldersWaiting, holdsAnyShare, sharesEndingSoon } from './overview';

const pabal = await pabalForFile();

const statusFor = async (person, endpoint, input) => (await person.request(endpoint, input)).status;

test('a shared folder is open to its owner, the chosen colleagues and departments, and admins', async () => {
  const company = await pabal.company();
  const sales = await company.department('Sales');
  const [owner, chosen, other] = [
    await company.hire(),
    await company.hire(),
    await company.hire({ role: 'manager' }),
  ];
  const below = await company.hire({ deptId: await company.department('Overseas', sales) });
  const folder = await sharedFolderOf(owner, { memberIds: [chosen.id], departmentIds: [sales] });
  const people = [other, owner, chosen, below, company.admin];
  const statuses = () => Promise.all(people.map((who) => statusFor(who, driveApi.folder, { id: folder.id })));
  expect(await statuses()).toEqual([404, 200, 200, 200, 200]);

  const sockets = await Promise.all(people.map((who) => who.listen()));
  await folder.put(owner, 'a.txt');
  await expect.poll(() => sockets.map(({ events }) => events.length)).toEqual([0, 1, 1, 1, 1]);

  expect(await statusFor(chosen, driveApi.changeFolder, { id: folder.id, companyWide: true })).toBe(403);
  expect(await statusFor(chosen, driveApi.deleteFolder, { id: folder.id })).toBe(403);
  await owner.call(driveApi.changeFolder, { id: folder.id, memberIds: [] });
  expect(await statuses()).toEqual([404, 200, 404, 200, 200]);
  await owner.call(driveApi.changeFolder, { id: folder.id, companyWide: true });
  expect(await statuses()).toEqual([200, 200, 200, 200, 200]);
});

test('new files are marked until the folder is visited, and never for a partner who cannot see them', async () => {
  const { host, folder, supplier, solo } = await bidOf(pabal);
  const ours = async () => (await host.call(driveApi.sharedFolders, {})).items[0];
  const theirs = async () => (await supplier.call(driveApi.shares, {})).items[0];
  const untouched = await theirs();

  await folder.put(solo, 'quote.pdf');
  expect(await ours()).toMatchObject({
    hasNews: true,
    partnerCount: 2,
    partnerNames: ['새봄정밀', '오태식'],
  });
  expect(await countFoldersWaiting(pabal.ctx, host.actor)).toBe(1);
  expect(await theirs()).toEqual(untouched);

  await host.call(driveApi.visit, { id: folder.id });
  await folder.put(host, 'drawing.dwg');
  expect([(await ours()).hasNews, (await theirs()).hasNews]).toEqual([false, true]);
  expect(await countFoldersWaiting(pabal.ctx, host.actor)).toBe(0);
  expect(await countFoldersWaiting(pabal.ctx, supplier.actor)).toBe(1);
});

test('a share that ends soon shows to both sides', async () => {
  const { company, host, supplier, solo } = await bidOf(pabal);
  const expiresOn = addDays(dayOf(new Date(), 'Asia/Seoul'), 2);
  await host.call(driveApi.changeShare, { id: solo.share.id, expiresOn });
  const counts = [host, solo, supplier, company.admin].map(
    async ({ actor }) => (await sharesEndingSoon(pabal.ctx, actor, 4)).length,
  );
  expect(await Promise.all(counts)).toEqual([1, 1, 0, 0]);
  expect([await holdsAnyShare(pabal.ctx, solo.actor), await holdsAnyShare(pabal.ctx, host.actor)]).toEqual([
    true,
    false,
  ]);
});

test('a leaver’s folders go to their successor, and the shares that they received end', async () => {
  const { company, host, folder, supplier } = await bidOf(pabal);
  const received = await (await sharedFolderOf(supplier)).admit(host);
  const successor = await company.hire();
  expect(await countDriveHoldings(pabal.ctx, host.id)).toEqual({ folders: 1, shares: 1 });
  const { events } = await supplier.listen();

  await handOverDrive(pabal.ctx, company.admin.actor, host.id, successor.id);
  expect((await successor.call(driveApi.folder, { id: folder.id })).actions).toContain('manage');
  expect(await supplier.call(driveApi.share, { id: received.id })).toMatchObject({ state: 'revoked' });
  await expect.poll(() => events.map(({ event }) => event)).toContain('notification.new');
});

test('in the file room everyone reads, and uploaders, managers and admins rename and delete', async () => {
  const company = await pabal.company();
  const [author, colleague] = [await company.hire(), await company.hire()];
  const manager = await company.hire({ role: 'manager' });
  const forms = await colleague.call(driveApi.createFolder, { area: 'fileroom', name: '서식' });
  const { id } = await author.upload('휴가원.hwp', 'a', { folderId: forms.id });
  const rename = (who) => statusFor(who, driveApi.changeFile, { id, name: `${who.name}.hwp` });

  expect(forms.parentId).toBe((await author.call(driveApi.fileRoom, {})).id);
  expect((await colleague.call(driveApi.items, { folderId: forms.id })).items).toMatchObject([{ id }]);
  expect(await Promise.all([colleague, author, manager, company.admin].map(rename))).toEqual([
    403, 200, 200, 200,
  ]);
  expect(await statusFor(colleague, driveApi.deleteFolder, { id: forms.id })).toBe(403);
  expect(await statusFor(manager, driveApi.deleteFolder, { id: forms.id })).toBe(200);
  expect(await statusFor(company.admin, driveApi.deleteFolder, { id: forms.parentId })).toBe(403);
});

test('a company has one file room, however many open it first at once', async () => {
  const { admin } = await pabal.company();
  const rooms = await Promise.all([1, 2, 3, 4].map(() => admin.call(driveApi.fileRoom, {})));
  expect(new Set(rooms.map((room) => room.id)).size).toBe(1);
});

test('shares attach only to the top of the web drive', async () => {
  const { host, folder } = await bidOf(pabal);
  for (const { id } of [await folder.subfolder(host, 'inner'), await host.call(driveApi.fileRoom, {})]) {
    await expect(folder.invite('a@test.example', { folderId: id })).rejects.toMatchObject({
      code: 'top_level_only',
    });
  }
});
