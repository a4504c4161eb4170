// 본 제품은 한글과컴퓨터의 한글 문서 파일(.hwp) 공개 문서를 참고하여 개발하였습니다.
import { createDecipheriv } from 'node:crypto';
import { constants, createInflateRaw } from 'node:zlib';
import { limits } from '../limits';
import { unreadableUnless } from '../open-document';

const FLAGS_OFFSET = 36;
const COMPRESSED = 1 << 0;
const FOR_DISTRIBUTION = 1 << 2;
/** By password, DRM, certificate, or certificate DRM. */
const ENCRYPTED = (1 << 1) | (1 << 4) | (1 << 8) | (1 << 10);

const PARAGRAPH_TEXT_TAG = 67;
const SIZE_FOLLOWS = 0xfff;
const KEY_RECORD_BYTES = 4 + 256;

/** A tab, a field, or the anchor of a table or picture: eight code units each. */
const WIDE_CONTROL = /[\x01-\x09\x0B\x0C\x0E-\x17][^]{7}/g;

export const isLockedHwp = (header: Buffer) => (header.readUInt32LE(FLAGS_OFFSET) & ENCRYPTED) !== 0;

/** A file for distribution carries its own key, masked with runs drawn from Visual C's `rand`. */
function decipher(section: Buffer) {
  const masked = section.subarray(4, KEY_RECORD_BYTES);
  const seed = masked.readUInt32LE(0);
  let state = seed;
  const rand = () => ((state = Math.imul(state, 214013) + 2531011) >> 16) & 0x7fff;

  const mask = Buffer.alloc(masked.length);
  for (let at = 0; at < mask.length;) {
    mask.fill(rand() & 0xff, at);
    at += (rand() & 0x0f) + 1;
  }

  const keyAt = 4 + (seed & 0x0f);
  const key = masked.map((byte, at) => byte ^ mask.readUInt8(at)).subarray(keyAt, keyAt + 16);
  return createDecipheriv('aes-128-ecb', key, null)
    .setAutoPadding(false)
    .update(section.subarray(KEY_RECORD_BYTES));
}

async function inflate(packed: Buffer, room: number) {
  const chunks = [];
  const inflating = createInflateRaw({ finishFlush: constants.Z_SYNC_FLUSH, chunkSize: 1 << 20 }).end(packed);
  for await (const chunk of inflating as AsyncIterable<Buffer>) {
    room -= chunk.length;
    unreadableUnless(room >= 0, 'too_large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Cells, text boxes, headers and notes all keep their paragraphs in the same flat run of records. */
function* paragraphsIn(records: Buffer) {
  for (let at = 0; at + 4 <= records.length;) {
    const head = records.readUInt32LE(at);
    const isLong = head >>> 20 === SIZE_FOLLOWS;
    const start = at + (isLong ? 8 : 4);
    at = start + (isLong ? records.readUInt32LE(at + 4) : head >>> 20);
    if ((head & 0x3ff) !== PARAGRAPH_TEXT_TAG) continue;

    yield records
      .toString('utf16le', start, at)
      .replace(WIDE_CONTROL, (control) => (control.startsWith('\t') ? '\t' : ''))
      .replaceAll('\x18', '-')
      .replace(/[\x1E\x1F]/g, ' ')
      .replace(/\r?$/, '\n');
  }
}

export async function* hwpText(header: Buffer, stream: (path: string) => Buffer | undefined) {
  const flags = header.readUInt32LE(FLAGS_OFFSET);
  const folder = flags & FOR_DISTRIBUTION ? 'ViewText' : 'BodyText';
  let room = limits.unpackedBytes;

  for (let index = 0; ; index++) {
    const stored = stream(`${folder}/Section${index}`);
    if (!stored) return unreadableUnless(index > 0, 'damaged');
    const packed = flags & FOR_DISTRIBUTION ? decipher(stored) : stored;
    const records = flags & COMPRESSED ? await inflate(packed, room) : packed;
    room -= records.length;
    yield* paragraphsIn(records);
  }
}
