import type { Readable } from 'node:stream';

/** First and last byte, both included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Bytes by key. A key is written once, and the store is never listed. */
export interface Storage {
  /** Resolves once the bytes would survive a power cut. */
  write(key: string, source: AsyncIterable<Uint8Array>): Promise<void>;
  /** Rejects, before any byte flows, when the key is missing. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  remove(key: string): Promise<void>;
}
