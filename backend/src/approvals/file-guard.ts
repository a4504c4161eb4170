import { errors } from '@pabal/contract/core/errors';
import { refuseUnless } from '../core/refusal';
import type { FileGuard } from '../files/policy';
import { isVisibleApproval } from './policy';
import { approvals } from './tables';

export const guardApprovalFile: FileGuard = async (ctx, actor, file) =>
  refuseUnless(await ctx.db.$count(approvals, isVisibleApproval(actor, file.ownerId)), errors.notFound);
