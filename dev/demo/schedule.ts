import type { Demo } from './demo';

export async function seedSchedule(_demo: Demo) {}
