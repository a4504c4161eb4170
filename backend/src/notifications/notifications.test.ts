import { randomUUID } from 'node:crypto';
import { notificationsApi } from '@pabal/contract/notifications';
import { sessionsApi } from '@pabal/contract/sessions';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { pruneNotifications } from './jobs';
import { notify } from './notify';
import { devices } from './tables';

const pabal = await pabalForFile();

function tell(people, words, details = {}) {
  pabal.clock.advance({ seconds: 1 });
  const to = people.map(({ id }) => id);
  return notify(pabal.ctx, {
    to,
    kind: 'task',
    text: { en: words, ko: words },
    subjectId: words,
    link: '/tasks',
    ...details,
  });
}

const heardBy = async (person) => (await person.call(notificationsApi.list)).items.map(({ text }) => text.en);

test('notifications are listed newest first, and stay unread until marked', async () => {
  const [member, other] = [await pabal.outsider(), await pabal.outsider()];
  for (const words of ['first', 'second', 'third']) await tell([member, other], words);
  const unread = async (person) => (await person.call(notificationsApi.list)).unread;
  expect(await heardBy(member)).toEqual(['third', 'second', 'first']);

  const { items } = await member.call(notificationsApi.list);
  await member.call(notificationsApi.markRead, { id: items[0].id });
  expect(await unread(member)).toBe(2);
  await member.call(notificationsApi.markAllRead);
  expect([await unread(member), await unread(other)]).toEqual([0, 3]);
});

test('marking by subject reads every notification that leads to it, and no other', async () => {
  const member = await pabal.outsider();
  const [opened, other] = [randomUUID(), randomUUID()];
  for (const id of [opened, opened, other]) await tell([member], id, { link: `/tasks/${id}` });

  await member.call(notificationsApi.markAllRead, { subjectId: opened });
  const { items } = await member.call(notificationsApi.list);
  expect(items.filter(({ readAt }) => !readAt)).toMatchObject([{ link: `/tasks/${other}` }]);
});

test('a notification is kept for ninety days', async () => {
  const member = await pabal.outsider();
  await tell([member], 'old');
  await tell([member], 'a second newer');
  pabal.clock.advance({ days: 90 });
  await pabal.runJobs(pruneNotifications);
  expect(await heardBy(member)).toEqual(['a second newer']);
});

test('a kind that a member turned off is neither stored nor announced, for that member alone', async () => {
  const [quiet, other] = [await pabal.outsider(), await pabal.outsider()];
  const { events } = await quiet.listen();
  await quiet.call(notificationsApi.setKind, { kind: 'task', enabled: false });
  expect(await quiet.call(notificationsApi.settings)).toEqual({ muted: ['task'] });
  await tell([quiet, other], 'muted');
  await tell([quiet], 'another kind', { kind: 'drive' });
  await quiet.call(notificationsApi.setKind, { kind: 'task', enabled: true });
  await tell([quiet], 'on again');

  expect(await heardBy(quiet)).toEqual(['on again', 'another kind']);
  expect(await heardBy(other)).toEqual(['muted']);
  await expect.poll(() => events.map(({ id }) => id)).toEqual(['another kind', 'on again']);
});

test('a member named twice, or told twice under one key, hears once', async () => {
  const member = await pabal.outsider();
  await tell([member, member], 'named twice');
  await Promise.all([1, 2].map(() => tell([member], 'reminder', { onceKey: 'overdue' })));
  expect(await heardBy(member)).toEqual(['reminder', 'named twice']);
});

test('a device belongs to whoever registered it last, until they sign out', async () => {
  const [first, second] = [await pabal.outsider(), await pabal.outsider()];
  const register = (person, pushToken) =>
    person.call(notificationsApi.registerDevice, { pushToken, platform: 'ios' });
  await register(first, 'old token');
  await register(first, 'token');
  await register(second, 'token');
  expect(await pabal.ctx.db.select().from(devices)).toMatchObject([
    { memberId: second.id, pushToken: 'token' },
  ]);

  await pabal.nobody.call(sessionsApi.logout, { refreshToken: second.session.refreshToken });
  expect(await pabal.ctx.db.$count(devices)).toBe(0);
});
