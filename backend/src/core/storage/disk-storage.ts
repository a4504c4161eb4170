import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Storage } from './storage';

const CHUNK_BYTES = 1024 * 1024;
const SHARDS = Array.from({ length: 256 }, (_, index) => index.toString(16).padStart(2, '0'));

// A new file's name is only durable once its folder has been flushed too.
async function syncFolder(folder: string) {
  const handle = await open(folder, 'r');
  try {
    // Windows cannot flush a folder; NTFS journals names itself.
    if (process.platform !== 'win32') await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Keeps each key, a UUID, in a folder named after its first two characters. */
export async function createDiskStorage(root: string): Promise<Storage> {
  await Promise.all(SHARDS.map((shard) => mkdir(path.join(root, shard), { recursive: true, mode: 0o700 })));
  await syncFolder(root);
  const pathOf = (key: string) => path.join(root, key.slice(0, 2), key);

  return {
    async write(key, source) {
      const file = await open(pathOf(key), 'wx', 0o600);
      await Promise.all([
        pipeline(source, file.createWriteStream({ flush: true, highWaterMark: CHUNK_BYTES })),
        syncFolder(path.dirname(pathOf(key))),
      ]);
    },
    read: async (key, range) =>
      (await open(pathOf(key))).createReadStream({ ...range, highWaterMark: CHUNK_BYTES }),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
