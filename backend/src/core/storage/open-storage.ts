import path from 'node:path';
import type { Settings } from '../settings';
import { createDiskStorage } from './disk-storage';

export async function openStorage(settings: Settings) {
  if (!settings.S3_ENDPOINT) return createDiskStorage(path.resolve(settings.STORAGE_DIR ?? ''));
  // The S3 client is large, so only servers that use it load it.
  const { createS3Storage } = await import('./s3-storage');
  return createS3Storage(settings);
}
