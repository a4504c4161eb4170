import { isPicture } from '@pabal/contract/previews';
import { fileTypeFromBuffer } from 'file-type';
import { Unreadable, type OpenDocument } from '../open-document';

const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_SIGNATURE = '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1';
const EARLY_HWP = /^HWP Document File V3|^[^<]{0,3}<\?xml[^]*<HWPML/;
const PLAIN_TEXT_NAME = /\.(txt|csv|tsv|md|log)$/i;
const READABLE_NAME = /\.(pdf|hwpx?|docx|xlsx|pptx|jpe?g|png|gif|webp|tiff?|heic)$/i;

/** Goes by content; only plain text, which has no signature, goes by name. Each library loads on first use. */
export async function openByContent(content: Buffer, name: string): Promise<OpenDocument> {
  const head = content.toString('latin1', 0, 1024);
  if (head.startsWith(ZIP_SIGNATURE)) return (await import('./zipped')).openZipped(content);
  if (head.startsWith(COMPOUND_SIGNATURE)) return (await import('./compound')).openCompound(content);
  if (EARLY_HWP.test(head)) return (await import('./hwp-pages')).openWithLayout(content);

  const type = await fileTypeFromBuffer(content).catch(() => undefined);
  // A signature can be as short as "GIF", but no picture is all letters.
  if (type && isPicture(type) && head.includes('\0'))
    return (await import('./picture')).openPicture(content, type.mime);
  if (type?.ext !== 'pdf' && PLAIN_TEXT_NAME.test(name))
    return (await import('./plain-text')).openPlainText(content);
  // Some servers put a few stray bytes before a PDF, and every viewer allows it.
  if (head.includes('%PDF-')) return (await import('./pdf')).openPdf(content);

  throw new Unreadable(!type && READABLE_NAME.test(name) ? 'damaged' : 'unsupported');
}
