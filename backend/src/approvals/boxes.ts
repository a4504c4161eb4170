import type { approvalsApi } from '@pabal/contract/approvals';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { PageInput } from '@pabal/contract/core/fields';
import { and, count, eq, getTableColumns, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import orderBy from 'lodash/orderBy.js';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, prepared } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { personOf } from '../orgs/people';
import { approvals, approvalSteps } from './tables';

const { body, ...columns } = getTableColumns(approvals);
const summary = { ...columns, requester: personOf(approvals.requesterId) };

const byLastChange = (input: PageInput) => keyset(input, 'desc', [approvals.updatedAt, approvals.id]);

function requestedBy(ctx: Context, actor: Staff, input: PageInput, only?: SQL) {
  const page = byLastChange(input);
  return ctx.db
    .select({ ...summary, listedAt: approvals.updatedAt })
    .from(approvals)
    .where(and(eq(approvals.requesterId, actor.memberId), only, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
}

/** Requests with a step of the actor's that has this time set, in the order of that time. */
function withStepOf(ctx: Context, actor: Staff, input: PageInput, time: 'turnSince' | 'actedAt', only?: SQL) {
  const listedAt = approvalSteps[time];
  const page = keyset(input, 'desc', [listedAt, approvalSteps.docId]);
  return ctx.db
    .select({ ...summary, listedAt: sql`${listedAt}`.mapWith(listedAt) })
    .from(approvalSteps)
    .innerJoin(approvals, eq(approvals.id, approvalSteps.docId))
    .where(and(eq(approvalSteps.approverId, actor.memberId), isNotNull(listedAt), only, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
}

const hasEnded = inArray(approvals.state, ['approved', 'rejected', 'withdrawn']);

// After a handover, one person can hold two steps of a line.
const isTheirLastDecision = sql`${approvalSteps.order} >= all (
  select own."order" from ${approvalSteps} own
  where own.doc_id = ${approvalSteps.docId} and own.approver_id = ${approvalSteps.approverId}
    and own.state <> 'waiting')`;

async function doneBy(ctx: Context, actor: Staff, input: PageInput) {
  const ended = await requestedBy(ctx, actor, input, hasEnded);
  const decided = await withStepOf(ctx, actor, input, 'actedAt', isTheirLastDecision);
  return orderBy([...ended, ...decided], ['listedAt', 'id'], ['desc', 'desc']);
}

export async function listApprovals(
  ctx: Context,
  actor: Staff,
  input: ParsedInputOf<typeof approvalsApi.list>,
) {
  const rows = await {
    'to-approve': () => withStepOf(ctx, actor, input, 'turnSince'),
    mine: () => requestedBy(ctx, actor, input),
    done: () => doneBy(ctx, actor, input),
  }[input.box]();
  return byLastChange(input).toPage(rows, (row) => [row.listedAt, row.id]);
}

const turnCount = prepared((db) =>
  db
    .select({ waiting: count() })
    .from(approvalSteps)
    .where(and(eq(approvalSteps.approverId, sql.placeholder('memberId')), isNotNull(approvalSteps.turnSince)))
    .prepare('approvals_to_approve'),
);

export const countToApprove = async (ctx: Context, { memberId }: Staff) =>
  one(await turnCount(ctx.db).execute({ memberId })).waiting;
