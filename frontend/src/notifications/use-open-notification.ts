import { notificationsApi, type AppNotification } from '@pabal/contract/notifications';
import { router } from 'expo-router';
import { useAction } from '@/src/hooks/use-action';
import { mayLeave } from '@/src/hooks/use-leave-guard';

export async function openSubject({ link }: { link: string }) {
  if (await mayLeave()) router.push(link);
}

export function useOpenNotification() {
  const markRead = useAction(notificationsApi.markRead);
  return (notification: AppNotification) => {
    if (!notification.readAt) markRead.run({ id: notification.id });
    return openSubject(notification);
  };
}
