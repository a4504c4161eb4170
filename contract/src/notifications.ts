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

export const notificationsApi = {};
