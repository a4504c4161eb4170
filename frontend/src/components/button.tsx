import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { corner, halo, palette, space, tones, TOUCH_SIZE, type Tone } from '@/src/theme';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** Something that a person can do, as a button or a menu line. */
export interface Action {
  label: string;
  icon?: IconName;
  tone?: Tone;
  onPress: () => unknown;
}

/** Lists may hold `condition && action`. */
export type Actions = (Action | false | null | undefined)[];

interface Props extends Action {
  /** A screen has one solid button: its main action. */
  kind?: 'solid' | 'outline' | 'quiet';
  small?: boolean;
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  icon,
  tone = 'green',
  kind = 'solid',
  small,
  grow,
  busy,
  disabled,
  onPress,
}: Props) {
  const { ink, edge } = tones[tone];
  const color = kind === 'solid' ? palette.page : ink;
  const look = {
    solid: [{ backgroundColor: ink }, tone === 'green' && !small && halo],
    outline: { borderWidth: 1, borderColor: edge },
    quiet: styles.quiet,
  }[kind];

  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.touch, grow && layout.grow]}
    >
      <View style={[layout.inline, layout.centered, styles.face, small && styles.small, look]}>
        {busy ? (
          <ActivityIndicator aria-hidden size="small" color={color} />
        ) : (
          icon && <Icon name={icon} size={16} color={color} />
        )}
        <Text variant="button" centered style={[layout.shrink, { color }, small && styles.smallLabel]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  tone,
  onPress,
  plain,
  disabled,
}: Action & { icon: IconName; plain?: boolean; disabled?: boolean }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[layout.centered, styles.touch]}
    >
      <View style={[layout.centered, !plain && styles.round]}>
        <Icon name={icon} size={20} tone={tone} color={plain ? palette.inkSoft : palette.ink} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touch: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: corner.full,
  },
  face: {
    minHeight: 46,
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.full,
  },
  small: { minHeight: 34, gap: space.xs, paddingHorizontal: space.md },
  smallLabel: { fontSize: 12 },
  quiet: { paddingHorizontal: space.sm },
  round: {
    width: 36,
    height: 36,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
  },
});
