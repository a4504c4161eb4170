import type { Occurrence } from '@pabal/contract/schedule';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Inline, layout } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useToday } from '@/src/hooks/use-today';
import { useLanguage } from '@/src/i18n';
import { useFormat } from '@/src/i18n/format';
import { palette, space } from '@/src/theme';
import { eventsOn, monthAround, toDay } from './calendar';
import { DayCell } from './day-cell';
import { useStrings } from './strings';

interface Props {
  chosenDay: string;
  events: Occurrence[];
  onChoose: (day: string) => void;
}

export function MonthGrid({ chosenDay, events, onChoose }: Props) {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const today = useToday();
  const { weeks } = monthAround(chosenDay);
  const turn = (months: number) => onChoose(toDay(dayjs(chosenDay).add(months, 'month')));

  return (
    <Card style={styles.card}>
      <Inline gap="none">
        <Text variant="dialogTitle" role="heading" aria-level={2} style={[layout.grow, styles.month]}>
          {format.month(chosenDay)}
        </Text>
        <Button small kind="quiet" label={t('today')} onPress={() => onChoose(today)} />
        <IconButton icon="chevron-back" label={t('previousMonth')} onPress={() => turn(-1)} />
        <IconButton icon="chevron-forward" label={t('nextMonth')} onPress={() => turn(1)} />
      </Inline>
      <Inline aria-hidden gap="none" style={styles.weekdays}>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="label" centered style={layout.grow}>
            {dayjs(day).locale(language).format('ddd')}
          </Text>
        ))}
      </Inline>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) => (
            <DayCell
              key={day}
              day={day}
              events={eventsOn(day, events)}
              isChosen={day === chosenDay}
              isToday={day === today}
              isInMonth={dayjs(day).isSame(chosenDay, 'month')}
              onPress={() => onChoose(day)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.sm },
  month: { paddingLeft: space.sm },
  weekdays: { paddingVertical: space.xs },
  week: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.rule },
});
