import { verify } from '@node-rs/argon2';
import { authApi } from '@pabal/contract/auth';
import { sessionsApi } from '@pabal/contract/sessions';
import { apiClient } from '@pabal/dev/api-client';
import countBy from 'lodash/countBy.js';
import { expect, test, vi } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { codeFor, newAddress } from '../../test/mailed-codes';
import { passwordGuesses } from './limits';
import { setPassword } from './passwords';

vi.mock('@node-rs/argon2', { spy: true });

const pabal = await pabalForFile({ environment: { TRUST_PROXY: '1' } });
const password = ' 비밀 passphrase ';

const logIn = (typed, headers = {}) => pabal.nobody.call(authApi.login, typed, headers);
const outcome = (typed, headers = {}) =>
  logIn(typed, headers).then(
    () => 'in',
    (error) => error.code,
  );
const missAtOnce = async (count, typed) =>
  countBy(await Promise.all(Array.from({ length: count }, () => outcome({ ...typed, password: 'wrong' }))));
const isSignedIn = async ({ accessToken }) =>
  (await apiClient(pabal.url, () => accessToken).request(sessionsApi.me)).ok;

async function account() {
  const { admin, code } = await pabal.company();
  await setPassword(pabal.ctx, admin.userId, password);
  return { ...admin, byCompany: { orgCode: code, loginId: admin.loginId } };
}

test('a password keeps its spaces, and matches in either Unicode form', async () => {
  const { email } = await account();
  expect(await outcome({ email, password: password.normalize('NFD') })).toBe('in');
  expect(await outcome({ email, password: password.trim() })).toBe('wrong_credentials');
});

test('company sign-in ignores case and opens that company', async () => {
  const { email } = await account();
  const second = await pabal.company();
  const { id, loginId } = await second.hire({ email });
  const session = await logIn({
    orgCode: second.code.toLowerCase(),
    loginId: loginId.toUpperCase(),
    password,
  });
  expect(session.member.id).toBe(id);
});

test('a wrong password, no password and no account get the same answer for the same hashing work', async () => {
  const names = [
    { email: (await account()).email },
    { email: (await pabal.outsider()).email },
    { email: newAddress() },
    { orgCode: 'NOSUCH22', loginId: 'nobody' },
  ];
  for (const name of names) {
    verify.mockClear();
    await expect(logIn({ ...name, password: 'wrong' })).rejects.toMatchObject({
      status: 401,
      code: 'wrong_credentials',
    });
    expect(verify).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('m=19456,t=2,p=1'), 'wrong');
  }
});

test('ten guesses lock a name, even in parallel and whether or not it has an account', async () => {
  for (const email of [(await account()).email, newAddress()]) {
    expect(await missAtOnce(14, { email })).toEqual({ wrong_credentials: 10, too_many_attempts: 4 });
    expect(await outcome({ email, password })).toBe('too_many_attempts');
  }
});

test('an account’s other name gives no more guesses, and does not show that it is the same account', async () => {
  const { email, byCompany } = await account();
  await missAtOnce(10, { email });
  expect(await outcome({ ...byCompany, password })).toBe('wrong_credentials');
});

test('signing in clears the count of misses', async () => {
  const { email } = await account();
  for (let round = 0; round < 2; round++) {
    await missAtOnce(9, { email });
    expect(await outcome({ email, password })).toBe('in');
  }
});

test('an office’s address is limited by its misses alone', async () => {
  const { email } = await account();
  const ip = '192.0.2.7';
  const fromOffice = { 'X-Forwarded-For': ip };
  for (let miss = 1; miss < 300; miss++) await passwordGuesses.spend(pabal.ctx, `name ${miss}`, ip);

  expect(await outcome({ email, password }, fromOffice)).toBe('in');
  expect(await outcome({ email, password: 'wrong' }, fromOffice)).toBe('wrong_credentials');
  expect(await outcome({ email, password }, fromOffice)).toBe('too_many_attempts');
  expect(await outcome({ email, password })).toBe('in');
});

test('changing a password needs the current one, and ends every other sign-in', async () => {
  const user = await account();
  const { email } = user;
  const elsewhere = await logIn({ email, password });
  const change = (currentPassword) =>
    user.call(authApi.changePassword, { currentPassword, password: 'a new password' });

  await expect(change('wrong')).rejects.toMatchObject({ fields: { currentPassword: expect.any(String) } });
  expect(await isSignedIn(elsewhere)).toBe(true);

  await change(password);
  expect([await isSignedIn(user.session), await isSignedIn(elsewhere)]).toEqual([true, false]);
  expect(await outcome({ email, password })).toBe('wrong_credentials');
  expect(await outcome({ email, password: 'a new password' })).toBe('in');
});

test('no sign-in made with the old password outlives a change that it raced', async () => {
  const user = await account();
  const changing = user.call(authApi.changePassword, {
    currentPassword: password,
    password: 'a new password',
  });
  const sessions = [];
  const keepSigningIn = async () => {
    for (;;) sessions.push(await logIn({ email: user.email, password }));
  };
  await Promise.all([changing, Promise.allSettled([keepSigningIn(), keepSigningIn(), keepSigningIn()])]);
  expect(await Promise.all(sessions.map(isSignedIn))).not.toContain(true);
});

test('a reset by mailed code lifts a lock and ends every earlier sign-in', async () => {
  const { email, session } = await account();
  await missAtOnce(11, { email });
  const reset = (code) =>
    pabal.nobody.call(authApi.resetPassword, { email, code, password: 'a new password' });

  await expect(reset('123456')).rejects.toMatchObject({ code: 'wrong_code' });
  const fresh = await reset(await codeFor(pabal, email));
  expect([await isSignedIn(session), await isSignedIn(fresh)]).toEqual([false, true]);
  expect(await outcome({ email, password: 'a new password' })).toBe('in');
});
