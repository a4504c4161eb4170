import { contactsApi } from '@pabal/contract/contacts';
import { documentsApi } from '@pabal/contract/documents';
import { transfersApi } from '@pabal/contract/transfers';
import { parse } from 'csv-parse/sync';
import countBy from 'lodash/countBy.js';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { archiveLetter, boxOf, openAs, recipientsOf, sendLetter } from '../../test/transfer';

const pabal = await pabalForFile();

async function mailsSent() {
  await pabal.runJobs();
  return pabal.mailbox.caught.splice(0).length;
}

test('a letter to 300 companies, with 12 wrong addresses and a correction, is chased to the end', async () => {
  const { admin: clerk } = await pabal.company({ kind: 'association' });
  const onPabal = [];
  for (let index = 0; index < 90; index++) onPabal.push(await pabal.company());
  const byMail = Array.from(
    { length: 210 },
    (_, index) => `office@member${index}.${index < 12 ? 'invalid' : 'example'}`,
  );
  const roster = [
    '회원사\t이메일\t조직 코드',
    ...onPabal.map(({ name, code }) => `${name}\t\t${code}`),
    ...byMail.map((email, index) => `회원사 ${index}\t${email}\t`),
  ];
  await clerk.call(contactsApi.importRoster, { text: roster.join('\n'), groupName: '회원사' });
  const [group] = (await clerk.call(contactsApi.groups)).items;

  const { id: documentId } = await archiveLetter(clerk);
  const first = await sendLetter(clerk, [{ groupId: group.id }], { documentId });
  expect(first.total).toBe(300);
  expect(await mailsSent()).toBe(288);

  const wrong = await recipientsOf(clerk, first, 'refused');
  expect(wrong.map(({ email }) => email).sort()).toEqual(byMail.slice(0, 12).sort());
  for (const { id, name, email } of wrong) {
    const to = { email: email.replace('.invalid', '.example') };
    expect(await clerk.call(transfersApi.readdress, { id, to, updateContacts: true })).toMatchObject({
      name,
      ...to,
    });
  }
  expect(await mailsSent()).toBe(12);
  expect((await clerk.call(contactsApi.list, { q: '.invalid' })).items).toEqual([]);
  await openAs(onPabal[89].admin, first);

  await clerk.call(documentsApi.addVersion, { id: documentId, baseVersion: 1, title: '정기총회 장소 변경' });
  const correction = await sendLetter(clerk, [{ recipientsOf: first.id }], {
    documentId,
    supersedesId: first.id,
  });
  expect(correction).toMatchObject({ version: 2, received: 0, total: 300 });
  expect(await mailsSent()).toBe(300);

  for (const { admin } of onPabal.slice(0, 80)) await openAs(admin, correction);
  for (const email of byMail.slice(60)) await openAs(await pabal.outsider({ email }), correction);
  expect(await boxOf(clerk, 'not-received')).toMatchObject([
    { id: correction.id, received: 230, total: 300 },
  ]);
  expect(await recipientsOf(clerk, correction, 'not-confirmed')).toHaveLength(70);

  await clerk.call(transfersApi.remind, { id: correction.id });
  expect(await mailsSent()).toBe(70);
  const list = await (await clerk.request(transfersApi.exportList, { id: correction.id })).text();
  expect(countBy(parse(list, { columns: true }), 'State')).toEqual({ 'Not opened': 70, Confirmed: 230 });
}, 180_000);
