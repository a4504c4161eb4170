import type { Occurrence } from '@pabal/contract/schedule';
import dayjs from 'dayjs';

export const toDay = (moment: dayjs.ConfigType) => dayjs(moment).format('YYYY-MM-DD');

/** The whole weeks, Sunday first, that cover a day's month. */
export function monthAround(day: string) {
  const first = dayjs(day).startOf('month').day(0);
  const last = dayjs(day).endOf('month').day(6);
  const weeks = Array.from({ length: Math.round(last.diff(first, 'week', true)) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => toDay(first.add(week * 7 + weekday, 'day'))),
  );
  return { first: toDay(first), last: toDay(last), weeks };
}

/** A timed event is on the days of the device's clock, as its times are. An all-day event keeps its own. */
export function daysOf({ allDay, firstDay, lastDay, start, end }: Occurrence) {
  if (allDay) return { first: firstDay, last: lastDay };
  return { first: toDay(start), last: toDay(start === end ? end : Date.parse(end) - 1) };
}

export function eventsOn(day: string, events: Occurrence[]) {
  return events.filter((event) => {
    const { first, last } = daysOf(event);
    return first <= day && day <= last;
  });
}

/** Repeats share their event's id. */
export const keyOf = ({ id, start }: Occurrence) => `${id} ${start}`;
