import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { orgErrors, type orgsApi } from '@pabal/contract/orgs';
import { and, eq, ilike, isNotNull, ne, or, type SQL } from 'drizzle-orm';
import { allowed, type Staff } from '../core/actor';
import type { Context } from '../core/context';
import { containing } from '../core/db/columns';
import { transaction } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { publish } from '../core/realtime/publish';
import { found, refuseUnless } from '../core/refusal';
import { mails } from '../core/tables';
import { lockOrg, requireAnotherAdmin, staffChanged } from './members';
import { requireDepartments } from './people';
import { departments, memberInvites, members } from './tables';

/** Everyone who is or was on the staff. A cancelled invite was never anybody. */
const managedBy = (actor: Staff) =>
  and(eq(members.orgId, actor.orgId), or(eq(members.status, 'invited'), isNotNull(members.userId)));

const selectMembers = (ctx: Context, actor: Staff, which: SQL | undefined) =>
  ctx.db
    .select({
      member: members,
      deptName: departments.name,
      expiresAt: memberInvites.expiresAt,
      mailState: mails.state,
    })
    .from(members)
    .leftJoin(departments, eq(departments.id, members.deptId))
    .leftJoin(memberInvites, and(eq(memberInvites.memberId, members.id), eq(members.status, 'invited')))
    .leftJoin(mails, eq(mails.id, memberInvites.mailId))
    .where(and(managedBy(actor), which));

type Row = Awaited<ReturnType<typeof selectMembers>>[number];

function inviteOf(ctx: Context, { expiresAt, mailState }: Row) {
  if (!expiresAt) return null;
  if (mailState === 'refused') return { state: mailState, expiresAt };
  return { state: expiresAt > ctx.clock.now() ? 'waiting' : 'expired', expiresAt } as const;
}

function present(ctx: Context, actor: Staff, row: Row) {
  const { id, status } = row.member;
  return {
    ...row.member,
    deptName: row.deptName,
    invite: inviteOf(ctx, row),
    actions: allowed({
      edit: status !== 'removed',
      resend: status === 'invited',
      cancelInvite: status === 'invited',
      remove: status === 'active' && id !== actor.memberId,
    }),
  };
}

export async function listMembers(
  ctx: Context,
  actor: Staff,
  { q, status, ...paging }: ParsedInputOf<typeof orgsApi.listMembers>,
) {
  const page = keyset(paging, 'asc', [members.name, members.id]);
  const searched = [members.name, members.email, departments.name];
  const wanted = and(
    status ? eq(members.status, status) : ne(members.status, 'removed'),
    q ? or(...searched.map((column) => ilike(column, containing(q)))) : undefined,
    page.where,
  );
  const rows = await selectMembers(ctx, actor, wanted)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(
    rows.map((row) => present(ctx, actor, row)),
    ({ name, id }) => [name, id],
  );
}

export const readMember = async (ctx: Context, actor: Staff, { id }: { id: string }) =>
  present(ctx, actor, found(await selectMembers(ctx, actor, eq(members.id, id))));

export const updateMember = (
  ctx: Context,
  actor: Staff,
  { id, ...change }: ParsedInputOf<typeof orgsApi.updateMember>,
) =>
  transaction(ctx, async (ctx) => {
    await lockOrg(ctx, actor.orgId);
    const member = await readMember(ctx, actor, { id });
    refuseUnless(member.actions.includes('edit'), orgErrors.memberRemoved);
    const { role = member.role, deptId } = change;
    if (deptId) await requireDepartments(ctx, actor, [deptId]);
    if (role !== 'admin') await requireAnotherAdmin(ctx, actor.orgId, id);

    await ctx.db
      .update(members)
      .set({ ...change, role })
      .where(eq(members.id, id));
    await publish(ctx, staffChanged(actor.orgId, id));
    return readMember(ctx, actor, { id });
  });
