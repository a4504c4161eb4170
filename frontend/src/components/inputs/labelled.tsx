import { use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette, space, tones, TOUCH_SIZE } from '@/src/theme';
import { FaultsContext } from '../scroll-area';
import { Text } from '../text';

interface Labels {
  label: string;
  hint?: string;
  error?: string;
  /** In a filter bar or a table, the label is only spoken. */
  hideLabel?: boolean;
}

/** What every input takes, so that any of them can be a form field. */
export interface InputProps<Value> extends Labels {
  value: Value;
  onChange: (value: Value) => void;
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export interface SelectProps extends InputProps<string | undefined> {
  options: Option[];
  /** The label of a first line that chooses nothing. */
  none?: string;
}

/** A calendar day, `YYYY-MM-DD`; `withTime`, an ISO instant shown in the device's time zone. */
export interface DateProps extends InputProps<string | undefined> {
  withTime?: boolean;
}

export function Labelled({ label, hint, error, hideLabel, children }: Labels & { children: ReactNode }) {
  const frame = useRef<View>(null);
  const faults = use(FaultsContext);
  useEffect(() => {
    const field = frame.current;
    if (!error || !field) return;
    faults?.fields.add(field);
    return () => void faults?.fields.delete(field);
  }, [error, faults]);

  return (
    <View ref={frame} collapsable={false} style={styles.labelled}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="second" tone="red" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="second">{hint}</Text>
      ) : null}
    </View>
  );
}

export const fieldBox = (error?: string) => ({
  minHeight: TOUCH_SIZE,
  paddingLeft: space.md,
  paddingRight: space.md,
  borderRadius: corner.md,
  borderWidth: 1,
  borderStyle: 'solid' as const,
  borderColor: error ? tones.red.ink : palette.fieldEdge,
  backgroundColor: palette.opaque,
});

// Under 16, a phone's browser zooms the page whenever a field takes focus.
export const fieldText = (isWide: boolean) => ({ color: palette.ink, fontSize: isWide ? 14 : 16 });

const styles = StyleSheet.create({ labelled: { gap: 6 } });
