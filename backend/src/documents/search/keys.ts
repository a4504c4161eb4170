/*
 * The index holds 32-bit hashes of every character, every adjacent pair, every three ASCII characters (pairs of
 * digits or Latin letters are too common to narrow anything), and of each filter value. Keys only find
 * candidates, which are then checked exactly, so a collision costs time and never a wrong answer.
 */

const FNV_START = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const LAST_ASCII = 0x7f;

function hash(seed: number, text: string, start = 0, end = text.length) {
  let key = seed;
  for (let at = start; at < end; at++) key = Math.imul(key ^ text.charCodeAt(at), FNV_PRIME);
  return key;
}

function longestGramEnd(text: string, start: number) {
  if (start + 2 >= text.length) return text.length;
  const isAscii =
    (text.charCodeAt(start) | text.charCodeAt(start + 1) | text.charCodeAt(start + 2)) <= LAST_ASCII;
  return start + (isAscii ? 3 : 2);
}

/** Each organization has keys of its own, so that no search reads through what others have archived. */
export function keysIn(orgId: string) {
  const seed = hash(FNV_START, orgId);
  return {
    /** The keys under which folded texts are filed, added to those that an entry already has. */
    ofTexts(texts: string[], others: number[]) {
      const keys = new Set(others);
      for (const text of texts)
        for (let start = 0; start < text.length; start++)
          for (let end = longestGramEnd(text, start); end > start; end--)
            keys.add(hash(seed, text, start, end));
      return [...keys];
    },

    /** The rarest keys that any text holding this folded word has. */
    ofWord(word: string) {
      const keys = [];
      for (let start = 0, end = 0; end < word.length; start++) {
        end = longestGramEnd(word, start);
        keys.push(hash(seed, word, start, end));
      }
      return keys;
    },

    ofFilter: (filter: 'reader' | 'type' | 'tag' | 'tagged' | 'void' | 'valid', value = '') =>
      hash(hash(seed, filter), value),
  };
}

/** Not a hash, because the database works it out too: 202701 for any day of January 2027. */
export const monthKey = (day: string) => Number(day.slice(0, 7).replace('-', ''));
