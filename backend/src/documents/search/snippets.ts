import { fold, unfoldedLength } from '@pabal/contract/documents/matching';
import { sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/columns';
import { entry } from './steps';
import { contentsIndex, passages } from './tables';

// The match comes early, because a phone shows two short lines.
const CHARACTERS_BEFORE = 20;
const SNIPPET_LENGTH = 120;

function cutAround(text: string, word: string) {
  const match = unfoldedLength(text, fold(text).indexOf(word));
  const earliest = Math.max(0, match - CHARACTERS_BEFORE);
  const start = earliest > 0 ? earliest + text.slice(earliest, match).search(/\s/) + 1 : 0;
  const end = start + SNIPPET_LENGTH;
  const excerpt = text
    .slice(start, end)
    .replace(/\p{Cs}/gu, '')
    .replace(/\s/g, ' ')
    .trim();
  return `${start > 0 ? '…' : ''}${excerpt}${end < text.length ? '…' : ''}`;
}

/** By document id, the text around the first word that only its files hold. */
export async function snippetsFor(ctx: Context, documentIds: string[], words: string[]) {
  if (documentIds.length === 0) return new Map<string, string>();
  const { rows } = await ctx.db.execute<{ id: string; word: string; text: string }>(sql`
    select ${entry.documentId} as id, word, text
    from ${contentsIndex} entry,
      lateral (
        select word from unnest(${sql.param(words)}::text[]) word
        where strpos(${entry.details}, word) = 0 limit 1) wanted,
      lateral (
        select text from unnest(${entry.blobIds}) blob, lateral (
          select ${passages.text} || ${passages.runOn} as text from ${passages}
          where ${passages.blobId} = blob and strpos(${passages.folded}, word) > 0
          order by ${passages.position} limit 1) earliest
        limit 1) passage
    where ${isAnyOf(entry.documentId, documentIds)}`);
  return new Map(rows.map(({ id, text, word }) => [id, cutAround(text, word)]));
}
