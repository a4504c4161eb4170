import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

export const DEFAULT_TIME_ZONE = 'Asia/Seoul';
const DAY_FORMAT = 'YYYY-MM-DD';

// Making a formatter costs far more than using one.
const formatters: Record<string, Intl.DateTimeFormat> = {};

/** The calendar day that an instant falls on in a time zone. */
export function dayOf(instant: Date | string, timeZone: string) {
  formatters[timeZone] ??= new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = formatters[timeZone].format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export const addDays = (day: string, count: number) => dayjs.utc(day).add(count, 'day').format(DAY_FORMAT);

export const startOfDay = (day: string, timeZone: string) => dayjs.tz(day, timeZone).toDate();

/** The last millisecond of a day. */
export const endOfDay = (day: string, timeZone: string) =>
  new Date(startOfDay(addDays(day, 1), timeZone).getTime() - 1);
