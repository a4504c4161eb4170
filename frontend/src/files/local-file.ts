import dayjs from 'dayjs';
import type { ReactNode } from 'react';

/** A file on this device that has not been uploaded. */
export interface LocalFile {
  name: string;
  size: number;
  mime: string;
  /** A `file:` address on a phone, and a `blob:` address in a browser. */
  uri: string;
  /** In a browser. */
  blob?: Blob;
  /** The folders above it, when it came in a dropped folder. */
  folders?: string[];
  /** A picture is compressed on its way up unless this is set. */
  original?: boolean;
}

export const newShotName = () => `${dayjs().format('YYYYMMDD_HHmmss')}.jpg`;

export const fromBrowserFile = (file: File, folders?: string[]): LocalFile => ({
  name: file.name.normalize('NFC'),
  size: file.size,
  mime: file.type,
  uri: URL.createObjectURL(file),
  blob: file,
  folders,
});

export interface Redrawing {
  scaleFor: (upright: { width: number; height: number }) => number;
  /** Of a JPEG, up to 1. */
  quality: number;
}

export interface DropZoneProps {
  /** Without it, nothing can be dropped. */
  onDrop?: (files: LocalFile[]) => unknown;
  /** Fills the screen. */
  grow?: boolean;
  children: ReactNode;
}
