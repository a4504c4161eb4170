import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import CFB from 'cfb';
import { createLog } from '../src/core/log';

/** Files for the readers, which need storage but no database. */
export function shelf() {
  const contents = new Map();
  const ctx = {
    log: createLog('warn'),
    storage: { read: async (key) => Readable.from([contents.get(key)]) },
  };

  async function stored(name, making) {
    const blobId = randomUUID();
    const content = Buffer.from(await making);
    contents.set(blobId, content);
    return { blobId, name, size: content.length };
  }

  return { ctx, stored };
}

/** A compound file, such as an HWP, with one of its streams changed. */
export function withStream(file, path, change) {
  const container = CFB.parse(Buffer.from(file));
  const entry = CFB.find(container, path);
  entry.content = change(Buffer.from(entry.content));
  entry.size = entry.content.length;
  return CFB.write(container, { type: 'buffer' });
}
