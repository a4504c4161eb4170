import type { Feature } from '../core/http/route';

export const homeFeature: Feature = { routes: [] };
