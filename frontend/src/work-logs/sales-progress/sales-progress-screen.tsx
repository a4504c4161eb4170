import { workLogsApi } from '@pabal/contract/work-logs';
import { salesGroupings } from '@pabal/contract/work-logs/sales-progress';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useList } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Chip, Tabs } from '@/src/components/inputs/chips';
import { Inline } from '@/src/components/layout';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { Text } from '@/src/components/text';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { dotted, useFormat } from '@/src/i18n/format';
import { corner, palette, space, tones } from '@/src/theme';
import { useStrings } from '../strings';
import { PeriodDialog } from './period-dialog';
import { SalesTimeline } from './sales-timeline';
import { useScope } from './use-scope';

function HoursBar({ share }: { share: number }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${share * 100}%` }]} />
    </View>
  );
}

function Filters() {
  const t = useStrings();
  const { scope, periodName, preset } = useScope();
  const label = preset?.label ?? periodName;
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Inline wrap gap="none" style={styles.filters}>
      <Tabs
        options={salesGroupings.map((value) => ({ value, label: t(`by.${value}`) }))}
        value={scope.by}
        onChange={(by) => router.setParams({ by, id: undefined })}
      />
      <Chip
        icon="calendar-outline"
        trailingIcon="chevron-down"
        label={label}
        aria-label={t('periodIs', { period: label })}
        chosen={Boolean(scope.from ?? scope.to)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <PeriodDialog onClose={() => setIsChoosing(false)} />}
    </Inline>
  );
}

function GroupList() {
  const t = useStrings();
  const format = useFormat();
  const isWide = useIsWide();
  const { scope } = useScope();
  const { selectedId, select } = useSelection('/sales-progress');
  const list = useList(workLogsApi.salesProgress, scope);
  const mostHours = list.items?.[0]?.hours ?? 1;
  // A phone's detail is a screen of its own, which has to be told the scope.
  const open = (id: string) =>
    isWide ? select(id) : router.push({ pathname: `/sales-progress/${id}`, params: scope });

  return (
    <ListScreen
      title={t('salesProgress')}
      tools={<Button small kind="outline" label={t('projects')} onPress={() => router.push('/projects')} />}
      filters={<Filters />}
      list={list}
      empty={{ icon: 'bar-chart-outline', title: t('noProgress'), hint: t('noProgressHint') }}
      renderItem={(group) => (
        <Row
          icon={scope.by === 'client' ? 'business-outline' : 'albums-outline'}
          tone={group.name ? 'green' : 'grey'}
          title={group.name || t(`${scope.by}.none`)}
          second={group.client}
          date={dotted(
            t('entryCount', { count: group.entryCount }),
            t('lastActivity', { date: format.date(group.lastActivity) }),
          )}
          selected={group.id === selectedId}
          onPress={() => open(group.id)}
        >
          <Inline>
            <HoursBar share={group.hours / mostHours} />
            <Text variant="rowTitle" style={styles.hours}>
              {t('inHours', { hours: group.hours })}
            </Text>
          </Inline>
        </Row>
      )}
    />
  );
}

export const SalesProgressScreen = () => (
  <SplitView icon="bar-chart-outline" list={<GroupList />} detail={(id) => <SalesTimeline id={id} />} />
);

const styles = StyleSheet.create({
  filters: { justifyContent: 'space-between' },
  track: { flex: 1, borderRadius: corner.full, backgroundColor: palette.rule },
  bar: { height: space.sm, minWidth: space.sm, borderRadius: corner.full, backgroundColor: tones.green.ink },
  hours: { minWidth: 84, textAlign: 'right' },
});
