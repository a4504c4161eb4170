import type { Feature } from '../../core/http/route';

export const previewsFeature: Feature = { routes: [] };
