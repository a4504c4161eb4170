import { contactsApi } from '@pabal/contract/contacts';
import { documentsApi } from '@pabal/contract/documents';
import { drawnPng } from '@pabal/dev/demo/office-files';
import { paperPdf } from '@pabal/dev/demo/papers';
import { faxFromOutside } from '@pabal/dev/stand-ins/fax-machine';
import { button, expect, pickFiles, shown, test } from './support/fixtures';

const tile = (page, label) => shown(page, new RegExp(`^${label}\\D?\\d+$`));
const result = (page, number, status) => shown(page, new RegExp(`^\\D?${number}\\D*${status}$`));

test('acceptance 10: a bulk SMS to five numbers, one invalid and one repeated, goes to three', async ({
  pabal,
  open,
}) => {
  const { admin, code } = await pabal.company();
  const page = await open(admin, '/fax-sms');
  await button(page, 'Send').click();
  await button(page, 'Bulk send').click();
  await page
    .getByLabel('Numbers')
    .fill('010-2345-6789\n010-3456-7890, 010-2345-678\n+82 10 2345 6789\n010-4567-9999');
  await expect(shown(page, '3 recipients')).toBeVisible();
  await expect(shown(page, '1 invalid number skipped: 010-2345-678')).toBeVisible();

  const message = page.getByRole('textbox', { name: 'Message' });
  await message.fill('가'.repeat(45));
  await expect(shown(page, '90 / 90 bytes')).toBeVisible();
  await message.press('a');
  await expect(shown(page, 'Long message')).toBeVisible();
  await message.fill('Only ₩900 🎉');
  await expect(shown(page, 'An SMS cannot carry these characters: ₩ 🎉')).toBeVisible();

  await message.fill(`Closed on Friday ${code}`);
  await button(page, 'Send').click();
  await button(page, 'Send now').click();

  await expect(tile(page, 'Total')).toHaveText(/\D3$/);
  await expect(result(page, '010-2345-6789', 'Delivered')).toBeVisible();
  await expect(result(page, '010-3456-7890', 'Delivered')).toBeVisible();
  await expect(result(page, '010-4567-9999', 'Failed')).toBeVisible();
  const reached = pabal.mailbox.caught.filter(({ text }) => text === `Closed on Friday ${code}`);
  expect(reached.map(({ to }) => to).sort()).toEqual(['+821023456789', '+821034567890']);
});

test('an employee reads a fax as it arrives, and faxes a camera scan back', async ({ pabal, open }) => {
  const company = await pabal.company();
  await company.admin.call(contactsApi.create, { company: 'Saebom', fax: '031-765-4321' });
  const page = await open(await company.hire(), '/fax-sms', { width: 'phone' });
  await expect(shown(page, 'No faxes yet')).toBeVisible();

  await faxFromOutside(pabal.ctx, company.code, '031-765-4321', await paperPdf('Quotation', ['Two molds']));
  await button(page, /^Saebom/).click();
  await expect(page.locator('canvas').first()).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Send').click();
  await button(page, 'Choose a contact').click();
  await page.getByRole('radio', { name: /Saebom/ }).click();
  await button(page, 'Send now').click();
  await expect(shown(page, 'Add a PDF or write a cover note')).toBeVisible();
  await pickFiles(page, button(page, 'Camera scan'), {
    name: 'signed.png',
    mimeType: 'image/png',
    buffer: await drawnPng(),
  });
  await test.step('Back throws no scanned page away', async () => {
    await expect(button(page, 'Make PDF')).toBeVisible();
    await page.goBack();
    await button(page, 'Make PDF').click();
  });
  await expect(button(page, /^Remove .*\.pdf$/)).toBeVisible();
  await page.getByLabel('Cover note').fill('Signed, as agreed.');
  await button(page, 'Send now').click();

  await expect(result(page, '031-765-4321', 'Delivered')).toBeVisible();
});

test('an admin faxes an archived document to a group, and is told who has no fax number', async ({
  pabal,
  open,
}) => {
  const { admin } = await pabal.company();
  const groupIds = [(await admin.call(contactsApi.createGroup, { name: 'Dealers' })).id];
  await admin.call(contactsApi.create, { company: 'Busan dealer', fax: '051-456-7891', groupIds });
  await admin.call(contactsApi.create, { company: 'Daegu dealer', fax: '053-456-0000', groupIds });
  await admin.call(contactsApi.create, { company: 'Jeju dealer', mobile: '010-5678-1234', groupIds });
  const file = await admin.upload('prices.pdf', await paperPdf('Prices', ['From March']));
  await admin.call(documentsApi.register, { title: 'Price list', type: 'Notice', fileId: file.id });

  const page = await open(admin, '/fax-sms/bulk');
  await page.getByRole('radio', { name: 'Fax' }).click();
  await button(page, 'Contacts and groups').click();
  await page.getByRole('checkbox', { name: /^Dealers/ }).click();
  await button(page, 'Done').click();
  await expect(shown(page, '2 recipients')).toBeVisible();
  await expect(shown(page, '1 skipped, with no fax number: Jeju dealer')).toBeVisible();
  await button(page, 'From archive').click();
  await button(page, /Price list/).click();
  await expect(button(page, 'Remove prices.pdf')).toBeVisible();
  await button(page, 'Send').click();
  await button(page, 'Send now').click();

  await expect(result(page, '051-456-7891', 'Delivered')).toBeVisible();
  await page.getByRole('radio', { name: 'Failed' }).click();
  await expect(shown(page, 'Daegu dealer · The number is not in service')).toBeVisible();
  await expect(result(page, '051-456-7891', 'Delivered')).toBeHidden();
});

test('without a carrier, the screens say that sending is not set up', async ({ pabal, open }) => {
  const { links } = pabal.ctx;
  const { carriers } = links;
  links.carriers = {};
  try {
    const page = await open((await pabal.company()).admin, '/fax-sms');
    await expect(shown(page, 'Fax sending and receiving is not set up')).toBeVisible();
    await button(page, 'Send').click();
    await button(page, 'Bulk send').click();
    await expect(shown(page, 'SMS sending is not set up')).toBeVisible();
  } finally {
    links.carriers = carriers;
  }
});
