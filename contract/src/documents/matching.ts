/** A longer word is looked up in pieces of this many characters. */
export const MAX_WORD_LENGTH = 50;

// A Korean keyboard joins these pairs of initials into one letter as they are typed.
const JOINED_INITIALS: Record<string, string> = {
  ㄳ: 'ㄱㅅ',
  ㄵ: 'ㄴㅈ',
  ㄶ: 'ㄴㅎ',
  ㄺ: 'ㄹㄱ',
  ㄻ: 'ㄹㅁ',
  ㄼ: 'ㄹㅂ',
  ㄽ: 'ㄹㅅ',
  ㄾ: 'ㄹㅌ',
  ㄿ: 'ㄹㅍ',
  ㅀ: 'ㄹㅎ',
  ㅄ: 'ㅂㅅ',
};

/** Text as search compares it: spacing, letter case and Unicode form make no difference. */
export const fold = (text: string) =>
  text
    .replace(/[ㄳ-ㅄ]/g, (letter) => JOINED_INITIALS[letter] ?? letter)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}]+/gu, '');

/** Folded text with each Hangul syllable cut down to its initial consonant. */
export const initialsOf = (folded: string) =>
  folded.replace(/[가-힣]/g, (syllable) => syllable.normalize('NFD').charAt(0));

// Rows show a tag as `#금형`. Before a number, the sign is taken literally.
const TAG_SIGN = /^#(?=\p{L})/u;
const wordPiece = new RegExp(`.{1,${MAX_WORD_LENGTH}}`, 'gu');

/** The folded words of a query. A document matches when it holds every one. */
export const wordsOf = (query = '') => [
  ...new Set(query.split(/\s+/).flatMap((word) => fold(word).replace(TAG_SIGN, '').match(wordPiece) ?? [])),
];

/** The length of the shortest start of `text` that folds to at least `foldedLength`. */
export function unfoldedLength(text: string, foldedLength: number) {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (fold(text.slice(0, middle)).length < foldedLength) low = middle + 1;
    else high = middle;
  }
  return low;
}

function matchedPlaces(spellings: string[], words: string[]) {
  const places = new Set<number>();
  for (const spelling of spellings)
    for (const word of words)
      for (let at = spelling.indexOf(word); at >= 0; at = spelling.indexOf(word, at + 1))
        for (let offset = 0; offset < word.length; offset++) places.add(at + offset);
  return places;
}

/** Cuts a short text into the runs that the words match and the runs between them. */
export function markMatches(text: string, words: string[], { byInitials = false } = {}) {
  const folded = fold(text);
  const places = matchedPlaces(byInitials ? [folded, initialsOf(folded)] : [folded], words);
  if (places.size === 0) return [{ text, isMatch: false }];

  const runs: { text: string; isMatch: boolean }[] = [];
  let place = 0;
  for (const character of text) {
    const { length } = fold(character);
    // A space counts only in the middle of a match.
    const isMatch = places.has(place) && (length > 0 || places.has(place - 1));
    const last = runs.at(-1);
    if (last?.isMatch === isMatch) last.text += character;
    else runs.push({ text: character, isMatch });
    place += length;
  }
  return runs;
}
