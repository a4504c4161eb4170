import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { wordsOf } from '@pabal/contract/documents/matching';
import type { transfersApi } from '@pabal/contract/transfers';
import { and, count, desc, eq, isNull, like, lt, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { isStaff, type Actor } from '../core/actor';
import type { Context, Db } from '../core/context';
import { containing } from '../core/db/columns';
import { one, prepared } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { documents } from '../documents/tables';
import { members } from '../orgs/tables';
import { addressesOf, isHandler, isLive, isOnSendersSide, readerOf, type Reader } from './policy';
import { summaryColumns, withStanding } from './summary';
import { transferRecipients as recipients, transfers } from './tables';

type BoxInput = Omit<ParsedInputOf<typeof transfersApi.list>, 'box'>;

const matches = (q?: string, orElse?: (pattern: string) => SQL) =>
  and(
    ...wordsOf(q)
      .map(containing)
      .map((pattern) => or(like(transfers.searchText, pattern), orElse?.(pattern))),
  );

/** For the sender alone: a recipient must not be able to search for the others. */
const hasRecipientLike = (pattern: string) => sql`(
  select true from ${recipients}
  where ${recipients.transferId} = ${transfers.id} and ${isLive} and (
    replace(normalize(${recipients.name}, nfkc), ' ', '') ilike ${pattern} or ${recipients.email} like ${pattern})
  limit 1)`;

const isNotReceived = and(lt(transfers.received, transfers.total), isNull(transfers.supersededAt));
const isUnopened = and(isNull(recipients.readAt), isNull(transfers.supersededAt));

async function listSent(ctx: Context, actor: Actor, input: BoxInput, onlyNotReceived: boolean) {
  const page = keyset(input, 'desc', [transfers.sentAt, transfers.id]);
  const rows = await ctx.db
    .select({
      ...summaryColumns,
      received: transfers.received,
      total: transfers.total,
      documentId: transfers.documentId,
      version: transfers.version,
      firstRecipient: sql<string | null>`(
        select ${recipients.name} from ${recipients}
        where ${recipients.transferId} = ${transfers.id} and ${isLive} order by 1 limit 1)`,
    })
    .from(transfers)
    .innerJoin(documents, eq(documents.id, transfers.documentId))
    .where(
      and(
        isOnSendersSide(actor),
        onlyNotReceived ? isNotReceived : undefined,
        input.documentId ? eq(transfers.documentId, input.documentId) : undefined,
        matches(input.q, hasRecipientLike),
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows.map(withStanding), (row) => [row.sentAt, row.id]);
}

/**
 * An Inbox is two lists, each in the order of its own index: what came to the organization, and what came to
 * the reader's address. What came both ways is listed once.
 */
function inboxParts(reader: Reader) {
  const { official, personal } = addressesOf(reader);
  const cameOfficially = sql`exists (
    select from ${recipients} where ${recipients.transferId} = ${transfers.id} and ${official} and ${isLive})`;
  return [and(official, isLive), and(personal, isLive, sql`not ${cameOfficially}`)] as const;
}

function selectInbox(db: Db, reader: Reader, which: SQL | undefined, limit: number | Placeholder) {
  const [official, personal] = inboxParts(reader);
  const newestOf = (part: typeof official) =>
    db
      .select({
        ...summaryColumns,
        id: recipients.transferId,
        sentAt: recipients.sentAt,
        readAt: recipients.readAt,
      })
      .from(recipients)
      .innerJoin(transfers, eq(transfers.id, recipients.transferId))
      .where(and(part, which))
      .orderBy(desc(recipients.sentAt), desc(recipients.transferId))
      .limit(limit);
  return unionAll(newestOf(official), newestOf(personal))
    .orderBy(sql`sent_at desc, transfer_id desc`)
    .limit(limit);
}

async function listInbox(ctx: Context, actor: Actor, input: BoxInput) {
  const page = keyset(input, 'desc', [recipients.sentAt, recipients.transferId]);
  const which = and(input.unopened ? isUnopened : undefined, matches(input.q), page.where);
  const rows = await selectInbox(ctx.db, readerOf(actor), which, page.limit);
  return page.toPage(rows.map(withStanding), (row) => [row.sentAt, row.id]);
}

async function handlerNames(ctx: Context, orgId: string) {
  const rows = await ctx.db
    .select({ name: members.name })
    .from(members)
    .where(and(eq(members.orgId, orgId), isHandler))
    .orderBy(members.name);
  return rows.map((row) => row.name);
}

export async function listTransfers(
  ctx: Context,
  actor: Actor,
  input: ParsedInputOf<typeof transfersApi.list>,
) {
  if (input.box !== 'inbox') return listSent(ctx, actor, input, input.box === 'not-received');
  const handlers =
    isStaff(actor) && !actor.handlesDocuments ? await handlerNames(ctx, actor.orgId) : undefined;
  return { ...(await listInbox(ctx, actor, input)), handlers };
}

const anyReader: Reader = {
  email: sql.placeholder('email'),
  memberId: sql.placeholder('memberId'),
  inboxOrgId: sql.placeholder('inboxOrgId'),
};

const selectUnopened = prepared((db) =>
  selectInbox(db, anyReader, isUnopened, sql.placeholder('limit')).prepare('unopened_transfers'),
);

const countUnopened = prepared((db) =>
  db
    .select({ count: count() })
    .from(recipients)
    .innerJoin(transfers, eq(transfers.id, recipients.transferId))
    .where(and(or(...inboxParts(anyReader)), isUnopened))
    .prepare('count_unopened_transfers'),
);

/** The newest transfers that wait for the actor to open them. A superseded one no longer waits. */
export const listUnopenedTransfers = async (ctx: Context, actor: Actor, limit: number) =>
  (await selectUnopened(ctx.db).execute({ ...readerOf(actor), limit })).map(withStanding);

export const countUnopenedTransfers = async (ctx: Context, actor: Actor) =>
  one(await countUnopened(ctx.db).execute(readerOf(actor))).count;

export const holdsTransfers = async (ctx: Context, actor: Actor) =>
  (await listInbox(ctx, actor, { limit: 1 })).items.length > 0;
