import { workLogsApi } from '@pabal/contract/work-logs';
import { totalHours } from '@pabal/contract/work-logs/hours';
import type { SalesEntry, SalesGroup, SalesScope } from '@pabal/contract/work-logs/sales-progress';
import groupBy from 'lodash/groupBy';
import { useList } from '@/src/api/queries';
import { Capsule } from '@/src/components/capsule';
import { FeaturedCard, Section } from '@/src/components/card';
import { Column } from '@/src/components/layout';
import { ListScreen } from '@/src/components/screens/list-screen';
import { Text } from '@/src/components/text';
import { Tiles } from '@/src/components/tiles';
import { TimelineStep } from '@/src/components/timeline';
import { dotted, useFormat } from '@/src/i18n/format';
import { useStrings } from '../strings';
import { useScope } from './use-scope';

function Summary({ group }: { group: SalesGroup }) {
  const t = useStrings();
  const format = useFormat();
  const { scope, periodName } = useScope();
  return (
    <>
      <FeaturedCard
        headline={group.name || t(`${scope.by}.none`)}
        capsules={<Capsule icon="calendar-outline" label={periodName} />}
      >
        <Text variant="second">
          {dotted(group.client, t('lastActivity', { date: format.date(group.lastActivity) }))}
        </Text>
      </FeaturedCard>
      <Tiles
        tiles={[
          { label: t('totalHours'), figure: t('inHours', { hours: group.hours }), tone: 'green' },
          { label: t('entryTotal'), figure: format.number(group.entryCount), tone: 'blue' },
        ]}
      />
      <Section title={t('timeline')} />
    </>
  );
}

function Entry({ entry, by }: { entry: SalesEntry; by: SalesScope['by'] }) {
  const t = useStrings();
  const { activity, author, hours, client, projectName, note } = entry;
  return (
    <Column gap="none">
      <Text selectable>{activity}</Text>
      {note ? (
        <Text variant="second" selectable>
          {note}
        </Text>
      ) : null}
      <Text variant="meta">
        {dotted(author.name, by === 'client' ? projectName : client, t('inHours', { hours }))}
      </Text>
    </Column>
  );
}

export function SalesTimeline({ id }: { id: string }) {
  const t = useStrings();
  const format = useFormat();
  const { scope } = useScope();
  const list = useList(workLogsApi.salesTimeline, { ...scope, id });
  const group = list.firstPage?.group;
  const days =
    list.items &&
    Object.entries(groupBy(list.items, 'date')).map(([date, entries]) => ({ id: date, entries }));
  // It may go on in the next page, so its total is not known yet.
  const unfinishedDay = list.hasMore && days?.at(-1);

  return (
    <ListScreen
      joined
      title={t(scope.by)}
      second={t('salesProgress')}
      back={`/sales-progress?${new URLSearchParams(scope)}`}
      header={group && <Summary group={group} />}
      list={{ ...list, items: days }}
      empty={{ icon: 'bar-chart-outline', title: t('noProgress'), hint: t('noProgressHint') }}
      renderItem={(day) => (
        <TimelineStep
          icon="checkmark"
          title={format.date(day.id)}
          capsules={
            day !== unfinishedDay && (
              <Capsule tone="green" label={t('inHours', { hours: totalHours(day.entries) })} />
            )
          }
          isLast={day === days?.at(-1)}
        >
          <Column gap="sm">
            {day.entries.map((entry) => (
              <Entry key={entry.id} entry={entry} by={scope.by} />
            ))}
          </Column>
        </TimelineStep>
      )}
    />
  );
}
