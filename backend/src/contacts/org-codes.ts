import { inArray } from 'drizzle-orm';
import type { Context } from '../core/context';
import { orgs } from '../orgs/tables';

/** The organizations that these codes name, by code. */
export async function orgsByCode(ctx: Context, codes: string[]) {
  const wanted = [...new Set(codes)].filter(Boolean);
  const rows = wanted.length
    ? await ctx.db
        .select({ id: orgs.id, name: orgs.name, code: orgs.code })
        .from(orgs)
        .where(inArray(orgs.code, wanted))
    : [];
  return new Map(rows.map((org) => [org.code, org]));
}
