import { errors } from '@pabal/contract/core/errors';
import type { Language, Localized } from '@pabal/contract/core/language';
import type { Person } from '@pabal/contract/people';
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Actor, Staff } from '../core/actor';
import type { Context } from '../core/context';
import { idArray, isAnyOf } from '../core/db/columns';
import { refuseUnless } from '../core/refusal';
import { departments, members, users } from './tables';

/** Selects the member that a column names as a `person`; null when the column is null. */
export const personOf = (memberId: SQLWrapper) =>
  // The inner `sql` keeps the column's table name, which Drizzle drops in a one-table select.
  sql<Person>`(
    select json_build_object('id', person.id, 'name', person.name, 'orgName', employer.name)
    from members person left join orgs employer on employer.id = person.org_id
    where person.id = ${sql`${memberId}`})`;

/** How a notification names the actor to people of other organizations. */
export const nameWithOrg = ({ name, orgName }: Actor): Localized =>
  orgName ? { en: `${name} (${orgName})`, ko: `${orgName} ${name}` } : { en: name, ko: name };

export const isActiveIn = (orgId: string) => and(eq(members.orgId, orgId), eq(members.status, 'active'));

/** Refuses with 404 unless every id is an active member of the actor's organization. */
export async function requireColleagues(ctx: Context, actor: Staff, memberIds: string[]) {
  if (memberIds.length === 0) return;
  const count = await ctx.db.$count(members, and(isActiveIn(actor.orgId), isAnyOf(members.id, memberIds)));
  refuseUnless(count === new Set(memberIds).size, errors.notFound);
}

/**
 * Whether every id is an active member who meets the condition. The lock makes a removal wait, so that its
 * handover finds the work that this transaction gives them.
 */
export async function lockActiveMembers(ctx: Context, memberIds: string[], condition?: SQL) {
  if (memberIds.length === 0) return true;
  const locked = await ctx.db
    .select({ id: members.id })
    .from(members)
    .where(and(isAnyOf(members.id, memberIds), eq(members.status, 'active'), condition))
    .for('share');
  return locked.length === new Set(memberIds).size;
}

/** Refuses with 404 unless every id is a department of the actor's organization. */
export async function requireDepartments(ctx: Context, actor: Staff, deptIds: string[]) {
  if (deptIds.length === 0) return;
  const count = await ctx.db.$count(
    departments,
    and(eq(departments.orgId, actor.orgId), isAnyOf(departments.id, deptIds)),
  );
  refuseUnless(count === new Set(deptIds).size, errors.notFound);
}

/** Active members of these departments and of those below them. */
export async function memberIdsInDepartments(ctx: Context, orgId: string, deptIds: string[]) {
  if (deptIds.length === 0) return [];
  const rows = await ctx.db
    .select({ id: members.id })
    .from(members)
    .innerJoin(departments, eq(departments.id, members.deptId))
    .where(and(isActiveIn(orgId), sql`${departments.lineage} && ${idArray(deptIds)}`));
  return rows.map((row) => row.id);
}

/** Tells each address's language for mail. Someone with no account yet reads the sender's. */
export async function languagesOf(ctx: Context, emails: string[], sendersLanguage: Language) {
  const rows = await ctx.db
    .select({ email: users.email, language: users.language })
    .from(users)
    .where(inArray(users.email, emails));
  const known = new Map(rows.map((row) => [row.email, row.language]));
  return (email: string) => known.get(email) ?? sendersLanguage;
}

export async function readDirectory(ctx: Context, actor: Staff) {
  return {
    members: await ctx.db
      .select({ id: members.id, name: members.name, role: members.role, deptId: members.deptId })
      .from(members)
      .where(isActiveIn(actor.orgId))
      .orderBy(members.name),
    departments: await ctx.db
      .select()
      .from(departments)
      .where(eq(departments.orgId, actor.orgId))
      .orderBy(departments.name),
  };
}
