import { drawPdf } from '@pabal/backend/core/pdf';

/** A one-column business paper as a PDF. */
export const paperPdf = (title: string, paragraphs: string[], signedBy = '') =>
  drawPdf((pdf) => {
    pdf.font('bold').fontSize(22).text(title, { align: 'center' }).moveDown(0.5);
    pdf
      .moveTo(56, pdf.y)
      .lineTo(pdf.page.width - 56, pdf.y)
      .stroke()
      .moveDown(0.8);
    pdf.font('regular').fontSize(12);
    for (const paragraph of paragraphs) pdf.text(paragraph, { lineGap: 3 }).moveDown(0.7);
    pdf.moveDown(2).font('bold').fontSize(16).text(signedBy, { align: 'center' });
  });
