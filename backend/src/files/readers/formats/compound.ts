import CFB from 'cfb';
import { unreadableUnless, type OpenDocument } from '../open-document';
import { openWithLayout } from './hwp-pages';
import { hwpText, isLockedHwp } from './hwp-text';

/** A compound file is an HWP 5 document, an Office document with a password, or something older. */
export function openCompound(content: Buffer): OpenDocument {
  const container = CFB.parse(content);
  function stream(path: string) {
    const entry = CFB.find(container, `/${path}`);
    return entry ? Buffer.from(entry.content) : undefined;
  }

  unreadableUnless(!CFB.find(container, '/EncryptedPackage'), 'locked');
  const header = stream('FileHeader');
  unreadableUnless(header, 'unsupported');
  unreadableUnless(!isLockedHwp(header), 'locked');
  return { ...openWithLayout(content), text: () => hwpText(header, stream) };
}
