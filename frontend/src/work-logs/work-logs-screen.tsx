import { isManager } from '@pabal/contract/core/roles';
import { workLogBoxes, workLogsApi } from '@pabal/contract/work-logs';
import { router } from 'expo-router';
import { useList } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Tabs } from '@/src/components/inputs/chips';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { useToday } from '@/src/hooks/use-today';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { dotted, useFormat } from '@/src/i18n/format';
import { DraftRow } from '@/src/offline/draft-row';
import { useDrafts } from '@/src/offline/use-drafts';
import { LOG_DRAFT, type LogValues } from './editor/log-values';
import { LogDetail } from './log-detail';
import { StateCapsule, stateTones } from './log-parts';
import { useStrings } from './strings';

const write = (date: string) => router.push(`/work-logs/edit?date=${date}`);
const outline = (entries: { activity: string }[]) =>
  entries.flatMap((entry) => entry.activity || []).join(', ');

function LogList() {
  const t = useStrings();
  const format = useFormat();
  const today = useToday();
  const manages = isManager(useIdentity().member.role);
  const { selectedId, select } = useSelection('/work-logs');
  const [box, setBox] = useUrlChoice('box', workLogBoxes);
  const list = useList(workLogsApi.list, { box });
  const drafts = useDrafts<LogValues>(LOG_DRAFT);

  const waiting = list.firstPage?.toApproveCount ?? 0;
  const tabs = workLogBoxes.map((value) => ({
    value,
    label: t(value),
    count: value === 'to-approve' ? waiting : 0,
  }));
  const add = { label: t('write'), onPress: () => write(today) };
  const isOwnBox = box === 'mine';

  return (
    <ListScreen
      title={t('workLog')}
      add={add}
      menu={[
        manages && { label: t('projects'), icon: 'albums-outline', onPress: () => router.push('/projects') },
      ]}
      // A successor can have logs to approve without being a manager.
      filters={(manages || waiting > 0 || !isOwnBox) && <Tabs options={tabs} value={box} onChange={setBox} />}
      header={
        isOwnBox &&
        drafts.length > 0 &&
        drafts.map((draft) => (
          <DraftRow
            key={draft.id}
            draft={draft}
            title={format.weekday(draft.values.date)}
            second={outline(draft.values.entries)}
            onPress={() => write(draft.values.date)}
          />
        ))
      }
      list={list}
      empty={{
        icon: 'journal-outline',
        title: t(`${box}.empty`),
        hint: t(`${box}.hint`),
        action: isOwnBox && add,
      }}
      renderItem={(log) => (
        <Row
          icon="journal-outline"
          tone={stateTones[log.state]}
          title={dotted(!isOwnBox && log.author.name, format.weekday(log.date))}
          second={outline(log.entries)}
          capsules={<StateCapsule log={log} />}
          date={log.date.slice(0, 4) === today.slice(0, 4) ? undefined : format.date(log.date)}
          figure={t('inHours', { hours: log.hours })}
          caption={t('entryCount', { count: log.entries.length })}
          selected={log.id === selectedId}
          onPress={() => select(log.id)}
        />
      )}
    />
  );
}

export const WorkLogsScreen = () => (
  <SplitView icon="journal-outline" list={<LogList />} detail={(id) => <LogDetail id={id} />} />
);
