import { authApi } from '@pabal/contract/auth';
import { linksApi } from '@pabal/contract/links';
import { orgsApi } from '@pabal/contract/orgs';
import { sessionsApi } from '@pabal/contract/sessions';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { creatingRoute } from '../core/http/idempotency';
import { route, type Feature, type Http } from '../core/http/route';
import { readMember } from '../orgs/member-admin';
import { mailCode } from './codes';
import { acceptInvite, cancelInvite, inviteMember, readInvite, resendInvite } from './invites';
import { pruneSignIns } from './jobs';
import { logInByLink, mailLinkCode, readLink } from './links';
import { logIn } from './login';
import { changePassword, readPasswordState, resetPassword } from './passwords';
import { clearRefreshCookie, deliverSession, readRefreshCookie } from './refresh-cookie';
import { readIdentity, refreshSignIn, signOut, type startSignIn } from './sign-ins';
import { signUp } from './sign-up';
import { visitorOf, type Visitor } from './visitor';

/** Answers a way of signing in, with the refresh token where the caller asked for it. */
const signingIn =
  <Input>(
    signIn: (ctx: Context, visitor: Visitor, input: Input, http: Http) => ReturnType<typeof startSignIn>,
  ) =>
  async (ctx: Context, actor: Actor | undefined, input: Input & { useCookie: boolean }, http: Http) =>
    deliverSession(ctx, http, await signIn(ctx, visitorOf(actor, http), input, http), input.useCookie);

export const authFeature: Feature = {
  routes: [
    route(authApi.requestCode, (ctx, actor, input, http) => mailCode(ctx, visitorOf(actor, http), input)),
    route(authApi.login, signingIn(logIn)),
    route(authApi.createOrg, signingIn(signUp)),
    route(authApi.resetPassword, signingIn(resetPassword)),
    route(authApi.passwordState, readPasswordState),
    route(authApi.changePassword, changePassword),

    creatingRoute(orgsApi.invite, inviteMember, readMember),
    route(orgsApi.resendInvite, resendInvite),
    route(orgsApi.cancelInvite, cancelInvite),
    route(authApi.readInvite, (ctx, _actor, { code }) => readInvite(ctx, code)),
    route(authApi.acceptInvite, signingIn(acceptInvite)),

    route(linksApi.read, readLink),
    route(linksApi.requestCode, (ctx, actor, link, http) => mailLinkCode(ctx, visitorOf(actor, http), link)),
    route(linksApi.login, signingIn(logInByLink)),

    route(sessionsApi.refresh, async (ctx, _actor, { refreshToken, memberId }, http) => {
      const session = await refreshSignIn(ctx, refreshToken ?? readRefreshCookie(http), memberId);
      return deliverSession(ctx, http, session, !refreshToken);
    }),
    route(sessionsApi.logout, async (ctx, _actor, { refreshToken }, http) => {
      await signOut(ctx, refreshToken ?? readRefreshCookie(http));
      clearRefreshCookie(ctx, http);
    }),
    route(sessionsApi.me, (ctx, actor) => readIdentity(ctx, actor.userId, actor.memberId)),
  ],
  jobs: [pruneSignIns],
};
