import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { corner, palette, space, tones, TOUCH_SIZE } from '@/src/theme';
import { Badge } from '../capsule';
import { Icon, type IconName } from '../icon';
import { layout } from '../layout';
import { Sideways } from '../sideways';
import { Text } from '../text';
import { Touchable, type TouchableProps } from '../touchable';
import { Labelled, type InputProps, type Option } from './labelled';

interface ChipProps extends TouchableProps {
  label: string;
  chosen?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: number;
}

export function Chip({ label, chosen, icon, trailingIcon, count, ...rest }: ChipProps) {
  const tone = chosen ? 'green' : 'grey';
  return (
    <Touchable style={styles.touch} {...rest}>
      <View style={[layout.inline, styles.chip, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="second" tone={tone} numberOfLines={1} style={[layout.shrink, styles.label]}>
          {label}
        </Text>
        <Badge count={count} />
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap. */
export function ChipGroup({
  children,
  ...rest
}: {
  children: ReactNode;
  role?: 'radiogroup' | 'tablist';
  'aria-label'?: string;
}) {
  return (
    <View style={[layout.inline, layout.wrap, styles.group]} {...rest}>
      {children}
    </View>
  );
}

/** Chips in a list's head. They scroll sideways under a thumb, and wrap for a mouse. */
export function ChipBar({
  children,
  role,
  showsEnd,
}: {
  children: ReactNode;
  role?: 'tablist';
  showsEnd?: boolean;
}) {
  if (useIsWide()) return <ChipGroup role={role}>{children}</ChipGroup>;
  return (
    <Sideways role={role} showsEnd={showsEnd} contentContainerStyle={styles.group}>
      {children}
    </Sideways>
  );
}

interface TabsProps<Value extends string> {
  options: (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the boxes or views of one screen. */
export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>) {
  return (
    <ChipBar role="tablist" showsEnd={value === options.at(-1)?.value}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          chosen={option.value === value}
          label={option.label}
          count={option.count}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipBar>
  );
}

/** One of a few short choices. */
export function Choice<Value extends string>({
  options,
  value,
  onChange,
  ...labels
}: InputProps<Value> & { options: Option<Value>[] }) {
  return (
    <Labelled {...labels}>
      <ChipGroup role="radiogroup" aria-label={labels.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            chosen={option.value === value}
            label={option.label}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  touch: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: 300,
    justifyContent: 'center',
    borderRadius: corner.full,
  },
  chip: {
    minHeight: 32,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: corner.full,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.rule,
  },
  chosen: { borderColor: tones.green.edge, backgroundColor: tones.green.wash },
  label: { fontWeight: '700' },
  group: { columnGap: 6 },
});
