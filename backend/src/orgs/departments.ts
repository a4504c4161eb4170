import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { found } from '../core/refusal';
import { lockOrg } from './members';
import { departments } from './tables';

export const readDepartment = async (ctx: Context, actor: Staff, { id }: { id: string }) =>
  found(
    await ctx.db
      .select()
      .from(departments)
      .where(and(eq(departments.id, id), eq(departments.orgId, actor.orgId))),
  );

export function createDepartment(
  ctx: Context,
  actor: Staff,
  { name, parentId }: { name: string; parentId?: string | null },
) {
  return transaction(ctx, async (ctx) => {
    await lockOrg(ctx, actor.orgId);
    const above = parentId ? (await readDepartment(ctx, actor, { id: parentId })).lineage : [];
    const id: string = randomUUID();
    await ctx.db
      .insert(departments)
      .values({ id, orgId: actor.orgId, name, parentId, lineage: [...above, id] });
    await publish(ctx, { event: 'member.updated', id, to: [actor.orgId] });
    return id;
  });
}
