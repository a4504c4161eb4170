import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { apiClient } from '@pabal/dev/api-client';
import { ensureDatabase } from '@pabal/dev/database';
import { freePort } from '@pabal/dev/free-port';
import { enrolOutsider, hire } from '@pabal/dev/people';
import { localEnvironment } from '@pabal/dev/settings';
import { startMailbox } from '@pabal/dev/stand-ins/mailbox';
import { WebSocket } from 'ws';
import { createApp } from '../src/app';
import { issueAccessToken } from '../src/core/http/authenticate';
import { createLog } from '../src/core/log';
import { readSettings } from '../src/core/settings';
import { openStorage } from '../src/core/storage/open-storage';
import { createDepartment } from '../src/orgs/departments';
import { createOrg } from '../src/orgs/organizations';

export const unique = () => randomBytes(4).toString('hex');

/** Runs with real time until it is set, then stands still. */
function testClock() {
  let fixed;
  const now = () => new Date(fixed ?? Date.now());
  return {
    now,
    set: (instant) => void (fixed = new Date(instant).getTime()),
    advance: ({ days = 0, hours = 0, minutes = 0, seconds = 0 }) =>
      void (fixed = now().getTime() + (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000),
    reset: () => void (fixed = undefined),
  };
}

/** The real server on a database, a storage folder and an SMTP server of its own. */
export async function startPabal({ environment = {}, handIn = (_mailbox) => ({}) } = {}) {
  const template = process.env.TEST_TEMPLATE;
  const mailbox = await startMailbox();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = readSettings(
    localEnvironment({
      DATABASE_URL: environment.DATABASE_URL ?? (await ensureDatabase(`${template}_${unique()}`, template)),
      SMTP_URL: mailbox.smtpUrl,
      STORAGE_DIR: await mkdtemp(path.join(tmpdir(), 'pabal-test-')),
      PUBLIC_URL: url,
      PORT: String(port),
      ...environment,
    }),
  );
  const clock = testClock();
  const storage = await openStorage(settings);
  const app = await createApp({ settings, storage, clock, log: createLog('warn'), ...handIn(mailbox) });
  const { ctx } = app;
  await app.listen();

  function personFor({ session, actor }) {
    // Minted for each request, so that moving the clock signs nobody out.
    const token = () => issueAccessToken(ctx, actor);
    return {
      ...session.member,
      ...apiClient(url, token),
      actor,
      session,
      token,
      /** Opens a socket. `events` fills as they arrive. */
      async listen() {
        const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${await token()}`);
        await once(socket, 'message');
        const events = [];
        socket.on('message', (frame) => events.push(JSON.parse(String(frame))));
        return { socket, events };
      },
    };
  }

  const someone = (details) => {
    const tag = unique();
    return { email: `p${tag}@test.example`, name: `Person ${tag}`, language: 'en', ...details };
  };

  return {
    app,
    ctx,
    url,
    settings,
    clock,
    mailbox,
    nobody: apiClient(url),

    /** An organization with its first admin. `hire` adds an employee, or whatever role is given. */
    async company({ admin = {}, ...details } = {}) {
      const org = await createOrg(ctx, {
        name: `Company ${unique()}`,
        bizNumber: '1234567891',
        kind: 'company',
        ...details,
      });
      const add = async (who = {}) =>
        personFor(await hire(ctx, someone({ role: 'employee', orgId: org.id, ...who })));
      const first = await add({ role: 'admin', ...admin });
      const department = (name, parentId = undefined) =>
        createDepartment(ctx, first.actor, { name, parentId });
      return { ...org, admin: first, hire: add, department };
    },

    outsider: async (who = {}) => personFor(await enrolOutsider(ctx, someone(who))),

    /** Runs the given scheduled jobs, then everything that is queued. */
    async runJobs(...scheduled) {
      for (const job of scheduled) await job.run(ctx, {}, { isLast: false });
      await app.drainJobs();
    },

    mailTo: (address) => mailbox.caught.filter((item) => item.to === address),

    async close() {
      await app.close();
      await mailbox.close();
      await rm(settings.STORAGE_DIR, { recursive: true });
    },
  };
}
