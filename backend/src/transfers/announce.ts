import type { Language } from '@pabal/contract/core/language';
import { OUTSIDE_MAILS_PER_DAY, transferErrors } from '@pabal/contract/transfers/rules';
import { and, eq } from 'drizzle-orm';
import compact from 'lodash/compact.js';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { queueMails } from '../core/mail/queue';
import { rateLimit } from '../core/rate-limit';
import { publish } from '../core/realtime/publish';
import { notify } from '../notifications/notify';
import { members } from '../orgs/tables';
import { memberIdsOf, sendersSideOf, withPeople, type Recipient } from './audience';
import { headlineOf, letterAbout } from './letters';
import type { Occasion } from './mail-check';
import type { TransferRow } from './tables';

const outsideMail = rateLimit({
  name: 'transfer-mail',
  points: OUTSIDE_MAILS_PER_DAY,
  seconds: 24 * 60 * 60,
  error: transferErrors.mailLimit,
});

export interface Asker {
  /** The sender's, for addresses that have no account. */
  language: Language;
  /** The member who asks. The automatic reminder has none. */
  askerId?: string;
}

export const askedBy = (actor: Actor): Asker => ({ language: actor.language, askerId: actor.memberId });

/** Someone with no company cannot reply with a document, so they answer the mail. */
async function replyAddressOf(ctx: Context, memberId: string) {
  const [member] = await ctx.db
    .select({ email: members.email })
    .from(members)
    .where(and(eq(members.id, memberId), eq(members.status, 'active')));
  return member?.email;
}

/** Asks recipients to open a transfer, in the app and by mail. Returns each with the ids of their mails. */
export async function announce(
  ctx: Context,
  transfer: TransferRow,
  recipients: Recipient[],
  occasion: Occasion,
  { language, askerId }: Asker,
) {
  const outsideCount = recipients.filter((recipient) => recipient.email).length;
  if (outsideCount > 0 && askerId) await outsideMail.spend(ctx, transfer.fromOrgId, outsideCount);

  const reached = await withPeople(ctx, recipients);
  const replyTo = await replyAddressOf(ctx, askerId ?? transfer.senderId);
  const mailings = reached.map(({ people, ...recipient }) => {
    const { email } = recipient;
    const readers = email ? [{ email, language: people[0]?.language ?? language }] : people;
    const letter = { ...letterAbout(ctx, transfer, recipient, occasion), replyTo };
    return { recipient, letters: readers.map(({ email, language }) => ({ ...letter, to: email, language })) };
  });

  const change = { event: 'transfer.updated', id: transfer.id } as const;
  const mailIds = await queueMails(
    ctx,
    mailings.flatMap(({ letters }) => letters),
    { onRefused: { ...change, to: compact([transfer.senderId, askerId]) } },
  );

  const to = memberIdsOf(reached);
  const text = headlineOf(transfer, occasion);
  await notify(ctx, {
    to,
    kind: 'transfer',
    text,
    // Mailing a refused organization again must not ring its bell again.
    onceKey: occasion === 'transferNotice' ? `transfer:${transfer.id}` : undefined,
    subjectId: transfer.id,
    link: `/transfers/${transfer.id}`,
  });
  await publish(ctx, { ...change, to: [...(await sendersSideOf(ctx, transfer)), ...to] });

  return mailings.map(({ recipient, letters }) => ({
    ...recipient,
    mailIds: mailIds.splice(0, letters.length),
  }));
}
