import { approvalsApi } from '@pabal/contract/approvals';
import { filesApi } from '@pabal/contract/files';
import { notificationsApi } from '@pabal/contract/notifications';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { countToApprove } from './boxes';
import { approvals } from './tables';

const pabal = await pabalForFile();
const { approve, reject, withdraw, read, replaceDraft, deleteDraft } = approvalsApi;
const idsIn = async (person, box) =>
  (await person.call(approvalsApi.list, { box })).items.map(({ id }) => id);
const toldTo = async (person) => (await person.call(notificationsApi.list)).items.map(({ text }) => text.en);

async function office() {
  const { admin, hire } = await pabal.company();
  const [requester, first, second] = [await hire(), await hire(), await hire({ name: 'Second' })];
  const form = { formType: 'expense', title: 'Taxi', approverIds: [first.id, second.id] };
  const submit = (more = {}) => requester.call(approvalsApi.create, { ...form, ...more });
  return { admin, requester, first, second, form, submit };
}

test('steps run in order, and each approver is told when their turn comes', async () => {
  const { requester, first, second, submit } = await office();
  const { id } = await submit();
  expect(await countToApprove(pabal.ctx, first.actor)).toBe(1);
  expect([await idsIn(second, 'to-approve'), await toldTo(second)]).toEqual([[], []]);
  await expect(second.call(approve, { id })).rejects.toMatchObject({ code: 'not_your_turn' });

  expect(await first.call(approve, { id, comment: 'Fine' })).toMatchObject({
    state: 'pending',
    currentStep: 2,
    steps: [{ state: 'approved', comment: 'Fine' }, { state: 'waiting' }],
    actions: [],
  });
  expect([await idsIn(first, 'to-approve'), await idsIn(first, 'done')]).toEqual([[], [id]]);
  expect(await toldTo(second)).toEqual(['Waiting for your approval: Taxi']);

  const { events } = await requester.listen();
  expect(await second.call(approve, { id })).toMatchObject({ state: 'approved' });
  expect(await toldTo(requester)).toEqual(['Your request was approved: Taxi']);
  await expect.poll(() => events).toContainEqual({ event: 'approval.updated', id });
});

test('a rejection needs a reason and ends the request', async () => {
  const { requester, first, second, submit } = await office();
  const { id } = await submit({ approverIds: [second.id, first.id] });
  await expect(second.call(reject, { id, comment: ' ' })).rejects.toMatchObject({ status: 422 });
  expect(await second.call(reject, { id, comment: 'No receipt' })).toMatchObject({ state: 'rejected' });
  expect(await toldTo(requester)).toEqual(['Second rejected your request: Taxi']);
  await expect(first.call(approve, { id })).rejects.toMatchObject({ status: 409 });
});

test('only the requester withdraws, and only while step 1 waits', async () => {
  const { requester, first, submit } = await office();
  const early = { id: (await submit()).id };
  await expect(first.call(withdraw, early)).rejects.toMatchObject({ status: 403 });
  expect(await requester.call(withdraw, early)).toMatchObject({ state: 'withdrawn', actions: ['rewrite'] });
  expect(await idsIn(first, 'to-approve')).toEqual([]);

  const { id } = await submit();
  await first.call(approve, { id });
  expect(await requester.call(read, { id })).toMatchObject({ actions: [] });
  await expect(requester.call(withdraw, { id })).rejects.toMatchObject({ code: 'cannot_withdraw' });
});

test('nobody approves their own, and a line holds only colleagues, each once', async () => {
  const { requester, first, submit } = await office();
  const stranger = (await pabal.company()).admin;
  await expect(submit({ approverIds: [first.id, requester.id] })).rejects.toMatchObject({
    code: 'own_request',
  });
  await expect(submit({ approverIds: [first.id, first.id] })).rejects.toMatchObject({ status: 422 });
  await expect(submit({ approverIds: [] })).rejects.toMatchObject({ status: 422 });
  await expect(submit({ approverIds: [stranger.id] })).rejects.toMatchObject({ status: 404 });
  await expect(requester.call(approve, { id: (await submit()).id })).rejects.toMatchObject({ status: 403 });
});

