import { randomUUID } from 'node:crypto';
import { allEndpoints } from '@pabal/contract/all';
import { documentsApi } from '@pabal/contract/documents';
import { driveApi } from '@pabal/contract/drive';
import { filesApi } from '@pabal/contract/files';
import { orgsApi } from '@pabal/contract/orgs';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { archive, titlesFound } from '../../test/archive';
import { sharedFolderOf } from '../../test/drive';
import { pabalForFile } from '../../test/harness';
import { emptyTrash } from '../drive/jobs';
import { sweepStorage } from '../files/jobs';
import { readDocument } from './read';
import { fileReceivedDocument } from './register';

const pabal = await pabalForFile();

test('a document gets the next number of the year in Seoul, in each organization', async () => {
  const [{ admin }, other] = [await pabal.company(), await pabal.company()];
  pabal.clock.set('2026-12-31T23:59:00+09:00');
  await archive(admin);
  expect(await archive(admin)).toMatchObject({
    docNumber: '2026-0002',
    date: '2026-12-31',
    version: 1,
    retention: 'permanent',
  });
  expect(await archive(other.admin)).toMatchObject({ docNumber: '2026-0001' });

  pabal.clock.advance({ minutes: 2 });
  expect(await archive(admin)).toMatchObject({ docNumber: '2027-0001', date: '2027-01-01' });
});

test('fifty documents registered at once get fifty numbers in a row', async () => {
  const { admin } = await pabal.company();
  const made = await Promise.all(Array.from({ length: 50 }, () => archive(admin)));
  const serials = made.map(({ docNumber }) => Number(docNumber.slice(5))).sort((a, b) => a - b);
  expect(serials).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
});

test('a typed paper number is kept, refused a second time, and never issued again', async () => {
  const { admin } = await pabal.company();
  pabal.clock.set('2026-06-01T10:00:00+09:00');
  await archive(admin, { docNumber: '2026-0001' });

  const { id: fileId } = await admin.upload('second.txt', 'second');
  const second = { title: 'Second', type: 'Memo', fileId };
  await expect(
    admin.call(documentsApi.register, { ...second, docNumber: '2026-0001' }),
  ).rejects.toMatchObject({
    status: 409,
    fields: { docNumber: 'Another document already has this number' },
  });
  expect(await admin.call(documentsApi.register, second)).toMatchObject({ docNumber: '2026-0002', fileId });
});

test('a retry with the same key makes one document and uses one number', async () => {
  const { admin } = await pabal.company();
  const input = { title: 'Once', type: 'Memo', fileId: (await admin.upload('a.txt', 'a')).id };
  const send = () => admin.call(documentsApi.register, input, { 'Idempotency-Key': 'draft-1' });
  const [first, second] = await Promise.all([send(), send()]);

  expect(second.id).toBe(first.id);
  expect((await archive(admin)).docNumber).toMatch(/-0002$/);
});

test('a retry whose input has changed is told that the first attempt stands', async () => {
  const { admin } = await pabal.company();
  const input = { title: 'Payroll', type: 'Memo', fileId: (await admin.upload('a.txt', 'a')).id };
  const send = (more) =>
    admin.call(documentsApi.register, { ...input, ...more }, { 'Idempotency-Key': 'draft' });
  await send();
  await expect(send({ readers: { company: false } })).rejects.toMatchObject({
    status: 409,
    code: 'saved_earlier',
  });
});

test('attachments keep their order, and the main file is not attached twice', async () => {
  const { admin } = await pabal.company();
  const [main, b, a] = await Promise.all(
    ['main.txt', 'b.txt', 'a.txt'].map((name) => admin.upload(name, name)),
  );
  const document = await archive(admin, { fileId: main.id, attachmentIds: [b.id, main.id, a.id] });
  expect(document.attachments.map((file) => file.name)).toEqual(['b.txt', 'a.txt']);
});

test('the same bytes are pointed out only in documents that the person may read', async () => {
  const company = await pabal.company();
  const employee = await company.hire();
  const open = await archive(company.admin, { title: 'Open', content: 'same bytes' });
  await archive(company.admin, { title: 'Hidden', content: 'same bytes', readers: {} });
  await archive((await pabal.company()).admin, { title: 'Elsewhere', content: 'same bytes' });

  const { id: fileId } = await employee.upload('renamed.txt', 'same bytes');
  expect((await employee.call(documentsApi.checkFile, { fileId })).alreadyIn).toEqual([
    { id: open.id, docNumber: open.docNumber, title: 'Open' },
  ]);
});

