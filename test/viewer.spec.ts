import { docxFile, drawnPng, hwpFile } from '@pabal/dev/demo/office-files';
import { drawPdf } from '@pabal/backend/core/pdf';
import { archive } from '@pabal/backend/test/archive';
import { documentsApi } from '@pabal/contract/documents';
import { button, expect, pickFiles, shown, test } from './support/fixtures';

const pageImage = (page, number) => page.getByRole('img', { name: `Page ${number}`, exact: true });

async function openUpload({ pabal, open }, name, content, options) {
  const { admin } = await pabal.company();
  return open(admin, `/files/${(await admin.upload(name, await content)).id}`, options);
}

async function goToPage(page, number) {
  await button(page, /^\d+ \/ \d+$/).click();
  await page.getByLabel(/^Page, from 1/).fill(String(number));
  await page.keyboard.press('Enter');
}

/** 계약서 in a Korean font that the file names and does not carry. */
const pdfWithoutItsFont = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 300 120]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>> endobj
4 0 obj <</Length 42>> stream
BT /F 90 Tf 15 30 Td <ACC4C57DC11C> Tj ET
endstream endobj
5 0 obj <</Type/Font/Subtype/Type0/BaseFont/HYGoThic-Medium/Encoding/UniKS-UCS2-H/DescendantFonts[<<
  /Type/Font/Subtype/CIDFontType0/BaseFont/HYGoThic-Medium
  /CIDSystemInfo<</Registry(Adobe)/Ordering(Korea1)/Supplement 1>>
  /FontDescriptor<</Type/FontDescriptor/FontName/HYGoThic-Medium/Flags 4>>>>]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

test('a Korean PDF without embedded fonts shows its Hangul', async ({ pabal, open }) => {
  const page = await openUpload({ pabal, open }, '계약서.pdf', pdfWithoutItsFont, { width: 'phone' });
  const inkedShare = await pageImage(page, 1).evaluate((canvas) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return data.filter((level) => level < 128).length / data.length;
  });
  expect(inkedShare).toBeGreaterThan(0.03);

  await button(page, 'Text').click();
  await expect(shown(page, '계약서', { exact: true })).toBeVisible();
});

test('a long PDF draws only the pages in reach, and keeps its place through a zoom @both-widths', async ({
  pabal,
  open,
}) => {
  const manual = drawPdf((pdf) => {
    for (let number = 2; number <= 200; number++) pdf.addPage().text(`${number}쪽`);
  });
  const page = await openUpload({ pabal, open }, '설명서.pdf', manual);
  await expect(shown(page, /^200 pages/)).toBeVisible();

  await goToPage(page, 201);
  await expect(shown(page, 'There is no such page')).toBeVisible();
  await button(page, 'Cancel').click();
  await goToPage(page, 150);
  await expect(pageImage(page, 150)).toBeInViewport();
  expect(await page.locator('canvas').count()).toBeLessThan(8);

  const { width } = await pageImage(page, 150).boundingBox();
  await button(page, 'Zoom in').click();
  await expect
    .poll(async () => (await pageImage(page, 150).boundingBox())?.width)
    .toBeCloseTo(width * 1.5, 0);
  await expect(button(page, '150 / 200')).toBeVisible();

  await button(page, 'Text').click();
  await button(page, 'Pages').click();
  await expect(pageImage(page, 150)).toBeInViewport();
});

test('the pages of an HWP keep loading after the access token has expired', async ({ pabal, open }) => {
  const page = await openUpload({ pabal, open }, '규정.hwp', hwpFile(Array(400).fill('조항')), {
    width: 'phone',
  });
  await expect(pageImage(page, 1)).toBeVisible();

  pabal.clock.advance({ minutes: 20 });
  await goToPage(page, 9);
  await expect(pageImage(page, 9)).toBeInViewport();
});

test('two fingers zoom a picture', async ({ pabal, open }) => {
  const page = await openUpload({ pabal, open }, '도면.png', drawnPng(), { width: 'phone', hasTouch: true });
  await expect(pageImage(page, 1)).toBeVisible();

  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x) => ({ x, y: 400 })) });
  await touch('touchStart', 150, 250);
  await touch('touchMove', 100, 300);
  await touch('touchEnd');
  await expect(button(page, '200%')).toBeVisible();
});

test('a Word file shows its text, and prints without the app around it', async ({ pabal, open }) => {
  const page = await openUpload({ pabal, open }, '회의록.docx', docxFile(['주간 회의록', '납기를 앞당긴다']));
  await expect(shown(page, '납기를 앞당긴다')).toBeVisible();

  await page.addInitScript(() => {
    window.print = () =>
      (top.printed = {
        title: document.title,
        sheets: [...document.images].map((sheet) => sheet.naturalWidth > 1500),
      });
  });
  await button(page, 'Print').click();
  await expect
    .poll(() => page.evaluate(() => window.printed))
    .toEqual({ title: '회의록.docx.pdf', sheets: [true] });
});

test('a PDF with a password says why it is not shown, and still downloads', async ({ pabal, open }) => {
  const locked = drawPdf((pdf) => pdf.text('급여'), { userPassword: 'secret' });
  const page = await openUpload({ pabal, open }, 'payroll.pdf', locked, { width: 'phone' });
  await expect(shown(page, 'This file is locked with a password')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download').last().click(),
  ]);
  expect(download.suggestedFilename()).toBe('payroll.pdf');
});

test('several shots become one PDF, and neither a bad shot nor Escape loses the others', async ({
  pabal,
  open,
}) => {
  const page = await open((await pabal.company()).admin, '/documents/new', { width: 'phone' });
  const shot = (name, buffer) => ({ name, mimeType: 'image/png', buffer });
  await pickFiles(page, button(page, 'Scan pages into one PDF'), shot('1.png', await drawnPng(4)));
  await pickFiles(page, button(page, 'Add a page'), [
    shot('2.png', Buffer.from('blurred')),
    shot('3.png', await drawnPng(8)),
  ]);
  await page.getByLabel('File name').fill('검수 확인서');

  await page.keyboard.press('Escape');
  await button(page.getByRole('dialog', { name: 'Discard this scan?' }), 'Cancel').click();
  await button(page, 'Make PDF').click();
  await expect(shown(page, '2.png cannot be read as a picture')).toBeVisible();

  await button(page, 'Remove Page 2').click();
  await button(page, 'Make PDF').click();
  await expect(shown(page, '검수 확인서.pdf')).toBeVisible();
});

test('a file opened by its link warns once its document is void, and Back leads to that document', async ({
  pabal,
  open,
}) => {
  const { admin } = await pabal.company();
  const { id, fileId } = await archive(admin, { content: '공급 조건' });
  const page = await open(admin, `/files/${fileId}`);
  await expect(shown(page, '공급 조건')).toBeVisible();

  await admin.call(documentsApi.markVoid, { id, reason: 'Registered twice' });
  await expect(shown(page, 'This file belongs to a void document.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(`/documents/${id}`);
});
