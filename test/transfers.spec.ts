import { archiveLetter, readAs, sendLetter } from '@pabal/backend/test/transfer';
import { unique } from '@pabal/backend/test/server';
import { documentsApi } from '@pabal/contract/documents';
import { button, expect, mailed, pickFiles, shown, test } from './support/fixtures';

const LETTER = /^정기총회 개최 안내/;
const group = (page, name) => page.getByRole('group', { name, exact: true });
const dialog = (page) => page.getByRole('dialog').last();

async function reviewAndSend(page, ...expected) {
  await button(page, 'Review and send').click();
  for (const text of expected) await expect(dialog(page)).toContainText(text);
  await button(dialog(page), 'Send').click();
  await expect(button(page, 'See who has opened it')).toBeVisible();
}

test('acceptance 8: a document sent to two organizations and opened by one shows (1/2)', async ({
  pabal,
  open,
}) => {
  const [host, first, second] = await Promise.all([1, 2, 3].map(() => pabal.company()));
  const document = await archiveLetter(host.admin);
  const page = await open(host.admin, `/documents/${document.id}`);
  await button(page, 'Send').click();
  await page.getByLabel('Organization codes or e-mail addresses').fill(`${first.code}, ${second.code}`);
  await page.getByLabel('Note (optional)').fill('Please answer by Friday');
  await reviewAndSend(page, 'Version 1', first.name, second.name);

  await page.goto('/transfers');
  await page.getByRole('tab', { name: 'Not received' }).click();
  const recipient = await open(first.admin, '/transfers');
  await expect(button(recipient, LETTER)).toContainText('Unopened');
  await expect(shown(page, '(0/2)')).toBeVisible();
  await button(recipient, LETTER).click();
  await expect(shown(recipient, 'Please answer by Friday')).toBeVisible();
  await expect(shown(recipient, 'Intake number')).toBeVisible();

  await shown(page, '(1/2)').click();
  await expect(group(page, 'Confirmed')).toContainText(first.admin.name);
  await expect(group(page, 'Not confirmed')).toContainText(second.name);
});

test('a clerk sends to a pasted roster, mends an address, corrects the letter and chases it', async ({
  pabal,
  open,
}) => {
  const [{ admin: clerk }, member] = [await pabal.company(), await pabal.company()];
  const [good, wrong] = [`${unique()}@gaon.example`, `${unique()}@daon.invalid`];
  const mended = wrong.replace('.invalid', '.example');
  const document = await archiveLetter(clerk);

  const page = await open(clerk, '/contacts', { width: 'phone' });
  await button(page, 'Import a roster').click();
  await page
    .getByLabel('Or paste from a spreadsheet')
    .fill(
      `회사명\t이메일\t조직 코드\n가온전자\t${good}\n다온모터스\t${wrong}\n새봄정밀\t\t${member.code}\n마루건설\tmaru`,
    );
  await page.getByLabel('Put them in a group (optional)').fill('Members');
  await button(page, 'Preview').click();
  await expect(shown(page, 'Row 5 · 마루건설')).toBeVisible();
  await button(page, 'Import 3 contacts').click();
  await expect(page.getByRole('tab', { name: 'Members' })).toBeVisible();

  await page.goto('/transfers');
  await button(page, 'Send').click();
  await button(page, 'Document').click();
  await button(dialog(page), LETTER).click();
  await button(page, 'Recipients').click();
  await page.getByRole('checkbox', { name: /^Members/ }).click();
  await button(page, 'Done').click();
  await reviewAndSend(page, 'Send to 3 recipients?', '가온전자', '다온모터스', member.name);

  await expect(shown(page, 'Mail to 1 recipient was refused.')).toBeVisible();
  await button(page, 'Review').click();
  await button(page, 'Actions for 다온모터스').click();
  await button(page, 'Correct the address').click();
  await page.getByLabel('New e-mail address or organization code').fill(mended);
  await button(page, 'Recall and send').click();
  await expect(page.getByRole('tab', { name: 'Recalled 1' })).toBeVisible();

  await clerk.call(documentsApi.addVersion, { id: document.id, baseVersion: 1, title: '총회 장소 변경' });
  await button(page, 'Back').click();
  await button(page, 'Send a correction').click();
  await reviewAndSend(page, 'Version 2', mended);

  await mailed(pabal, mended, /sent a correction/);
  const guest = await open(undefined, await mailed(pabal, mended, /\/open\/transfer\/[\w-]+/), {
    width: 'phone',
  });
  await button(guest, 'Send me a code').click();
  await guest.getByLabel('Six-digit code').fill(await mailed(pabal, mended, /^\d{6}(?= is your Pabal code)/));
  await expect(button(guest, /^letter\.txt/)).toBeVisible();

  await button(page, 'See who has opened it').click();
  await expect(group(page, 'Confirmed')).toContainText('다온모터스');
  await button(page, 'Remind').click();
  await button(dialog(page), 'Remind').click();
  await expect(shown(page, 'Reminding 2 recipients')).toBeVisible();
  await mailed(pabal, good, /^Reminder/);

  await button(page, 'Export').click();
  const [report] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Receipt report (PDF)').click(),
  ]);
  expect(report.suggestedFilename()).toBe(`${document.docNumber} Receipt report.pdf`);

  await button(page, 'Export').click();
  await page.goBack();
  await expect(page.getByRole('dialog'), 'Back closes an open menu').toHaveCount(0);
});

