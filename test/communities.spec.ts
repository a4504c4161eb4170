import { communityOf } from '@pabal/backend/test/community';
import { unique } from '@pabal/backend/test/server';
import { button, expect, mailed, shown, test } from './support/fixtures';

const tab = (page, name) => page.getByRole('tab', { name });
const dialog = (page) => page.getByRole('dialog').last();

test('a host creates a community and appoints a firm, which answers a private thread and later leaves', async ({
  pabal,
  open,
}) => {
  const [host, firm] = [await pabal.company(), await pabal.company()];
  const hostPage = await open(host.admin, '/communities');
  await button(hostPage, 'Create a community').click();
  await hostPage.getByLabel('Community name').fill('Mold');
  await hostPage.keyboard.press('Enter');
  await button(hostPage, 'Actions for Mold').click();
  await button(hostPage, 'Rename').click();
  await hostPage.getByLabel('Community name').fill('Mold makers');
  await hostPage.keyboard.press('Enter');

  await tab(hostPage, 'Members').click();
  await button(hostPage, 'Invite').click();
  await hostPage.getByLabel('Organization code').fill('WRONG');
  await button(hostPage, 'Send invitation').click();
  await expect(shown(hostPage, 'No organization has this code')).toHaveCount(1);
  await hostPage.getByLabel('Organization code').fill(firm.code);
  await button(hostPage, 'Send invitation').click();
  await expect(shown(hostPage, 'Invited', { exact: true })).toBeVisible();

  const firmPage = await open(firm.admin, '/communities');
  await button(firmPage, /Mold makers/).click();
  await button(firmPage, 'Accept').click();
  await expect(shown(firmPage, 'No posts yet')).toBeVisible();
  await expect(shown(hostPage, 'Invited', { exact: true })).toBeHidden();

  await button(hostPage, `Actions for ${firm.name}`).click();
  await button(hostPage, 'Mark as adviser').click();
  await expect(shown(hostPage, `Make ${firm.name} an adviser?`)).toBeVisible();
  await button(dialog(hostPage), 'Mark as adviser').click();
  await tab(hostPage, 'Advice').click();
  await button(hostPage, 'Ask').click();
  await hostPage.getByLabel('Title').fill('Free samples');
  await hostPage.getByLabel('Text').fill('Which account do they go to?');
  await button(hostPage, 'Post').click();
  await expect(shown(hostPage, 'Waiting for an answer')).toBeVisible();

  await tab(firmPage, 'Advice').click();
  await button(firmPage, /^Free samples/).click();
  await firmPage.getByLabel('Your reply').fill('Sample costs.');
  await button(firmPage, 'Reply').click();
  await expect(firmPage.getByLabel('Your reply')).toHaveValue('');
  await expect(shown(hostPage, 'Sample costs.')).toBeVisible();
  await expect(shown(hostPage, 'Answered', { exact: true })).toBeVisible();

  await button(firmPage, 'Back').click();
  await button(firmPage, 'Actions for Mold makers').click();
  await button(firmPage, 'Leave the community').click();
  await button(firmPage, 'Leave').click();
  await expect(shown(firmPage, 'No communities yet')).toBeVisible();
});

test('a person with no account joins by link and code, posts, and loses access when removed', async ({
  pabal,
  open,
}) => {
  const host = await pabal.company();
  const { id } = await communityOf(host);
  const name = `solo${unique()}`;
  const address = `${name}@test.example`;

  const hostPage = await open(host.admin, `/communities/${id}?tab=members`);
  await button(hostPage, 'Invite').click();
  await hostPage.getByRole('radio', { name: 'One person' }).click();
  await hostPage.getByLabel('E-mail').fill(address);
  await hostPage.keyboard.press('Enter');

  const page = await open(undefined, await mailed(pabal, address, /\/open\/community\/\S+/), {
    width: 'phone',
  });
  await button(page, 'Send me a code').click();
  await page.getByLabel('Six-digit code').fill(await mailed(pabal, address, /^\d{6}/));
  await button(page, 'Accept').click();
  await button(page, 'Write').click();
  await page.getByLabel('Title').fill('Spare capacity');
  await page.getByLabel('Text').fill('My lathe is free next week.');
  await button(page, 'Post').click();
  await expect(shown(page, 'No replies yet')).toBeVisible();

  await button(hostPage, `Actions for ${name}`).click();
  await button(hostPage, 'Remove').click();
  await expect(shown(hostPage, `Remove ${name}?`)).toBeVisible();
  await button(dialog(hostPage), 'Remove').click();
  await expect(shown(page, 'This item does not exist, or is not shared with you')).toBeVisible();
  await expect(shown(page, 'My lathe is free next week.')).toBeHidden();
});
