import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { isAwaited, isLive } from './policy';
import { transferRecipients as recipients, transfers } from './tables';

const holdsFor = (condition?: SQL) => async (ctx: Context, recipientId: string) => {
  const rows = await ctx.db
    .select({ id: recipients.id })
    .from(recipients)
    .innerJoin(transfers, eq(transfers.id, recipients.transferId))
    .where(and(eq(recipients.id, recipientId), condition));
  return rows.length > 0;
};

/** Mail can wait for hours, so each letter is checked against its recipient's row as it goes out. */
export const transferMailChecks = {
  transferNotice: holdsFor(isLive),
  transferReminder: holdsFor(and(isAwaited, isNull(transfers.supersededAt))),
};

export type Occasion = keyof typeof transferMailChecks;
