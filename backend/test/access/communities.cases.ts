import { communitiesApi as api } from '@pabal/contract/communities';
import { communityOf } from '../community';
import { anyMember } from './strangers';

/** Arranges a community of host and partner, with a private thread by the host's admin. */
const within = (describe) => async (stage) => {
  const { host, partner } = stage;
  const community = await communityOf(host, partner);
  const draft = { communityId: community.id, kind: 'advice', title: 'Tax audit', body: 'Confidential' };
  const { id } = await host.admin.call(api.createPost, draft);
  await host.admin.call(api.reply, { id, text: 'Confidential too' });
  return {
    as: host.admin,
    secrets: ['Tax audit', 'Confidential'],
    ...(await describe({ ...stage, community, draft, thread: { id } })),
  };
};

const openToMembers = (input, secret) => ({
  input,
  openTo: ['colleague'],
  secrets: [secret],
  companyWide: true,
});

const invited = (more = {}) =>
  within(async ({ pabal, host, community }) => {
    const person = await pabal.outsider();
    const { id } = await host.admin.call(api.invite, { id: community.id, email: person.email });
    return { as: person, input: { id }, secrets: [person.email, community.name], ...more };
  });

export const cases = [
  [api.list, within(({ community }) => ({ ...openToMembers({}, community.name), openTo: anyMember }))],
  [api.create, ({ host }) => ({ as: host.admin, input: { name: 'Ours' }, openTo: ['otherAdmin'] })],
  [api.read, within(({ community: { id, name } }) => openToMembers({ id }, name))],
  [api.rename, within(({ community: { id } }) => ({ input: { id, name: 'Renamed' } }))],
  [api.people, within(({ partner }) => ({ ...openToMembers({}, partner.admin.id), openTo: anyMember }))],

  [api.invite, within(({ community: { id } }) => ({ input: { id, email: 'new@test.example' } }))],
  [api.memberships, within(({ community: { id }, partner }) => openToMembers({ id }, partner.name))],
  [api.invitations, invited({ openTo: anyMember })],
  [api.membership, invited()],
  [api.accept, invited()],
  [
    api.setAdviser,
    within(({ community, partner }) => ({ input: { ...community.membershipOf(partner), isAdviser: true } })),
  ],
  [api.endMembership, within(({ community, partner }) => ({ input: community.membershipOf(partner) }))],

  [
    api.posts,
    within(({ draft: { communityId, kind } }) => ({ input: { communityId, kind }, openTo: ['colleague'] })),
  ],
  [
    api.createPost,
    within(({ draft }) => ({ input: { ...draft, title: 'New', body: 'New' }, openTo: ['colleague'] })),
  ],
  [api.post, within(({ thread }) => ({ input: thread }))],
  [api.setPostOpen, within(({ thread }) => ({ input: { ...thread, isOpen: true } }))],
  [api.deletePost, within(({ thread }) => ({ input: thread }))],
  [api.replies, within(({ thread }) => ({ input: thread }))],
  [api.reply, within(({ thread }) => ({ input: { ...thread, text: 'Hello' } }))],
];
