import type { SocketEvent } from '@pabal/contract/core/events';
import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { statement } from '../db/database';

export const CHANNEL = 'pabal_events';

// A NOTIFY payload holds 8,000 bytes.
const IDS_PER_NOTIFY = sql.raw('180');

export interface Announcement extends SocketEvent {
  /** Ids of members, and of organizations whose whole staff should hear it. */
  to: string[];
}

/** Without an event, it closes the sockets that it names. */
export type Broadcast = Announcement | { to: string[]; event: null };

/** `publish` as an expression, for a statement that finds its own audience. Its `to` is a `uuid[]`. */
export const publishing = ({
  event,
  id,
  to,
}: {
  event: SocketEvent['event'] | SQLWrapper;
  id: SQLWrapper;
  to: SQLWrapper;
}) => sql`(
  select count(pg_notify(${CHANNEL}, json_build_object(
    'event', ${event}::text, 'id', ${id}::text, 'to', ids[first : first + ${IDS_PER_NOTIFY} - 1])::text))
  from (select ${to} as ids offset 0) audience, generate_series(1, cardinality(ids), ${IDS_PER_NOTIFY}) first)`;

const given = sql.placeholder;
const broadcast = statement(
  'broadcast',
  sql`select ${publishing({ event: given('event'), id: given('id'), to: sql`${given('to')}::uuid[]` })}`,
);

/** Reaches sockets on every server, once the surrounding transaction commits. */
export async function publish(ctx: Context, announcement: Announcement) {
  if (announcement.to.length > 0) await broadcast(ctx, { ...announcement });
}

/** Closes the sockets of removed members or ended sign-ins, on every server. */
export const closeSockets = (ctx: Context, memberOrSignInIds: string[]) =>
  broadcast(ctx, { event: null, id: null, to: memberOrSignInIds });
