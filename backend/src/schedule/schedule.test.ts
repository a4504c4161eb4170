import { scheduleApi } from '@pabal/contract/schedule';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { communityOf } from '../../test/community';
import { pabalForFile } from '../../test/harness';
import { notifications } from '../notifications/tables';
import { countEventsToHandOver, handOverEvents } from './handover';
import { listTodaysOccurrences } from './reading';

const pabal = await pabalForFile();
const meeting = { title: 'Meeting', start: '2027-01-11T10:00:00+09:00', end: '2027-01-11T11:00:00+09:00' };
const january = { from: '2027-01-01', to: '2027-01-31' };

const plan = (owner, more = {}) => owner.call(scheduleApi.create, { ...meeting, ...more });
const list = async (person, input = january) => (await person.call(scheduleApi.list, input)).items;
const titles = async (person, input) => (await list(person, input)).map((event) => event.title).sort();
const days = async (person, input) => (await list(person, input)).map((event) => event.firstDay);

test('a private event is seen by its owner and attendees, and a shared one by the company', async () => {
  const company = await pabal.company();
  const [owner, attendee] = [await company.hire(), await company.hire()];
  const { id } = await plan(owner, { title: 'private', attendeeIds: [attendee.id] });
  await plan(owner, { title: 'shared', shared: true });

  expect(await titles(owner)).toEqual(['private', 'shared']);
  expect(await titles(attendee)).toEqual(['private', 'shared']);
  expect(await titles(company.admin)).toEqual(['shared']);
  await expect(company.admin.call(scheduleApi.read, { id })).rejects.toMatchObject({ status: 404 });
  await expect(plan(owner, { attendeeIds: [(await pabal.outsider()).id] })).rejects.toMatchObject({
    status: 404,
  });
});

test('only the owner edits or deletes, and attendees hear of what concerns them', async () => {
  const company = await pabal.company();
  const [owner, attendee] = [await company.hire(), company.admin];
  const details = { ...meeting, attendeeIds: [attendee.id] };
  const { id } = await plan(owner, details);
  expect((await attendee.call(scheduleApi.read, { id })).actions).toEqual([]);
  await expect(attendee.call(scheduleApi.update, { id, ...details })).rejects.toMatchObject({ status: 403 });
  await expect(attendee.call(scheduleApi.delete, { id })).rejects.toMatchObject({ status: 403 });

  await owner.call(scheduleApi.update, { id, ...details, shared: true });
  await owner.call(scheduleApi.update, { id, ...details, location: 'Room 2' });
  await owner.call(scheduleApi.delete, { id });

  const heard = await pabal.ctx.db
    .select()
    .from(notifications)
    .where(eq(notifications.memberId, attendee.id));
  expect(heard.map((row) => row.text.en).sort()).toEqual([
    `${owner.name} added you to an event: Meeting`,
    `${owner.name} cancelled an event: Meeting`,
    `${owner.name} changed the time or place of an event: Meeting`,
  ]);
  expect(await list(attendee)).toEqual([]);
});

test('an all-day event keeps its days, however often it is saved', async () => {
  const { admin } = await pabal.company();
  let event = await plan(admin, { allDay: true, start: '2027-01-15', end: '2027-01-16' });
  for (let saves = 0; saves < 3; saves++) event = await admin.call(scheduleApi.update, event);

  expect(event).toMatchObject({ firstDay: '2027-01-15', lastDay: '2027-01-16' });
  const countOn = async (day) => (await list(admin, { from: `2027-01-${day}`, to: `2027-01-${day}` })).length;
  expect(await Promise.all([14, 15, 16, 17].map(countOn))).toEqual([0, 1, 1, 0]);
});

test('today is the day in Seoul, and an event that ended at midnight is not part of it', async () => {
  const { admin } = await pabal.company();
  await plan(admin, {
    title: 'until midnight',
    start: '2027-01-10T22:00:00+09:00',
    end: '2027-01-11T00:00:00+09:00',
  });
  await plan(admin, {
    title: 'overnight',
    start: '2027-01-03T23:00:00+09:00',
    end: '2027-01-04T01:00:00+09:00',
    recurrence: 'weekly',
  });
  await plan(admin);

  pabal.clock.set('2027-01-11T08:30+09:00');
  const { items } = await listTodaysOccurrences(pabal.ctx, admin.actor, 4);
  expect(items.map((event) => event.title)).toEqual(['overnight', 'Meeting']);
});

test('a weekly event repeats through its last day, and each repeat can be opened', async () => {
  const { admin } = await pabal.company();
  const early = { start: '2027-01-04T08:00:00.500+09:00', end: '2027-01-04T08:30:00+09:00' };
  const { id } = await plan(admin, { ...early, recurrence: 'weekly', repeatUntil: '2027-01-18' });

  expect(await days(admin)).toEqual(['2027-01-04', '2027-01-11', '2027-01-18']);
  expect(await admin.call(scheduleApi.read, { id, on: '2027-01-18' })).toMatchObject({
    start: '2027-01-17T23:00:00.000Z',
    end: '2027-01-17T23:30:00.000Z',
  });
});

