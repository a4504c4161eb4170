import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { MAX_PAGES } from '@pabal/contract/previews';
import type { HwpDocument } from '@rhwp/core';
import once from 'lodash/once.js';
import { fontFile } from '../../../core/pdf';
import { unreadableUnless, type OpenDocument } from '../open-document';

// An A4 page at about 200 dots an inch.
const LONG_SIDE_PIXELS = 2300;
const SVG_UNITS_PER_INCH = 72;

export const loadHwpLibrary = once(async () => {
  const { initSync, HwpDocument } = await import('@rhwp/core');
  initSync({ module: await readFile(createRequire(import.meta.url).resolve('@rhwp/core/rhwp_bg.wasm')) });
  return HwpDocument;
});

/** A font that sharp has written with once is known to its SVG renderer, even on a server that has no others. */
const loadSharpWithFonts = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  for (const weight of ['400Regular', '700Bold'])
    await sharp({ text: { text: '가', font: 'Noto Sans KR', fontfile: fontFile(weight) } }).toBuffer();
  return sharp;
});

/** Lays out any kind of HWP file. Its text leaves words out, so HWP 5 and HWPX have readers of their own. */
export function openWithLayout(content: Buffer): OpenDocument {
  let laidOut: HwpDocument | undefined;
  const layOut = async () => (laidOut ??= new (await loadHwpLibrary())(content));

  return {
    async *text() {
      yield JSON.parse((await layOut()).getTextFileUnicode()) as string;
    },
    async pages() {
      const [document, sharp] = await Promise.all([layOut(), loadSharpWithFonts()]);
      unreadableUnless(document.pageCount() <= MAX_PAGES, 'too_large');
      const sizeOf = (page: number) =>
        JSON.parse(document.getPageInfo(page)) as { width: number; height: number };

      return {
        aspectRatios: Array.from({ length: document.pageCount() }, (_, page) => sizeOf(page)).map(
          ({ width, height }) => width / height,
        ),
        draw(page) {
          const { width, height } = sizeOf(page);
          const density = (SVG_UNITS_PER_INCH * LONG_SIDE_PIXELS) / Math.max(width, height);
          // A photograph on the page can be longer than the XML parser otherwise allows.
          return sharp(Buffer.from(document.renderPageSvg(page)), { density, unlimited: true });
        },
      };
    },
    close: () => laidOut?.free(),
  };
}
