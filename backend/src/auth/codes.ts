import { randomInt } from 'node:crypto';
import { authErrors, CODE_DIGITS, CODE_MINUTES } from '@pabal/contract/auth';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { transaction } from '../core/db/database';
import { queueMail } from '../core/mail/queue';
import { refuseUnless } from '../core/refusal';
import { languagesOf } from '../orgs/people';
import { ensureUser } from '../orgs/users';
import { codeLetter } from './letters';
import { codeGuesses, codeRequests } from './limits';
import { mailedCodes } from './tables';
import type { Visitor } from './visitor';

const TRIES_PER_CODE = 5;

const hashOf = (ctx: Context, email: string, code: string) => ctx.tokens.hash(`${email}:${code}`);

export async function mailCode(ctx: Context, visitor: Visitor, { email }: { email: string }) {
  await codeRequests.spend(ctx, email, visitor.ip);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const expiresAt = new Date(ctx.clock.now().getTime() + CODE_MINUTES * 60_000);
  const fresh = { hash: hashOf(ctx, email, code), tries: 0, expiresAt };
  const languageOf = await languagesOf(ctx, [email], visitor.language);

  await transaction(ctx, async (ctx) => {
    await ctx.db
      .insert(mailedCodes)
      .values({ email, ...fresh })
      .onConflictDoUpdate({ target: mailedCodes.email, set: fresh });
    await queueMail(
      ctx,
      { to: email, language: languageOf(email), ...codeLetter(code) },
      { holdsCode: true },
    );
  });
}

/** Runs `work` for the user whose address the code proves. The code is used up only if the work succeeds. */
export async function withCode<Result>(
  ctx: Context,
  { ip, language }: Visitor,
  { email, code, name }: { email: string; code: string; name?: string },
  work: (ctx: Context, user: Awaited<ReturnType<typeof ensureUser>>) => Promise<Result>,
) {
  await codeGuesses.spend(ctx, email, ip);
  const hash = hashOf(ctx, email, code);
  const isLive = and(eq(mailedCodes.email, email), gt(mailedCodes.expiresAt, ctx.clock.now()));
  const [tried] = await ctx.db
    .update(mailedCodes)
    .set({ tries: sql`${mailedCodes.tries} + 1` })
    .where(and(isLive, lt(mailedCodes.tries, TRIES_PER_CODE)))
    .returning();
  refuseUnless(tried?.hash === hash, authErrors.wrongCode);
  await codeGuesses.forgive(ctx, email, ip);
  await codeRequests.unlock(ctx, email);

  return transaction(ctx, async (ctx) => {
    const { rowCount } = await ctx.db.delete(mailedCodes).where(and(isLive, eq(mailedCodes.hash, hash)));
    refuseUnless(rowCount, authErrors.wrongCode);
    return work(ctx, await ensureUser(ctx, { email, name, language }));
  });
}
