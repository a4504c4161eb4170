import { notificationsApi } from '@pabal/contract/notifications';
import { route, type Feature } from '../core/http/route';
import { listNotifications, markAllRead, markRead } from './inbox';
import { pruneNotifications } from './jobs';
import { readMutedKinds, registerDevice, setKind } from './settings';

export const notificationsFeature: Feature = {
  routes: [
    route(notificationsApi.list, listNotifications),
    route(notificationsApi.markRead, markRead),
    route(notificationsApi.markAllRead, markAllRead),
    route(notificationsApi.settings, readMutedKinds),
    route(notificationsApi.setKind, setKind),
    route(notificationsApi.registerDevice, registerDevice),
  ],
  jobs: [pruneNotifications],
};
