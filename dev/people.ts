import { findActor } from '@pabal/backend/auth/find-actor';
import { startSignIn } from '@pabal/backend/auth/sign-ins';
import type { Actor, Staff } from '@pabal/backend/core/actor';
import type { Context } from '@pabal/backend/core/context';
import { addMember } from '@pabal/backend/orgs/members';
import { ensureUser } from '@pabal/backend/orgs/users';
import type { Language } from '@pabal/contract/core/language';

interface Someone {
  email: string;
  name: string;
  language: Language;
}

/** Signs a member in without a password, for demo data, tests and benchmarks. */
export async function signInAs<Who extends Actor = Actor>(ctx: Context, userId: string, memberId: string) {
  const session = await startSignIn(ctx, userId, memberId);
  return { session, actor: (await findActor(ctx, { signInId: session.signInId, memberId })) as Who };
}

export async function hire(
  ctx: Context,
  { language, ...details }: Someone & Parameters<typeof addMember>[1],
) {
  const user = await ensureUser(ctx, { ...details, language });
  const member = await addMember(ctx, { ...details, userId: user.id });
  return signInAs<Staff>(ctx, user.id, member.id);
}

/** Someone who has no company. */
export async function enrolOutsider(ctx: Context, someone: Someone) {
  const user = await ensureUser(ctx, someone);
  return signInAs(ctx, user.id, user.externalMemberId);
}
