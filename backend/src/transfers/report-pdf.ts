import { setImmediate } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import { drawPdf } from '../core/pdf';
import type { Report } from './report';

const LINES_PER_TURN = 20;
const defaultStyle = { border: 0.5, borderColor: '#B8B8C0', padding: 4 };
const heading = (text: string) => ({ text, backgroundColor: '#EEEEF2' });

function numberPages(pdf: PDFKit.PDFDocument, label: string) {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index);
    // Without `lineBreak: false`, text in the margin would start another page.
    pdf.text(`${label} · ${index + 1} / ${count}`, pdf.page.margins.left, pdf.page.height - 40, {
      lineBreak: false,
    });
  }
}

export const drawReport = ({ words, fileStem, facts, lines }: Report) =>
  drawPdf(
    async (pdf) => {
      pdf.font('bold').fontSize(20).text(words.report, { align: 'center' }).moveDown(0.6);
      pdf.font('regular').fontSize(9);
      pdf.table({
        defaultStyle,
        columnStyles: [72, '*'],
        data: facts.map(({ label, value }) => [heading(label), value]),
      });
      pdf.moveDown().text(words.method).moveDown();

      const table = pdf.table({ defaultStyle, columnStyles: [32, '*', 66, 84, 98] });
      table.row(['', words.recipient, words.state, words.who, words.when].map(heading));
      for (const batch of chunk([...lines.entries()], LINES_PER_TURN)) {
        for (const [index, { name, email, state, who, when }] of batch)
          table.row([
            String(index + 1),
            email && email !== name ? `${name}\n${email}` : name,
            state,
            who,
            when,
          ]);
        // Laying out a thousand lines in one go would hold up every other request.
        await setImmediate();
      }
      table.end();
      numberPages(pdf, `${fileStem} ${words.report}`);
    },
    { bufferPages: true, info: { Title: words.report } },
  );
