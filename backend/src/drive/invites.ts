import { randomUUID } from 'node:crypto';
import { endOfDay } from '@pabal/contract/core/days';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { Language } from '@pabal/contract/core/language';
import type { driveApi } from '@pabal/contract/drive';
import { driveErrors } from '@pabal/contract/drive/errors';
import { MAX_INVITES_PER_DAY } from '@pabal/contract/drive/limits';
import { isOpenState } from '@pabal/contract/drive/shares';
import { and, eq, sql } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, prepared, transaction } from '../core/db/database';
import { queueMail } from '../core/mail/queue';
import { rateLimit } from '../core/rate-limit';
import { fieldRefusal, refuseUnless } from '../core/refusal';
import { members, users } from '../orgs/tables';
import { isSharedFolder, openAsHost } from './access';
import { inviteLetter } from './letters';
import { record, type Entry } from './log';
import { shareState } from './policy';
import type { Parties } from './parties';
import { changingShare } from './shares';
import { shares } from './tables';
import { tellPartner } from './tell';

const invitesPerDay = rateLimit({
  name: 'share-invites',
  points: MAX_INVITES_PER_DAY,
  seconds: 24 * 60 * 60,
  error: driveErrors.tooManyInvites,
});

const given = sql.placeholder;

/** What is known of each address: its share of this folder, its language and its members. */
const addressees = prepared((db) =>
  db
    .select({
      partnerEmail: sql<string>`address`,
      earlierId: shares.id,
      earlierState: shareState(given('now')),
      language: sql<Language | null>`(select ${users.language} from ${users} where ${users.email} = address)`,
      partnerIds: sql<string[]>`array(
        select ${members.id} from ${users} join ${members} on ${members.userId} = ${users.id}
        where ${users.email} = address and ${members.status} = 'active')`,
    })
    .from(sql`unnest(${given('emails')}::text[]) address`)
    .leftJoin(shares, and(eq(shares.folderId, given('folderId')), sql`${shares.partnerEmail} = address`))
    .prepare('drive_addressees'),
);

// An ended share opens again under its old id, so that the partner finds their own files. Whoever accepts it binds anew.
const openShare = prepared((db) => {
  const terms = {
    canUpload: sql`${given('canUpload')}`,
    expiresOn: sql`${given('expiresOn')}`,
    expiresAt: sql`${given('expiresAt')}`,
    note: sql`${given('note')}`,
    invitedBy: sql`${given('invitedBy')}`,
    mailId: sql`${given('mailId')}`,
  };
  return db
    .insert(shares)
    .values({
      ...terms,
      id: given('id'),
      folderId: given('folderId'),
      orgId: given('orgId'),
      partnerEmail: given('partnerEmail'),
      createdAt: sql`${given('now')}`,
    })
    .onConflictDoUpdate({
      target: [shares.folderId, shares.partnerEmail],
      set: { ...terms, partnerMemberId: null, revokedAt: null, remindedAt: null, moreTimeAskedAt: null },
      setWhere: sql`${shares.id} = excluded.id`,
    })
    .returning({ id: shares.id })
    .prepare('drive_open_share');
});

type Invite = Parameters<typeof inviteLetter>[2] & Pick<Parties, 'folderId' | 'partnerIds'>;

async function sendInvite(ctx: Context, actor: Staff, invite: Invite) {
  const { id, partnerEmail, canUpload, expiresOn } = invite;
  const letter = inviteLetter(ctx, actor, invite);
  const mailId = await queueMail(ctx, letter, {
    onRefused: { event: 'share.updated', id, to: [actor.memberId] },
  });
  await tellPartner(ctx, invite, letter.subject);
  const entry: Entry = {
    action: 'invite',
    shareId: id,
    detail: { partner: partnerEmail, canUpload, expiresOn },
  };
  return { mailId, entry };
}

const alreadyInvited = (emails: string[]) =>
  fieldRefusal('partnerEmails', driveErrors.alreadyInvited(emails));

/** Returns the shares' ids. */
export function invitePartners(ctx: Context, actor: Staff, input: ParsedInputOf<typeof driveApi.invite>) {
  const { folderId, canUpload, note, expiresOn = null } = input;
  return transaction(ctx, async (ctx) => {
    const access = await openAsHost(ctx, actor, folderId, 'folder');
    refuseUnless(isSharedFolder(access), driveErrors.topLevelOnly);
    const { name: folderName, orgId, orgName: hostName, timeZone } = access.root;
    const now = ctx.clock.now();

    const people = await addressees(ctx.db).execute({
      folderId,
      emails: [...new Set(input.partnerEmails)],
      now,
    });
    const repeats = people.filter((person) => person.earlierId && isOpenState(person.earlierState));
    if (repeats.length > 0) throw alreadyInvited(repeats.map((person) => person.partnerEmail));

    const terms = { folderId, folderName, hostName, timeZone, canUpload, note, expiresOn };
    const stored = {
      orgId,
      invitedBy: actor.memberId,
      expiresAt: expiresOn && endOfDay(expiresOn, timeZone),
      now,
    };
    const invites = people.map(({ earlierId, language, ...person }) => ({
      ...terms,
      ...person,
      id: earlierId ?? randomUUID(),
      language: language ?? actor.language,
    }));

    const entries: Entry[] = [];
    for (const invite of invites) {
      const { mailId, entry } = await sendInvite(ctx, actor, invite);
      const [opened] = await openShare(ctx.db).execute({ ...invite, ...stored, mailId });
      // A colleague invited the same address a moment ago.
      if (!opened) throw alreadyInvited([invite.partnerEmail]);
      entries.push(entry);
    }
    await record(ctx, actor, folderId, entries);
    await invitesPerDay.spend(ctx, orgId, invites.length);
    return invites.map(({ id }) => id);
  });
}

export const createShare = async (
  ctx: Context,
  actor: Staff,
  { partnerEmail, ...terms }: ParsedInputOf<typeof driveApi.createShare>,
) => one(await invitePartners(ctx, actor, { ...terms, partnerEmails: [partnerEmail] }));

export const resendInvite = (ctx: Context, actor: Staff, { id }: { id: string }) =>
  changingShare(ctx, actor, id, 'resend', async (ctx, share) => {
    const { mailId, entry } = await sendInvite(ctx, actor, share);
    await ctx.db.update(shares).set({ mailId }).where(eq(shares.id, id));
    await invitesPerDay.spend(ctx, actor.orgId);
    return [entry];
  });
