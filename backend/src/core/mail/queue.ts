import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { one, statement, transaction } from '../db/database';
import { together } from '../db/together';
import { enqueue } from '../jobs';
import type { Announcement } from '../realtime/publish';
import { mails } from '../tables';
import type { Letter } from './letter';

export const SEND_MAIL = 'send-mail';

export interface QueuedMail {
  mailId: string;
  /** A string when sealed. */
  letter: Letter | string;
  onRefused?: Announcement;
}

interface MailOptions {
  /** The letter holds a code, so it goes out first and is encrypted while it waits. */
  holdsCode?: boolean;
  /** Published if the mail server refuses the letter, so that screens can show it. */
  onRefused?: Announcement;
}

const given = sql.placeholder;

const addMails = statement(
  'add_mails',
  sql`insert into ${mails} (id, recipient, queued_at)
    select *, ${given('now')} from unnest(${given('ids')}::uuid[], ${given('recipients')}::text[])`,
);

/** Queues letters and returns the ids of their `mails` rows, in order. Those rows tell how each one fared. */
export function queueMails(ctx: Context, letters: Letter[], { holdsCode, onRefused }: MailOptions = {}) {
  return transaction(ctx, async (ctx) => {
    if (letters.length === 0) return [];
    const queued = await Promise.all(
      letters.map(async (letter): Promise<QueuedMail> => ({
        mailId: randomUUID(),
        letter: holdsCode ? await ctx.tokens.seal(JSON.stringify(letter)) : letter,
        onRefused,
      })),
    );
    const ids = queued.map((mail) => mail.mailId);
    await together([
      addMails(ctx, { ids, recipients: letters.map((letter) => letter.to), now: ctx.clock.now() }),
      enqueue(ctx, { name: SEND_MAIL, priority: holdsCode ? -10 : 0, attempts: 12 }, queued),
    ]);
    return ids;
  });
}

export const queueMail = async (ctx: Context, letter: Letter, options?: MailOptions) =>
  one(await queueMails(ctx, [letter], options));
