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
import { one, prepared, transaction, violates } from '../core/db/database';
import { together } from '../core/db/together';
import { queueMail } from '../core/mail/queue';
import { rateLimit } from '../core/rate-limit';
import { fieldRefusal, refuseUnless } from '../core/refusal';
import { departments, members, users } from '../orgs/tables';
import { isSharedFolder, openAsHost } from './access';
import { inviteLetter } from './letters';
import { lockForAdding } from './locks';
import { aboutShare, record } from './log';
import { isActiveHost, remindedAtFor, shareState } from './policy';
import type { Parties } from './parties';
import { changingShare } from './shares';
import { ONE_SHARE_RULE, roots, shares } from './tables';
import { tellPartner } from './tell';

const invitesPerDay = rateLimit({
  name: 'share-invites',
  points: MAX_INVITES_PER_DAY,
  seconds: 24 * 60 * 60,
  error: driveErrors.tooManyInvites,
});

const given = sql.placeholder;

/** What is known of an address: its share of this folder, its language and its members. */
const addressee = prepared((db) =>
  db
    .select({
      partnerEmail: sql<string>`address`,
      earlierId: shares.id,
      earlierState: shareState(given('now')),
      language: sql<Language | null>`(select ${users.language} from ${users} where ${users.email} = address)`,
      partnerIds: sql<string[]>`array(
        select ${members.id} from ${users} join ${members} on ${members.userId} = ${users.id}
        where ${users.email} = address and ${members.status} = 'active')`,
      isHost: sql<boolean>`exists (
        select from ${users} join ${members} on ${members.userId} = ${users.id}
          left join ${departments} on ${departments.id} = ${members.deptId}
          join ${roots} on ${roots.id} = ${given('folderId')}
        where ${users.email} = address and ${isActiveHost})`,
    })
    .from(sql`(select ${given('email')}::text as address) invited`)
    .leftJoin(shares, and(eq(shares.folderId, given('folderId')), sql`${shares.partnerEmail} = address`))
    .prepare('drive_addressee'),
);

// An ended share opens again under its old id, so that the partner finds their own files. Whoever accepts it binds anew.
const openShare = prepared((db) => {
  const terms = {
    canUpload: sql`${given('canUpload')}`,
    expiresOn: sql`${given('expiresOn')}`,
    expiresAt: sql`${given('expiresAt')}`,
    remindedAt: sql`${given('remindedAt')}`,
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
      target: shares.id,
      set: { ...terms, partnerMemberId: null, revokedAt: null, moreTimeAskedAt: null },
    })
    .prepare('drive_open_share');
});

type Invite = Parameters<typeof inviteLetter>[2] & Pick<Parties, 'folderId' | 'partnerIds'>;

/** Returns the mail's id. */
async function sendInvite(ctx: Context, actor: Staff, invite: Invite) {
  const letter = inviteLetter(ctx, actor, invite);
  const [mailId] = await together([
    queueMail(ctx, letter, { onRefused: { event: 'share.updated', id: invite.id, to: [actor.memberId] } }),
    tellPartner(ctx, invite, letter.subject),
  ]);
  return mailId;
}

const inviteEntry = (invite: Invite) =>
  aboutShare(invite, 'invite', { canUpload: invite.canUpload, expiresOn: invite.expiresOn });

const alreadyInvited = (emails: string[]) =>
  fieldRefusal('partnerEmails', driveErrors.alreadyInvited(emails));

/** For when a colleague invited the same address a moment ago. */
const refuseSecondShare = (email: string) => (error: unknown) => {
  throw violates(error, ONE_SHARE_RULE) ? alreadyInvited([email]) : error;
};

/** Returns the shares' ids. */
export function invitePartners(ctx: Context, actor: Staff, input: ParsedInputOf<typeof driveApi.invite>) {
  const { folderId, canUpload, note, expiresOn = null } = input;
  // In one order, so that two batches with the same addresses cannot deadlock.
  const emails = [...new Set(input.partnerEmails)].sort();
  return transaction(ctx, async (ctx) => {
    const now = ctx.clock.now();
    const [, access, ...people] = await together([
      lockForAdding(ctx, folderId, emails.join()),
      openAsHost(ctx, actor, folderId, 'folder'),
      ...emails.map((email) => addressee(ctx.db).execute({ folderId, email, now }).then(one)),
    ]);
    refuseUnless(isSharedFolder(access), driveErrors.topLevelOnly);
    const { name: folderName, orgId, orgName: hostName, timeZone } = access.root;
    // A host cannot accept, so their share would count as a silent bidder for ever.
    const hosts = people.filter((person) => person.isHost).map((person) => person.partnerEmail);
    if (hosts.length > 0) throw fieldRefusal('partnerEmails', driveErrors.alreadyHost(hosts));
    const repeats = people.filter((person) => person.earlierId && isOpenState(person.earlierState));
    if (repeats.length > 0) throw alreadyInvited(repeats.map((person) => person.partnerEmail));

    const terms = { folderId, folderName, hostName, timeZone, canUpload, note, expiresOn };
    const stored = {
      orgId,
      invitedBy: actor.memberId,
      expiresAt: expiresOn && endOfDay(expiresOn, timeZone),
      remindedAt: remindedAtFor(expiresOn, timeZone, now),
      now,
    };
    const invites = people.map(({ earlierId, language, ...person }) => ({
      ...terms,
      ...person,
      id: earlierId ?? randomUUID(),
      language: language ?? actor.language,
    }));

    const sent = [];
    for (const invite of invites)
      sent.push({ ...invite, ...stored, mailId: await sendInvite(ctx, actor, invite) });
    await together([
      ...sent.map((share) => openShare(ctx.db).execute(share).catch(refuseSecondShare(share.partnerEmail))),
      record(ctx, actor, folderId, invites.map(inviteEntry)),
      invitesPerDay.spend(ctx, orgId, invites.length),
    ]);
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
    const mailId = await sendInvite(ctx, actor, share);
    await ctx.db.update(shares).set({ mailId }).where(eq(shares.id, id));
    await invitesPerDay.spend(ctx, actor.orgId);
    return [inviteEntry(share)];
  });
