import { StyleSheet, View } from 'react-native';
import { corner, palette, space, tones, type Tone } from '@/src/theme';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';

/** Every state is shown as one of these. */
export function Capsule({ label, tone = 'grey', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  return (
    <View
      style={[
        layout.inline,
        styles.capsule,
        { borderColor: tones[tone].edge, backgroundColor: tones[tone].wash },
      ]}
    >
      {icon && <Icon name={icon} size={11} tone={tone} />}
      <Text variant="capsule" tone={tone} numberOfLines={1} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

/** A count of things that wait. Zero shows nothing. */
export function Badge({ count }: { count: number | undefined }) {
  if (!count) return null;
  return (
    <View style={[layout.centered, styles.badge]}>
      <Text variant="capsule" maxFontSizeMultiplier={1.2} style={styles.badgeText}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: corner.full,
    borderWidth: 1,
  },
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: corner.full,
    backgroundColor: tones.red.ink,
  },
  badgeText: { color: palette.page },
});
