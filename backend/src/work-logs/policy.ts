import { isManager, roles } from '@pabal/contract/core/roles';
import { and, eq, inArray, ne, or, type Placeholder } from 'drizzle-orm';
import { allowed, type Staff } from '../core/actor';
import { isActiveIn } from '../orgs/people';
import { members } from '../orgs/tables';
import { workLogs } from './tables';

type Log = Pick<typeof workLogs.$inferSelect, 'memberId' | 'approverId' | 'state'>;

/** A draft is its author's alone. */
export const logsVisibleTo = ({ memberId }: Staff) =>
  or(eq(workLogs.memberId, memberId), and(eq(workLogs.approverId, memberId), ne(workLogs.state, 'draft')));

// The state is inlined so that a prepared statement can use the partial index.
export const logsWaitingFor = (memberId: string | Placeholder) =>
  and(eq(workLogs.approverId, memberId), eq(workLogs.state, 'submitted').inlineParams());

/** The members that someone may submit a log to. */
export const mayApproveFor = ({ orgId, memberId }: Staff) =>
  and(isActiveIn(orgId), inArray(members.role, roles.filter(isManager)), ne(members.id, memberId));

export const isEditable = (log: Log) => log.state === 'draft' || log.state === 'rejected';

export function actionsOn(log: Log, actor: Staff) {
  const edits = log.memberId === actor.memberId && isEditable(log);
  const decides = log.approverId === actor.memberId && log.state === 'submitted';
  return allowed({ edit: edits, approve: decides, reject: decides });
}
