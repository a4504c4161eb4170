import { useRef, useState, type ComponentProps, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { Icon } from '@/src/components/icon';
import { layout } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { corner, palette, space, tones } from '@/src/theme';
import type { IconAction } from './use-item-actions';

const ACTION_WIDTH = 68;
// Under this, a sideways wobble still counts as a tap or a scroll.
const SWIPE_FROM = 12;

// The library's types leave out the two children that it requires.
const TwoLayerRow = SwipeRow as ComponentType<
  ComponentProps<typeof SwipeRow> & { ref?: Ref<SwipeRow<unknown>>; children?: ReactNode }
>;

/** Shows actions under a row that is swiped to the left. Offer the same ones in the row's menu. */
export function Swipeable({ actions, children }: { actions: IconAction[]; children: ReactNode }) {
  const row = useRef<SwipeRow<unknown>>(null);
  // Covered buttons would still take focus and be read aloud, so they exist only during a swipe.
  const [isUncovered, setIsUncovered] = useState(false);
  if (actions.length === 0) return children;
  const openAt = -actions.length * (ACTION_WIDTH + space.xs);

  return (
    <TwoLayerRow
      ref={row}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      rightOpenValue={openAt}
      stopRightSwipe={openAt}
      swipeToOpenPercent={25}
      swipeToClosePercent={25}
      directionalDistanceChangeThreshold={SWIPE_FROM}
      useNativeDriver={Platform.OS !== 'web'}
      swipeGestureBegan={() => setIsUncovered(true)}
      onRowDidClose={() => setIsUncovered(false)}
      style={styles.frame}
    >
      <View style={styles.under}>
        {isUncovered &&
          actions.map(({ label, icon, tone = 'green', onPress }) => (
            <Touchable
              key={label}
              style={[layout.centered, styles.action, { backgroundColor: tones[tone].wash }]}
              onPress={() => {
                row.current?.closeRow();
                return onPress();
              }}
            >
              <Icon name={icon} size={20} tone={tone} />
              <Text variant="capsule" tone={tone} centered>
                {label}
              </Text>
            </Touchable>
          ))}
      </View>
      <View style={[styles.over, isUncovered && styles.opaque]}>{children}</View>
    </TwoLayerRow>
  );
}

const styles = StyleSheet.create({
  frame: { ...Platform.select({ web: { touchAction: 'pan-y' } }) },
  under: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: space.xs },
  action: { width: ACTION_WIDTH, gap: space.xs, borderRadius: corner.md },
  over: { borderRadius: corner.md },
  opaque: { backgroundColor: palette.page },
});
