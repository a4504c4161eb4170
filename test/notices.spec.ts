import { noticesApi } from '@pabal/contract/notices';
import { textbox, textFile } from './support/composing';
import { button, expect, pickFiles, shown, test } from './support/fixtures';

test('acceptance 11: double-tapping the title scrolls a long notice list to its first item', async ({
  pabal,
  open,
}) => {
  const { admin } = await pabal.company();
  for (let number = 1; number <= 60; number++)
    await admin.call(noticesApi.create, { title: `Notice #${number}.` });
  const page = await open(admin, '/notices');
  await expect(shown(page, 'Notice #60.')).toBeInViewport();

  await expect(async () => {
    await page.getByTestId('list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(shown(page, 'Notice #1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect(shown(page, 'Notice #60.')).not.toBeInViewport();

  await page.getByRole('heading', { name: 'Notices' }).dblclick();
  await expect(shown(page, 'Notice #60.')).toBeInViewport();
});

test('an admin posts a formatted notice, sees who reads it, edits and deletes it @both-widths', async ({
  pabal,
  open,
}) => {
  const { admin, hire } = await pabal.company();
  const reader = await open(await hire({ name: 'Ann' }), '/notices');
  await hire({ name: 'Bob' });
  await expect(shown(reader, 'No notices yet')).toBeVisible();
  await expect(button(reader, 'New notice')).toHaveCount(0);

  const page = await open(admin, '/notices');
  await button(page, 'New notice').first().click();
  await textbox(page, 'Title').fill('Office move');
  await textbox(page, 'Body').pressSequentially('R&D moves <b> on ');
  await page.getByRole('switch', { name: 'Bold' }).click();
  await expect(textbox(page, 'Body')).toBeFocused();
  await page.keyboard.type('Friday');
  await pickFiles(page, button(page, 'Add files'), textFile('seats.txt', 'by the window'));
  await expect(shown(page, 'seats.txt')).toBeVisible();
  await page.getByRole('switch', { name: 'Pin to the top' }).click();
  await page.reload();
  await expect(textbox(page, 'Body')).toHaveText('R&D moves <b> on Friday');
  await button(page, 'Post').click();
  await expect(shown(page, '(0/2)')).toBeVisible();

  await button(reader, /^Office move.*Pinned.*Unread/).click();
  await expect(shown(reader, 'R&D moves <b> on Friday')).toBeVisible();
  await expect(shown(reader, 'Friday', { exact: true })).toHaveCSS('font-weight', '700');
  await expect(shown(reader, 'seats.txt')).toBeVisible();

  await shown(page, '(1/2)').click();
  await expect(page.getByRole('group', { name: 'Confirmed', exact: true })).toContainText('Ann');
  await expect(page.getByRole('group', { name: 'Not confirmed' })).toContainText('Bob');
  await button(page, 'Back').click();

  await button(page, 'Edit').click();
  await expect(textbox(page, 'Body')).toContainText('Friday');
  await textbox(page, 'Body').fill('Put off until Monday');
  await button(page, 'Remove seats.txt').click();
  await button(page, 'Save').click();
  await expect(shown(reader, 'Put off until Monday')).toBeVisible();
  await expect(shown(reader, 'seats.txt')).toBeHidden();

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page).toHaveURL('/notices');
  await expect(shown(page, 'No notices yet')).toBeVisible();
  await expect(shown(reader, 'Put off until Monday')).toBeHidden();
});
