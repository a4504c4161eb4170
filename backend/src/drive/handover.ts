import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { transaction } from '../core/db/database';
import { notify } from '../notifications/notify';
import { announce } from './log';
import { revokeShares } from './shares';
import { roots, shares } from './tables';
import { tellHost } from './tell';

/** What removing a member would hand over, and what it would end. */
export const countDriveHoldings = async (ctx: Context, memberId: string) => ({
  folders: await ctx.db.$count(roots, eq(roots.ownerId, memberId)),
  shares: await ctx.db.$count(shares, and(eq(shares.partnerMemberId, memberId), isNull(shares.revokedAt))),
});

/** Gives a leaver's shared folders to their successor, and ends the shares that other companies gave them. */
export const handOverDrive = (ctx: Context, actor: Staff, leaverId: string, successorId: string) =>
  transaction(ctx, async (ctx) => {
    const handed = await ctx.db
      .update(roots)
      .set({ ownerId: successorId })
      .where(eq(roots.ownerId, leaverId))
      .returning({ id: roots.id });
    // Partners are told to turn to whoever invited them.
    await ctx.db
      .update(shares)
      .set({ invitedBy: sql`${roots.ownerId}` })
      .from(roots)
      .where(
        and(eq(roots.id, shares.folderId), eq(shares.orgId, actor.orgId), eq(shares.invitedBy, leaverId)),
      );
    for (const { id } of handed) await announce(ctx, actor, id);
    if (handed.length > 0 && successorId !== actor.memberId) {
      await notify(ctx, {
        to: [successorId],
        kind: 'drive',
        text: {
          en: `Shared folders handed over to you: ${handed.length}`,
          ko: `공유 폴더 ${handed.length}개를 인계받았습니다`,
        },
        subjectId: leaverId,
        link: '/drive',
      });
    }

    for (const share of await revokeShares(ctx, actor, eq(shares.partnerMemberId, leaverId))) {
      await tellHost(ctx, share, {
        en: `${share.partnerEmail} has left ${actor.orgName}, so their share of “${share.folderName}” has ended`,
        ko: `${actor.orgName}의 담당자(${share.partnerEmail})가 퇴사하여 ‘${share.folderName}’ 폴더의 공유가 해제되었습니다`,
      });
    }
  });
