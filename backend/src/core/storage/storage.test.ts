import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { filesApi } from '@pabal/contract/files';
import { describe, expect, test } from 'vitest';
import { cuttableLink } from '../../../test/faults/cuttable-link';
import { pabalForFile } from '../../../test/harness';
import { createLog } from '../log';
import { connectToS3 } from './s3-storage';

// Such as http://key:secret@127.0.0.1:8333, a store that tests may make buckets in.
const { TEST_S3_URL } = process.env;

async function onS3() {
  const { origin, username, password } = new URL(TEST_S3_URL);
  const link = await cuttableLink(origin);
  const environment = {
    S3_ENDPOINT: link.url,
    S3_BUCKET: randomUUID(),
    S3_ACCESS_KEY_ID: username,
    S3_SECRET_ACCESS_KEY: password,
  };
  const pabal = await pabalForFile({ environment, handIn: () => ({ log: createLog('silent') }) });
  await connectToS3(pabal.settings).createBucket({ Bucket: environment.S3_BUCKET });
  return { ...pabal, link };
}

const s3 = TEST_S3_URL && (await onS3());

describe.for([['disk', await pabalForFile()], ...(s3 ? [['S3', s3]] : [])])('%s storage', ([, pabal]) => {
  const { storage } = pabal.ctx;

  test.for([0, 1, 12_000_000])('gives back %d bytes as written', async (size) => {
    const [key, content] = [randomUUID(), randomBytes(size)];
    await storage.write(key, [content]);
    expect((await buffer(await storage.read(key))).equals(content)).toBe(true);
  });

  test('a removed key is missing, and removing it again is harmless', async () => {
    const key = randomUUID();
    await storage.write(key, [Buffer.from('gone')]);
    await storage.remove(key);
    await storage.remove(key);
    await expect(storage.read(key)).rejects.toThrow();
  });

  test("a write fails with its source's own error", async () => {
    const failure = new Error('cut');
    async function* cutShort() {
      yield randomBytes(6_000_000);
      throw failure;
    }
    await expect(storage.write(randomUUID(), cutShort())).rejects.toBe(failure);
  });

  test('serves a range of an upload through the API', async () => {
    const person = await pabal.outsider();
    const { id } = await person.upload('digits.txt', '0123456789');
    expect(
      await (await person.request(filesApi.download, { id }, { headers: { Range: 'bytes=3-5' } })).text(),
    ).toBe('345');
  });
});

test.runIf(s3)('an S3 store that is out of reach gives 503, until it is back', async () => {
  const person = await s3.outsider();
  s3.link.cut();
  await expect(person.upload('a.txt', 'a')).rejects.toMatchObject({ status: 503 });
  s3.link.mend();
  expect((await person.upload('a.txt', 'a')).size).toBe(1);
});
