import { communitiesApi as api } from '@pabal/contract/communities';
import { handoverApi } from '@pabal/contract/handover';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { communityOf } from '../../test/community';
import { pabalForFile } from '../../test/harness';
import { findCommunityLink } from './link';
import { lockReachable, orgIdsSharingCommunityWith } from './policy';

const pabal = await pabalForFile();
const companies = (count) => Promise.all(Array.from({ length: count }, () => pabal.company()));
const namesIn = async (answer) => (await answer).items.map((item) => item.name);
const refused = (answer, status) => expect(answer).rejects.toMatchObject({ status });

test('an organization is invited by its code, and its whole staff belongs once an admin accepts', async () => {
  const [host, guest] = await companies(2);
  const employee = await guest.hire();
  const { id, name } = await communityOf(host);
  const invitation = await host.admin.call(api.invite, { id, orgCode: ` ${guest.code.toLowerCase()} ` });

  await pabal.runJobs();
  expect(pabal.mailTo(guest.admin.email)[0].text).toContain(`/communities/accept/${invitation.id}`);
  expect((await guest.admin.call(api.invitations)).items).toMatchObject([{ communityName: name }]);
  expect((await employee.call(api.invitations)).items).toEqual([]);
  await refused(guest.admin.call(api.read, { id }), 404);
  await refused(employee.call(api.accept, invitation), 404);
  await refused(host.admin.call(api.accept, invitation), 403);

  await guest.admin.call(api.accept, invitation);
  expect((await employee.call(api.read, { id })).memberOrgIds.sort()).toEqual([host.id, guest.id].sort());
  expect(await namesIn(employee.call(api.list))).toEqual([name]);
});

test('a person invited by e-mail joins alone, without their colleagues', async () => {
  const [host, firm] = await companies(2);
  const person = await firm.hire();
  const { id } = await communityOf(host);
  const invitation = await host.admin.call(api.invite, { id, email: `${person.email.toUpperCase()} ` });

  await pabal.runJobs();
  expect(pabal.mailTo(person.email)[0].text).toContain(`/open/community/${invitation.id}`);
  await refused(firm.admin.call(api.accept, invitation), 404);
  await Promise.all([person.call(api.accept, invitation), person.call(api.accept, invitation)]);

  expect(await person.call(api.read, { id })).toMatchObject({ memberCount: 2, memberOrgIds: [host.id] });
  await refused(firm.admin.call(api.read, { id }), 404);
  expect(await findCommunityLink(pabal.ctx, invitation.id)).toEqual({
    email: person.email,
    orgName: host.name,
    memberId: person.id,
  });
});

test('an unknown code is refused beside its field, and two invitations at once make one', async () => {
  const [host, guest] = await companies(2);
  const { id } = await communityOf(host);
  await expect(host.admin.call(api.invite, { id, orgCode: 'NOSUCH' })).rejects.toMatchObject({
    fields: { orgCode: 'No organization has this code' },
  });

  const answers = await Promise.all(
    [1, 2].map(() => host.admin.request(api.invite, { id, orgCode: guest.code })),
  );
  expect(answers.map((answer) => answer.status).sort()).toEqual([201, 409]);
});

test("only the host's admins invite, see who is invited, appoint, remove and rename", async () => {
  const [host, guest, other] = await companies(3);
  const community = await communityOf(host, guest, other);
  const { id } = community;
  await host.admin.call(api.invite, { id, email: 'waiting@test.example' });

  expect(await namesIn(host.admin.call(api.memberships, { id }))).toContain('waiting@test.example');
  expect(await namesIn(guest.admin.call(api.memberships, { id }))).toEqual([
    host.name,
    guest.name,
    other.name,
  ]);
  await refused(guest.admin.call(api.invite, { id, email: 'friend@test.example' }), 403);
  await refused(guest.admin.call(api.endMembership, community.membershipOf(other)), 403);
  await refused(guest.admin.call(api.setAdviser, { ...community.membershipOf(guest), isAdviser: true }), 403);
  await refused(guest.admin.call(api.rename, { id, name: 'Ours' }), 403);
});

test('the host can neither leave nor appoint itself', async () => {
  const host = await pabal.company();
  const community = await communityOf(host);
  const [{ id }] = (await host.admin.call(api.memberships, { id: community.id })).items;

  expect(community.ownMembershipId).toBeNull();
  await refused(host.admin.call(api.endMembership, { id }), 403);
  await refused(host.admin.call(api.setAdviser, { id, isAdviser: true }), 403);
});

