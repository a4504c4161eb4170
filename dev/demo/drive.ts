import type { Demo } from './demo';

export async function seedDrive(_demo: Demo) {}
