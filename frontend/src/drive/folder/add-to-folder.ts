import { driveApi } from '@pabal/contract/drive';
import { call } from '@/src/api/client';
import { askText } from '@/src/components/overlays/ask-text';
import { attempt } from '@/src/components/overlays/toasts';
import { chooseFiles } from '@/src/files/choose-files';
import type { LocalFile } from '@/src/files/local-file';
import { queueUploads } from '@/src/files/upload-queue';
import { newId } from '@/src/utils/new-id';
import { translate } from './strings';

/** A folder, and the one partner that the host has picked, if any. */
export interface Destination {
  folderId: string;
  shareId?: string;
}

/** Makes the folders that dropped files came in, or finds them. Returns the files by their folder's id. */
async function sortIntoFolders(files: LocalFile[], { folderId, shareId }: Destination) {
  const made = new Map<string, string>();
  const sorted = new Map<string, LocalFile[]>();
  for (const file of files) {
    let parentId = folderId;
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

export const uploadInto = (destination: Destination, files: LocalFile[]) =>
  attempt(async () => {
    const batchId = newId();
    for (const [folderId, group] of await sortIntoFolders(files, destination))
      queueUploads(group, { target: { ...destination, folderId, batchId } });
  });

export const chooseAndUpload = (destination: Destination) =>
  attempt(async () => uploadInto(destination, await chooseFiles()));

export const askForNewFolder = ({ folderId, shareId }: Destination) =>
  askText({
    icon: 'folder-outline',
    title: translate('newFolder'),
    label: translate('nameColumn'),
    action: translate('create'),
    save: (name) => call(driveApi.createFolder, { parentId: folderId, shareId, name }),
  });
