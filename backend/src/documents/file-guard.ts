import { errors } from '@pabal/contract/core/errors';
import { and, eq, isNotNull } from 'drizzle-orm';
import { isStaff } from '../core/actor';
import { refuseUnless } from '../core/refusal';
import type { FileGuard } from '../files/policy';
import type { FindMark } from '../files/previews/owner';
import { findDocument } from './read';
import { documents } from './tables';

export const guardDocumentFile: FileGuard = async (ctx, actor, file) => {
  refuseUnless(isStaff(actor), errors.notFound);
  await findDocument(ctx, actor, file.ownerId);
};

export const markOfDocument: FindMark = async (ctx, id) => {
  if (await ctx.db.$count(documents, and(eq(documents.id, id), isNotNull(documents.voidedAt)))) return 'void';
  return (await ctx.links.corrections.supersededAmong(ctx, [id])).length > 0 ? 'superseded' : null;
};
