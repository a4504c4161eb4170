import { contactErrors } from '@pabal/contract/contacts';
import { sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { fieldRefusal } from '../core/refusal';
import { orgs } from '../orgs/tables';

/** The organizations that these codes name, by code. */
export async function orgsByCode(ctx: Context, codes: string[]) {
  const wanted = [...new Set(codes)].filter(Boolean);
  const rows = wanted.length
    ? await ctx.db
        .select({ id: orgs.id, name: orgs.name, code: orgs.code })
        .from(orgs)
        .where(sql`${orgs.code} = any(${sql.param(wanted)}::text[])`)
    : [];
  return new Map(rows.map((org) => [org.code, org]));
}

export async function requireOrgWithCode(ctx: Context, orgCode: string) {
  const org = (await orgsByCode(ctx, [orgCode])).get(orgCode);
  if (!org) throw fieldRefusal('orgCode', contactErrors.unknownOrgCode);
  return org;
}
