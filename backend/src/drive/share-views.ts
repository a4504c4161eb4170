import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import type { driveApi } from '@pabal/contract/drive';
import { isOpenState } from '@pabal/contract/drive/shares';
import { linkPath } from '@pabal/contract/links';
import { and, eq, ilike, isNull, or, sql, type SQLWrapper } from 'drizzle-orm';
import { allowed, type Actor } from '../core/actor';
import type { Context, Db } from '../core/context';
import { containing } from '../core/db/columns';
import { prepared } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { found, refuseUnless } from '../core/refusal';
import { mails } from '../core/tables';
import { personOf } from '../orgs/people';
import { members, orgs } from '../orgs/tables';
import { findAccess, openAsHost, topFolder } from './access';
import { addressedTo, anyActor, hasNewsFor, hostedBy, lastFileAt, shareState } from './policy';
import { items, roots, shares } from './tables';

/** On `shares`. Someone who has given no name goes by their whole address, as in the log. */
export const partnerName = sql<string>`coalesce(
  (select coalesce(employer.name, nullif(person.name, split_part(${sql`${shares.partnerEmail}`}, '@', 1)))
   from ${members} person left join ${orgs} employer on employer.id = person.org_id
   where person.id = ${sql`${shares.partnerMemberId}`}),
  ${shares.partnerEmail})`;

/** On `items`: the name of the one partner who sees it. */
export const privateTo = sql<string | null>`(${sql`
  select ${partnerName} from ${shares}
  where ${shares.id} = ${items.shareId} and ${shares.folderId} = ${items.rootId}`})`;

/** On `shares`. A file that the host has moved elsewhere still counts, and a withdrawn one does not. */
export const hasUploaded = sql<boolean>`((
  select true from ${items}
  where ${items.authorShareId} = ${shares.id} and ${items.kind} = 'file' and ${items.trashedAt} is null
  limit 1) is not null)`;

export const termsAt = (now: Date | SQLWrapper) => ({
  id: shares.id,
  folderId: shares.folderId,
  folderName: topFolder.name,
  hostName: orgs.name,
  timeZone: orgs.timeZone,
  note: shares.note,
  partnerEmail: shares.partnerEmail,
  partnerMemberId: shares.partnerMemberId,
  partnerName,
  canUpload: shares.canUpload,
  expiresOn: shares.expiresOn,
  expiresAt: shares.expiresAt,
  moreTimeAskedAt: shares.moreTimeAskedAt,
  state: shareState(now),
});

export const selectViews = (db: Db, viewer: Actor | typeof anyActor, now: Date | SQLWrapper) =>
  db
    .select({
      ...termsAt(now),
      invitedBy: personOf(shares.invitedBy),
      mailRefused: sql<boolean>`coalesce(
        (select ${mails.state} = 'refused' from ${mails} where ${mails.id} = ${shares.mailId}), false)`,
      hasUploaded,
      hasNews: sql<boolean>`${shareState(now)} = 'active' and ${hasNewsFor(shares.partnerMemberId, shares.id)}`,
      lastActivityAt: sql`greatest(${lastFileAt(shares.id)}, ${shares.createdAt})`.mapWith(shares.createdAt),
      createdAt: shares.createdAt,
      isHost: hostedBy(viewer),
    })
    .from(shares)
    .innerJoin(roots, eq(roots.id, shares.folderId))
    .innerJoin(topFolder, eq(topFolder.id, roots.id))
    .innerJoin(orgs, eq(orgs.id, roots.orgId));

export const linkOf = (ctx: Context, shareId: string) => ctx.publicUrl + linkPath('share', shareId);

export function presentShare(ctx: Context, row: Awaited<ReturnType<typeof selectViews>>[number]) {
  const { state } = row;
  const isHost = row.isHost === true;
  return Object.assign(row, {
    link: linkOf(ctx, row.id),
    lastActivityAt: isHost || state === 'active' ? row.lastActivityAt : row.createdAt,
    actions: allowed({
      change: isHost && state !== 'revoked',
      resend: isHost && isOpenState(state),
      revoke: isHost && state !== 'revoked',
      askForTime: !isHost && state === 'expired' && !row.moreTimeAskedAt,
    }),
  });
}

const viewQuery = prepared((db) =>
  selectViews(db, anyActor, sql.placeholder('now'))
    .where(and(eq(shares.id, sql.placeholder('id')), or(hostedBy(anyActor), addressedTo(anyActor))))
    .prepare('drive_share'),
);

export const readShare = async (ctx: Context, actor: Actor, { id }: { id: string }) =>
  presentShare(ctx, found(await viewQuery(ctx.db).execute({ ...actor, id, now: ctx.clock.now() })));

export async function readOwnShare(ctx: Context, actor: Actor, { id }: { id: string }) {
  const { share } = await findAccess(ctx, actor, id);
  refuseUnless(share, errors.notFound);
  return readShare(ctx, actor, share);
}

type ListInput = ParsedInputOf<typeof driveApi.shares>;

async function scopeOf(ctx: Context, actor: Actor, { folderId, box }: ListInput) {
  if (folderId) return eq(shares.folderId, (await openAsHost(ctx, actor, folderId, 'folder')).root.id);
  if (box === 'received') return addressedTo(actor);
  refuseUnless(actor.role === 'admin' && actor.orgId);
  return eq(shares.orgId, actor.orgId);
}

export async function listShares(ctx: Context, actor: Actor, input: ListInput) {
  const { folderId, state, q } = input;
  const page = keyset(input, folderId ? 'asc' : 'desc', [shares.createdAt, shares.id]);
  const searched = [topFolder.name, orgs.name, shares.partnerEmail, partnerName];
  const where = and(
    await scopeOf(ctx, actor, input),
    isNull(topFolder.trashedAt),
    state && eq(shareState(ctx.clock.now()), state),
    q ? or(...searched.map((text) => ilike(text, containing(q)))) : undefined,
    page.where,
  );
  const rows = await selectViews(ctx.db, actor, ctx.clock.now())
    .where(where)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(
    rows.map((row) => presentShare(ctx, row)),
    (row) => [row.createdAt, row.id],
  );
}
