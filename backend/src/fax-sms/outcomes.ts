import type { Channel } from '@pabal/contract/fax-sms/records';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { notify } from '../notifications/notify';
import { isActiveIn } from '../orgs/people';
import { members } from '../orgs/tables';
import { deliveryReport, type DeliveryReport, type SendOutcome } from './carriers';
import { sendJobs, sendResults } from './tables';

type JobRow = typeof sendJobs.$inferSelect;

export async function announceProgress(
  ctx: Context,
  { id, orgId, senderId }: Pick<JobRow, 'id' | 'orgId' | 'senderId'>,
) {
  const admins = await ctx.db
    .select({ id: members.id })
    .from(members)
    .where(and(isActiveIn(orgId), eq(members.role, 'admin')));
  await publish(ctx, { event: 'sendjob.progress', id, to: [senderId, ...admins.map((admin) => admin.id)] });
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
      en: `Your ${name.en} failed for ${failed} of ${total}`,
      ko: `${name.ko} ${total}건 중 ${failed}건을 보내지 못했습니다`,
    },
    subjectId: id,
    link: `/fax-sms/sent/${id}`,
  });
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

    const counter = outcome.status === 'delivered' ? 'sent' : 'failed';
    const job = one(
      await ctx.db
        .update(sendJobs)
        .set({ [counter]: sql`${sendJobs[counter]} + 1` })
        .where(eq(sendJobs.id, result.jobId))
        .returning(),
    );
    if (job.sent + job.failed === job.total) await finishJob(ctx, job);
    await announceProgress(ctx, job);
  });
}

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
