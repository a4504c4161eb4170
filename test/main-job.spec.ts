import { readFile } from 'node:fs/promises';
import { paperPdf } from '@pabal/dev/demo/papers';
import { button, expect, mailed, pickFiles, shown, test } from './support/fixtures';

const { SAMPLES_DIR } = process.env;

async function bytesFrom(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await download.path());
}

test('one PDF is shared, archived, versioned, sent and receipted, unchanged @both-widths', async ({
  pabal,
  open,
}) => {
  const buffer = await (SAMPLES_DIR
    ? readFile(`${SAMPLES_DIR}/pdf-01.pdf`)
    : paperPdf('보험약관', ['제1조']));
  const [trader, supplier, association] = await Promise.all([1, 2, 3].map(() => pabal.company()));
  const host = await open(trader.admin, '/drive/new');

  await host.getByLabel('Folder name').fill('Insurance');
  await host.keyboard.press('Enter');
  await pickFiles(host, button(host, 'Upload').first(), {
    name: '보험약관.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await expect(button(host, 'Actions for 보험약관.pdf')).toBeVisible();
  const folderUrl = host.url();
  await button(host, 'Invite').click();
  await host.getByLabel('E-mail addresses').fill(supplier.admin.email);
  await host.getByRole('radio', { name: '7 days' }).click();
  await button(host, 'Send invites').click();

  const partner = await open(supplier.admin, await mailed(pabal, supplier.admin.email, /\/open\/share\/\S+/));
  expect((await bytesFrom(partner, button(partner, 'Download 보험약관.pdf'))).equals(buffer)).toBe(true);
  await host.goto(`${folderUrl}/activity`);
  await expect(host.getByTestId('list').getByText('Downloaded').filter({ visible: true })).toHaveCount(1);

  await host.goto(folderUrl);
  await button(host, 'Actions for 보험약관.pdf').click();
  await button(host, 'Save to archive').click();
  await button(host, 'Register').click();
  await expect(button(host, 'Read')).toBeVisible();
  await host.goto('/documents');
  await host.getByRole('searchbox').fill('약관');
  await expect(host.getByTestId('match').first()).toHaveText('약관');
  await button(host, /^보험약관/).click();
  await button(host, 'Edit').click();
  await host.getByRole('textbox', { name: 'Title', exact: true }).fill('적하 보험약관');
  await button(host, 'Save version 2').click();

  await expect(host.getByRole('heading', { name: '적하 보험약관' })).toBeVisible();
  await button(host, 'Send').click();
  await host
    .getByLabel('Organization codes or e-mail addresses')
    .fill(`${supplier.code}, ${association.code}`);
  await button(host, 'Review and send').click();
  await button(host.getByRole('dialog'), 'Send').click();

  await partner.goto('/');
  await button(partner, /^적하 보험약관/).click();
  expect((await bytesFrom(partner, button(partner, 'Download 보험약관.pdf'))).equals(buffer)).toBe(true);
  await host.goto('/transfers?box=not-received');
  await expect(shown(host, '(1/2)')).toBeVisible();
});
