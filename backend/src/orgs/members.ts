import type { Role } from '@pabal/contract/core/roles';
import { orgErrors } from '@pabal/contract/orgs';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import type { Announcement } from '../core/realtime/publish';
import { refuseUnless } from '../core/refusal';
import { isActiveIn } from './people';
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

/** Tells an organization's screens that it, a member or a department changed. */
export const staffChanged = (orgId: string, id: string): Announcement => ({
  event: 'member.updated',
  id,
  to: [orgId],
});

export async function adminIdsOf(ctx: Context, orgId: string) {
  const admins = await ctx.db
    .select({ id: members.id })
    .from(members)
    .where(and(isActiveIn(orgId), eq(members.role, 'admin')));
  return admins.map((admin) => admin.id);
}

/** Call it in the transaction that demotes or removes the member. It takes the organization's lock. */
export async function requireAnotherAdmin(ctx: Context, orgId: string, memberId: string) {
  await lockOrg(ctx, orgId);
  const others = and(isActiveIn(orgId), eq(members.role, 'admin'), ne(members.id, memberId));
  refuseUnless(await ctx.db.$count(members, others), orgErrors.lastAdmin);
}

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
