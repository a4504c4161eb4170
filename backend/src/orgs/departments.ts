import { randomUUID } from 'node:crypto';
import type { InputOf } from '@pabal/contract/core/endpoint';
import {
  MAX_DEPARTMENT_DEPTH,
  MAX_DEPARTMENTS,
  orgErrors,
  type Department,
  type orgsApi,
} from '@pabal/contract/orgs';
import { and, arrayContains, count, eq, getTableColumns, sql } from 'drizzle-orm';
import { allowed, type Staff } from '../core/actor';
import type { Context } from '../core/context';
import { idArray } from '../core/db/columns';
import { transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { fieldRefusal, found, refuseUnless } from '../core/refusal';
import { lockOrg, staffChanged } from './members';
import { departments, members } from './tables';

/** Every department, each after its parent, and siblings by name. */
async function readTree(ctx: Context, actor: Staff) {
  const rows = await ctx.db
    .select({ ...getTableColumns(departments), memberCount: count(members.id) })
    .from(departments)
    .leftJoin(members, and(eq(members.deptId, departments.id), eq(members.status, 'active')))
    .where(eq(departments.orgId, actor.orgId))
    .groupBy(departments.id)
    .orderBy(departments.name);

  const under = (parentId: string | null): Department[] =>
    rows
      .filter((row) => row.parentId === parentId)
      .flatMap((row) => {
        const below = under(row.id);
        const addChild = row.lineage.length < MAX_DEPARTMENT_DEPTH;
        return [{ ...row, actions: allowed({ addChild, edit: true, delete: below.length === 0 }) }, ...below];
      });
  return under(null);
}

const pick = (tree: Department[], id: string) => found(tree.filter((department) => department.id === id));

export const listDepartments = async (ctx: Context, actor: Staff) => ({
  items: await readTree(ctx, actor),
  nextCursor: null,
});

export const readDepartment = async (ctx: Context, actor: Staff, { id }: { id: string }) =>
  pick(await readTree(ctx, actor), id);

/** Changes take turns, so two moves that are each fine cannot make a cycle together. */
const changeTree = (
  ctx: Context,
  actor: Staff,
  id: string,
  change: (ctx: Context, tree: Department[]) => Promise<void>,
) =>
  transaction(ctx, async (ctx) => {
    await lockOrg(ctx, actor.orgId);
    await change(ctx, await readTree(ctx, actor));
    await publish(ctx, staffChanged(actor.orgId, id));
  });

/** Refuses unless the department, with all that is under it, fits there. Returns the lineage above it. */
function place(tree: Department[], { id, name, parentId }: Pick<Department, 'id' | 'name' | 'parentId'>) {
  const above = parentId ? pick(tree, parentId).lineage : [];
  refuseUnless(!above.includes(id), orgErrors.departmentInsideItself);

  const branch = tree.filter(({ lineage }) => lineage.includes(id));
  const levels = Math.max(1, ...branch.map(({ lineage }) => lineage.length - lineage.indexOf(id)));
  refuseUnless(above.length + levels <= MAX_DEPARTMENT_DEPTH, orgErrors.departmentTooDeep);

  const hasTwin = tree.some((other) => other.id !== id && other.parentId === parentId && other.name === name);
  if (hasTwin) throw fieldRefusal('name', orgErrors.departmentNameTaken);
  return above;
}

export async function createDepartment(
  ctx: Context,
  actor: Staff,
  { name, parentId = null }: InputOf<typeof orgsApi.createDepartment>,
) {
  const id: string = randomUUID();
  await changeTree(ctx, actor, id, async (ctx, tree) => {
    refuseUnless(tree.length < MAX_DEPARTMENTS, orgErrors.tooManyDepartments);
    const lineage = [...place(tree, { id, name, parentId }), id];
    await ctx.db.insert(departments).values({ id, orgId: actor.orgId, name, parentId, lineage });
  });
  return id;
}

export async function updateDepartment(
  ctx: Context,
  actor: Staff,
  { id, ...change }: InputOf<typeof orgsApi.updateDepartment>,
) {
  await changeTree(ctx, actor, id, async (ctx, tree) => {
    const current = pick(tree, id);
    const { name = current.name, parentId = current.parentId } = change;
    const above = place(tree, { id, name, parentId });
    await ctx.db.update(departments).set({ name, parentId }).where(eq(departments.id, id));
    await ctx.db
      .update(departments)
      .set({ lineage: sql`${idArray(above)} || ${departments.lineage}[${current.lineage.length}:]` })
      .where(and(eq(departments.orgId, actor.orgId), arrayContains(departments.lineage, [id])));
  });
  return readDepartment(ctx, actor, { id });
}

export const deleteDepartment = (ctx: Context, actor: Staff, { id }: { id: string }) =>
  changeTree(ctx, actor, id, async (ctx, tree) => {
    const { parentId, actions } = pick(tree, id);
    refuseUnless(actions.includes('delete'), orgErrors.departmentHasChildren);
    await ctx.db.update(members).set({ deptId: parentId }).where(eq(members.deptId, id));
    await ctx.db.delete(departments).where(eq(departments.id, id));
  });