test('an edited document is sent as a correction to fewer recipients, and both archives link to it', async ({
  pabal,
  open,
}) => {
  const [host, kept, dropped] = await Promise.all([1, 2, 3].map(() => pabal.company()));
  const { documentId } = await sendLetter(host.admin, [kept, dropped]);
  await host.admin.call(documentsApi.addVersion, { id: documentId, baseVersion: 1, title: '총회 장소 변경' });

  const page = await open(host.admin, `/documents/${documentId}`, { width: 'phone' });
  await button(page, 'Send').click();
  await button(page, 'Correct it').click();
  await button(page, /^Leave out/).click();
  await page.getByRole('checkbox', { name: dropped.name }).click();
  await button(page, 'Done').click();
  await page
    .getByLabel('Organization codes or e-mail addresses')
    .fill(`"Kim, Minsu" <${unique()}@hanul.example>\n${unique()}@gaon.example`);
  await reviewAndSend(page, 'Version 2', 'Send to 3 recipients?', kept.name, 'Kim, Minsu');
  await button(page, 'Open in the archive').click();
  await button(page, /^Sent to other organizations/).click();
  await expect(button(page, LETTER)).toContainText('Superseded');

  const recipient = await open(kept.admin, '/transfers', { width: 'pc' });
  await button(recipient, /^총회 장소 변경/).click();
  await button(recipient, 'Open in the archive').click();
  await button(recipient, /^Received from/).click();
  await expect(button(recipient, 'Reply with a document')).toBeVisible();
});

test('a recipient replies with a new document, and the sender recalls it from another', async ({
  pabal,
  open,
}) => {
  const [host, partner, other] = await Promise.all([1, 2, 3].map(() => pabal.company()));
  const transfer = await sendLetter(host.admin, [partner, other]);
  const proxyForm = { name: '위임장.txt', mimeType: 'text/plain', buffer: Buffer.from('위임합니다') };

  const replier = await open(partner.admin, `/transfers/${transfer.id}`, { width: 'pc' });
  await button(replier, 'Reply with a document').click();
  await replier.getByLabel('Note (optional)').fill('We cannot attend');
  await button(replier, 'Register a new document').click();
  await pickFiles(replier, button(replier, 'Choose a file'), proxyForm);
  await expect(button(replier, 'Remove 위임장.txt')).toBeVisible();
  await button(replier, 'Register').click();
  await reviewAndSend(replier, host.name);
  await expect(shown(replier, 'We cannot attend')).toBeVisible();

  const page = await open(host.admin, `/transfers/${transfer.id}?box=outbox`, { width: 'pc' });
  await expect(group(page, 'Linked transfers')).toContainText('위임장');
  await button(page, 'See who has opened it').click();
  await button(page, `Actions for ${other.name}`).click();
  await button(page, 'Recall').click();
  await expect(dialog(page)).toContainText('The recall stays on record');
  await button(page, 'Recall').click();
  await expect(shown(page, 'Nobody is left to open it')).toBeVisible();
  await expect(readAs(other.admin, transfer)).rejects.toThrow('The sender has recalled this document');
});
