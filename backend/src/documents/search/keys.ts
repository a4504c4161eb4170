/*
 * The index holds 32-bit hashes of every character, every adjacent pair, every three ASCII characters (pairs of
 * digits or Latin letters are too common to narrow anything), and of each filter value. Keys only find
 * candidates, which are then checked exactly, so a collision costs time and never a wrong answer.
 */

const FNV_START = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const LAST_ASCII = 0x7f;

function hash(text: string, start = 0, end = text.length) {
  let key = FNV_START;
  for (let at = start; at < end; at++) key = Math.imul(key ^ text.charCodeAt(at), FNV_PRIME);
  return key;
}

function longestGramEnd(text: string, start: number) {
  const isAscii =
    (text.charCodeAt(start) | text.charCodeAt(start + 1) | text.charCodeAt(start + 2)) <= LAST_ASCII;
  return Math.min(start + (isAscii ? 3 : 2), text.length);
}

/** The keys under which folded texts are filed. */
export function textKeys(texts: string[]) {
  const keys = new Set<number>();
  for (const text of texts)
    for (let start = 0; start < text.length; start++)
      for (let end = longestGramEnd(text, start); end > start; end--) keys.add(hash(text, start, end));
  return [...keys];
}

/** The rarest keys that any text holding this folded word has. */
export function wordKeys(word: string) {
  const keys = [];
  for (let start = 0, end = 0; end < word.length; start++) {
    end = longestGramEnd(word, start);
    keys.push(hash(word, start, end));
  }
  return keys;
}

export const filterKey = (filter: 'org' | 'reader' | 'type' | 'tag' | 'tagged' | 'void', value = '') =>
  hash(`${filter} ${value}`);
