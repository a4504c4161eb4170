import { and, eq, lte, notExists, sql } from 'drizzle-orm';
import { defineJob } from '../core/jobs';
import { eraseBlob } from './blobs';
import { dropFiles } from './service';
import { blobs, files, fileVersions } from './tables';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNATTACHED_DAYS = 30;
const UNREFERENCED_DAYS = 7;

/** Works from rows and never lists the storage, so a wrong or older database cannot make it erase the archive. */
export const sweepStorage = defineJob({
  name: 'sweep-storage',
  cron: '40 18 * * *',
  slow: true,
  async run(ctx) {
    const daysAgo = (days: number) => new Date(ctx.clock.now().getTime() - days * DAY_MS);
    await dropFiles(
      ctx,
      sql`${eq(files.ownerKind, 'upload')} and ${lte(files.createdAt, daysAgo(UNATTACHED_DAYS))}`,
    );

    const isAbandoned = and(
      lte(blobs.releasedAt, daysAgo(UNREFERENCED_DAYS)),
      notExists(ctx.db.select().from(fileVersions).where(eq(fileVersions.blobId, blobs.id))),
    );
    for (const { id } of await ctx.db.select({ id: blobs.id }).from(blobs).where(isAbandoned)) {
      await eraseBlob(ctx, and(eq(blobs.id, id), isAbandoned));
    }
  },
});
