import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { byId, id, nothing, pageInput, pageOf, requiredText, timestamp } from './core/fields';

/** A member can turn each kind off. */
export const notificationKinds = [
  'message',
  'notice',
  'approval',
  'task',
  'workLog',
  'schedule',
  'drive',
  'transfer',
  'community',
  'fax',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

/** Counting stops here, where a badge says "99+". */
export const MOST_UNREAD_COUNTED = 100;

const kind = z.enum(notificationKinds);

const notification = z.object({
  id,
  kind,
  text: z.object({ en: z.string(), ko: z.string() }),
  /** The app's route to its subject. */
  link: z.string(),
  createdAt: timestamp,
  readAt: timestamp.nullable(),
});
export type AppNotification = z.output<typeof notification>;

export const notificationsApi = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'The member’s notifications of the last 90 days, newest first, and how many are unread',
    caller: 'member',
    input: pageInput,
    output: pageOf(notification).extend({ unread: z.number() }),
    refreshOn: ['notification.new', 'notice.updated'],
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Marks one as read. It sets no receipt on its subject',
    caller: 'member',
    input: byId,
    output: nothing,
  }),
  markAllRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Marks all as read, or with `subjectId` all that lead to that record',
    caller: 'member',
    input: z.object({ subjectId: id.optional() }),
    output: nothing,
  }),
  settings: endpoint({
    method: 'GET',
    path: '/notification-settings',
    summary: 'The kinds that the member has turned off',
    caller: 'member',
    input: nothing,
    output: z.object({ muted: z.array(kind) }),
  }),
  setKind: endpoint({
    method: 'PUT',
    path: '/notification-settings/:kind',
    summary: 'Turns one kind on or off',
    caller: 'member',
    input: z.object({ kind, enabled: z.boolean() }),
    output: nothing,
  }),
  registerDevice: endpoint({
    method: 'POST',
    path: '/devices',
    summary: 'Points a device’s push token at the member, until this sign-in ends',
    caller: 'member',
    input: z.object({ pushToken: requiredText(500), platform: requiredText(20) }),
    output: z.object({ id, memberId: id, pushToken: z.string(), platform: z.string() }),
  }),
};
