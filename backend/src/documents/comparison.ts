import type { TextComparison, TextRun } from '@pabal/contract/documents/records';
import { diffArrays } from 'diff';
import { eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { findDocument } from './read';
import { PASSAGE_LENGTH } from './search/passages';
import { passages } from './search/tables';
import { loadVersion } from './version-store';

const MAX_PASSAGES = 300_000 / PASSAGE_LENGTH;
const TIME_LIMIT_MS = 250;
const MAX_PLACES = 200;
const CONTEXT_WORDS = 10;

/** Each word with the space or line break after it. Undefined when the text is too long to compare. */
async function wordsIn(ctx: Context, blobId: string) {
  const rows = await ctx.db
    .select({ text: passages.text })
    .from(passages)
    .where(eq(passages.blobId, blobId))
    .orderBy(passages.position)
    .limit(MAX_PASSAGES + 1);
  const text = rows.map((row) => row.text).join('');
  return rows.length > MAX_PASSAGES ? undefined : (`${text} `.match(/\S+\s/g) ?? []);
}

// Line breaks are not compared: one added word moves every later break of a PDF's paragraph.
function diffWords(before: string[], after: string[]) {
  const bare = (words: string[]) => words.map((word) => word.trimEnd());
  const next = { before: 0, after: 0 };
  return diffArrays(bare(before), bare(after), { timeout: TIME_LIMIT_MS })?.map(
    ({ added, removed, count }) => {
      const words = removed
        ? before.slice(next.before, next.before + count)
        : after.slice(next.after, next.after + count);
      if (!added) next.before += count;
      if (!removed) next.after += count;
      const kind: TextRun['kind'] = added ? 'added' : removed ? 'removed' : 'same';
      return { kind, words };
    },
  );
}

/** Changes that lie close together make one place. The unchanged text between places is left out. */
function groupIntoPlaces(runs: NonNullable<ReturnType<typeof diffWords>>) {
  let place: TextRun[] = [];
  const places = [place];
  for (const { kind, words } of runs) {
    if (kind !== 'same' || words.length <= 2 * CONTEXT_WORDS) {
      place.push({ kind, text: words.join('') });
    } else {
      place.push({ kind, text: `${words.slice(0, CONTEXT_WORDS).join('').trimEnd()} …` });
      place = [{ kind, text: `… ${words.slice(-CONTEXT_WORDS).join('')}` }];
      places.push(place);
    }
  }
  return places.filter((runs) => runs.some(({ kind }) => kind !== 'same'));
}

const without = (state: TextComparison['state']) => ({ state, places: [], omitted: 0 });

export async function compareVersions(
  ctx: Context,
  actor: Staff,
  { id, from, to }: { id: string; from: number; to: number },
): Promise<TextComparison> {
  await findDocument(ctx, actor, id);
  const { file: older } = await loadVersion(ctx, id, from);
  const { file: newer } = await loadVersion(ctx, id, to);
  if (older.sha256 === newer.sha256) return without('compared');

  const states = [older.textState, newer.textState];
  if (states.includes('pending')) return without('pending');
  if (states.some((state) => state !== 'ready')) return without('noText');

  const before = await wordsIn(ctx, older.blobId);
  const after = await wordsIn(ctx, newer.blobId);
  const runs = before && after && diffWords(before, after);
  if (!runs) return without('tooLarge');

  const places = groupIntoPlaces(runs);
  return {
    state: 'compared',
    places: places.slice(0, MAX_PLACES),
    omitted: Math.max(0, places.length - MAX_PLACES),
  };
}
