import { errors } from '@pabal/contract/core/errors';
import { and, eq, isNotNull } from 'drizzle-orm';
import { refuseUnless } from '../core/refusal';
import type { FileGuard } from '../files/policy';
import type { FindMark } from '../files/previews/owner';
import { sidesOf } from './policy';
import { openTransfer } from './receipts';
import { transfers } from './tables';

export const guardTransferFile: FileGuard = async (ctx, actor, { ownerId }, use) => {
  const { receipts } = await sidesOf(ctx, actor, ownerId);
  if (receipts.every((receipt) => receipt.readAt)) return;

  // A thumbnail shows content but records nothing, so it has to wait for the receipt.
  refuseUnless(use !== 'thumbnail', errors.notFound);
  return (ctx) => openTransfer(ctx, actor, ownerId);
};

export const markOfTransfer: FindMark = async (ctx, { ownerId }) =>
  (await ctx.db.$count(transfers, and(eq(transfers.id, ownerId), isNotNull(transfers.supersededAt))))
    ? 'superseded'
    : null;
