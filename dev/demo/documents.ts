import type { Demo } from './demo';

export async function seedDocuments(_demo: Demo) {}
