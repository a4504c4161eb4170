import { verify } from '@node-rs/argon2';
import { authErrors, founder, type authApi } from '@pabal/contract/auth';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { Context } from '../core/context';
import { createOnce } from '../core/http/idempotency';
import type { Http } from '../core/http/route';
import { parseInput } from '../core/parse-input';
import { rateLimit } from '../core/rate-limit';
import { refuseUnless } from '../core/refusal';
import { addMember } from '../orgs/members';
import { createOrg } from '../orgs/organizations';
import { withCode } from './codes';
import { setPassword } from './passwords';
import { continueSignIn, startSignIn } from './sign-ins';
import type { Visitor } from './visitor';

type SignUp = ParsedInputOf<typeof authApi.createOrg>;

// Each organization brings its own allowance of storage and mail.
const foundings = rateLimit({ name: 'found-org', points: 20, seconds: 24 * 3600 });

async function foundOrg(
  ctx: Context,
  { userId, email, name }: { userId: string; email: string; name: string },
  { orgName, bizNumber, kind }: SignUp,
) {
  await foundings.spend(ctx, userId);
  const org = await createOrg(ctx, { name: orgName, bizNumber, kind });
  const admin = await addMember(ctx, { orgId: org.id, userId, email, name, role: 'admin' });
  return admin.id;
}

export async function signUp(ctx: Context, visitor: Visitor, input: SignUp, { req }: Http) {
  const { actor } = visitor;
  if (actor) {
    const memberId = await createOnce(ctx, actor, req, (ctx) => foundOrg(ctx, actor, input));
    return continueSignIn(ctx, actor, actor.userId, memberId);
  }

  const { password, ...person } = parseInput(founder, input);
  return withCode(ctx, visitor, person, async (ctx, user) => {
    if (user.passwordHash) refuseUnless(await verify(user.passwordHash, password), authErrors.accountExists);
    else await setPassword(ctx, user.id, password);
    return startSignIn(ctx, user.id, await foundOrg(ctx, { ...person, userId: user.id }, input));
  });
}
