import { documentsApi } from '@pabal/contract/documents';
import { filesApi } from '@pabal/contract/files';
import { notificationsApi } from '@pabal/contract/notifications';
import { previewsApi } from '@pabal/contract/previews';
import { transfersApi } from '@pabal/contract/transfers';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { archiveLetter, boxOf, openAs, readAs, recipientsOf, sendLetter } from '../../test/transfer';
import { openFile } from '../files/service';
import { countUnopenedTransfers, listUnopenedTransfers } from './boxes';

const pabal = await pabalForFile();
const host = await pabal.company({ name: '한빛금형협회' });
const receivedOf = async (transfer) => (await readAs(host.admin, transfer)).received;
const archiveOf = async (person, q = '') => (await person.call(documentsApi.search, { q })).items;

test('admins and handlers are told in the app and by mail, and the others are told who they are', async () => {
  const partner = await pabal.company({ admin: { name: '김관리' } });
  const [handler, employee] = [
    await partner.hire({ name: '최담당', handlesDocuments: true }),
    await partner.hire(),
  ];
  const transfer = await sendLetter(host.admin, [partner], { note: 'private note' });
  await pabal.runJobs();

  for (const person of [partner.admin, handler]) {
    expect((await person.call(notificationsApi.list, {})).items).toMatchObject([
      { link: `/transfers/${transfer.id}` },
    ]);
    expect(pabal.mailTo(person.email)).toMatchObject([{ text: expect.not.stringContaining('private note') }]);
  }
  expect(pabal.mailTo(employee.email)).toEqual([]);
  expect(await employee.call(transfersApi.list, {})).toMatchObject({
    items: [],
    handlers: ['김관리', '최담당'],
  });
  await expect(openAs(employee, transfer)).rejects.toMatchObject({ status: 404 });
});

test('listing, searching, prefetching and the sender set no receipt, and show no content', async () => {
  const partner = await pabal.company();
  const transfer = await sendLetter(host.admin, [partner], { note: 'private note' });
  const file = { id: transfer.fileId };

  for (const q of ['총회개최', 'ㅈㄱㅊㅎ', transfer.docNumber, '금형 안내'])
    expect(await boxOf(partner.admin, 'inbox', { q, unopened: true })).toMatchObject([
      { id: transfer.id, readAt: null },
    ]);
  for (const q of ['private', '%']) expect(await boxOf(partner.admin, 'inbox', { q })).toEqual([]);
  expect(await archiveOf(partner.admin)).toEqual([]);
  expect(JSON.stringify(await readAs(partner.admin, transfer))).not.toMatch(/private note|file/);
  await partner.admin.request(filesApi.download, file, { method: 'HEAD' });
  await expect(openFile(pabal.ctx, partner.admin.actor, file, 'thumbnail')).rejects.toMatchObject({
    spec: { status: 404 },
  });

  expect((await host.admin.request(filesApi.download, file)).status).toBe(200);
  await expect(openAs(host.admin, transfer)).rejects.toMatchObject({ status: 404 });
  expect(await receivedOf(transfer)).toBe(0);
});

test.for([
  [
    'one byte of the file',
    (person, id) => person.request(filesApi.download, { id }, { headers: { Range: 'bytes=0-0' } }),
  ],
  ['a copy of the file', (person, id) => archiveLetter(person, { fileId: id })],
  ['its text', (person, id) => person.call(previewsApi.text, { id })],
  ['it as a PDF', (person, id) => person.request(previewsApi.pdf, { id })],
])('taking %s sets the receipt', async ([, take]) => {
  const partner = await pabal.company();
  const transfer = await sendLetter(host.admin, [partner]);
  await take(partner.admin, transfer.fileId);
  expect(await recipientsOf(host.admin, transfer, 'confirmed')).toMatchObject([
    { readByName: partner.admin.name },
  ]);
});

