import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { cleanText, rule } from './core/fields';

// The apostrophe is how a spreadsheet keeps a leading zero.
const PUNCTUATION = /^'|[\s().\p{Pd}\p{Cf}]/gu;
const SEPARATORS = /[,;/\t\r\n]/;

// The library takes each of these for somebody else's number.
const MOBILE_WITH_A_DIGIT_MISSING = /^\+8210\d{7}$/;
const LAST_GROUP_CUT_SHORT = /\D\d{1,3}$/;
const WITHOUT_AREA_CODE = /^[2-9]\d{0,7}$/;

/** A typed or pasted number in E.164, or undefined when it is not one. Without a country code it is Korean. */
export function toE164(typed: string): string | undefined {
  const written = typed.normalize('NFKC').trim();
  const dialled = written.replace(PUNCTUATION, '');
  if (!/^\+?\d{7,20}$/.test(dialled) || WITHOUT_AREA_CODE.test(dialled)) return undefined;

  const parsed = parsePhoneNumberFromString(dialled, 'KR');
  if (!parsed?.isValid() || MOBILE_WITH_A_DIGIT_MISSING.test(parsed.number)) return undefined;
  return parsed.country === 'KR' && LAST_GROUP_CUT_SHORT.test(written) ? undefined : parsed.number;
}

/** What a field says when `toE164` refuses it. */
export const oneWholeNumber = rule({
  en: 'Enter one whole number, with its area code',
  ko: '지역번호를 포함한 전체 번호 하나를 입력해 주세요',
});

/** An E.164 number as people write it: `010-2345-6789` in Korea, and with its country code elsewhere. */
export function formatPhoneNumber(e164: string) {
  const parsed = parsePhoneNumberFromString(e164);
  if (!parsed) return e164;
  return parsed.country === 'KR' ? parsed.formatNational() : parsed.formatInternational();
}

/** A space is part of a number, unless there are whole numbers on both sides of it. */
function splitAtSpaces(entry: string) {
  const words = entry.split(/ +/);
  return words.length > 1 && words.every(toE164) ? words : [entry];
}

/** Reads pasted text: the distinct numbers in order, the entries that are not numbers, and the count of repeats. */
export function parseNumberList(pasted: string) {
  const numbers = new Set<string>();
  const invalid: string[] = [];
  const entries = cleanText(pasted)
    .normalize('NFKC')
    .split(SEPARATORS)
    .map((entry) => entry.trim())
    .filter(Boolean)
    .flatMap(splitAtSpaces);

  for (const entry of entries) {
    const number = toE164(entry);
    if (number) numbers.add(number);
    else invalid.push(entry);
  }
  return { numbers: [...numbers], invalid, duplicates: entries.length - invalid.length - numbers.size };
}
