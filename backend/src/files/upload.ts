import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { filesApi } from '@pabal/contract/files';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { createOnce } from '../core/http/idempotency';
import type { Http } from '../core/http/route';
import { discardBlob } from './blobs';
import { guardFile } from './policy';
import { receiveUpload } from './receive';
import { findFile, keepAsOwnUpload, storageAccountOf, type Upload } from './service';

type UploadInput = ParsedInputOf<typeof filesApi.upload>;
export type FolderTarget = UploadInput & { folderId: string };

export interface FolderUploads {
  /** Refuses before any byte is stored. Returns the organization whose storage the file will use. */
  admit(ctx: Context, actor: Actor, target: FolderTarget): Promise<string>;
  /** Runs in a transaction once the bytes are stored. Checks access again, and returns the file's id. */
  store(ctx: Context, actor: Actor, target: FolderTarget, upload: Upload): Promise<string>;
}

declare module '../core/context' {
  interface Links {
    folderUploads: FolderUploads;
  }
}

export async function uploadFile(ctx: Context, actor: Actor, input: UploadInput, http: Http) {
  const { folderUploads } = ctx.links;
  const target = input.folderId ? { ...input, folderId: input.folderId } : undefined;
  const accountId = target ? await folderUploads.admit(ctx, actor, target) : storageAccountOf(actor);
  const upload = await receiveUpload(ctx, accountId, http);

  let keptBlobId: string | undefined;
  try {
    const id = await createOnce(ctx, actor, http.req, (ctx) =>
      target ? folderUploads.store(ctx, actor, target, upload) : keepAsOwnUpload(ctx, actor, upload),
    );
    const file = await findFile(ctx, id);
    keptBlobId = file.blobId;
    // A repeat answers with the earlier file only if the caller may still see it.
    if (keptBlobId !== upload.blob.id) await guardFile(ctx, actor, file, 'details');
    http.res.status(201);
    return { ...file, folderId: file.ownerKind === 'folder' ? file.ownerId : undefined };
  } finally {
    // The upload was refused after all, or was a repeat of one that is already stored.
    if (keptBlobId !== upload.blob.id) await discardBlob(ctx, upload.blob.id);
  }
}
