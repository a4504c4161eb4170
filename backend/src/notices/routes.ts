import type { Feature } from '../core/http/route';

export const noticesFeature: Feature = { routes: [] };
