import type { InputOf } from '@pabal/contract/core/endpoint';
import type { notificationsApi } from '@pabal/contract/notifications';
import { and, eq, ne } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { devices, mutedKinds } from './tables';

export async function readMutedKinds(ctx: Context, { memberId }: Actor) {
  const rows = await ctx.db.select().from(mutedKinds).where(eq(mutedKinds.memberId, memberId));
  return { muted: rows.map((row) => row.kind) };
}

export async function setKind(
  ctx: Context,
  { memberId }: Actor,
  { kind, enabled }: InputOf<typeof notificationsApi.setKind>,
) {
  if (enabled)
    await ctx.db.delete(mutedKinds).where(and(eq(mutedKinds.memberId, memberId), eq(mutedKinds.kind, kind)));
  else await ctx.db.insert(mutedKinds).values({ memberId, kind }).onConflictDoNothing();
}

/** A sign-in has one token and a token one member, so a phone that changes hands hears only its new user. */
export const registerDevice = (
  ctx: Context,
  { memberId, signInId }: Actor,
  { pushToken, platform }: InputOf<typeof notificationsApi.registerDevice>,
) =>
  transaction(ctx, async (ctx) => {
    await ctx.db.delete(devices).where(and(eq(devices.signInId, signInId), ne(devices.pushToken, pushToken)));
    const holder = { memberId, signInId, platform };
    return one(
      await ctx.db
        .insert(devices)
        .values({ pushToken, ...holder })
        .onConflictDoUpdate({ target: devices.pushToken, set: holder })
        .returning(),
    );
  });
