import { errors } from '@pabal/contract/core/errors';
import { isStaff } from '../core/actor';
import { refuseUnless } from '../core/refusal';
import type { FileGuard } from '../files/policy';
import { findDocument } from './read';

export const guardDocumentFile: FileGuard = async (ctx, actor, file) => {
  refuseUnless(isStaff(actor), errors.notFound);
  await findDocument(ctx, actor, file.ownerId);
};
