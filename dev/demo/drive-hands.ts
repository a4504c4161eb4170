import { randomUUID } from 'node:crypto';
import type { Actor, Staff } from '@pabal/backend/core/actor';
import type { Context } from '@pabal/backend/core/context';
import { transaction } from '@pabal/backend/core/db/database';
import { createFolder } from '@pabal/backend/drive/folders';
import { createShare } from '@pabal/backend/drive/invites';
import { acceptShare } from '@pabal/backend/drive/shares';
import { folderUploads } from '@pabal/backend/drive/uploads';
import { writeBlob } from '@pabal/backend/files/blobs';
import { openFile } from '@pabal/backend/files/service';

type Terms = Partial<Parameters<typeof createShare>[2]>;

/** Does in the drive what a person would, through its services. For demo data and benchmarks. */
export function driveHands(ctx: Context) {
  const batches = new Map<string, string>();

  const invite = (host: Staff, folderId: string, partnerEmail: string, terms: Terms = {}) =>
    createShare(ctx, host, { folderId, partnerEmail, canUpload: true, note: '', ...terms });

  return {
    invite,
    admit: async (host: Staff, folderId: string, partner: Actor, terms?: Terms) =>
      (await acceptShare(ctx, partner, { id: await invite(host, folderId, partner.email, terms) })).id,

    folder: (actor: Actor, name: string, more: Partial<Parameters<typeof createFolder>[2]> = {}) =>
      createFolder(ctx, actor, { area: 'webdrive', name, ...more }),

    upload: async (
      actor: Actor,
      folderId: string,
      name: string,
      content: Uint8Array | Promise<Uint8Array>,
      shareId?: string,
    ) => {
      if (!batches.has(folderId)) batches.set(folderId, randomUUID());
      const target = { folderId, shareId, batchId: batches.get(folderId) };
      const blob = await writeBlob(ctx, await folderUploads.admit(ctx, actor, target), [await content]);
      return transaction(ctx, (ctx) => folderUploads.store(ctx, actor, target, { name, blob }));
    },

    download: async (actor: Actor, ...ids: string[]) => {
      for (const id of ids) await (await openFile(ctx, actor, { id }, 'download')).recordRead();
    },
  };
}
