import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import type { FileRecord } from '@pabal/contract/files';
import { call } from '@/src/api/client';
import { askText } from '@/src/components/overlays/ask-text';
import { attempt, toast } from '@/src/components/overlays/toasts';
import { chooseFiles } from '@/src/files/choose-files';
import type { LocalFile } from '@/src/files/local-file';
import { queueUploads } from '@/src/files/upload-queue';
import { newId } from '@/src/utils/new-id';
import { confirmReplacing, confirmWidening } from './confirm-namesakes';
import { translate } from './strings';

/** A folder, and the one partner that the host has picked, if any. */
export interface Destination {
  folder: Folder;
  shareId?: string;
}

/** Makes the folders that dropped files came in, or finds them. Returns the files by their folder's id. */
async function sortIntoFolders(files: LocalFile[], { folder, shareId }: Destination) {
  const made = new Map<string, string>();
  const sorted = new Map<string, LocalFile[]>();
  for (const file of files) {
    let parentId = folder.id;
    for (const name of file.folders ?? []) {
      const path = `${parentId}/${name}`;
      parentId =
        made.get(path) ?? (await call(driveApi.createFolder, { parentId, name, shareId, reuse: true })).id;
      made.set(path, parentId);
    }
    sorted.set(parentId, [...(sorted.get(parentId) ?? []), file]);
  }
  return sorted;
}

/** Says when a whole batch has arrived, since its rows may lie far down the list. */
function announcerOf(count: number) {
  let arrived = 0;
  return ({ name, version }: FileRecord) => {
    if (++arrived < count) return;
    const alone = version > 1 ? 'uploadedVersion' : 'uploadedOne';
    toast(translate(count > 1 ? 'uploadedMany' : alone, { count, name, version }));
  };
}

export const uploadInto = (destination: Destination, files: LocalFile[]) =>
  attempt(async () => {
    const { folder, shareId } = destination;
    const isForAll = !shareId && !folder.shareId;
    const reachesAllPartners = isForAll && folder.actions.includes('invite');
    if (reachesAllPartners && !(await confirmWidening(folder.id, files))) return;
    if (folder.area === 'fileroom' && !(await confirmReplacing(folder.id, files, isForAll))) return;

    const sorted = await sortIntoFolders(files, destination);
    const batchId = newId();
    const onUploaded = announcerOf(files.length);
    for (const [folderId, group] of sorted)
      queueUploads(group, { target: { folderId, shareId, batchId }, onUploaded });
  });

export const chooseAndUpload = (destination: Destination) =>
  attempt(async () => uploadInto(destination, await chooseFiles()));

export const askForNewFolder = ({ folder, shareId }: Destination) =>
  askText({
    icon: 'folder-outline',
    title: translate('newFolder'),
    label: translate('nameColumn'),
    action: translate('create'),
    save: (name) => call(driveApi.createFolder, { parentId: folder.id, shareId, name }),
  });
