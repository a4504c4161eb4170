import type { Demo } from './demo';

export async function seedMessages(_demo: Demo) {}
