import { fileURLToPath } from 'node:url';
import { createApp, type Dependencies } from './app';
import { migrateDatabase } from './core/db/migrate';
import { createLog } from './core/log';
import { settingsOrExit } from './core/settings';
import { openStorage } from './core/storage/open-storage';

/** An error with a code is the network's or PostgreSQL's own refusal, which a stack trace would only bury. */
function exitIfRefused(error: NodeJS.ErrnoException) {
  if (!error.code) throw error;
  console.error(`Pabal cannot use the database that DATABASE_URL names: ${error.message || error.code}`);
  process.exit(1);
}

/** Migrates, and builds the app on the real dependencies, except for those handed in. */
export async function openApp(handedIn: Partial<Dependencies> = {}) {
  const settings = handedIn.settings ?? settingsOrExit();
  await migrateDatabase(settings.DATABASE_URL).catch(exitIfRefused);
  return createApp({
    settings,
    storage: await openStorage(settings),
    clock: { now: () => new Date() },
    log: createLog(),
    webDir: fileURLToPath(new URL('../../frontend/dist/web', import.meta.url)),
    ...handedIn,
  });
}
