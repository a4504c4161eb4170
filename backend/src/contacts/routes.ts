import type { Feature } from '../core/http/route';

export const contactsFeature: Feature = { routes: [] };
