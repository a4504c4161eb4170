import { setPassword } from '@pabal/backend/auth/passwords';
import { newAddress } from '@pabal/backend/test/mailed-codes';
import { orgsApi } from '@pabal/contract/orgs';
import { button, expect, mailed, shown, test } from './support/fixtures';

const inviteLink = (pabal, email) => mailed(pabal, email, /http\S+\/invite\/\w+/);

test('an admin builds departments and invites a colleague, who joins and is promoted @both-widths', async ({
  pabal,
  open,
}) => {
  const email = newAddress();
  const page = await open((await pabal.company()).admin, '/departments');
  await button(page, 'Add a department').click();
  await page.getByLabel('Department name').fill('Sales');
  await page.keyboard.press('Enter');
  await button(page, 'Actions for Sales').click();
  await button(page, 'Add a department under it').click();
  await page.getByLabel('Department name').fill('Export');
  await button(page, 'Save').click();
  await expect(button(page, 'Actions for Export')).toBeVisible();

  await page.getByRole('link', { name: 'More', exact: true }).click();
  await button(page, /^Members/).click();
  await button(page, 'Invite').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Lim Sujin');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('combobox', { name: 'Department' }).selectOption('Sales › Export');
  await page.getByRole('switch', { name: 'Document handler' }).click();
  await button(page, 'Send invite').click();
  await expect(button(page, 'Resend invite')).toBeVisible();

  const colleague = await open(undefined, await inviteLink(pabal, email));
  await colleague.getByLabel('New password').fill('correct horse');
  await button(colleague, 'Join').click();
  await colleague.getByRole('link', { name: 'More', exact: true }).click();
  await expect(shown(colleague, 'Document handler')).toBeVisible();
  await expect(button(colleague, /^Members/)).toBeHidden();

  await expect(button(page, 'Remove')).toBeVisible();
  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Admin' }).click();
  await button(page, 'Save').click();
  await expect(button(colleague, /^Members/)).toBeVisible();
});

test('a mistyped invite shows as refused, and is withdrawn', async ({ pabal, open }) => {
  const { admin } = await pabal.company();
  await admin.call(orgsApi.invite, { email: 'typo@nowhere.invalid', name: 'Typo', role: 'employee' });
  const page = await open(admin, '/members');
  await button(page, /Mail refused/).click();
  await button(page, 'Withdraw invite').click();
  await button(page.getByRole('dialog'), 'Withdraw invite').click();
  await expect(shown(page, '1 person')).toBeVisible();
});

test('someone with an account pastes an invite, and each tab keeps its own company', async ({
  pabal,
  open,
}) => {
  const [first, second] = [await pabal.company(), await pabal.company()];
  const { email, userId } = first.admin;
  await setPassword(pabal.ctx, userId, 'correct horse');
  await second.admin.call(orgsApi.invite, { email, name: 'Guest', role: 'consultant' });
  const switcher = (tab, { name }) => button(tab, `${name}, switch organization`);

  const page = await open(undefined, '/sign-in');
  await button(page, 'I have an invite code').click();
  await page.getByLabel('Invite code').fill(await inviteLink(pabal, email));
  await button(page, 'Continue').click();
  await page.getByLabel('Password').fill('correct horse');
  await button(page, 'Sign in and join').click();
  await expect(switcher(page, second)).toBeVisible();

  const otherTab = await page.context().newPage();
  await otherTab.goto('/more');
  await switcher(otherTab, second).click();
  await button(otherTab, new RegExp(`^${first.name}`)).click();
  await expect(switcher(otherTab, first)).toBeVisible();
  await expect(otherTab).toHaveURL('/');
  await page.reload();
  await expect(switcher(page, second)).toBeVisible();
});
