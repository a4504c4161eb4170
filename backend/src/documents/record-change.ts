import type { Context } from '../core/context';
import { enqueue } from '../core/jobs';
import { announce } from './announce';
import type { DocumentRow } from './policy';
import { writeEntries } from './search/entries';
import { indexContents } from './search/indexing';

/** Ends each transaction that changes a document, so that search and screens never lag behind it. */
export async function recordChange(ctx: Context, document: DocumentRow) {
  const { isWaiting } = await writeEntries(ctx, document);
  if (isWaiting) await enqueue(ctx, indexContents, [{ documentId: document.id }]);
  await announce(ctx, document);
}
