import type { Caller } from '@pabal/contract/core/endpoint';
import type { NotificationKind } from '@pabal/contract/notifications';
import type { IconName } from '@/src/components/icon';

/** Each kind's icon, and who can ever get one. */
export const kinds: Record<NotificationKind, { icon: IconName; for: Caller }> = {
  message: { icon: 'mail-outline', for: 'member' },
  notice: { icon: 'megaphone-outline', for: 'staff' },
  approval: { icon: 'checkmark-done-outline', for: 'staff' },
  task: { icon: 'clipboard-outline', for: 'member' },
  workLog: { icon: 'journal-outline', for: 'staff' },
  schedule: { icon: 'calendar-outline', for: 'staff' },
  drive: { icon: 'cloud-outline', for: 'member' },
  transfer: { icon: 'paper-plane-outline', for: 'member' },
  community: { icon: 'chatbubbles-outline', for: 'member' },
  fax: { icon: 'print-outline', for: 'staff' },
};
