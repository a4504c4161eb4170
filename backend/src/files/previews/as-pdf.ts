import type { Language } from '@pabal/contract/core/language';
import { previewErrors } from '@pabal/contract/previews';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { askReader, askReaderToJoin, type ReadableFile } from '../readers/ask-reader';
import type { Outcome } from '../readers/messages';

/** What a reader made, or a refusal that says why it could not. */
export function valueOf<Value>(outcome: Outcome<Value>) {
  if (outcome.reason) throw new Refusal(previewErrors[outcome.reason]);
  return outcome.value;
}

export async function printout(ctx: Context, file: ReadableFile, language: Language) {
  const pages = await askReader(ctx, file, 'pagesAsPdf');
  if (!pages.reason) return pages;
  const text = await askReader(ctx, file, 'textAsPdf', file.name, language);
  return text.reason === 'unsupported' ? pages : text;
}

/** A file's pages; or else its text, marked as text only; or undefined when neither can be read. */
export const renderAsPdf = async (ctx: Context, file: ReadableFile, { language }: { language: Language }) =>
  (await printout(ctx, file, language)).value;

/** Refuses with 422 when a part cannot be read. */
export const joinPdfs = async (parts: Uint8Array[]) => valueOf(await askReaderToJoin(parts));
