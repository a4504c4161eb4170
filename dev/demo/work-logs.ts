import type { Demo } from './demo';

export async function seedWorkLogs(_demo: Demo) {}
