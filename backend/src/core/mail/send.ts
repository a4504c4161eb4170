import { and, eq, sql } from 'drizzle-orm';
import { createTransport } from 'nodemailer';
import { prepared, transaction } from '../db/database';
import { defineJob } from '../jobs';
import { publish } from '../realtime/publish';
import { mails } from '../tables';
import { renderLetter, type Letter } from './letter';
import { SEND_MAIL, type QueuedMail } from './queue';

type SmtpError = Error & { responseCode?: number; command?: string };

// A 5xx to our own sign-in or sender is the operator's to fix, so only these are final.
const isFinal = ({ responseCode = 0, command }: SmtpError) =>
  responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');

const given = sql.placeholder;
const stillQueued = and(eq(mails.id, given('mailId')), eq(mails.state, 'queued'));

const findQueued = prepared((db) =>
  db.select({ id: mails.id }).from(mails).where(stillQueued).prepare('queued_mail'),
);

const settle = prepared((db) =>
  db
    .update(mails)
    .set({ state: sql`${given('state')}`, error: sql`${given('error')}` })
    .where(stillQueued)
    .prepare('settle_mail'),
);

export function createMailer(smtpUrl: string, from: string) {
  const url = new URL(smtpUrl);
  url.searchParams.set('pool', 'true');
  const transport = createTransport(url.href, { from });

  const job = defineJob<QueuedMail>({
    name: SEND_MAIL,
    async run(ctx, { mailId, letter, onRefused }, attempt) {
      if ((await findQueued(ctx.db).execute({ mailId })).length === 0) return;

      const opened =
        typeof letter === 'string' ? (JSON.parse(await ctx.tokens.unseal(letter)) as Letter) : letter;
      const { about } = opened;
      if (about && !(await ctx.links.mailChecks[about.check]?.(ctx, about.id))) {
        return settle(ctx.db).execute({ mailId, state: 'dropped', error: null });
      }
      try {
        await transport.sendMail(renderLetter(opened));
      } catch (thrown) {
        const error = thrown as SmtpError;
        if (!isFinal(error) && !attempt.isLast) throw error;
        return transaction(ctx, async (ctx) => {
          await settle(ctx.db).execute({ mailId, state: 'refused', error: error.message });
          if (onRefused) await publish(ctx, onRefused);
        });
      }
      await settle(ctx.db).execute({ mailId, state: 'accepted', error: null });
    },
  });

  return { job, close: () => transport.close() };
}
