import type { Demo } from './demo';

export async function seedTasks(_demo: Demo) {}