test('twenty people opening at once make one receipt and one archived document', async () => {
  const partner = await pabal.company();
  const handlers = await Promise.all(
    Array.from({ length: 20 }, () => partner.hire({ handlesDocuments: true })),
  );
  const transfer = await sendLetter(host.admin, [partner]);
  const answers = await Promise.all(handlers.map((handler) => openAs(handler, transfer)));
  pabal.clock.advance({ hours: 1 });
  answers.push(await openAs(partner.admin, transfer));

  expect(new Set(answers.map(({ readAt }) => readAt)).size).toBe(1);
  expect(await receivedOf(transfer)).toBe(1);
  expect(await boxOf(host.admin, 'not-received', { documentId: transfer.documentId })).toEqual([]);
  expect(await archiveOf(partner.admin)).toHaveLength(1);
});

test("an opened document is searchable in the recipient's archive, by handlers until they widen it", async () => {
  const partner = await pabal.company();
  const employee = await partner.hire();
  const { id: documentId } = await archiveLetter(host.admin, { docNumber: '한빛-27-014' });
  const transfer = await sendLetter(host.admin, [partner], { documentId });
  await openAs(partner.admin, transfer);
  const { archived } = await readAs(partner.admin, transfer);

  expect(await archiveOf(partner.admin, '한빛-27-014')).toMatchObject([
    { id: archived.documentId, docNumber: archived.intakeNumber },
  ]);
  expect(await archiveOf(employee)).toEqual([]);
  await partner.admin.call(documentsApi.setReaders, { id: archived.documentId, readers: { company: true } });
  expect(await archiveOf(employee, '정기총회')).toHaveLength(1);
});

test('the sender hears of a receipt at once, and other recipients never do', async () => {
  const [partner, other] = [await pabal.company(), await pabal.company()];
  const transfer = await sendLetter(host.admin, [partner, other]);
  const [sender, bystander] = [await host.admin.listen(), await other.admin.listen()];
  await openAs(partner.admin, transfer);
  const later = await sendLetter(host.admin, [other]);

  await expect.poll(() => sender.events).toContainEqual({ event: 'receipt.updated', id: transfer.id });
  await expect.poll(() => bystander.events).toContainEqual({ event: 'transfer.updated', id: later.id });
  expect(bystander.events.map(({ id }) => id)).not.toContain(transfer.id);
});

test('what is sent to an address belongs to the member who accepts it, and is not archived', async () => {
  const [partner, sideline] = [await pabal.company(), await pabal.company()];
  const person = await partner.hire();
  const elsewhere = await sideline.hire({ email: person.email });
  const transfer = await sendLetter(host.admin, [person]);
  const [{ id }] = await recipientsOf(host.admin, transfer);
  expect(await boxOf(partner.admin, 'inbox')).toEqual([]);

  expect(await person.call(transfersApi.accept, { id })).toEqual({ transferId: transfer.id });
  expect(await receivedOf(transfer)).toBe(0);
  await expect(elsewhere.call(transfersApi.accept, { id })).rejects.toThrow('another membership');
  expect(await boxOf(elsewhere, 'inbox')).toEqual([]);

  await openAs(person, transfer);
  expect(await receivedOf(transfer)).toBe(1);
  expect(await archiveOf(partner.admin)).toEqual([]);
});

test("an Inbox pages through the organization's and the person's transfers, each once", async () => {
  const partner = await pabal.company();
  const sent = [];
  for (const parties of [[partner], [partner.admin], [partner, partner.admin]]) {
    pabal.clock.advance({ seconds: 1 });
    sent.unshift(await sendLetter(host.admin, parties));
  }
  const first = await partner.admin.call(transfersApi.list, { limit: 2 });
  const rest = await boxOf(partner.admin, 'inbox', { cursor: first.nextCursor });
  expect([...first.items, ...rest].map(({ id }) => id)).toEqual(sent.map(({ id }) => id));

  await openAs(partner.admin, sent[0]);
  expect(await receivedOf(sent[0])).toBe(2);
  expect(await countUnopenedTransfers(pabal.ctx, partner.admin.actor)).toBe(2);
  expect(await listUnopenedTransfers(pabal.ctx, partner.admin.actor, 1)).toMatchObject([{ id: sent[1].id }]);
  expect(await countUnopenedTransfers(pabal.ctx, (await partner.hire()).actor)).toBe(0);
});
