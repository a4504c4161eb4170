import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { wordsOf } from '@pabal/contract/documents/matching';
import type { transfersApi } from '@pabal/contract/transfers';
import { and, eq, isNull, like, lt, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { isStaff, type Actor } from '../core/actor';
import type { Context } from '../core/context';
import { containing } from '../core/db/columns';
import { keyset } from '../core/db/keyset';
import { documents } from '../documents/tables';
import { members } from '../orgs/tables';
import { addressesOf, isHandler, isLive, isOnSendersSide } from './policy';
import { summaryColumns, withStanding } from './summary';
import { transferRecipients as recipients, transfers } from './tables';

type BoxInput = Omit<ParsedInputOf<typeof transfersApi.list>, 'box'>;

const matches = (q?: string) =>
  and(...wordsOf(q).map((word) => like(transfers.searchText, containing(word))));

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
        matches(input.q),
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows.map(withStanding), (row) => [row.sentAt, row.id]);
}

/**
 * An Inbox is two lists, each in the order of its own index: what came to the organization, and what came to
 * the actor's address. What came both ways is listed once.
 */
function inboxParts(actor: Actor) {
  const { official, personal } = addressesOf(actor);
  const cameOfficially = sql`exists (
    select from ${recipients} where ${recipients.transferId} = ${transfers.id} and ${official} and ${isLive})`;
  return [and(official, isLive), and(personal, isLive, sql`not ${cameOfficially}`)] as const;
}

async function listInbox(ctx: Context, actor: Actor, input: BoxInput) {
  const page = keyset(input, 'desc', [recipients.sentAt, recipients.transferId]);
  const [official, personal] = inboxParts(actor);
  const pageOf = (part: typeof official) =>
    ctx.db
      .select({
        ...summaryColumns,
        id: recipients.transferId,
        sentAt: recipients.sentAt,
        readAt: recipients.readAt,
      })
      .from(recipients)
      .innerJoin(transfers, eq(transfers.id, recipients.transferId))
      .where(and(part, input.unopened ? isUnopened : undefined, matches(input.q), page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit);
  const rows = await unionAll(pageOf(official), pageOf(personal))
    .orderBy(sql`sent_at desc, transfer_id desc`)
    .limit(page.limit);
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

/** The newest transfers that wait for the actor to open them. A superseded one no longer waits. */
export const listUnopenedTransfers = async (ctx: Context, actor: Actor, limit: number) =>
  (await listInbox(ctx, actor, { unopened: true, limit })).items;

export function countUnopenedTransfers(ctx: Context, actor: Actor) {
  const [official, personal] = inboxParts(actor);
  const joined = sql`${recipients} join ${transfers} on ${transfers.id} = ${recipients.transferId}`;
  return ctx.db.$count(joined, and(sql`(${official} or ${personal})`, isUnopened));
}

export const holdsTransfers = async (ctx: Context, actor: Actor) =>
  (await listInbox(ctx, actor, { limit: 1 })).items.length > 0;
