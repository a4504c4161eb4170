import { id as recordId } from '@pabal/contract/core/fields';
import { notificationsApi } from '@pabal/contract/notifications';
import { useGlobalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { LATEST } from './news';

/** Opening a record, by any way, marks its notifications as read. */
export function useReadOnOpening() {
  const subjectId = recordId.safeParse(useGlobalSearchParams().id).data;
  const { data, isFetchedAfterMount, refetch } = useApi(notificationsApi.list, LATEST);

  const markRead = useEffectEvent(async () => {
    if (!data?.unread) return;
    await call(notificationsApi.markAllRead, { subjectId });
    await refetch();
  });

  useEffect(() => {
    // After a failure they stay unread, which needs no telling.
    if (subjectId && isFetchedAfterMount) markRead().catch(() => {});
  }, [subjectId, isFetchedAfterMount]);
}
