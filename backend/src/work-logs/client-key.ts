import { createHash } from 'node:crypto';

/** Identifies a client whatever the letter case or spacing, as the 32 digits of a UUID. */
export const clientKeyOf = (name: string) =>
  createHash('sha256')
    .update(name.normalize('NFKC').toLowerCase().replace(/\s/g, ''))
    .digest('hex')
    .slice(0, 32);
