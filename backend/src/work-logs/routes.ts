import type { Feature } from '../core/http/route';

export const workLogsFeature: Feature = { routes: [] };
