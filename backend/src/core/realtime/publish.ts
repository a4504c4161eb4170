import type { SocketEvent } from '@pabal/contract/core/events';
import chunk from 'lodash/chunk.js';
import type { Context } from '../context';

export const CHANNEL = 'pabal_events';

// A NOTIFY payload holds 8,000 bytes.
const IDS_PER_NOTIFY = 180;

export interface Announcement extends SocketEvent {
  /** Ids of members, and of organizations whose whole staff should hear it. */
  to: string[];
}

/** Without an event, it closes the sockets that it names. */
export type Broadcast = Announcement | { to: string[]; event?: undefined };

async function broadcast(ctx: Context, message: Broadcast) {
  const payloads = chunk([...new Set(message.to)], IDS_PER_NOTIFY).map((to) =>
    JSON.stringify({ ...message, to }),
  );
  if (payloads.length === 0) return;
  await ctx.db.$client.query({
    name: 'broadcast',
    text: 'select pg_notify($1, payload) from unnest($2::text[]) payload',
    values: [CHANNEL, payloads],
  });
}

/** Reaches sockets on every server, once the surrounding transaction commits. */
export const publish = (ctx: Context, announcement: Announcement) => broadcast(ctx, announcement);

/** Closes the sockets of removed members or ended sign-ins, on every server. */
export const closeSockets = (ctx: Context, memberOrSignInIds: string[]) =>
  broadcast(ctx, { to: memberOrSignInIds });
