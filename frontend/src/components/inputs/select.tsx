import { StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useCommon } from '@/src/i18n/common';
import { corner, palette } from '@/src/theme';
import { fieldBox, fieldText, Labelled, type Option, type SelectProps } from './labelled';

export function Select({ options, none, value, onChange, ...labels }: SelectProps) {
  const t = useCommon();
  const text = fieldText(useIsWide());
  return (
    <Labelled {...labels}>
      <Dropdown
        accessibilityLabel={labels.label}
        data={none ? [{ value: '', label: none }, ...options] : options}
        labelField="label"
        valueField="value"
        value={value ?? ''}
        onChange={(option: Option) => onChange(option.value || undefined)}
        placeholder={none ?? t('choose')}
        autoScroll={false}
        style={fieldBox(labels.error)}
        containerStyle={styles.list}
        placeholderStyle={[text, styles.placeholder]}
        selectedTextStyle={text}
        itemTextStyle={text}
        activeColor={palette.picked}
        iconColor={palette.inkSoft}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  list: {
    overflow: 'hidden',
    borderRadius: corner.md,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.opaque,
  },
  placeholder: { color: palette.inkFaint },
});
