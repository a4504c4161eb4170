import { toRequest, type Endpoint, type InputOf } from '@pabal/contract/core/endpoint';
import { systemApi } from '@pabal/contract/system';
import { call, checkDownload } from '@/src/api/client';
import { apiUrl } from '@/src/api/server-url';

/** An address that the browser can open by itself for five minutes. A refusal throws here, with its message. */
export async function openableUri<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
  const [{ url }] = await Promise.all([
    call(systemApi.createTicket, { url: toRequest(endpoint, input).url }),
    checkDownload(endpoint, input),
  ]);
  return apiUrl + url;
}

/** Starts the browser's own download, which streams to disk. */
export async function handOver<E extends Endpoint>(endpoint: E, input: InputOf<E>, name: string) {
  Object.assign(document.createElement('a'), {
    href: await openableUri(endpoint, input),
    download: name,
  }).click();
}
