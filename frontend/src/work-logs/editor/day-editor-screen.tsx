import { day } from '@pabal/contract/core/fields';
import { workLogsApi, type WorkLog } from '@pabal/contract/work-logs';
import { router } from 'expo-router';
import { useState } from 'react';
import { isTransient } from '@/src/api/api-error';
import { useIsOnline } from '@/src/api/connection';
import { useApi, useList } from '@/src/api/queries';
import { Card } from '@/src/components/card';
import { DateInput } from '@/src/components/inputs/date-input';
import { Screen } from '@/src/components/screens/screen';
import { EmptyState, ErrorState, Skeleton } from '@/src/components/states';
import { useUrlDay } from '@/src/hooks/use-url-day';
import { useStrings as useOfflineStrings } from '@/src/offline/strings';
import { useDrafts, useDraftSlot, type FormSlot } from '@/src/offline/use-drafts';
import { useStrings } from '../strings';
import { LogForm } from './log-form';
import { LOG_DRAFT, type LogValues } from './log-values';
import { useChoices } from './use-choices';

function AlreadySent({ log }: { log: WorkLog }) {
  const t = useStrings();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('alreadySent')}
      hint={t('alreadySentHint')}
      action={{ label: t('viewLog'), onPress: () => router.dismissTo(`/work-logs/${log.id}`) }}
    />
  );
}

function DayEditor({ date, slot }: { date: string; slot: FormSlot }) {
  const isOnline = useIsOnline();
  const { data, error, isFetched, refetch } = useApi(workLogsApi.forDay, { date });
  // Offline, the list stands in. If that is out of date, the server refuses the save by its version.
  const listed = useList(workLogsApi.list, { box: 'mine' }, { enabled: false }).items?.find(
    (log) => log.date === date,
  );
  const log = data && !error ? data.log : (listed ?? data?.log ?? null);
  const choices = useChoices(log);
  const draft = useDrafts<LogValues>(LOG_DRAFT).find(({ id }) => id === date);

  if (error && !isTransient(error)) return <ErrorState error={error} onRetry={refetch} />;
  if (isOnline && !(isFetched && choices.isFetched)) return <Skeleton rows={3} />;
  if (log && !log.actions.includes('edit') && !draft) return <AlreadySent log={log} />;

  // Until something is typed, the form starts afresh from each newer version.
  const baseVersion = (draft ? draft.values.baseVersion : log?.version) ?? 0;
  return (
    <LogForm key={`${slot.formKey} ${baseVersion}`} date={date} log={log} slot={slot} choices={choices} />
  );
}

export function DayEditorScreen() {
  const t = useStrings();
  const savedHint = useOfflineStrings()('savedHint');
  const [date, setDate] = useUrlDay('date');
  const [typed, setTyped] = useState<string | undefined>(date);
  const slot = useDraftSlot(LOG_DRAFT, date);

  function choose(next: string | undefined) {
    setTyped(next);
    if (day.safeParse(next).success) setDate(next);
  }

  const isDay = day.safeParse(typed).success;
  return (
    <Screen title={t('write')} second={savedHint} back="/work-logs" maxWidth={720}>
      <Card>
        <DateInput
          label={t('date')}
          value={typed}
          onChange={choose}
          hint={t('dateHint')}
          error={isDay ? undefined : t('chooseDate')}
        />
      </Card>
      {slot && isDay && <DayEditor key={date} date={date} slot={slot} />}
    </Screen>
  );
}
