import type { Channel } from '@pabal/contract/fax-sms/records';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { found } from '../core/refusal';
import { notify } from '../notifications/notify';
import { adminIdsOf } from '../orgs/members';
import { deliveryReport, type DeliveryReport, type SendOutcome } from './carriers';
import { maySeeJob } from './policy';
import { sendJobs, sendResults } from './tables';

type JobRow = typeof sendJobs.$inferSelect;

/** A recipient that the carrier has not been given yet. */
export const isWaiting = and(eq(sendResults.status, 'pending'), isNull(sendResults.claimedAt));

export async function announceProgress(
  ctx: Context,
  { id, orgId, senderId }: Pick<JobRow, 'id' | 'orgId' | 'senderId'>,
) {
  await publish(ctx, { event: 'sendjob.progress', id, to: [senderId, ...(await adminIdsOf(ctx, orgId))] });
}

async function finishJob(ctx: Context, { id, senderId, channel, total, failed }: JobRow) {
  await ctx.db
    .update(sendJobs)
    .set({ state: failed === total ? 'failed' : 'done' })
    .where(eq(sendJobs.id, id));
  if (failed === 0) return;

  const name = channel === 'fax' ? { en: 'fax', ko: '팩스' } : { en: 'SMS', ko: '문자' };
  await notify(ctx, {
    to: [senderId],
    kind: 'fax',
    text: {
      en: `Your ${name.en} did not reach ${failed} of ${total}`,
      ko: `${name.ko} ${total}건 중 ${failed}건을 보내지 못했습니다`,
    },
    subjectId: id,
    link: `/fax-sms/sent/${id}`,
  });
}

async function tally(ctx: Context, jobId: string, counter: 'sent' | 'failed', count = 1) {
  const job = one(
    await ctx.db
      .update(sendJobs)
      .set({ [counter]: sql`${sendJobs[counter]} + ${count}` })
      .where(eq(sendJobs.id, jobId))
      .returning(),
  );
  if (job.sent + job.failed === job.total) await finishJob(ctx, job);
  await announceProgress(ctx, job);
}

/** The first final outcome of a recipient stands, so a repeated report counts once. */
export function recordOutcome(ctx: Context, resultId: string, outcome: SendOutcome) {
  return transaction(ctx, async (ctx) => {
    const [result] = await ctx.db
      .update(sendResults)
      .set(outcome)
      .where(and(eq(sendResults.id, resultId), eq(sendResults.status, 'pending')))
      .returning({ jobId: sendResults.jobId });
    if (!result || outcome.status === 'pending') return;
    await tally(ctx, result.jobId, outcome.status === 'delivered' ? 'sent' : 'failed');
  });
}

export const stopSendJob = (ctx: Context, actor: Staff, { id }: { id: string }) =>
  transaction(ctx, async (ctx) => {
    found(
      await ctx.db
        .select({ id: sendJobs.id })
        .from(sendJobs)
        .where(and(eq(sendJobs.id, id), maySeeJob(actor))),
    );
    const { rowCount } = await ctx.db
      .update(sendResults)
      .set({ status: 'failed' })
      .where(and(eq(sendResults.jobId, id), isWaiting));
    if (rowCount) await tally(ctx, id, 'failed', rowCount);
    return { stopped: rowCount ?? 0 };
  });

export async function takeReport(ctx: Context, channel: Channel, given: DeliveryReport) {
  const report = deliveryReport.parse(given);
  const [result] = await ctx.db
    .select({ id: sendResults.id })
    .from(sendResults)
    .innerJoin(sendJobs, eq(sendJobs.id, sendResults.jobId))
    .where(and(eq(sendResults.providerId, report.providerId), eq(sendJobs.channel, channel)));
  if (result) await recordOutcome(ctx, result.id, report);
  return result !== undefined;
}
