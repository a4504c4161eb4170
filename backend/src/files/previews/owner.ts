import type { FileMark } from '@pabal/contract/previews';
import type { Context } from '../../core/context';
import type { OwnerKind, StoredFile } from '../policy';

export type FindMark = (ctx: Context, file: StoredFile) => Promise<FileMark | null>;

declare module '../../core/context' {
  interface Links {
    fileMarks: Partial<Record<OwnerKind, FindMark>>;
  }
}

async function linkToOwner(ctx: Context, { ownerKind, ownerId: id }: StoredFile) {
  if (ownerKind === 'folder')
    return (await ctx.links.isFileRoomFolder(ctx, id)) ? `/file-room/${id}` : `/drive/${id}`;
  return {
    upload: '/',
    document: `/documents/${id}`,
    transfer: `/transfers/${id}`,
    message: `/messages/${id}`,
    notice: `/notices/${id}`,
    approval: `/approvals/${id}`,
    fax: '/fax-sms',
  }[ownerKind];
}

/** What a viewer that shows the file alone must know of the record that holds it. */
export const describeOwner = async (ctx: Context, file: StoredFile) => ({
  ownerLink: await linkToOwner(ctx, file),
  mark: (await ctx.links.fileMarks[file.ownerKind]?.(ctx, file)) ?? null,
});
