import { errors } from '@pabal/contract/core/errors';
import { transferErrors } from '@pabal/contract/transfers/rules';
import { and, eq, isNull } from 'drizzle-orm';
import type { FindLink } from '../auth/links';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one } from '../core/db/database';
import { refuseUnless } from '../core/refusal';
import { isLive, requireLive } from './policy';
import { transferRecipients as recipients, transfers } from './tables';

export const findTransferLink: FindLink = async (ctx, id) => {
  const rows = await ctx.db
    .select({
      email: recipients.email,
      memberId: recipients.memberId,
      recalledAt: recipients.recalledAt,
      orgName: transfers.fromOrgName,
    })
    .from(recipients)
    .innerJoin(transfers, eq(transfers.id, recipients.transferId))
    .where(eq(recipients.id, id));
  const { email, ...link } = one(requireLive(rows));
  refuseUnless(email, errors.notFound);
  return { ...link, email };
};

/** Until then, each of the addressee's members sees it in their Inbox. */
export async function acceptTransfer(ctx: Context, actor: Actor, { id }: { id: string }) {
  const isTheirs = and(eq(recipients.id, id), eq(recipients.email, actor.email));
  await ctx.db
    .update(recipients)
    .set({ memberId: actor.memberId })
    .where(and(isTheirs, isLive, isNull(recipients.memberId)));
  const recipient = one(requireLive(await ctx.db.select().from(recipients).where(isTheirs)));
  refuseUnless(recipient.memberId === actor.memberId, transferErrors.acceptedElsewhere);
  return recipient;
}
