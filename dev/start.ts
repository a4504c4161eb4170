import { spawn } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createLog } from '@pabal/backend/core/log';
import { readSettings } from '@pabal/backend/core/settings';
import { orgs } from '@pabal/backend/orgs/tables';
import { serve } from '@pabal/backend/serve';
import { devDatabaseUrl, dropDatabase, ensureDatabase } from './database';
import { DEMO_PASSWORD, demoLogins } from './demo/logins';
import { seedDemo } from './demo/seed';
import { localEnvironment } from './settings';
import { standInCarriers } from './stand-ins/carriers';
import { startMailbox } from './stand-ins/mailbox';
import { serveMailbox } from './stand-ins/serve-mailbox';
import '../frontend/scripts/copy-pdfjs.mjs';

const here = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

// `HOST` is this computer's address on the network, for trying the app from a phone.
const { HOST, PORT = '3000', APP_PORT = '8081', MAILBOX_PORT = '8025' } = process.env;
const urlOf = (port: string) => `http://${HOST ?? 'localhost'}:${port}`;
const databaseName = new URL(devDatabaseUrl).pathname.slice(1);
const storageDir = here(`.data/${databaseName}`);

if (process.argv.includes('--reset')) {
  await dropDatabase(databaseName);
  await rm(storageDir, { recursive: true, force: true });
}

const mailbox = await startMailbox();
const settings = readSettings(
  localEnvironment({
    DATABASE_URL: await ensureDatabase(databaseName),
    SMTP_URL: mailbox.smtpUrl,
    PUBLIC_URL: urlOf(APP_PORT),
    STORAGE_DIR: storageDir,
    HOST,
    PORT,
  }),
);
const { ctx } = await serve({
  settings,
  log: createLog('warn'),
  carriers: standInCarriers(mailbox.caught),
  webDir: undefined,
  webOrigin: urlOf(APP_PORT),
});
serveMailbox(ctx, mailbox.caught, Number(MAILBOX_PORT), settings.HOST);

if ((await ctx.db.$count(orgs)) === 0) {
  console.log('Making the demo data…');
  await seedDemo(ctx);
}

// Expo reads `public/` from the project that it runs, and does not follow a link.
await cp(here('../frontend/public'), here('app/public'), { recursive: true });
const expo = spawn(
  process.execPath,
  [here('../scripts/expo.js'), 'start', '--web', '--port', APP_PORT, HOST ? '--lan' : '--localhost'],
  {
    cwd: here('app'),
    env: { ...process.env, PABAL_SERVER_URL: urlOf(PORT), EXPO_PUBLIC_MAILBOX_URL: urlOf(MAILBOX_PORT) },
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
expo.on('exit', (code) => process.exit(code ?? 0));
process.on('exit', () => expo.kill());

console.log(`
Pabal    ${urlOf(APP_PORT)}
API      ${urlOf(PORT)}/api
Mailbox  ${urlOf(MAILBOX_PORT)}

Test logins, all with the password ${DEMO_PASSWORD}
${Object.entries(demoLogins)
  .map(([email, who]) => `  ${email.padEnd(28)}${who}`)
  .join('\n')}
`);
