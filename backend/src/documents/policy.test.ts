import { documentsApi } from '@pabal/contract/documents';
import { filesApi } from '@pabal/contract/files';
import { expect, test, vi } from 'vitest';
import { archive, replaceFile, titlesFound } from '../../test/archive';
import { pabalForFile } from '../../test/harness';
import { markSent } from './standing';

const pabal = await pabalForFile();

const statusOf = async (person, endpoint, input) => (await person.request(endpoint, input)).status;

test('a restricted document is read by its author, admins, named people and departments with those below', async () => {
  const company = await pabal.company();
  const head = await company.department('Head office');
  const sales = await company.department('Sales', head);
  const overseas = await company.department('Overseas', sales);
  const people = {
    admin: company.admin,
    author: await company.hire(),
    named: await company.hire(),
    below: await company.hire({ deptId: overseas }),
    above: await company.hire({ deptId: head, role: 'manager' }),
    handler: await company.hire({ handlesDocuments: true }),
  };
  const { id, fileId } = await archive(people.author, {
    readers: { departmentIds: [sales], memberIds: [people.named.id] },
  });

  for (const [who, person] of Object.entries(people)) {
    const mayRead = !['above', 'handler'].includes(who);
    expect(await statusOf(person, documentsApi.read, { id }), who).toBe(mayRead ? 200 : 404);
    expect(await statusOf(person, filesApi.download, { id: fileId }), who).toBe(mayRead ? 200 : 404);
    expect(await titlesFound(person), who).toHaveLength(mayRead ? 1 : 0);
  }
});

test('restricting a document leaves an excluded employee no row, snippet, tag or earlier version', async () => {
  const company = await pabal.company();
  const employee = await company.hire();
  const first = await archive(company.admin, { title: '급여대장', tags: ['인건비'], content: '기본급' });
  await replaceFile(company.admin, first, { content: '상여금 지급 내역' });
  await pabal.runJobs();
  expect(await titlesFound(employee, { q: '상여' })).toEqual(['급여대장']);

  await company.admin.call(documentsApi.setReaders, { id: first.id, readers: {} });
  for (const input of [{}, { q: '급여대장' }, { q: '상여' }, { tag: '인건비' }])
    expect(await employee.call(documentsApi.search, input)).toEqual({ items: [], nextCursor: null });
  expect(await employee.call(documentsApi.tags, { q: '인건' })).toEqual({ items: [] });
  expect(await statusOf(employee, documentsApi.read, { id: first.id, version: 1 })).toBe(404);
  expect(await statusOf(employee, filesApi.download, { id: first.fileId })).toBe(404);
});

test('the author, and managers and admins who can read it, may edit; handlers may only send', async () => {
  const company = await pabal.company();
  const author = await company.hire();
  const [employee, handler] = [await company.hire(), await company.hire({ handlesDocuments: true })];
  const { id } = await archive(author);
  const actionsOf = async (person) => (await person.call(documentsApi.read, { id })).actions;

  expect(await actionsOf(author)).toEqual(['edit', 'setReaders', 'send']);
  expect(await actionsOf(await company.hire({ role: 'manager' }))).toEqual(['edit', 'setReaders', 'send']);
  expect(await actionsOf(company.admin)).toEqual(['edit', 'setReaders', 'send', 'void']);
  expect(await actionsOf(handler)).toEqual(['send']);
  expect(await actionsOf(employee)).toEqual([]);
  await markSent(pabal.ctx, id);
  expect(await actionsOf(handler)).toEqual(['send', 'trackSent']);
  expect(await actionsOf(employee)).toEqual([]);
  for (const person of [employee, handler]) {
    expect(await statusOf(person, documentsApi.addVersion, { id, baseVersion: 1, title: 'Mine' })).toBe(403);
    expect(await statusOf(person, documentsApi.restore, { id, baseVersion: 1, version: 1 })).toBe(403);
    expect(await statusOf(person, documentsApi.setReaders, { id, readers: {} })).toBe(403);
  }
  expect(await statusOf(author, documentsApi.markVoid, { id, reason: 'Mine' })).toBe(403);
});

test('readers from another organization are refused', async () => {
  const [{ admin }, other] = [await pabal.company(), await pabal.company()];
  const { id } = await archive(admin);
  for (const readers of [
    { memberIds: [other.admin.id] },
    { departmentIds: [await other.department('Theirs')] },
  ]) {
    expect(await statusOf(admin, documentsApi.setReaders, { id, readers })).toBe(404);
    await expect(archive(admin, { readers })).rejects.toMatchObject({ status: 404 });
  }
});

test('a file from somewhere more private starts with the author and admins, even as an attachment', async () => {
  const company = await pabal.company();
  const author = await company.hire();
  const secret = await archive(author, { readers: {} });
  const open = await archive(author);

  expect(await archive(author, { fileId: secret.fileId })).toMatchObject({ isRestricted: true });
  expect(await archive(author, { attachmentIds: [secret.fileId] })).toMatchObject({ isRestricted: true });
  expect(await archive(author, { fileId: open.fileId })).toMatchObject({ isRestricted: false });
  expect(await archive(author, { fileId: secret.fileId, readers: { company: true } })).toMatchObject({
    isRestricted: false,
  });
});

test('only readers hear of a document on their socket', async () => {
  const company = await pabal.company();
  const sales = await company.department('Sales');
  const reader = await (await company.hire({ deptId: sales })).listen();
  const excluded = await (await company.hire()).listen();
  const restricted = await archive(company.admin, { readers: { departmentIds: [sales] } });
  const open = await archive(company.admin);

  const heardBy = ({ events }) =>
    events.filter(({ event }) => event === 'document.updated').map(({ id }) => id);
  await vi.waitFor(() => expect(heardBy(reader)).toEqual([restricted.id, open.id]));
  await vi.waitFor(() => expect(heardBy(excluded)).toEqual([open.id]));
});

test('a void document leaves default results, stays on record with its reason, and takes no more versions', async () => {
  const { admin } = await pabal.company();
  const { id, docNumber } = await archive(admin, {
    title: 'Mistake',
    tags: ['typo'],
    content: 'wrong price',
  });
  await pabal.runJobs();
  await expect(admin.call(documentsApi.markVoid, { id, reason: ' ' })).rejects.toMatchObject({ status: 422 });
  await admin.call(documentsApi.markVoid, { id, reason: 'Filed twice' });

  for (const q of ['', 'mistake', 'price']) {
    expect(await titlesFound(admin, { q })).toEqual([]);
    expect(await titlesFound(admin, { q, void: true })).toEqual(['Mistake']);
  }
  expect(await admin.call(documentsApi.read, { id })).toMatchObject({
    voided: { reason: 'Filed twice', by: { id: admin.id } },
    actions: ['setReaders'],
  });
  expect(await statusOf(admin, documentsApi.addVersion, { id, baseVersion: 1, title: 'Again' })).toBe(409);
  expect(await statusOf(admin, documentsApi.markVoid, { id, reason: 'Another reason' })).toBe(409);
  await expect(archive(admin, { docNumber })).rejects.toMatchObject({ code: 'number_taken' });
});
