import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import type { DriveItem } from '@pabal/contract/drive/items';
import { TRASH_DAYS } from '@pabal/contract/drive/limits';
import { router } from 'expo-router';
import { call } from '@/src/api/client';
import { useIdentity } from '@/src/api/session';
import type { Action, Actions } from '@/src/components/button';
import type { IconName } from '@/src/components/icon';
import { askText } from '@/src/components/overlays/ask-text';
import { confirm } from '@/src/components/overlays/prompts';
import { attempt, toast } from '@/src/components/overlays/toasts';
import { openViewer } from '@/src/files/attachment-list';
import { saveDownload, saveFile } from '@/src/files/save';
import { useAction, useRefresh } from '@/src/hooks/use-action';
import { folderPath, rootPath } from '../places';
import { endingOf, nameOrCount, withEnding } from './names';
import { useStrings } from './strings';

export type IconAction = Action & { icon: IconName };
export type ItemActions = ReturnType<typeof useItemActions>;

interface Handlers {
  onMove: (items: DriveItem[]) => void;
  onHistory: (file: DriveItem) => void;
  onDeleted: () => void;
}

/** What can be done to a folder's items: from a row's menu, its swipe, or the bar of a selection. */
export function useItemActions(folder: Folder, { onMove, onHistory, onDeleted }: Handlers) {
  const t = useStrings();
  const refresh = useRefresh();
  const hasArchive = useIdentity().org !== null;
  const restore = useAction(driveApi.restoreItems, { success: t('restored') });
  const isPartner = folder.share !== null;

  function download(items: DriveItem[]) {
    const [only] = items.length === 1 ? items : [];
    if (only?.kind === 'file') return saveFile(only);
    const input = only ? { id: only.id } : { id: folder.id, ids: items.map((item) => item.id).join() };
    return saveDownload(driveApi.zip, input, `${(only ?? folder).name}.zip`);
  }

  // Without its ending, a downloaded file opens in no program.
  function rename(item: DriveItem) {
    const ending = endingOf(item);
    const change = item.kind === 'file' ? driveApi.changeFile : driveApi.changeFolder;
    return askText({
      title: t('rename'),
      text: ending && t('endingStays', { ending }),
      label: t('nameColumn'),
      action: t('rename'),
      initial: item.name.slice(0, item.name.length - ending.length),
      save: (typed) => call(change, { id: item.id, name: withEnding(typed, ending) }).then(refresh),
    });
  }

  // The host can undo a deletion. A partner has no trash, so they are asked first.
  const confirmWithdrawal = (items: DriveItem[]) =>
    confirm({
      title: t('withdrawTitle', { what: nameOrCount(items) }),
      text: t('withdrawText', { host: folder.orgName, days: TRASH_DAYS }),
      action: t('withdraw'),
      danger: true,
    });

  async function remove(items: DriveItem[]) {
    if (isPartner && !(await confirmWithdrawal(items))) return;
    const ids = items.map((item) => item.id);
    await attempt(async () => {
      await call(driveApi.deleteItems, { ids }).finally(refresh);
      onDeleted();
      if (isPartner) return toast(t('withdrawn'));
      toast(t('trashed', { count: ids.length }), {
        action: { label: t('undo'), onPress: () => restore.run({ ids }) },
      });
    });
  }

  function changesTo(items: DriveItem[]) {
    const [only] = items.length === 1 ? items : [];
    const allMay = (action: DriveItem['actions'][number]) =>
      items.every((item) => item.actions.includes(action));
    const changes: (IconAction | false | undefined)[] = [
      only && allMay('rename') && { label: t('rename'), icon: 'create-outline', onPress: () => rename(only) },
      allMay('move') && { label: t('move'), icon: 'arrow-redo-outline', onPress: () => onMove(items) },
      allMay('delete') && {
        label: t(isPartner ? 'withdraw' : 'delete'),
        icon: 'trash-outline',
        tone: 'red',
        onPress: () => remove(items),
      },
    ];
    return changes.filter((change) => !!change);
  }

  const menuOf = (item: DriveItem): Actions => [
    { label: t('download'), icon: 'download-outline', onPress: () => download([item]) },
    item.actions.includes('viewHistory') && {
      label: t(item.holders ? 'history' : 'versions'),
      icon: 'layers-outline',
      onPress: () => onHistory(item),
    },
    item.kind === 'file' &&
      folder.actions.includes('viewActivity') && {
        label: t('activity'),
        icon: 'pulse-outline',
        onPress: () => router.push(`${rootPath(folder, 'activity')}?fileId=${item.id}`),
      },
    item.kind === 'file' &&
      hasArchive && {
        label: t('saveToArchive'),
        icon: 'archive-outline',
        onPress: () => router.push(`/documents/new?fileId=${item.id}`),
      },
    ...changesTo([item]),
  ];

  const open = ({ id, kind }: DriveItem) =>
    kind === 'file' ? openViewer({ id }) : router.push(folderPath({ ...folder, id }));

  return { open, download, showHistory: onHistory, changesTo, menuOf };
}
