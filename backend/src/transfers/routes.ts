import type { Feature } from '../core/http/route';

export const transfersFeature: Feature = { routes: [] };
