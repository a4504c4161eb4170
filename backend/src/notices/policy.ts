import { and, eq, ne, sql, type SQLWrapper } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { found } from '../core/refusal';
import { isActiveIn } from '../orgs/people';
import { members } from '../orgs/tables';
import { notices } from './tables';

export const maySeeNotice = ({ orgId }: { orgId: Actor['orgId'] | SQLWrapper }) =>
  sql`${notices.orgId} = ${orgId}`;

/** The members whom a notice is for. */
export const isAddressedBy = ({ orgId, authorId }: { orgId: string; authorId: string }) =>
  and(isActiveIn(orgId), ne(members.id, authorId));

/** On `notices`. A newcomer is asked to read the pinned ones, and not years of others. */
export const asksToBeRead = (memberSince: SQLWrapper) =>
  sql`(${notices.pinned} or ${notices.createdAt} >= ${memberSince})`;

const selectNotice = (ctx: Context, actor: Actor, id: string) =>
  ctx.db
    .select({ id: notices.id, orgId: notices.orgId, authorId: notices.authorId })
    .from(notices)
    .where(and(eq(notices.id, id), maySeeNotice(actor)));

export const requireNotice = async (ctx: Context, actor: Actor, id: string) =>
  found(await selectNotice(ctx, actor, id));

/** Makes a deletion and a new receipt take turns. */
export const lockNotice = async (ctx: Context, actor: Actor, id: string, strength: 'update' | 'key share') =>
  found(await selectNotice(ctx, actor, id).for(strength));
