import * as z from 'zod';
import { endpoint } from '../core/endpoint';
import { byId, id, nothing, pageInput, pageOf, requiredText, timestamp } from '../core/fields';
import { person } from '../people';

export const postKinds = ['board', 'advice'] as const;
export type PostKind = (typeof postKinds)[number];

const postSummary = z.object({
  id,
  communityId: id,
  authorId: id,
  author: person,
  kind: z.enum(postKinds),
  title: z.string(),
  /** Everyone in the community may read it. Board posts always are. */
  isOpen: z.boolean(),
  /** The first consultant who replied to an advice thread. */
  answeredBy: id.nullable(),
  replyCount: z.number(),
  createdAt: timestamp,
});
export type PostSummary = z.output<typeof postSummary>;

const post = postSummary.extend({
  communityName: z.string(),
  body: z.string(),
  actions: z.array(z.enum(['setOpen', 'delete'])),
});

const reply = z.object({
  id,
  author: person,
  text: z.string(),
  byConsultant: z.boolean(),
  createdAt: timestamp,
});

export const postEndpoints = {
  posts: endpoint({
    method: 'GET',
    path: '/posts',
    summary: "A community's board, or the advice threads that the caller may read, newest first",
    caller: 'member',
    input: pageInput.extend({ communityId: id, kind: z.enum(postKinds).default('board') }),
    output: pageOf(postSummary),
    refreshOn: ['community.updated'],
  }),
  createPost: endpoint({
    method: 'POST',
    path: '/posts',
    summary: 'Posts to the board, or opens an advice thread that only the consultants see unless `isOpen`',
    caller: 'member',
    input: z.object({
      communityId: id,
      kind: z.enum(postKinds),
      title: requiredText(120),
      body: requiredText(10_000),
      isOpen: z.boolean().default(false),
    }),
    output: post,
  }),
  post: endpoint({
    method: 'GET',
    path: '/posts/:id',
    summary: 'One board post or advice thread',
    caller: 'member',
    input: byId,
    output: post,
    refreshOn: ['community.updated'],
  }),
  setPostOpen: endpoint({
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'The author opens an advice thread to everyone in the community, or makes it private again',
    caller: 'member',
    input: byId.extend({ isOpen: z.boolean() }),
    output: post,
  }),
  deletePost: endpoint({
    method: 'DELETE',
    path: '/posts/:id',
    summary: "The author deletes a post with its replies. The host's admins may delete board posts",
    caller: 'member',
    input: byId,
    output: nothing,
  }),
  replies: endpoint({
    method: 'GET',
    path: '/posts/:id/replies',
    summary: 'Replies, oldest first',
    caller: 'member',
    input: pageInput.extend({ id }),
    output: pageOf(reply),
    refreshOn: ['community.updated'],
  }),
  reply: endpoint({
    method: 'POST',
    path: '/posts/:id/replies',
    summary: "Replies. A consultant's reply marks an advice thread as answered",
    caller: 'member',
    input: byId.extend({ text: requiredText(5000) }),
    output: reply,
  }),
};
