import { communitiesApi as api } from '@pabal/contract/communities';
import { notificationsApi } from '@pabal/contract/notifications';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { communityOf } from '../../test/community';
import { pabalForFile } from '../../test/harness';
import { notifications } from '../notifications/tables';
import { postLink } from './posts';

const pabal = await pabalForFile();

async function arrange(kind) {
  const [host, company, firm] = [await pabal.company(), await pabal.company(), await pabal.company()];
  const community = await communityOf(host, company, firm);
  await community.appoint(firm);
  const people = {
    author: await company.hire(),
    authorsAdmin: company.admin,
    selfStyledConsultant: await company.hire({ role: 'consultant' }),
    hostAdmin: host.admin,
    consultant: await firm.hire({ role: 'consultant' }),
    firmAdmin: firm.admin,
    firmEmployee: await firm.hire(),
  };
  const where = { communityId: community.id, kind };
  const { id } = await people.author.call(api.createPost, {
    ...where,
    title: 'Overtime',
    body: 'Is it owed?',
  });

  /** Who finds the post in the list; the detail and the replies must agree. */
  async function readers() {
    const names = [];
    for (const [name, person] of Object.entries(people)) {
      const isListed = (await person.call(api.posts, where)).items.length === 1;
      expect((await person.request(api.post, { id })).ok, name).toBe(isListed);
      expect((await person.request(api.replies, { id })).ok, name).toBe(isListed);
      if (isListed) names.push(name);
    }
    return names;
  }

  /** Who has been notified since the last call. */
  async function notified() {
    const rows = await pabal.ctx.db
      .delete(notifications)
      .where(eq(notifications.link, postLink(id)))
      .returning();
    return Object.keys(people).filter((name) => rows.some((row) => row.memberId === people[name].id));
  }

  const dismissFirm = () =>
    host.admin.call(api.setAdviser, { ...community.membershipOf(firm), isAdviser: false });
  return { ...people, everyone: Object.keys(people), id, readers, notified, dismissFirm };
}

test("a thread is seen by its author and the adviser's consultants and admins, until the author opens it", async () => {
  const { id, author, consultant, readers, notified, everyone } = await arrange('advice');
  expect(await readers()).toEqual(['author', 'consultant', 'firmAdmin']);
  expect(await notified()).toEqual(['consultant', 'firmAdmin']);

  await expect(consultant.call(api.setPostOpen, { id, isOpen: true })).rejects.toMatchObject({ status: 403 });
  await author.call(api.setPostOpen, { id, isOpen: true });
  expect(await readers()).toEqual(everyone);
});

test('a consultant is told which company asks, and in which community', async () => {
  const { id, author, consultant } = await arrange('advice');
  const [community] = (await consultant.call(api.list)).items;
  expect((await consultant.call(notificationsApi.list)).items).toMatchObject([
    { text: { ko: `${author.actor.orgName} ${author.name} 님의 자문 요청: Overtime` } },
  ]);
  expect((await consultant.call(api.post, { id })).communityName).toBe(community.name);
});

test("only a reply by one of the community's consultants answers a thread, and the first one counts", async () => {
  const { id, author, selfStyledConsultant, consultant, firmAdmin } = await arrange('advice');
  await author.call(api.setPostOpen, { id, isOpen: true });

  expect(await selfStyledConsultant.call(api.reply, { id, text: 'No' })).toMatchObject({
    byConsultant: false,
  });
  expect((await author.call(api.post, { id })).answeredBy).toBeNull();

  await consultant.call(api.reply, { id, text: 'Yes' });
  await firmAdmin.call(api.reply, { id, text: 'Agreed' });
  const post = await author.call(api.post, { id });
  expect(post).toMatchObject({ answeredBy: consultant.id, replyCount: 3 });
  const { items } = await author.call(api.posts, { communityId: post.communityId, kind: 'advice' });
  expect(items).toMatchObject([{ replyCount: 3 }]);
});

test('whoever can no longer read a thread hears nothing more of it, and cannot reply', async () => {
  const { id, author, hostAdmin, consultant, readers, notified, dismissFirm } = await arrange('advice');
  await author.call(api.setPostOpen, { id, isOpen: true });
  await hostAdmin.call(api.reply, { id, text: 'We wonder too' });
  await author.call(api.setPostOpen, { id, isOpen: false });
  await notified();

  await consultant.call(api.reply, { id, text: 'Yes' });
  expect(await notified()).toEqual(['author']);

  await dismissFirm();
  await author.call(api.reply, { id, text: 'Thank you' });
  expect(await notified()).toEqual([]);
  expect(await readers()).toEqual(['author']);
  await expect(consultant.call(api.reply, { id, text: 'More' })).rejects.toMatchObject({ status: 404 });
});

test("a board post is open to all, and only its author or the host's admins delete it", async () => {
  const { id, author, authorsAdmin, hostAdmin, readers, everyone } = await arrange('board');
  expect(await readers()).toEqual(everyone);
  await expect(author.call(api.setPostOpen, { id, isOpen: false })).rejects.toMatchObject({ status: 403 });
  await expect(authorsAdmin.call(api.deletePost, { id })).rejects.toMatchObject({ status: 403 });

  await authorsAdmin.call(api.reply, { id, text: 'Noted' });
  await hostAdmin.call(api.deletePost, { id });
  expect(await readers()).toEqual([]);
});

test("a deleted thread leaves the consultants' notifications", async () => {
  const [host, firm] = [await pabal.company(), await pabal.company()];
  const community = await communityOf(host, firm);
  await community.appoint(firm);
  const { id } = await host.admin.call(api.createPost, {
    communityId: community.id,
    kind: 'advice',
    title: 'Overtime',
    body: '?',
  });
  const news = async () => JSON.stringify(await firm.admin.call(notificationsApi.list));
  expect(await news()).toContain('Overtime');

  await host.admin.call(api.deletePost, { id });
  expect(await news()).not.toContain('Overtime');
});
