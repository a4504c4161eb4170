import type { Feature } from '../core/http/route';

export const scheduleFeature: Feature = { routes: [] };
