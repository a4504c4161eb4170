import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { isLongSms } from '@pabal/contract/fax-sms/sms-length';
import { and, eq, lt } from 'drizzle-orm';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { defineJob } from '../core/jobs';
import { files } from '../files/tables';
import { sendOutcome, type SendOutcome } from './carriers';
import { announceProgress, isWaiting, recordOutcome } from './outcomes';
import { sendJobs, sendResults } from './tables';

const CARRIER_PATIENCE_MS = 30_000;
// A carrier goes on trying a phone that is switched off, and reports only then.
const REPORT_PATIENCE_MS = 4 * 24 * 3_600_000;
const UNCONFIRMED = { status: 'failed', error: 'unconfirmed' } as const;

type Delivery = Awaited<ReturnType<typeof readDelivery>>;
type Send = (signal: AbortSignal) => Promise<SendOutcome>;

const readDelivery = async (ctx: Context, resultId: string) =>
  one(
    await ctx.db
      .select({ result: sendResults, job: sendJobs, faxBlobId: files.blobId })
      .from(sendResults)
      .innerJoin(sendJobs, eq(sendJobs.id, sendResults.jobId))
      .leftJoin(files, eq(files.id, sendJobs.fileId))
      .where(eq(sendResults.id, resultId)),
  );

/** The call to the carrier, ready to be made; undefined when this server has no carrier. */
async function prepareSend(ctx: Context, { result, job, faxBlobId }: Delivery): Promise<Send | undefined> {
  const { sms, fax } = ctx.links.carriers;
  const numbers = { from: job.fromNumber, to: result.to };
  if (faxBlobId) {
    const pdf = await buffer(await ctx.storage.read(faxBlobId));
    return fax && ((signal) => fax.send({ ...numbers, pdf }, signal));
  }
  const text = job.body ?? '';
  return sms && ((signal) => sms.send({ ...numbers, text, isLong: isLongSms(text) }, signal));
}

/** Succeeds once for each recipient, however often it is tried, and never after a stop. */
function claim(ctx: Context, { result, job }: Delivery) {
  return transaction(ctx, async (ctx) => {
    const claimed = await ctx.db
      .update(sendResults)
      .set({ claimedAt: ctx.clock.now() })
      .where(and(eq(sendResults.id, result.id), isWaiting));
    const begun = await ctx.db
      .update(sendJobs)
      .set({ state: 'sending' })
      .where(and(eq(sendJobs.id, job.id), eq(sendJobs.state, 'queued')));
    if (begun.rowCount) await announceProgress(ctx, job);
    return claimed.rowCount === 1;
  });
}

async function askCarrier(ctx: Context, send: Send | undefined): Promise<SendOutcome> {
  if (!send) return { status: 'failed', error: 'not_set_up' };
  const signal = AbortSignal.timeout(CARRIER_PATIENCE_MS);
  try {
    return sendOutcome.parse(
      await Promise.race([send(signal), once(signal, 'abort').then(() => UNCONFIRMED)]),
    );
  } catch (error) {
    // An HTTP client's error object would bring the carrier's keys and the message into the log.
    ctx.log.warn({ reason: String(error) }, 'the carrier gave no usable answer');
    return UNCONFIRMED;
  }
}

/** A recipient who was claimed but has no answer on record may have been reached, and is never sent to again. */
export const sendToRecipient = defineJob<{ resultId: string }>({
  name: 'send-fax-or-sms',
  slow: true,
  async run(ctx, { resultId }, { isLast }) {
    const delivery = await readDelivery(ctx, resultId);
    if (delivery.result.providerId || delivery.result.status !== 'pending') return;
    try {
      // Storage is read before the claim, so that a failure there can be tried again.
      const send = await prepareSend(ctx, delivery);
      const outcome = (await claim(ctx, delivery)) ? await askCarrier(ctx, send) : UNCONFIRMED;
      await recordOutcome(ctx, resultId, outcome);
    } catch (error) {
      if (isLast) await recordOutcome(ctx, resultId, UNCONFIRMED);
      throw error;
    }
  },
});

export const giveUpOnReports = defineJob({
  name: 'give-up-on-delivery-reports',
  cron: '43 * * * *',
  async run(ctx) {
    const cutOff = new Date(ctx.clock.now().getTime() - REPORT_PATIENCE_MS);
    const unreported = await ctx.db
      .select({ id: sendResults.id })
      .from(sendResults)
      .where(and(eq(sendResults.status, 'pending'), lt(sendResults.claimedAt, cutOff)));
    for (const { id } of unreported) await recordOutcome(ctx, id, UNCONFIRMED);
  },
});
