import type { Feature } from '../core/http/route';

export const communitiesFeature: Feature = { routes: [] };
