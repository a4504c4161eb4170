import { filesApi } from '@pabal/contract/files';
import { messagesApi } from '@pabal/contract/messages';
import { notificationsApi } from '@pabal/contract/notifications';
import { receiptsApi } from '@pabal/contract/receipts';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { communityOf } from '../../test/community';
import { pabalForFile } from '../../test/harness';
import { members } from '../orgs/tables';
import { countUnreadMessages, holdsMessages } from './reading';

const pabal = await pabalForFile();
const send = (from, to, more = {}, headers = {}) =>
  from.call(messagesApi.send, { memberIds: to.map(({ id }) => id), subject: 'Quote', ...more }, headers);
const open = (person, { id }) => person.call(receiptsApi.open, { itemType: 'message', itemId: id });
const boxOf = async (person, box) => (await person.call(messagesApi.list, { box })).items;

test('the sender sees who has opened it, and only the first opening counts', async () => {
  const { admin, hire } = await pabal.company();
  const [ann, bob, cho] = [
    await hire({ name: 'Ann' }),
    await hire({ name: 'Bob' }),
    await hire({ name: 'Cho' }),
  ];
  const { id } = await send(admin, [ann, bob, cho]);
  expect(await ann.call(messagesApi.read, { id })).toMatchObject({ readAt: null, actions: ['reply'] });
  expect(await countUnreadMessages(pabal.ctx, ann.actor)).toBe(1);

  const { readAt } = await open(ann, { id });
  pabal.clock.advance({ hours: 1 });
  expect(await open(ann, { id })).toEqual({ readAt });

  const listed = async (state) => (await admin.call(messagesApi.recipients, { id, state })).items;
  expect(await boxOf(admin, 'sent')).toMatchObject([{ read: 1, total: 3 }]);
  expect(await listed('confirmed')).toMatchObject([{ name: 'Ann', readAt }]);
  expect(await listed('not-confirmed')).toMatchObject([{ name: 'Bob' }, { name: 'Cho' }]);
  expect(await countUnreadMessages(pabal.ctx, ann.actor)).toBe(0);
});

test('the sender’s lists name a company only for people from outside', async () => {
  const [ours, theirs] = [await pabal.company(), await pabal.company()];
  await communityOf(ours, theirs);
  const [ann, bob] = [await ours.hire({ name: 'Ann' }), await theirs.hire({ name: 'Bob' })];
  const { id } = await send(ours.admin, [ann, bob]);

  const { items } = await ours.admin.call(messagesApi.recipients, { id, state: 'not-confirmed' });
  expect(items.map(({ detail }) => detail)).toEqual([null, bob.actor.orgName]);
});

test('a recipient learns neither who else got it nor who opened it', async () => {
  const { admin, hire } = await pabal.company();
  const [first, second] = [await hire(), await hire()];
  const { id } = await send(admin, [first, second]);

  const seen = await second.call(messagesApi.read, { id });
  expect(seen).not.toHaveProperty('read');
  expect(JSON.stringify(seen)).not.toContain(first.id);
  await expect(second.call(messagesApi.recipients, { id, state: 'confirmed' })).rejects.toMatchObject({
    status: 403,
  });
});

test('openings that race count each recipient once', async () => {
  const { admin, hire } = await pabal.company();
  const people = [await hire(), await hire(), await hire()];
  const message = await send(admin, people);
  await Promise.all([...people, ...people, ...people].map((person) => open(person, message)));
  expect(await boxOf(admin, 'sent')).toMatchObject([{ read: 3, total: 3 }]);
});

test('a department includes those below it but not the sender, and someone addressed twice counts once', async () => {
  const { hire, department } = await pabal.company();
  const sales = await department('Sales');
  const overseas = await department('Overseas', sales);
  const sender = await hire({ deptId: sales });
  const [near, far] = [await hire({ deptId: sales }), await hire({ deptId: overseas })];

  expect(await send(sender, [near, near], { departmentIds: [sales] })).toMatchObject({ total: 2 });
  expect(await boxOf(far, 'inbox')).toHaveLength(1);
  await expect(send(sender, [], { departmentIds: [await department('Empty')] })).rejects.toMatchObject({
    code: 'nobody_addressed',
  });
  await expect(send(sender, [])).rejects.toMatchObject({ status: 422 });
});

