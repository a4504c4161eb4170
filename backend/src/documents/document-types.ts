import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { members, users } from '../orgs/tables';
import { documents, documentTypes, documentVersions } from './tables';
import { isLatestVersion } from './version-store';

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

/** Colleagues who read different languages must file under the same names, so names in use settle it. */
async function startingLanguageOf(ctx: Context, orgId: string) {
  const [used] = await ctx.db
    .select({ type: documentVersions.type })
    .from(documents)
    .innerJoin(documentVersions, isLatestVersion)
    .where(
      and(
        eq(documents.orgId, orgId),
        isNull(documents.transferId),
        inArray(documentVersions.type, Object.values(STARTING_TYPES).flat()),
      ),
    )
    .orderBy(documents.docNumber)
    .limit(1);
  if (used) return STARTING_TYPES.ko.includes(used.type) ? 'ko' : 'en';

  const founder = one(
    await ctx.db
      .select({ language: users.language })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(eq(members.orgId, orgId))
      .orderBy(members.createdAt)
      .limit(1),
  );
  return founder.language;
}

export async function listTypes(ctx: Context, { orgId }: Staff) {
  const [kept] = await ctx.db.select().from(documentTypes).where(eq(documentTypes.orgId, orgId));
  return { items: kept?.names ?? STARTING_TYPES[await startingLanguageOf(ctx, orgId)] };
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
