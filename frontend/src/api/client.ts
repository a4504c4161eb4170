import type { Endpoint, InputOf } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import type { AxiosRequestConfig } from 'axios';
import { currentLanguage } from '@/src/i18n';
import { ApiError, hasCode, hasStatus } from './api-error';
import { currentMemberId, refreshSession, signIn } from './session';
import { send } from './transport';

export interface CallOptions extends Omit<AxiosRequestConfig, 'headers'> {
  headers?: Record<string, string>;
  idempotencyKey?: string;
  /** Sends only while this member is the one signed in. Queued work names its author here. */
  as?: string;
}

export function bearerHeader(): Record<string, string> {
  const token = signIn.get()?.accessToken;
  return token ? { Authorization: `Bearer ${token}` } : {};
}

// A wrong password is a 401 too. An answer to HEAD has no code.
const needsRefresh = (error: unknown) =>
  hasCode(error, errors.signedOut) || (hasStatus(error, 401) && error.code === 'unknown');

/** Calls an endpoint as the signed-in member. A 401 gets one refresh; if that fails, the member is signed out. */
export async function call<E extends Endpoint>(endpoint: E, input: InputOf<E>, options: CallOptions = {}) {
  const { as = currentMemberId(), idempotencyKey, ...config } = options;

  function attempt() {
    if (currentMemberId() !== as)
      throw new ApiError(401, 'other_member', errors.signedOut[currentLanguage()]);
    const headers = { ...config.headers, ...bearerHeader(), 'Idempotency-Key': idempotencyKey };
    return send(endpoint, input, { ...config, headers });
  }

  const usedToken = signIn.get()?.accessToken;
  try {
    return await attempt();
  } catch (error) {
    if (!as || !needsRefresh(error)) throw error;
    if (signIn.get()?.accessToken === usedToken) await refreshSession();
    return attempt();
  }
}

/** Throws the server's own refusal unless a download would be served. Asking records nothing. */
export async function checkDownload<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
  try {
    await call(endpoint, input, { method: 'HEAD' });
  } catch (error) {
    // An answer to HEAD has no body, so the message takes a second request.
    if (error instanceof ApiError && error.code === 'unknown' && error.status < 500)
      await call(endpoint, input);
    throw error;
  }
}
