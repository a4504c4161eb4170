import { toRequest, type Endpoint, type InputOf, type OutputOf } from '@pabal/contract/core/endpoint';
import type { ErrorBody } from '@pabal/contract/core/errors';
import { filesApi } from '@pabal/contract/files';

type Headers = Record<string, string>;

async function answerOf<Answer>(response: Response) {
  if (response.ok) return (await response.json()) as Answer;
  const { error } = (await response.json()) as ErrorBody;
  throw Object.assign(new Error(error.message), { ...error, status: response.status, url: response.url });
}

/** Calls a running server over HTTP, as an outside script would. */
export function apiClient(
  origin: string,
  accessToken: () => Promise<string | undefined> | string | undefined = () => undefined,
) {
  /** Answers with the raw response, whatever its status. */
  async function request<E extends Endpoint>(
    target: E,
    input?: InputOf<E>,
    init: Omit<RequestInit, 'headers'> & { headers?: Headers } = {},
  ) {
    const { method, url, body } = toRequest(target, input as InputOf<E>);
    const token = await accessToken();
    return fetch(`${origin}/api${url}`, {
      method,
      body: body && JSON.stringify(body),
      ...init,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...init.headers,
      },
    });
  }

  return {
    request,
    /** Resolves with the answer, or rejects with `{status, code, message, fields}`. */
    call: async <E extends Endpoint>(target: E, input?: InputOf<E>, headers?: Headers) =>
      answerOf<OutputOf<E>>(await request(target, input, { headers })),

    async upload(
      name: string,
      content: string | Uint8Array<ArrayBuffer>,
      input: InputOf<typeof filesApi.upload> = {},
      headers?: Headers,
    ) {
      const response = await request(filesApi.upload, input, { body: multipartOf(name, content), headers });
      return answerOf<OutputOf<typeof filesApi.upload>>(response);
    },
  };
}

export function multipartOf(name: string, content: string | Uint8Array<ArrayBuffer>) {
  const form = new FormData();
  form.append('name', name);
  form.append('file', new Blob([content]), 'upload');
  return form;
}
