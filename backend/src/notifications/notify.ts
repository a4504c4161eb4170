import type { Localized } from '@pabal/contract/core/language';
import type { NotificationKind } from '@pabal/contract/notifications';
import { sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { idArray } from '../core/db/columns';
import { publish } from '../core/realtime/publish';
import { mutedKinds, notifications } from './tables';

export interface NewNotification {
  /** Member ids. */
  to: string[];
  kind: NotificationKind;
  text: Localized;
  /** The id of the record that it is about. */
  subjectId: string;
  /** The app's route to that record. */
  link: string;
  /** A member gets one notification per key, however often it is sent. */
  onceKey?: string;
}

export async function notify(ctx: Context, { to, kind, text, subjectId, link, onceKey }: NewNotification) {
  if (to.length === 0) return;
  const { rows } = await ctx.db.execute<{ member_id: string }>(sql`
    insert into ${notifications} (member_id, kind, text, link, once_key, created_at)
    select recipient, ${kind}, ${JSON.stringify(text)}, ${link}, ${onceKey ?? null}, ${ctx.clock.now()}
    from unnest(${idArray([...new Set(to)])}) recipient
    where not exists (
      select from ${mutedKinds} where ${mutedKinds.memberId} = recipient and ${mutedKinds.kind} = ${kind})
    on conflict do nothing
    returning member_id`);
  await publish(ctx, { event: 'notification.new', id: subjectId, to: rows.map((row) => row.member_id) });
}
