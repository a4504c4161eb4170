import type { InputOf } from '@pabal/contract/core/endpoint';
import { fileErrors, filesApi, MAX_FILE_BYTES } from '@pabal/contract/files';
import { sessionsApi } from '@pabal/contract/sessions';
import { ApiError } from '@/src/api/api-error';
import { call, type CallOptions } from '@/src/api/client';
import { currentLanguage } from '@/src/i18n';
import { compressPicture, isCompressible } from './compress-picture';
import type { LocalFile } from './local-file';

const LARGE_BYTES = 5_000_000;

export type UploadTarget = InputOf<typeof filesApi.upload>;

/** Every upload goes through here. Repeating an `idempotencyKey` makes no duplicate. */
export async function uploadFile(chosen: LocalFile, target: UploadTarget, options: CallOptions) {
  const file = isCompressible(chosen) && !chosen.original ? await compressPicture(chosen) : chosen;
  const { tooLarge } = fileErrors;
  if (file.size > MAX_FILE_BYTES)
    throw new ApiError(tooLarge.status, tooLarge.code, tooLarge[currentLanguage()]);
  // An expired token is renewed by this small request, and not after the whole file has gone up.
  if (file.size > LARGE_BYTES) await call(sessionsApi.me, {}, { as: options.as });

  const data = new FormData();
  // React Native percent-encodes a part's file name, so the real one goes in a field.
  data.append('name', file.name);
  data.append('file', file.blob ?? ({ uri: file.uri, name: 'upload', type: file.mime } as unknown as Blob));
  return call(filesApi.upload, target, {
    ...options,
    data,
    timeout: 0,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
}
