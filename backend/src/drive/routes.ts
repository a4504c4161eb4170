import type { Feature } from '../core/http/route';

export const driveFeature: Feature = { routes: [] };
