import { authApi } from '@pabal/contract/auth';
import { isKoreanBizNumber, orgsApi } from '@pabal/contract/orgs';
import { eq } from 'drizzle-orm';
import countBy from 'lodash/countBy.js';
import { describe, expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { codeFor, newAddress } from '../../test/mailed-codes';
import { users } from '../orgs/tables';
import { setPassword } from './passwords';
import { mailedCodes } from './tables';

const pabal = await pabalForFile();
const { nobody } = pabal;

const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const tryCode = async (email, code) => (await nobody.request(authApi.login, { email, code })).status;
const tryAtOnce = async (count, email, code) =>
  countBy(await Promise.all(Array.from({ length: count }, () => tryCode(email, code))));

describe('mailed codes', () => {
  test('the answer is the same whether or not the address has an account', async () => {
    for (const email of [(await pabal.outsider()).email, newAddress()]) {
      const response = await nobody.request(authApi.requestCode, { email });
      expect([response.status, await response.text()]).toEqual([200, '{}']);
    }
  });

  test('an address is one user however it is typed, and starts with no company', async () => {
    const email = newAddress();
    const typed = ` ${email.toUpperCase()} `;
    const first = await nobody.call(authApi.login, { email: typed, code: await codeFor(pabal, email) });
    const second = await nobody.call(authApi.login, { email, code: await codeFor(pabal, email) });
    expect(first).toMatchObject({ org: null, member: { id: second.member.id, role: 'external', email } });
  });

  test('a code is stored hashed, serves only its own address, and works once even in a race', async () => {
    const email = newAddress();
    const code = await codeFor(pabal, email);
    const [row] = await pabal.ctx.db.select().from(mailedCodes).where(eq(mailedCodes.email, email));
    expect(row.hash).not.toContain(code);
    expect(await tryCode(newAddress(), code)).toBe(401);
    expect(await tryAtOnce(4, email, code)).toEqual({ 200: 1, 401: 3 });
  });

  test.for([
    [599, 200],
    [600, 401],
  ])('a code lasts ten minutes: after %i seconds it gets %i', async ([seconds, status]) => {
    pabal.clock.set(new Date());
    const email = newAddress();
    const code = await codeFor(pabal, email);
    pabal.clock.advance({ seconds });
    expect(await tryCode(email, code)).toBe(status);
  });

  test.for([
    [4, 200],
    [5, 401],
  ])('a code lasts five tries: after %i parallel misses it gets %i', async ([misses, status]) => {
    const email = newAddress();
    const code = await codeFor(pabal, email);
    await tryAtOnce(misses, email, otherThan(code));
    expect(await tryCode(email, code)).toBe(status);
  });

  test('guesses count across reissued codes, and leave the password usable', async () => {
    const { email, userId } = await pabal.outsider();
    await setPassword(pabal.ctx, userId, 'correct horse');
    for (let round = 0; round < 3; round++) await tryAtOnce(5, email, otherThan(await codeFor(pabal, email)));
    expect(await tryCode(email, await codeFor(pabal, email))).toBe(429);
    expect((await nobody.request(authApi.login, { email, password: 'correct horse' })).status).toBe(200);
  });

  test('an address gets no more than ten unused codes an hour', async () => {
    const email = newAddress();
    const asked = await Promise.all(
      Array.from({ length: 12 }, () => nobody.request(authApi.requestCode, { email })),
    );
    await pabal.runJobs();
    expect(countBy(asked, 'status')).toEqual({ 200: 10, 429: 2 });
    expect(pabal.mailTo(email)).toHaveLength(10);
  });

  test('the mail is in the user’s stored language, or else in the request’s', async () => {
    const user = await pabal.outsider();
    await user.call(orgsApi.setLanguage, { language: 'ko' });
    await nobody.call(authApi.requestCode, { email: user.email }, { 'Accept-Language': 'en' });
    const stranger = newAddress();
    await nobody.call(authApi.requestCode, { email: stranger }, { 'Accept-Language': 'ko' });
    await pabal.runJobs();
    for (const email of [user.email, stranger])
      expect(pabal.mailTo(email)[0].subject).toMatch(/인증번호 \d{6}$/);
  });
});

describe('sign-up', () => {
  const org = { orgName: '누리무역', bizNumber: '123-45-67890', kind: 'union' };
  const signUp = (email, code, password) =>
    nobody.call(authApi.createOrg, { ...org, name: '김서연', email, code, password });

  test('makes an organization whose admin can sign in with an Argon2id password', async () => {
    const email = newAddress();
    const made = await signUp(email, await codeFor(pabal, email), 'correct horse');
    expect(made).toMatchObject({
      refreshToken: expect.any(String),
      member: { name: '김서연', role: 'admin', status: 'active' },
      org: { name: '누리무역', kind: 'union', code: expect.stringMatching(/^\w{8}$/) },
    });
    const [user] = await pabal.ctx.db.select().from(users).where(eq(users.email, email));
    expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect((await nobody.call(authApi.login, { email, password: 'correct horse' })).org).toEqual(made.org);
  });

  test('needs the address proven', async () => {
    await expect(signUp(newAddress(), '123456', 'correct horse')).rejects.toMatchObject({
      code: 'wrong_code',
    });
    await expect(nobody.call(authApi.createOrg, org)).rejects.toMatchObject({
      status: 422,
      fields: { email: 'Fill this in', code: 'Fill this in' },
    });
  });

  test('never replaces a password, and that refusal leaves the code usable', async () => {
    const { email, userId } = await pabal.outsider();
    await setPassword(pabal.ctx, userId, 'the first one');
    const code = await codeFor(pabal, email);
    await expect(signUp(email, code, 'another one')).rejects.toMatchObject({ code: 'account_exists' });
    expect((await signUp(email, code, 'the first one')).member.userId).toBe(userId);
  });

  test('a signed-in user adds an organization once, however often the request is repeated', async () => {
    const { admin } = await pabal.company();
    const create = () => admin.call(authApi.createOrg, org, { 'Idempotency-Key': 'one draft' });
    const [first, second] = await Promise.all([create(), create()]);
    expect(second.member.id).toBe(first.member.id);
    expect((await admin.call(orgsApi.memberships)).items.map(({ id }) => id)).toEqual([
      admin.id,
      first.member.id,
    ]);
  });

  test.for([
    ['123-45-67891', true],
    ['1234567891', true],
    ['123-45-67890', false],
    ['DE123456789', false],
  ])('business number %s passes the check: %s', ([typed, passes]) => {
    expect(isKoreanBizNumber(typed)).toBe(passes);
  });
});
