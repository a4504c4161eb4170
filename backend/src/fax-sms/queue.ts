import { randomUUID } from 'node:crypto';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { faxSmsErrors, MAX_RECIPIENTS, type faxSmsApi } from '@pabal/contract/fax-sms';
import { parseNumberList } from '@pabal/contract/phone-numbers';
import { sql } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { enqueue } from '../core/jobs';
import { fieldRefusal, refuseUnless } from '../core/refusal';
import { attachFiles } from '../files/attachments';
import { openFile } from '../files/service';
import { composeFax } from './compose-fax';
import { contactNames } from './contact-names';
import { sendToRecipient } from './jobs';
import { lineOf } from './lines';
import { announceProgress } from './outcomes';
import { unsupportedCharacters } from './sms-characters';
import { sendJobs, sendResults } from './tables';

// A single fax, and the reading of new documents, go ahead of a long run.
const BULK_PRIORITY = 10;

export type SendRequest = ParsedInputOf<typeof faxSmsApi.sendBulk>;
type PreparedJob = Awaited<ReturnType<typeof prepareSendJob>>;

/** The checks and the slow work, which must not hold a transaction open. */
export async function prepareSendJob(
  ctx: Context,
  actor: Staff,
  { channel, numbers, body, fileId }: SendRequest,
) {
  const recipients = parseNumberList(numbers);
  if (recipients.numbers.length === 0) throw fieldRefusal('numbers', faxSmsErrors.noRecipients);
  if (recipients.numbers.length > MAX_RECIPIENTS)
    throw fieldRefusal('numbers', faxSmsErrors.tooManyRecipients);

  const unsupported = channel === 'sms' ? unsupportedCharacters(body) : [];
  if (unsupported.length > 0) throw fieldRefusal('body', faxSmsErrors.unsupportedCharacters(unsupported));

  const fromNumber = await lineOf(ctx, actor, channel);
  refuseUnless(fromNumber, faxSmsErrors.notSetUp);

  const fax =
    channel === 'fax'
      ? { sourceId: fileId, uploadId: await composeFax(ctx, actor, { fromNumber, body, fileId }) }
      : undefined;
  return { ...recipients, channel, fromNumber, body: body || null, fax };
}

async function keepFax(ctx: Context, actor: Staff, jobId: string, fax: NonNullable<PreparedJob['fax']>) {
  // Faxing a file counts as downloading it.
  if (fax.sourceId) await (await openFile(ctx, actor, { id: fax.sourceId }, 'download')).recordRead();
  return one(await attachFiles(ctx, actor, [fax.uploadId], { kind: 'fax', id: jobId }));
}

export function queueSendJob(ctx: Context, actor: Staff, { numbers, fax, ...details }: PreparedJob) {
  return transaction(ctx, async (ctx) => {
    const id: string = randomUUID();
    const job = { ...details, id, orgId: actor.orgId, senderId: actor.memberId, total: numbers.length };
    const fileId = fax && (await keepFax(ctx, actor, id, fax));
    await ctx.db.insert(sendJobs).values({ ...job, fileId, createdAt: ctx.clock.now() });

    const names = await contactNames(ctx, actor.orgId, job.channel, numbers);
    const { rows } = await ctx.db.execute<{ id: string }>(sql`
      insert into ${sendResults} (job_id, "to", name, position)
      select ${id}, * from unnest(${sql.param(numbers)}::text[], ${sql.param(names)}::text[]) with ordinality
      returning id`);
    await enqueue(
      ctx,
      { ...sendToRecipient, priority: job.total > 1 ? BULK_PRIORITY : 0 },
      rows.map((row) => ({ resultId: row.id })),
    );
    await announceProgress(ctx, job);
    return id;
  });
}
