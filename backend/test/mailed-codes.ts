import { authApi } from '@pabal/contract/auth';
import { communitiesApi } from '@pabal/contract/communities';
import { orgsApi } from '@pabal/contract/orgs';
import { unique } from './server';

export const newAddress = () => `n${unique()}@test.example`;

/** Sends what is queued, and returns what matches in the address's newest such mail. */
async function lastMailed(pabal, email, part, pattern) {
  await pabal.runJobs();
  return pabal
    .mailTo(email)
    .map((mail) => mail[part].match(pattern)?.[0])
    .findLast(Boolean);
}

export const lastCode = (pabal, email) => lastMailed(pabal, email, 'subject', /\b\d{6}\b/);

export const lastInviteCode = (pabal, email) => lastMailed(pabal, email, 'text', /(?<=\/invite\/)\w+/);

export async function codeFor(pabal, email) {
  await pabal.nobody.call(authApi.requestCode, { email });
  return lastCode(pabal, email);
}

/** The invited member, with the code from their mail. */
export async function invited(pabal, admin, details = {}) {
  const member = await admin.call(orgsApi.invite, {
    email: newAddress(),
    name: 'Newcomer',
    role: 'employee',
    ...details,
  });
  return { ...member, code: await lastInviteCode(pabal, member.email) };
}

/** A mailed link to the address: an invitation to a community of the host's. */
export async function linkTo(host, email) {
  const community = await host.admin.call(communitiesApi.create, { name: `Community ${unique()}` });
  const { id } = await host.admin.call(communitiesApi.invite, { id: community.id, email });
  return { kind: 'community', id };
}
