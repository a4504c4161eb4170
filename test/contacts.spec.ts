import { xlsxFile } from '@pabal/dev/demo/office-files';
import { button, expect, pickFiles, shown, test } from './support/fixtures';

test('contacts come in from a spreadsheet, join a group, and are edited and deleted', async ({
  pabal,
  open,
}) => {
  const { admin } = await pabal.company();
  const buffer = await xlsxFile([
    ['업체명', '휴대폰'],
    ['가온전자', 1023456789],
    ['한울상사', 1034567890],
  ]);
  const page = await open(admin, '/contacts/import', { width: 'pc' });
  await pickFiles(page, button(page, 'Choose a file'), {
    name: 'roster.xlsx',
    mimeType: 'application/zip',
    buffer,
  });
  await expect(button(page, 'Remove roster.xlsx')).toBeVisible();
  await button(page, 'Preview').click();
  await button(page, 'Import 2 contacts').click();

  await button(page, 'Actions for Contacts').click();
  await button(page, 'Manage groups').click();
  await button(page, 'New group').first().click();
  await page.getByLabel('Group name').fill('Clients');
  await page.keyboard.press('Enter');
  await button(page, /^Clients/).click();
  await page.getByRole('checkbox', { name: '가온전자' }).click();
  await button(page, 'Done').click();
  await expect(shown(page, '1 contact')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(shown(page, '한울상사')).toBeHidden();
  await button(page, /^가온전자/).click();
  await button(page, 'Edit').click();
  await expect(page.getByLabel('Mobile')).toHaveValue('010-2345-6789');
  await page.getByLabel('Fax', { exact: true }).fill('025550101');
  await button(page, 'Save').click();
  await expect(shown(page, '02-555-0101')).toBeVisible();

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog').last(), 'Delete').click();
  await expect(shown(page, '가온전자')).toHaveCount(0);
});
