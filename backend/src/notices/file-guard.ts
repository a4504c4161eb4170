import type { FileGuard } from '../files/policy';
import { requireNotice } from './policy';

export const guardNoticeFile: FileGuard = async (ctx, actor, file) => {
  await requireNotice(ctx, actor, file.ownerId);
};
