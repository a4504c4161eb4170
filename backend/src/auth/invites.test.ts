import { authApi } from '@pabal/contract/auth';
import { orgsApi } from '@pabal/contract/orgs';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { invited, lastInviteCode } from '../../test/mailed-codes';
import { setPassword } from './passwords';

const pabal = await pabalForFile();
const { nobody } = pabal;

const password = 'correct horse';
const badInvite = { status: 404, code: 'bad_invite' };
const accept = (code, caller = nobody) => caller.call(authApi.acceptInvite, { code, password });

test('a newcomer joins with the mailed code, once, in the role and department that were given', async () => {
  const company = await pabal.company();
  const position = { role: 'manager', deptId: await company.department('Sales'), handlesDocuments: true };
  const { code, ...member } = await invited(pabal, company.admin, position);
  expect(member).toMatchObject({ status: 'invited', userId: null, invite: { state: 'waiting' } });
  expect(JSON.stringify([member, await company.admin.call(orgsApi.listMembers)])).not.toContain(code);

  expect(await nobody.call(authApi.readInvite, { code })).toMatchObject({
    orgName: company.name,
    hasPassword: false,
  });
  await expect(nobody.call(authApi.acceptInvite, { code })).rejects.toMatchObject({
    fields: { password: 'Fill this in' },
  });
  expect((await accept(code)).member).toMatchObject({ id: member.id, status: 'active', ...position });
  await expect(accept(code)).rejects.toMatchObject(badInvite);

  const session = await nobody.call(authApi.login, {
    orgCode: company.code,
    loginId: member.loginId,
    password,
  });
  expect(session.member.id).toBe(member.id);
});

test('a user who has a password accepts only while signed in, and keeps that password', async () => {
  const user = await pabal.outsider();
  await setPassword(pabal.ctx, user.userId, 'the first one');
  const { id, code } = await invited(pabal, (await pabal.company()).admin, { email: user.email });

  for (const caller of [nobody, await pabal.outsider()])
    await expect(accept(code, caller)).rejects.toMatchObject({ code: 'sign_in_to_accept' });
  expect((await accept(code, user)).member).toMatchObject({ id, userId: user.userId });
  expect((await nobody.request(authApi.login, { email: user.email, password: 'the first one' })).status).toBe(
    200,
  );
});

test('an invite lasts seven days, and resending replaces its code', async () => {
  const { admin } = await pabal.company();
  const { id, email, code } = await invited(pabal, admin);
  pabal.clock.advance({ days: 7 });
  await expect(accept(code)).rejects.toMatchObject(badInvite);
  expect((await admin.call(orgsApi.readMember, { id })).invite.state).toBe('expired');

  await admin.call(orgsApi.resendInvite, { id });
  await expect(accept(code)).rejects.toMatchObject(badInvite);
  expect((await accept(await lastInviteCode(pabal, email))).member.id).toBe(id);
  await expect(admin.call(orgsApi.resendInvite, { id })).rejects.toMatchObject({ code: 'not_invited' });
});

test('a withdrawn invite stops working, is listed nowhere, and frees its address', async () => {
  const { admin } = await pabal.company();
  const { id, email, code } = await invited(pabal, admin);
  await expect(invited(pabal, admin, { email: email.toUpperCase() })).rejects.toMatchObject({
    code: 'already_member',
  });

  await admin.call(orgsApi.cancelInvite, { id });
  await expect(accept(code)).rejects.toMatchObject(badInvite);
  for (const status of ['invited', 'removed'])
    expect((await admin.call(orgsApi.listMembers, { status })).items).toEqual([]);
  expect((await invited(pabal, admin, { email })).status).toBe('invited');
});

test('when accepting races withdrawing, exactly one wins', async () => {
  const { admin } = await pabal.company();
  const { id, code } = await invited(pabal, admin);
  const results = await Promise.allSettled([
    accept(code),
    accept(code),
    admin.call(orgsApi.cancelInvite, { id }),
  ]);
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a login ID is the address’s local part, numbered if taken', async () => {
  const { admin } = await pabal.company();
  const members = await Promise.all(
    ['a', 'b', 'c'].map((host) =>
      admin.call(orgsApi.invite, { email: `Kim@${host}.example`, name: 'Kim', role: 'employee' }),
    ),
  );
  expect(members.map((member) => member.loginId).sort()).toEqual(['kim', 'kim2', 'kim3']);
});

test('a refused mail shows on the member', async () => {
  const { admin } = await pabal.company();
  const { id } = await admin.call(orgsApi.invite, {
    email: 'typo@nowhere.invalid',
    name: 'Typo',
    role: 'employee',
  });
  await pabal.runJobs();
  expect((await admin.call(orgsApi.readMember, { id })).invite.state).toBe('refused');
});

test('an outsider cannot be invited to the staff as external', async () => {
  const { admin } = await pabal.company();
  await expect(invited(pabal, admin, { role: 'external' })).rejects.toMatchObject({ status: 422 });
});
