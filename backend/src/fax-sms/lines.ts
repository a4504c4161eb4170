import type { Channel } from '@pabal/contract/fax-sms/records';
import { eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one } from '../core/db/database';
import { orgs } from '../orgs/tables';

/** The organization's number on a channel, or null when sending is not set up. */
export async function lineOf(ctx: Context, actor: Staff, channel: Channel) {
  const { code } = one(await ctx.db.select({ code: orgs.code }).from(orgs).where(eq(orgs.id, actor.orgId)));
  return (await ctx.links.carriers[channel]?.numberOf(code)) ?? null;
}

export const readLines = async (ctx: Context, actor: Staff) => ({
  fax: await lineOf(ctx, actor, 'fax'),
  sms: await lineOf(ctx, actor, 'sms'),
});
