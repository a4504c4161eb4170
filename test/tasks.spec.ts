import { communityOf } from '@pabal/backend/test/community';
import { tasksApi } from '@pabal/contract/tasks';
import { button, expect, mailed, shown, test } from './support/fixtures';

test('acceptance 7: a partner resolves a task, the issuer confirms, and it leaves the Open list', async ({
  pabal,
  open,
}) => {
  const [company, supplier] = [await pabal.company(), await pabal.company()];
  const [issuer, partner] = [await company.hire({ role: 'manager' }), await supplier.hire()];
  await communityOf(company, supplier);
  const theirs = await open(partner, '/tasks');
  await expect(shown(theirs, 'No open task orders')).toBeVisible();

  const ours = await open(issuer, '/tasks');
  await button(ours, 'New task').first().click();
  await button(ours, /^Assignees/).click();
  await ours.getByRole('checkbox', { name: partner.name }).click();
  await button(ours, 'Done').click();
  await ours.getByLabel('Title').fill('Send the test report');
  await ours.getByLabel('Due date').fill('2009-01-15');
  await expect(shown(ours, 'This day has passed')).toBeVisible();
  await ours.getByLabel('Due date').fill('2099-01-15');
  await ours.getByLabel('Priority').selectOption('High');
  await button(ours, 'Issue').click();

  await button(theirs, new RegExp(`^Send the test report.*${company.name}.*High priority`)).click();
  await expect(shown(theirs, 'Due Jan 15, 2099 23:59')).toBeVisible();
  await button(theirs, 'Accept').click();
  await button(theirs, 'Resolve').click();
  await theirs.getByLabel('Result').fill('Sent by courier');
  await button(theirs.getByRole('dialog'), 'Resolve').click();
  await expect(shown(ours, 'Sent by courier')).toBeVisible();
  await button(ours, 'Confirm').click();
  await expect(shown(ours.getByRole('group', { name: 'Progress' }), 'Confirmed')).toBeVisible();

  await ours.goBack();
  const state = ours.getByRole('combobox', { name: 'State' });
  await expect(state).toHaveValue('open');
  await expect(shown(ours, 'No open task orders')).toBeVisible();
  await state.selectOption('Confirmed');
  await expect(button(ours, /^Send the test report/)).toBeVisible();
});

test('an overdue order takes comments, is reopened with a reason, and is cancelled', async ({
  pabal,
  open,
}) => {
  const company = await pabal.company();
  const assignee = await company.hire();
  const { id } = await company.admin.call(tasksApi.create, {
    title: 'Count the stock',
    assigneeIds: [assignee.id],
    dueOn: '2020-01-15',
  });
  const desk = await open(company.admin, `/tasks/${id}`);
  const phone = await open(assignee, `/tasks/${id}`, { width: 'phone' });
  await expect(shown(phone, 'Overdue', { exact: true })).toBeVisible();

  await phone.getByLabel('Comment').fill('Two aisles to go');
  await button(phone, 'Add comment').click();
  await expect(shown(desk, 'Two aisles to go')).toBeVisible();
  await expect(phone.getByLabel('Comment')).toBeEmpty();
  for (const move of ['Accept', 'Start', 'Resolve']) await button(phone, move).click();
  await button(phone.getByRole('dialog'), 'Resolve').click();

  for (const [move, reason] of [
    ['Reopen', 'The cellar is missing'],
    ['Cancel order', 'No longer needed'],
  ]) {
    await button(desk, move).click();
    await desk.getByLabel('Reason').fill(reason);
    await button(desk.getByRole('dialog'), move).click();
    await expect(shown(phone, reason)).toBeVisible();
  }
  await expect(button(phone, 'Resolve')).toBeHidden();
});

test('someone with no company gets from the mail to the order, and is asked before another row replaces a comment', async ({
  pabal,
  open,
}) => {
  const [company, outsider] = [await pabal.company(), await pabal.outsider()];
  const { id: communityId } = await communityOf(company, outsider);
  const issue = (title) =>
    company.admin.call(tasksApi.create, { title, assigneeIds: [outsider.id], communityId });
  await issue('Check the translation');

  const page = await open(undefined, await mailed(pabal, outsider.email, /http\S+\/tasks\/\S+/));
  await page.getByLabel('E-mail').fill(outsider.email);
  await button(page, 'Send me a code').click();
  await page.getByLabel('Six-digit code').fill(await mailed(pabal, outsider.email, /^\d{6}/));
  await page.getByLabel('Comment').fill('Half done');

  await issue('Send the invoice');
  await button(page, /^Send the invoice/).click();
  await button(page.getByRole('dialog', { name: 'Leave without saving?' }), 'Cancel').click();
  await expect(page.getByLabel('Comment')).toHaveValue('Half done');
});

test('a Back that is cancelled keeps the typed comment, and a filter chosen after it', async ({
  pabal,
  open,
}) => {
  const company = await pabal.company();
  const member = await company.hire();
  await company.admin.call(tasksApi.create, { title: 'Count the stock', assigneeIds: [member.id] });
  const page = await open(member, '/approvals', { width: 'pc' });
  await page.getByRole('link', { name: /^Task/ }).click();
  await button(page, /^Count the stock/).click();
  const comment = page.getByRole('textbox').last();
  await comment.fill('Half done');
  await page.getByRole('combobox').first().selectOption({ index: 2 });
  await expect(page).toHaveURL(/state=/);
  const filtered = page.url();

  await page.evaluate(() => history.back());
  await button(page.getByRole('dialog', { name: 'Leave without saving?' }), 'Cancel').click();
  await expect(page).toHaveURL(filtered);
  await expect(comment).toHaveValue('Half done');
});
