import { approvalsApi } from '@pabal/contract/approvals';
import { notificationsApi } from '@pabal/contract/notifications';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { countApprovalsNeeding, handOverApprovals } from './handover';

const pabal = await pabalForFile();

async function office() {
  const { admin, hire } = await pabal.company();
  const [leaver, successor] = [await hire(), await hire()];
  const handOver = () =>
    handOverApprovals(pabal.ctx, admin.actor, { memberId: leaver.id, successorId: successor.id });
  return { admin, leaver, successor, handOver };
}

const submit = (requester, ...line) =>
  requester.call(approvalsApi.create, {
    formType: 'leave',
    title: 'Friday',
    approverIds: line.map(({ id }) => id),
  });

test('waiting steps move and stay undecided, and decisions keep their author', async () => {
  const { admin, leaver, successor, handOver } = await office();
  const { id } = await submit(admin, leaver, successor);
  const decided = await leaver.call(approvalsApi.approve, { id: (await submit(admin, leaver)).id });
  expect(await countApprovalsNeeding(pabal.ctx, leaver.id)).toBe(1);

  await handOver();
  expect(await countApprovalsNeeding(pabal.ctx, leaver.id)).toBe(0);
  expect((await admin.call(approvalsApi.read, { id: decided.id })).steps).toEqual(decided.steps);
  expect((await successor.call(notificationsApi.list)).items).toMatchObject([{ link: `/approvals/${id}` }]);
  expect(await successor.call(approvalsApi.approve, { id })).toMatchObject({
    state: 'pending',
    currentStep: 2,
  });
  expect(await successor.call(approvalsApi.approve, { id })).toMatchObject({ state: 'approved' });
  expect((await successor.call(approvalsApi.list, { box: 'done' })).items).toHaveLength(1);
});

test('the successor’s own request goes to the acting admin', async () => {
  const { admin, leaver, successor, handOver } = await office();
  const { id } = await submit(successor, leaver);
  await handOver();
  expect(await admin.call(approvalsApi.read, { id })).toMatchObject({ actions: ['approve', 'reject'] });
});

test('an admin cannot take over a step of their own request', async () => {
  const { admin, leaver } = await office();
  await submit(admin, leaver);
  await expect(
    handOverApprovals(pabal.ctx, admin.actor, { memberId: leaver.id, successorId: admin.id }),
  ).rejects.toThrow('The successor requested “Friday” and cannot approve it');
});
