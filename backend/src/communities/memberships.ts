import type { Membership } from '@pabal/contract/communities/memberships';
import type { PageInput } from '@pabal/contract/core/fields';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { allowed, type Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one, prepared, transaction } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { found, refuseUnless } from '../core/refusal';
import { lockActiveMembers } from '../orgs/people';
import { members, orgs } from '../orgs/tables';
import { announceToCommunity, inviteesOf } from './audience';
import {
  answererOf,
  isAnsweredBy,
  isHostedBy,
  maySeeMembership,
  requireCommunity,
  type Answerer,
} from './policy';
import { communities, memberships } from './tables';

const hosts = alias(orgs, 'hosts');

const selectMemberships = (ctx: Context, actor: Actor, which: SQL | undefined) =>
  ctx.db
    .select({
      id: memberships.id,
      communityId: communities.id,
      communityName: communities.name,
      hostOrgId: hosts.id,
      hostOrgName: hosts.name,
      orgId: memberships.orgId,
      name: sql<string>`coalesce(${orgs.name}, ${members.name}, ${memberships.email})`,
      state: memberships.state,
      isAdviser: memberships.isAdviser,
      createdAt: memberships.createdAt,
      isHosted: isHostedBy(actor),
      isOwn: sql<boolean>`${isAnsweredBy(answererOf(actor))} is true`,
    })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .innerJoin(hosts, eq(hosts.id, communities.hostOrgId))
    .leftJoin(orgs, eq(orgs.id, memberships.orgId))
    .leftJoin(members, eq(members.id, memberships.memberId))
    .where(and(which, maySeeMembership(actor)));

function withActions(row: Awaited<ReturnType<typeof selectMemberships>>[number]) {
  const isHost = row.orgId === row.hostOrgId;
  const isInvited = row.state === 'invited';
  const actions = allowed({
    accept: row.isOwn && isInvited,
    decline: row.isOwn && isInvited,
    leave: row.isOwn && !isInvited && !isHost,
    remove: row.isHosted && !isHost,
    setAdviser: row.isHosted && !isHost && row.orgId !== null,
  });
  return { ...row, isHost, actions };
}

async function pageOfMemberships(ctx: Context, actor: Actor, input: PageInput, which: SQL | undefined) {
  const page = keyset(input, 'asc', [memberships.createdAt, memberships.id]);
  const rows = await selectMemberships(ctx, actor, and(which, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows.map(withActions), (row) => [row.createdAt, row.id]);
}

export async function listMemberships(ctx: Context, actor: Actor, input: PageInput & { id: string }) {
  await requireCommunity(ctx, actor, input.id);
  return pageOfMemberships(ctx, actor, input, eq(memberships.communityId, input.id));
}

const waitsFor = (answerer: Answerer) => and(sql`${memberships.state} = 'invited'`, isAnsweredBy(answerer));

export const listInvitations = (ctx: Context, actor: Actor, input: PageInput) =>
  pageOfMemberships(ctx, actor, input, waitsFor(answererOf(actor)));

const anyAnswerer: Answerer = {
  adminOrgId: sql.placeholder('adminOrgId'),
  memberId: sql.placeholder('memberId'),
  email: sql.placeholder('email'),
};

const countWaiting = prepared((db) =>
  db
    .select({ count: count() })
    .from(memberships)
    .where(waitsFor(anyAnswerer))
    .prepare('count_community_invitations'),
);

export const countInvitations = async (ctx: Context, actor: Actor) =>
  one(await countWaiting(ctx.db).execute(answererOf(actor))).count;

export const readMembership = async (ctx: Context, actor: Actor, { id }: { id: string }) =>
  withActions(found(await selectMemberships(ctx, actor, eq(memberships.id, id))));

/** Locks a membership on which the actor may take one of these actions. */
async function lockFor(ctx: Context, actor: Actor, id: string, wanted: Membership['actions']) {
  const membership = withActions(
    found(await selectMemberships(ctx, actor, eq(memberships.id, id)).for('update', { of: memberships })),
  );
  refuseUnless(wanted.some((action) => membership.actions.includes(action)));
  return membership;
}

export function acceptInvitation(ctx: Context, actor: Actor, { id }: { id: string }) {
  return transaction(ctx, async (ctx) => {
    refuseUnless(await lockActiveMembers(ctx, [actor.memberId]));
    // Whoever may leave has accepted already, and a second tap changes nothing.
    const { communityId, orgId } = await lockFor(ctx, actor, id, ['accept', 'leave']);
    await ctx.db
      .update(memberships)
      .set({ state: 'active', memberId: orgId ? null : actor.memberId })
      .where(eq(memberships.id, id));
    await announceToCommunity(ctx, communityId);
    return readMembership(ctx, actor, { id });
  });
}

export function setAdviser(
  ctx: Context,
  actor: Actor,
  { id, isAdviser }: { id: string; isAdviser: boolean },
) {
  return transaction(ctx, async (ctx) => {
    const { communityId } = await lockFor(ctx, actor, id, ['setAdviser']);
    await ctx.db.update(memberships).set({ isAdviser }).where(eq(memberships.id, id));
    await announceToCommunity(ctx, communityId);
    return readMembership(ctx, actor, { id });
  });
}

export function endMembership(ctx: Context, actor: Actor, { id }: { id: string }) {
  return transaction(ctx, async (ctx) => {
    await lockFor(ctx, actor, id, ['decline', 'leave', 'remove']);
    const ended = one(await ctx.db.delete(memberships).where(eq(memberships.id, id)).returning());
    const leavers = ended.orgId ? [ended.orgId] : (await inviteesOf(ctx, ended)).map((member) => member.id);
    await announceToCommunity(ctx, ended.communityId, leavers);
  });
}

/** The host invited a leaver as that company's person, so no successor inherits the place. It can invite them again. */
export async function endPersonalMemberships(ctx: Context, memberId: string) {
  const ended = await ctx.db.delete(memberships).where(eq(memberships.memberId, memberId)).returning();
  for (const { communityId } of ended) await announceToCommunity(ctx, communityId);
}
