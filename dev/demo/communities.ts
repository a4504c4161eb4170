import type { Demo } from './demo';

export async function seedCommunities(_demo: Demo) {}
