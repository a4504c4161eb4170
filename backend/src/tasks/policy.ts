import {
  openStates,
  taskMoveNames,
  taskMoves,
  type TaskMove,
  type TaskState,
} from '@pabal/contract/tasks/moves';
import { eq, or, sql, type Placeholder } from 'drizzle-orm';
import { allowed, type Actor } from '../core/actor';
import { taskAssignees, tasks } from './tables';

interface Parties {
  issuerId: string;
  assigneeIds: string[];
}

/** The assignment is the whole grant: it opens this order and nothing else of the issuer's company. */
export const tasksVisibleTo = ({ memberId }: { memberId: string | Placeholder }) =>
  or(
    eq(tasks.issuerId, memberId),
    // Without the fence, the planner would collect all of the member's assignments to check a few.
    sql`exists (
      select from ${taskAssignees} own where own.task_id = ${tasks.id} and own.member_id = ${memberId} offset 0)`,
  );

export const hasRoleFor = (move: TaskMove, task: Parties, { memberId }: Actor) =>
  taskMoves[move].by === 'issuer' ? task.issuerId === memberId : task.assigneeIds.includes(memberId);

export const actionsOn = (task: Parties & { state: TaskState }, actor: Actor) => [
  ...taskMoveNames.filter((move) => hasRoleFor(move, task, actor) && task.state in taskMoves[move].from),
  ...allowed({ comment: openStates.includes(task.state) }),
];
