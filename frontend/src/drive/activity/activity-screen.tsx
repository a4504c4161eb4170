import { day } from '@pabal/contract/core/fields';
import { driveApi } from '@pabal/contract/drive';
import { activityActions, activityLabels } from '@pabal/contract/drive/activity';
import type { Folder } from '@pabal/contract/drive/folders';
import { StyleSheet, View } from 'react-native';
import { useApi, useList } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Chip, ChipGroup } from '@/src/components/inputs/chips';
import { DateInput } from '@/src/components/inputs/date-input';
import type { SelectProps } from '@/src/components/inputs/labelled';
import { Select } from '@/src/components/inputs/select';
import { Inline } from '@/src/components/layout';
import { ListScreen } from '@/src/components/screens/list-screen';
import { saveDownload } from '@/src/files/save';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useLanguage } from '@/src/i18n';
import { useFormat } from '@/src/i18n/format';
import { space } from '@/src/theme';
import { FolderGate } from '../folder-gate';
import { rootNameOf, rootPath } from '../places';
import { ActivityStep, ActivityTableHead, ActivityTableRow } from './activity-row';
import { useStrings } from './strings';

function useFilters() {
  const [action] = useUrlState('action');
  return {
    actorId: useUrlState('actorId')[0],
    fileId: useUrlState('fileId')[0],
    action: activityActions.find((known) => known === action),
    // While a year is being typed, the field holds days such as 0002-01-01.
    from: day.safeParse(useUrlState('from')[0]).data,
    to: day.safeParse(useUrlState('to')[0]).data,
  };
}

function SelectFilter({ name, ...select }: { name: string } & Omit<SelectProps, 'value' | 'onChange'>) {
  const [value, setValue] = useUrlState(name);
  return (
    <View style={styles.filter}>
      <Select {...select} value={value} onChange={setValue} />
    </View>
  );
}

function DayFilter({ name }: { name: 'from' | 'to' }) {
  const t = useStrings();
  const [value, setValue] = useUrlState(name);
  return (
    <View style={styles.filter}>
      <DateInput label={t(name)} value={value || undefined} onChange={setValue} />
    </View>
  );
}

function Filters({ folder }: { folder: Folder }) {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const isHost = folder.host !== null;
  const people =
    useApi(driveApi.activityPeople, { id: folder.rootId }, { enabled: isHost }).data?.people ?? [];

  return (
    <Inline wrap style={styles.filters}>
      {isHost && (
        <SelectFilter
          name="actorId"
          label={t('person')}
          none={t('everyone')}
          options={people.map((person) => ({ value: person.id, label: format.person(person) }))}
        />
      )}
      <SelectFilter
        name="action"
        label={t('action')}
        none={t('anyAction')}
        options={activityActions.map((value) => ({ value, label: activityLabels[value][language] }))}
      />
      <Inline style={styles.days}>
        <DayFilter name="from" />
        <DayFilter name="to" />
      </Inline>
    </Inline>
  );
}

function ActivityLog({ folder }: { folder: Folder }) {
  const t = useStrings();
  const isWide = useIsWide();
  const filters = useFilters();
  const [q, setQ] = useUrlState('q');
  const [fileId, setFileId] = useUrlState('fileId');
  const query = { id: folder.rootId, q, ...filters };
  const list = useList(driveApi.activity, query, { keepPrevious: true });
  const exportLog = () =>
    saveDownload(driveApi.exportActivity, query, `${rootNameOf(folder)} ${t('activity')}.csv`);

  return (
    <ListScreen
      title={t('activity')}
      second={rootNameOf(folder)}
      back={rootPath(folder)}
      tools={<Button small kind="outline" icon="download-outline" label={t('export')} onPress={exportLog} />}
      search={{ label: t('search'), value: q, onChange: setQ }}
      filters={
        fileId ? (
          <ChipGroup>
            <Chip chosen label={t('oneFile')} trailingIcon="close" onPress={() => setFileId(undefined)} />
          </ChipGroup>
        ) : null
      }
      header={
        <>
          <Filters folder={folder} />
          {isWide && Boolean(list.items?.length) && <ActivityTableHead />}
        </>
      }
      list={list}
      joined={!isWide}
      isFiltered={Object.values(filters).some(Boolean)}
      empty={{ icon: 'pulse-outline', title: t('none'), hint: t('noneHint') }}
      renderItem={(row) =>
        isWide ? (
          <ActivityTableRow row={row} />
        ) : (
          <ActivityStep row={row} isLast={row === list.items?.at(-1)} />
        )
      }
    />
  );
}

export const ActivityScreen = () => (
  <FolderGate needs="viewActivity">{(folder) => <ActivityLog folder={folder} />}</FolderGate>
);

const styles = StyleSheet.create({
  filters: { marginBottom: space.sm },
  filter: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  days: { flexGrow: 2, flexBasis: 288 },
});
