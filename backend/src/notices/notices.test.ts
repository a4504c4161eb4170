import { filesApi } from '@pabal/contract/files';
import { noticesApi } from '@pabal/contract/notices';
import { notificationsApi } from '@pabal/contract/notifications';
import { receiptsApi } from '@pabal/contract/receipts';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { countUnreadNotices, latestNotices } from './reading';

const pabal = await pabalForFile();
const open = (person, { id }) => person.call(receiptsApi.open, { itemType: 'notice', itemId: id });
const titlesOf = (notices) => notices.map((notice) => notice.title);

test('pinned notices come first on every page, while the latest three go by time alone', async () => {
  const { admin } = await pabal.company();
  for (const title of ['pinned 1', 'plain 2', 'pinned 3', 'plain 4', 'plain 5']) {
    pabal.clock.advance({ minutes: 1 });
    await admin.call(noticesApi.create, { title, pinned: title.startsWith('pinned') });
  }

  const first = await admin.call(noticesApi.list, { limit: 2 });
  const rest = await admin.call(noticesApi.list, { cursor: first.nextCursor });
  expect(titlesOf([...first.items, ...rest.items])).toEqual([
    'pinned 3',
    'pinned 1',
    'plain 5',
    'plain 4',
    'plain 2',
  ]);
  expect(titlesOf(await latestNotices(pabal.ctx, admin.actor))).toEqual(['plain 5', 'plain 4', 'pinned 3']);
});

test('a title holds 120 characters, and a body is sanitized when posted and when edited', async () => {
  const { admin } = await pabal.company();
  await expect(admin.call(noticesApi.create, { title: '가'.repeat(121) })).rejects.toMatchObject({
    status: 422,
  });

  const { id, body } = await admin.call(noticesApi.create, {
    title: '가'.repeat(120),
    body: '<p>a</p><script>x</script>',
  });
  expect(body).toBe('<p>a</p>');
  expect(await admin.call(noticesApi.update, { id, body: '<p onclick="x">b</p>' })).toMatchObject({
    body: '<p>b</p>',
  });
});

test('everyone but the author is told, and the screens of the whole company', async () => {
  const { admin, hire } = await pabal.company();
  const employee = await hire();
  const { events } = await employee.listen();
  const { id } = await admin.call(noticesApi.create, { title: 'Holiday' });

  await expect.poll(() => events).toContainEqual({ event: 'notice.updated', id });
  expect((await employee.call(notificationsApi.list)).items).toMatchObject([{ link: `/notices/${id}` }]);
  expect((await admin.call(notificationsApi.list)).items).toEqual([]);
});

test('only the first opening sets the receipt, and a pinned notice awaits later hires too', async () => {
  const { admin, hire } = await pabal.company();
  const reader = await hire();
  const notice = await admin.call(noticesApi.create, { title: 'Rules', pinned: true });
  const { id } = notice;
  const newcomer = await hire();
  expect(await reader.call(noticesApi.read, { id })).toMatchObject({
    readAt: null,
    readers: null,
    actions: [],
  });

  const { readAt } = await open(reader, notice);
  pabal.clock.advance({ hours: 1 });
  expect(await open(reader, notice)).toEqual({ readAt });
  expect((await reader.call(noticesApi.list)).items).toMatchObject([{ readAt }]);

  const listed = async (state) => (await admin.call(noticesApi.recipients, { id, state })).items;
  expect((await admin.call(noticesApi.read, { id })).readers).toEqual({ read: 1, total: 2 });
  expect(await listed('confirmed')).toMatchObject([{ id: reader.id, readAt }]);
  expect(await listed('not-confirmed')).toMatchObject([{ id: newcomer.id, readAt: null }]);
  const unread = [admin, reader, newcomer].map(({ actor }) => countUnreadNotices(pabal.ctx, actor));
  expect(await Promise.all(unread)).toEqual([0, 0, 1]);
});

test('an unpinned notice is not unread for a later hire, who counts only after opening it', async () => {
  const { admin, hire } = await pabal.company();
  const old = await admin.call(noticesApi.create, { title: 'Old' });
  pabal.clock.advance({ minutes: 1 });
  const newcomer = await hire();
  await admin.call(noticesApi.create, { title: 'New' });
  const { id } = old;

  expect(await countUnreadNotices(pabal.ctx, newcomer.actor)).toBe(1);
  expect((await newcomer.call(noticesApi.list)).items).toMatchObject([
    { title: 'New', isUnread: true },
    { title: 'Old', isUnread: false, readAt: null },
  ]);
  expect((await admin.call(noticesApi.read, { id })).readers).toEqual({ read: 0, total: 0 });
  expect((await admin.call(noticesApi.recipients, { id, state: 'not-confirmed' })).items).toEqual([]);

  await open(newcomer, old);
  expect((await admin.call(noticesApi.read, { id })).readers).toEqual({ read: 1, total: 1 });
  expect(await countUnreadNotices(pabal.ctx, newcomer.actor)).toBe(1);
});

test('an edit changes only what it names, and a removed attachment is gone', async () => {
  const { admin } = await pabal.company();
  const [a, b, c] = await Promise.all(['a', 'b', 'c'].map((name) => admin.upload(`${name}.txt`, name)));
  const { id } = await admin.call(noticesApi.create, {
    title: 'Forms',
    body: 'Here',
    attachmentIds: [a.id, b.id],
  });

  expect(await admin.call(noticesApi.update, { id, pinned: true })).toMatchObject({
    title: 'Forms',
    body: '<p>Here</p>',
    attachmentIds: [a.id, b.id],
  });
  expect(await admin.call(noticesApi.update, { id, attachmentIds: [b.id, c.id] })).toMatchObject({
    pinned: true,
    attachmentIds: [b.id, c.id],
  });
  expect((await admin.request(filesApi.download, { id: a.id })).status).toBe(404);
});

test('a deleted notice leaves no attachment, notification or count behind, even while it is being opened', async () => {
  const { admin, hire } = await pabal.company();
  const [reader, latecomer] = [await hire(), await hire()];
  const kept = await admin.call(noticesApi.create, { title: 'Kept' });
  const file = await admin.upload('salaries.txt', 'posted by mistake');
  const mistake = await admin.call(noticesApi.create, { title: 'Mistake', attachmentIds: [file.id] });
  await open(reader, mistake);

  const [opening] = await Promise.all([
    latecomer.request(receiptsApi.open, { itemType: 'notice', itemId: mistake.id }),
    admin.call(noticesApi.delete, { id: mistake.id }),
  ]);
  expect([200, 404]).toContain(opening.status);
  expect(titlesOf((await reader.call(noticesApi.list)).items)).toEqual(['Kept']);
  expect((await reader.request(filesApi.download, { id: file.id })).status).toBe(404);
  expect((await reader.call(notificationsApi.list)).items).toMatchObject([{ link: `/notices/${kept.id}` }]);
  const unread = [admin, reader, latecomer].map(({ actor }) => countUnreadNotices(pabal.ctx, actor));
  expect(await Promise.all(unread)).toEqual([0, 1, 1]);
});
