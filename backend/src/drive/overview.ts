import { and, asc, count, eq, isNull, or, sql } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one } from '../core/db/database';
import { addressedTo, endsSoon, hasNewsFor, hostedBy, isOpenAt } from './policy';
import { viewShares } from './share-views';
import { partnersOfRoot } from './shared-folders';
import { roots, shares } from './tables';

/** Shares that end within three days, soonest first: the actor's own, and those that they look after as host. */
export function sharesEndingSoon(ctx: Context, actor: Actor, limit: number) {
  const { memberId } = actor;
  const looksAfter = and(hostedBy(actor), or(eq(roots.ownerId, memberId), eq(shares.invitedBy, memberId)));
  return viewShares(ctx, actor, and(endsSoon(ctx.clock.now()), or(addressedTo(actor), looksAfter)), {
    orderBy: [asc(shares.expiresAt), asc(shares.id)],
    limit,
  });
}

/** Open invites, folders shared with the actor that hold new files, and their own with new files or a request for time. */
export async function countFoldersWaiting(ctx: Context, actor: Actor) {
  const { memberId } = actor;
  const isAskedForTime = sql`exists (select from ${partnersOfRoot} and ${shares.moreTimeAskedAt} is not null)`;
  const { received, owned } = one(
    await ctx.db
      .select({
        received: count(),
        owned: ctx.db.$count(
          roots,
          and(eq(roots.ownerId, memberId), or(hasNewsFor(memberId, null), isAskedForTime)),
        ),
      })
      .from(shares)
      .innerJoin(roots, eq(roots.id, shares.folderId))
      .where(
        and(
          addressedTo(actor),
          isOpenAt(ctx.clock.now()),
          or(isNull(shares.partnerMemberId), hasNewsFor(memberId, shares.id)),
        ),
      ),
  );
  return received + owned;
}

/** Whether "Shared with me" holds anything, open or ended. */
export const holdsAnyShare = async (ctx: Context, actor: Pick<Actor, 'email' | 'memberId'>) =>
  (await ctx.db.$count(shares, addressedTo(actor))) > 0;
