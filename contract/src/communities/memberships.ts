import * as z from 'zod';
import { typedOrgCode } from '../contacts/records';
import { endpoint } from '../core/endpoint';
import { refusal } from '../core/errors';
import { byId, email, id, nothing, pageInput, pageOf, rule, timestamp } from '../core/fields';

export const membershipStates = ['invited', 'active'] as const;

export const membershipErrors = {
  alreadyInvited: refusal(409, 'already_in_community', {
    en: 'They are already in this community, or invited to it',
    ko: '이미 가입했거나 초대한 대상입니다',
  }),
};

/** The place of one organization, or of one person invited by e-mail, in a community. */
const membership = z.object({
  id,
  communityId: id,
  communityName: z.string(),
  hostOrgName: z.string(),
  /** Null for a single person. */
  orgId: id.nullable(),
  /** The organization's or the person's; their address until they accept. */
  name: z.string(),
  state: z.enum(membershipStates),
  isHost: z.boolean(),
  isAdviser: z.boolean(),
  createdAt: timestamp,
  actions: z.array(z.enum(['accept', 'decline', 'leave', 'remove', 'setAdviser'])),
});
export type Membership = z.output<typeof membership>;

export const membershipEndpoints = {
  invite: endpoint({
    method: 'POST',
    path: '/communities/:id/memberships',
    summary: 'The host invites an organization by its code, or one person by e-mail',
    caller: 'admin',
    input: byId.extend({ orgCode: typedOrgCode.min(1).optional(), email: email.optional() }).refine(
      (input) => Boolean(input.orgCode) !== Boolean(input.email),
      rule(
        {
          en: 'Give an organization code or an e-mail address',
          ko: '조직 코드나 이메일 중 하나를 입력해 주세요',
        },
        ['orgCode'],
      ),
    ),
    output: membership,
  }),
  memberships: endpoint({
    method: 'GET',
    path: '/communities/:id/memberships',
    summary: "The organizations and people in a community. The host's admins also see who is invited",
    caller: 'member',
    input: pageInput.extend({ id }),
    output: pageOf(membership),
    refreshOn: ['community.updated'],
  }),
  invitations: endpoint({
    method: 'GET',
    path: '/community-invitations',
    summary: 'Invitations that the caller may answer',
    caller: 'member',
    input: pageInput,
    output: pageOf(membership),
    refreshOn: ['community.updated'],
  }),
  membership: endpoint({
    method: 'GET',
    path: '/community-memberships/:id',
    summary: 'One membership or invitation',
    caller: 'member',
    input: byId,
    output: membership,
    refreshOn: ['community.updated'],
  }),
  accept: endpoint({
    method: 'POST',
    path: '/community-memberships/:id/accept',
    summary: 'An admin accepts for their organization, or a person for themselves alone',
    caller: 'member',
    input: byId,
    output: membership,
  }),
  setAdviser: endpoint({
    method: 'PATCH',
    path: '/community-memberships/:id',
    summary:
      'The host marks another organization as an adviser, whose consultants and admins then answer threads',
    caller: 'admin',
    input: byId.extend({ isAdviser: z.boolean() }),
    output: membership,
  }),
  endMembership: endpoint({
    method: 'DELETE',
    path: '/community-memberships/:id',
    summary: 'Declines or leaves; for the host, withdraws an invitation or removes a member',
    caller: 'member',
    input: byId,
    output: nothing,
  }),
};
