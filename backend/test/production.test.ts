import { execFile } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { DEMO_PASSWORD, demoLogins } from '@pabal/dev/demo/logins';
import { localEnvironment } from '@pabal/dev/settings';
import { expect, onTestFinished, test } from 'vitest';
import { openFile } from '../src/files/service';
import { users } from '../src/orgs/tables';
import { startBuiltServer } from './faults/built-server';
import { pabalForFile } from './harness';

const pabal = await pabalForFile();
const runBuilt = (name, env) =>
  promisify(execFile)(process.execPath, [`backend/dist/${name}.js`], { env }).catch((failure) => failure);

/** One text from each stand-in. The first test keeps this list honest. */
const standInTraces = {
  'dev/stand-ins/mailbox.ts': 'No such user',
  'dev/stand-ins/mailbox-page.ts': 'Dev mailbox',
  'dev/stand-ins/carriers.ts': '+82707',
  'dev/app/local-push-gateway.ts': 'localPushGateway',
  'dev/database.ts': 'pabal_dev',
};
const traces = [
  DEMO_PASSWORD,
  ...Object.keys(demoLogins),
  localEnvironment({}).TOKEN_SECRET,
  ...Object.values(standInTraces),
];

test.for(Object.entries(standInTraces))('%s can be recognized by "%s"', async ([file, trace]) => {
  expect(await readFile(file, 'utf8')).toContain(trace);
});

test.for([
  'backend/dist',
  'frontend/dist/web/_expo',
  'frontend/dist/phones/_expo/static/js/ios',
  'frontend/dist/phones/_expo/static/js/android',
])('%s holds no stand-in and no test login', async (folder) => {
  const scripts = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.js'));
  const code = (await Promise.all(scripts.map((name) => readFile(path.join(folder, name), 'utf8')))).join();
  expect(code.includes('/auth/refresh')).toBe(true);
  expect(traces.filter((trace) => code.includes(trace))).toEqual([]);
});

test('the built server names its missing settings and exits', async () => {
  expect(await runBuilt('main', {})).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('TOKEN_SECRET is missing'),
  });
});

test('the built server says in one line that its database does not exist', async () => {
  const missing = Object.assign(new URL(pabal.settings.DATABASE_URL), { pathname: '/pabal_missing' });
  expect(await runBuilt('main', { ...pabal.settings, DATABASE_URL: missing.href })).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Pabal cannot use the database .*pabal_missing.*\n$/),
  });
});

test('the built server starts empty, and serves the app precompressed and cached', async () => {
  const server = await startBuiltServer(pabal);
  onTestFinished(() => server.stop('SIGKILL'));
  const page = await (await fetch(`${server.url}/documents/deep-link`)).text();
  const { headers } = await fetch(server.url + page.match(/\/_expo\/[^"]+\.js/)[0], {
    method: 'HEAD',
    headers: { 'Accept-Encoding': 'br' },
  });

  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
    'br',
    expect.stringContaining('immutable'),
  ]);
  expect(await pabal.ctx.db.$count(users)).toBe(0);
});

test('verify names the files that are missing or changed', async () => {
  const person = await pabal.outsider();
  async function storedAt(name) {
    const { blobId } = (await openFile(pabal.ctx, person.actor, await person.upload(name, name), 'details'))
      .file;
    return path.join(pabal.settings.STORAGE_DIR, blobId.slice(0, 2), blobId);
  }
  await storedAt('whole.txt');
  await rm(await storedAt('lost.txt'));
  await writeFile(await storedAt('rotten.txt'), 'other');

  const { code, stdout } = await runBuilt('verify', pabal.settings);
  expect(code).toBe(1);
  expect(stdout).toMatch(/missing\t.*\tlost\.txt/);
  expect(stdout).toMatch(/changed\t.*\trotten\.txt/);
  expect(stdout).toContain('3 stored files checked, 2 missing or changed');
});
