import type { Feature } from '../core/http/route';

export const handoverFeature: Feature = { routes: [] };
