import { notificationsApi } from '@pabal/contract/notifications';
import { taskErrors, tasksApi } from '@pabal/contract/tasks';
import { and, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { communityOf } from '../../test/community';
import { pabalForFile } from '../../test/harness';
import { notifications } from '../notifications/tables';
import { countOpenTasksOf, handOverTasks } from './handover';
import { announceOverdueTasks } from './jobs';
import { holdsAnyTask, openTasksAssignedTo } from './reading';

const pabal = await pabalForFile();

async function office() {
  const company = await pabal.company();
  const issuer = await company.hire({ role: 'manager' });
  const assignee = await company.hire();
  const issue = (more = {}) =>
    issuer.call(tasksApi.create, { title: 'Quote', assigneeIds: [assignee.id], ...more });
  return { company, issuer, assignee, issue };
}

async function make(person, { id }, ...moves) {
  for (const move of moves) await person.call(tasksApi.move, { id, move });
}

const titles = async (person, input) =>
  (await person.call(tasksApi.list, input)).items.map((task) => task.title).sort();

const newsOf = async (person) =>
  (
    await pabal.ctx.db
      .select()
      .from(notifications)
      .where(and(eq(notifications.memberId, person.id), eq(notifications.kind, 'task')))
  ).map((row) => row.text.en);

test('an order stays on the Open list until it is confirmed or cancelled', async () => {
  const { issuer, assignee, issue } = await office();
  await issue({ title: 'issued' });
  await make(assignee, await issue({ title: 'resolved' }), 'accept', 'resolve');
  await make(issuer, await issue({ title: 'cancelled' }), 'cancel');
  const confirmed = await issue({ title: 'confirmed' });
  await make(assignee, confirmed, 'accept', 'resolve');
  await make(issuer, confirmed, 'confirm');

  expect(await titles(issuer, { state: 'open' })).toEqual(['issued', 'resolved']);
  expect(await titles(assignee, { box: 'assigned', state: 'cancelled' })).toEqual(['cancelled']);
  expect(await titles(assignee, { box: 'issued' })).toEqual([]);
  expect(await openTasksAssignedTo(pabal.ctx, assignee.actor, 1)).toMatchObject({
    count: 2,
    items: [{ title: 'resolved' }],
  });
});

test('paging merges the orders that a member issued with those they were given', async () => {
  const { company, issuer, issue } = await office();
  for (const title of '12345') {
    pabal.clock.advance({ minutes: 1 });
    await (title < '3' || title === '5'
      ? issue({ title })
      : company.admin.call(tasksApi.create, { title, assigneeIds: [issuer.id] }));
  }

  const first = await issuer.call(tasksApi.list, { limit: 2 });
  const rest = await issuer.call(tasksApi.list, { cursor: first.nextCursor });
  expect([...first.items, ...rest.items].map((task) => task.title).join('')).toBe('54321');
});

test('orders go to colleagues and community members only, each counted once', async () => {
  const { company, issuer, assignee, issue } = await office();
  const outsider = await pabal.outsider();
  await expect(issue({ assigneeIds: [outsider.id] })).rejects.toMatchObject({
    status: 404,
    fields: { assigneeIds: taskErrors.assigneeGone.en },
  });
  await expect(issue({ assigneeIds: [issuer.id] })).rejects.toMatchObject({ code: 'task_own_order' });
  await expect(issue({ assigneeIds: [] })).rejects.toMatchObject({ status: 422 });
  const foreign = await communityOf(await pabal.company(), outsider);
  await expect(issue({ communityId: foreign.id })).rejects.toMatchObject({ status: 404 });
  expect(await holdsAnyTask(pabal.ctx, outsider.actor)).toBe(false);

  const { id: communityId } = await communityOf(company, outsider);
  await issue({ title: 'Internal' });
  const task = await issue({ assigneeIds: [outsider.id, assignee.id, outsider.id], communityId });
  expect(task.assigneeIds.toSorted()).toEqual([outsider.id, assignee.id].sort());
  expect(await titles(outsider, {})).toEqual(['Quote']);
  expect(await holdsAnyTask(pabal.ctx, outsider.actor)).toBe(true);
});

test("news of an order through a community names the other party's company", async () => {
  const { company, issuer, issue } = await office();
  const outsider = await pabal.outsider();
  const { id: communityId } = await communityOf(company, outsider);
  await make(outsider, await issue({ assigneeIds: [outsider.id], communityId }), 'accept');

  expect(await newsOf(outsider)).toEqual([`${issuer.name} (${company.name}) gave you a task order: Quote`]);
  expect(await newsOf(issuer)).toEqual([`${outsider.name} accepted a task order: Quote`]);
});

test('an assignee with no company is mailed when work is given or taken back, until they turn that off', async () => {
  const { company, issuer, assignee, issue } = await office();
  const outsider = await pabal.outsider();
  const { id: communityId } = await communityOf(company, outsider);
  const order = await issue({ assigneeIds: [outsider.id, assignee.id], communityId });
  await issuer.call(tasksApi.comment, { id: order.id, text: 'Any news?' });
  await make(issuer, order, 'cancel');
  await outsider.call(notificationsApi.setKind, { kind: 'task', enabled: false });
  await issue({ assigneeIds: [outsider.id], communityId });
  await pabal.runJobs();

  const mails = pabal.mailTo(outsider.email).filter(({ text }) => text.includes('/tasks/'));
  expect(mails.map(({ subject }) => subject).sort()).toEqual([
    `${issuer.name} (${company.name}) cancelled a task order: Quote`,
    `${issuer.name} (${company.name}) gave you a task order: Quote`,
  ]);
  expect(pabal.mailTo(assignee.email)).toEqual([]);
});

test('an order is overdue once its due day has ended in Seoul, and each party hears so once', async () => {
  const { issuer, assignee, issue } = await office();
  pabal.clock.set('2027-01-11T09:00+09:00');
  const task = await issue({ dueOn: '2027-01-15' });
  await make(assignee, await issue({ title: 'In time', dueOn: '2027-01-15' }), 'accept', 'resolve');
  const isOverdue = async () => (await issuer.call(tasksApi.read, { id: task.id })).overdue;
  const overdueNews = async (person) => (await newsOf(person)).filter((text) => text.includes('overdue'));

  pabal.clock.set('2027-01-15T23:59:59+09:00');
  await pabal.runJobs(announceOverdueTasks);
  expect([await isOverdue(), await overdueNews(assignee)]).toEqual([false, []]);

  pabal.clock.advance({ seconds: 1 });
  expect(await isOverdue()).toBe(true);
  await Promise.all([1, 2, 3].map(() => announceOverdueTasks.run(pabal.ctx)));
  for (const party of [issuer, assignee])
    expect(await overdueNews(party)).toEqual(['A task order is overdue: Quote']);

  await make(assignee, task, 'accept', 'resolve');
  expect(await isOverdue()).toBe(false);
});

test('a comment reaches the other party live, and a finished order takes no more', async () => {
  const { issuer, assignee, issue } = await office();
  const { id } = await issue();
  const { events } = await issuer.listen();

  expect(await assignee.call(tasksApi.comment, { id, text: 'Half done' })).toMatchObject({
    taskId: id,
    text: 'Half done',
    state: null,
  });
  await expect.poll(() => events).toContainEqual({ event: 'task.updated', id });
  expect(await newsOf(issuer)).toEqual([`${assignee.name} commented on a task order: Quote`]);

  await make(issuer, { id }, 'cancel');
  await expect(assignee.call(tasksApi.comment, { id, text: 'Done' })).rejects.toMatchObject({ status: 409 });
});

test('a handover moves open orders, issued or given, and history keeps the old name', async () => {
  const { company, issuer: leaver, issue } = await office();
  const successor = await company.hire();
  const give = (title, ...people) =>
    company.admin.call(tasksApi.create, { title, assigneeIds: people.map((one) => one.id) });
  const { id } = await issue({ title: 'issued' });
  await make(leaver, await issue({ title: 'finished' }), 'cancel');
  await give('given', leaver);
  await give('given to both', leaver, successor);
  expect(await countOpenTasksOf(pabal.ctx, leaver.actor, leaver.id)).toBe(3);

  await handOverTasks(pabal.ctx, company.admin.actor, { memberId: leaver.id, successorId: successor.id });
  expect(await titles(leaver, {})).toEqual(['finished']);
  expect(await titles(successor, { box: 'issued' })).toEqual(['issued']);
  expect(await titles(successor, { box: 'assigned' })).toEqual(['given', 'given to both']);
  expect((await successor.call(tasksApi.listComments, { id })).items).toMatchObject([
    { author: { name: leaver.name } },
  ]);
});
