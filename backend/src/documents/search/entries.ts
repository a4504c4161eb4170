import { fold, initialsOf } from '@pabal/contract/documents/matching';
import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/columns';
import { one } from '../../core/db/database';
import type { DocumentRow } from '../policy';
import { filesOf, loadVersion, type Version } from '../version-store';
import { keysIn, monthKey } from './keys';
import { contentsIndex, detailsIndex, passages, type SearchIndex } from './tables';

type Indexed = Pick<DocumentRow, 'id' | 'orgId' | 'serial' | 'docNumber' | 'audience'> & Partial<DocumentRow>;

/** What both indexes know about a document without reading its files. */
export function detailsEntry(
  document: Indexed,
  { title, type, tags, date }: Pick<Version, 'title' | 'type' | 'tags' | 'date'>,
) {
  const { id, orgId, serial, audience, docNumber, senderNumber, senderName, voidedAt } = document;
  const fields = [title, docNumber, senderNumber ?? '', senderName ?? ''].map(fold);
  const foldedTags = tags.map(fold);
  const lines = [...new Set([...fields, ...foldedTags, initialsOf(one(fields))])].filter(Boolean);
  const keys = keysIn(orgId);
  const filterKeys = [
    monthKey(date),
    keys.ofFilter(voidedAt ? 'void' : 'valid'),
    keys.ofFilter('type', type),
    ...audience.map((readerId) => keys.ofFilter('reader', readerId)),
    ...tags.flatMap((tag) => [keys.ofFilter('tag', tag), keys.ofFilter('tagged')]),
  ];
  return {
    documentId: id,
    orgId,
    serial,
    date,
    isVoid: Boolean(voidedAt),
    audience,
    details: lines.join('\n'),
    type,
    tags,
    foldedTags: foldedTags.join('\n'),
    blobIds: [],
    keys: keys.ofTexts(lines, filterKeys),
  };
}

type Entry = SearchIndex['$inferInsert'];

export const contentsEntry = (details: Entry, blobIds: string[], read: { folded: string }[]) => ({
  ...details,
  blobIds,
  keys: keysIn(details.orgId).ofTexts(
    read.map((passage) => passage.folded),
    details.keys,
  ),
});

const put = (ctx: Context, index: SearchIndex, entry: Entry) =>
  ctx.db.insert(index).values(entry).onConflictDoUpdate({ target: index.documentId, set: entry });

/**
 * Files a document's current version under its details and whatever text has been read. Call it with the
 * document locked. Says whether any file is still unread.
 */
export async function writeEntries(ctx: Context, document: DocumentRow) {
  const version = await loadVersion(ctx, document.id, document.latestVersion);
  const isWaiting = filesOf(version).some((file) => file.textState === 'pending');
  const { textState } = version.file;
  const entry = {
    ...detailsEntry(document, version),
    outcome: isWaiting || textState === 'pending' ? null : textState,
  };
  await put(ctx, detailsIndex, entry);

  const blobIds = filesOf(version)
    .filter((file) => file.textState === 'ready')
    .map((file) => file.blobId);
  if (blobIds.length === 0) {
    await ctx.db.delete(contentsIndex).where(eq(contentsIndex.documentId, document.id));
  } else {
    const read = await ctx.db
      .select({ folded: passages.folded })
      .from(passages)
      .where(isAnyOf(passages.blobId, blobIds));
    await put(ctx, contentsIndex, contentsEntry(entry, blobIds, read));
  }
  return { isWaiting };
}
