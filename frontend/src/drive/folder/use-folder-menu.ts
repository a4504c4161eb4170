import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import { TRASH_DAYS } from '@pabal/contract/drive/limits';
import { isOpenState, type Share } from '@pabal/contract/drive/shares';
import { router } from 'expo-router';
import type { Actions } from '@/src/components/button';
import { confirm } from '@/src/components/overlays/prompts';
import { saveDownload } from '@/src/files/save';
import { useAction } from '@/src/hooks/use-action';
import { useStrings as usePartnerStrings } from '../partners/strings';
import { areaPaths, rootPath } from '../places';
import { useStrings } from './strings';

export function useFolderMenu(folder: Folder, partners: Share[], onDeadline: () => void): Actions {
  const t = useStrings();
  const partnerWords = usePartnerStrings();
  const { id, rootId, name, actions } = folder;
  const close = useAction(driveApi.closeFolder, { success: t('closed') });
  const remove = useAction(driveApi.deleteFolder, {
    success: t('folderDeleted'),
    onDone: () => router.dismissTo(areaPaths.webdrive),
  });
  const goTo = (page: Parameters<typeof rootPath>[1]) => () => router.push(rootPath(folder, page));

  async function askToClose() {
    if (await confirm({ title: t('closeTitle'), text: t('closeText'), action: t('closeNow'), danger: true }))
      close.run({ id: rootId });
  }

  async function askToDelete() {
    const text = t('deleteFolderText', { count: TRASH_DAYS });
    if (await confirm({ title: t('deleteFolderTitle', { name }), text, action: t('delete'), danger: true }))
      remove.run({ id });
  }

  return [
    {
      label: t('downloadAll'),
      icon: 'download-outline',
      onPress: () => saveDownload(driveApi.zip, { id }, `${name}.zip`),
    },
    actions.includes('invite') && {
      label: partnerWords('invitePartners'),
      icon: 'person-add-outline',
      onPress: goTo('invite'),
    },
    actions.includes('viewActivity') && {
      label: t('activity'),
      icon: 'pulse-outline',
      onPress: goTo('activity'),
    },
    actions.includes('viewTrash') && { label: t('trash'), icon: 'trash-bin-outline', onPress: goTo('trash') },
    actions.includes('manage') && {
      label: t('settings'),
      icon: 'settings-outline',
      onPress: goTo('settings'),
    },
    partners.length > 1 && {
      label: partnerWords('lastDayForAll'),
      icon: 'calendar-outline',
      onPress: onDeadline,
    },
    partners.some((share) => isOpenState(share.state)) && {
      label: t('close'),
      icon: 'lock-closed-outline',
      tone: 'amber',
      onPress: askToClose,
    },
    actions.includes('manage') &&
      id === rootId && { label: t('deleteFolder'), icon: 'trash-outline', tone: 'red', onPress: askToDelete },
  ];
}
