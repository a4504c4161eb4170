import { driveErrors } from '@pabal/contract/drive/errors';
import { isOpenState } from '@pabal/contract/drive/shares';
import { and, desc, eq, sql } from 'drizzle-orm';
import { allowed, type Staff } from '../core/actor';
import type { Context } from '../core/context';
import { isAnyOf } from '../core/db/columns';
import { one, transaction } from '../core/db/database';
import { rateLimit } from '../core/rate-limit';
import { blobs, fileVersions } from '../files/tables';
import { personOf } from '../orgs/people';
import { openAsHost } from './access';
import { pleaseDownloadLetter } from './letters';
import { aboutItem, aboutShare, record, type Entry } from './log';
import { isMeantFor, shareState } from './policy';
import { findParties } from './parties';
import { partnerName } from './share-views';
import { items, reads, shares } from './tables';
import { writeToPartner } from './tell';

const oncePerHour = rateLimit({
  name: 'file-reminders',
  points: 1,
  seconds: 60 * 60,
  error: driveErrors.justReminded,
});

async function findHolders(ctx: Context, fileId: string, latest: number) {
  const theirs = (action: 'download' | 'preview') =>
    and(eq(reads.fileId, fileId), eq(reads.action, action), eq(reads.shareId, shares.id));
  const download = ctx.db
    .select({ version: reads.version, at: reads.at })
    .from(reads)
    .where(theirs('download'))
    .orderBy(desc(reads.version))
    .limit(1)
    .as('download');

  return ctx.db
    .select({
      id: shares.id,
      partnerName,
      state: shareState(ctx.clock.now()),
      has: sql<'latest' | 'older' | 'none'>`case
        when ${download.version} >= ${latest} then 'latest'
        when ${download.version} < ${latest} then 'older' else 'none' end`,
      version: download.version,
      downloadedAt: download.at,
      previewedLatest: sql<boolean>`exists (
        select from ${reads} where ${theirs('preview')} and ${reads.version} = ${latest})`,
    })
    .from(items)
    .innerJoin(shares, isMeantFor)
    .leftJoinLateral(download, sql`true`)
    .where(eq(items.id, fileId))
    .orderBy(shares.createdAt, shares.id);
}

export async function readHistory(ctx: Context, actor: Staff, { id }: { id: string }) {
  const { item, root } = await openAsHost(ctx, actor, id, 'file');
  const versions = await ctx.db
    .select({
      version: fileVersions.version,
      size: blobs.size,
      uploader: personOf(fileVersions.uploadedBy),
      createdAt: fileVersions.createdAt,
    })
    .from(fileVersions)
    .innerJoin(blobs, eq(blobs.id, fileVersions.blobId))
    .where(eq(fileVersions.fileId, id))
    .orderBy(desc(fileVersions.version));
  const holders = await findHolders(ctx, id, one(versions).version);
  const behind = holders.filter(({ has, state }) => has !== 'latest' && isOpenState(state));
  return {
    name: item.name,
    rootId: root.id,
    versions,
    holders,
    behind: behind.map((holder) => holder.id),
    actions: allowed({ remind: behind.length > 0 }),
  };
}

export const remindHolders = (ctx: Context, actor: Staff, { id }: { id: string }) =>
  transaction(ctx, async (ctx) => {
    const { name, rootId, versions, behind } = await readHistory(ctx, actor, { id });
    if (behind.length === 0) return { reminded: 0 };
    const { version } = one(versions);
    await oncePerHour.spend(ctx, `${id} ${version}`);

    const entries: Entry[] = [];
    for (const share of await findParties(ctx, isAnyOf(shares.id, behind))) {
      await writeToPartner(ctx, share, pleaseDownloadLetter(ctx, actor, share, name));
      entries.push({ ...aboutShare(share, 'remind'), ...aboutItem({ id, name }), version });
    }
    await record(ctx, actor, rootId, entries);
    return { reminded: entries.length };
  });
