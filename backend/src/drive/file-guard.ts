import { errors } from '@pabal/contract/core/errors';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { Refusal, refuseUnless } from '../core/refusal';
import type { FileGuard } from '../files/policy';
import { openItem } from './access';
import { aboutItem, record, recordOnce } from './log';
import { items, roots } from './tables';

export const guardFolderFile: FileGuard = async (ctx, actor, file, use) => {
  const { root, share } = await openItem(ctx, actor, file.id).catch((error: unknown) => {
    // Nobody asks for a thumbnail, so a refused one is no attempt.
    throw use === 'thumbnail' && error instanceof Refusal ? new Refusal(error.spec) : error;
  });
  refuseUnless(!share || file.version === file.latestVersion, errors.notFound);
  if (use === 'details' || use === 'thumbnail' || root.area === 'fileroom') return;

  const entry = { action: use, ...aboutItem(file), version: file.version, shareId: share?.id };
  return (ctx, { isPart }) =>
    isPart ? recordOnce(ctx, actor, root.id, entry) : record(ctx, actor, root.id, [entry]);
};

export async function isFileRoomFolder(ctx: Context, folderId: string) {
  const inFileRoom = await ctx.db
    .select({ id: items.id })
    .from(items)
    .innerJoin(roots, eq(roots.id, items.rootId))
    .where(and(eq(items.id, folderId), eq(roots.area, 'fileroom')));
  return inFileRoom.length > 0;
}
