import type { Demo } from './demo';

export async function seedTransfers(_demo: Demo) {}
