import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { apiClient } from '@pabal/dev/api-client';
import { freePort } from '@pabal/dev/free-port';
import { startServerProcess } from '@pabal/dev/server-process';

const entry = fileURLToPath(new URL('logging-server.js', import.meta.url));

export const sentLogOf = ({ settings }) => `${settings.STORAGE_DIR}/sent.log`;

/** The production build as a process of its own, on a test server's database, storage and mailbox. */
export async function startBuiltServer(pabal) {
  const { child, url } = await startServerProcess([entry], {
    ...pabal.settings,
    PORT: await freePort(),
    SENT_LOG: sentLogOf(pabal),
  });
  return {
    url,
    as: (person) => apiClient(url, person?.token),
    /** Resolves with the exit code. */
    async stop(signal) {
      child.kill(signal);
      return (await once(child, 'exit'))[0];
    },
  };
}
