export type EventName =
  | 'message.new'
  | 'receipt.updated'
  | 'task.updated'
  | 'approval.updated'
  | 'sendjob.progress'
  | 'notification.new'
  | 'member.updated'
  | 'folder.updated'
  | 'activity.logged'
  | 'share.updated'
  | 'document.updated'
  | 'transfer.updated'
  | 'transfer.superseded'
  | 'notice.updated'
  | 'event.updated'
  | 'worklog.updated'
  | 'community.updated'
  | 'fax.received';

/** An event names what changed and never carries content, so a socket cannot leak. */
export interface SocketEvent {
  event: EventName;
  id: string;
}

/** The close code of a socket whose token is no longer good. */
export const SOCKET_SIGNED_OUT = 4401;
