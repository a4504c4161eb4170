import { eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { members, users } from '../orgs/tables';
import { documentTypes } from './tables';

const STARTING_TYPES = {
  en: [
    'General',
    'Official letter',
    'Contract',
    'Quotation',
    'Order',
    'Invoice',
    'Report',
    'Minutes',
    'Policy',
  ],
  ko: ['일반', '공문', '계약서', '견적서', '발주서', '세금계산서', '보고서', '회의록', '규정'],
};

export async function listTypes(ctx: Context, actor: Staff) {
  const [kept] = await ctx.db.select().from(documentTypes).where(eq(documentTypes.orgId, actor.orgId));
  if (kept) return { items: kept.names };

  // Colleagues who read different languages must still file under the same names.
  const founder = one(
    await ctx.db
      .select({ language: users.language })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(eq(members.orgId, actor.orgId))
      .orderBy(members.createdAt)
      .limit(1),
  );
  return { items: STARTING_TYPES[founder.language] };
}

export function setTypes(ctx: Context, { orgId }: Staff, { items }: { items: string[] }) {
  return transaction(ctx, async (ctx) => {
    await ctx.db
      .insert(documentTypes)
      .values({ orgId, names: items })
      .onConflictDoUpdate({ target: documentTypes.orgId, set: { names: items } });
    await publish(ctx, { event: 'document.updated', id: orgId, to: [orgId] });
    return { items };
  });
}
