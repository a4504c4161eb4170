import type { Language } from '@pabal/contract/core/language';
import type { Person } from '@pabal/contract/people';
import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import { useLanguage } from '.';

const patterns = {
  en: { date: 'MMM D, YYYY', monthDay: 'MMM D', month: 'MMMM YYYY', weekday: 'ddd, MMM D' },
  ko: { date: 'YYYY. M. D.', monthDay: 'M월 D일', month: 'YYYY년 M월', weekday: 'M월 D일 (ddd)' },
};

function formatsFor(language: Language) {
  const as = (pattern: string) => (value: string) => dayjs(value).locale(language).format(pattern);
  const { date, monthDay, month, weekday } = patterns[language];
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });

  return {
    /** These take a calendar day, which never shifts, or an instant, which shows in the device's time zone. */
    date: as(date),
    month: as(month),
    weekday: as(weekday),
    time: as('HH:mm'),
    dateTime: as(`${date} HH:mm`),
    /** For list rows: this year's instants drop the year, and older ones the time. */
    recent: (value: string) => as(dayjs().isSame(value, 'year') ? `${monthDay} HH:mm` : date)(value),
    number: (value: number) => numbers.format(value),
    bytes(size: number) {
      const power = Math.min(3, Math.floor(Math.log2(size || 1) / 10));
      return `${Number((size / 1024 ** power).toFixed(power > 1 ? 1 : 0))} ${['B', 'KB', 'MB', 'GB'][power]}`;
    },
    person: ({ name, orgName }: Person) => (orgName ? `${name} · ${orgName}` : name),
  };
}

const formats = { en: formatsFor('en'), ko: formatsFor('ko') };

export const useFormat = () => formats[useLanguage()];

/** Joins the parts of a second line, skipping those that are absent. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');
