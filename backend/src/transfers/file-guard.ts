import { errors } from '@pabal/contract/core/errors';
import { refuseUnless } from '../core/refusal';
import type { FileGuard } from '../files/policy';
import { sidesOf } from './policy';
import { openTransfer } from './receipts';

export const guardTransferFile: FileGuard = async (ctx, actor, { ownerId }, use) => {
  const { receipts } = await sidesOf(ctx, actor, ownerId);
  if (receipts.every((receipt) => receipt.readAt)) return;

  // A thumbnail shows content but records nothing, so it has to wait for the receipt.
  refuseUnless(use !== 'thumbnail', errors.notFound);
  return (ctx) => openTransfer(ctx, actor, ownerId);
};
