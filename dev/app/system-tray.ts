import * as Notifications from 'expo-notifications';
import type { OpenTray } from './tray-shape';

// Without a handler, a notification that fires while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const openTray: OpenTray = (onOpen) => {
  const taps = Notifications.addNotificationResponseReceivedListener(({ notification: { request } }) =>
    onOpen({ id: request.identifier, link: String(request.content.data?.link) }),
  );
  return {
    show: ({ id, title, body, link }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { link } },
        trigger: { channelId: 'default' },
      }),
    close() {
      taps.remove();
      void Notifications.dismissAllNotificationsAsync();
    },
  };
};
