import * as z from 'zod';
import { endpoint } from '../core/endpoint';
import { byId, flag, id, nothing, pageInput, pageOf, text, timestamp } from '../core/fields';
import { fileName } from '../files';
import { person } from '../people';
import { share } from './shares';

export const areas = ['fileroom', 'webdrive'] as const;
export type Area = (typeof areas)[number];

const folder = z.object({
  id,
  orgId: id,
  orgName: z.string(),
  parentId: id.nullable(),
  /** The shared folder, or the top of the file room. */
  rootId: id,
  name: z.string(),
  area: z.enum(areas),
  /** The folders above it, from the top. */
  trail: z.array(z.object({ id, name: z.string() })),
  /** Set when it is private between the host and one partner. */
  shareId: id.nullable(),
  owner: person.nullable(),
  partnersSeeAll: z.boolean(),
  /** For a partner. */
  share: share.nullable(),
  /** For the host company. */
  host: z
    .object({
      companyWide: z.boolean(),
      memberIds: z.array(id),
      departmentIds: z.array(id),
      partnerCount: z.number(),
      uploadedCount: z.number(),
    })
    .nullable(),
  actions: z.array(z.enum(['upload', 'invite', 'viewActivity', 'viewTrash', 'manage'])),
});
export type Folder = z.output<typeof folder>;

const sharedFolder = z.object({
  id,
  name: z.string(),
  area: z.enum(areas),
  owner: person,
  partnerCount: z.number(),
  /** The first three. */
  partnerNames: z.array(z.string()),
  openCount: z.number(),
  /** The last day of the open share that ends first. */
  nextExpiresOn: z.string().nullable(),
  isAskedForTime: z.boolean(),
  hasNews: z.boolean(),
  lastActivityAt: timestamp,
});
export type SharedFolder = z.output<typeof sharedFolder>;

const treeNode = z.object({
  id,
  parentId: id.nullable(),
  name: z.string(),
  privateTo: z.string().nullable(),
});
export type TreeNode = z.output<typeof treeNode>;

/** Who in the company may open a shared folder, besides its owner and the admins. */
const colleagues = {
  companyWide: z.boolean().optional(),
  memberIds: z.array(id).max(500).optional(),
  departmentIds: z.array(id).max(100).optional(),
};

export const foldersApi = {
  sharedFolders: endpoint({
    method: 'GET',
    path: '/folders',
    summary: 'The company’s shared folders that are open to the caller, newest first',
    caller: 'staff',
    input: pageInput.extend({ q: text(100).optional(), trashed: flag.default(false) }),
    output: pageOf(sharedFolder),
    refreshOn: ['folder.updated', 'share.updated', 'activity.logged'],
  }),
  fileRoom: endpoint({
    method: 'GET',
    path: '/file-room',
    summary: 'The top folder of the company’s file room',
    caller: 'staff',
    input: nothing,
    output: folder,
  }),
  folder: endpoint({
    method: 'GET',
    path: '/folders/:id',
    summary: 'One folder, with the way to it and what the caller may do in it',
    caller: 'member',
    input: byId,
    output: folder,
    refreshOn: ['folder.updated', 'share.updated'],
  }),
  tree: endpoint({
    method: 'GET',
    path: '/folders/:id/tree',
    summary: 'Every folder below this one, by name',
    caller: 'staff',
    input: byId,
    output: z.object({ folders: z.array(treeNode) }),
    refreshOn: ['folder.updated'],
  }),
  createFolder: endpoint({
    method: 'POST',
    path: '/folders',
    summary:
      'Makes a subfolder or, without a parent, a shared folder or a folder at the top of the file room',
    caller: 'member',
    input: z.object({
      area: z.enum(areas).default('webdrive'),
      name: fileName,
      parentId: id.nullish(),
      /** Keeps a subfolder between the host and this one partner. */
      shareId: id.optional(),
      /** Answers with the subfolder of that name if there is one, as when a folder is dropped again. */
      reuse: z.boolean().optional(),
      /** Partners see each other's uploads. It cannot be changed later. */
      partnersSeeAll: z.boolean().optional(),
      ...colleagues,
    }),
    output: folder,
  }),
  changeFolder: endpoint({
    method: 'PATCH',
    path: '/folders/:id',
    summary: 'Renames or moves a folder, or changes the colleagues that a shared folder is open to',
    caller: 'member',
    input: byId.extend({ name: fileName.optional(), parentId: id.nullish(), ...colleagues }),
    output: folder,
  }),
  deleteFolder: endpoint({
    method: 'DELETE',
    path: '/folders/:id',
    summary: 'Moves a folder to the trash. For a shared folder, that revokes its shares',
    caller: 'member',
    input: byId,
    output: nothing,
  }),
  visit: endpoint({
    method: 'POST',
    path: '/folders/:id/visit',
    summary: 'Clears the caller’s mark for new files, and tells when they last looked',
    caller: 'member',
    input: byId,
    output: z.object({ lastSeenAt: timestamp.nullable() }),
  }),
};
