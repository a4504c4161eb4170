import { dayOf } from '@pabal/contract/core/days';
import { eq, lte } from 'drizzle-orm';
import { transaction } from '../core/db/database';
import { defineJob } from '../core/jobs';
import { documents } from '../documents/tables';
import { members, orgs, users } from '../orgs/tables';
import { sendReminders } from './chase';
import { lockTransfer, wasRemindedToday } from './policy';
import { transfers } from './tables';

export const remindBeforeOpenBy = defineJob({
  name: 'remind-before-open-by',
  cron: '*/10 * * * *',
  async run(ctx) {
    const due = await ctx.db
      .select({
        id: transfers.id,
        timeZone: orgs.timeZone,
        language: users.language,
        voidedAt: documents.voidedAt,
      })
      .from(transfers)
      .innerJoin(documents, eq(documents.id, transfers.documentId))
      .innerJoin(orgs, eq(orgs.id, transfers.fromOrgId))
      .innerJoin(members, eq(members.id, transfers.senderId))
      .innerJoin(users, eq(users.id, members.userId))
      .where(lte(transfers.remindAt, ctx.clock.now()));

    for (const { id, timeZone, language, voidedAt } of due)
      await transaction(ctx, async (ctx) => {
        const transfer = await lockTransfer(ctx, id);
        if (!transfer.remindAt || !transfer.openBy) return;
        await ctx.db.update(transfers).set({ remindAt: null }).where(eq(transfers.id, id));

        const isTooLate = transfer.openBy < dayOf(ctx.clock.now(), timeZone);
        if (voidedAt || isTooLate || wasRemindedToday(ctx, transfer, timeZone)) return;
        await sendReminders(ctx, transfer, { language });
      });
  },
});
