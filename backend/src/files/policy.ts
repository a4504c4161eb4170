import { errors } from '@pabal/contract/core/errors';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { refuseUnless } from '../core/refusal';
import type { fileOwnerKind } from './tables';

export type OwnerKind = (typeof fileOwnerKind.enumValues)[number];

export interface Owner {
  kind: OwnerKind;
  id: string;
}

/** One version of a file. */
export interface StoredFile {
  id: string;
  ownerKind: OwnerKind;
  ownerId: string;
  name: string;
  version: number;
  latestVersion: number;
  blobId: string;
  size: number;
  mime: string;
  sha256: string;
  createdAt: Date;
}

/** `details` shows the name and size only. */
export type FileUse = 'details' | 'thumbnail' | 'preview' | 'download';

/** A part is one range or one page. The owner counts the parts of one reading once. */
export type RecordRead = (ctx: Context, read: { isPart: boolean }) => Promise<unknown>;

/**
 * An owner's check: it throws a refusal unless the actor may use the file so. It may return what to record,
 * which runs just before a preview or a download hands over any content, and never for HEAD.
 */
export type FileGuard = (
  ctx: Context,
  actor: Actor,
  file: StoredFile,
  use: FileUse,
) => Promise<RecordRead | void>;

declare module '../core/context' {
  interface Links {
    fileGuards: Record<Exclude<OwnerKind, 'upload'>, FileGuard>;
  }
}

export const guardFile: FileGuard = async (ctx, actor, file, use) =>
  file.ownerKind === 'upload'
    ? refuseUnless(file.ownerId === actor.memberId, errors.notFound)
    : ctx.links.fileGuards[file.ownerKind](ctx, actor, file, use);
