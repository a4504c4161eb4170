import type { Context } from '../core/context';
import { announce } from './announce';
import type { DocumentRow } from './policy';
import { writeEntries } from './search/entries';

/** Ends each transaction that changes a document, so that search and screens never lag behind it. */
export async function recordChange(ctx: Context, document: DocumentRow) {
  await writeEntries(ctx, document);
  await announce(ctx, document);
}
