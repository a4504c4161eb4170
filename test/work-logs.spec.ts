import { workLogsApi } from '@pabal/contract/work-logs';
import { button, expect, shown, test } from './support/fixtures';
import { goOffline } from './support/offline';

const date = '2026-03-09';
const entry = (hours, activity = 'Visit') => ({ client: 'Hanul Trading', activity, hours });

async function office(pabal) {
  const company = await pabal.company();
  const author = await company.hire();
  return {
    author,
    manager: await company.hire({ role: 'manager' }),
    savedLog: async () => (await author.call(workLogsApi.forDay, { date })).log,
  };
}

const entryCard = (page, number) => page.getByRole('group', { name: `Entry ${number}` });

async function fillEntry(page, number, fields) {
  for (const [label, value] of Object.entries(fields))
    await entryCard(page, number).getByLabel(label).fill(value);
}

async function submitTo(page, approver) {
  await button(page, /^Approver/).click();
  await page.getByRole('radio', { name: approver.name }).click();
  await button(page, 'Submit').click();
}

async function decide(page, decision, comment = '') {
  await button(page, decision).click();
  await page.getByRole('dialog').getByRole('textbox').fill(comment);
  await button(page.getByRole('dialog'), decision).click();
  await expect(button(page, decision)).toHaveCount(0);
}

test('acceptance 5: adding 5 hours to a log of 20 blocks saving with an hours error', async ({
  pabal,
  open,
}) => {
  const { author, savedLog } = await office(pabal);
  await author.call(workLogsApi.save, { date, entries: [entry(20)] });

  const page = await open(author, '/work-logs');
  await button(page, /Mon, Mar 9/).click();
  await button(page, 'Edit and submit').click();
  await button(page, 'Add entry').click();
  await button(entryCard(page, 2), 'Hanul Trading').click();
  await fillEntry(page, 2, { Activity: 'Report', Hours: '5' });
  await button(page, 'Save').click();
  await expect(shown(page, 'cannot be more than 24 hours')).toBeInViewport();
  expect(await savedLog()).toMatchObject({ hours: 20 });

  await fillEntry(page, 2, { Hours: '3,5' });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit and submit')).toBeVisible();
  await expect(shown(page, 'Total 23.5 h')).toBeVisible();
  expect(await savedLog()).toMatchObject({ version: 2, entries: [entry(20), entry(3.5, 'Report')] });
});

test('acceptance 6: two approved logs show as 5 h and 2 entries for their client', async ({
  pabal,
  open,
}) => {
  const { author, manager } = await office(pabal);
  await author.call(workLogsApi.save, {
    date: '2026-03-10',
    entries: [entry(2, 'Quote')],
    submitTo: manager.id,
  });

  const writing = await open(author, '/work-logs');
  await button(writing, 'Write log').click();
  await writing.getByLabel('Date').fill(date);
  await expect(writing).toHaveURL(new RegExp(date));
  await fillEntry(writing, 1, { Client: 'Hanul Trading', Activity: 'Visit', Hours: '3' });
  await submitTo(writing, manager);
  await expect(shown(writing, 'Work log submitted')).toBeVisible();

  const page = await open(manager);
  for (const day of [/Mon, Mar 9/, /Tue, Mar 10/]) {
    await page.goto('/work-logs?box=to-approve');
    await button(page, day).click();
    await decide(page, 'Approve');
  }

  await page.goto('/sales-progress');
  await button(page, /Hanul Trading 5 h 2 entries/).click();
  await expect(shown(page, 'Quote')).toBeVisible();
  await expect(shown(page, 'Mar 9, 2026')).toBeVisible();
});

test('a log under a new project is rejected, corrected, approved and counted', async ({ pabal, open }) => {
  const { author, manager } = await office(pabal);
  const desk = await open(manager, '/sales-progress');
  await button(desk, 'Projects').click();
  await button(desk, 'New project').first().click();
  await desk.getByLabel('Name').fill('Mould export');
  await desk.getByLabel('Client').fill('Daehan');
  await desk.keyboard.press('Enter');

  const phone = await open(author, `/work-logs/edit?date=${date}`, { width: 'phone' });
  await phone.getByLabel('Project').selectOption('Mould export · Daehan');
  await expect(phone.getByLabel('Client')).toHaveValue('Daehan');
  await fillEntry(phone, 1, { Activity: 'Inspection', Hours: '12' });
  await submitTo(phone, manager);

  await desk.goto('/work-logs?box=to-approve');
  await button(desk, /Inspection/).click();
  await decide(desk, 'Reject', 'Surely 1.2 hours');
  await expect(shown(phone, 'Reason for rejection: Surely 1.2 hours')).toBeVisible();
  await button(phone, 'Edit and submit').click();
  await fillEntry(phone, 1, { Hours: '1.2' });
  await button(phone, 'Submit').click();
  await decide(desk, 'Approve');

  await desk.goto('/sales-progress?by=project');
  await expect(button(desk, /Mould export Daehan 1.2 h 1 entry/)).toBeVisible();
  await button(desk, /^Period/).click();
  await desk.getByLabel('From').fill('2026-03-10');
  await button(desk, 'Apply').click();
  await expect(shown(desk, 'No approved work in this period')).toBeVisible();
  await button(desk, /^Period/).click();
  await button(desk, 'Last month').click();
  await expect(button(desk, 'Period: Last month')).toBeVisible();
});

async function writeOffline(open, author) {
  const page = await open(author, '/approvals', { width: 'phone' });
  await goOffline(page);
  await shown(page, 'Work log').click();
  await button(page, 'Write log').first().click();
  await page.getByLabel('Date').fill(date);
  await expect(page).toHaveURL(new RegExp(date));
  await fillEntry(page, 1, { Activity: 'Written on the train', Hours: '2' });
  return page;
}

test('a log submitted offline is queued, and goes out on reconnecting', async ({ pabal, open }) => {
  const { author, manager, savedLog } = await office(pabal);
  await manager.call(workLogsApi.createProject, { name: 'Mould export', client: 'Daehan' });
  const page = await writeOffline(open, author);
  await button(page, 'Daehan').click();
  await page.getByLabel('Project').selectOption('Mould export · Daehan');
  await submitTo(page, manager);
  await expect(button(page, /Written on the train Queued/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(button(page, /Written on the train Submitted/)).toBeVisible();
  expect(await savedLog()).toMatchObject({ state: 'submitted', approverId: manager.id });
});

test('a queued save comes back rather than overwrite what another device saved', async ({ pabal, open }) => {
  const { author, savedLog } = await office(pabal);
  const page = await writeOffline(open, author);
  await button(page, 'Save').click();
  await author.call(workLogsApi.save, { date, entries: [entry(7, 'Written at the desk')] });

  await page.context().setOffline(false);
  await button(page, /changed on another device.*Not sent/).click();
  await expect(shown(page, 'Written at the desk')).toBeVisible();
  await expect(page.getByLabel('Activity')).toHaveValue('Written on the train');
  expect(await savedLog()).toMatchObject({ hours: 7 });

  await button(page, 'Discard mine').click();
  await button(page.getByRole('dialog'), 'Cancel').click();
  await button(page, 'Keep mine').click();
  await page.getByLabel('Activity').press('Enter');
  await expect.poll(savedLog).toMatchObject({ hours: 2 });
});
