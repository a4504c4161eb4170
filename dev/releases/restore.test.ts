import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrateDatabase } from '@pabal/backend/core/db/migrate';
import { verifyStorage } from '@pabal/backend/files/verify';
import { startPabal, unique } from '@pabal/backend/test/server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ensureDatabase } from '../database';
import { seedDemo } from '../demo/seed';
import { standInCarriers } from '../stand-ins/carriers';
import { backUp, restore } from './backup';
import { readBack } from './read-back';

// `KEEP_RELEASE=1.1.0` keeps today's backup here, for every later release to open.
const { KEEP_RELEASE, TEST_TEMPLATE } = process.env;

const releases = readdirSync(import.meta.dirname).filter((name) => /^\d+\.\d+\.\d+$/.test(name));
const scratchFolder = () => mkdtemp(path.join(tmpdir(), 'pabal-test-'));

async function expectToOpenWhole(backup) {
  const environment = {
    DATABASE_URL: await ensureDatabase(`${TEST_TEMPLATE}_${unique()}`),
    STORAGE_DIR: await scratchFolder(),
  };
  await restore(backup, environment);
  await migrateDatabase(environment.DATABASE_URL);
  const restored = await startPabal({ environment });
  onTestFinished(restored.close);
  restored.clock.advance({ days: 3650 });

  const { files, lists } = JSON.parse(await readFile(path.join(backup, 'contents.json'), 'utf8'));
  expect(await verifyStorage(restored.ctx)).toEqual({ checked: files, faults: [] });
  expect(await readBack(restored.ctx, restored.url)).toEqual(lists);
}

describe.skipIf(spawnSync('pg_dump', ['--version']).error)(
  'with the PostgreSQL tools',
  { timeout: 240_000 },
  () => {
    test('a backup of the demo data restores whole', async () => {
      const pabal = await startPabal({ handIn: ({ caught }) => ({ carriers: standInCarriers(caught) }) });
      onTestFinished(pabal.close);
      await seedDemo(pabal.ctx);
      await pabal.runJobs();

      const backup = KEEP_RELEASE ? path.join(import.meta.dirname, KEEP_RELEASE) : await scratchFolder();
      if (!KEEP_RELEASE) onTestFinished(() => rm(backup, { recursive: true }));
      const contents = {
        files: (await verifyStorage(pabal.ctx)).checked,
        lists: await readBack(pabal.ctx, pabal.url),
      };
      expect(Object.entries(contents.lists).filter(([, held]) => held.startsWith('0 '))).toEqual([]);

      await mkdir(backup, { recursive: true });
      await writeFile(path.join(backup, 'contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
      await backUp(pabal.settings, backup);
      await expectToOpenWhole(backup);
    });

    test.for(releases)('what release %s stored opens whole', (release) =>
      expectToOpenWhole(path.join(import.meta.dirname, release)),
    );
  },
);
