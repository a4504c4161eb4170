import { createHash } from 'node:crypto';
import { foldClient } from '@pabal/contract/work-logs/clients';

/** Identifies a client whatever the letter case or spacing, as the 32 digits of a UUID. */
export const clientKeyOf = (name: string) =>
  createHash('sha256').update(foldClient(name)).digest('hex').slice(0, 32);
