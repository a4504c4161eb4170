import { authApi } from '@pabal/contract/auth';
import { linksApi } from '@pabal/contract/links';
import { setPassword } from '../../src/auth/passwords';
import { codeFor, invited, linkTo, newAddress } from '../mailed-codes';
import { anyMember, anyone } from './strangers';

const password = 'correct horse';

async function withPassword(pabal, person) {
  await setPassword(pabal.ctx, person.userId, password);
  return person;
}

/** Where strangers can only guess, the rightful caller is whoever knows the secret. */
const knowing = (pabal, secret) => ({
  request: async (endpoint, input) => pabal.nobody.request(endpoint, { ...input, ...(await secret()) }),
});

const readingMailOf = (pabal, email) => knowing(pabal, async () => ({ code: await codeFor(pabal, email) }));

export const cases = [
  [
    authApi.requestCode,
    ({ pabal, host }) => ({
      as: pabal.nobody,
      input: { email: host.admin.email },
      openTo: anyone,
      secrets: [host.admin.id],
    }),
  ],
  [
    authApi.login,
    async ({ pabal, host }) => {
      const { id, email } = await withPassword(pabal, host.admin);
      return {
        as: knowing(pabal, () => ({ password })),
        input: { email, password: 'a guess' },
        secrets: [id],
      };
    },
  ],
  [
    authApi.createOrg,
    ({ pabal }) => {
      const email = newAddress();
      const input = { orgName: 'New', bizNumber: '1', name: 'Founder', email, code: '123456', password };
      return { as: readingMailOf(pabal, email), input, openTo: anyMember, secrets: [email] };
    },
  ],
  [
    authApi.resetPassword,
    ({ pabal, host: { admin } }) => ({
      as: readingMailOf(pabal, admin.email),
      input: { email: admin.email, code: '123456', password },
      secrets: [admin.id],
    }),
  ],
  [authApi.passwordState, ({ host }) => ({ as: host.admin, openTo: anyMember })],
  [
    authApi.changePassword,
    async ({ pabal, host }) => ({
      as: await withPassword(pabal, host.admin),
      input: { currentPassword: password, password: 'a new password' },
      openTo: anyMember,
    }),
  ],
  [
    authApi.readInvite,
    async ({ pabal, host }) => {
      const { id, code, email } = await invited(pabal, host.admin);
      return { as: knowing(pabal, () => ({ code })), input: { code: id }, secrets: [email, host.name] };
    },
  ],
  [
    authApi.acceptInvite,
    async ({ pabal, host, partner }) => {
      const { id, code } = await invited(pabal, host.admin, { email: partner.admin.email });
      return { as: await withPassword(pabal, partner.admin), input: { code, password }, secrets: [id] };
    },
  ],
  ...[linksApi.read, linksApi.requestCode].map((endpoint) => [
    endpoint,
    async ({ host, partner: { admin, name } }) => ({
      as: admin,
      input: await linkTo(host, admin.email),
      openTo: anyone,
      secrets: [admin.email, admin.id, name],
    }),
  ]),
  [
    linksApi.login,
    async ({ pabal, host, partner: { admin } }) => ({
      as: readingMailOf(pabal, admin.email),
      input: { ...(await linkTo(host, admin.email)), code: '123456' },
      secrets: [admin.email],
    }),
  ],
];
