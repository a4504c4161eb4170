import type { Demo } from './demo';

export async function seedNotices(_demo: Demo) {}
