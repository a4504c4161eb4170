import { StyleSheet, View } from 'react-native';
import { corner, palette, space, tones, TOUCH_SIZE } from '@/src/theme';
import { Icon } from '../icon';
import { layout } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { Labelled, type InputProps } from './labelled';

export function Toggle({ value, onChange, ...labels }: InputProps<boolean>) {
  return (
    <Labelled {...labels} hideLabel>
      <Touchable
        role="switch"
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        style={[layout.inline, styles.line]}
      >
        <Text style={layout.grow}>{labels.label}</Text>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      </Touchable>
    </Labelled>
  );
}

export function CheckMark({ checked }: { checked: boolean }) {
  return <Icon name={checked ? 'checkbox' : 'square-outline'} size={22} tone={checked ? 'green' : 'grey'} />;
}

/** A bare box, for selecting rows. Its label is only spoken. */
export function Checkbox({ label, value, onChange }: InputProps<boolean>) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layout.centered, styles.box]}
    >
      <CheckMark checked={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_SIZE, gap: space.md, borderRadius: corner.sm },
  track: {
    width: 46,
    padding: 2,
    borderRadius: corner.full,
    borderWidth: 1,
    borderColor: tones.grey.edge,
    backgroundColor: palette.rule,
  },
  trackOn: { alignItems: 'flex-end', borderColor: tones.green.ink, backgroundColor: tones.green.ink },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: tones.grey.ink },
  thumbOn: { backgroundColor: palette.page },
  box: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: corner.md },
});
