import type { Demo } from './demo';

export async function seedFaxSms(_demo: Demo) {}
