import * as z from 'zod';
import { bytes, endpoint } from '../core/endpoint';
import { byId, id, nothing, pageInput, pageOf, text, timestamp } from '../core/fields';
import { fileName } from '../files';
import { person } from '../people';
import { MAX_SELECTION } from './limits';
import { shareStates } from './shares';

export const itemKinds = ['file', 'folder'] as const;
export const itemSorts = ['name', 'newest', 'oldest', 'largest'] as const;
export type ItemSort = (typeof itemSorts)[number];

/** A file or a subfolder. A folder has size 0, version 1, and no `mime` or `sha256`. */
const item = z.object({
  id,
  kind: z.enum(itemKinds),
  ownerOrgId: id,
  folderId: id,
  name: z.string(),
  size: z.number(),
  mime: z.string().nullable(),
  sha256: z.string().nullable(),
  version: z.number(),
  /** Who added the latest version. */
  uploadedBy: id,
  uploader: person,
  createdAt: timestamp,
  updatedAt: timestamp,
  /** What was private in one shared folder is for the `host` alone once it is moved to another. */
  audience: z.enum(['all', 'private', 'host']),
  privateTo: z.string().nullable(),
  /** For the host: how many partners a file is meant for, and how many have downloaded its latest version. */
  holders: z.object({ latest: z.number(), total: z.number() }).nullable(),
  /** For a partner: the newest version that they have downloaded. */
  downloadedVersion: z.number().nullable(),
  /** In search results: the name of the folder that holds it. */
  location: z.string().nullable(),
  actions: z.array(z.enum(['rename', 'move', 'delete', 'viewHistory'])),
});
export type DriveItem = z.output<typeof item>;

const trashedItem = item
  .pick({ id: true, kind: true, name: true, size: true, privateTo: true })
  .extend({ trashedAt: timestamp, trashedBy: person, purgeAt: timestamp });
export type TrashedItem = z.output<typeof trashedItem>;

/** What one partner has of a file. The id is their share's. */
const holder = z.object({
  id,
  partnerName: z.string(),
  state: z.enum(shareStates),
  has: z.enum(['latest', 'older', 'none']),
  version: z.number().nullable(),
  downloadedAt: timestamp.nullable(),
  previewedLatest: z.boolean(),
});
export type Holder = z.output<typeof holder>;

const ids = z.array(id).min(1).max(MAX_SELECTION);
const move = z.object({ ids, folderId: id });

export const itemsApi = {
  items: endpoint({
    method: 'GET',
    path: '/files',
    summary: 'The files, or the subfolders, of a folder. `q` searches names in it and below it',
    caller: 'member',
    input: pageInput.extend({
      folderId: id,
      kind: z.enum(itemKinds).default('file'),
      sort: z.enum(itemSorts).default('name'),
      q: text(100).optional(),
    }),
    output: pageOf(item),
    refreshOn: ['folder.updated', 'share.updated', 'activity.logged'],
  }),
  changeFile: endpoint({
    method: 'PATCH',
    path: '/files/:id',
    summary: 'Renames or moves a file',
    caller: 'member',
    input: byId.extend({ name: fileName.optional(), folderId: id.optional() }),
    output: item,
  }),
  deleteFile: endpoint({
    method: 'DELETE',
    path: '/files/:id',
    summary: 'Moves a file to the trash. A partner can withdraw their own uploads',
    caller: 'member',
    input: byId,
    output: nothing,
  }),
  checkMove: endpoint({
    method: 'POST',
    path: '/drive/check-move',
    summary: 'Names the partners who would gain or lose something by a move, and moves nothing',
    caller: 'staff',
    input: move,
    output: z.object({ gaining: z.array(z.string()), losing: z.array(z.string()) }),
  }),
  moveItems: endpoint({
    method: 'POST',
    path: '/drive/move',
    summary: 'Moves files and folders: all of them or none',
    caller: 'staff',
    input: move,
    output: nothing,
  }),
  deleteItems: endpoint({
    method: 'POST',
    path: '/drive/delete',
    summary: 'Moves files and folders to the trash: all of them or none',
    caller: 'member',
    input: z.object({ ids }),
    output: nothing,
  }),
  restoreItems: endpoint({
    method: 'POST',
    path: '/drive/restore',
    summary: 'Takes files and folders out of the trash, under a new name where theirs has been taken',
    caller: 'staff',
    input: z.object({ ids }),
    output: nothing,
  }),
  trash: endpoint({
    method: 'GET',
    path: '/folders/:id/trash',
    summary: 'What the caller can restore in a shared folder or the file room, last deleted first',
    caller: 'staff',
    input: pageInput.extend({ id }),
    output: pageOf(trashedItem),
    refreshOn: ['folder.updated'],
  }),
  zip: endpoint({
    method: 'GET',
    path: '/folders/:id/zip',
    summary: 'Streams a folder as a zip, or only the `ids` in it, which are separated by commas',
    caller: 'member',
    input: byId.extend({
      ids: text(MAX_SELECTION * 37)
        .transform((list) => list.split(','))
        .pipe(ids)
        .optional(),
    }),
    output: bytes,
  }),
  history: endpoint({
    method: 'GET',
    path: '/files/:id/history',
    summary: 'For the host: a file’s versions, and which one each partner has downloaded',
    caller: 'staff',
    input: byId,
    output: z.object({
      name: z.string(),
      versions: z.array(
        z.object({ version: z.number(), size: z.number(), uploader: person, createdAt: timestamp }),
      ),
      holders: z.array(holder),
      actions: z.array(z.enum(['remind'])),
    }),
    refreshOn: ['folder.updated', 'share.updated', 'activity.logged'],
  }),
  remind: endpoint({
    method: 'POST',
    path: '/files/:id/remind',
    summary: 'Mails the partners with an open share who have not downloaded the latest version',
    caller: 'staff',
    input: byId,
    output: z.object({ reminded: z.number() }),
  }),
};
