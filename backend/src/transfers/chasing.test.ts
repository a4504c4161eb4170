import { contactsApi } from '@pabal/contract/contacts';
import { documentsApi } from '@pabal/contract/documents';
import { filesApi } from '@pabal/contract/files';
import { transfersApi } from '@pabal/contract/transfers';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { unique } from '../../test/server';
import { boxOf, openAs, readAs, recipientsOf, sendLetter } from '../../test/transfer';
import { extractText } from '../files/readers/extract-text';
import { openFile } from '../files/service';
import { remindBeforeOpenBy } from './jobs';

const pabal = await pabalForFile();
const { admin: sender } = await pabal.company();
const remindersTo = ({ email }) =>
  pabal.mailTo(email).filter(({ subject }) => subject.startsWith('Reminder')).length;
const remind = ({ id }) => sender.call(transfersApi.remind, { id });

test('of three addresses the refused one is named, and a retry mails only that one', async () => {
  const addresses = ['a', 'b', 'c'].map((letter) => `${letter}${unique()}@test.example`);
  pabal.mailbox.refused.add(addresses[1]);
  const transfer = await sendLetter(sender, addresses);
  await pabal.runJobs();
  expect(await recipientsOf(sender, transfer, 'not-confirmed')).toMatchObject([
    { email: addresses[0], mailState: 'accepted' },
    { email: addresses[1], mailState: 'refused' },
    { email: addresses[2], mailState: 'accepted' },
  ]);

  pabal.mailbox.refused.clear();
  expect(await sender.call(transfersApi.resend, { id: transfer.id })).toEqual({ count: 1 });
  await pabal.runJobs();
  expect(addresses.map((address) => pabal.mailTo(address).length)).toEqual([1, 1, 1]);
  expect((await readAs(sender, transfer)).refused).toBe(0);
});

test('an organization counts as refused only when the mail to each of its handlers is', async () => {
  const [reached, unreached] = [await pabal.company(), await pabal.company()];
  await reached.hire({ handlesDocuments: true });
  const handler = await unreached.hire({ handlesDocuments: true });
  for (const { email } of [reached.admin, unreached.admin, handler]) pabal.mailbox.refused.add(email);
  const transfer = await sendLetter(sender, [reached, unreached, `${unique()}@test.example`]);
  await pabal.runJobs();
  expect(await recipientsOf(sender, transfer, 'refused')).toMatchObject([{ name: unreached.name }]);
});

test('a recall lowers the total, stays on record, and stops the mail and every way in', async () => {
  const [partner, other] = [await pabal.company(), await pabal.company()];
  const transfer = await sendLetter(sender, [partner, other]);
  await openAs(other.admin, transfer);
  expect(await sender.call(transfersApi.recallUnopened, { id: transfer.id })).toEqual({ count: 1 });
  await pabal.runJobs();

  expect(await readAs(sender, transfer)).toMatchObject({ received: 1, total: 1, recalled: 1 });
  expect(await recipientsOf(sender, transfer, 'recalled')).toMatchObject([
    { name: partner.name, recalledByName: sender.name },
  ]);
  expect(pabal.mailTo(partner.admin.email)).toEqual([]);
  expect(await boxOf(partner.admin, 'inbox')).toEqual([]);
  await expect(openAs(partner.admin, transfer)).rejects.toMatchObject({
    status: 404,
    code: 'transfer_recalled',
  });
  expect((await partner.admin.request(filesApi.download, { id: transfer.fileId })).status).toBe(404);
});

test('when a recall and an open race, exactly one wins', async () => {
  const partner = await pabal.company();
  for (let round = 0; round < 10; round++) {
    const transfer = await sendLetter(sender, [partner]);
    const [{ id }] = await recipientsOf(sender, transfer);
    const results = await Promise.allSettled([
      openAs(partner.admin, transfer),
      sender.call(transfersApi.recall, { id }),
    ]);
    const [opened, recalled] = results.map(({ status }) => Number(status === 'fulfilled'));

    expect(opened + recalled).toBe(1);
    expect(await readAs(sender, transfer)).toMatchObject({ received: opened, total: opened, recalled });
  }
});

test('a reminder reaches only those who have not opened it when it goes out, once a day', async () => {
  const people = await Promise.all([1, 2, 3].map(() => pabal.outsider()));
  pabal.clock.set('2027-01-11T23:00+09:00');
  const transfer = await sendLetter(sender, people);
  await openAs(people[0], transfer);
  const results = await Promise.allSettled([remind(transfer), remind(transfer)]);
  expect(results.map(({ value, reason }) => value?.count ?? reason.code).sort()).toEqual([
    2,
    'reminded_today',
  ]);

  await openAs(people[1], transfer);
  await pabal.runJobs();
  expect(people.map(remindersTo)).toEqual([0, 0, 1]);
  pabal.clock.set('2027-01-12T08:30+09:00');
  expect(await remind(transfer)).toEqual({ count: 1 });
});

