import { setPassword } from '@pabal/backend/auth/passwords';
import { linkTo, newAddress } from '@pabal/backend/test/mailed-codes';
import { linkPath } from '@pabal/contract/links';
import { button, expect, mailed, shown, test } from './support/fixtures';

const password = 'correct horse';

const field = (page, label) => page.getByRole('textbox', { name: label, exact: true });
const codeSentTo = (pabal, email) => mailed(pabal, email, /^\d{6}(?= is your Pabal code)/);

async function proveAddress(page, pabal, email) {
  await button(page, 'Send me a code').click();
  await field(page, 'Six-digit code').fill(await codeSentTo(pabal, email));
}

test('acceptance 1: a founder signs up to an empty Home, and returns by company sign-in', async ({
  pabal,
  open,
}) => {
  const email = newAddress();
  const page = await open(undefined, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'Create an organization').click();
  await field(page, 'Organization name').fill('Daon Tools');
  await field(page, 'Business number').fill('123-45-67890');
  await expect(shown(page, 'This may be mistyped')).toBeVisible();
  await field(page, 'Your name').fill('Han Sora');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Send me a code').click();

  const code = await codeSentTo(pabal, email);
  await field(page, 'Six-digit code').pressSequentially(code === '000000' ? '000001' : '000000');
  await expect(shown(page, 'This code is wrong')).toBeVisible();
  await field(page, 'Six-digit code').fill(code);
  await expect(shown(page, 'No notices yet')).toBeVisible();
  await expect(shown(page, /^\d+$/)).toHaveText(['0', '0', '0', '0', '0', '0']);

  await page.getByRole('link', { name: 'More', exact: true }).click();
  await expect(shown(page, `Daon Tools · ${email}`)).toBeVisible();
  await button(page, /^Organization details/).click();
  await expect(field(page, 'Business number')).toHaveValue('123-45-67890');
  await field(page, 'Organization name').fill('Daon Molds');
  await page.keyboard.press('Enter');
  await expect(shown(page, `Daon Molds · ${email}`)).toBeVisible();
  await button(page, 'Copy').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  const orgCode = await page.evaluate(() => navigator.clipboard.readText());

  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await page.getByRole('tab', { name: 'Company' }).click();
  await field(page, 'Organization code').fill(orgCode);
  await field(page, 'Login ID').fill(email.split('@')[0]);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/');
});

test('a forgotten password is reset on the way to a deep link, and other devices are signed out', async ({
  pabal,
  open,
}) => {
  const { admin } = await pabal.company();
  await setPassword(pabal.ctx, admin.userId, 'forgotten by now');
  const elsewhere = await open(admin, '/departments');
  await expect(shown(elsewhere, 'No departments yet')).toBeVisible();

  const page = await open(undefined, '/members?status=invited');
  await field(page, 'E-mail').fill(admin.email);
  await field(page, 'Password').fill('a guess');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'These sign-in details do not match')).toBeVisible();
  await button(page, 'Forgot your password?').click();
  await field(page, 'New password').fill(password);
  await expect(field(page, 'E-mail')).toHaveValue(admin.email);
  await proveAddress(page, pabal, admin.email);
  await expect(page).toHaveURL('/members?status=invited');

  await field(elsewhere, 'E-mail').fill(admin.email);
  await field(elsewhere, 'Password').fill(password);
  await button(elsewhere, 'Sign in').click();
  await expect(elsewhere).toHaveURL('/departments');
});

test('sign-in by mailed code never leads on to another site', async ({ pabal, open }) => {
  const { email } = await pabal.outsider();
  const page = await open(undefined, `/sign-in?next=${pabal.url.replace('http://127.0.0.1', '//localhost')}`);
  await page.getByRole('tab', { name: 'Mailed code' }).click();
  await expect(field(page, 'Password')).toBeHidden();
  await field(page, 'E-mail').fill(email);
  await proveAddress(page, pabal, email);
  await expect(page).toHaveURL('/');
});

test('a mailed link offers a switch of account, and then a choice of company', async ({ pabal, open }) => {
  const { email } = (await pabal.company()).admin;
  const chosen = await pabal.company({ admin: { email } });
  const { kind, id } = await linkTo(await pabal.company(), email);

  const page = await open(await pabal.outsider(), linkPath(kind, id));
  await button(page, 'Switch account').click();
  await proveAddress(page, pabal, email);
  await button(page, new RegExp(chosen.name)).click();
  await expect(page).toHaveURL(/\/communities/);
  await expect(button(page, `${chosen.name}, switch organization`)).toBeVisible();
});

test('signing out warns about a draft, and then leaves nothing of the member in the browser', async ({
  pabal,
  open,
}) => {
  const { admin } = await pabal.company();
  const page = await open(admin, '/messages/new');
  const stored = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await field(page, 'Subject').fill('Half written');
  await page.getByRole('link', { name: 'More', exact: true }).click();
  await button(page, 'Sign out').click();
  await expect(shown(page, 'One draft, queued send or upload')).toBeVisible();
  expect(await stored()).toContain('Half written');

  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  expect(await stored()).not.toMatch(new RegExp(`Half written|${admin.id}`));
  expect(await page.context().cookies()).toEqual([]);
});
