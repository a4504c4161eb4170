import { errors } from '@pabal/contract/core/errors';
import { eq } from 'drizzle-orm';
import { isStaff } from '../core/actor';
import { one } from '../core/db/database';
import { refuseUnless } from '../core/refusal';
import type { FileGuard } from '../files/policy';
import type { FindMark } from '../files/previews/owner';
import { findDocument } from './read';
import { documents } from './tables';
import { filesOf, loadVersion } from './version-store';

export const guardDocumentFile: FileGuard = async (ctx, actor, file) => {
  refuseUnless(isStaff(actor), errors.notFound);
  await findDocument(ctx, actor, file.ownerId);
};

export const markOfDocument: FindMark = async (ctx, { ownerId, sha256 }) => {
  const { voidedAt, latestVersion } = one(
    await ctx.db.select().from(documents).where(eq(documents.id, ownerId)),
  );
  if (voidedAt) return 'void';
  if ((await ctx.links.corrections.supersededAmong(ctx, [ownerId])).length > 0) return 'superseded';
  const current = filesOf(await loadVersion(ctx, ownerId, latestVersion));
  return current.some((file) => file.sha256 === sha256) ? null : 'outdated';
};