test('the automatic reminder goes out once, on the morning before the open-by date', async () => {
  const [waiting, corrected, chased] = await Promise.all([1, 2, 3].map(() => pabal.outsider()));
  const openBy = '2027-01-15';
  pabal.clock.set('2027-01-11T08:30+09:00');
  await expect(sendLetter(sender, [waiting], { openBy: '2027-01-10' })).rejects.toMatchObject({
    code: 'open_by_passed',
  });
  await sendLetter(sender, [waiting], { openBy });
  await sendLetter(sender, [corrected], {
    supersedesId: (await sendLetter(sender, [corrected], { openBy })).id,
  });
  const chasedByHand = await sendLetter(sender, [chased], { openBy });

  pabal.clock.set('2027-01-14T08:59+09:00');
  await remind(chasedByHand);
  await pabal.runJobs(remindBeforeOpenBy);
  expect(remindersTo(waiting)).toBe(0);

  for (const time of ['2027-01-14T09:00+09:00', '2027-01-15T09:00+09:00']) {
    pabal.clock.set(time);
    await Promise.all([1, 2].map(() => remindBeforeOpenBy.run(pabal.ctx)));
    await pabal.runJobs();
    expect([waiting, corrected, chased].map(remindersTo)).toEqual([1, 0, 1]);
  }
});

test('nobody is automatically reminded to open a document that has since been marked void', async () => {
  const waiting = await pabal.outsider();
  pabal.clock.set('2027-01-11T08:30+09:00');
  const transfer = await sendLetter(sender, [waiting], { openBy: '2027-01-15' });
  await sender.call(documentsApi.markVoid, { id: transfer.documentId, reason: 'Wrong sum' });
  expect((await readAs(sender, transfer)).remindAt).toBeNull();

  pabal.clock.set('2027-01-14T09:00+09:00');
  await pabal.runJobs(remindBeforeOpenBy);
  expect(remindersTo(waiting)).toBe(0);
});

test('a void document is neither mailed again, nor chased, nor sent as its own correction', async () => {
  const [waiting, address] = [await pabal.outsider(), `${unique()}@test.example`];
  pabal.mailbox.refused.add(address);
  const { id, documentId } = await sendLetter(sender, [waiting, address]);
  await pabal.runJobs();
  await sender.call(documentsApi.markVoid, { id: documentId, reason: 'Wrong sum' });

  expect(await readAs(sender, { id })).toMatchObject({
    isVoid: true,
    refused: 1,
    actions: ['correct', 'recall'],
  });
  expect(await readAs(waiting, { id })).not.toHaveProperty('isVoid');
  await expect(sender.call(transfersApi.resend, { id })).rejects.toThrow('void');
  await expect(remind({ id })).rejects.toThrow('void');
  await expect(sendLetter(sender, [waiting], { documentId, supersedesId: id })).rejects.toThrow('void');
});

test('correcting an address in Contacts leaves the contact whose address it really is', async () => {
  const { admin } = await pabal.company();
  const add = (company) => admin.call(contactsApi.create, { company, email: 'info@gaon.example' });
  await add('Gaon');
  const transfer = await sendLetter(admin, [{ contactId: (await add('Maru')).id }]);
  const [{ id }] = await recipientsOf(admin, transfer);
  await admin.call(transfersApi.readdress, { id, to: { email: 'info@maru.example' }, updateContacts: true });

  expect((await admin.call(contactsApi.all)).contacts).toMatchObject([
    { company: 'Gaon', email: 'info@gaon.example' },
    { company: 'Maru', email: 'info@maru.example' },
  ]);
});

test('an address cannot be corrected to one that already has it', async () => {
  const transfer = await sendLetter(sender, ['first@test.example', 'second@test.example']);
  const [{ id }] = await recipientsOf(sender, transfer);
  await expect(
    sender.call(transfersApi.readdress, { id, to: { email: 'second@test.example' } }),
  ).rejects.toMatchObject({
    code: 'already_recipient',
  });
  expect(await readAs(sender, transfer)).toMatchObject({ total: 2, recalled: 0 });
});

test("the exports give every recipient's time, and the report the number and hash", async () => {
  const partner = await pabal.company({ name: '새봄정밀', admin: { name: '정우진' } });
  pabal.clock.set('2027-01-11T08:30+09:00');
  const transfer = await sendLetter(sender, [partner, { name: '=1+1', email: 'sum@test.example' }]);
  pabal.clock.advance({ minutes: 5 });
  await openAs(partner.admin, transfer);
  const fetchExport = async (endpoint) =>
    Buffer.from(await (await sender.request(endpoint, { id: transfer.id, language: 'ko' })).arrayBuffer());

  const csv = String(await fetchExport(transfersApi.exportList));
  expect(csv).toMatch(/^\uFEFF"수신처"/);
  expect(csv).toContain(`"'=1+1","sum@test.example"`);
  expect(csv).toContain('"확인","정우진","2027-01-11 08:35:00"');

  const pdf = await sender.upload('report.pdf', await fetchExport(transfersApi.exportReport));
  const { text } = await extractText(
    pabal.ctx,
    (await openFile(pabal.ctx, sender.actor, pdf, 'details')).file,
  );
  for (const fact of [
    transfer.docNumber,
    transfer.files[0].sha256,
    '새봄정밀',
    '2027-01-11 08:35:00',
    '미열람',
  ])
    expect(text).toContain(fact);
});
