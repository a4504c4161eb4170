import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context, Links } from '../core/context';
import { prepared } from '../core/db/database';
import { isReadableBy } from '../documents/policy';
import { documents, documentVersions } from '../documents/tables';
import { isLatestVersion } from '../documents/version-store';
import { blobs, files } from '../files/tables';
import { members } from '../orgs/tables';
import { wasReceivedBy } from './policy';
import { transferRecipients as recipients, transfers } from './tables';

/** A copy saved by hand names no transfer, so its bytes tell: the last one that brought them to the company. */
const transferOfBytes = sql`(
  select brought.id from ${files} carried
  join ${transfers} brought on carried.owner_kind = 'transfer' and brought.id = carried.owner_id
  join ${recipients} on ${recipients.transferId} = brought.id
  join ${members} on ${members.id} = ${recipients.readBy}
  where ${blobs.accountId} <> ${documents.orgId}
    and carried.blob_id = ${blobs.id} and ${members.orgId} = ${documents.orgId}
  order by brought.superseded_at desc nulls first limit 1)`;

const selectSuperseded = prepared((db) =>
  db
    .select({
      documentId: documents.id,
      transferId: transfers.id,
      senderName: transfers.fromOrgName,
      at: transfers.supersededAt,
    })
    .from(documents)
    .innerJoin(documentVersions, isLatestVersion)
    .innerJoin(files, eq(files.id, documentVersions.fileId))
    .innerJoin(blobs, eq(blobs.id, files.blobId))
    .innerJoin(transfers, eq(transfers.id, sql`coalesce(${documents.transferId}, ${transferOfBytes})`))
    .where(
      and(
        sql`${documents.id} = any((select ${sql.placeholder('ids')}::uuid[])::uuid[])`,
        isNotNull(transfers.supersededAt),
      ),
    )
    .prepare('superseded_documents'),
);

/** A correction can be corrected in turn. To join: each one's `chain.id`, numbered by `chain.step`. */
export const chainFrom = (supersededId: string) => sql`(
  with recursive chain (id, step) as (
    select ${supersededId}::uuid, 0
    union all select next.id, step + 1 from ${transfers} next join chain on next.supersedes_id = chain.id)
  select * from chain where step > 0) chain`;

/** The last correction that the actor can open, in the archive or in the Inbox. */
async function newestWithinReach(ctx: Context, actor: Staff, supersededId: string) {
  const steps = await ctx.db
    .select({ transferId: transfers.id, documentId: documents.id, wasReceived: wasReceivedBy(actor) })
    .from(transfers)
    .innerJoin(chainFrom(supersededId), sql`chain.id = ${transfers.id}`)
    .leftJoin(documents, and(eq(documents.transferId, transfers.id), isReadableBy(actor)))
    .orderBy(sql`chain.step desc`);
  const newest = steps.find(({ documentId, wasReceived }) => documentId ?? wasReceived);
  return newest?.documentId ? { documentId: newest.documentId } : { transferId: newest?.transferId };
}

export const corrections: Links['corrections'] = {
  async supersededAmong(ctx, ids) {
    if (ids.length === 0) return [];
    const rows = await selectSuperseded(ctx.db).execute({ ids });
    return rows.map(({ documentId }) => documentId);
  },
  async of(ctx, actor, id) {
    const [superseded] = await selectSuperseded(ctx.db).execute({ ids: [id] });
    if (!superseded?.at) return null;
    const { at, senderName, transferId } = superseded;
    return { at, senderName, ...(await newestWithinReach(ctx, actor, transferId)) };
  },
};
