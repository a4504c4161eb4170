import type { Language, Localized } from '@pabal/contract/core/language';
import { drawPdf } from '../../core/pdf';
import { limits } from './limits';
import type { DrawnPages } from './open-document';

// A4 at 200 dots an inch.
const LONG_SIDE_PIXELS = 2339;
const NOTE_INK = '#555555';

const textOnly: Localized = {
  en: 'Text only. The layout and pictures of the original are left out.',
  ko: '텍스트만 추출한 출력물입니다. 원본의 서식과 그림은 포함되지 않습니다.',
};
const restLeftOut: Localized = {
  en: 'The rest is left out. Download the file to read it all.',
  ko: '이하 내용은 생략했습니다. 전체 내용은 파일을 내려받아 확인하세요.',
};

/** Each picture fills an A4 sheet that is turned to suit it. */
export const printPages = (pages: DrawnPages) =>
  drawPdf(
    async (pdf) => {
      for (const [index, aspectRatio] of pages.aspectRatios.entries()) {
        const picture = await (
          await pages.draw(index)
        )
          .resize(LONG_SIDE_PIXELS, LONG_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
          .flatten({ background: 'white' })
          .jpeg({ quality: 75 })
          .toBuffer();
        const { page } = pdf.addPage({ size: 'A4', layout: aspectRatio > 1 ? 'landscape' : 'portrait' });
        pdf.image(picture, 0, 0, { fit: [page.width, page.height], align: 'center', valign: 'center' });
      }
    },
    { autoFirstPage: false },
  );

export const printText = (name: string, text: string, language: Language) =>
  drawPdf((pdf) => {
    let pageCount = 1;
    pdf.on('pageAdded', () => pageCount++);
    const note = (words: Localized) =>
      pdf.font('regular').fontSize(9).fillColor(NOTE_INK).text(words[language]);

    pdf.font('bold').fontSize(14).text(name);
    note(textOnly).moveDown().fontSize(10).fillColor('black');

    // Bounded pieces, so that one endless line cannot run far past the last page.
    for (const [piece] of text.replaceAll('\t', '    ').matchAll(/[^\n]{1,2000}\n?|\n/gu)) {
      if (pageCount >= limits.drawnPages) return note(restLeftOut);
      pdf.text(piece);
    }
    if (text.length >= limits.characters) note(restLeftOut);
  });

export async function concatenatePdfs(parts: Uint8Array[]) {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const joined = await PDFDocument.create();
  for (const part of parts) {
    // A PDF that only restricts editing is encrypted with the empty password.
    const source = await PDFDocument.load(part, { password: '' });
    for (const page of await joined.copyPages(source, source.getPageIndices())) joined.addPage(page);
  }
  return Buffer.from(await joined.save());
}
