import { contactErrors, MAX_CONTACTS, type contactsApi } from '@pabal/contract/contacts';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { Language } from '@pabal/contract/core/language';
import { sql } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { transaction } from '../core/db/database';
import { refuseUnless } from '../core/refusal';
import { lockOrg } from '../orgs/members';
import { ensureGroups, joinGroups } from './groups';
import { isOwnContact } from './policy';
import { readRoster } from './roster';
import { checkRows } from './roster-check';
import { gridsOf } from './roster-grids';
import { matchRows, type MatchedRow } from './roster-match';
import { contacts } from './tables';

type RosterInput = ParsedInputOf<typeof contactsApi.importRoster>;

async function checkRoster(ctx: Context, actor: Staff, input: RosterInput, language: Language) {
  const { typedRows, unreadColumns } = readRoster(await gridsOf(ctx, actor, input));
  return { ...(await checkRows(ctx, typedRows, language)), unreadColumns };
}

const bookOf = (ctx: Context, actor: Staff) =>
  ctx.db.select().from(contacts).where(isOwnContact(actor)).orderBy(contacts.createdAt, contacts.id);

export async function previewRoster(ctx: Context, actor: Staff, input: RosterInput, language: Language) {
  const roster = await checkRoster(ctx, actor, input, language);
  return { ...roster, rows: matchRows(roster.rows, await bookOf(ctx, actor)) };
}

async function saveRows(ctx: Context, actor: Staff, rows: MatchedRow[]) {
  const made = { orgId: actor.orgId, createdBy: actor.memberId, createdAt: ctx.clock.now() };
  const changes = rows.filter(({ outcome }) => outcome === 'new' || outcome === 'changed');
  if (changes.length === 0) return;
  await ctx.db
    .insert(contacts)
    .values(changes.map((row) => ({ ...row, ...made })))
    .onConflictDoUpdate({
      target: contacts.id,
      set: {
        email: sql`excluded.email`,
        mobile: sql`excluded.mobile`,
        fax: sql`excluded.fax`,
        orgCode: sql`excluded.org_code`,
      },
    });
  refuseUnless((await ctx.db.$count(contacts, isOwnContact(actor))) <= MAX_CONTACTS, contactErrors.bookFull);
}

async function groupRows(ctx: Context, actor: Staff, rows: MatchedRow[], groupName?: string) {
  const namesOf = (row: MatchedRow) => (groupName ? [...row.groups, groupName] : row.groups);
  const groups = await ensureGroups(ctx, actor, rows.flatMap(namesOf));
  await joinGroups(
    ctx,
    groups.flatMap((group) =>
      rows
        .filter((row) => namesOf(row).includes(group.name))
        .map((row) => ({ groupId: group.id, contactId: row.id })),
    ),
  );
}

export async function importRoster(ctx: Context, actor: Staff, input: RosterInput, language: Language) {
  const roster = await checkRoster(ctx, actor, input, language);
  return transaction(ctx, async (ctx) => {
    await lockOrg(ctx, actor.orgId);
    const rows = matchRows(roster.rows, await bookOf(ctx, actor));
    await saveRows(ctx, actor, rows);
    await groupRows(ctx, actor, rows, input.groupName);
    return { ...roster, rows };
  });
}
