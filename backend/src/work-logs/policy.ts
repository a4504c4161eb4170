import { and, eq, ne, or } from 'drizzle-orm';
import { allowed, type Staff } from '../core/actor';
import { workLogs } from './tables';

type Log = Pick<typeof workLogs.$inferSelect, 'memberId' | 'approverId' | 'state'>;

/** A draft is its author's alone. */
export const logsVisibleTo = ({ memberId }: Staff) =>
  or(eq(workLogs.memberId, memberId), and(eq(workLogs.approverId, memberId), ne(workLogs.state, 'draft')));

export const logsWaitingFor = (memberId: string) =>
  and(eq(workLogs.approverId, memberId), eq(workLogs.state, 'submitted'));

export const isEditable = (log: Log) => log.state === 'draft' || log.state === 'rejected';

export function actionsOn(log: Log, actor: Staff, entryCount: number) {
  const edits = log.memberId === actor.memberId && isEditable(log);
  const decides = log.approverId === actor.memberId && log.state === 'submitted';
  return allowed({ edit: edits, submit: edits && entryCount > 0, approve: decides, reject: decides });
}