test('leaving and removal end access at once, and the old invitation does not let anyone back in', async () => {
  const [host, guest] = await companies(2);
  const [employee, outsider] = [await guest.hire(), await pabal.outsider()];
  const community = await communityOf(host, guest, outsider);
  const { id } = community;
  const post = await employee.call(api.createPost, {
    communityId: id,
    kind: 'board',
    title: 'Hi',
    body: 'All',
  });

  await refused(employee.call(api.endMembership, community.membershipOf(guest)), 403);
  const { ownMembershipId } = await guest.admin.call(api.read, { id });
  await guest.admin.call(api.endMembership, { id: ownMembershipId });
  await community.remove(outsider);

  for (const gone of [employee, outsider]) {
    await refused(gone.call(api.posts, { communityId: id }), 404);
    await refused(gone.call(api.post, { id: post.id }), 404);
    expect((await gone.call(api.people)).members).toEqual([]);
  }
  await refused(outsider.call(api.accept, community.membershipOf(outsider)), 404);
  expect((await host.admin.call(api.post, { id: post.id })).author.name).toBe(employee.name);
});

test('someone who joined in person leaves with their company, and can be invited again', async () => {
  const [host, firm] = await companies(2);
  const leaver = await firm.hire();
  const { id } = await communityOf(host, leaver);
  const { events } = await host.admin.listen();
  await firm.admin.call(handoverApi.removeMember, { id: leaver.id, successorId: firm.admin.id });

  await expect.poll(() => events).toContainEqual({ event: 'community.updated', id });
  expect(await namesIn(host.admin.call(api.memberships, { id }))).toEqual([host.name]);
  expect(await host.admin.call(api.invite, { id, email: leaver.email })).toMatchObject({ state: 'invited' });
});

test('an admin who also joined in person leaves alone first, and not with the whole company', async () => {
  const [host, guest] = await companies(2);
  const { id, membershipOf } = await communityOf(host, guest, guest.admin);
  expect((await guest.admin.call(api.read, { id })).ownMembershipId).toBe(membershipOf(guest.admin).id);
});

test('a member reaches colleagues and fellow members, and nobody who is only invited or one community further', async () => {
  const [host, guest, invited, further] = await companies(4);
  const [colleague, outsider] = [await guest.hire(), await pabal.outsider()];
  const shared = await communityOf(host, guest, outsider);
  const other = await communityOf(host, further);
  await host.admin.call(api.invite, { id: shared.id, orgCode: invited.code });
  const reaches = (from, to, communityId = undefined) =>
    lockReachable(
      pabal.ctx,
      from.actor,
      to.map((person) => person.id),
      communityId,
    );

  expect(await reaches(guest.admin, [colleague, host.admin, outsider], shared.id)).toBe(true);
  expect(await reaches(outsider, [colleague, host.admin])).toBe(true);
  expect(await reaches(host.admin, [guest.admin], other.id)).toBe(false);
  for (const stranger of [invited.admin, further.admin, await pabal.outsider()]) {
    expect(await reaches(guest.admin, [colleague, stranger])).toBe(false);
    expect(await reaches(outsider, [stranger])).toBe(false);
  }

  expect((await guest.admin.call(api.people)).members).toEqual([
    { id: host.admin.id, name: host.admin.name, orgName: host.name, communityIds: [shared.id] },
    { id: outsider.id, name: outsider.name, orgName: null, communityIds: [shared.id] },
  ]);
  const { rows } = await pabal.ctx.db.execute(sql`${orgIdsSharingCommunityWith(guest.id)}`);
  expect(rows).toEqual([{ org_id: host.id }]);
});

test("past 5,000 people the picker says so, and still offers every organization's admin", async () => {
  const [host, large, small] = [
    await pabal.company(),
    await pabal.company({ name: 'A' }),
    await pabal.company({ name: 'B' }),
  ];
  await communityOf(host, large, small);
  await pabal.ctx.db.execute(sql`
    with login as (
      insert into users (email, language, created_at)
      select n || '@large.example', 'ko', now() from generate_series(1, 5000) n returning id, email)
    insert into members (org_id, user_id, name, email, role, status, created_at)
    select ${large.id}, id, email, email, 'employee', 'active', now() from login`);

  const { members, isPartial } = await host.admin.call(api.people);
  expect([members.length, isPartial]).toEqual([5000, true]);
  expect(members.map(({ id }) => id)).toEqual(expect.arrayContaining([large.admin.id, small.admin.id]));
});
