import { createRequire } from 'node:module';
import path from 'node:path';
import { MAX_PAGES } from '@pabal/contract/previews';
import { getDocument, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { Unreadable, unreadableUnless, type OpenDocument } from '../open-document';
import { inReadingOrder } from './reading-order';

const library = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

async function runsOn(page: PDFPageProxy) {
  const { items } = await page.getTextContent();
  return items
    .filter((item) => 'str' in item)
    .filter((item) => item.str.trim())
    .map(({ str, transform, width, height }) => {
      // Measured along the run's own direction, so that a table set sideways reads like any other.
      const [a = 1, b = 0, , , left = 0, bottom = 0] = transform as number[];
      const [cos, sin] = [a / Math.hypot(a, b), b / Math.hypot(a, b)];
      return { text: str, x: left * cos + bottom * sin, y: bottom * cos - left * sin, width, height };
    });
}

export async function openPdf(content: Buffer): Promise<OpenDocument> {
  const pdf = await getDocument({
    // PDF.js takes over the bytes that it is given, so it gets a copy.
    data: new Uint8Array(content),
    // Without the CMaps, Korean text in a font that is not embedded vanishes with no error.
    cMapUrl: `${library}/cmaps/`,
    standardFontDataUrl: `${library}/standard_fonts/`,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise.catch((error: Error) => {
    throw error.name === 'PasswordException' ? new Unreadable('locked') : error;
  });

  async function* eachPage() {
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      yield page;
      page.cleanup();
    }
  }

  return {
    async *text() {
      for await (const page of eachPage()) yield `${inReadingOrder(await runsOn(page))}\n\n`;
    },
    async pdfAspectRatios() {
      unreadableUnless(pdf.numPages <= MAX_PAGES, 'too_large');
      const ratios = [];
      for await (const page of eachPage()) {
        const { width, height } = page.getViewport({ scale: 1 });
        ratios.push(width / height);
      }
      return ratios;
    },
    close: () => pdf.destroy(),
  };
}