test('a message and its receipt arrive live, with a notification', async () => {
  const { admin, hire } = await pabal.company();
  const employee = await hire();
  const [sender, recipient] = [await admin.listen(), await employee.listen()];
  const { id } = await send(admin, [employee]);
  await expect.poll(() => recipient.events).toContainEqual({ event: 'message.new', id });
  expect((await employee.call(notificationsApi.list)).items).toMatchObject([{ link: `/messages/${id}` }]);

  await open(employee, { id });
  await expect.poll(() => sender.events).toEqual([{ event: 'receipt.updated', id }]);
});

test('outsiders are reached only through a community, but whoever wrote can always be answered', async () => {
  const host = await pabal.company();
  const bystander = await host.hire();
  const guest = await pabal.outsider();
  const unreachable = { status: 404, code: 'recipient_not_found' };
  await expect(send(host.admin, [guest])).rejects.toMatchObject(unreachable);

  const community = await communityOf(host, guest);
  const { id: replyToId } = await send(host.admin, [guest]);
  await expect(send(guest, [], { departmentIds: [await host.department('Sales')] })).rejects.toMatchObject({
    status: 404,
  });
  await community.remove(guest);

  await expect(send(guest, [host.admin])).rejects.toMatchObject(unreachable);
  await expect(send(guest, [host.admin, bystander], { replyToId })).rejects.toMatchObject(unreachable);
  await expect(send(await pabal.outsider(), [host.admin], { replyToId })).rejects.toMatchObject({
    status: 404,
  });
  expect(await send(guest, [host.admin], { replyToId })).toMatchObject({ replyToId, total: 1 });

  await pabal.ctx.db.update(members).set({ status: 'removed' }).where(eq(members.id, host.admin.id));
  expect(await guest.call(messagesApi.read, { id: replyToId })).toMatchObject({ actions: [] });
  await expect(send(guest, [host.admin], { replyToId })).rejects.toMatchObject(unreachable);
});

test('a send that is repeated with its key, even at once, is delivered once with its attachment', async () => {
  const { admin, hire } = await pabal.company();
  const employee = await hire();
  const file = await admin.upload('quote.txt', '1,200');
  const again = () => send(admin, [employee], { attachmentIds: [file.id] }, { 'Idempotency-Key': 'one' });

  const answers = [...(await Promise.all([again(), again(), again()])), await again()];
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
  expect(answers[3].attachments).toMatchObject([{ name: 'quote.txt' }]);
  expect(await boxOf(employee, 'inbox')).toMatchObject([{ hasAttachments: true }]);
  expect((await employee.call(notificationsApi.list)).items).toHaveLength(1);
});

test('downloading an attachment opens the message for a recipient, and not for the sender', async () => {
  const { admin, hire } = await pabal.company();
  const employee = await hire();
  const { id } = await admin.upload('quote.txt', '1,200');
  await send(admin, [employee], { attachmentIds: [id] });

  await (await admin.request(filesApi.download, { id })).text();
  expect(await boxOf(admin, 'sent')).toMatchObject([{ read: 0 }]);
  expect(await (await employee.request(filesApi.download, { id })).text()).toBe('1,200');
  expect(await boxOf(admin, 'sent')).toMatchObject([{ read: 1 }]);
});

test('messages of the same instant page without a gap or a repeat', async () => {
  const { admin, hire } = await pabal.company();
  const employee = await hire();
  pabal.clock.set(Date.now());
  const sent = await Promise.all([1, 2, 3, 4, 5].map(() => send(admin, [employee])));

  const first = await employee.call(messagesApi.list, { limit: 3 });
  const rest = await employee.call(messagesApi.list, { cursor: first.nextCursor });
  const idsOf = (items) => items.map(({ id }) => id).sort();
  expect(idsOf([...first.items, ...rest.items])).toEqual(idsOf(sent));
});

test('a member holds messages once they have sent or received one', async () => {
  const company = await pabal.company({ admin: { name: 'A' } });
  await send(company.admin, [await company.hire({ name: 'B' })]);
  await company.hire({ name: 'C' });
  const rows = await pabal.ctx.db
    .select({ holds: holdsMessages(members.id) })
    .from(members)
    .where(eq(members.orgId, company.id))
    .orderBy(members.name);
  expect(rows.map((row) => row.holds)).toEqual([true, true, false]);
});
