import { contactsApi } from '@pabal/contract/contacts';
import { documentsApi } from '@pabal/contract/documents';
import { filesApi } from '@pabal/contract/files';
import { transfersApi } from '@pabal/contract/transfers';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { communityOf } from '../../test/community';
import { pabalForFile } from '../../test/harness';
import { archiveLetter, boxOf, openAs, readAs, recipientsOf, sendLetter } from '../../test/transfer';
import { renderLetter } from '../core/mail/letter';

const pabal = await pabalForFile();
const companies = (count) => Promise.all(Array.from({ length: count }, () => pabal.company()));

test('every way of naming a recipient is merged, and the sender is left out', async () => {
  const [host, partner] = await companies(2);
  const community = await communityOf(host, partner);
  const text = `회사명,이메일,팩스,조직 코드\n별칭,,,${partner.code}\n가온,a@gaon.example,,\n팩스만,,02-555-0101,`;
  await host.admin.call(contactsApi.importRoster, { text, groupName: '전체' });
  const { groups } = await host.admin.call(contactsApi.all);

  const preview = await host.admin.call(transfersApi.preview, {
    documentId: (await archiveLetter(host.admin)).id,
    to: [
      { orgCode: ` ${partner.code.toLowerCase()}` },
      { orgId: partner.id },
      { communityId: community.id },
      { groupId: groups[0].id },
      { email: 'A@Gaon.example' },
      { orgCode: host.code },
      { email: host.admin.email },
    ],
  });
  expect(preview.recipients).toEqual([
    { name: partner.name, email: null },
    { name: '가온', email: 'a@gaon.example' },
  ]);
  expect(preview.leftOut.map(({ reason }) => reason)).toEqual(['self', 'noAddress', 'self']);
  expect(await boxOf(host.admin, 'outbox')).toEqual([]);
  await expect(sendLetter(host.admin, [host])).rejects.toMatchObject({ code: 'no_recipients' });
});

test('a stranger is reached by code only, and is a correspondent on both sides afterwards', async () => {
  const [host, partner] = await companies(2);
  await expect(sendLetter(host.admin, [{ orgId: partner.id }])).rejects.toMatchObject({ status: 404 });
  await expect(sendLetter(host.admin, [{ orgCode: partner.bizNumber }])).rejects.toMatchObject({
    code: 'unknown_org_code',
  });

  await sendLetter(host.admin, [partner]);
  expect((await partner.admin.call(transfersApi.correspondents)).orgs).toMatchObject([{ id: host.id }]);
  expect(await sendLetter(host.admin, [{ orgId: partner.id }])).toMatchObject({ toOrgIds: [partner.id] });
});

test('editors and handlers who may read a document send it and see its transfers', async () => {
  const [host, partner] = await companies(2);
  const [employee, handler] = [await host.hire(), await host.hire({ handlesDocuments: true })];
  const { id: documentId } = await archiveLetter(host.admin);
  await expect(sendLetter(employee, [partner], { documentId })).rejects.toMatchObject({ status: 403 });
  const transfer = await sendLetter(handler, [partner], { documentId });
  await sendLetter(employee, [partner]);
  expect(await boxOf(employee, 'outbox')).toHaveLength(1);
  expect(await boxOf(handler, 'outbox', { documentId })).toMatchObject([{ id: transfer.id }]);

  await host.admin.call(documentsApi.setReaders, { id: documentId, readers: {} });
  await expect(sendLetter(handler, [partner], { documentId })).rejects.toMatchObject({ status: 404 });
  await expect(readAs(handler, transfer)).rejects.toMatchObject({ status: 404 });
});

test('a recipient gets the pinned version, and nothing of tags, edits or other recipients', async () => {
  const [host, partner, other] = await companies(3);
  const attachment = await host.admin.upload('proxy.txt', 'proxy form');
  const document = await archiveLetter(host.admin, {
    content: 'first',
    tags: ['대외비'],
    attachmentIds: [attachment.id],
  });
  const transfer = await sendLetter(host.admin, [partner, other], { documentId: document.id });
  const second = await host.admin.upload('letter.txt', 'second');
  await host.admin.call(documentsApi.addVersion, {
    id: document.id,
    baseVersion: 1,
    title: '내부 수정',
    fileId: second.id,
  });

  await openAs(partner.admin, transfer);
  const received = await readAs(partner.admin, transfer);
  expect(received.files.map(({ name }) => name)).toEqual(['letter.txt', 'proxy.txt']);
  expect(await (await partner.admin.request(filesApi.download, { id: received.fileId })).text()).toBe(
    'first',
  );
  expect((await partner.admin.request(filesApi.download, { id: second.id })).status).toBe(404);

  const seen = JSON.stringify([
    received,
    await boxOf(partner.admin, 'inbox'),
    await partner.admin.call(documentsApi.search, {}),
  ]);
  for (const secret of ['대외비', '내부 수정', document.id, other.id, other.name, '"total"'])
    expect(seen).not.toContain(secret);
  for (const change of [sql`update transfers set title = ''`, sql`delete from transfer_recipients`])
    await expect(pabal.ctx.db.execute(change)).rejects.toMatchObject({ cause: { code: '23001' } });
});

