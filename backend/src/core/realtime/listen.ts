import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { CHANNEL, type Broadcast } from './publish';

const RETRY_MS = 1000;

interface Listener {
  onBroadcast: (message: Broadcast) => void;
  /** Called when listening resumes: whatever was sent in between is lost. */
  onGap: () => void;
}

/** Holds a `LISTEN` connection, and replaces it when it breaks, until the returned function is called. */
export async function listen(connectionString: string, log: Logger, { onBroadcast, onGap }: Listener) {
  let client: pg.Client;
  let isStopped = false;

  async function connect() {
    client = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 10_000 });
    client.on('error', (error) => log.warn({ reason: error.message }, 'event connection lost'));
    client.on('notification', ({ payload }) => onBroadcast(JSON.parse(payload ?? '') as Broadcast));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    once(client, 'end').then(reconnect, reconnect);
  }

  async function reconnect(): Promise<void> {
    void client.end();
    await setTimeout(RETRY_MS, undefined, { ref: false });
    if (!isStopped) await connect().then(onGap, reconnect);
  }

  await connect();
  return () => {
    isStopped = true;
    return client.end();
  };
}
