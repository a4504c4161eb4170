import type { Localized } from '@pabal/contract/core/language';
import type { NotificationKind } from '@pabal/contract/notifications';
import { and, eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../core/context';
import { statement } from '../core/db/database';
import { publishing } from '../core/realtime/publish';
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

const given = sql.placeholder;

const store = statement(
  'notify',
  sql`
    with told as (
      insert into ${notifications} (member_id, kind, text, link, once_key, created_at)
      select recipient, ${given('kind')}, ${given('text')}, ${given('link')}, ${given('onceKey')}, ${given('now')}
      from unnest(${given('to')}::uuid[]) recipient
      where not exists (
        select from ${mutedKinds} where ${mutedKinds.memberId} = recipient and ${mutedKinds.kind} = ${given('kind')})
      on conflict do nothing
      returning member_id)
    select ${publishing({ event: 'notification.new', id: given('subjectId'), to: sql`array(table told)` })}`,
);

export async function notify(ctx: Context, notification: NewNotification) {
  const to = [...new Set(notification.to)];
  if (to.length > 0) await store(ctx, { onceKey: null, ...notification, to, now: ctx.clock.now() });
}

/** Deletes the notifications of a record that is gone, from the members that a subquery names. */
export const retract = (ctx: Context, memberIds: SQLWrapper, link: string) =>
  ctx.db
    .delete(notifications)
    .where(and(inArray(notifications.memberId, memberIds), eq(notifications.link, link)));
