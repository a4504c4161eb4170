import * as z from 'zod';
import { rule } from '../core/fields';

const MIN_ENTRY_HOURS = 0.25;
export const MAX_DAY_HOURS = 24;

export const tooManyHours = {
  en: 'A day’s total cannot be more than 24 hours',
  ko: '하루 업무 시간 합계는 24시간을 넘을 수 없습니다',
};

type Typed = number | string;

/** Reads `1.5`, `1,5` or `.5` as whole hundredths, so that sums are exact. Anything else counts as none. */
function hundredthsOf(typed: Typed) {
  const decimal = String(typed).normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?|\d*\.\d{1,2})$/.test(decimal) ? Math.round(Number(decimal) * 100) : 0;
}

const readHours = (typed: Typed) => hundredthsOf(typed) / 100;

export const totalHours = (entries: { hours: Typed }[]) =>
  entries.reduce((sum, entry) => sum + hundredthsOf(entry.hours), 0) / 100;

export const hours = z
  .union([z.number(), z.string().max(20)])
  .refine(
    (typed) => readHours(typed) >= MIN_ENTRY_HOURS && readHours(typed) <= MAX_DAY_HOURS,
    rule({
      en: 'Enter 0.25 to 24 hours, with two decimals at most',
      ko: '0.25~24시간 사이로, 소수 둘째 자리까지 입력해 주세요',
    }),
  )
  .transform(readHours);
