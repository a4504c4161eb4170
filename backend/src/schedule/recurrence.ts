import { addDays, dayOf, endOfDay } from '@pabal/contract/core/days';
import dayjs from 'dayjs';
import { RRuleTemporal } from 'rrule-temporal';
import type { events } from './tables';

type Timing = Pick<
  typeof events.$inferSelect,
  'start' | 'end' | 'allDay' | 'timeZone' | 'recurrence' | 'repeatUntil'
>;

/** Both instants are part of it. */
export interface Period {
  from: Date;
  to: Date;
}

function ruleOf({ recurrence, start, timeZone }: Timing) {
  // The earlier of its day and the month's last: by itself, the 31st would leave out shorter months.
  const monthly = `FREQ=MONTHLY;BYMONTHDAY=${dayjs(dayOf(start, timeZone)).date()},-1;BYSETPOS=1`;
  return new RRuleTemporal({
    rruleString: recurrence === 'monthly' ? monthly : 'FREQ=WEEKLY',
    dtstart: { timeZoneId: timeZone, toString: () => `${start.toISOString()}[${timeZone}]` },
  });
}

const lengthOf = ({ start, end }: Timing) => end.getTime() - start.getTime();

/** An event that ends at midnight does not touch the next day. */
const lastMomentOf = ({ start, end }: Timing) => new Date(Math.max(start.getTime(), end.getTime() - 1));

export const withDays = <Event extends Timing>(event: Event) => ({
  ...event,
  firstDay: dayOf(event.start, event.timeZone),
  lastDay: dayOf(lastMomentOf(event), event.timeZone),
});

function endOfRepeat(event: Timing, start: Date) {
  if (!event.allDay) return new Date(start.getTime() + lengthOf(event));
  // Counted in days, because a day on which the clocks change is not 24 hours long.
  const { firstDay, lastDay, timeZone } = withDays(event);
  return endOfDay(addDays(dayOf(start, timeZone), dayjs(lastDay).diff(firstDay, 'day')), timeZone);
}

/** The event at each of its times that touches the period. */
export function occurrencesOf<Event extends Timing>(event: Event, { from, to }: Period): Event[] {
  const { recurrence, repeatUntil, timeZone } = event;
  const touches = (occurrence: Timing) => occurrence.start <= to && lastMomentOf(occurrence) >= from;
  if (!recurrence) return [event].filter(touches);

  return ruleOf(event)
    .between(new Date(from.getTime() - lengthOf(event)), to, true)
    .map((repeat) => new Date(repeat.epochMilliseconds))
    .filter((start) => !repeatUntil || dayOf(start, timeZone) <= repeatUntil)
    .map((start) => ({ ...event, start, end: endOfRepeat(event, start) }))
    .filter(touches);
}
