import { bidOf } from '@pabal/backend/test/drive';
import { addDays, dayOf } from '@pabal/contract/core/days';
import { driveApi } from '@pabal/contract/drive';
import { button, expect, shown, test } from './support/fixtures';

const inDays = (count) => addDays(dayOf(new Date(), 'Asia/Seoul'), count);

test('renaming a folder does not undo a restriction made while the form was open', async ({
  pabal,
  open,
}) => {
  const { company, host, folder } = await bidOf(pabal, { companyWide: true });
  const page = await open(host, `/drive/${folder.id}/settings`);
  await page.getByLabel('Folder name').fill('금형 입찰 2027');
  await company.admin.call(driveApi.changeFolder, { id: folder.id, companyWide: false });

  await button(page, 'Save').click();
  await expect(page).toHaveTitle('금형 입찰 2027 · Pabal');
  await expect(folder.files(await company.hire())).rejects.toMatchObject({ status: 404 });
});

test("an invite form that is opened by its link starts with the bid's last day", async ({ pabal, open }) => {
  const { host, folder, supplier, solo } = await bidOf(pabal);
  const expiresOn = inDays(2);
  for (const { share } of [supplier, solo])
    await host.call(driveApi.changeShare, { id: share.id, expiresOn });

  const page = await open(host, `/drive/${folder.id}/invite`);
  await expect(page.getByLabel('Last day')).toHaveValue(expiresOn);
});

test('a share closed today stays closed through a change of rights, and opens again when today is chosen', async ({
  pabal,
  open,
}) => {
  const { host, folder, supplier, solo } = await bidOf(pabal);
  await host.call(driveApi.closeFolder, { id: folder.id });
  const termsOf = ({ share }) => host.call(driveApi.share, { id: share.id });
  const page = await open(host, `/drive/${folder.id}`);

  await button(page, /^오태식/).click();
  await page.getByRole('switch').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved')).toBeVisible();
  expect(await termsOf(solo)).toMatchObject({ state: 'expired', canUpload: false });

  await button(page, /^새봄정밀/).click();
  await page.getByLabel('Last day').fill(inDays(1));
  await page.getByLabel('Last day').fill(inDays(0));
  await button(page, 'Save').click();
  await expect.poll(() => termsOf(supplier)).toMatchObject({ state: 'active', expiresOn: inDays(0) });

  await button(page, /^오태식/).click();
  await button(page, 'Today').click();
  await expect.poll(() => termsOf(solo)).toMatchObject({ state: 'active', expiresOn: inDays(0) });
});
