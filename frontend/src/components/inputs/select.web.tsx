import { StyleSheet, View } from 'react-native';
import { useCommon } from '@/src/i18n/common';
import { space } from '@/src/theme';
import { Icon } from '../icon';
import { Labelled, type SelectProps } from './labelled';
import { useDomFieldStyle } from './use-dom-field-style';

const withOwnArrow = { appearance: 'none', paddingRight: 36, textOverflow: 'ellipsis' } as const;

export function Select({ options, none, value, onChange, ...labels }: SelectProps) {
  const t = useCommon();
  return (
    <Labelled {...labels}>
      <View style={styles.frame}>
        <select
          aria-label={labels.label}
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value || undefined)}
          style={{ ...useDomFieldStyle(labels.error), ...withOwnArrow }}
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
        <View style={styles.arrow}>
          <Icon name="chevron-down" />
        </View>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' },
});
