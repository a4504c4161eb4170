import type { Endpoint, InputOf } from '@pabal/contract/core/endpoint';
import type { FileRecord } from '@pabal/contract/files';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { hasStatus } from '@/src/api/api-error';
import { call, type CallOptions } from '@/src/api/client';
import { onSignOut, useSignIn } from '@/src/api/session';

export type ShownFile = Pick<FileRecord, 'id' | 'version' | 'name' | 'size' | 'mime'>;

// Apart from the app's cache, which is saved to disk and read again after every change.
const contentCache = new QueryClient({
  defaultOptions: { queries: { staleTime: Infinity, retry: false, networkMode: 'always' } },
});

onSignOut(() => contentCache.clear());

/** Loads a part of one version of a file, which never changes. */
export function useContent<Content>(
  { id, version }: Pick<ShownFile, 'id' | 'version'>,
  part: string | number,
  load: (signal: AbortSignal) => Promise<Content>,
  { keptMs = 0, enabled = true } = {},
) {
  const queryKey = [useSignIn()?.member.id, id, version, part];
  return useQuery({ queryKey, queryFn: ({ signal }) => load(signal), gcTime: keptMs, enabled }, contentCache);
}

/** Goes through `call`, so an access token that has expired is refreshed on the way. */
export async function readBlob<E extends Endpoint>(endpoint: E, input: InputOf<E>, options?: CallOptions) {
  try {
    return (await call(endpoint, input, { ...options, responseType: 'blob', timeout: 0 })) as Blob;
  } catch (error) {
    // A refusal came as bytes too, so its message takes another request.
    if (hasStatus(error, 403, 404, 422)) await call(endpoint, input, options);
    throw error;
  }
}

export const dataUriOf = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
