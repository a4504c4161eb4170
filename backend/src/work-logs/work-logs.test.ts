import { workLogsApi } from '@pabal/contract/work-logs';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { notifications } from '../notifications/tables';
import { handOverWorkLogs } from './handover';

const pabal = await pabalForFile();
const date = '2027-01-11';
const entry = (hours, more = {}) => ({ client: 'Hanul Trading', activity: 'Visit', hours, ...more });

async function office() {
  const company = await pabal.company();
  const author = await company.hire();
  const manager = await company.hire({ role: 'manager' });
  const save = (entries, more = {}, headers = {}) =>
    author.call(workLogsApi.save, { date, entries, ...more }, headers);
  return { company, author, manager, save, send: () => save([entry(3)], { submitTo: manager.id }) };
}

const newsOf = async (person) =>
  (await pabal.ctx.db.select().from(notifications).where(eq(notifications.memberId, person.id))).map(
    (row) => row.text.en,
  );

const idsIn = async (person, box) =>
  (await person.call(workLogsApi.list, { box })).items.map((log) => log.id);

test('a total over 24 hours is refused and leaves the log as it was; exactly 24 is saved', async () => {
  const { author, save } = await office();
  const { id, version } = await save([entry(20)]);

  await expect(save([entry(20), entry(5)], { baseVersion: version })).rejects.toMatchObject({
    status: 422,
    fields: { entries: expect.stringContaining('24 hours') },
  });
  expect(await author.call(workLogsApi.read, { id })).toMatchObject({ hours: 20, version });
  // As floating-point numbers, these add up to a little more than 24.
  expect(await save([entry(8.3), entry(8.4), entry(7.3)], { baseVersion: version })).toMatchObject({
    id,
    hours: 24,
  });
});

test('hours are read as people type them', async () => {
  const { save } = await office();
  const log = await save(['1.5', '1,5', ' 2 ', '.25', '３', 0.29].map((typed) => entry(typed)));
  expect(log.entries.map((saved) => saved.hours)).toEqual([1.5, 1.5, 2, 0.25, 3, 0.29]);
});

test('hours outside 0.25 to 24, or that would need rounding, are refused beside their field', async () => {
  const { save } = await office();
  for (const typed of [0, 0.24, 24.01, -1, 1.005, '', 'two', '1e1', '0x10', '1,000', '1.5.2']) {
    await expect(save([entry(typed)]), String(typed)).rejects.toMatchObject({
      fields: { 'entries.0.hours': expect.stringContaining('0.25 to 24') },
    });
  }
});

test('of several first saves for one date, exactly one makes the log', async () => {
  const { author, save } = await office();
  const results = await Promise.allSettled([1, 2, 3, 4].map((hours) => save([entry(hours)])));

  expect(results.map((result) => result.reason?.status ?? 200).sort()).toEqual([200, 409, 409, 409]);
  expect(await idsIn(author, 'mine')).toHaveLength(1);
});

test('a queued save never overwrites a later edit from another device', async () => {
  const { author, save } = await office();
  const { version } = await save([entry(1)]);
  await save([entry(2)], { baseVersion: version });

  await expect(save([entry(3)], { baseVersion: version })).rejects.toMatchObject({
    status: 409,
    code: 'stale',
  });
  expect((await author.call(workLogsApi.forDay, { date })).log.hours).toBe(2);
});

test('a save and submit that is sent twice happens once', async () => {
  const { manager, save } = await office();
  const send = () => save([entry(3)], { submitTo: manager.id }, { 'Idempotency-Key': 'queued' });

  expect(await send()).toEqual(await send());
  expect(await newsOf(manager)).toEqual([
    expect.stringContaining('submitted the work log for January 11, 2027'),
  ]);
});

test('submitting needs an entry, and a manager or admin of the company who is not the author', async () => {
  const { company, author, manager, save } = await office();
  const { id, version } = await save([]);
  const submitTo = (approver) => author.call(workLogsApi.submit, { id, approverId: approver.id });
  await expect(submitTo(manager)).rejects.toMatchObject({ code: 'work_log_empty' });

  await save([entry(1)], { baseVersion: version });
  await expect(submitTo(await company.hire())).rejects.toMatchObject({ code: 'work_log_approver' });
  await expect(submitTo((await pabal.company()).admin)).rejects.toMatchObject({ code: 'work_log_approver' });
  await expect(
    manager.call(workLogsApi.save, { date, entries: [entry(1)], submitTo: manager.id }),
  ).rejects.toMatchObject({ code: 'work_log_approver' });
  expect(await submitTo(manager)).toMatchObject({ state: 'submitted', approverId: manager.id, actions: [] });
});

