import type { PageInput } from '@pabal/contract/core/fields';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { publish } from '../core/realtime/publish';
import { found } from '../core/refusal';
import { notify } from '../notifications/notify';
import { nameWithOrg, personOf } from '../orgs/people';
import { members } from '../orgs/tables';
import { announceToCommunity, consultantIdsOf } from './audience';
import { belongsTo, consultsFor, maySeePost } from './policy';
import { postLink, readPost } from './posts';
import { posts, replies } from './tables';

type PostRow = typeof posts.$inferSelect;

const replyColumns = { ...getTableColumns(replies), author: personOf(replies.authorId) };

export async function listReplies(ctx: Context, actor: Actor, input: PageInput & { id: string }) {
  await readPost(ctx, actor, input);
  const page = keyset(input, 'asc', [replies.createdAt, replies.id]);
  const rows = await ctx.db
    .select(replyColumns)
    .from(replies)
    .where(and(eq(replies.postId, input.id), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (row) => [row.createdAt, row.id]);
}

export const readReply = async (ctx: Context, actor: Actor, { id }: { id: string }) =>
  found(
    await ctx.db
      .select(replyColumns)
      .from(replies)
      .innerJoin(posts, eq(posts.id, replies.postId))
      .where(and(eq(replies.id, id), maySeePost(actor))),
  );

/** The author and those who replied, as far as they are still in the community. */
async function participantIdsOf(ctx: Context, post: PostRow) {
  const rows = await ctx.db
    .select({ id: members.id })
    .from(members)
    .where(
      and(
        sql`${members.id} in (
          select ${post.authorId}::uuid union select author_id from ${replies} where post_id = ${post.id})`,
        eq(members.status, 'active'),
        belongsTo({ memberId: members.id, orgId: members.orgId }, sql`${post.communityId}::uuid`),
      ),
    );
  return rows.map((row) => row.id);
}

async function tellReaders(ctx: Context, actor: Actor, post: PostRow) {
  const consultantIds = await consultantIdsOf(ctx, post.communityId);
  const mayRead = (id: string) => post.isOpen || id === post.authorId || consultantIds.includes(id);
  const participantIds = (await participantIdsOf(ctx, post)).filter(mayRead);
  const name = nameWithOrg(actor);
  await notify(ctx, {
    to: participantIds.filter((id) => id !== actor.memberId),
    kind: 'community',
    text: { en: `${name.en} replied: ${post.title}`, ko: `${name.ko} 님의 답글: ${post.title}` },
    subjectId: post.id,
    link: postLink(post.id),
  });
  if (post.isOpen) return announceToCommunity(ctx, post.communityId);
  await publish(ctx, {
    event: 'community.updated',
    id: post.communityId,
    to: [...participantIds, ...consultantIds],
  });
}

export function createReply(ctx: Context, actor: Actor, { id: postId, text }: { id: string; text: string }) {
  return transaction(ctx, async (ctx) => {
    const { byConsultant, ...post } = found(
      await ctx.db
        .select({ ...getTableColumns(posts), byConsultant: consultsFor(actor, posts.communityId) })
        .from(posts)
        .where(and(eq(posts.id, postId), maySeePost(actor)))
        .for('no key update'),
    );
    const { id } = one(
      await ctx.db
        .insert(replies)
        .values({ postId, authorId: actor.memberId, text, byConsultant, createdAt: ctx.clock.now() })
        .returning({ id: replies.id }),
    );

    const isAnswer = byConsultant && post.kind === 'advice' && post.authorId !== actor.memberId;
    if (isAnswer && !post.answeredBy)
      await ctx.db.update(posts).set({ answeredBy: actor.memberId }).where(eq(posts.id, postId));
    await tellReaders(ctx, actor, post);
    return id;
  });
}
