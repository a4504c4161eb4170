import { communitiesApi } from '@pabal/contract/communities';
import { creatingRoute } from '../core/http/idempotency';
import { route, type Feature } from '../core/http/route';
import { createCommunity, listCommunities, readCommunity, renameCommunity } from './communities';
import { inviteToCommunity } from './invite';
import {
  acceptInvitation,
  endMembership,
  listInvitations,
  listMemberships,
  readMembership,
  setAdviser,
} from './memberships';
import { listCommunityPeople } from './people';
import { createPost, deletePost, listPosts, readPost, setPostOpen } from './posts';
import { createReply, listReplies, readReply } from './replies';

export const communitiesFeature: Feature = {
  routes: [
    route(communitiesApi.list, listCommunities),
    creatingRoute(communitiesApi.create, createCommunity, readCommunity),
    route(communitiesApi.read, readCommunity),
    route(communitiesApi.rename, renameCommunity),
    route(communitiesApi.people, listCommunityPeople),

    creatingRoute(communitiesApi.invite, inviteToCommunity, readMembership),
    route(communitiesApi.memberships, listMemberships),
    route(communitiesApi.invitations, listInvitations),
    route(communitiesApi.membership, readMembership),
    route(communitiesApi.accept, acceptInvitation),
    route(communitiesApi.setAdviser, setAdviser),
    route(communitiesApi.endMembership, endMembership),

    route(communitiesApi.posts, listPosts),
    creatingRoute(communitiesApi.createPost, createPost, readPost),
    route(communitiesApi.post, readPost),
    route(communitiesApi.setPostOpen, setPostOpen),
    route(communitiesApi.deletePost, deletePost),
    route(communitiesApi.replies, listReplies),
    creatingRoute(communitiesApi.reply, createReply, readReply),
  ],
};
