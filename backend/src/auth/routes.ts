import { sessionsApi } from '@pabal/contract/sessions';
import { route, type Feature } from '../core/http/route';
import { clearRefreshCookie, deliverSession, readRefreshCookie } from './refresh-cookie';
import { readIdentity, refreshSignIn, signOut } from './sign-ins';

export const authFeature: Feature = {
  routes: [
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
};
