import { dayOf, endOfDay } from '@pabal/contract/core/days';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import type { driveApi } from '@pabal/contract/drive';
import { driveErrors } from '@pabal/contract/drive/errors';
import { and, desc, eq, isNull, or, type SQL } from 'drizzle-orm';
import type { Actor, Staff } from '../core/actor';
import type { Context } from '../core/context';
import { refuseUnless } from '../core/refusal';
import { members } from '../orgs/tables';
import { openAsHost, refuseIfEnded } from './access';
import { newDeadlineLetter } from './letters';
import { changingDrive } from './locks';
import { aboutShare, record, type Entry } from './log';
import { isOpenAt, remindedAtFor } from './policy';
import { findParties, partiesTo, type Parties } from './parties';
import { readShare } from './share-views';
import { activity, items, shares } from './tables';
import { tellHost, tellPartner, writeToPartner } from './tell';

/** Changes a share, and returns the rows to log. */
type Change = (ctx: Context, share: Parties) => Promise<Entry[]>;

const update = (ctx: Context, { id }: Parties, values: Partial<typeof shares.$inferInsert>) =>
  ctx.db.update(shares).set(values).where(eq(shares.id, id));

async function applyChange(ctx: Context, actor: Actor, id: string, change: Change) {
  const { folderId } = await readShare(ctx, actor, { id });
  return changingDrive(ctx, folderId, async (ctx) => {
    const entries = await change(ctx, await partiesTo(ctx, id));
    if (entries.length > 0) await record(ctx, actor, folderId, entries);
    return readShare(ctx, actor, { id });
  });
}

/** Runs one of the host's actions on a share, and answers with the share as it then is. */
export const changingShare = (
  ctx: Context,
  actor: Staff,
  id: string,
  action: 'change' | 'resend' | 'revoke',
  change: Change,
) =>
  applyChange(ctx, actor, id, async (ctx, share) => {
    await openAsHost(ctx, actor, share.folderId, 'folder');
    const { actions } = await readShare(ctx, actor, { id });
    refuseUnless(actions.includes(action), driveErrors.shareEnded);
    return change(ctx, share);
  });

async function setRights(ctx: Context, share: Parties, canUpload: boolean) {
  if (canUpload === share.canUpload) return [];
  await update(ctx, share, { canUpload });
  await tellPartner(ctx, share);
  return [aboutShare(share, 'rights', { canUpload })];
}

async function setExpiry(
  ctx: Context,
  share: Parties,
  expiresOn: string | null,
  expiresAt = expiresOn ? endOfDay(expiresOn, share.timeZone) : null,
) {
  if (expiresAt?.getTime() === share.expiresAt?.getTime()) return [];
  const remindedAt = remindedAtFor(expiresOn, share.timeZone, ctx.clock.now());
  await update(ctx, share, { expiresOn, expiresAt, remindedAt, moreTimeAskedAt: null });
  if (expiresAt && expiresAt < ctx.clock.now()) await tellPartner(ctx, share);
  else await writeToPartner(ctx, share, newDeadlineLetter(ctx, { ...share, expiresOn }));
  return [aboutShare(share, 'expiry', { expiresOn })];
}

async function revoke(ctx: Context, share: Parties) {
  await update(ctx, share, { revokedAt: ctx.clock.now(), moreTimeAskedAt: null });
  await tellPartner(ctx, share);
  return [aboutShare(share, 'revoke')];
}

export const changeShare = (
  ctx: Context,
  actor: Staff,
  { id, canUpload, expiresOn }: ParsedInputOf<typeof driveApi.changeShare>,
) =>
  changingShare(ctx, actor, id, 'change', async (ctx, share) => [
    ...(canUpload === undefined ? [] : await setRights(ctx, share, canUpload)),
    ...(expiresOn === undefined ? [] : await setExpiry(ctx, share, expiresOn)),
  ]);

export const revokeShare = (ctx: Context, actor: Staff, { id }: { id: string }) =>
  changingShare(ctx, actor, id, 'revoke', revoke);

/** Revokes shares without asking whether the actor may, and returns them. Call it in a transaction. */
export async function revokeShares(ctx: Context, actor: Actor, which: SQL) {
  const standing = await findParties(ctx, and(which, isNull(shares.revokedAt)));
  for (const share of standing) await record(ctx, actor, share.folderId, await revoke(ctx, share));
  return standing;
}

export const closeFolder = (ctx: Context, actor: Staff, { id }: { id: string }) =>
  changingDrive(ctx, id, async (ctx) => {
    const { root } = await openAsHost(ctx, actor, id, 'folder');
    const justNow = new Date(ctx.clock.now().getTime() - 1);
    const entries: Entry[] = [];
    for (const share of await findParties(ctx, and(eq(shares.folderId, root.id), isOpenAt(ctx.clock.now()))))
      entries.push(...(await setExpiry(ctx, share, dayOf(justNow, root.timeZone), justNow)));
    await record(ctx, actor, root.id, entries);
  });

/** A share that is opened again brings its private files back. They stay with the company that had them. */
async function requireSameCompany(ctx: Context, actor: Actor, { id, folderId }: Parties) {
  const [before] = await ctx.db
    .select({ orgId: members.orgId })
    .from(activity)
    .innerJoin(members, eq(members.id, activity.actorId))
    .where(and(eq(activity.rootId, folderId), eq(activity.action, 'accept'), eq(activity.shareId, id)))
    .orderBy(desc(activity.seq))
    .limit(1);
  if (!before?.orgId || before.orgId === actor.orgId) return;
  const theirs = await ctx.db.$count(items, or(eq(items.shareId, id), eq(items.authorShareId, id)));
  refuseUnless(theirs === 0, driveErrors.heldByAnotherCompany);
}

export const acceptShare = (ctx: Context, actor: Actor, { id }: { id: string }) =>
  applyChange(ctx, actor, id, async (ctx, share) => {
    refuseUnless(share.partnerEmail === actor.email, errors.notFound);
    refuseIfEnded(actor, share.state, { rootId: share.folderId, shareId: id });
    if (share.state === 'active') return [];
    await requireSameCompany(ctx, actor, share);
    await update(ctx, share, { partnerMemberId: actor.memberId });
    await tellPartner(ctx, share);
    return [aboutShare(share, 'accept')];
  });

/** A partner can ask once each time that their share expires. */
export const askForTime = (ctx: Context, actor: Actor, { id }: { id: string }) =>
  applyChange(ctx, actor, id, async (ctx, share) => {
    refuseUnless(share.partnerEmail === actor.email, errors.notFound);
    refuseUnless(share.state !== 'revoked', driveErrors.revoked);
    if (share.state !== 'expired' || share.moreTimeAskedAt) return [];
    await update(ctx, share, { moreTimeAskedAt: ctx.clock.now() });
    await tellHost(ctx, share, {
      en: `${share.partnerName} asks for more time in “${share.folderName}”`,
      ko: `${share.partnerName} 측에서 ‘${share.folderName}’ 폴더의 기한 연장을 요청했습니다`,
    });
    return [aboutShare(share, 'ask_for_time')];
  });
