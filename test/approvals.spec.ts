import { approvalsApi } from '@pabal/contract/approvals';
import { pick, textbox, textFile } from './support/composing';
import { button, expect, pickFiles, shown, test } from './support/fixtures';

async function office(pabal) {
  const { hire } = await pabal.company();
  const [requester, zoe, ann] = [await hire(), await hire({ name: 'Zoe' }), await hire({ name: 'Ann' })];
  const submit = (title, more = {}) =>
    requester.call(approvalsApi.create, { formType: 'leave', title, approverIds: [zoe.id, ann.id], ...more });
  return { requester, zoe, ann, submit };
}

const agree = (page, action) => button(page.getByRole('dialog'), action).click();
const lineOn = (page) => page.getByRole('group', { name: 'Approval line' });

test('acceptance 2: the second approver rejects with a reason, and the requester gets a push', async ({
  pabal,
  open,
}) => {
  const { requester, zoe, ann } = await office(pabal);
  const page = await open(requester, '/approvals');
  await button(page, 'New request').click();
  await page.getByLabel('Form type').selectOption('Expense');
  await textbox(page, 'Title').fill('New laptop');
  await textbox(page, 'Body').fill('The old one is broken.');
  await pick(page, 'Approval line', ['Zoe', 'Ann']);
  await button(page, 'Submit').click();
  await expect(lineOn(page)).toContainText(/ZoeWaiting.*AnnUp later/);

  const first = await open(zoe, '/approvals');
  await button(first, /^New laptop/).click();
  await expect(shown(first, 'The old one is broken.')).toBeVisible();
  await button(first, 'Approve').click();
  await textbox(first, 'Comment (optional)').fill('Agreed');
  await agree(first, 'Approve');
  await expect(lineOn(page)).toContainText(/ZoeApproved.*Agreed.*AnnWaiting/);

  const second = await open(ann, '/approvals');
  await button(second, /^New laptop/).click();
  await button(second, 'Reject').click();
  await agree(second, 'Reject');
  await expect(shown(second, 'Fill this in')).toBeVisible();
  await textbox(second, 'Reason').fill('Over budget');
  await agree(second, 'Reject');

  const push = 'Ann rejected your request: New laptop';
  await expect(page.getByRole('status').filter({ hasText: push })).toBeVisible();
  await expect(lineOn(page)).toContainText(/AnnRejected.*Over budget/);
  await page.goto('/approvals?box=done');
  await expect(button(page, /^New laptop.*Rejected/)).toBeVisible();
  await page.goto('/notifications');
  await expect(shown(page, push)).toBeVisible();
});

test('acceptance 3: a request can be withdrawn until step 1 approves', async ({ pabal, open }) => {
  const { requester, zoe, submit } = await office(pabal);
  const page = await open(requester, `/approvals/${(await submit('Monday off')).id}`);
  await button(page, 'Withdraw').click();
  await agree(page, 'Withdraw');
  await expect(shown(page, 'Withdrawn', { exact: true })).toBeVisible();

  await button(page, 'Write again').click();
  await textbox(page, 'Title').fill('Friday off');
  await button(page, 'Submit').click();
  await expect(button(page, 'Withdraw')).toBeVisible();
  const [{ id, ...rewritten }] = (await zoe.call(approvalsApi.list)).items;
  expect(rewritten).toMatchObject({ title: 'Friday off', formType: 'leave', stepCount: 2 });
  await zoe.call(approvalsApi.approve, { id });
  await expect(lineOn(page)).toContainText('ZoeApproved');
  await expect(button(page, 'Withdraw')).toBeHidden();
});

test('a draft saved on the PC is finished on the phone, and another is deleted', async ({ pabal, open }) => {
  const { requester, submit } = await office(pabal);
  await submit('Old idea', { draft: true });
  const pc = await open(requester, '/approvals/new', { width: 'pc' });
  await textbox(pc, 'Title').fill('Trade fair');
  await pickFiles(pc, button(pc, 'Add files'), textFile('budget.txt', '4,050,000'));
  await expect(shown(pc, 'budget.txt')).toBeVisible();
  await button(pc, 'Save draft').click();
  await button(pc, /^Old idea/).click();
  await expect(pc.getByRole('heading', { name: 'Old idea' })).toBeVisible();
  await button(pc, 'Delete').click();
  await agree(pc, 'Delete');
  await expect(shown(pc, 'Old idea')).toHaveCount(0);

  const phone = await open(requester, '/approvals?box=mine', { width: 'phone' });
  await button(phone, /^Trade fair.*Draft/).click();
  await button(phone, 'Edit draft').click();
  await button(phone, 'Submit').click();
  await expect(shown(phone, 'Choose at least one approver')).toBeVisible();
  await pick(phone, 'Approval line', ['Ann']);
  await button(phone, 'Submit').click();
  await expect(lineOn(phone)).toContainText('AnnWaiting');
  await expect(button(phone, 'Download budget.txt')).toBeVisible();
  await expect(button(pc, /^Trade fair.*Pending/)).toBeVisible();
});

test('a decision made offline is not queued, and its toast retries it', async ({ pabal, open }) => {
  const { zoe, submit } = await office(pabal);
  const page = await open(zoe, `/approvals/${(await submit('Friday off')).id}`);
  await button(page, 'Approve').click();
  await page.context().setOffline(true);
  await agree(page, 'Approve');
  const toast = page.locator('[aria-live]').getByRole('alert');
  await expect(toast).toContainText('The server cannot be reached');

  await page.context().setOffline(false);
  await expect(shown(page, 'Offline')).toBeHidden();
  await expect(lineOn(page)).toContainText('ZoeWaiting');
  await button(toast, 'Retry').click();
  await expect(lineOn(page)).toContainText('ZoeApproved');
});
