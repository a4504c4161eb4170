import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import type { TrashedItem } from '@pabal/contract/drive/items';
import { TRASH_DAYS } from '@pabal/contract/drive/limits';
import { useList } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { fileIcon } from '@/src/files/file-icon';
import { useAction } from '@/src/hooks/use-action';
import { dotted, useFormat } from '@/src/i18n/format';
import { FolderGate } from '../folder-gate';
import { rootNameOf, rootPath } from '../places';
import { useStrings } from './strings';

function TrashedRow({ item }: { item: TrashedItem }) {
  const t = useStrings();
  const format = useFormat();
  const restore = useAction(driveApi.restoreItems, { success: t('restored') });
  const { id, kind, name, size, privateTo, trashedBy, trashedAt, purgeAt } = item;
  return (
    <Row
      icon={kind === 'file' ? fileIcon(name).icon : 'folder'}
      tone="grey"
      title={name}
      second={dotted(
        kind === 'file' && format.bytes(size),
        t('deletedBy', { name: trashedBy.name, time: format.recent(trashedAt) }),
      )}
      capsules={
        privateTo !== null && <Capsule icon="lock-closed" label={t('onlyFor', { name: privateTo })} />
      }
      date={t('keptUntil', { day: format.weekday(purgeAt) })}
      after={
        <Button
          small
          kind="outline"
          label={t('restore')}
          busy={restore.isPending}
          onPress={() => restore.run({ ids: [id] })}
        />
      }
    />
  );
}

function Trash({ folder }: { folder: Folder }) {
  const t = useStrings();
  return (
    <ListScreen
      title={t('trash')}
      second={rootNameOf(folder)}
      back={rootPath(folder)}
      list={useList(driveApi.trash, { id: folder.rootId })}
      renderItem={(item) => <TrashedRow item={item} />}
      empty={{
        icon: 'trash-bin-outline',
        title: t('trashEmpty'),
        hint: t('trashHint', { count: TRASH_DAYS }),
      }}
    />
  );
}

export const TrashScreen = () => (
  <FolderGate needs="viewTrash">{(folder) => <Trash folder={folder} />}</FolderGate>
);
