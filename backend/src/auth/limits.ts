import type { Context } from '../core/context';
import { rateLimit } from '../core/rate-limit';

interface Allowance {
  perName: number;
  /** Far higher, because a whole office shares one address. */
  perIp: number;
  seconds: number;
}

/**
 * Spend before checking a guess, and outside any transaction: then parallel guesses all count, and no
 * rollback returns the points.
 */
function attempts(name: string, { perName, perIp, seconds }: Allowance) {
  const byName = rateLimit({ name, points: perName, seconds });
  const byIp = rateLimit({ name: `${name}-ip`, points: perIp, seconds });
  return {
    async spend(ctx: Context, typedName: string, ip: string) {
      await byIp.spend(ctx, ip);
      await byName.spend(ctx, typedName);
    },
    async forgive(ctx: Context, typedName: string, ip: string) {
      await byIp.refund(ctx, ip);
      await byName.clear(ctx, typedName);
    },
    unlock: byName.clear,
  };
}

const passwords = { perName: 10, perIp: 300, seconds: 15 * 60 };

export const codeRequests = attempts('code-request', { perName: 10, perIp: 600, seconds: 3600 });
export const codeGuesses = attempts('code-guess', { perName: 15, perIp: 300, seconds: 3600 });
export const passwordGuesses = attempts('password-guess', passwords);

/** One account goes by several names: its address, and a login ID in each of its companies. */
export const accountGuesses = rateLimit({
  name: 'password-guess-account',
  points: passwords.perName,
  seconds: passwords.seconds,
});
