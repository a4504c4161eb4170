import { authErrors, codeSignIn, companySignIn, passwordSignIn, type authApi } from '@pabal/contract/auth';
import type { InputOf } from '@pabal/contract/core/endpoint';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { parseInput } from '../core/parse-input';
import { refuseUnless } from '../core/refusal';
import { members, orgs, users } from '../orgs/tables';
import { withCode } from './codes';
import { isRightPassword } from './passwords';
import { startSignIn } from './sign-ins';
import type { Visitor } from './visitor';

type Typed = InputOf<typeof authApi.login>;

const login = { id: users.id, passwordHash: users.passwordHash };

async function byAddress(ctx: Context, typed: Typed) {
  const { email, password } = parseInput(passwordSignIn, typed);
  const [user] = await ctx.db.select(login).from(users).where(eq(users.email, email));
  return { user, memberId: undefined, typedName: email, password };
}

async function byCompany(ctx: Context, typed: Typed) {
  const { orgCode, loginId, password } = parseInput(companySignIn, typed);
  const [user] = await ctx.db
    .select({ ...login, memberId: members.id })
    .from(members)
    .innerJoin(orgs, eq(orgs.id, members.orgId))
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(eq(orgs.code, orgCode), eq(members.loginId, loginId), eq(members.status, 'active')));
  return { user, memberId: user?.memberId, typedName: `${orgCode} ${loginId}`, password };
}

export const logInWithCode = (ctx: Context, visitor: Visitor, proof: { email: string; code: string }) =>
  withCode(ctx, visitor, proof, (ctx, user) => startSignIn(ctx, user.id));

export async function logIn(ctx: Context, visitor: Visitor, typed: Typed) {
  if (typed.code) return logInWithCode(ctx, visitor, parseInput(codeSignIn, typed));

  const guess = await (typed.orgCode ? byCompany : byAddress)(ctx, typed);
  const { user, memberId } = guess;
  refuseUnless((await isRightPassword(ctx, visitor, guess)) && user, authErrors.wrongCredentials);

  return transaction(ctx, async (ctx) => {
    // A sign-in that races a change of password must not outlive it.
    const current = one(await ctx.db.select(login).from(users).where(eq(users.id, user.id)).for('share'));
    refuseUnless(current.passwordHash === user.passwordHash, authErrors.wrongCredentials);
    return startSignIn(ctx, user.id, memberId);
  });
}
