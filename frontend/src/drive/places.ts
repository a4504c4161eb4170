import type { Area, Folder } from '@pabal/contract/drive/folders';
import { translate } from './strings';

export const areaPaths = { webdrive: '/drive', fileroom: '/file-room' };

export const folderPath = ({ area, id }: { area: Area; id: string }) => `${areaPaths[area]}/${id}`;

/** The top of a shared folder or of the file room, or one of the pages that belong to it as a whole. */
export const rootPath = ({ area, rootId }: Folder, page?: 'invite' | 'activity' | 'trash' | 'settings') =>
  folderPath({ area, id: rootId }) + (page ? `/${page}` : '');

/** The folders from the top down to this one. The file room's own name follows the reader's language. */
export const wayTo = (folder: Folder) =>
  [...folder.trail, folder].map(({ id, name }) => ({
    id,
    name: folder.area === 'fileroom' && id === folder.rootId ? translate('fileroom') : name,
  }));

export const rootNameOf = (folder: Folder) => wayTo(folder)[0]?.name ?? folder.name;
