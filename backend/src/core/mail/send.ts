import { and, eq } from 'drizzle-orm';
import { createTransport } from 'nodemailer';
import { transaction } from '../db/database';
import { defineJob } from '../jobs';
import { publish } from '../realtime/publish';
import { mails } from '../tables';
import { renderLetter, type Letter } from './letter';
import { SEND_MAIL, type QueuedMail } from './queue';

type SmtpError = Error & { responseCode?: number; command?: string };

// A 5xx to our own sign-in or sender is the operator's to fix, so only these are final.
const isFinal = ({ responseCode = 0, command }: SmtpError) =>
  responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');

export function createMailer(smtpUrl: string, from: string) {
  const url = new URL(smtpUrl);
  url.searchParams.set('pool', 'true');
  const transport = createTransport(url.href, { from });

  const job = defineJob<QueuedMail>({
    name: SEND_MAIL,
    async run(ctx, { mailId, letter, onRefused }, attempt) {
      const stillQueued = and(eq(mails.id, mailId), eq(mails.state, 'queued'));
      if ((await ctx.db.$count(mails, stillQueued)) === 0) return;

      const opened =
        typeof letter === 'string' ? (JSON.parse(await ctx.tokens.unseal(letter)) as Letter) : letter;
      const { about } = opened;
      if (about && !(await ctx.links.mailChecks[about.check]?.(ctx, about.id))) {
        return ctx.db.update(mails).set({ state: 'dropped' }).where(stillQueued);
      }
      try {
        await transport.sendMail(renderLetter(opened));
      } catch (thrown) {
        const error = thrown as SmtpError;
        if (!isFinal(error) && !attempt.isLast) throw error;
        return transaction(ctx, async (ctx) => {
          await ctx.db.update(mails).set({ state: 'refused', error: error.message }).where(stillQueued);
          if (onRefused) await publish(ctx, onRefused);
        });
      }
      await ctx.db.update(mails).set({ state: 'accepted' }).where(stillQueued);
    },
  });

  return { job, close: () => transport.close() };
}
