import { text } from '../core/fields';

/** Empty for work that has no client. */
export const clientName = text(100).overwrite((name) => name.replace(/\s+/g, ' '));

/** Names that differ only in letter case or spacing fold alike, and are one client. */
export const foldClient = (name: string) => name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
