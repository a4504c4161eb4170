import { randomBytes } from 'node:crypto';
import { authErrors, INVITES_PER_DAY, newLogin, type authApi } from '@pabal/contract/auth';
import type { InputOf } from '@pabal/contract/core/endpoint';
import { INVITE_DAYS, type orgsApi } from '@pabal/contract/orgs';
import { and, eq, gt } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { transaction, violates } from '../core/db/database';
import { queueMail } from '../core/mail/queue';
import { parseInput } from '../core/parse-input';
import { rateLimit } from '../core/rate-limit';
import { publish } from '../core/realtime/publish';
import { fieldRefusal, refuseUnless } from '../core/refusal';
import { readMember } from '../orgs/member-admin';
import { addMember, lockOrg, staffChanged } from '../orgs/members';
import { languagesOf, requireDepartments } from '../orgs/people';
import { memberInvites, members, orgs, users } from '../orgs/tables';
import { ensureUser } from '../orgs/users';
import { inviteLetter } from './letters';
import { setPassword } from './passwords';
import { continueSignIn } from './sign-ins';
import type { Visitor } from './visitor';

const DAY_SECONDS = 24 * 3600;

const dailyInvites = rateLimit({
  name: 'member-invite',
  points: INVITES_PER_DAY,
  seconds: DAY_SECONDS,
  error: authErrors.tooManyInvites,
});

async function mailInvite(ctx: Context, actor: Staff, { id, email }: { id: string; email: string }) {
  await dailyInvites.spend(ctx, actor.orgId);
  // Hex, so that a double click selects all of it and no mail program trims its end off the link.
  const code = randomBytes(20).toString('hex');
  const languageOf = await languagesOf(ctx, [email], actor.language);
  const letter = { to: email, language: languageOf(email), ...inviteLetter(actor, ctx.publicUrl, code) };
  const changed = staffChanged(actor.orgId, id);
  const invite = {
    hash: ctx.tokens.hash(code),
    mailId: await queueMail(ctx, letter, { holdsCode: true, onRefused: changed }),
    expiresAt: new Date(ctx.clock.now().getTime() + INVITE_DAYS * DAY_SECONDS * 1000),
  };
  await ctx.db
    .insert(memberInvites)
    .values({ memberId: id, ...invite })
    .onConflictDoUpdate({ target: memberInvites.memberId, set: invite });
  await publish(ctx, changed);
}

export const inviteMember = (ctx: Context, actor: Staff, invitee: InputOf<typeof orgsApi.invite>) =>
  transaction(ctx, async (ctx) => {
    await lockOrg(ctx, actor.orgId);
    if (invitee.deptId) await requireDepartments(ctx, actor, [invitee.deptId]);
    const member = await addMember(ctx, { ...invitee, orgId: actor.orgId }).catch((error: unknown) => {
      throw violates(error, 'members_one_per_address')
        ? fieldRefusal('email', authErrors.alreadyMember)
        : error;
    });
    await mailInvite(ctx, actor, member);
    return member.id;
  });

async function lockInvited(ctx: Context, actor: Staff, id: string) {
  await lockOrg(ctx, actor.orgId);
  const member = await readMember(ctx, actor, { id });
  refuseUnless(member.status === 'invited', authErrors.notInvited);
  return member;
}

async function closeInvite(
  ctx: Context,
  { id, orgId }: { id: string; orgId: string },
  outcome: { status: 'removed' } | { status: 'active'; userId: string },
) {
  await ctx.db.delete(memberInvites).where(eq(memberInvites.memberId, id));
  await ctx.db.update(members).set(outcome).where(eq(members.id, id));
  await publish(ctx, staffChanged(orgId, id));
}

export const resendInvite = (ctx: Context, actor: Staff, { id }: { id: string }) =>
  transaction(ctx, async (ctx) => {
    await mailInvite(ctx, actor, await lockInvited(ctx, actor, id));
    return readMember(ctx, actor, { id });
  });

export const cancelInvite = (ctx: Context, actor: Staff, { id }: { id: string }) =>
  transaction(ctx, async (ctx) => {
    await lockInvited(ctx, actor, id);
    await closeInvite(ctx, { id, orgId: actor.orgId }, { status: 'removed' });
  });

export async function readInvite(ctx: Context, code: string) {
  const [row] = await ctx.db
    .select({
      id: members.id,
      name: members.name,
      email: members.email,
      orgId: orgs.id,
      orgName: orgs.name,
      passwordHash: users.passwordHash,
    })
    .from(memberInvites)
    .innerJoin(members, and(eq(members.id, memberInvites.memberId), eq(members.status, 'invited')))
    .innerJoin(orgs, eq(orgs.id, members.orgId))
    .leftJoin(users, eq(users.email, members.email))
    .where(and(eq(memberInvites.hash, ctx.tokens.hash(code)), gt(memberInvites.expiresAt, ctx.clock.now())));
  refuseUnless(row, authErrors.badInvite);
  const { passwordHash, ...invite } = row;
  return { ...invite, hasPassword: passwordHash !== null };
}

export const acceptInvite = (
  ctx: Context,
  { actor, language }: Visitor,
  { code, password }: InputOf<typeof authApi.acceptInvite>,
) =>
  transaction(ctx, async (ctx) => {
    // The second read is under the lock, and sees a cancel or a resend that came first.
    await lockOrg(ctx, (await readInvite(ctx, code)).orgId);
    const { email, name, hasPassword, ...member } = await readInvite(ctx, code);
    refuseUnless(actor ? actor.email === email : !hasPassword, authErrors.signInToAccept);

    const user = await ensureUser(ctx, { email, name, language });
    if (!hasPassword) await setPassword(ctx, user.id, parseInput(newLogin, { email, password }).password);
    await closeInvite(ctx, member, { status: 'active', userId: user.id });
    return continueSignIn(ctx, actor, user.id, member.id);
  });
