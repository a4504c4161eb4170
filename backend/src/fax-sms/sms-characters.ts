import iconv from 'iconv-lite';

const graphemes = new Intl.Segmenter();

const survivesEncoding = (text: string) => iconv.decode(iconv.encode(text, 'euc-kr'), 'euc-kr') === text;

/** The characters that the Korean encoding would turn into question marks. */
export const unsupportedCharacters = (text: string) =>
  [...new Set(Array.from(graphemes.segment(text), ({ segment }) => segment))].filter(
    (character) => !survivesEncoding(character),
  );
