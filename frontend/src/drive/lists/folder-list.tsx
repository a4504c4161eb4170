import { addDays } from '@pabal/contract/core/days';
import { driveApi } from '@pabal/contract/drive';
import type { SharedFolder } from '@pabal/contract/drive/folders';
import { REMINDER_DAYS, TRASH_DAYS } from '@pabal/contract/drive/limits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useList } from '@/src/api/queries';
import { Button, type Action } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Row, TableCell } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { useAction } from '@/src/hooks/use-action';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useToday } from '@/src/hooks/use-today';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useFormat } from '@/src/i18n/format';
import { useDeadlineWords } from '../partners/share-state';
import { folderPath } from '../places';
import { CHEVRON_WIDTH, TableHead } from '../table-head';
import { useStrings } from './strings';

const widths = { partners: 200, state: 190, lastActivity: 100 };
const columns = ['partners', 'state', 'lastActivity'] as const;

function ExpiryCapsule({ folder: { partnerCount, openCount, nextExpiresOn } }: { folder: SharedFolder }) {
  const t = useStrings();
  const deadline = useDeadlineWords();
  const soon = addDays(useToday(), REMINDER_DAYS);
  if (openCount === 0) return <Capsule label={t(partnerCount === 0 ? 'notShared' : 'closed')} />;
  return (
    <Capsule
      tone={nextExpiresOn && nextExpiresOn <= soon ? 'amber' : 'green'}
      label={deadline.until(nextExpiresOn)}
    />
  );
}

function FolderRow({ folder }: { folder: SharedFolder }) {
  const t = useStrings();
  const isWide = useIsWide();
  const date = useFormat().recent(folder.lastActivityAt);
  const names = folder.partnerNames.join(', ');
  const unnamed = folder.partnerCount - folder.partnerNames.length;
  const partners = unnamed > 0 ? t('andOthers', { names, count: unnamed }) : names;

  const capsules = (
    <>
      <ExpiryCapsule folder={folder} />
      {folder.hasNews && <Capsule tone="blue" label={t('newFiles')} />}
      {folder.isAskedForTime && <Capsule tone="amber" label={t('timeRequest')} />}
    </>
  );
  const cells = (
    <>
      <TableCell width={widths.partners}>{partners}</TableCell>
      <TableCell width={widths.state}>{capsules}</TableCell>
      <TableCell width={widths.lastActivity}>{date}</TableCell>
    </>
  );
  return (
    <Row
      icon="folder-outline"
      tone={folder.openCount > 0 ? 'green' : 'grey'}
      title={folder.name}
      onPress={() => router.push(folderPath(folder))}
      {...(isWide ? { second: folder.owner.name, cells } : { second: partners, capsules, date })}
    />
  );
}

function DeletedRow({ folder }: { folder: SharedFolder }) {
  const t = useStrings();
  const restore = useAction(driveApi.restoreItems, { success: t('restored') });
  return (
    <Row
      icon="trash-outline"
      tone="grey"
      title={folder.name}
      second={folder.owner.name}
      after={
        <Button
          small
          kind="outline"
          label={t('restore')}
          busy={restore.isPending}
          onPress={() => restore.run({ ids: [folder.id] })}
        />
      }
    />
  );
}

interface Props {
  title: string;
  add: Action;
  tabs: ReactNode;
  trashed: boolean;
}

export function FolderList({ trashed, tabs, ...head }: Props) {
  const t = useStrings();
  const [q, setQ] = useUrlState('q');
  const list = useList(driveApi.sharedFolders, { q, trashed }, { keepPrevious: true });
  const isTable = useIsWide() && !trashed && Boolean(list.items?.length);

  return (
    <ListScreen
      {...head}
      search={{ label: t('searchFolders'), value: q, onChange: setQ }}
      filters={tabs}
      header={
        isTable && (
          <TableHead
            title={t('folder')}
            columns={columns.map((name) => [t(name), widths[name]])}
            trailing={CHEVRON_WIDTH}
          />
        )
      }
      list={list}
      renderItem={(folder) => (trashed ? <DeletedRow folder={folder} /> : <FolderRow folder={folder} />)}
      empty={
        trashed
          ? { icon: 'trash-outline', title: t('noDeleted'), hint: t('noDeletedHint', { count: TRASH_DAYS }) }
          : {
              icon: 'cloud-outline',
              title: t('noFolders'),
              hint: t('noFoldersHint'),
              action: { ...head.add, label: t('newFolder') },
            }
      }
    />
  );
}
