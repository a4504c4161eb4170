import { addDays } from '@pabal/contract/core/days';
import { scheduleApi, type Occurrence } from '@pabal/contract/schedule';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useIdentity } from '@/src/api/session';
import { useWholeList } from '@/src/api/use-whole-list';
import type { Action } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { Column } from '@/src/components/layout';
import { Screen } from '@/src/components/screens/screen';
import { Banner, EmptyState, Loaded } from '@/src/components/states';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useUrlDay } from '@/src/hooks/use-url-day';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useFormat } from '@/src/i18n/format';
import { eventsOn, keyOf, monthAround } from './calendar';
import { EventRow } from './event-row';
import { MonthGrid } from './month-grid';
import { useStrings } from './strings';
import { useWhen } from './use-when';

function DayList({ events, add }: { events: Occurrence[]; add: Action | false }) {
  const t = useStrings();
  const when = useWhen();
  if (events.length === 0)
    return <EmptyState icon="calendar-outline" title={t('emptyDay')} hint={t('emptyDayHint')} action={add} />;
  return events.map((event) => <EventRow key={keyOf(event)} event={event} when={when.hours(event)} />);
}

export function ScheduleScreen() {
  const t = useStrings();
  const format = useFormat();
  const isWide = useIsWide();
  const mayAdd = useIdentity().org !== null;
  const [day, setDay] = useUrlDay('day');
  const [communityId, setCommunityId] = useUrlState('communityId');

  // The server counts the organization's days, which may be a day off the device's.
  const { first, last } = monthAround(day);
  const list = useWholeList(scheduleApi.list, {
    from: addDays(first, -1),
    to: addDays(last, 1),
    communityId,
  });
  const onPress = () =>
    router.push({ pathname: '/schedule/new', params: communityId ? { day, communityId } : { day } });

  return (
    <Screen
      title={t('schedule')}
      maxWidth={1400}
      back={communityId && `/communities/${communityId}`}
      add={mayAdd && { label: t('newEvent'), onPress }}
    >
      {communityId ? (
        <Banner
          icon="globe-outline"
          text={t('onlyCommunity')}
          action={{ label: t('showAll'), onPress: () => setCommunityId(undefined) }}
        />
      ) : null}
      <Column gap="lg" style={isWide && styles.sideBySide}>
        <View style={isWide && styles.month}>
          <MonthGrid chosenDay={day} events={list.items ?? []} onChoose={setDay} />
        </View>
        <Column grow={isWide}>
          <Section title={format.weekday(day)}>
            <Loaded query={{ ...list, data: list.items }}>
              {(events) => (
                <DayList events={eventsOn(day, events)} add={mayAdd && { label: t('addEvent'), onPress }} />
              )}
            </Loaded>
          </Section>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' }, month: { flex: 2.2 } });
