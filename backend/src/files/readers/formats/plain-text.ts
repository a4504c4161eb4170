import chardet from 'chardet';
import iconv from 'iconv-lite';
import { limits } from '../limits';
import type { OpenDocument } from '../open-document';

const MOST_BYTES_PER_CHARACTER = 4;

export const decodeText = (bytes: Buffer) => iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8');

export const openPlainText = (content: Buffer): OpenDocument => ({
  text: () => [decodeText(content.subarray(0, limits.characters * MOST_BYTES_PER_CHARACTER))],
});
