import type { Language } from '@pabal/contract/core/language';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { members, orgs, users } from './tables';

declare module '../core/context' {
  interface Links {
    /** Whether anything has been addressed to a member who has no company. */
    holdsAnything: (ctx: Context, outsider: Actor) => Promise<boolean>;
  }
}

/** The user's companies, oldest first, and then their member outside any company. */
export const allMemberships = (ctx: Context, actor: Actor) =>
  ctx.db
    .select({ id: members.id, role: members.role, orgName: orgs.name })
    .from(members)
    .leftJoin(orgs, eq(orgs.id, members.orgId))
    .where(and(eq(members.userId, actor.userId), eq(members.status, 'active')))
    .orderBy(isNull(members.orgId), members.createdAt);

/** Leaves out an external member that holds nothing, unless it is the only one. */
export async function listMemberships(ctx: Context, actor: Actor) {
  const all = await allMemberships(ctx, actor);
  const outsider: Actor = {
    ...actor,
    memberId: one(all.slice(-1)).id,
    // What waits at the address is open to each of the user's members, so none of them holds it yet.
    email: '',
    role: 'external',
    orgId: null,
    orgName: null,
    deptIds: [],
    handlesDocuments: false,
  };
  const showsExternal = all.length === 1 || (await ctx.links.holdsAnything(ctx, outsider));
  return { items: showsExternal ? all : all.slice(0, -1) };
}

export const updateProfile = (ctx: Context, actor: Actor, profile: { name: string; phone?: string }) =>
  transaction(ctx, async (ctx) => {
    const id = actor.memberId;
    await publish(ctx, { event: 'member.updated', id, to: [actor.orgId ?? id] });
    return one(await ctx.db.update(members).set(profile).where(eq(members.id, id)).returning());
  });

export async function setLanguage(ctx: Context, actor: Actor, { language }: { language: Language }) {
  await ctx.db
    .update(users)
    .set({ language })
    .where(and(eq(users.id, actor.userId), ne(users.language, language)));
}
