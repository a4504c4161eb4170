import { activityApi } from './drive/activity';
import { foldersApi } from './drive/folders';
import { itemsApi } from './drive/items';
import { sharesApi } from './drive/shares';

/** The web drive, and the file room, which is the same thing without partners. */
export const driveApi = { ...foldersApi, ...itemsApi, ...sharesApi, ...activityApi };