test('a rejected log is corrected and sent again, and an approved one is read-only', async () => {
  const { author, manager, save, send } = await office();
  const { id, version } = await send();
  await expect(save([entry(4)], { baseVersion: version })).rejects.toMatchObject({
    code: 'work_log_read_only',
  });
  await expect(manager.call(workLogsApi.reject, { id, comment: ' ' })).rejects.toMatchObject({ status: 422 });
  await manager.call(workLogsApi.reject, { id, comment: 'Add the afternoon' });

  const corrected = await save([entry(3), entry(4)], { baseVersion: version });
  expect(corrected).toMatchObject({ state: 'draft', comment: 'Add the afternoon' });
  await expect(manager.call(workLogsApi.read, { id })).rejects.toMatchObject({ status: 404 });

  await author.call(workLogsApi.submit, { id, approverId: manager.id });
  expect(await idsIn(manager, 'to-approve')).toEqual([id]);
  expect(await manager.call(workLogsApi.approve, { id })).toMatchObject({ state: 'approved', comment: null });
  expect(await idsIn(manager, 'to-approve')).toEqual([]);
  expect(await idsIn(manager, 'decided')).toEqual([id]);
  await expect(save([], { baseVersion: corrected.version })).rejects.toMatchObject({
    code: 'work_log_read_only',
  });
  expect((await newsOf(author)).sort()).toEqual([
    expect.stringContaining('approved'),
    expect.stringContaining('rejected'),
  ]);
});

test('only the approver decides, and when two decisions race exactly one wins', async () => {
  const { company, author, manager, send } = await office();
  const { id } = await send();
  await expect(author.call(workLogsApi.approve, { id })).rejects.toMatchObject({ status: 403 });
  await expect(company.admin.call(workLogsApi.approve, { id })).rejects.toMatchObject({ status: 404 });

  const results = await Promise.allSettled(
    [workLogsApi.approve, workLogsApi.reject].map((decide) =>
      manager.call(decide, { id, comment: 'So be it' }),
    ),
  );
  expect(results.map((result) => result.reason?.status ?? 200).sort()).toEqual([200, 409]);
  expect(await newsOf(author)).toHaveLength(1);
});

test('earlier clients are suggested once each, latest first, with the last approver', async () => {
  const { author, manager, save } = await office();
  await save([entry(1, { client: '대한정밀' }), entry(1, { client: 'hanul trading' })], {
    submitTo: manager.id,
  });
  await save([entry(1), entry(1, { client: '' })], { date: '2027-01-12' });

  expect(await author.call(workLogsApi.suggestions)).toEqual({
    clients: ['Hanul Trading', '대한정밀'],
    approverId: manager.id,
  });
});

test('managers keep the project list, and entries name only the company’s own projects', async () => {
  const { author, manager, save } = await office();
  const details = { name: 'Mould export', client: 'Hanul Trading' };
  const { id } = await manager.call(workLogsApi.createProject, details);
  await expect(manager.call(workLogsApi.createProject, details)).rejects.toMatchObject({
    code: 'project_taken',
  });
  const foreign = await (await pabal.company()).admin.call(workLogsApi.createProject, details);
  await expect(save([entry(1, { projectId: foreign.id })])).rejects.toMatchObject({ status: 404 });

  expect(await manager.call(workLogsApi.updateProject, { id, status: 'closed' })).toMatchObject(details);
  expect((await author.call(workLogsApi.listProjects, { status: 'active' })).items).toEqual([]);
  expect((await save([entry(1, { projectId: id })])).entries).toMatchObject([
    { projectName: 'Mould export' },
  ]);
});

test('a handover moves waiting logs to the successor, but nobody’s to themselves', async () => {
  const { company, manager, send } = await office();
  const successor = await company.hire({ role: 'manager' });
  const waiting = await send();
  const successors = await successor.call(workLogsApi.save, {
    date,
    entries: [entry(1)],
    submitTo: manager.id,
  });

  await handOverWorkLogs(pabal.ctx, company.admin.actor, { memberId: manager.id, successorId: successor.id });
  expect(await idsIn(successor, 'to-approve')).toEqual([waiting.id]);
  expect(await idsIn(company.admin, 'to-approve')).toEqual([successors.id]);
});

test('a handover returns a log to its author when nobody else is left to approve it', async () => {
  const {
    company: { admin },
    manager,
  } = await office();
  const { id } = await admin.call(workLogsApi.save, { date, entries: [entry(1)], submitTo: manager.id });

  await handOverWorkLogs(pabal.ctx, admin.actor, { memberId: manager.id, successorId: admin.id });
  expect(await admin.call(workLogsApi.read, { id })).toMatchObject({
    state: 'draft',
    approverId: null,
    hours: 1,
  });
  expect(await newsOf(admin)).toEqual([expect.stringContaining('Submit it to someone else')]);
});
