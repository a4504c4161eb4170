import { toRequest, type Endpoint, type InputOf, type OutputOf } from '@pabal/contract/core/endpoint';
import type { ErrorBody } from '@pabal/contract/core/errors';
import { create, isCancel, type AxiosRequestConfig } from 'axios';
import { currentLanguage } from '@/src/i18n';
import { common } from '@/src/i18n/common';
import { ApiError } from './api-error';
import { online } from './connection';
import { apiUrl } from './server-url';

const http = create({ baseURL: apiUrl, timeout: 30_000, withCredentials: true, validateStatus: null });

// What a proxy answers when the server behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

function unreachable() {
  online.set(false);
  return new ApiError(0, 'unreachable', common('unreachable'));
}

/** One request, with no sign-in of its own. Features use `call`. */
export async function send<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  config: AxiosRequestConfig = {},
) {
  const { method, url, body } = toRequest(endpoint, input);
  const headers = {
    'Accept-Language': currentLanguage(),
    ...config.headers,
  } as AxiosRequestConfig['headers'];
  const { status, data } = await http
    .request<unknown>({ method, url, data: body, ...config, headers })
    .catch((error: Error) => {
      throw isCancel(error) ? error : unreachable();
    });

  const refusal = status >= 400 ? (data as Partial<ErrorBody> | null)?.error : undefined;
  if (GATEWAY_STATUSES.includes(status) && !refusal) throw unreachable();
  online.set(true);
  if (status < 400) return data as OutputOf<E>;
  throw new ApiError(
    status,
    refusal?.code ?? 'unknown',
    refusal?.message ?? common('unexpected'),
    refusal?.fields,
  );
}
