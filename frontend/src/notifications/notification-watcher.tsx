import { notificationsApi, type AppNotification } from '@pabal/contract/notifications';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '@/src/api/queries';
import { toast } from '@/src/components/overlays/toasts';
import { currentLanguage } from '@/src/i18n';
import { useMailLanguage } from '@/src/orgs/use-mail-language';
import { createNewsFilter, LATEST } from './news';
import { translate } from './strings';
import { useOpenNotification } from './use-open-notification';
import { usePush } from './use-push';
import { useReadOnOpening } from './use-read-on-opening';

/** Keeps the signed-in member reachable: by toast, by push, and by mail in their language. */
export function NotificationWatcher() {
  usePush();
  useMailLanguage();
  useReadOnOpening();
  const open = useOpenNotification();
  const [newsIn] = useState(createNewsFilter);
  const { data, isFetchedAfterMount } = useApi(notificationsApi.list, LATEST);

  const announce = useEffectEvent((notification: AppNotification) =>
    toast(notification.text[currentLanguage()], {
      tone: 'blue',
      action: { label: translate('open'), onPress: () => open(notification) },
    }),
  );
  useEffect(() => {
    if (data && isFetchedAfterMount) for (const notification of newsIn(data.items)) announce(notification);
  }, [data, isFetchedAfterMount, newsIn]);
  return null;
}
