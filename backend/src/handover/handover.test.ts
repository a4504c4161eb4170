import { once } from 'node:events';
import { approvalsApi } from '@pabal/contract/approvals';
import { SOCKET_SIGNED_OUT } from '@pabal/contract/core/events';
import { driveApi } from '@pabal/contract/drive';
import { handoverApi } from '@pabal/contract/handover';
import { notificationsApi } from '@pabal/contract/notifications';
import { scheduleApi } from '@pabal/contract/schedule';
import { sessionsApi } from '@pabal/contract/sessions';
import { tasksApi } from '@pabal/contract/tasks';
import { workLogsApi } from '@pabal/contract/work-logs';
import { expect, test } from 'vitest';
import { busyMember } from '../../test/busy-member';
import { communityOf } from '../../test/community';
import { namesOf } from '../../test/drive';
import { pabalForFile } from '../../test/harness';
import { devices } from '../notifications/tables';

const pabal = await pabalForFile();

const remove = (admin, leaver, successor) =>
  admin.call(handoverApi.removeMember, { id: leaver.id, successorId: successor.id });

test('what the preview lists moves to the successor, and nothing is approved by itself', async () => {
  const { company, member, approval, log } = await busyMember(pabal);
  const successor = await company.hire();
  const holdingsOf = ({ id }) => company.admin.call(handoverApi.preview, { id });
  const moving = { folders: 1, approvals: 1, workLogs: 1, tasks: 1, member: { handlesDocuments: true } };
  expect(await holdingsOf(member)).toMatchObject({ ...moving, receivedShares: 1 });

  await remove(company.admin, member, successor);
  expect(await holdingsOf(successor)).toMatchObject({ ...moving, receivedShares: 0 });
  expect((await successor.call(approvalsApi.read, { id: approval.id })).state).toBe('pending');
  expect((await successor.call(workLogsApi.read, { id: log.id })).state).toBe('submitted');
});

test("the leaver's partners keep their access, and the log keeps the leaver's name", async () => {
  const { company, member, colleague, folder, partner } = await busyMember(pabal);
  await folder.put(member, '도면.pdf');
  await remove(company.admin, member, colleague);

  expect(namesOf(await folder.files(partner))).toEqual(['도면.pdf']);
  expect(JSON.stringify(await folder.log({ action: 'upload' }, colleague))).toContain(member.name);
  expect((await partner.call(driveApi.ownShare, { id: folder.id })).invitedBy.id).toBe(colleague.id);
});

test('shares that the leaver received end, and their hosts are told', async () => {
  const { company, member, colleague, otherHost, received } = await busyMember(pabal);
  await otherHost.call(notificationsApi.markAllRead);
  await remove(company.admin, member, colleague);

  expect((await otherHost.call(driveApi.share, { id: received.id })).state).toBe('revoked');
  expect((await otherHost.call(notificationsApi.list)).unread).toBe(1);
});

test('the employer inherits nothing from a community that the leaver joined in person', async () => {
  const [union, company] = [await pabal.company({ kind: 'union' }), await pabal.company()];
  const [leaver, fellow] = [await company.hire(), await company.hire()];
  const { id: communityId } = await communityOf(union, leaver, fellow);
  const task = await union.admin.call(tasksApi.create, {
    title: 'Collect sign-ups',
    assigneeIds: [leaver.id, fellow.id],
    communityId,
  });
  const day = '2099-02-01';
  const event = await leaver.call(scheduleApi.create, {
    title: 'Meeting',
    allDay: true,
    start: day,
    end: day,
    communityId,
  });
  expect(await company.admin.call(handoverApi.preview, { id: leaver.id })).toMatchObject({
    tasks: 0,
    events: 0,
  });
  await remove(company.admin, leaver, company.admin);

  await expect(company.admin.call(tasksApi.read, { id: task.id })).rejects.toMatchObject({ status: 404 });
  await expect(company.admin.call(scheduleApi.read, { id: event.id })).rejects.toMatchObject({ status: 404 });
  expect(JSON.stringify(await union.admin.call(notificationsApi.list))).toContain('with no successor');
});

test("an assignee who succeeds an order's issuer does not come to confirm their own work", async () => {
  const company = await pabal.company();
  const [manager, assignee] = [await company.hire({ role: 'manager' }), await company.hire()];
  const { id } = await manager.call(tasksApi.create, { title: 'Count', assigneeIds: [assignee.id] });
  await remove(company.admin, manager, assignee);
  expect((await assignee.call(tasksApi.read, { id })).issuerId).toBe(company.admin.id);
});

test('after the company has left a community, an order with a colleague is handed over and one without is cancelled', async () => {
  const [host, company] = [await pabal.company(), await pabal.company()];
  const [manager, colleague] = [await company.hire({ role: 'manager' }), await company.hire()];
  const community = await communityOf(host, company);
  const order = (...assigneeIds) =>
    manager.call(tasksApi.create, { title: 'Count', assigneeIds, communityId: community.id });
  const [joint, outside] = [await order(host.admin.id, colleague.id), await order(host.admin.id)];
  await community.remove(company);
  await remove(company.admin, manager, company.admin);

  const read = ({ id }) => host.admin.call(tasksApi.read, { id });
  expect(await read(joint)).toMatchObject({ state: 'issued', issuerId: company.admin.id });
  expect(await read(outside)).toMatchObject({ state: 'cancelled', issuerId: manager.id });
});

test('removal ends requests, sockets and pushes at once, but not the login outside the company', async () => {
  const company = await pabal.company();
  const leaver = await company.hire();
  const closed = once((await leaver.listen()).socket, 'close');
  await leaver.call(notificationsApi.registerDevice, { pushToken: 'their phone', platform: 'ios' });
  await remove(company.admin, leaver, company.admin);

  expect(await pabal.ctx.db.$count(devices)).toBe(0);
  expect((await closed)[0]).toBe(SOCKET_SIGNED_OUT);
  await expect(leaver.call(sessionsApi.me)).rejects.toMatchObject({ status: 401 });
  expect(await pabal.nobody.call(sessionsApi.refresh, leaver.session)).toMatchObject({
    org: null,
    member: { role: 'external' },
  });
});

test('the last admin stays, even when two admins remove each other at once', async () => {
  const company = await pabal.company();
  const [second, heir] = [await company.hire({ role: 'admin' }), await company.hire()];
  const results = await Promise.allSettled([
    remove(company.admin, second, heir),
    remove(second, company.admin, heir),
  ]);
  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a successor is another active member of the same organization', async () => {
  const company = await pabal.company();
  const leaver = await company.hire();
  await expect(remove(company.admin, leaver, leaver)).rejects.toMatchObject({ code: 'own_successor' });
  await expect(remove(company.admin, leaver, (await pabal.company()).admin)).rejects.toMatchObject({
    status: 404,
  });
});