test('when actions race, exactly one wins', async () => {
  const { requester, first, submit } = await office();
  for (let round = 0; round < 5; round++) {
    const { id } = await submit({ approverIds: [first.id] });
    const results = await Promise.allSettled([
      requester.call(withdraw, { id }),
      first.call(approve, { id }),
      first.call(approve, { id }),
      first.call(reject, { id, comment: 'No' }),
    ]);
    expect(results.flatMap(({ reason }) => reason?.status ?? [])).toEqual([409, 409, 409]);
    expect(results.flatMap(({ value }) => value?.state ?? [])).toEqual([
      (await first.call(read, { id })).state,
    ]);
  }
});

test('a decision that is retried with its key answers as the first did', async () => {
  const { first, submit } = await office();
  const { id } = await submit();
  const again = () => first.call(approve, { id }, { 'Idempotency-Key': 'one' });
  expect(await again()).toEqual(await again());
});

test('a draft is the requester’s alone until it is submitted, and an admin never reads it', async () => {
  const { admin, requester, first, form, submit } = await office();
  const { id } = await submit({ draft: true });
  await expect(first.call(read, { id })).rejects.toMatchObject({ status: 404 });
  await expect(first.call(approve, { id })).rejects.toMatchObject({ status: 404 });
  expect(await toldTo(first)).toEqual([]);

  await requester.call(replaceDraft, { ...form, id, body: 'a < b & c', approverIds: [first.id] });
  expect(await first.call(read, { id })).toMatchObject({
    state: 'pending',
    body: '<p>a &lt; b &amp; c</p>',
    steps: [{ approverId: first.id }],
    actions: ['approve', 'reject'],
  });
  await expect(admin.call(read, { id })).rejects.toMatchObject({ status: 404 });
});

test('deleting a draft takes its attachments with it', async () => {
  const { requester, submit } = await office();
  const file = await requester.upload('receipt.txt', '9,800');
  const { id } = await submit({ draft: true, attachmentIds: [file.id] });
  await requester.call(deleteDraft, { id });
  expect(await idsIn(requester, 'mine')).toEqual([]);
  expect((await requester.request(filesApi.download, { id: file.id })).status).toBe(404);
});

test('only the requester may write a rejected request again, and it keeps its own attachments', async () => {
  const { requester, first, submit } = await office();
  const file = await requester.upload('receipt.txt', '9,800');
  const { id, attachmentIds } = await submit({ attachmentIds: [file.id] });
  expect((await first.call(reject, { id, comment: 'Wrong account' })).actions).toEqual([]);

  const copy = await submit({ draft: true, attachmentIds });
  expect(copy.attachments).toMatchObject([{ name: 'receipt.txt' }]);
  await requester.call(deleteDraft, { id: copy.id });
  expect(await requester.call(read, { id })).toMatchObject({ attachmentIds, actions: ['rewrite'] });
});

test('an approved request is read-only, in the database too', async () => {
  const { requester, first, form, submit } = await office();
  const { id } = await submit({ approverIds: [first.id] });
  await first.call(approve, { id });

  await expect(requester.call(replaceDraft, { ...form, id })).rejects.toMatchObject({ status: 409 });
  await expect(requester.call(deleteDraft, { id })).rejects.toMatchObject({ status: 409 });
  await expect(
    pabal.ctx.db.update(approvals).set({ title: 'Flight' }).where(eq(approvals.id, id)),
  ).rejects.toMatchObject({ cause: { code: '23001' } });
});

test('Done pages through one’s decisions and ended requests together, newest first', async () => {
  const { requester, first, form, submit } = await office();
  const expected = [];
  for (let round = 0; round < 2; round++) {
    const own = await submit();
    const theirs = await first.call(approvalsApi.create, { ...form, approverIds: [requester.id] });
    pabal.clock.advance({ minutes: 1 });
    await requester.call(withdraw, { id: own.id });
    pabal.clock.advance({ minutes: 1 });
    await requester.call(approve, { id: theirs.id });
    expected.unshift(theirs.id, own.id);
  }
  await submit();

  const page = await requester.call(approvalsApi.list, { box: 'done', limit: 3 });
  const rest = await requester.call(approvalsApi.list, { box: 'done', cursor: page.nextCursor });
  expect([...page.items, ...rest.items].map(({ id }) => id)).toEqual(expected);
});
