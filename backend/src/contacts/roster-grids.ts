import { buffer } from 'node:stream/consumers';
import { contactErrors, MAX_ROSTER_BYTES } from '@pabal/contract/contacts';
import chardet from 'chardet';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { refuseUnless } from '../core/refusal';
import { openFile } from '../files/service';

/** The text cut at each delimiter in turn. The right one is the one that yields a header. */
function* textGrids(text: string) {
  for (const delimiter of ['\t', ',', ';'])
    yield parse(text, { delimiter, relaxQuotes: true, relaxColumnCount: true });
}

export async function gridsOf(ctx: Context, actor: Staff, source: { text?: string; fileId?: string }) {
  if (!source.fileId) return textGrids(source.text ?? '');
  const { file, recordRead } = await openFile(ctx, actor, { id: source.fileId }, 'download');
  refuseUnless(file.size <= MAX_ROSTER_BYTES, contactErrors.rosterTooLarge);
  await recordRead();
  const bytes = await buffer(await ctx.storage.read(file.blobId));
  return textGrids(iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8'));
}
