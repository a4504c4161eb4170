import { notificationsApi } from '@pabal/contract/notifications';
import { router } from 'expo-router';
import { useAction } from '@/src/hooks/use-action';
import { mayLeave } from '@/src/hooks/use-leave-guard';

export function useOpenNotification() {
  const markRead = useAction(notificationsApi.markRead);
  return async ({ id, link, readAt }: { id: string; link: string; readAt?: string | null }) => {
    if (!(await mayLeave())) return;
    if (!readAt) markRead.run({ id });
    router.push(link);
  };
}
