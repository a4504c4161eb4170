import { busyMember } from '@pabal/backend/test/busy-member';
import { messagesApi } from '@pabal/contract/messages';
import { button, expect, shown, test } from './support/fixtures';

const tab = (page, name) => page.getByRole('navigation', { name: 'Main menu' }).getByRole('link', { name });

test('tabs replace each other, and Back, Forward and reload keep the place @both-widths', async ({
  pabal,
  open,
}) => {
  const page = await open((await pabal.company()).admin);
  for (const name of ['Messages', 'Work', 'More', 'Documents']) await tab(page, name).click();
  await expect(page.getByRole('main')).toHaveCount(1);
  await page.getByRole('searchbox').fill('계약');
  await expect(shown(page, 'No match')).toBeVisible();

  await page.goBack();
  await expect(page).toHaveTitle('More · Pabal');
  await page.goForward();
  await page.reload();
  await expect(page).toHaveTitle('Archive · Pabal');
  await expect(page.getByRole('searchbox')).toHaveValue('계약');

  await page.goto('/sales-progress');
  await expect(page.getByRole('link', { name: 'Sales Progress' })).toBeInViewport({ ratio: 1 });
});

test('a changed form asks before Back or a tab leaves it, and Escape returns the focus', async ({
  pabal,
  open,
}) => {
  const page = await open((await pabal.company()).admin, '/drive');
  await button(page, 'New shared folder').click();
  await page.getByLabel('Folder name').fill('견적');

  await page.evaluate(() => history.back());
  await button(page.getByRole('dialog', { name: 'Leave without saving?' }), 'Cancel').click();
  await expect(page).toHaveURL(/\/drive\/new/);

  await tab(page, 'Messages').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(tab(page, 'Messages')).toBeFocused();
  await expect(page.getByLabel('Folder name')).toHaveValue('견적');

  await page.keyboard.press('Enter');
  await button(page, 'Leave').click();
  await expect(page).toHaveTitle('Messages · Pabal');
});

test('Enter submits and keeps the focus, but not while Hangul is being composed, and Space works a switch', async ({
  pabal,
  open,
}) => {
  const page = await open((await pabal.company()).admin, '/drive/new');
  await page.getByRole('switch').first().press('Space');
  await expect(page.getByRole('switch').first()).toBeChecked();

  await page.getByLabel('Folder name').press('Enter');
  await expect(shown(page, 'Check the marked fields')).toBeVisible();
  await expect(page.getByLabel('Folder name')).toBeFocused();

  const keyboard = await page.context().newCDPSession(page);
  await page.getByLabel('Folder name').fill('도');
  await keyboard.send('Input.imeSetComposition', { text: '며', selectionStart: 1, selectionEnd: 1 });
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await keyboard.send('Input.insertText', { text: '면' });
  await page.keyboard.press('Enter');
  await expect(page).toHaveTitle('도면 · Pabal');
});

test('a failing server looks like a failure, and Retry recovers', async ({ pabal, open }) => {
  const page = await open((await pabal.company()).admin, '/more');
  const error = { code: 'internal', message: 'The server failed' };
  await page.route(/\/api\/(home|notices)/, (route) => route.fulfill({ status: 500, json: { error } }));

  await page.goto('/');
  await expect(shown(page, 'Not connected')).toBeVisible();
  await expect(shown(page, 'Unread messages')).toHaveCount(0);

  await page.goto('/notices');
  const toast = page.getByRole('alert').filter({ hasText: error.message });
  await expect(toast).toBeVisible();
  await page.unrouteAll();
  await button(toast, 'Retry').click();
  await expect(shown(page, 'No notices yet')).toBeVisible();

  await page.route(/\/api\/directory/, (route) => route.fulfill({ status: 500, json: { error } }));
  await page.goto('/approvals/new');
  await expect(toast).toBeVisible();
});

test('a list shows what arrived while its first page was on the way', async ({ pabal, open }) => {
  const { admin, hire } = await pabal.company();
  const colleague = await hire();
  const page = await open(admin, '/more');
  await page.waitForLoadState('networkidle');
  await page.route(
    /\/api\/messages/,
    async (route) => {
      const response = await route.fetch();
      await colleague.call(messagesApi.send, { memberIds: [admin.id], subject: 'Lunch' });
      await expect(tab(page, 'Messages')).toContainText('1');
      await route.fulfill({ response });
    },
    { times: 1 },
  );

  await tab(page, 'Messages').click();
  await expect(button(page, /^Lunch/)).toBeVisible();
});

test('Home counts what arrives while it is open, and its lines open their records, which name the tab', async ({
  pabal,
  open,
}) => {
  const { member, colleague } = await busyMember(pabal);
  const page = await open(member);
  await expect(button(page, 'Unread messages 0')).toBeVisible();
  await colleague.call(messagesApi.send, { memberIds: [member.id], subject: 'Lunch' });
  await expect(button(page, 'Unread messages 1')).toBeVisible();

  for (const title of ['Day off', 'Call the forwarder', 'Spring bid']) {
    await button(page, new RegExp(`^${title}`)).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(page).toHaveTitle(`${title} · Pabal`);
    await page.goBack();
  }
});

test("an admin hands a leaver's work over, and the leaver's open app leaves the company", async ({
  pabal,
  open,
}) => {
  const { company, member } = await busyMember(pabal);
  const successor = await company.hire();
  const leaver = await open(member, '/', { width: 'phone' });
  await expect(shown(leaver, 'Day off')).toBeVisible();

  const page = await open(company.admin, `/members/${member.id}`);
  await button(page, /^Remove/).click();
  await expect(page.getByRole('group', { name: 'Moves to the successor' })).toContainText(
    'Waiting approval steps1',
  );
  await button(page, 'Successor').click();
  await page.getByRole('dialog').getByLabel('Search').fill(successor.name);
  await expect(page.getByRole('radio')).toHaveCount(1);
  await page.keyboard.press('Enter');
  await expect(button(page, `Successor: ${successor.name}`)).toBeFocused();
  await button(page, 'Hand over and remove').click();
  await expect(shown(page, `${member.name} has been removed`)).toBeVisible();

  await expect(shown(leaver, `You are no longer a member of ${company.name}`)).toBeVisible();
  await expect(shown(leaver, 'Nothing has been sent to you yet')).toBeVisible();
  await expect(shown(await open(successor), 'Day off')).toBeVisible();
});

test('a click outside closes a dialog, but not once it has been typed in', async ({ pabal, open }) => {
  const page = await open((await pabal.company()).admin, '/departments');
  await button(page, 'Add').click();
  await expect(page.getByLabel('Department name')).toBeFocused();
  await page.mouse.click(100, 400);
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Add').click();
  await page.getByLabel('Department name').fill('영업팀');
  await page.mouse.click(100, 400);
  await button(page, 'Save').click();
  await expect(button(page, 'Actions for 영업팀')).toBeVisible();
});

test('a refused form shows its first error, which goes when another field mends it', async ({
  pabal,
  open,
}) => {
  const viewport = { width: 390, height: 500 };
  const page = await open((await pabal.company()).admin, '/contacts/new', { viewport });
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a company or a person')).toBeInViewport();

  await page.getByRole('textbox').nth(1).fill('오태식');
  await expect(shown(page, 'Enter a company or a person')).toBeHidden();
  await expect(shown(page, 'Enter an e-mail address, a number')).toBeVisible();
});
