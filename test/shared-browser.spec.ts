import { setPassword } from '@pabal/backend/auth/passwords';
import { endOtherSignIns } from '@pabal/backend/auth/sign-ins';
import { sharedFolderOf } from '@pabal/backend/test/drive';
import { button, expect, pickFiles, shown, test } from './support/fixtures';

const password = 'correct horse';

const link = (page, name) => page.getByRole('link', { name, exact: true });

async function signIn(page, pabal, { userId, email }) {
  await setPassword(pabal.ctx, userId, password);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await button(page, 'Sign in').click();
  await expect(link(page, 'More')).toBeVisible();
}

test('when a sign-in ends, its open menu and failed upload are not left for the next person', async ({
  pabal,
  open,
}) => {
  const { admin } = await pabal.company();
  const folder = await sharedFolderOf(admin, { name: '급여' });
  await folder.put(admin, '급여대장.txt');
  const page = await open(admin, `/drive/${folder.id}`);
  await page.route(/batchId/, (route) => route.fulfill({ status: 500 }));
  await pickFiles(page, button(page, 'Upload'), {
    name: '급여 인상.txt',
    mimeType: '',
    buffer: Buffer.of(1),
  });
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Actions for 급여대장.txt').click();

  await endOtherSignIns(pabal.ctx, undefined, admin.userId);
  await expect(page).toHaveURL(/\/sign-in/);
  await expect(page.getByText('급여')).toHaveCount(0);
  await signIn(page, pabal, (await pabal.company()).admin);
  await expect(shown(page, 'This item does not exist')).toBeVisible();
  await expect(page.getByText('급여')).toHaveCount(0);
});

test('signing out reaches a tab that signed in by itself', async ({ pabal, open }) => {
  const { admin } = await pabal.company();
  const first = await open(undefined);
  const second = await first.context().newPage();
  await second.goto('/more');
  await expect(button(second, 'Sign in')).toBeVisible();
  for (const tab of [first, second]) await signIn(tab, pabal, admin);

  await button(second, 'Sign out').click();
  await expect(first).toHaveURL('/sign-in');
});

test('a save that fails after a switch of company cannot be retried into the other company', async ({
  pabal,
  open,
}) => {
  const { admin } = await pabal.company();
  const other = await pabal.company({ admin: { email: admin.email } });
  const page = await open(admin, '/drive/new');
  const saving = new Promise((resolve) => void page.route('**/api/folders', resolve));
  await page.getByLabel('Folder name').fill('견적');
  await page.keyboard.press('Enter');

  await button(page, /switch organization/).click();
  await button(page, new RegExp(other.name)).click();
  await button(page, 'Leave').click();
  await expect(button(page, `${other.name}, switch organization`)).toBeVisible();
  await (await saving).fulfill({ status: 500 });

  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  expect(await button(page, 'Retry').count()).toBe(0);
});
