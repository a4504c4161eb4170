import type { CookieOptions } from 'express';
import type { Context } from '../core/context';
import type { Http } from '../core/http/route';
import { IDLE_LIMIT_MS } from './sign-ins';

export const REFRESH_COOKIE = 'pabal_refresh';

const cookieOptions = (ctx: Context): CookieOptions => ({
  httpOnly: true,
  sameSite: 'strict',
  secure: ctx.publicUrl.startsWith('https:'),
  path: '/api/auth',
});

export function readRefreshCookie({ req }: Http) {
  const value = (req.cookies as Record<string, unknown>)[REFRESH_COOKIE];
  return typeof value === 'string' ? value : '';
}

export const clearRefreshCookie = (ctx: Context, { res }: Http) =>
  void res.clearCookie(REFRESH_COOKIE, cookieOptions(ctx));

/** Gives a browser its refresh token where script cannot read it, and anyone else in the answer. */
export function deliverSession<Session extends { refreshToken: string }>(
  ctx: Context,
  { res }: Http,
  session: Session,
  useCookie: boolean,
) {
  if (!useCookie) return session;
  res.cookie(REFRESH_COOKIE, session.refreshToken, { ...cookieOptions(ctx), maxAge: IDLE_LIMIT_MS });
  return { ...session, refreshToken: undefined };
}
