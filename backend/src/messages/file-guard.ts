import { found } from '../core/refusal';
import type { FileGuard } from '../files/policy';
import { findMessage } from './policy';
import { openMessage } from './receipts';

/** A recipient who reads an attachment has opened its message. */
export const guardMessageFile: FileGuard = async (ctx, actor, file) => {
  const { id, recipientId } = found(await findMessage(ctx, actor, file.ownerId));
  if (recipientId) return (ctx) => openMessage(ctx, actor, id);
};