test("admins keep the list of types, which starts in the founder's language and binds nobody", async () => {
  const company = await pabal.company({ admin: { language: 'ko' } });
  const employee = await company.hire({ language: 'en' });
  expect((await employee.call(documentsApi.types)).items).toContain('공문');

  await company.admin.call(documentsApi.setTypes, { items: ['도면', ' 도면 ', '성적서'] });
  expect((await employee.call(documentsApi.types)).items).toEqual(['도면', '성적서']);
  expect(await archive(employee, { type: 'from a script' })).toMatchObject({ type: 'from a script' });
});

test('the types in use stay when the founder changes language', async () => {
  const { admin } = await pabal.company({ admin: { language: 'ko' } });
  await archive(admin, { type: '계약서' });
  await admin.call(orgsApi.setLanguage, { language: 'en' });
  expect((await admin.call(documentsApi.types)).items).toContain('공문');
});

test('a received document has both numbers, and is for handlers until one of them widens it', async () => {
  const [sender, recipient] = [await pabal.company(), await pabal.company()];
  const [handler, manager] = [
    await recipient.hire({ handlesDocuments: true }),
    await recipient.hire({ role: 'manager' }),
  ];
  const { id: sentId } = await archive(sender.admin, { content: '정기총회를 엽니다' });
  await pabal.runJobs();

  const id = await fileReceivedDocument(pabal.ctx, recipient.admin.actor, {
    transferId: randomUUID(),
    senderName: '한빛금형협회',
    senderNumber: '협회-77',
    title: '소집 통지',
    type: '공문',
    date: '2026-03-02',
    files: [(await readDocument(pabal.ctx, sender.admin.actor, { id: sentId })).file],
  });
  const { docNumber, textState } = await handler.call(documentsApi.read, { id });
  expect(textState).toBe('ready');
  for (const q of [docNumber, '협회-77', '한빛', '총회'])
    expect(await titlesFound(handler, { q })).toEqual(['소집 통지']);
  expect(await titlesFound(manager)).toEqual([]);

  await handler.call(documentsApi.setReaders, { id, readers: { memberIds: [manager.id] } });
  expect(await titlesFound(manager)).toEqual(['소집 통지']);
  expect(await titlesFound(handler)).toEqual(['소집 통지']);
  expect((await handler.call(documentsApi.read, { id })).actions).toContain('openTransfer');
  expect((await manager.call(documentsApi.read, { id })).actions).not.toContain('openTransfer');
});

test('nothing deletes a document: no endpoint offers it and the database refuses it', async () => {
  const { admin } = await pabal.company();
  const attachment = await admin.upload('annex.txt', 'annex');
  const { fileId } = await archive(admin, { content: 'kept', attachmentIds: [attachment.id] });
  expect(
    allEndpoints.filter(({ method, path }) => method === 'DELETE' && path.startsWith('/documents')),
  ).toEqual([]);

  for (const statement of [
    'delete from documents',
    'truncate documents cascade',
    "update documents set doc_number = doc_number || 'x'",
    'delete from document_versions',
    "update document_versions set title = 'forged'",
    'delete from document_attachments',
    `delete from files where id = '${fileId}'`,
  ]) {
    await expect(pabal.ctx.db.execute(sql.raw(statement)), statement).rejects.toMatchObject({
      cause: { message: expect.stringContaining('permanent') },
    });
  }
  expect(await (await admin.request(filesApi.download, { id: fileId })).text()).toBe('kept');
});

test('a file from a shared folder starts private, and one from the file room open to the company', async () => {
  const { admin } = await pabal.company();
  const shared = await (await sharedFolderOf(admin)).put(admin, 'bid.txt');
  const common = await admin.upload('form.txt', 'form', {
    folderId: (await admin.call(driveApi.fileRoom)).id,
  });

  expect(await admin.call(documentsApi.checkFile, { fileId: shared.id })).toMatchObject({ isPrivate: true });
  expect(await archive(admin, { fileId: shared.id })).toMatchObject({ isRestricted: true });
  expect(await archive(admin, { fileId: common.id })).toMatchObject({ isRestricted: false });
});

test('replacing, deleting and sweeping away the drive file that a document came from changes nothing', async () => {
  const { admin } = await pabal.company();
  const folder = await sharedFolderOf(admin);
  const source = await folder.put(admin, 'quote.txt', 'as archived');
  const { fileId } = await archive(admin, { fileId: source.id });

  await folder.put(admin, 'quote.txt', 'changed later');
  await admin.call(driveApi.deleteFile, { id: source.id });
  for (const days of [31, 8]) {
    pabal.clock.advance({ days });
    await pabal.runJobs(emptyTrash, sweepStorage);
  }
  expect((await admin.request(filesApi.download, { id: source.id })).status).toBe(404);
  expect(await (await admin.request(filesApi.download, { id: fileId })).text()).toBe('as archived');
});
