import type { Feature } from '../core/http/route';

export const messagesFeature: Feature = { routes: [] };
