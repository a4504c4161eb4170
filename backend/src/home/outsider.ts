import { outsiderAreas } from '@pabal/contract/home';
import { sql } from 'drizzle-orm';
import { countCommunities } from '../communities/communities';
import { countInvitations } from '../communities/memberships';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { holdsAnyShare } from '../drive/overview';
import { holdsMessages } from '../messages/reading';
import { holdsAnyTask } from '../tasks/reading';
import { holdsTransfers } from '../transfers/boxes';

export async function emptyAreasOf(ctx: Context, outsider: Actor) {
  const communities = await countCommunities(ctx, outsider);
  const holds = {
    // Someone in a community can write to its members first.
    messages:
      communities || (await ctx.db.execute(sql`select where ${holdsMessages(outsider.memberId)}`)).rowCount,
    tasks: await holdsAnyTask(ctx, outsider),
    transfers: await holdsTransfers(ctx, outsider),
    drive: await holdsAnyShare(ctx, outsider),
    communities: communities || (await countInvitations(ctx, outsider)),
  };
  return outsiderAreas.filter((area) => !holds[area]);
}

export const holdsAnything = async (ctx: Context, outsider: Actor) =>
  (await emptyAreasOf(ctx, outsider)).length < outsiderAreas.length;
