import { previewsApi } from '@pabal/contract/previews';
import { docxFile, drawnPng, hwpFile } from '@pabal/dev/demo/office-files';
import { paperPdf } from '@pabal/dev/demo/papers';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { pabalForFile } from '../../../test/harness';
import { drawPdf } from '../../core/pdf';
import { linkFile, openFile } from '../service';
import { joinPdfs } from './as-pdf';

const pabal = await pabalForFile();
const { ctx } = pabal;
const { admin } = await pabal.company();
afterEach(() => vi.restoreAllMocks());

const uploaded = async (name, content) => ({ id: (await admin.upload(name, await content)).id });
const bytesOf = async (response) => Buffer.from(await (await response).arrayBuffer());
const pictureAt = async (endpoint, input) => sharp(await bytesOf(admin.request(endpoint, input))).metadata();
const previewOf = async (file) => (await admin.call(previewsApi.details, file)).preview;
const textOf = async (file) => (await admin.call(previewsApi.text, file)).text;

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });
const sidewaysPhoto = () => blank(400, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
const lockedPdf = () => drawPdf((pdf) => pdf.text('비밀'), { userPassword: 'secret' });
const threePageHwp = () => hwpFile(Array(100).fill('조항'));

/** The same bytes under an owner that notes each use and each recorded read. */
async function watched(upload) {
  const { file } = await openFile(ctx, admin.actor, upload, 'details');
  const id = await linkFile(ctx, admin.id, file, { kind: 'notice', id: file.id });
  const reads = [];
  vi.spyOn(ctx.links.fileGuards, 'notice').mockImplementation(
    async (_ctx, _actor, _file, use) => async (_ctx, read) => reads.push({ use, ...read }),
  );
  return { file: { id }, reads };
}

test('a PDF is shown inline, in ranges', async () => {
  const file = await uploaded('계약서.pdf', paperPdf('계약서', ['본문']));
  const response = await admin.request(previewsApi.preview, file, { headers: { Range: 'bytes=0-4' } });
  expect([response.status, await response.text()]).toEqual([206, '%PDF-']);
  expect(response.headers.get('Content-Disposition')).toMatch(/^inline/);
  expect(await previewOf(file)).toMatchObject({ kind: 'pdf', pageCount: 1 });
});

test('a photo is shown upright, without its camera data', async () => {
  const file = await uploaded('a.jpg', sidewaysPhoto());
  const { width, height, exif } = await pictureAt(previewsApi.preview, file);
  expect([width, height, exif]).toEqual([200, 400, undefined]);
  expect(await previewOf(file)).toEqual({ kind: 'pages', pageCount: 1, aspectRatios: [0.5] });
});

test('a standard fax, with half as many dots down as across, is not squashed', async () => {
  const file = await uploaded('fax.tif', blank(1728, 1100).tiff({ xres: 8, yres: 4 }).toBuffer());
  expect(await pictureAt(previewsApi.preview, file)).toMatchObject({ width: 1728, height: 2200 });
});

test('an HWP is shown a page at a time', async () => {
  const file = await uploaded('a.hwp', threePageHwp());
  expect(await previewOf(file)).toMatchObject({ kind: 'pages', pageCount: 3 });
  expect(await pictureAt(previewsApi.preview, { ...file, page: 3 })).toMatchObject({ format: 'jpeg' });
  await expect(admin.call(previewsApi.preview, { ...file, page: 4 })).rejects.toMatchObject({
    code: 'no_such_page',
  });
});

test.for([
  ['a.html', '<script>alert(1)</script>'],
  ['a.svg', '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
  ['posing.png', '<script>alert(1)</script>'],
])('%s is never shown inline', async ([name, content]) => {
  const { headers } = await admin.request(previewsApi.preview, await uploaded(name, content));
  expect(headers.get('Content-Disposition')).toMatch(/^attachment/);
  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
});

test.for([
  ['locked', 'a.pdf', lockedPdf],
  ['damaged', 'a.hwp', () => 'not a document'],
  ['unsupported', 'a.dwg', () => 'AC1032'],
])('a file that is %s says so, and cannot be printed', async ([reason, name, make]) => {
  const file = await uploaded(name, make());
  expect(await admin.call(previewsApi.details, file)).toMatchObject({
    preview: { kind: 'none', reason },
    actions: ['archive'],
  });
  await expect(admin.call(previewsApi.pdf, file)).rejects.toMatchObject({
    status: 422,
    code: `file_${reason}`,
  });
});

test('someone without a company is not offered the archive', async () => {
  const outsider = await pabal.outsider();
  const { id } = await outsider.upload('a.txt', 'hello');
  expect((await outsider.call(previewsApi.details, { id })).actions).toEqual(['readText', 'print']);
});

test('details, thumbnails and HEAD record nothing', async () => {
  const { file, reads } = await watched(await uploaded('a.png', drawnPng()));
  const responses = await Promise.all([
    admin.request(previewsApi.details, file),
    admin.request(previewsApi.thumbnail, file),
    admin.request(previewsApi.preview, file, { method: 'HEAD' }),
    admin.request(previewsApi.pdf, file, { method: 'HEAD' }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(reads).toEqual([]);
});

test('pages and text are parts of one viewing, and printing is a download', async () => {
  const { file, reads } = await watched(await uploaded('a.hwp', threePageHwp()));
  for (const endpoint of [previewsApi.preview, previewsApi.text, previewsApi.pdf])
    await bytesOf(admin.request(endpoint, file));
  expect(reads).toEqual([
    { use: 'preview', isPart: true },
    { use: 'preview', isPart: true },
    { use: 'download', isPart: false },
  ]);
});

test('a thumbnail is made once, and so is the finding that there is none', async () => {
  const good = await uploaded('a.png', drawnPng());
  const bad = await uploaded('b.jpg', (await sidewaysPhoto()).subarray(0, 20));
  const statuses = () =>
    Promise.all([good, bad].map(async (file) => (await admin.request(previewsApi.thumbnail, file)).status));
  expect(await statuses()).toEqual([200, 422]);
  for (const text of 'abc') await previewOf(await uploaded('takes a reader.txt', text));

  const read = vi.spyOn(ctx.storage, 'read');
  expect(await statuses()).toEqual([200, 422]);
  expect(await pictureAt(previewsApi.thumbnail, good)).toMatchObject({ width: 128, height: 128 });
  expect(read).not.toHaveBeenCalled();
});

test('an HWP prints as its pages', async () => {
  const pdf = bytesOf(admin.request(previewsApi.pdf, await uploaded('a.hwp', threePageHwp())));
  expect(await previewOf(await uploaded('a.pdf', pdf))).toMatchObject({ kind: 'pdf', pageCount: 3 });
});

test("a Word file prints as its text, marked so in the reader's language", async () => {
  const file = await uploaded('계약.docx', docxFile(['물품 공급 契約書']));
  const pdf = bytesOf(admin.request(previewsApi.pdf, file, { headers: { 'Accept-Language': 'ko' } }));
  expect(await textOf(await uploaded('a.pdf', pdf))).toMatch(/^계약\.docx\n텍스트만 .*\n물품 공급 契約書$/);
});

test('PDFs join in order, even one that restricts editing, but not one with a password', async () => {
  const restricted = await drawPdf((pdf) => pdf.text('둘째'), { ownerPassword: 'owner' });
  const joined = joinPdfs([await paperPdf('첫째', []), restricted]);
  expect(await textOf(await uploaded('a.pdf', joined))).toBe('첫째\n\n둘째');
  await expect(joinPdfs([await lockedPdf()])).rejects.toMatchObject({ spec: { status: 422 } });
});

test('shots become one PDF, each upright on its own page, and a retry makes no second one', async () => {
  const shots = [await uploaded('1.jpg', sidewaysPhoto()), await uploaded('2.png', drawnPng())];
  const scan = () =>
    admin.call(
      previewsApi.scan,
      { fileIds: shots.map(({ id }) => id), name: '영수증' },
      { 'Idempotency-Key': 'scan' },
    );

  const { id, name, mime } = await scan();
  expect([name, mime]).toEqual(['영수증.pdf', 'application/pdf']);
  expect((await previewOf({ id })).aspectRatios).toEqual([expect.closeTo(0.707), expect.closeTo(1.414)]);
  expect((await scan()).id).toBe(id);
});

test("a scan takes only the caller's own uploaded pictures", async () => {
  const scanOf = ({ id }) => admin.call(previewsApi.scan, { fileIds: [id], name: 'a' });
  await expect(scanOf(await uploaded('memo.txt', 'memo'))).rejects.toThrow(
    'memo.txt cannot be read as a picture',
  );
  const { file } = await watched(await uploaded('a.png', drawnPng()));
  await expect(scanOf(file)).rejects.toMatchObject({ status: 404 });
});
