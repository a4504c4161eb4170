import { StyleSheet, View } from 'react-native';
import { corner, space, tones, type Tone } from '@/src/theme';
import { Icon, type IconName } from './icon';
import { Inline, layout } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Tile {
  label: string;
  figure: string | number;
  tone: Tone;
  icon?: IconName;
  onPress?: () => void;
}

/** Tinted figures, two to a line on a phone. */
export function Tiles({ tiles }: { tiles: Tile[] }) {
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, figure, tone, icon, onPress }) => {
        const style = [styles.tile, { borderColor: tones[tone].edge, backgroundColor: tones[tone].wash }];
        const content = (
          <>
            <Inline>
              <Text variant="label" tone={tone} style={layout.grow}>
                {label}
              </Text>
              {icon && <Icon name={icon} size={16} tone={tone} />}
            </Inline>
            <Text variant="figure">{figure}</Text>
          </>
        );
        return onPress ? (
          <Touchable key={label} onPress={onPress} style={style}>
            {content}
          </Touchable>
        ) : (
          <View key={label} style={style}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 140,
    justifyContent: 'space-between',
    gap: space.xs,
    padding: space.md,
    borderRadius: corner.lg,
    borderWidth: 1,
  },
});
