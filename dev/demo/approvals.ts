import type { Demo } from './demo';

export async function seedApprovals(_demo: Demo) {}