test('a repeating event opened on a day between repeats shows the next one', async () => {
  const { admin } = await pabal.company();
  const { id } = await plan(admin, { recurrence: 'monthly' });
  expect((await admin.call(scheduleApi.read, { id, on: '2027-03-12' })).firstDay).toBe('2027-04-11');
});

test.for([
  ['01', ['2028-02-01', '2028-03-01', '2028-04-01']],
  ['30', ['2028-02-29', '2028-03-30', '2028-04-30']],
  ['31', ['2028-02-29', '2028-03-31', '2028-04-30']],
])(
  'a monthly event on day %s keeps its day, or takes the last of a shorter month',
  async ([day, expected]) => {
    const { admin } = await pabal.company();
    await plan(admin, {
      allDay: true,
      start: `2027-01-${day}`,
      end: `2027-01-${day}`,
      recurrence: 'monthly',
    });

    const occurrences = await list(admin, { from: '2028-02-01', to: '2028-04-30' });
    expect(occurrences).toMatchObject(expected.map((firstDay) => ({ firstDay, lastDay: firstDay })));
  },
);

test('paging merges single and repeating events in order, each once', async () => {
  const { admin } = await pabal.company();
  for (const recurrence of ['weekly', 'weekly', null, null, null]) await plan(admin, { recurrence });
  await plan(admin, { allDay: true, start: '2027-01-20', end: '2027-01-20' });

  const paged = [];
  let cursor;
  do {
    const page = await admin.call(scheduleApi.list, { ...january, limit: 2, cursor });
    paged.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(paged).toEqual(await list(admin));
  expect(paged.map((event) => event.firstDay.slice(-2)).join(' ')).toBe('11 11 11 11 11 18 18 20 25 25');
});

test('times that cannot be are refused beside their field, and so is a period past a year', async () => {
  const { admin } = await pabal.company();
  const faults = [
    ['end', { end: '2027-01-11T09:59:00+09:00' }],
    ['end', { start: '2027-01-11', end: '2027-01-11' }],
    ['end', { end: '2027-01-18T10:00:00+09:00', recurrence: 'weekly' }],
    ['repeatUntil', { recurrence: 'weekly', repeatUntil: '2027-01-10' }],
  ];
  for (const [field, fault] of faults)
    await expect(plan(admin, fault)).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
  await expect(list(admin, { from: '2027-01-01', to: '2028-01-02' })).rejects.toMatchObject({
    code: 'bad_period',
  });
});

test('a community’s meeting is seen by its members for as long as they, and its owner, belong', async () => {
  const [host, firm, outsider] = [await pabal.company(), await pabal.company(), await pabal.outsider()];
  const community = await communityOf(host, firm, outsider);
  const { id } = await plan(firm.admin, {
    title: 'Advice',
    communityId: community.id,
    recurrence: 'monthly',
  });
  await plan(host.admin, { title: 'Own' });
  await expect(plan((await pabal.company()).admin, { communityId: community.id })).rejects.toMatchObject({
    status: 404,
  });

  expect(await titles(outsider)).toEqual(['Advice']);
  expect(await titles(host.admin, { ...january, communityId: community.id })).toEqual(['Advice']);

  await community.remove(outsider);
  expect(await titles(outsider)).toEqual([]);
  await expect(outsider.call(scheduleApi.read, { id })).rejects.toMatchObject({ status: 404 });

  await community.remove(firm);
  expect(await titles(host.admin)).toEqual(['Own']);
  expect(await titles(firm.admin)).toEqual(['Advice']);
});

test('an event that has repeated for centuries is still listed', async () => {
  const { admin } = await pabal.company();
  for (const recurrence of ['weekly', 'monthly'])
    await plan(admin, { start: '1927-01-05T10:00:00+09:00', end: '1927-01-05T11:00:00+09:00', recurrence });

  expect(await days(admin, { from: '2199-01-01', to: '2199-01-07' })).toEqual(['2199-01-02', '2199-01-05']);
});

test('a leaver’s coming shared events go to the successor, and their private ones stop repeating', async () => {
  const { admin, hire } = await pabal.company();
  const [leaver, successor] = [await hire(), await hire()];
  const weekly = await plan(leaver, { title: 'weekly', shared: true, recurrence: 'weekly' });
  const past = await plan(leaver, { title: 'past', shared: true });
  await plan(leaver, { title: 'private', recurrence: 'weekly', attendeeIds: [admin.id] });

  pabal.clock.set('2027-01-18T08:30+09:00');
  expect(await countEventsToHandOver(pabal.ctx, admin.actor, leaver.id)).toBe(1);
  await handOverEvents(pabal.ctx, admin.actor, { memberId: leaver.id, successorId: successor.id });
  pabal.clock.reset();

  await successor.call(scheduleApi.delete, { id: weekly.id });
  expect(await list(successor)).toMatchObject([{ id: past.id, ownerId: leaver.id }]);
  expect(await titles(admin)).toEqual(['past', 'private', 'private']);
});
