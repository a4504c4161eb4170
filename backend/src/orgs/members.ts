import type { Role } from '@pabal/contract/core/roles';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { members, orgs } from './tables';
import { localPartOf } from './users';

interface NewMember {
  orgId: string;
  email: string;
  name: string;
  role: Role;
  deptId?: string | null;
  handlesDocuments?: boolean;
  /** Without a user, the member stays invited. */
  userId?: string;
}

/** Makes changes to one organization's members and departments take turns. */
export const lockOrg = (ctx: Context, orgId: string) =>
  ctx.db.select({ id: orgs.id }).from(orgs).where(eq(orgs.id, orgId)).for('no key update');

async function freeLoginId(ctx: Context, orgId: string, wanted: string) {
  const rows = await ctx.db
    .select({ loginId: members.loginId })
    .from(members)
    .where(
      and(
        eq(members.orgId, orgId),
        ne(members.status, 'removed'),
        sql`starts_with(${members.loginId}, ${wanted})`,
      ),
    );
  const taken = new Set(rows.map((row) => row.loginId));
  let loginId = wanted;
  for (let number = 2; taken.has(loginId); number++) loginId = `${wanted}${number}`;
  return loginId;
}

export function addMember(ctx: Context, details: NewMember) {
  return transaction(ctx, async (ctx) => {
    await lockOrg(ctx, details.orgId);
    const loginId = await freeLoginId(ctx, details.orgId, localPartOf(details.email));
    const status = details.userId ? 'active' : 'invited';
    return one(
      await ctx.db
        .insert(members)
        .values({ ...details, loginId, status, createdAt: ctx.clock.now() })
        .returning(),
    );
  });
}
