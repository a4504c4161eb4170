import { communityOf } from '@pabal/backend/test/community';
import { scheduleApi } from '@pabal/contract/schedule';
import { button, expect, shown, test } from './support/fixtures';

test('a weekly event reaches its attendee live, and only its owner edits or deletes it', async ({
  pabal,
  open,
}) => {
  const company = await pabal.company();
  const attendee = await company.hire();
  const phone = await open(attendee, '/schedule?day=2026-03-16', { width: 'phone' });
  await expect(shown(phone, 'Nothing on this day')).toBeVisible();

  const desk = await open(company.admin, '/schedule?day=2026-02-20');
  await button(desk, 'Next month').click();
  await button(desk, /^Mon, Mar 9,/).click();
  await button(desk, 'New event').click();
  await desk.getByLabel('Title').fill('Sales meeting');
  await desk.getByLabel('Start').clear();
  await desk.getByLabel('Start').fill('2026-03-09T14:00');
  await desk.getByRole('switch', { name: 'All day' }).check();
  await desk.getByRole('switch', { name: 'All day' }).uncheck();
  await expect(desk.getByLabel('End', { exact: true })).toHaveValue('2026-03-09T15:00');
  await desk.getByLabel('Repeat').selectOption('Weekly');
  await button(desk, /^Attendees/).click();
  await desk.getByRole('checkbox', { name: attendee.name }).click();
  await button(desk, 'Done').click();
  await button(desk, 'Save').click();

  await button(phone, /^Sales meeting 14:00–15:00/).click();
  await expect(shown(phone, 'Mon, Mar 16 · 14:00–15:00')).toBeVisible();
  await expect(button(phone, 'Edit')).toBeHidden();

  await button(desk, 'Edit').click();
  await desk.getByLabel('Location').fill('Room 2');
  await desk.keyboard.press('Enter');
  await expect(shown(phone, 'Room 2')).toBeVisible();

  await button(desk, 'Delete').click();
  await button(desk.getByRole('dialog'), 'Delete').click();
  await expect(shown(desk, 'Nothing on this day')).toBeVisible();
  await expect(shown(phone, 'This item does not exist')).toBeVisible();
});

test('an all-day event keeps its date when it is read and saved in Los Angeles', async ({ pabal, open }) => {
  const { admin } = await pabal.company();
  const day = '2026-01-15';
  const { id } = await admin.call(scheduleApi.create, {
    title: 'Founding day',
    allDay: true,
    start: day,
    end: day,
  });

  const page = await open(admin, `/schedule?day=${day}`, { timezoneId: 'America/Los_Angeles' });
  await expect(button(page, /, 1 event$/)).toHaveAccessibleName('Thu, Jan 15, 1 event');
  await button(page, /^Founding day All day/).click();
  await button(page, 'Edit').click();
  await expect(page.getByLabel('Start')).toHaveValue(day);
  await button(page, 'Save').click();
  await expect(shown(page, 'Thu, Jan 15 · All day')).toBeVisible();
  expect(await admin.call(scheduleApi.read, { id })).toMatchObject({ firstDay: day, lastDay: day });
});

test('a monthly meeting planned in a community shows to a member with no company', async ({
  pabal,
  open,
}) => {
  const [host, outsider] = [await pabal.company(), await pabal.outsider()];
  const advice = `/communities/${(await communityOf(host, outsider)).id}?tab=advice`;

  const desk = await open(host.admin, advice);
  await button(desk, 'Add an event').click();
  await desk.getByLabel('Title').fill('Tax advice');
  await desk.getByRole('switch', { name: 'All day' }).click();
  await button(desk, 'Save').click();

  const phone = await open(outsider, advice, { width: 'phone' });
  await expect(button(phone, /^Tax advice.*All day.*Monthly/)).toHaveCount(2);
});
