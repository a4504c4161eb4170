import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

export const fontFile = (weight: string) =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/noto-sans-kr/${weight}/NotoSansKR_${weight}.ttf`,
  );

/** Draws an A4 PDF. Its fonts `regular` and `bold` cover Hangul and Hanja. */
export async function drawPdf(
  draw: (pdf: PDFKit.PDFDocument) => unknown,
  options: PDFKit.PDFDocumentOptions = {},
) {
  // Loaded on first use, because most servers rarely write a PDF.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({ size: 'A4', margin: 56, ...options });
  pdf
    .registerFont('regular', fontFile('400Regular'))
    .registerFont('bold', fontFile('700Bold'))
    .font('regular');
  await draw(pdf);
  pdf.end();
  return buffer(pdf);
}
