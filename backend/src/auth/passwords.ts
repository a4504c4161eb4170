import { hash, verify } from '@node-rs/argon2';
import { authErrors } from '@pabal/contract/auth';
import { eq } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import type { Http } from '../core/http/route';
import { fieldRefusal, Refusal } from '../core/refusal';
import { randomToken } from '../core/tokens';
import { users } from '../orgs/tables';
import { withCode } from './codes';
import { accountGuesses, passwordGuesses } from './limits';
import { continueSignIn, endOtherSignIns } from './sign-ins';
import { visitorOf, type Visitor } from './visitor';

// Checked when there is no password to check, so that an unknown name takes as long as a known one.
const decoyHash = hash(randomToken());

/** The library's defaults are Argon2id with the costs that OWASP recommends. */
export async function setPassword(ctx: Context, userId: string, password: string) {
  await ctx.db
    .update(users)
    .set({ passwordHash: await hash(password) })
    .where(eq(users.id, userId));
}

// A 429 here would tell a stranger that two names belong to one account.
const mayGuess = (ctx: Context, account: string) =>
  accountGuesses.spend(ctx, account).then(
    () => true,
    (error: Error) => (error instanceof Refusal ? false : Promise.reject(error)),
  );

interface Guess {
  user?: { id: string; passwordHash: string | null };
  typedName: string;
  password: string;
}

/** Counts the guess against the limits, so call it outside any transaction. */
export async function isRightPassword(ctx: Context, { ip }: Visitor, { user, typedName, password }: Guess) {
  const account = user?.id ?? typedName;
  await passwordGuesses.spend(ctx, typedName, ip);
  const isAllowed = await mayGuess(ctx, account);
  const matches = await verify(user?.passwordHash ?? (await decoyHash), password);
  if (!isAllowed || !matches) return false;

  await passwordGuesses.forgive(ctx, typedName, ip);
  await accountGuesses.clear(ctx, account);
  return true;
}

const readUser = async (ctx: Context, actor: Actor) =>
  one(await ctx.db.select().from(users).where(eq(users.id, actor.userId)));

export const readPasswordState = async (ctx: Context, actor: Actor) => ({
  isSet: (await readUser(ctx, actor)).passwordHash !== null,
});

export async function changePassword(
  ctx: Context,
  actor: Actor,
  { currentPassword, password }: { currentPassword: string; password: string },
  http: Http,
) {
  const guess = { user: await readUser(ctx, actor), typedName: actor.email, password: currentPassword };
  if (!(await isRightPassword(ctx, visitorOf(actor, http), guess)))
    throw fieldRefusal('currentPassword', authErrors.wrongPassword);

  await transaction(ctx, async (ctx) => {
    await setPassword(ctx, actor.userId, password);
    await endOtherSignIns(ctx, actor, actor.userId);
  });
}

export const resetPassword = (
  ctx: Context,
  visitor: Visitor,
  { email, code, password }: { email: string; code: string; password: string },
) =>
  withCode(ctx, visitor, { email, code }, async (ctx, user) => {
    await setPassword(ctx, user.id, password);
    await endOtherSignIns(ctx, visitor.actor, user.id);
    await passwordGuesses.unlock(ctx, email);
    await accountGuesses.clear(ctx, user.id);
    return continueSignIn(ctx, visitor.actor, user.id);
  });
