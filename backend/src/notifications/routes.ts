import type { Feature } from '../core/http/route';

export const notificationsFeature: Feature = { routes: [] };
