import { and, arrayContains, arrayOverlaps, eq, gte, lte, not, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { Staff } from '../../core/actor';
import { isReadableBy, readerIdsOf } from '../policy';
import { keysIn } from './keys';
import { entry, type Lookup } from './steps';
import { contentsIndex, detailsIndex, passages } from './tables';

interface Filters {
  type?: string;
  tag?: string;
  from?: string;
  to?: string;
  void?: boolean;
  tagged?: boolean;
}

const holds = (folded: SQLWrapper, word: string) => sql`strpos(${folded}, ${word}) > 0`;

const holdsAll = (folded: SQLWrapper, words: string[]) =>
  and(...words.map((word) => holds(folded, word))) ?? sql`true`;

function hasKeys(actor: Staff, words: string[], { type, tag, void: isVoid, tagged }: Filters) {
  const keys = keysIn(actor.orgId);
  const wanted = words.flatMap((word) => keys.ofWord(word));
  if (type) wanted.push(keys.ofFilter('type', type));
  if (tag) wanted.push(keys.ofFilter('tag', tag));
  if (isVoid) wanted.push(keys.ofFilter('void'));
  if (tagged) wanted.push(keys.ofFilter('tagged'));
  // Nearly every entry has this one, so next to any other it would only cost time.
  if (wanted.length === 0) wanted.push(keys.ofFilter('valid'));
  const readerKeys = readerIdsOf(actor)?.map((id) => keys.ofFilter('reader', id));
  // With a condition for each key, the index skips ahead to where all of them can meet.
  const hasEach = [...new Set(wanted)].map((key) => arrayContains(entry.keys, [key]));
  return and(...hasEach, readerKeys && arrayOverlaps(entry.keys, readerKeys));
}

function filtered(actor: Staff, words: string[], filters: Filters) {
  const { type, tag, from, to, void: isVoid = false, tagged } = filters;
  return {
    stretch: and(
      eq(entry.orgId, actor.orgId),
      from ? gte(entry.date, from) : undefined,
      to ? lte(entry.date, to) : undefined,
    ),
    hasKeys: hasKeys(actor, words, filters),
    matches: and(
      isReadableBy(actor, entry),
      eq(entry.isVoid, isVoid),
      type ? eq(entry.type, type) : undefined,
      tag ? sql`${tag} = any(${entry.tags})` : undefined,
      tagged ? sql`cardinality(${entry.tags}) > 0` : undefined,
    ),
  };
}

/** Documents with every word in the title, the numbers, the sender or the tags. */
export function inDetails(actor: Staff, words: string[], filters: Filters): Lookup {
  const { matches, ...rest } = filtered(actor, words, filters);
  return {
    ...rest,
    index: detailsIndex,
    shortWalk: 1000,
    matches: and(holdsAll(entry.details, words), matches),
  };
}

/** The other matches: those that need their files for at least one word. */
export function inContents(actor: Staff, words: string[], filters: Filters): Lookup {
  const { matches, ...rest } = filtered(actor, words, filters);
  const isInFiles = (word: string) =>
    sql`exists (select from ${passages} where ${passages.blobId} = any(${entry.blobIds}) and ${holds(passages.folded, word)})`;
  return {
    ...rest,
    index: contentsIndex,
    shortWalk: 200,
    matches: and(matches, not(sql`(${holdsAll(entry.details, words)})`)),
    matchesAtCost: and(...words.map((word) => or(holds(entry.details, word), isInFiles(word)))),
  };
}

export function inTags(actor: Staff, words: string[]): Lookup {
  const lookup = inDetails(actor, words, { tagged: true });
  return { ...lookup, matches: and(lookup.matches, holdsAll(entry.foldedTags, words)) };
}
