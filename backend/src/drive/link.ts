import type { FindLink } from '../auth/links';
import { partiesTo } from './parties';

export const findShareLink: FindLink = async (ctx, id) => {
  const { partnerEmail, hostName, partnerMemberId } = await partiesTo(ctx, id);
  return { email: partnerEmail, orgName: hostName, memberId: partnerMemberId };
};
