import { communitiesApi } from '@pabal/contract/communities';
import { orgsApi } from '@pabal/contract/orgs';
import { sessionsApi } from '@pabal/contract/sessions';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { invited, linkTo } from '../../test/mailed-codes';

const pabal = await pabalForFile();

const demote = (caller, { id }) => caller.call(orgsApi.updateMember, { id, role: 'employee' });

test('the last admin stays, and an invited admin does not count', async () => {
  const { admin, hire } = await pabal.company();
  await invited(pabal, admin, { role: 'admin' });
  await expect(demote(admin, admin)).rejects.toMatchObject({ status: 409, code: 'last_admin' });

  await hire({ role: 'admin' });
  await demote(admin, admin);
  await expect(admin.call(orgsApi.listMembers)).rejects.toMatchObject({ status: 403 });
});

test('of two admins who demote each other at once, one stays', async () => {
  const { admin, hire } = await pabal.company();
  const other = await hire({ role: 'admin' });
  await Promise.allSettled([demote(admin, other), demote(other, admin)]);
  const identities = await Promise.all([admin, other].map((person) => person.call(sessionsApi.me)));
  expect(identities.map(({ member }) => member.role).sort()).toEqual(['admin', 'employee']);
});

test('a change touches only the fields that it names, and the member hears of it', async () => {
  const { admin, hire, department } = await pabal.company();
  const deptId = await department('Sales');
  const member = await hire({ role: 'manager', deptId });
  const { events } = await member.listen();
  const update = (change) => admin.call(orgsApi.updateMember, { id: member.id, ...change });

  expect(await update({ handlesDocuments: true })).toMatchObject({ role: 'manager', deptName: 'Sales' });
  expect(await update({ deptId: null })).toMatchObject({ deptId: null, handlesDocuments: true });
  await expect.poll(() => events).toContainEqual({ event: 'member.updated', id: member.id });
});

test('another company’s department cannot be given', async () => {
  const { admin } = await pabal.company();
  const deptId = await (await pabal.company()).department('Theirs');
  await expect(admin.call(orgsApi.updateMember, { id: admin.id, deptId })).rejects.toMatchObject({
    status: 404,
  });
  await expect(invited(pabal, admin, { deptId })).rejects.toMatchObject({ status: 404 });
});

test('the list pages by name, and search takes its text literally', async () => {
  const { admin, hire, department } = await pabal.company({ admin: { name: 'Dora' } });
  await hire({ name: 'Cho 50%' });
  await hire({ name: 'Ahn', deptId: await department('해외영업팀') });
  const names = async (input) => (await admin.call(orgsApi.listMembers, input)).items.map(({ name }) => name);

  const { nextCursor } = await admin.call(orgsApi.listMembers, { limit: 1 });
  expect(await names({ cursor: nextCursor })).toEqual(['Cho 50%', 'Dora']);
  expect(await names({ q: '%' })).toEqual(['Cho 50%']);
  expect(await names({ q: '영업' })).toEqual(['Ahn']);
});

test('a profile belongs to one member, and cannot raise a role', async () => {
  const here = await (await pabal.company()).hire();
  const there = await (await pabal.company()).hire({ email: here.email, name: 'Unchanged' });
  const profile = { name: '이하은', phone: '010-2345-6789' };
  expect(await here.call(orgsApi.updateProfile, { ...profile, role: 'admin' })).toMatchObject({
    ...profile,
    role: 'employee',
  });
  expect((await there.call(sessionsApi.me)).member.name).toBe('Unchanged');
});

test('the switcher lists the external member only when it holds something or is the only one', async () => {
  const outsider = await pabal.outsider();
  const roles = async () => (await outsider.call(orgsApi.memberships)).items.map(({ role }) => role);
  expect(await roles()).toEqual(['external']);
  await (await pabal.company()).hire({ email: outsider.email });
  expect(await roles()).toEqual(['employee']);
  const link = await linkTo(await pabal.company(), outsider.email);
  expect(await roles()).toEqual(['employee']);
  await outsider.call(communitiesApi.accept, link);
  expect(await roles()).toEqual(['employee', 'external']);
});

test('an admin corrects the details of their own organization, and its code stays', async () => {
  const [own, other] = [await pabal.company(), await pabal.company()];
  const details = { bizNumber: '123-45-67891', kind: 'association' };
  await own.admin.call(orgsApi.updateOrg, { orgName: '다온금형협회', ...details });

  expect((await own.admin.call(sessionsApi.me)).org).toMatchObject({
    name: '다온금형협회',
    code: own.code,
    ...details,
  });
  expect((await other.admin.call(sessionsApi.me)).org.name).toBe(other.name);
});
