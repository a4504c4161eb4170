import { errors } from '@pabal/contract/core/errors';
import { Refusal } from '../core/refusal';
import type { FolderUploads } from '../files/upload';

export const folderUploads: FolderUploads = {
  admit: () => Promise.reject(new Refusal(errors.notFound)),
  store: () => Promise.reject(new Refusal(errors.notFound)),
};
