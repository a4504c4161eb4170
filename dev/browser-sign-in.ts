import { REFRESH_COOKIE } from '@pabal/backend/auth/refresh-cookie';
import type { startSignIn } from '@pabal/backend/auth/sign-ins';
import type { BrowserContext } from '@playwright/test';

/** Leaves a browser as the sign-in screen would. */
export function signInBrowser(
  context: BrowserContext,
  origin: string,
  { refreshToken, member, org }: Awaited<ReturnType<typeof startSignIn>>,
) {
  return context.setStorageState({
    cookies: [
      {
        name: REFRESH_COOKIE,
        value: refreshToken,
        domain: new URL(origin).hostname,
        path: '/api/auth',
        expires: -1,
        httpOnly: true,
        secure: false,
        sameSite: 'Strict',
      },
    ],
    origins: [{ origin, localStorage: [{ name: 'pabal:identity', value: JSON.stringify({ member, org }) }] }],
  });
}
