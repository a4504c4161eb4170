import { readdir } from 'node:fs/promises';

/** The keys of everything in a server's storage folder. */
export async function storedKeys({ settings }) {
  const entries = await readdir(settings.STORAGE_DIR, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? [entry.name] : [])).sort();
}
