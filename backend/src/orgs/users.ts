import type { Language } from '@pabal/contract/core/language';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { members, users } from './tables';

export const localPartOf = (email: string) => email.slice(0, email.lastIndexOf('@'));

/** Finds or makes the login for a verified address, with the member that it acts as outside any company. */
export function ensureUser(ctx: Context, person: { email: string; name?: string; language: Language }) {
  const { email, name = localPartOf(email), language } = person;
  return transaction(ctx, async (ctx) => {
    const createdAt = ctx.clock.now();
    const [made] = await ctx.db
      .insert(users)
      .values({ email, language, createdAt })
      .onConflictDoNothing()
      .returning();
    if (made)
      await ctx.db
        .insert(members)
        .values({ userId: made.id, name, email, role: 'external', status: 'active', createdAt });

    return one(
      await ctx.db
        .select({ id: users.id, passwordHash: users.passwordHash, externalMemberId: members.id })
        .from(users)
        .innerJoin(members, and(eq(members.userId, users.id), isNull(members.orgId)))
        .where(eq(users.email, email)),
    );
  });
}
