import type { PageInput } from '@pabal/contract/core/fields';
import { isLongSms } from '@pabal/contract/fax-sms/sms-length';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { allowed, type Staff } from '../core/actor';
import type { Context } from '../core/context';
import { keyset } from '../core/db/keyset';
import { found } from '../core/refusal';
import { attachmentsOf } from '../files/attachments';
import { files } from '../files/tables';
import { personOf } from '../orgs/people';
import { isWaiting } from './outcomes';
import { maySeeJob } from './policy';
import { sendJobs, sendResults } from './tables';

const wasStopped = sql<boolean>`${sendJobs.failed} > 0 and (
  select bool_or(held.status = 'failed' and held.error is null) from ${sendResults} held where held.job_id = ${sendJobs.id})`;

const selectJobs = (ctx: Context, actor: Staff, which: SQL | undefined) =>
  ctx.db
    .select({
      ...getTableColumns(sendJobs),
      sender: personOf(sendJobs.senderId),
      fileName: files.name,
      wasStopped,
      firstRecipient: { to: sendResults.to, name: sendResults.name },
    })
    .from(sendJobs)
    .innerJoin(sendResults, and(eq(sendResults.jobId, sendJobs.id), eq(sendResults.position, 1)))
    .leftJoin(files, eq(files.id, sendJobs.fileId))
    .where(and(maySeeJob(actor), which));

export async function listSendJobs(ctx: Context, actor: Staff, input: PageInput) {
  const page = keyset(input, 'desc', [sendJobs.createdAt, sendJobs.id]);
  const rows = await selectJobs(ctx, actor, page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (row) => [row.createdAt, row.id]);
}

export async function readSendJob(ctx: Context, actor: Staff, { id }: { id: string }) {
  const job = found(await selectJobs(ctx, actor, eq(sendJobs.id, id)));
  const [file = null] = await attachmentsOf(ctx, { kind: 'fax', id });
  const { claimedAt, position, ...resultColumns } = getTableColumns(sendResults);
  const waiting = await ctx.db.$count(sendResults, and(eq(sendResults.jobId, id), isWaiting));
  return {
    ...job,
    actions: allowed({ stop: waiting > 0 }),
    file,
    isLong: job.channel === 'sms' && isLongSms(job.body ?? ''),
    results: await ctx.db
      .select(resultColumns)
      .from(sendResults)
      .where(eq(sendResults.jobId, id))
      .orderBy(position),
  };
}
