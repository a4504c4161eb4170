import { tasksApi } from '@pabal/contract/tasks';
import { taskMoveNames, taskStates } from '@pabal/contract/tasks/moves';
import { expect, test } from 'vitest';
import { communityOf } from '../../test/community';
import { pabalForFile } from '../../test/harness';

const pabal = await pabalForFile();
const [company, partner, outsider] = [await pabal.company(), await pabal.company(), await pabal.outsider()];
await communityOf(company, partner, outsider);

const issuer = await company.hire({ role: 'manager' });
const assignees = [await company.hire(), await partner.hire(), outsider];
const people = [
  ['the issuer', issuer, 'issuer'],
  ['an assigned colleague', assignees[0], 'assignee'],
  ['an assignee at a partner', assignees[1], 'assignee'],
  ['an assignee with no company', assignees[2], 'assignee'],
  ['the issuer’s admin', company.admin, 'stranger'],
  ['the partner’s admin', partner.admin, 'stranger'],
];

/** Every move that is allowed, written apart from the table that the server reads. */
const allowed = {
  'assignee accept issued': 'accepted',
  'assignee start accepted': 'in_progress',
  'assignee resolve accepted': 'resolved',
  'assignee resolve in_progress': 'resolved',
  'issuer confirm resolved': 'confirmed',
  'issuer reopen resolved': 'in_progress',
  'issuer cancel issued': 'cancelled',
  'issuer cancel accepted': 'cancelled',
  'issuer cancel in_progress': 'cancelled',
};

const waysTo = {
  issued: {},
  accepted: { byAssignee: ['accept'] },
  in_progress: { byAssignee: ['accept', 'start'] },
  resolved: { byAssignee: ['accept', 'resolve'] },
  confirmed: { byAssignee: ['accept', 'resolve'], byIssuer: 'confirm' },
  cancelled: { byIssuer: 'cancel' },
};

async function orderIn(state) {
  const { byAssignee = [], byIssuer } = waysTo[state];
  const { id } = await issuer.call(tasksApi.create, {
    title: 'Quote',
    assigneeIds: assignees.map((one) => one.id),
  });
  for (const move of byAssignee) await assignees[0].call(tasksApi.move, { id, move });
  if (byIssuer) await issuer.call(tasksApi.move, { id, move: byIssuer });
  return id;
}

function refusalFor(role, move) {
  if (role === 'stranger') return 404;
  return taskStates.some((state) => allowed[`${role} ${move} ${state}`]) ? 409 : 403;
}

test.for(taskStates.flatMap((state) => people.map((who) => [state, ...who])))(
  'when an order is %s, %s is offered and allowed exactly their own moves',
  async ([state, , person, role]) => {
    let id = await orderIn(state);
    const { actions = [] } = await (await person.request(tasksApi.read, { id })).json();

    for (const move of taskMoveNames) {
      const reached = allowed[`${role} ${move} ${state}`];
      const { status } = await person.request(tasksApi.move, { id, move });
      const after = await issuer.call(tasksApi.read, { id });

      expect({ offered: actions.includes(move), status, state: after.state }, move).toEqual(
        reached
          ? { offered: true, status: 200, state: reached }
          : { offered: false, status: refusalFor(role, move), state },
      );
      if (reached) id = await orderIn(state);
    }
  },
);

test('resolving an accepted order records both moves, and the comment goes with the last', async () => {
  const id = await orderIn('accepted');
  await outsider.call(tasksApi.move, { id, move: 'resolve', comment: 'Sent by courier' });

  expect((await issuer.call(tasksApi.listComments, { id })).items).toMatchObject([
    { state: 'resolved', authorId: outsider.id, text: 'Sent by courier' },
    { state: 'in_progress', authorId: outsider.id, text: '' },
    { state: 'accepted', authorId: assignees[0].id },
    { state: 'issued', authorId: issuer.id },
  ]);
});

test('when resolving and cancelling race, exactly one wins', async () => {
  const id = await orderIn('in_progress');
  const results = await Promise.allSettled([
    ...assignees.map((assignee) => assignee.call(tasksApi.move, { id, move: 'resolve' })),
    issuer.call(tasksApi.move, { id, move: 'cancel' }),
  ]);

  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
  expect((await issuer.call(tasksApi.listComments, { id })).items).toHaveLength(4);
});
