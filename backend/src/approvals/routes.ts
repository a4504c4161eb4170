import type { Feature } from '../core/http/route';

export const approvalsFeature: Feature = { routes: [] };
