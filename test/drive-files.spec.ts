import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bidOf, namesOf, sharedFolderOf, unzip } from '@pabal/backend/test/drive';
import { driveApi } from '@pabal/contract/drive';
import { button, expect, pickFiles, shown, test } from './support/fixtures';

const row = (page, name) => button(page, `Actions for ${name}`);

/** Drops a real folder, which a script in the page could not make. */
async function dropFolder(page, folder) {
  const browser = await page.context().newCDPSession(page);
  const data = { items: [], files: [folder], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'])
    await browser.send('Input.dispatchDragEvent', { type, x: 800, y: 500, data });
}

async function swipeLeft(page, target) {
  const browser = await page.context().newCDPSession(page);
  const { y } = await target.boundingBox();
  const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 260, y });
  for (let x = 240; x >= 40; x -= 20) await touch('touchMove', { x, y });
  await touch('touchEnd');
}

test('the file room on a PC: drop a folder, zip a selection, move it out to partners, delete and restore', async ({
  pabal,
  open,
}, testInfo) => {
  const { host, folder, solo } = await bidOf(pabal);
  const dropped = testInfo.outputPath('서식');
  await mkdir(path.join(dropped, '무역'), { recursive: true });
  for (const name of ['휴가원.txt', '지출.txt', '무역/송장.txt'])
    await writeFile(path.join(dropped, name), name);

  const page = await open(host, '/file-room', { width: 'pc' });
  await expect(shown(page, 'No files yet')).toBeVisible();
  await dropFolder(page, dropped);
  await button(page.getByRole('navigation', { name: 'Folders' }), '서식').click();
  await page.getByRole('searchbox').fill('송장');
  await expect(shown(page, 'In 무역')).toBeVisible();
  await button(page, 'Clear').click();
  for (const name of ['무역', '지출.txt', '휴가원.txt']) await expect(row(page, name)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByRole('checkbox', { name: 'Select 휴가원.txt' }).click();
  const [zip] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect(Object.keys(await unzip(new Response(await readFile(await zip.path()))))).toEqual([
    '무역/',
    '지출.txt',
    '무역/송장.txt',
  ]);

  await button(page, 'Move').click();
  await page.getByLabel('Place').selectOption('금형 입찰');
  await button(page, 'Move here').click();
  await expect(shown(page, 'Will gain access: 새봄정밀, 오태식')).toBeVisible();
  await button(page.getByRole('dialog', { name: 'This changes who has access' }), 'Move').click();
  await expect(shown(page, 'Moved')).toBeVisible();
  expect(namesOf(await folder.files(solo, { q: 'txt' }))).toEqual(['송장.txt', '지출.txt']);

  await row(page, '휴가원.txt').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No files yet')).toBeVisible();
  await row(page, '서식').click();
  await button(page, 'Trash').click();
  await button(page, 'Restore').click();
  await expect(shown(page, 'The trash is empty')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^휴가원.txt/).click();
  await expect(page).toHaveURL(/\/files\//);
});

test('a file can be moved to a shared folder that is too old to be listed', async ({ pabal, open }) => {
  const { host, folder } = await bidOf(pabal);
  await folder.put(host, 'a.txt');
  const old = await sharedFolderOf(host, { name: '작년 입찰' });
  await Promise.all(Array.from({ length: 50 }, () => sharedFolderOf(host)));
  const page = await open(host, `/drive/${folder.id}`, { width: 'phone' });

  await row(page, 'a.txt').click();
  await button(page.getByRole('dialog'), 'Move').click();
  await page.getByRole('searchbox', { name: 'Search all shared folders' }).fill('작년');
  await button(page, /^작년 입찰/).click();
  await button(page, 'Move here').click();
  await button(page.getByRole('dialog', { name: 'This changes who has access' }), 'Move').click();
  await expect(shown(page, 'Moved')).toBeVisible();
  expect(namesOf(await old.files(host))).toEqual(['a.txt']);
});

test('on a phone, a swipe renames a file, and a deletion of several can be undone', async ({
  pabal,
  open,
}) => {
  const { host, folder } = await bidOf(pabal);
  for (const name of ['a.txt', 'b.txt']) await folder.put(host, name);
  const page = await open(host, `/drive/${folder.id}`, { width: 'phone', hasTouch: true });
  await expect(shown(page, '0 of 2 partners have uploaded')).toBeVisible();

  await swipeLeft(page, shown(page, 'a.txt'));
  await button(page, 'Rename').click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('b.txt');
  await name.press('Enter');
  await expect(shown(page, 'The folder already holds something named “b.txt”')).toBeVisible();
  await name.fill('c.txt');
  await name.press('Enter');
  await expect(row(page, 'c.txt')).toBeVisible();

  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No files yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(row(page, 'b.txt')).toBeVisible();
});

test('a partner can withdraw their own upload, and is offered no change to the host’s file', async ({
  pabal,
  open,
}) => {
  const { host, folder, solo } = await bidOf(pabal);
  await folder.put(host, '도면.dwg');
  await folder.put(solo, '견적서.pdf');
  const page = await open(solo, `/drive/${folder.id}`, { width: 'phone' });

  await row(page, '도면.dwg').click();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([/Download/, /Activity/, /Close/]);
  await button(page, 'Close').click();
  await row(page, '견적서.pdf').click();
  await button(page, 'Withdraw').click();
  await button(page.getByRole('dialog', { name: 'Withdraw 견적서.pdf?' }), 'Withdraw').click();
  await expect(shown(page, 'Withdrawn')).toBeVisible();
  expect(namesOf(await folder.files(host))).toEqual(['도면.dwg']);
});

test('a file or folder named like a private one goes to all partners only after a question', async ({
  pabal,
  open,
}, testInfo) => {
  const { host, folder, supplier, solo } = await bidOf(pabal);
  const onlySupplier = { shareId: supplier.share.id };
  await folder.put(host, '단가표.txt', 'first', onlySupplier);
  const { id: parentId } = await folder.subfolder(host, '입찰');
  await folder.subfolder(host, '단가', { ...onlySupplier, parentId });
  const revised = testInfo.outputPath('입찰', '단가', '단가표.txt');
  await mkdir(path.dirname(revised), { recursive: true });
  await writeFile(revised, 'second');
  const page = await open(host, `/drive/${folder.id}`, { width: 'pc' });
  const question = page.getByRole('dialog', { name: 'Add this for all partners?' });

  await expect(row(page, '입찰')).toBeVisible();
  await dropFolder(page, testInfo.outputPath('입찰'));
  await expect(question).toContainText('단가 (새봄정밀)');
  await button(question, 'Cancel').click();
  await page.route('**/api/files?*limit=200*', (route) => route.abort(), { times: 1 });
  await pickFiles(page, button(page, 'Upload'), revised);
  await expect(question).toContainText('could not be checked');
  await button(question, 'Cancel').click();
  await pickFiles(page, button(page, 'Upload'), revised);
  await expect(question).toContainText('단가표.txt (새봄정밀)');
  expect(await unzip(await solo.request(driveApi.zip, { id: folder.id }))).toEqual({ '입찰/': '' });

  await button(question, 'Add for all').click();
  await expect.poll(async () => namesOf(await folder.files(solo))).toEqual(['단가표.txt']);
});
