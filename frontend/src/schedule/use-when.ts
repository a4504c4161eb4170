import type { Occurrence } from '@pabal/contract/schedule';
import { dotted, useFormat } from '@/src/i18n/format';
import { daysOf } from './calendar';
import { useStrings } from './strings';

/** Words for when an event is. One that runs over several days names them in either form. */
export function useWhen() {
  const t = useStrings();
  const { weekday, time } = useFormat();

  function describe(event: Occurrence, namesDay: boolean) {
    const { first, last } = daysOf(event);
    const [from, to] = event.allDay ? [] : [time(event.start), time(event.end)];
    if (first === last)
      return dotted(namesDay && weekday(first), event.allDay ? t('allDay') : `${from}–${to}`);
    return [weekday(first), from, '–', weekday(event.allDay ? last : event.end), to]
      .filter(Boolean)
      .join(' ');
  }

  return {
    hours: (event: Occurrence) => describe(event, false),
    dayAndHours: (event: Occurrence) => describe(event, true),
  };
}
