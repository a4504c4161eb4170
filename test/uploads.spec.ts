import { truncate, writeFile } from 'node:fs/promises';
import { namesOf, sharedFolderOf } from '@pabal/backend/test/drive';
import { clearPng, lookAt, sidewaysPhoto } from '@pabal/backend/test/pictures';
import { filesApi, MAX_FILE_BYTES } from '@pabal/contract/files';
import { button, expect, pickFiles, shown, test } from './support/fixtures';

const UPLOADS = /\/api\/files(\?.*batchId.*)?$/;
const quote = { name: '견적서.txt', mimeType: 'text/plain', buffer: Buffer.from('1,200,000원') };

const row = (page, name) => button(page, `Actions for ${name}`);
const trayOf = (page) => page.getByRole('region', { name: 'Uploads' });

async function openFolder(pabal, open) {
  const { admin } = await pabal.company();
  const folder = await sharedFolderOf(admin);
  const page = await open(admin, `/drive/${folder.id}`);

  async function stored(name) {
    await expect(row(page, name)).toBeVisible();
    const { id } = (await folder.files(admin)).find((file) => file.name === name);
    return Buffer.from(await (await admin.request(filesApi.download, { id })).arrayBuffer());
  }
  return {
    page,
    stored,
    files: () => folder.files(admin),
    upload: (files) => pickFiles(page, button(page, 'Upload'), files),
  };
}

test('a failed upload keeps a retry chip, and a lost answer makes no second version @both-widths', async ({
  pabal,
  open,
}) => {
  const { page, upload, stored, files } = await openFolder(pabal, open);
  await page.route(UPLOADS, (route) => route.abort(), { times: 1 });
  await upload(quote);
  await expect(trayOf(page)).toContainText('The server cannot be reached');
  expect(await files()).toEqual([]);

  const browser = await page.context().newCDPSession(page);
  await browser.send('Fetch.enable', { patterns: [{ urlPattern: '*batchId*', requestStage: 'Response' }] });
  const answered = new Promise((resolve) => browser.once('Fetch.requestPaused', resolve));
  await button(trayOf(page), 'Retry').click();
  await browser.send('Fetch.failRequest', { requestId: (await answered).requestId, errorReason: 'Failed' });
  await browser.send('Fetch.disable');

  // The last try also meets an expired access token.
  pabal.clock.advance({ minutes: 16 });
  await button(trayOf(page), 'Retry').click();
  await expect(trayOf(page)).toBeHidden();
  expect(await stored(quote.name)).toEqual(quote.buffer);
  expect(await files()).toMatchObject([{ version: 1 }]);
});

test('a form waits for an attachment that failed, until it is retried', async ({ pabal, open }) => {
  const page = await open((await pabal.company()).admin, '/documents/new');
  await page.route(UPLOADS, (route) => route.fulfill({ status: 500 }), { times: 1 });
  await page.getByRole('textbox', { name: 'Title' }).fill('Prices');
  await page.getByRole('combobox', { name: 'Type' }).selectOption('Contract');
  await pickFiles(page, button(page, 'Choose a file'), quote);
  await button(page, 'Register').click();
  await expect(shown(page, 'Wait for the uploads to finish')).toBeVisible();

  await button(page, 'Retry').click();
  await expect(button(page, `Remove ${quote.name}`)).toBeVisible();
  await button(page, 'Register').click();
  await expect(page.getByRole('heading', { name: 'Prices' })).toBeVisible();
});

test('a file over 100 MB is refused before sending, and the rest of its batch goes up', async ({
  pabal,
  open,
}, testInfo) => {
  const [huge, empty] = ['huge.zip', 'empty.txt'].map((name) => testInfo.outputPath(name));
  for (const path of [huge, empty]) await writeFile(path, '');
  await truncate(huge, MAX_FILE_BYTES + 1);

  const { page, upload, files } = await openFolder(pabal, open);
  const sent = [];
  page.on('request', (request) => UPLOADS.test(request.url()) && sent.push(request));
  await upload([huge, empty]);

  await expect(row(page, 'empty.txt')).toBeVisible();
  await expect(trayOf(page)).toContainText('A file can be 100 MB at most');
  await expect(button(trayOf(page), 'Retry')).toBeHidden();
  expect(sent).toHaveLength(1);
  expect(namesOf(await files())).toEqual(['empty.txt']);
});

test('pictures go up upright, in their own format and never larger, or untouched on request', async ({
  pabal,
  open,
}) => {
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await sidewaysPhoto() };
  const loose = { name: 'loose.png', mimeType: 'image/png', buffer: await clearPng({ compressionLevel: 0 }) };
  const tight = { name: 'tight.png', mimeType: 'image/png', buffer: await clearPng({ colours: 2 }) };
  const broken = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') };
  const { page, upload, stored, files } = await openFolder(pabal, open);
  await upload([photo, loose, tight, broken]);
  await button(page.getByRole('dialog'), 'Upload').click();

  for (const [{ name, buffer }, looks] of [
    [photo, { format: 'jpeg', width: 2631, height: 3508, topRight: [1, 0, 0, 1] }],
    [loose, { format: 'png', width: 800, height: 600, topRight: [0, 0, 0, 0] }],
  ]) {
    const bytes = await stored(name);
    expect(await lookAt(bytes)).toEqual(looks);
    expect(bytes.length).toBeLessThan(buffer.length);
  }
  for (const { name, buffer } of [tight, broken]) expect(await stored(name)).toEqual(buffer);

  await upload({ ...photo, name: 'image.jpg' });
  await page.getByRole('switch', { name: 'Send original' }).click();
  await button(page.getByRole('dialog'), 'Upload').click();
  const toast = shown(page, /^Uploaded: \d{8}_\d{6}\.jpg$/);
  await expect(toast, 'an iPhone’s shot gets a name of its own').toBeVisible();
  const [shot] = await files();
  expect((await stored(shot.name)).equals(photo.buffer)).toBe(true);
});

test('a batch waits while its member is in another organization, and goes on when they return', async ({
  pabal,
  open,
}) => {
  const { admin } = await pabal.company({ name: 'Alpha' });
  await pabal.company({ name: 'Beta', admin: { email: admin.email } });
  const folder = await sharedFolderOf(admin);
  const page = await open(admin, `/drive/${folder.id}`, { width: 'pc' });
  async function switchTo(name) {
    await button(page, /switch organization/).click();
    await button(page.getByRole('dialog'), name).click();
  }
  const held = [];
  await page.route(UPLOADS, (route) => (held.length < 3 ? void held.push(route) : route.continue()));
  await pickFiles(
    page,
    button(page, 'Upload'),
    [1, 2, 3, 4, 5].map((number) => ({ ...quote, name: `${number}.txt` })),
  );
  await expect.poll(() => held.length).toBe(3);

  await switchTo(/Beta/);
  await expect(shown(page, '5 uploads wait')).toBeVisible();
  for (const route of held) await route.continue();
  await expect(shown(page, '2 uploads wait')).toBeVisible();
  await switchTo(/Alpha/);
  await expect.poll(() => folder.files(admin)).toHaveLength(5);
});
