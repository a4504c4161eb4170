import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { day } from '@pabal/contract/core/fields';
import type { documentsApi } from '@pabal/contract/documents';
import { fold, wordsOf } from '@pabal/contract/documents/matching';
import { eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Staff } from '../../core/actor';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/columns';
import { prepared } from '../../core/db/database';
import { decodeCursor, encodeCursor } from '../../core/db/keyset';
import { blobs, files } from '../../files/tables';
import { standingOf } from '../read';
import { documents, documentVersions } from '../tables';
import { isLatestVersion, textStateOf } from '../version-store';
import { findNewest, lookUpRest, searching, walkNewest } from './find';
import { inContents, inDetails, inTags } from './lookups';
import { snippetsFor } from './snippets';
import { detailsIndex } from './tables';

const TAGGED_DOCUMENTS_READ = 300;
const MAX_SUGGESTIONS = 12;

type SearchInput = ParsedInputOf<typeof documentsApi.search>;

const cursorShape = z.object({ isInContents: z.boolean(), date: day, serial: z.int() });

const idsOf = (found: { id: string }[]) => found.map(({ id }) => id);

const rowsInOrder = prepared((db) => {
  // Behind a subquery the planner cannot count the ids, so it plans the joins once and for all.
  const ids = sql`(select ${sql.placeholder('ids')}::uuid[])::uuid[]`;
  const { id, orgId, docNumber, createdAt, audience, voidedAt, transferId, senderName, senderNumber } =
    documents;
  const { version, title, type, tags, date, fileId } = documentVersions;
  return db
    .select({
      ...{ id, orgId, docNumber, createdAt, audience, voidedAt, transferId, senderName, senderNumber },
      ...{ version, title, type, tags, date, fileId },
      fileName: files.name,
      isFromOutside: sql<boolean>`${transferId} is not null or ${blobs.accountId} <> ${orgId}`,
      textState: textStateOf(detailsIndex.outcome),
    })
    .from(documents)
    .innerJoin(documentVersions, isLatestVersion)
    .innerJoin(files, eq(files.id, fileId))
    .innerJoin(blobs, eq(blobs.id, files.blobId))
    .innerJoin(detailsIndex, eq(detailsIndex.documentId, id))
    .where(sql`${id} = any(${ids})`)
    .orderBy(sql`array_position(${ids}, ${id})`)
    .prepare('document_rows');
});

/** One match more than the page holds, if there are that many. */
async function findMatches(
  ctx: Context,
  actor: Staff,
  words: string[],
  { cursor, limit, ...filters }: SearchInput,
) {
  const after = cursor ? decodeCursor(cursor, cursorShape) : undefined;
  const count = limit + 1;
  const details = inDetails(actor, words, filters);
  // Most pages are filled by this walk, which is bounded and so needs no time limit.
  const walked = after?.isInContents ? { matches: [] } : await walkNewest(ctx, details, count, after);
  if (walked.matches.length === count) return { byDetails: walked.matches, byContents: [] };

  return searching(ctx, async (ctx) => {
    const byDetails = await lookUpRest(ctx, details, count, walked);
    const room = count - byDetails.length;
    if (words.length === 0 || room === 0) return { byDetails, byContents: [] };
    const contents = inContents(actor, words, filters);
    return {
      byDetails,
      byContents: await findNewest(ctx, contents, room, after?.isInContents ? after : undefined),
    };
  });
}

export async function searchDocuments(ctx: Context, actor: Staff, input: SearchInput) {
  const { q, limit } = input;
  const words = wordsOf(q);
  const { byDetails, byContents } = await findMatches(ctx, actor, words, input);

  const found = [...byDetails, ...byContents];
  const ids = idsOf(found.slice(0, limit));
  const rows = await rowsInOrder(ctx.db).execute({ ids });
  const snippets = await snippetsFor(ctx, ids.slice(byDetails.length), words);
  const superseded = await ctx.links.corrections.supersededAmong(
    ctx,
    idsOf(rows.filter((row) => row.isFromOutside)),
  );
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    items: rows.map((row) =>
      Object.assign(row, standingOf(row), {
        snippet: snippets.get(row.id) ?? null,
        isSuperseded: superseded.includes(row.id),
      }),
    ),
    nextCursor: last
      ? encodeCursor({ isInContents: byDetails.length < limit, date: last.date, serial: last.serial })
      : null,
  };
}

/** The tags that hold what was typed, the most used of late first. */
export async function suggestTags(ctx: Context, actor: Staff, { q }: { q: string }) {
  const words = wordsOf(q);
  const found = await searching(ctx, (ctx) => findNewest(ctx, inTags(actor, words), TAGGED_DOCUMENTS_READ));
  const tagged = await ctx.db
    .select({ tags: detailsIndex.tags })
    .from(detailsIndex)
    .where(isAnyOf(detailsIndex.documentId, idsOf(found)));
  const uses = new Map<string, number>();
  for (const tag of tagged.flatMap(({ tags }) => tags)) uses.set(tag, (uses.get(tag) ?? 0) + 1);
  return {
    items: [...uses]
      .filter(([tag]) => words.every((word) => fold(tag).includes(word)))
      .sort(([, a], [, b]) => b - a)
      .slice(0, MAX_SUGGESTIONS)
      .map(([tag]) => tag),
  };
}
