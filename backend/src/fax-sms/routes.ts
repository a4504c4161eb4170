import type { Feature } from '../core/http/route';

export const faxSmsFeature: Feature = { routes: [] };
