import type { NoPreviewReason } from '@pabal/contract/previews';
import type { Sharp } from 'sharp';

export interface DrawnPages {
  aspectRatios: number[];
  /** An upright page, counted from zero. */
  draw(index: number): Sharp | Promise<Sharp>;
}

/** What a format can do with one file. */
export interface OpenDocument {
  /** In pieces, so that reading can stop once there is enough. */
  text?: () => AsyncIterable<string> | Iterable<string>;
  pages?: () => Promise<DrawnPages>;
  /** Of a PDF, whose pages the app draws. */
  pdfAspectRatios?: () => Promise<number[]>;
  /** Set for drawings and screenshots, which JPEG would smear. */
  isLineArt?: boolean;
  close?: () => unknown;
}

export class Unreadable extends Error {
  constructor(readonly reason: NoPreviewReason) {
    super(reason);
  }
}

export function unreadableUnless(condition: unknown, reason: NoPreviewReason): asserts condition {
  if (!condition) throw new Unreadable(reason);
}
