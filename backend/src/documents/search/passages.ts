import { fold, MAX_WORD_LENGTH } from '@pabal/contract/documents/matching';

export const PASSAGE_LENGTH = 1000;

const passage = new RegExp(`.{1,${PASSAGE_LENGTH}}`, 'gsu');
// Room for the longest word with a space after every letter.
const runOnOf = new RegExp(`^.{0,${2 * MAX_WORD_LENGTH}}`, 'su');

export function splitIntoPassages(fullText: string) {
  const texts = fullText.replace(/\s{2,}/g, (gap) => (gap.includes('\n') ? '\n' : ' ')).match(passage) ?? [];
  return texts.map((text, position) => {
    const runOn = texts[position + 1]?.match(runOnOf)?.[0] ?? '';
    return { position, text, runOn, folded: fold(text + runOn) };
  });
}
