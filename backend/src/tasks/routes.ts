import type { Feature } from '../core/http/route';

export const tasksFeature: Feature = { routes: [] };
