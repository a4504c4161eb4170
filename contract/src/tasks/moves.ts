export const taskStates = [
  'issued',
  'accepted',
  'in_progress',
  'resolved',
  'confirmed',
  'cancelled',
] as const;
export type TaskState = (typeof taskStates)[number];

/** The assignees still owe work, so the order can fall overdue. */
export const unresolvedStates: TaskState[] = ['issued', 'accepted', 'in_progress'];
export const openStates: TaskState[] = [...unresolvedStates, 'resolved'];

export const taskMoveNames = ['accept', 'start', 'resolve', 'confirm', 'reopen', 'cancel'] as const;
export type TaskMove = (typeof taskMoveNames)[number];

interface MoveRule {
  by: 'issuer' | 'assignee';
  /** For each state that allows the move, the states that the order then passes through. */
  from: Partial<Record<TaskState, TaskState[]>>;
}

export const taskMoves: Record<TaskMove, MoveRule> = {
  accept: { by: 'assignee', from: { issued: ['accepted'] } },
  start: { by: 'assignee', from: { accepted: ['in_progress'] } },
  resolve: { by: 'assignee', from: { accepted: ['in_progress', 'resolved'], in_progress: ['resolved'] } },
  confirm: { by: 'issuer', from: { resolved: ['confirmed'] } },
  reopen: { by: 'issuer', from: { resolved: ['in_progress'] } },
  cancel: {
    by: 'issuer',
    from: { issued: ['cancelled'], accepted: ['cancelled'], in_progress: ['cancelled'] },
  },
};
