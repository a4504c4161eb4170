import { communitiesApi } from '@pabal/contract/communities';
import { linksApi } from '@pabal/contract/links';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { codeFor, lastCode, linkTo, newAddress } from '../../test/mailed-codes';
import { users } from '../orgs/tables';

const pabal = await pabalForFile();
const { nobody } = pabal;
const host = await pabal.company();

test.for([
  ['partner@masked.example', 'pa***@masked.example'],
  ['jo@masked.example', 'j***@masked.example'],
  ['x@masked.example', '***@masked.example'],
])('reading a link to %s shows %s, and sends and creates nothing', async ([email, maskedEmail]) => {
  const link = await linkTo(host, email);
  expect((await nobody.request(linksApi.read, link, { method: 'HEAD' })).status).toBe(200);
  expect(await nobody.call(linksApi.read, link)).toEqual({
    orgName: host.name,
    maskedEmail,
    visitor: 'signedOut',
    openAs: [],
  });

  await pabal.runJobs();
  expect(pabal.mailTo(email)).toHaveLength(1);
  expect(await pabal.ctx.db.$count(users, eq(users.email, email))).toBe(0);
});

test('a forwarded link lets nobody in: only the code mailed to its own address does', async () => {
  const [email, forwardedTo] = [newAddress(), newAddress()];
  const link = await linkTo(host, email);
  const theirs = { ...link, email: forwardedTo, code: await codeFor(pabal, forwardedTo) };
  await expect(nobody.call(linksApi.login, theirs)).rejects.toMatchObject({ code: 'wrong_code' });

  await nobody.call(linksApi.requestCode, theirs);
  const session = await nobody.call(linksApi.login, { ...link, code: await lastCode(pabal, email) });
  expect(session).toMatchObject({ org: null, member: { email, role: 'external' } });
  expect(pabal.mailTo(forwardedTo)).toHaveLength(1);
});

test('someone with two companies chooses between them, until one has taken the item', async () => {
  const first = (await pabal.company()).admin;
  const second = (await pabal.company({ admin: { email: first.email } })).admin;
  const link = await linkTo(host, first.email);
  const choices = async () => (await first.call(linksApi.read, link)).openAs.map(({ id }) => id);

  expect(await host.admin.call(linksApi.read, link)).toMatchObject({ visitor: 'otherAddress', openAs: [] });
  expect(await choices()).toEqual([first.id, second.id]);
  await second.call(communitiesApi.accept, link);
  expect(await choices()).toEqual([second.id]);
});
