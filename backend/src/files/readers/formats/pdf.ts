import { createRequire } from 'node:module';
import path from 'node:path';
import { MAX_PAGES } from '@pabal/contract/previews';
import { getDocument, Util, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { Unreadable, unreadableUnless, type OpenDocument } from '../open-document';
import { inReadingOrder } from './reading-order';

const library = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

async function runsOn(page: PDFPageProxy) {
  const { transform: toUpright } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items
    .filter((item) => 'str' in item)
    .filter((item) => item.str.trim())
    .map(({ str, transform, width, height }) => {
      const [, , , , x = 0, y = 0] = Util.transform(toUpright, transform) as number[];
      return { text: str, x, y, width, height };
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
