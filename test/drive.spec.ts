import { readFile } from 'node:fs/promises';
import { bidOf, sharedFolderOf } from '@pabal/backend/test/drive';
import { unique } from '@pabal/backend/test/server';
import { addDays, dayOf } from '@pabal/contract/core/days';
import { driveApi } from '@pabal/contract/drive';
import { filesApi } from '@pabal/contract/files';
import { button, expect, mailed, pickFiles, shown, test } from './support/fixtures';

const today = () => dayOf(new Date(), 'Asia/Seoul');
const fileOf = (name, text) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });

async function downloaded(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

test('a bid: drawings go to five suppliers, one with only a phone, and five quotes come back', async ({
  pabal,
  open,
}) => {
  test.slow();
  const manager = await (await pabal.company({ name: '누리무역' })).hire({ name: '박준호' });
  const suppliers = await Promise.all(
    ['가', '나', '다', '라'].map(async (name) => (await pabal.company({ name: `${name}정밀` })).admin),
  );
  const soloEmail = `solo${unique()}@test.example`;
  const host = await open(manager, '/drive', { width: 'pc' });
  const dialog = host.getByRole('dialog');

  const folderId = await test.step('the host shares a drawing', async () => {
    await button(host, 'New shared folder').click();
    await host.getByLabel('Folder name').fill('금형 입찰');
    await host.keyboard.press('Enter');
    await pickFiles(host, button(host, 'Upload'), [fileOf('도면.dwg', 'six holes')]);
    await expect(button(host, 'Actions for 도면.dwg')).toBeVisible();

    await button(host, 'Invite').click();
    const addresses = `${suppliers.map(({ email }) => email).join(', ')}\n"Oh, Taesik" <${soloEmail}>`;
    await host.getByLabel('E-mail addresses').fill(`${addresses}; nobody@`);
    await button(host, 'Send invites').click();
    await expect(shown(host, 'Not an e-mail address: nobody@')).toBeVisible();
    await host.getByLabel('E-mail addresses').fill(addresses);
    await host.getByRole('radio', { name: '3 days' }).click();
    await host.getByLabel('Note (optional)').fill('부가세 별도');
    await button(host, 'Send invites').click();
    await expect(shown(host, '0 of 5 partners have uploaded')).toBeVisible();
    return new URL(host.url()).pathname.split('/').at(-1);
  });

  const phone =
    await test.step('a supplier with no account gets in by code, downloads and quotes', async () => {
      const page = await open(undefined, await mailed(pabal, soloEmail, /http\S+\/open\/share\/\S+/), {
        width: 'phone',
      });
      await button(page, 'Send me a code').click();
      await page.getByLabel('Six-digit code').fill(await mailed(pabal, soloEmail, /^\d{6}/));
      await expect(shown(page, '3 days left')).toBeVisible();
      await expect(shown(page, '부가세 별도')).toBeVisible();
      expect(await downloaded(page, button(page, 'Download 도면.dwg'))).toEqual({
        name: '도면.dwg',
        text: 'six holes',
      });
      await pickFiles(page, button(page, 'Upload'), [fileOf('견적서.pdf', 'mine')]);
      return page;
    });

  await test.step('five quotes of one name arrive, and each supplier sees only their own', async () => {
    for (const supplier of suppliers) {
      await supplier.call(driveApi.acceptShare, (await supplier.call(driveApi.shares, {})).items[0]);
      await supplier.upload('견적서.pdf', supplier.name, { folderId });
    }
    await expect(shown(host, '5 of 5 partners have uploaded')).toBeVisible();
    await expect(button(host, 'Actions for 견적서.pdf')).toHaveCount(5);
    await expect(button(phone, 'Actions for 견적서.pdf')).toHaveCount(1);
  });

  await test.step('the host replaces the drawing and reminds whoever holds the old one', async () => {
    await pickFiles(host, button(host, 'Upload'), [fileOf('도면.dwg', 'eight holes')]);
    await expect(shown(phone, 'New version')).toBeVisible();
    const [{ id }] = (await manager.call(driveApi.items, { folderId, q: '도면' })).items;
    for (const supplier of suppliers) await (await supplier.request(filesApi.download, { id })).text();

    await button(host, 'Who has 도면.dwg: (4/5)').click();
    await expect(dialog.getByText('Has older v1')).toHaveCount(1);
    expect((await downloaded(host, button(dialog, 'Download version 1'))).text).toBe('six holes');
    await button(dialog, 'Remind').click();
    await mailed(pabal, soloEmail, /download the latest “도면.dwg”/);
    expect((await downloaded(phone, button(phone, 'Download 도면.dwg'))).text).toBe('eight holes');
    await expect(dialog.getByText('Has the latest')).toHaveCount(5);
    await host.keyboard.press('Escape');
  });

  await test.step('the host closes the bid, then gives one supplier two more days', async () => {
    await button(host, 'Actions for 금형 입찰').click();
    await button(host, 'Close for all partners').click();
    await button(host, 'Close now').click();
    await expect(shown(phone, 'This share has expired')).toBeVisible();
    await button(phone, 'Ask for more time').click();

    await button(host, '+2 days').click();
    await expect(shown(phone, '2 days left')).toBeVisible();
    await expect(host.getByRole('group', { name: 'Partners' }).getByText('Expired')).toHaveCount(4);
  });

  await test.step('the log tells what that supplier did', async () => {
    await button(host, 'See all').click();
    await host.getByLabel('Person').selectOption(soloEmail);
    await host.getByLabel('Action', { exact: true }).selectOption('Downloaded');
    await expect(shown(host, /^\S+ \(v\d\)$/)).toHaveText(['도면.dwg (v2)', '도면.dwg (v1)']);
    expect((await downloaded(host, button(host, 'Export'))).text.trim().split('\n')).toHaveLength(3);
  });
});

test('acceptance 9: a partner who opens a share that expired yesterday is told so', async ({
  pabal,
  open,
}) => {
  const { host, folder, solo } = await bidOf(pabal);
  await folder.put(host, '도면.dwg');
  await host.call(driveApi.changeShare, { id: solo.share.id, expiresOn: addDays(today(), -1) });

  const page = await open(solo, '/drive');
  await button(page, /금형 입찰.*Expired/).click();
  await expect(shown(page, 'This share has expired')).toBeVisible();
  await expect(page.getByText('도면.dwg')).toHaveCount(0);
  await button(page, 'Ask for more time').click();
  await expect(shown(page, 'You have asked for more time')).toBeVisible();
});

test('a partner who came too late to accept gets in from the same screen once the host extends', async ({
  pabal,
  open,
}) => {
  const { host, folder } = await bidOf(pabal);
  await folder.put(host, '도면.dwg');
  const latecomer = await pabal.outsider();
  const { id } = await folder.invite(latecomer.email, { expiresOn: addDays(today(), -1) });
  const page = await open(latecomer, `/drive/accept/${id}`, { width: 'phone' });
  await button(page, 'Ask for more time').click();
  await expect(shown(page, 'You have asked for more time')).toBeVisible();

  await host.call(driveApi.changeShare, { id, expiresOn: addDays(today(), 2) });
  await button(page, 'Open the folder').click();
  await expect(shown(page, '도면.dwg')).toBeVisible();
});

test("a closed share left on screen adds nothing to the host's log while the partner's company works", async ({
  pabal,
  open,
}) => {
  const { host, folder, supplier } = await bidOf(pabal);
  await folder.put(host, '도면.dwg');
  const page = await open(supplier, 'about:blank');
  const [socket] = await Promise.all([page.waitForEvent('websocket'), page.goto(`/drive/${folder.id}`)]);
  await expect(shown(page, '도면.dwg')).toBeVisible();
  await host.call(driveApi.closeFolder, { id: folder.id });
  await expect(button(page, 'Ask for more time')).toBeVisible();
  const refusals = await folder.log({ action: 'refused' });

  pabal.clock.advance({ minutes: 11 });
  const heard = socket.waitForEvent('framereceived', ({ payload }) => payload.includes('folder.updated'));
  await (await sharedFolderOf(supplier)).put(supplier, '우리 도면.dwg');
  await heard;
  await host.call(driveApi.changeShare, { id: supplier.share.id, expiresOn: addDays(today(), 2) });
  await expect(shown(page, '도면.dwg')).toBeVisible();
  expect(await folder.log({ action: 'refused' })).toEqual(refusals);
});

test('a share that expires while its list is cached shows no file names, even offline', async ({
  pabal,
  open,
}) => {
  const { host, folder, solo } = await bidOf(pabal);
  await folder.put(host, '도면.dwg');
  const { expiresAt } = await host.call(driveApi.changeShare, {
    id: solo.share.id,
    expiresOn: addDays(today(), 1),
  });
  const page = await open(solo, '/drive', { width: 'phone' });
  await button(page, /금형 입찰/).click();
  await expect(shown(page, '도면.dwg')).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.setFixedTime(Date.parse(expiresAt) + 1);
  await expect(shown(page, 'This share has expired')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /금형 입찰/).click();
  await expect(shown(page, 'This share has expired')).toBeVisible();
  await expect(page.getByText('도면.dwg')).toHaveCount(0);
});

test('deadlines are days in Seoul, also on a device in Los Angeles', async ({ pabal, open }) => {
  const now = '2027-01-11T08:30:00+09:00';
  pabal.clock.set(now);
  const { host, folder, solo } = await bidOf(pabal);
  const page = await open(host, `/drive/${folder.id}`, { width: 'phone', timezoneId: 'America/Los_Angeles' });
  await page.clock.setFixedTime(now);

  async function savedAfter(change) {
    await button(page, /^오태식/).click();
    await change();
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    return (await host.call(driveApi.share, { id: solo.share.id })).expiresOn;
  }
  const lastDay = page.getByLabel('Last day');
  expect(await savedAfter(() => page.getByRole('radio', { name: '7 days' }).click())).toBe('2027-01-18');
  expect(
    await savedAfter(() =>
      expect(lastDay)
        .toHaveValue('2027-01-18')
        .then(() => lastDay.fill('2027-01-15')),
    ),
  ).toBe('2027-01-15');
  for (let saves = 0; saves < 3; saves++)
    expect(await savedAfter(() => expect(lastDay).toHaveValue('2027-01-15'))).toBe('2027-01-15');

  await button(page, /^오태식/).click();
  await lastDay.press('Backspace');
  await button(page, 'Save').click();
  await expect(shown(page, /^Check the/), 'a half-typed day is not "no expiry"').toBeVisible();
  await lastDay.fill('2027-01-10');
  await button(page, 'Save').click();
  await button(page, 'End the share').click();
  await expect(button(page, '오태식 Expired')).toBeVisible();
});

test('an invite waits in "Shared with me", an upload for one partner reaches only them, and revoking shuts them out', async ({
  pabal,
  open,
}) => {
  const { host, folder, supplier } = await bidOf(pabal);
  const guest = (await pabal.company({ name: '대양금속' })).admin;
  await (await sharedFolderOf(host)).admit(guest, { expiresOn: today() });
  const prices = await folder.subfolder(host, '단가');
  const hostPage = await open(host, `/drive/${folder.id}/invite`, { width: 'pc' });
  await hostPage.getByLabel('E-mail addresses').fill('대양');
  await button(hostPage, /^대양금속/).click();
  await button(hostPage, 'Send invites').click();
  await expect(button(hostPage, new RegExp(`${guest.email}.*Invited`))).toBeVisible();

  await button(hostPage, 'Add for: All partners').click();
  await button(hostPage.getByRole('dialog'), guest.email).click();
  await button(hostPage, /^단가/).click();
  await pickFiles(hostPage, button(hostPage, 'Choose files'), [fileOf('단가표.txt', 'prices')]);
  const page = await open(guest, '/drive?box=received', { width: 'phone' });
  await button(page, /금형 입찰.*Invited/).click();
  await button(page, /^단가/).click();
  await button(page, /^단가표.txt/).click();
  await expect(shown(page, 'prices')).toBeVisible();
  expect(await folder.files(supplier, { folderId: prices.id })).toEqual([]);

  await button(hostPage, /^대양금속/).click();
  await button(hostPage, 'Revoke').click();
  await button(hostPage.getByRole('dialog', { name: /^Revoke/ }), 'Revoke').click();
  await expect(shown(page, 'This share has been revoked')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'has stopped sharing this folder')).toBeVisible();
  await expect(page.getByText('단가표.txt')).toHaveCount(0);
});

test('a mail scanner that loads the invite link uses nothing up, sends nothing and records nothing', async ({
  pabal,
  open,
}) => {
  const { admin } = await pabal.company();
  const folder = await sharedFolderOf(admin);
  const { id, link, partnerEmail } = await folder.invite(`${unique()}@test.example`);
  await mailed(pabal, partnerEmail, /shared/);

  for (const method of ['HEAD', 'GET']) expect((await fetch(link, { method })).ok).toBe(true);
  const page = await open(undefined, link, { width: 'phone' });
  await expect(button(page, 'Send me a code')).toBeVisible();
  expect(await folder.log()).toMatchObject([{ action: 'invite' }]);
  expect(await admin.call(driveApi.share, { id })).toMatchObject({ state: 'invited' });
  expect(pabal.mailTo(partnerEmail)).toHaveLength(1);

  await button(page, 'Send me a code').click();
  await page.getByLabel('Six-digit code').fill(await mailed(pabal, partnerEmail, /^\d{6}/));
  await expect(shown(page, 'No files yet')).toBeVisible();
});
