import type { Demo } from './demo';

export async function seedContacts(_demo: Demo) {}
