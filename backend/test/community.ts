import { communitiesApi } from '@pabal/contract/communities';
import { unique } from './server';

/** A community that a company hosts, and that these companies and single people have joined. */
export async function communityOf(host, ...guests) {
  const community = await host.admin.call(communitiesApi.create, { name: `Community ${unique()}` });
  const membershipIds = new Map();
  for (const guest of guests) {
    const address = guest.admin ? { orgCode: guest.code } : { email: guest.email };
    const { id } = await host.admin.call(communitiesApi.invite, { id: community.id, ...address });
    await (guest.admin ?? guest).call(communitiesApi.accept, { id });
    membershipIds.set(guest, id);
  }

  const membershipOf = (guest) => ({ id: membershipIds.get(guest) });
  return {
    ...community,
    membershipOf,
    appoint: (firm) => host.admin.call(communitiesApi.setAdviser, { ...membershipOf(firm), isAdviser: true }),
    remove: (guest) => host.admin.call(communitiesApi.endMembership, membershipOf(guest)),
  };
}
