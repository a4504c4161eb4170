import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { documentsApi } from '@pabal/contract/documents';
import { faxSmsApi } from '@pabal/contract/fax-sms';
import { filesApi } from '@pabal/contract/files';
import { transfersApi } from '@pabal/contract/transfers';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { recoverJobs } from '../../src/core/job-recovery';
import { sweepStorage } from '../../src/files/jobs';
import { verifyStorage } from '../../src/files/verify';
import { sharedFolderOf } from '../drive';
import { pabalForFile } from '../harness';
import { storedKeys } from '../stored-keys';
import { sentLogOf, startBuiltServer } from './built-server';

const KILLS = Number(process.env.KILLS ?? 6);

const pabal = await pabalForFile();
const { admin } = await pabal.company();
const to = [{ orgCode: (await pabal.company()).code }, { orgCode: (await pabal.company()).code }];
const folder = await sharedFolderOf(admin);
const firstFile = await admin.upload('first.bin', 'first');
const document = await admin.call(documentsApi.register, {
  title: 'Drawing',
  type: '도면',
  fileId: firstFile.id,
});
const numbers = Array.from({ length: 20 }, (_, index) => `010-2345-${6700 + index}`);

const hashOf = (content) => createHash('sha256').update(content).digest('hex');
const rowsOf = async (query) => (await pabal.ctx.db.execute(query)).rows;
const acknowledged = { uploads: [], versions: [], transfers: [], jobs: [] };

const workloads = {
  async uploads(client) {
    const content = randomBytes(1_000_000);
    const { id, version } = await client.upload(`${content[0] % 8}.bin`, content, { folderId: folder.id });
    return { id, version, hash: hashOf(content) };
  },
  async versions(client) {
    const content = randomBytes(50_000);
    const [{ id, version: baseVersion }, file] = [
      await client.call(documentsApi.read, { id: document.id }),
      await client.upload('next.bin', content),
    ];
    const { version } = await client.call(documentsApi.addVersion, { id, baseVersion, fileId: file.id });
    return { version, hash: hashOf(content) };
  },
  transfers: (client) => client.call(transfersApi.send, { documentId: document.id, to }),
  jobs: (client) => client.call(faxSmsApi.sendBulk, { channel: 'sms', numbers, body: randomUUID() }),
};

async function workUntilCut(client, kind) {
  try {
    for (let round = 0; round < 200; round++) {
      acknowledged[kind].push(await workloads[kind](client));
      if (kind !== 'uploads') await setTimeout(40);
    }
  } catch (error) {
    // Only the kill may end the work. An answer with a status is a refusal.
    if (error.status) throw error;
  }
}

beforeAll(async () => {
  for (const lifeMs of fc.sample(fc.noBias(fc.integer({ min: 100, max: 900 })), {
    numRuns: KILLS,
    seed: 8,
  })) {
    const server = await startBuiltServer(pabal);
    // On a slow machine, a cold server would be killed before it had acknowledged anything.
    for (const [kind, work] of Object.entries(workloads))
      acknowledged[kind].push(await work(server.as(admin)));
    await Promise.all([
      ...Object.keys(workloads).map((kind) => workUntilCut(server.as(admin), kind)),
      setTimeout(lifeMs).then(() => server.stop('SIGKILL')),
    ]);
  }

  // As if the minute had passed after which the living free a dead server's jobs.
  await rowsOf(sql`update worker_pools set seen_at = seen_at - interval '1 minute'`);
  (await recoverJobs(pabal.ctx, ['survivor']))();
  await pabal.runJobs();
}, KILLS * 20_000);

const downloadedHash = async (file) =>
  hashOf(Buffer.from(await (await admin.request(filesApi.download, file)).arrayBuffer()));

test(`after ${KILLS} kills, everything that was acknowledged is there with its hash`, async () => {
  expect(Math.min(...Object.values(acknowledged).map((items) => items.length))).toBeGreaterThan(0);
  for (const { id, version, hash } of acknowledged.uploads)
    expect(await downloadedHash({ id, version })).toBe(hash);
  for (const { version, hash } of acknowledged.versions) {
    const { fileId } = await admin.call(documentsApi.read, { id: document.id, version });
    expect(await downloadedHash({ id: fileId })).toBe(hash);
  }
  for (const { id } of acknowledged.transfers)
    expect((await admin.call(transfersApi.read, { id })).total).toBe(2);
}, 300_000);

test('nothing is half made', async () => {
  expect((await verifyStorage(pabal.ctx)).faults).toEqual([]);
  const halfMade = await rowsOf(sql`
    select id from files where version <> (select count(*) from file_versions where file_id = files.id)
    union all select blob_id from file_versions join blobs on blobs.id = blob_id where sha256 = ''
    union all select id from documents where latest_version <> (select count(*) from document_versions where document_id = documents.id)
    union all select id from transfers where 2 <> (select count(*) from transfer_recipients where transfer_id = transfers.id)
    union all select id from send_jobs where 20 <> (select count(*) from send_results where job_id = send_jobs.id)`);
  expect(halfMade).toEqual([]);
});

test('every bulk job finishes, and nobody is sent a message twice', async () => {
  const sent = (await readFile(sentLogOf(pabal), 'utf8')).trim().split('\n');
  expect(new Set(sent).size).toBe(sent.length);
  expect(await rowsOf(sql`select id from send_results where status = 'pending'`)).toEqual([]);
});

test('a week later the sweeper has taken the stray bytes, and only those', async () => {
  pabal.clock.advance({ days: 8 });
  await pabal.runJobs(sweepStorage);
  const referenced = (await rowsOf(sql`select distinct blob_id from file_versions`)).map(
    (row) => row.blob_id,
  );
  expect(await storedKeys(pabal)).toEqual([...referenced, 'sent.log'].sort());
});
