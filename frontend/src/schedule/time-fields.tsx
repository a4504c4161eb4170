import type { InputOf } from '@pabal/contract/core/endpoint';
import { recurrences, type scheduleApi } from '@pabal/contract/schedule';
import dayjs from 'dayjs';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/src/components/card';
import { DateInput } from '@/src/components/inputs/date-input';
import { DateField, SelectField, useField } from '@/src/components/inputs/fields';
import { Toggle } from '@/src/components/inputs/toggle';
import type { Form } from '@/src/hooks/use-form';
import { toDay } from './calendar';
import { useStrings } from './strings';

export type EventValues = InputOf<typeof scheduleApi.create>;

const USUAL_HOURS = { from: '09:00', to: '10:00' };

const at = (day: string, time: string) => dayjs(`${day}T${time}`).toISOString();
const timeOf = (instant: string) => dayjs(instant).format('HH:mm');

export const timesOn = (firstDay: string, lastDay = firstDay, { from, to } = USUAL_HOURS) => ({
  start: at(firstDay, from),
  end: at(lastDay, to),
});

export function TimeFields({ form }: { form: Form<EventValues> }) {
  const t = useStrings();
  const { allDay = false, start, end, recurrence } = useWatch({ control: form.control });
  const startField = useField({ form, name: 'start' });
  const endField = useField({ form, name: 'end' });
  // They come back when "All day" is switched off again.
  const hours = useRef(USUAL_HOURS);
  // A browser empties the field between two keys of a typed date.
  const lastStart = useRef(start);

  function setAllDay(isOn: boolean) {
    if (isOn && start && end) hours.current = { from: timeOf(start), to: timeOf(end) };
    const days = { start: toDay(start), end: toDay(end ?? start) };
    const times = isOn ? days : timesOn(days.start, days.end, hours.current);
    form.setValue('allDay', isOn, { shouldDirty: true });
    startField.onChange(times.start);
    endField.onChange(times.end);
  }

  /** The end moves with the start, so the event keeps its length. */
  function setStart(next: string | undefined) {
    if (start) lastStart.current = start;
    startField.onChange(next);
    if (!next) return;
    const unit = allDay ? 'day' : 'minute';
    const moved = dayjs(next).add(end ? Math.max(0, dayjs(end).diff(lastStart.current, unit)) : 0, unit);
    endField.onChange(allDay ? toDay(moved) : moved.toISOString());
  }

  return (
    <Card>
      <Toggle label={t('allDay')} value={allDay} onChange={setAllDay} />
      <DateInput
        label={t('start')}
        withTime={!allDay}
        value={start}
        onChange={setStart}
        error={startField.error}
      />
      <DateInput {...endField} label={t('end')} withTime={!allDay} value={end} />
      <SelectField
        form={form}
        name="recurrence"
        label={t('repeat')}
        none={t('noRepeat')}
        options={recurrences.map((value) => ({ value, label: t(value) }))}
        hint={recurrence === 'monthly' ? t('monthlyHint') : undefined}
      />
      {recurrence && (
        <DateField form={form} name="repeatUntil" label={t('repeatUntil')} hint={t('repeatUntilHint')} />
      )}
    </Card>
  );
}
