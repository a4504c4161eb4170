import { documentsApi } from '@pabal/contract/documents';
import { previewsApi } from '@pabal/contract/previews';
import { transfersApi } from '@pabal/contract/transfers';
import { expect, test } from 'vitest';
import { searchAll } from '../../test/archive';
import { pabalForFile } from '../../test/harness';
import { archiveLetter, openAs, readAs, sendLetter } from '../../test/transfer';
import { extractText } from '../files/readers/extract-text';
import { openFile } from '../files/service';

const pabal = await pabalForFile();
const { admin: sender } = await pabal.company({ name: '한빛금형협회' });

const correct = ({ id }, parties, input = {}) => sendLetter(sender, parties, { supersedesId: id, ...input });
const correctionOf = async (person, id) => (await person.call(documentsApi.read, { id })).correction;

async function receive(handler, transfer) {
  await openAs(handler, transfer);
  return (await readAs(handler, transfer)).archived.documentId;
}

test("the recipient's archived copy says that it is superseded: in search, on screen and on paper", async () => {
  const partner = await pabal.company();
  const first = await sendLetter(sender, [partner]);
  const id = await receive(partner.admin, first);
  expect(await searchAll(partner.admin)).toMatchObject([{ id, isSuperseded: false }]);

  const { sentAt } = await correct(first, [partner]);
  expect(await searchAll(partner.admin)).toMatchObject([{ id, isSuperseded: true }]);
  expect(await correctionOf(partner.admin, id)).toMatchObject({ at: sentAt, senderName: '한빛금형협회' });
  expect(await correctionOf(sender, first.documentId)).toBeNull();

  const printed = await partner.admin.request(documentsApi.exportPdf, { id });
  const pdf = await sender.upload('printed.pdf', Buffer.from(await printed.arrayBuffer()));
  const { file } = await openFile(pabal.ctx, sender.actor, pdf, 'details');
  expect((await extractText(pabal.ctx, file)).text).toContain(
    'The sender has replaced this with a correction',
  );
});

test('a file that is opened alone says that its letter is superseded, or void', async () => {
  const partner = await pabal.company();
  const first = await sendLetter(sender, [partner]);
  const copy = await partner.admin.call(documentsApi.read, { id: await receive(partner.admin, first) });
  const bothFiles = () =>
    Promise.all([first.fileId, copy.file.id].map((id) => partner.admin.call(previewsApi.details, { id })));
  expect(await bothFiles()).toMatchObject([
    { mark: null, ownerLink: `/transfers/${first.id}` },
    { mark: null, ownerLink: `/documents/${copy.id}` },
  ]);

  const { events } = await partner.admin.listen();
  await correct(first, [partner]);
  await expect.poll(() => events).toContainEqual({ event: 'transfer.superseded', id: first.id });
  expect(await bothFiles()).toMatchObject([{ mark: 'superseded' }, { mark: 'superseded' }]);

  await partner.admin.call(documentsApi.markVoid, { id: copy.id, reason: '중복' });
  expect(await bothFiles()).toMatchObject([{ mark: 'superseded' }, { mark: 'void' }]);
});

test('a superseded copy leads to the newest correction that its reader can open', async () => {
  const [partner, other] = [await pabal.company(), await pabal.company()];
  const employee = await partner.hire();
  const first = await sendLetter(sender, [partner, other]);
  const [id, leftOutCopy] = [await receive(partner.admin, first), await receive(other.admin, first)];
  const openToAll = (id) => partner.admin.call(documentsApi.setReaders, { id, readers: { company: true } });
  await openToAll(id);
  const second = await correct(first, [partner]);
  const third = await correct(second, [partner]);
  const warning = { at: second.sentAt, senderName: '한빛금형협회' };

  expect((await readAs(partner.admin, first)).correctionId).toBe(third.id);
  expect(await readAs(other.admin, first)).not.toHaveProperty('correctionId');
  expect(await correctionOf(other.admin, leftOutCopy)).toEqual(warning);
  expect(await correctionOf(partner.admin, id)).toEqual({ ...warning, transferId: third.id });
  const documentId = await receive(partner.admin, third);
  expect(await correctionOf(partner.admin, id)).toEqual({ ...warning, documentId });
  expect(await correctionOf(partner.admin, documentId)).toBeNull();
  expect(await correctionOf(employee, id)).toEqual(warning);
  await openToAll(documentId);
  expect(await correctionOf(employee, id)).toEqual({ ...warning, documentId });
});

test('a copy saved by hand is superseded too, unless the correction brought the same file again', async () => {
  const person = await (await pabal.company()).hire();
  const first = await sendLetter(sender, [person]);
  const { id } = await archiveLetter(person, { fileId: first.fileId });

  const sameFile = await correct(first, [person], { documentId: first.documentId });
  await openAs(person, sameFile);
  expect(await correctionOf(person, id)).toBeNull();

  const newFile = await correct(sameFile, [person]);
  expect(await correctionOf(person, id)).toMatchObject({ transferId: newFile.id });
  expect(await searchAll(person)).toMatchObject([{ id, isSuperseded: true }]);
});

test('a recall leaves no stale copy: whoever has one has opened it, and cannot be recalled from', async () => {
  const [holder, unopened] = [await pabal.company(), await pabal.company()];
  const transfer = await sendLetter(sender, [holder, unopened]);
  await receive(holder.admin, transfer);
  await sender.call(transfersApi.recallUnopened, { id: transfer.id });

  expect((await readAs(holder.admin, transfer)).files).toHaveLength(1);
  await expect(archiveLetter(unopened.admin, { fileId: transfer.fileId })).rejects.toMatchObject({
    status: 404,
  });
  expect(await searchAll(unopened.admin)).toEqual([]);
});

test('a correction that was recalled from everyone can be corrected, and the first copy leads to that', async () => {
  const partner = await pabal.company();
  const first = await sendLetter(sender, [partner]);
  const id = await receive(partner.admin, first);
  const mistaken = await correct(first, [partner]);
  await sender.call(transfersApi.recallUnopened, { id: mistaken.id });
  expect(await correctionOf(partner.admin, id)).not.toHaveProperty('transferId');
  expect((await readAs(sender, mistaken)).actions).toEqual(['correct']);

  const right = await correct(mistaken, [{ recipientsOf: first.id }]);
  expect(await correctionOf(partner.admin, id)).toMatchObject({ transferId: right.id });
  expect((await readAs(partner.admin, first)).correctionId).toBe(right.id);
});

test('a circular lists the correction of a reply, and marks the reply that it replaces', async () => {
  const company = await pabal.company();
  const { admin: member } = company;
  const circular = await sendLetter(sender, [company]);
  await openAs(member, circular);
  const back = [{ orgId: sender.orgId }];
  const reply = await sendLetter(member, back, { replyToId: circular.id });
  const corrected = await sendLetter(member, back, { supersedesId: reply.id });

  expect((await readAs(sender, circular)).related).toMatchObject([
    { id: reply.id, relation: 'answeredBy', isSuperseded: true },
    { id: corrected.id, relation: 'answeredBy', isSuperseded: false },
  ]);
});
