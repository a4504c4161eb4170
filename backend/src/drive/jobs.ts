import { and, eq, inArray, isNotNull, isNull, lte } from 'drizzle-orm';
import type { Context } from '../core/context';
import { transaction } from '../core/db/database';
import { defineJob } from '../core/jobs';
import { spellDay } from '../core/mail/letter';
import { dropFiles } from '../files/service';
import { files } from '../files/tables';
import { endingLetter } from './letters';
import { endsSoon } from './policy';
import { findParties, type Parties } from './parties';
import { items, shares } from './tables';
import { tellHost, writeToPartner } from './tell';
import { purgeLine } from './trash';

const remind = (ctx: Context, share: Parties, expiresOn: string) =>
  transaction(ctx, async (ctx) => {
    const claimed = await ctx.db
      .update(shares)
      .set({ remindedAt: ctx.clock.now() })
      .where(and(eq(shares.id, share.id), eq(shares.expiresOn, expiresOn), isNull(shares.remindedAt)))
      .returning({ id: shares.id });
    if (claimed.length === 0) return;

    await writeToPartner(ctx, share, endingLetter(ctx, share));
    const day = spellDay(expiresOn);
    const text = {
      en: `Sharing of “${share.folderName}” ends on ${day.en}`,
      ko: `‘${share.folderName}’ 폴더의 공유가 ${day.ko}에 만료됩니다`,
    };
    // Five partners with one deadline make one notification for the host.
    await tellHost(ctx, share, text, `shares end ${share.folderId} ${expiresOn}`);
  });

export const remindOfEndingShares = defineJob({
  name: 'remind-of-ending-shares',
  // Hourly from 09:00 to 18:00 in Seoul.
  cron: '0 0-9 * * *',
  async run(ctx) {
    for (const share of await findParties(ctx, and(endsSoon(ctx.clock.now()), isNull(shares.remindedAt))))
      if (share.expiresOn) await remind(ctx, share, share.expiresOn);
  },
});

export const emptyTrash = defineJob({
  name: 'empty-drive-trash',
  cron: '10 18 * * *',
  slow: true,
  run: (ctx) =>
    transaction(ctx, async (ctx) => {
      // A deleted shared folder keeps its top row, which its shares and its log refer to.
      const isDue = and(lte(items.trashedAt, purgeLine(ctx)), isNotNull(items.parentId));
      await dropFiles(ctx, inArray(files.id, ctx.db.select({ id: items.id }).from(items).where(isDue)));
      await ctx.db.delete(items).where(isDue);
    }),
});
