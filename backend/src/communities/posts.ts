import type { communitiesApi } from '@pabal/contract/communities';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { and, eq, sql } from 'drizzle-orm';
import { allowed, type Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { publish } from '../core/realtime/publish';
import { found, refuseUnless } from '../core/refusal';
import { notify, retract } from '../notifications/notify';
import { nameWithOrg, personOf } from '../orgs/people';
import { announceToCommunity, consultantIdsOf } from './audience';
import { isHostedBy, maySeePost, requireCommunity, seatsIn } from './policy';
import { communities, posts, replies } from './tables';

export const postLink = (id: string) => `/communities/posts/${id}`;

const summaryColumns = {
  id: posts.id,
  communityId: posts.communityId,
  authorId: posts.authorId,
  author: personOf(posts.authorId),
  kind: posts.kind,
  title: posts.title,
  isOpen: posts.isOpen,
  answeredBy: posts.answeredBy,
  replyCount: sql<number>`(select count(*)::int from ${replies} where ${eq(replies.postId, posts.id)})`,
  createdAt: posts.createdAt,
};

export async function listPosts(
  ctx: Context,
  actor: Actor,
  input: ParsedInputOf<typeof communitiesApi.posts>,
) {
  await requireCommunity(ctx, actor, input.communityId);
  const page = keyset(input, 'desc', [posts.createdAt, posts.id]);
  const rows = await ctx.db
    .select(summaryColumns)
    .from(posts)
    .where(
      and(
        eq(posts.communityId, input.communityId),
        eq(posts.kind, input.kind),
        maySeePost(actor),
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (row) => [row.createdAt, row.id]);
}

export async function readPost(ctx: Context, actor: Actor, { id }: { id: string }) {
  const post = found(
    await ctx.db
      .select({
        ...summaryColumns,
        communityName: communities.name,
        body: posts.body,
        isHosted: isHostedBy(actor),
      })
      .from(posts)
      .innerJoin(communities, eq(communities.id, posts.communityId))
      .where(and(eq(posts.id, id), maySeePost(actor))),
  );
  const isAuthor = post.authorId === actor.memberId;
  const actions = allowed({
    setOpen: isAuthor && post.kind === 'advice',
    delete: isAuthor || (post.isHosted && post.kind === 'board'),
  });
  return { ...post, actions };
}

export function createPost(
  ctx: Context,
  actor: Actor,
  input: ParsedInputOf<typeof communitiesApi.createPost>,
) {
  return transaction(ctx, async (ctx) => {
    const { communityId, kind, title } = input;
    await requireCommunity(ctx, actor, communityId);
    const isOpen = kind === 'board' || input.isOpen;
    const { id } = one(
      await ctx.db
        .insert(posts)
        .values({ ...input, isOpen, authorId: actor.memberId, createdAt: ctx.clock.now() })
        .returning({ id: posts.id }),
    );

    const consultantIds = kind === 'advice' ? await consultantIdsOf(ctx, communityId) : [];
    const name = nameWithOrg(actor);
    await notify(ctx, {
      to: consultantIds.filter((consultantId) => consultantId !== actor.memberId),
      kind: 'community',
      text: { en: `${name.en} asks for advice: ${title}`, ko: `${name.ko} 님의 자문 요청: ${title}` },
      subjectId: id,
      link: postLink(id),
    });
    if (isOpen) await announceToCommunity(ctx, communityId);
    else
      await publish(ctx, {
        event: 'community.updated',
        id: communityId,
        to: [actor.memberId, ...consultantIds],
      });
    return id;
  });
}

export function setPostOpen(ctx: Context, actor: Actor, { id, isOpen }: { id: string; isOpen: boolean }) {
  return transaction(ctx, async (ctx) => {
    const post = await readPost(ctx, actor, { id });
    refuseUnless(post.actions.includes('setOpen'));
    await ctx.db.update(posts).set({ isOpen }).where(eq(posts.id, id));
    await announceToCommunity(ctx, post.communityId);
    return { ...post, isOpen };
  });
}

export function deletePost(ctx: Context, actor: Actor, { id }: { id: string }) {
  return transaction(ctx, async (ctx) => {
    const post = await readPost(ctx, actor, { id });
    refuseUnless(post.actions.includes('delete'));
    await ctx.db.delete(posts).where(eq(posts.id, id));
    await retract(ctx, sql`(select member_id from ${seatsIn([post.communityId])} seats)`, postLink(id));
    await announceToCommunity(ctx, post.communityId);
  });
}
