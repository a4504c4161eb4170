import { and, count, eq, isNull, or, sql } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one, prepared } from '../core/db/database';
import { addressedTo, anyActor, endsSoon, hasNewsFor, hostedBy, isOpenAt } from './policy';
import { presentShare, selectViews } from './share-views';
import { isAskedForTime } from './shared-folders';
import { roots, shares } from './tables';

const now = sql.placeholder('now');
const { memberId } = anyActor;

const endingSoon = prepared((db) => {
  const looksAfter = and(hostedBy(anyActor), or(eq(roots.ownerId, memberId), eq(shares.invitedBy, memberId)));
  return selectViews(db, anyActor, now)
    .where(and(endsSoon(now), or(addressedTo(anyActor), and(eq(shares.orgId, anyActor.orgId), looksAfter))))
    .orderBy(shares.expiresAt, shares.id)
    .limit(sql.placeholder('limit'))
    .prepare('drive_ending_soon');
});

/** Shares that end within three days, soonest first: the actor's own, and those that they look after as host. */
export async function sharesEndingSoon(ctx: Context, actor: Actor, limit: number) {
  const rows = await endingSoon(ctx.db).execute({ ...actor, limit, now: ctx.clock.now() });
  return rows.map((row) => presentShare(ctx, row));
}

const foldersWaiting = prepared((db) =>
  db
    .select({
      received: count(),
      owned: db.$count(
        roots,
        and(eq(roots.ownerId, memberId), or(hasNewsFor(memberId, null), isAskedForTime)),
      ),
    })
    .from(shares)
    .innerJoin(roots, eq(roots.id, shares.folderId))
    .where(
      and(
        addressedTo(anyActor),
        isOpenAt(now),
        or(isNull(shares.partnerMemberId), hasNewsFor(memberId, shares.id)),
      ),
    )
    .prepare('drive_folders_waiting'),
);

/** Open invites, folders shared with the actor that hold new files, and their own with new files or a request for time. */
export async function countFoldersWaiting(ctx: Context, actor: Actor) {
  const { received, owned } = one(await foldersWaiting(ctx.db).execute({ ...actor, now: ctx.clock.now() }));
  return received + owned;
}

/** Whether "Shared with me" holds anything, open or ended. */
export const holdsAnyShare = async (ctx: Context, actor: Pick<Actor, 'email' | 'memberId'>) =>
  (await ctx.db.$count(shares, addressedTo(actor))) > 0;
