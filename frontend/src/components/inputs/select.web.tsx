import { useCommon } from '@/src/i18n/common';
import { Labelled, type SelectProps } from './labelled';
import { useDomFieldStyle } from './use-dom-field-style';

export function Select({ options, none, value, onChange, ...labels }: SelectProps) {
  const t = useCommon();
  return (
    <Labelled {...labels}>
      <select
        aria-label={labels.label}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || undefined)}
        style={useDomFieldStyle(labels.error)}
      >
        <option value="" hidden={!none}>
          {none ?? t('choose')}
        </option>
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </Labelled>
  );
}
