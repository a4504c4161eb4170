import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { users } from '../orgs/tables';

export async function setPassword(ctx: Context, userId: string, password: string) {
  await ctx.db
    .update(users)
    .set({ passwordHash: await hash(password) })
    .where(eq(users.id, userId));
}
