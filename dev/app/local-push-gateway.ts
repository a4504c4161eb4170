import { notificationsApi } from '@pabal/contract/notifications';
import { Platform } from 'react-native';
import { call } from '@/src/api/client';
import type { PushGateway } from '@/src/api/services';
import { keepSocketOpen } from '@/src/api/socket';
import { currentLanguage } from '@/src/i18n';
import { createNewsFilter, LATEST } from '@/src/notifications/news';
import { translate } from '@/src/notifications/strings';
import { openTray } from './system-tray';

/** Stands in for a push vendor: socket events become system notifications, for as long as the app runs. */
export const localPushGateway: PushGateway = {
  async register(pushToken) {
    await call(notificationsApi.registerDevice, { pushToken, platform: Platform.OS });
  },

  onNotification(handler) {
    const tray = openTray(handler);
    const newsIn = createNewsFilter();

    async function showNews() {
      const { items } = await call(notificationsApi.list, LATEST);
      for (const { id, kind, text, link } of newsIn(items))
        await tray.show({ id, title: translate(kind), body: text[currentLanguage()], link });
    }

    // What a failed read misses, the next one finds.
    const check = () => void showNews().catch(() => {});
    const closeSocket = keepSocketOpen({
      onReady: check,
      onEvent: ({ event }) => event === 'notification.new' && check(),
    });

    return () => {
      closeSocket();
      tray.close();
    };
  },
};
