import path from 'node:path';
import { dayOf } from '@pabal/contract/core/days';
import { faxSmsErrors, MAX_FAX_BYTES } from '@pabal/contract/fax-sms';
import { formatPhoneNumber } from '@pabal/contract/phone-numbers';
import { previewErrors } from '@pabal/contract/previews';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { drawPdf } from '../core/pdf';
import { fieldRefusal } from '../core/refusal';
import { joinPdfs } from '../files/previews/as-pdf';
import { askReader } from '../files/readers/ask-reader';
import { openFile, storeAsUpload } from '../files/service';

const words = {
  en: { title: 'Fax', from: 'From', number: 'Fax', date: 'Date' },
  ko: { title: '팩스', from: '보내는 곳', number: '팩스 번호', date: '보낸 날짜' },
};

const unfaxable = { ...previewErrors, unsupported: faxSmsErrors.notFaxable };

function coverPage(ctx: Context, actor: Staff, fromNumber: string, note: string) {
  const { title, from, number, date } = words[actor.language];
  return drawPdf((pdf) => {
    const { width, margins } = pdf.page;
    pdf.font('bold').fontSize(32).text(title).moveDown(0.5);
    pdf.font('regular').fontSize(13).lineGap(4);
    pdf.text(`${from}: ${actor.orgName} · ${actor.name}`);
    pdf.text(`${number}: ${formatPhoneNumber(fromNumber)}`);
    pdf.text(`${date}: ${dayOf(ctx.clock.now(), actor.timeZone)}`).moveDown();
    pdf
      .moveTo(margins.left, pdf.y)
      .lineTo(width - margins.right, pdf.y)
      .stroke();
    pdf.moveDown().text(note);
  });
}

async function pagesOf(ctx: Context, actor: Staff, id: string) {
  const { file } = await openFile(ctx, actor, { id }, 'download');
  if (file.size > MAX_FAX_BYTES) throw fieldRefusal('fileId', faxSmsErrors.faxTooLarge);
  const pages = await askReader(ctx, file, 'pagesAsPdf');
  if (pages.reason) throw fieldRefusal('fileId', unfaxable[pages.reason]);
  if (pages.value.length > MAX_FAX_BYTES) throw fieldRefusal('fileId', faxSmsErrors.faxTooLarge);
  return { name: path.parse(file.name).name, pdf: pages.value };
}

/** Makes the PDF that every recipient gets, as an upload of the actor's. Call it outside any transaction. */
export async function composeFax(
  ctx: Context,
  actor: Staff,
  { fromNumber, body, fileId }: { fromNumber: string; body: string; fileId?: string },
) {
  const pages = fileId ? await pagesOf(ctx, actor, fileId) : undefined;
  const cover = body ? await coverPage(ctx, actor, fromNumber, body) : undefined;
  const pdf = await joinPdfs([cover, pages?.pdf].filter((part) => part !== undefined));
  return storeAsUpload(ctx, actor, `${pages?.name ?? words[actor.language].title}.pdf`, pdf);
}
