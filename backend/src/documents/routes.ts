import type { Feature } from '../core/http/route';

export const documentsFeature: Feature = { routes: [] };
