import dayjs from 'dayjs';
import { Labelled, type DateProps } from './labelled';
import { useDomFieldStyle } from './use-dom-field-style';

export function DateInput({ withTime, value, onChange, ...labels }: DateProps) {
  const toField = (given: string) => (withTime ? dayjs(given).format('YYYY-MM-DDTHH:mm') : given);
  const fromField = (typed: string) => (withTime ? new Date(typed).toISOString() : typed);
  return (
    <Labelled {...labels}>
      <input
        aria-label={labels.label}
        type={withTime ? 'datetime-local' : 'date'}
        // Without a maximum, the year takes six digits.
        max={withTime ? '9999-12-31T23:59' : '9999-12-31'}
        value={value ? toField(value) : ''}
        onChange={({ target }) => onChange(target.value ? fromField(target.value) : undefined)}
        style={useDomFieldStyle(labels.error)}
      />
    </Labelled>
  );
}
