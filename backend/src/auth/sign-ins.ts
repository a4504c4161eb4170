import { errors } from '@pabal/contract/core/errors';
import { and, asc, desc, eq, gte, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { issueAccessToken } from '../core/http/authenticate';
import { closeSockets } from '../core/realtime/publish';
import { Refusal, refuseUnless } from '../core/refusal';
import { randomToken } from '../core/tokens';
import { members, orgs } from '../orgs/tables';
import { refreshTokens, signIns } from './tables';

export const IDLE_LIMIT_MS = 60 * 24 * 60 * 60 * 1000;
// Tabs that refresh together present the same token.
const REUSE_GRACE_MS = 30_000;

const idleDeadline = (ctx: Context) => new Date(ctx.clock.now().getTime() + IDLE_LIMIT_MS);

/** The named member of a user or, by default, their first company's. */
export async function readIdentity(ctx: Context, userId: string, memberId?: string) {
  const [identity] = await ctx.db
    .select({ member: members, org: orgs })
    .from(members)
    .leftJoin(orgs, eq(orgs.id, members.orgId))
    .where(
      and(
        eq(members.userId, userId),
        eq(members.status, 'active'),
        memberId ? eq(members.id, memberId) : undefined,
      ),
    )
    .orderBy(desc(sql`${members.orgId} is not null`), asc(members.createdAt))
    .limit(1);
  refuseUnless(identity, errors.signedOut);
  return identity;
}

async function issueSession(ctx: Context, signIn: { id: string; userId: string }, memberId?: string) {
  const identity = await readIdentity(ctx, signIn.userId, memberId);
  const refreshToken = randomToken();
  await ctx.db.insert(refreshTokens).values({ hash: ctx.tokens.hash(refreshToken), signInId: signIn.id });
  const accessToken = await issueAccessToken(ctx, { signInId: signIn.id, memberId: identity.member.id });
  return { ...identity, signInId: signIn.id, accessToken, refreshToken };
}

export function startSignIn(ctx: Context, userId: string, memberId?: string) {
  return transaction(ctx, async (ctx) => {
    const signIn = one(
      await ctx.db
        .insert(signIns)
        .values({ userId, expiresAt: idleDeadline(ctx) })
        .returning(),
    );
    return issueSession(ctx, signIn, memberId);
  });
}

/** Keeps the caller's sign-in if it is this user's, so that one sign-out still ends every tab. */
export const continueSignIn = (ctx: Context, actor: Actor | undefined, userId: string, memberId?: string) =>
  actor?.userId === userId
    ? issueSession(ctx, { id: actor.signInId, userId }, memberId ?? actor.memberId)
    : startSignIn(ctx, userId, memberId);

export function endSignIns(ctx: Context, ...which: [SQL, SQL?]) {
  return transaction(ctx, async (ctx) => {
    const ended = await ctx.db
      .delete(signIns)
      .where(and(...which))
      .returning();
    await closeSockets(
      ctx,
      ended.map((signIn) => signIn.id),
    );
  });
}

export const endOtherSignIns = (ctx: Context, actor: Actor | undefined, userId: string) =>
  endSignIns(ctx, eq(signIns.userId, userId), actor && ne(signIns.id, actor.signInId));

const holding = (ctx: Context, refreshToken: string) =>
  inArray(
    signIns.id,
    ctx.db
      .select({ id: refreshTokens.signInId })
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, ctx.tokens.hash(refreshToken))),
  );

export const signOut = (ctx: Context, refreshToken: string) => endSignIns(ctx, holding(ctx, refreshToken));

/**
 * False for a token that two parties must hold. The one used last may come again, since its answer may have
 * been lost. That spends what it was exchanged for, so a thief who does this is found out at the owner's next refresh.
 */
async function spendToken(ctx: Context, refreshToken: string) {
  const now = ctx.clock.now();
  const markUsed = (usedAt: Date, which?: SQL) => ctx.db.update(refreshTokens).set({ usedAt }).where(which);
  const isThis = eq(refreshTokens.hash, ctx.tokens.hash(refreshToken));
  const { hash, signInId, usedAt } = one(
    await ctx.db
      .update(refreshTokens)
      .set({ usedAt: sql`coalesce(${refreshTokens.usedAt}, ${now})` })
      .where(isThis)
      .returning(),
  );
  if (!usedAt || now.getTime() - usedAt.getTime() <= REUSE_GRACE_MS) return true;

  const isSibling = and(eq(refreshTokens.signInId, signInId), ne(refreshTokens.hash, hash));
  if (await ctx.db.$count(refreshTokens, and(isSibling, gte(refreshTokens.usedAt, usedAt)))) return false;
  await markUsed(usedAt, and(isSibling, isNull(refreshTokens.usedAt)));
  await markUsed(now, isThis);
  return true;
}

export function refreshSignIn(ctx: Context, refreshToken: string, memberId?: string) {
  return transaction(ctx, async (ctx) => {
    const [signIn] = await ctx.db.select().from(signIns).where(holding(ctx, refreshToken)).for('update');
    refuseUnless(signIn && signIn.expiresAt > ctx.clock.now(), errors.signedOut);
    if (!(await spendToken(ctx, refreshToken))) {
      throw new Refusal(errors.signedOut, { record: (ctx) => endSignIns(ctx, eq(signIns.id, signIn.id)) });
    }

    await ctx.db
      .update(signIns)
      .set({ expiresAt: idleDeadline(ctx) })
      .where(eq(signIns.id, signIn.id));
    return issueSession(ctx, signIn, memberId);
  });
}
