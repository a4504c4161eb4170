import { once } from 'node:events';
import { authApi } from '@pabal/contract/auth';
import { SOCKET_SIGNED_OUT } from '@pabal/contract/core/events';
import { sessionsApi } from '@pabal/contract/sessions';
import { apiClient } from '@pabal/dev/api-client';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { codeFor, newAddress } from '../../test/mailed-codes';
import { pruneSignIns } from './jobs';
import { mailedCodes, refreshTokens, signIns } from './tables';

const pabal = await pabalForFile();
const { nobody } = pabal;

const signedOut = { status: 401, code: 'signed_out' };
const refresh = ({ refreshToken }, memberId = undefined) =>
  nobody.call(sessionsApi.refresh, { refreshToken, memberId });
const me = ({ accessToken }) => apiClient(pabal.url, () => accessToken).call(sessionsApi.me);

test('an access token lasts fifteen minutes, and a refresh replaces both tokens', async () => {
  const { session } = await pabal.outsider();
  pabal.clock.advance({ minutes: 15 });
  await expect(me(session)).rejects.toMatchObject(signedOut);
  const next = await refresh(session);
  expect(next.refreshToken).not.toBe(session.refreshToken);
  expect((await me(next)).member.id).toBe(session.member.id);
});

test('two tabs that refresh at once both stay signed in', async () => {
  const { session } = await pabal.outsider();
  const tabs = await Promise.all([refresh(session), refresh(session)]);
  pabal.clock.advance({ hours: 1 });
  for (const tab of tabs) await expect(refresh(tab)).resolves.toHaveProperty('accessToken');
});

test('a refresh whose answer was lost can be made again, however late and often', async () => {
  const { session } = await pabal.outsider();
  for (const wait of [{ seconds: 31 }, { hours: 8 }]) {
    await refresh(session);
    pabal.clock.advance(wait);
  }
  const received = await refresh(session);
  pabal.clock.advance({ hours: 1 });
  await expect(refresh(received)).resolves.toHaveProperty('accessToken');
});

test('a stolen token that is passed off as such a retry ends the sign-in at its owner’s next refresh', async () => {
  const { session } = await pabal.outsider();
  const owners = await refresh(session);
  pabal.clock.advance({ seconds: 31 });
  const thiefs = await refresh(session);

  await expect(refresh(owners)).rejects.toMatchObject(signedOut);
  await expect(me(thiefs)).rejects.toMatchObject(signedOut);
  await expect(refresh(thiefs)).rejects.toMatchObject(signedOut);
});

test('late reuse of a refresh token whose successor was used ends that sign-in, and no other', async () => {
  const { session, email } = await pabal.outsider();
  const otherDevice = await pabal.outsider({ email });
  const rotated = await refresh(await refresh(session));
  pabal.clock.advance({ seconds: 31 });

  await expect(refresh(session)).rejects.toMatchObject(signedOut);
  await expect(refresh(rotated)).rejects.toMatchObject(signedOut);
  await expect(me(rotated)).rejects.toMatchObject(signedOut);
  await expect(me(otherDevice.session)).resolves.toHaveProperty('member');
});

test('a refresh switches to another of the user’s members, and to nobody else’s', async () => {
  const [first, second] = [await pabal.company(), await pabal.company()];
  const alsoThere = await second.hire({ email: first.admin.email });
  const { session } = first.admin;

  await expect(refresh(session, second.admin.id)).rejects.toMatchObject(signedOut);
  expect((await refresh(session, alsoThere.id)).org.id).toBe(second.id);
  expect((await me(session)).org.id).toBe(first.id);
});

test('signing out ends the tokens and the socket at once', async () => {
  const user = await pabal.outsider();
  const closed = once((await user.listen()).socket, 'close');
  await nobody.call(sessionsApi.logout, { refreshToken: user.session.refreshToken });

  expect((await closed)[0]).toBe(SOCKET_SIGNED_OUT);
  await expect(me(user.session)).rejects.toMatchObject(signedOut);
  await expect(refresh(user.session)).rejects.toMatchObject(signedOut);
});

test('a browser’s refresh token travels only in an HttpOnly cookie', async () => {
  const email = newAddress();
  const login = await nobody.request(authApi.login, {
    email,
    code: await codeFor(pabal, email),
    useCookie: true,
  });
  const [cookie] = login.headers.getSetCookie();
  expect(cookie).toMatch(/Path=\/api\/auth;.*HttpOnly; SameSite=Strict/);

  const refreshed = await nobody.call(sessionsApi.refresh, {}, { Cookie: cookie.split(';')[0] });
  for (const answer of [await login.json(), refreshed])
    expect(Object.keys(answer)).toEqual(['member', 'org', 'accessToken']);
});

test('a sign-in lapses after sixty idle days, and pruning keeps only what is still in use', async () => {
  const [idle, busy] = [await pabal.outsider(), await pabal.outsider()];
  await codeFor(pabal, newAddress());
  let session = await refresh(busy.session);
  pabal.clock.advance({ days: 59 });
  session = await refresh(session);
  pabal.clock.advance({ days: 2 });
  await expect(refresh(idle.session)).rejects.toMatchObject(signedOut);

  await codeFor(pabal, newAddress());
  await pabal.runJobs(pruneSignIns);
  const left = await Promise.all(
    [signIns, refreshTokens, mailedCodes].map((table) => pabal.ctx.db.$count(table)),
  );
  expect(left).toEqual([1, 2, 1]);
  await expect(refresh(session)).resolves.toHaveProperty('accessToken');
});
