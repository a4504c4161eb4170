import { addDays } from '@pabal/contract/core/days';
import { workLogsApi } from '@pabal/contract/work-logs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';

const pabal = await pabalForFile();
const entry = (client, hours, more = {}) => ({ client, hours, activity: 'Visit', ...more });

async function office() {
  const company = await pabal.company();
  const author = await company.hire();
  const manager = await company.hire({ role: 'manager' });
  const submit = (date, entries) => author.call(workLogsApi.save, { date, entries, submitTo: manager.id });
  return {
    author,
    manager,
    submit,
    approve: async (date, entries) =>
      manager.call(workLogsApi.approve, { id: (await submit(date, entries)).id }),
    progress: async (input = {}) => (await manager.call(workLogsApi.salesProgress, input)).items,
  };
}

test('only approved logs count', async () => {
  const { author, manager, submit, approve, progress } = await office();
  await approve('2027-01-04', [entry('Hanul Trading', 3)]);
  await approve('2027-01-05', [entry('Hanul Trading', 2)]);
  await submit('2027-01-06', [entry('Hanul Trading', 7)]);
  await author.call(workLogsApi.save, { date: '2027-01-07', entries: [entry('Hanul Trading', 7)] });
  const { id } = await submit('2027-01-08', [entry('Hanul Trading', 7)]);
  await manager.call(workLogsApi.reject, { id, comment: 'No' });

  expect(await progress({ by: 'client' })).toMatchObject([
    { name: 'Hanul Trading', hours: 5, entryCount: 2, lastActivity: '2027-01-05' },
  ]);
});

test('letter case and stray spaces do not split a client, which keeps its commonest spelling', async () => {
  const { approve, progress } = await office();
  const spellings = [
    'HANUL TRADING',
    ' Hanul  Trading ',
    'Hanul Trading',
    'hanultrading',
    '대한 정밀',
    '대한정밀',
    '대한정밀'.normalize('NFD'),
  ];
  await approve(
    '2027-01-04',
    spellings.map((client) => entry(client, 1)),
  );

  expect(await progress()).toMatchObject([
    { name: 'Hanul Trading', hours: 4 },
    { name: '대한정밀', hours: 3 },
  ]);
});

test('a period includes both of its days, in the totals and in the timeline', async () => {
  const { manager, approve, progress } = await office();
  for (const day of [4, 5, 6, 7])
    await approve(`2027-01-0${day}`, [entry('Hanul Trading', day), entry('Other', 1)]);
  const period = { from: '2027-01-05', to: '2027-01-06' };

  const [group] = await progress(period);
  expect(group).toMatchObject({ hours: 11, entryCount: 2, lastActivity: '2027-01-06' });
  expect(await manager.call(workLogsApi.salesTimeline, { id: group.id, ...period })).toMatchObject({
    group,
    items: [
      { date: '2027-01-06', hours: 6 },
      { date: '2027-01-05', hours: 5 },
    ],
  });
});

test('by project, entries without one make a nameless group, so both groupings add up alike', async () => {
  const { manager, approve, progress } = await office();
  const { id: projectId } = await manager.call(workLogsApi.createProject, {
    name: 'Moulds',
    client: 'Hanul',
  });
  await approve('2027-01-04', [
    entry('Hanul', 3, { projectId }),
    entry('Other', 2, { projectId }),
    entry('Hanul', 1),
  ]);

  const groups = await progress({ by: 'project' });
  expect(groups).toMatchObject([
    { id: projectId, name: 'Moulds', client: 'Hanul', hours: 5 },
    { name: '', hours: 1 },
  ]);
  for (const group of groups) {
    const { items } = await manager.call(workLogsApi.salesTimeline, { by: 'project', id: group.id });
    expect(items).toHaveLength(group.entryCount);
  }
});

test('paging visits each client once, even among equal totals', async () => {
  const { manager, approve, progress } = await office();
  await approve(
    '2027-01-04',
    [...'abcdefg'].map((client, index) => entry(client, 1.1 + (index % 2))),
  );

  const paged = [];
  let cursor;
  do {
    const page = await manager.call(workLogsApi.salesProgress, { limit: 2, cursor });
    paged.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(paged).toEqual(await progress());
  expect(paged).toHaveLength(7);
});

test('sums are exact to the hundredth', async () => {
  const { approve, progress } = await office();
  let date = '2027-01-01';
  const hundredths = fc.array(fc.integer({ min: 25, max: 120 }), { minLength: 2, maxLength: 20 });

  await fc.assert(
    fc.asyncProperty(hundredths, async (parts) => {
      date = addDays(date, 1);
      const log = await approve(
        date,
        parts.map((part) => entry('Hanul', part / 100)),
      );
      const [group] = await progress({ from: date });
      const expected = parts.reduce((sum, part) => sum + part) / 100;
      expect([log.hours, group.hours]).toEqual([expected, expected]);
    }),
    { seed: 7, numRuns: 20 },
  );
});
