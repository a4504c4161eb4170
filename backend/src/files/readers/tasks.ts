import type { Language } from '@pabal/contract/core/language';
import { cleanText } from '@pabal/contract/core/fields';
import type { Preview } from '@pabal/contract/previews';
import { openByContent } from './formats/detect';
import { limits } from './limits';
import { unreadableUnless, type DrawnPages, type OpenDocument } from './open-document';
import { concatenatePdfs, printPages, printText } from './printouts';

const THUMBNAIL_PIXELS = 128;
// Taller than it is wide, to keep a long receipt legible.
const SCREEN_PIXELS = { width: 3200, height: 6400 };

interface HeldFile {
  name: string;
  content: Buffer;
  document?: OpenDocument;
  pages?: DrawnPages;
}

/** A reader holds one file, parsed once for however many of its pages are asked for. */
let held: HeldFile = { name: '', content: Buffer.alloc(0) };

const document = async () => (held.document ??= await openByContent(held.content, held.name));

const areProper = (aspectRatios: number[]) =>
  aspectRatios.length > 0 && aspectRatios.every((ratio) => ratio > 0 && Number.isFinite(ratio));

async function pages() {
  held.pages ??= await (await document()).pages?.();
  unreadableUnless(held.pages, 'unsupported');
  return held.pages;
}

const tidy = (text: string) =>
  cleanText(
    text
      .split(/\r\n?|\n/)
      .map((line) => line.replace(/[^\P{Cc}\t]|\p{Co}/gu, '').trimEnd())
      .join('\n')
      .replaceAll(' \t', '\t')
      .replace(/\n{3,}/g, '\n\n'),
  );

async function text() {
  const { text: pieces } = await document();
  unreadableUnless(pieces, 'unsupported');
  let whole = '';
  for await (const piece of pieces()) {
    whole += piece;
    // Tidying shortens it, so some more is read than is kept.
    if (whole.length >= 2 * limits.characters) break;
  }
  return cleanText(tidy(whole.slice(0, 2 * limits.characters)).slice(0, limits.characters));
}

/** What the server can ask of a reader. Arguments and results cross between the processes. */
export const tasks = {
  async begin(name: string, size: number) {
    await held.document?.close?.();
    held = { name, content: Buffer.alloc(size) };
  },

  receive: (chunk: Uint8Array, offset: number) => held.content.set(chunk, offset),

  text,

  /** A workbook's cells, by sheet and row. Numbers keep every digit. */
  async sheets() {
    const { default: readXlsxFile } = await import('read-excel-file/node');
    // This refuses a locked file or a zip bomb at once.
    await document();
    const sheets = await readXlsxFile(held.content, { parseNumber: (digits) => digits });
    return sheets.map(({ data }) => data.map((row) => row.map((cell) => String(cell ?? ''))));
  },

  async outline(): Promise<Preview> {
    const { pdfAspectRatios, pages: hasPages } = await document();
    if (!pdfAspectRatios && !hasPages) return { kind: 'text' };
    const aspectRatios = (await pdfAspectRatios?.()) ?? (await pages()).aspectRatios;
    unreadableUnless(areProper(aspectRatios), 'damaged');
    return { kind: pdfAspectRatios ? 'pdf' : 'pages', pageCount: aspectRatios.length, aspectRatios };
  },

  /** Undefined past the last page. */
  async page(index: number) {
    const drawn = await pages();
    const pageCount = drawn.aspectRatios.length;
    if (index >= pageCount) return undefined;

    const picture = (await drawn.draw(index))
      .resize({ ...SCREEN_PIXELS, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' });
    const encoded = (await document()).isLineArt ? picture.png() : picture.jpeg({ quality: 80 });
    const { data, info } = await encoded.toBuffer({ resolveWithObject: true });
    return { content: data, format: info.format, pageCount };
  },

  thumbnail: async () =>
    (await (await pages()).draw(0))
      .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS)
      .flatten({ background: 'white' })
      .jpeg({ quality: 70 })
      .toBuffer(),

  async pagesAsPdf() {
    if ((await document()).pdfAspectRatios) return held.content;
    const drawn = await pages();
    unreadableUnless(drawn.aspectRatios.length <= limits.drawnPages, 'too_large');
    return printPages(drawn);
  },

  async textAsPdf(name: string, language: Language) {
    const words = await text();
    unreadableUnless(words, 'unsupported');
    return printText(name, words, language);
  },

  join: concatenatePdfs,
};

export type Tasks = typeof tasks;
