import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { day } from '@pabal/contract/core/fields';
import type { documentsApi } from '@pabal/contract/documents';
import { fold, wordsOf } from '@pabal/contract/documents/matching';
import { eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Staff } from '../../core/actor';
import type { Context } from '../../core/context';
import { prepared } from '../../core/db/database';
import { decodeCursor, encodeCursor } from '../../core/db/keyset';
import { files } from '../../files/tables';
import { standingOf } from '../read';
import { documents, documentVersions } from '../tables';
import { isLatestVersion, textStateOf } from '../version-store';
import { findNewest, searching } from './find';
import { inContents, inDetails, inTags } from './lookups';
import { snippetsFor } from './snippets';
import { detailsIndex } from './tables';

const TAGGED_DOCUMENTS_READ = 300;
const MAX_SUGGESTIONS = 12;

const cursorShape = z.object({ isInContents: z.boolean(), date: day, serial: z.int() });

const rowsInOrder = prepared((db) => {
  const ids = sql`${sql.placeholder('ids')}::uuid[]`;
  const { id, orgId, docNumber, createdAt, audience, voidedAt, transferId, senderName, senderNumber } =
    documents;
  const { version, title, type, tags, date, fileId } = documentVersions;
  return db
    .select({
      ...{ id, orgId, docNumber, createdAt, audience, voidedAt, transferId, senderName, senderNumber },
      ...{ version, title, type, tags, date, fileId },
      fileName: files.name,
      textState: textStateOf(detailsIndex.outcome),
    })
    .from(documents)
    .innerJoin(documentVersions, isLatestVersion)
    .innerJoin(files, eq(files.id, fileId))
    .innerJoin(detailsIndex, eq(detailsIndex.documentId, id))
    .where(sql`${id} = any(${ids})`)
    .orderBy(sql`array_position(${ids}, ${id})`)
    .prepare('document_rows');
});

export function searchDocuments(
  ctx: Context,
  actor: Staff,
  input: ParsedInputOf<typeof documentsApi.search>,
) {
  const { q, cursor, limit, ...filters } = input;
  const words = wordsOf(q);
  const after = cursor ? decodeCursor(cursor, cursorShape) : undefined;

  return searching(ctx, async (ctx) => {
    const byDetails = after?.isInContents
      ? []
      : await findNewest(ctx, inDetails(actor, words, filters), limit + 1, after);
    const room = limit + 1 - byDetails.length;
    const byContents =
      words.length > 0 && room > 0
        ? await findNewest(
            ctx,
            inContents(actor, words, filters),
            room,
            after?.isInContents ? after : undefined,
          )
        : [];

    const found = [...byDetails, ...byContents];
    const ids = found.slice(0, limit).map(({ id }) => id);
    const rows = await rowsInOrder(ctx.db).execute({ ids });
    const snippets = await snippetsFor(ctx, ids.slice(byDetails.length), words);
    const last = found.length > limit ? found[limit - 1] : undefined;
    return {
      items: rows.map((row) => ({ ...row, ...standingOf(row), snippet: snippets.get(row.id) ?? null })),
      nextCursor: last
        ? encodeCursor({ isInContents: byDetails.length < limit, date: last.date, serial: last.serial })
        : null,
    };
  });
}

/** The tags that hold what was typed, the most used of late first. */
export async function suggestTags(ctx: Context, actor: Staff, { q }: { q: string }) {
  const words = wordsOf(q);
  const found = await searching(ctx, (ctx) => findNewest(ctx, inTags(actor, words), TAGGED_DOCUMENTS_READ));
  const uses = new Map<string, number>();
  for (const tag of found.flatMap(({ tags }) => tags)) uses.set(tag, (uses.get(tag) ?? 0) + 1);
  return {
    items: [...uses]
      .filter(([tag]) => words.every((word) => fold(tag).includes(word)))
      .sort(([, a], [, b]) => b - a)
      .slice(0, MAX_SUGGESTIONS)
      .map(([tag]) => tag),
  };
}
