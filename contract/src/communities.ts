import * as z from 'zod';
import { membershipEndpoints } from './communities/memberships';
import { postEndpoints } from './communities/posts';
import { endpoint } from './core/endpoint';
import { byId, id, nothing, pageInput, pageOf, requiredText } from './core/fields';
import { person } from './people';

/** The most people that the picker of community members offers. */
export const MAX_COMMUNITY_PEOPLE = 5000;

const communitySummary = z.object({
  id,
  name: z.string(),
  hostOrgId: id,
  hostOrgName: z.string(),
  /** Organizations and single people. */
  memberCount: z.number(),
});

const community = communitySummary.extend({
  memberOrgIds: z.array(id),
  adviserNames: z.array(z.string()),
  /** The membership that the caller may end by leaving: their personal one before their organization's. */
  ownMembershipId: id.nullable(),
  actions: z.array(z.enum(['invite', 'rename'])),
});
export type Community = z.output<typeof community>;

const named = z.object({ name: requiredText(80) });

export const communitiesApi = {
  list: endpoint({
    method: 'GET',
    path: '/communities',
    summary: 'The communities that the caller, or their organization, belongs to',
    caller: 'member',
    input: pageInput,
    output: pageOf(communitySummary),
    refreshOn: ['community.updated'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/communities',
    summary: "Creates a community that the caller's organization hosts",
    caller: 'admin',
    input: named,
    output: community,
  }),
  read: endpoint({
    method: 'GET',
    path: '/communities/:id',
    summary: 'One community, with its member organizations and advisers',
    caller: 'member',
    input: byId,
    output: community,
    refreshOn: ['community.updated'],
  }),
  rename: endpoint({
    method: 'PATCH',
    path: '/communities/:id',
    summary: "Renames a community that the caller's organization hosts",
    caller: 'admin',
    input: named.extend({ id }),
    output: nothing,
  }),
  people: endpoint({
    method: 'GET',
    path: '/community-members',
    summary: "People outside the caller's organization who share a community with them, for pickers",
    caller: 'member',
    input: nothing,
    output: z.object({
      members: z.array(person.extend({ communityIds: z.array(id) })),
      /** There are too many, so the largest organizations are listed in part, their admins and managers first. */
      isPartial: z.boolean(),
    }),
    refreshOn: ['community.updated'],
  }),
  ...membershipEndpoints,
  ...postEndpoints,
};