test('the sender finds a transfer by any recipient, and a recipient by none of the others', async () => {
  const [host, partner] = await companies(2);
  const { id } = await sendLetter(host.admin, [
    partner,
    { name: '㈜가온 전자', email: 'jihun@gaon.example' },
  ]);
  await sendLetter(host.admin, [partner]);

  for (const q of ['가온전자 총회', '(주)가온', 'GAON.example']) {
    expect(await boxOf(host.admin, 'outbox', { q })).toMatchObject([{ id }]);
    expect(await boxOf(partner.admin, 'inbox', { q })).toEqual([]);
  }
});

test('the mail spells out the open-by date, and an answer to it reaches the sender', async () => {
  const { admin } = await pabal.company({ admin: { language: 'ko' } });
  await sendLetter(admin, ['proxy@gaon.example'], { openBy: '2099-01-15' });
  const { rows } = await pabal.ctx.db.execute(sql`
    select payload from graphile_worker._private_jobs where payload #>> '{letter,to}' = 'proxy@gaon.example'`);
  expect(renderLetter(rows[0].payload.letter)).toMatchObject({
    replyTo: { address: admin.email },
    text: expect.stringContaining('2099년 1월 15일까지'),
  });
});

test('a double tap or a retry makes one transfer', async () => {
  const [host, partner] = await companies(2);
  const input = { documentId: (await archiveLetter(host.admin)).id, to: [{ orgCode: partner.code }] };
  const send = () => host.admin.call(transfersApi.send, input, { 'Idempotency-Key': 'one-draft' });
  const answers = [...(await Promise.all([send(), send()])), await send()];
  await pabal.runJobs();

  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect(await boxOf(partner.admin, 'inbox')).toHaveLength(1);
  expect(pabal.mailTo(partner.admin.email)).toHaveLength(1);
});

test('a transfer takes one correction, which only its own recipients can follow', async () => {
  const [host, kept, dropped] = await companies(3);
  const first = await sendLetter(host.admin, [kept, dropped]);
  await openAs(kept.admin, first);
  const correct = () =>
    sendLetter(host.admin, [kept], { documentId: first.documentId, supersedesId: first.id });
  const results = await Promise.allSettled([correct(), correct()]);
  expect(results.map(({ reason }) => reason?.code).sort()).toEqual(['transfer_superseded', undefined]);

  expect(await boxOf(host.admin, 'not-received')).toMatchObject([
    { isCorrection: true, received: 0, total: 1 },
  ]);
  expect(await readAs(kept.admin, first)).toMatchObject({
    isSuperseded: true,
    related: [{ relation: 'correctedBy' }],
  });
  expect(await readAs(dropped.admin, first)).toMatchObject({ isSuperseded: true, related: [] });
});

test('a correction can go to the earlier recipients without one of them', async () => {
  const [host, kept, dropped] = await companies(3);
  const first = await sendLetter(host.admin, [kept, dropped]);
  const { id } = (await recipientsOf(host.admin, first)).find(({ orgId }) => orgId === dropped.id);
  expect(
    await sendLetter(host.admin, [{ recipientsOf: first.id, except: [id] }], { supersedesId: first.id }),
  ).toMatchObject({ total: 1, toOrgIds: [kept.id] });
});

test('a reply goes to the sender alone, linked to the first', async () => {
  const [host, partner, other] = await companies(3);
  const first = await sendLetter(host.admin, [partner, other]);
  await expect(sendLetter(partner.admin, [other], { replyToId: first.id })).rejects.toMatchObject({
    code: 'reply_elsewhere',
  });
  const reply = await sendLetter(partner.admin, [{ orgId: host.id }], { replyToId: first.id });

  expect(reply.related).toMatchObject([{ id: first.id, relation: 'answers' }]);
  expect((await readAs(host.admin, first)).related).toMatchObject([{ id: reply.id, relation: 'answeredBy' }]);
  expect((await readAs(other.admin, first)).related).toEqual([]);
});

test('a send reaches 1,000 recipients, and an organization 3,000 outside addresses a day', async () => {
  const [host, partner] = await companies(2);
  const addresses = Array.from({ length: 1001 }, (_, index) => `bulk${index}@test.example`);
  await expect(sendLetter(host.admin, addresses)).rejects.toMatchObject({ code: 'too_many_recipients' });
  for (let round = 0; round < 3; round++)
    expect((await sendLetter(host.admin, addresses.slice(1))).total).toBe(1000);

  await expect(sendLetter(host.admin, [addresses[0]])).rejects.toMatchObject({ status: 429 });
  expect((await sendLetter(host.admin, [partner])).total).toBe(1);
});
