import type { Occurrence } from '@pabal/contract/schedule';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { Inline, layout } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useFormat } from '@/src/i18n/format';
import { corner, palette, space, tones, TOUCH_SIZE } from '@/src/theme';
import { keyOf } from './calendar';
import { lookOf } from './event-row';
import { useStrings } from './strings';

const MOST_MARKS = 3;

function Titles({ events }: { events: Occurrence[] }) {
  return (
    <View style={styles.titles}>
      {events.slice(0, MOST_MARKS).map((event) => (
        <Text
          key={keyOf(event)}
          variant="meta"
          tone={lookOf(event).tone}
          numberOfLines={1}
          style={[styles.title, { backgroundColor: tones[lookOf(event).tone].wash }]}
        >
          {event.title}
        </Text>
      ))}
      {events.length > MOST_MARKS && (
        <Text variant="meta" centered>
          +{events.length - MOST_MARKS}
        </Text>
      )}
    </View>
  );
}

function Dots({ events }: { events: Occurrence[] }) {
  return (
    <Inline style={styles.dots}>
      {events.slice(0, MOST_MARKS).map((event) => (
        <View key={keyOf(event)} style={[styles.dot, { backgroundColor: tones[lookOf(event).tone].ink }]} />
      ))}
    </Inline>
  );
}

interface Props {
  day: string;
  events: Occurrence[];
  isChosen: boolean;
  isToday: boolean;
  isInMonth: boolean;
  onPress: () => void;
}

export function DayCell({ day, events, isChosen, isToday, isInMonth, onPress }: Props) {
  const t = useStrings();
  const format = useFormat();
  const isWide = useIsWide();
  return (
    <Touchable
      aria-label={t('dayWithEvents', { day: format.weekday(day), count: events.length })}
      aria-current={isChosen}
      onPress={onPress}
      style={[layout.grow, styles.cell, isWide && styles.tall, isChosen && styles.chosen]}
    >
      <View style={[layout.centered, styles.number, isToday && styles.today]}>
        <Text
          variant={isInMonth ? 'button' : 'second'}
          maxFontSizeMultiplier={1.4}
          style={isToday && styles.onToday}
        >
          {dayjs(day).date()}
        </Text>
      </View>
      {isWide ? <Titles events={events} /> : <Dots events={events} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    padding: 2,
    borderRadius: corner.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  tall: { minHeight: 100 },
  chosen: { borderColor: tones.green.ink, backgroundColor: palette.picked },
  number: { minWidth: 26, minHeight: 26, borderRadius: corner.full },
  today: { backgroundColor: tones.green.ink },
  onToday: { color: palette.page },
  titles: { alignSelf: 'stretch', gap: 2 },
  title: { paddingHorizontal: space.xs, borderRadius: space.xs },
  dots: { gap: 3 },
  dot: { width: 6, height: 6, borderRadius: corner.full },
});
