import clamp from 'lodash/clamp';
import type { ReactNode, Ref } from 'react';
import { space } from '@/src/theme';
import type { ShownFile } from './content';

export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 4;
export const ZOOM_STEPS = [MIN_ZOOM, 0.75, 1, 1.5, 2, 3, MAX_ZOOM];
export const PAGE_GAP = space.sm;
export const READING_WIDTH = 860;

export interface Size {
  width: number;
  height: number;
}

export interface PagesProps {
  file: ShownFile;
  aspectRatios: number[];
  zoom: number;
  /** A new object for each request, so that the same page can be asked for twice. */
  goTo?: { page: number };
  onZoom: (zoom: number) => void;
  onPage: (page: number) => void;
}

export interface ZoomAreaHandle {
  scrollTo: (y: number) => void;
}

export interface ZoomAreaProps {
  ref: Ref<ZoomAreaHandle>;
  label: string;
  viewport: Size;
  content: Size;
  onScroll: (y: number) => void;
  /** When a pinch ends, with how much it spread. */
  onPinch: (factor: number) => void;
  children: ReactNode;
}

export const clampZoom = (zoom: number) => clamp(zoom, MIN_ZOOM, MAX_ZOOM);

/** Stacks pages of one width in the middle of the viewport. */
export function layOutPages(aspectRatios: number[], viewport: Size, width: number) {
  const stackHeight = aspectRatios.reduce((sum, ratio) => sum + width / ratio + PAGE_GAP, PAGE_GAP);
  const content = {
    width: Math.max(viewport.width, width + 2 * PAGE_GAP),
    height: Math.max(viewport.height, stackHeight),
  };

  let bottom = (content.height - stackHeight) / 2;
  const frames = aspectRatios.map((ratio, index) => {
    const top = bottom + PAGE_GAP;
    bottom = top + width / ratio;
    return { page: index + 1, top, left: (content.width - width) / 2, width, height: width / ratio };
  });

  return {
    content,
    frames,
    /** The pages in view, and within one screen of it. */
    framesNear: (y: number) =>
      frames.filter(({ top, height }) => top + height > y - viewport.height && top < y + 2 * viewport.height),
    /** The first page of which enough is left in view; at the very end, the last. */
    pageAt(y: number) {
      if (y > 0 && y + viewport.height >= content.height - 1) return frames.length;
      return (
        frames.find(({ top, height }) => top + height - y > Math.min(height, viewport.height) / 2)?.page ?? 1
      );
    },
  };
}

/** The scroll offset that keeps the same spot in the middle when content changes length. The start stays the start. */
export const recentred = (offset: number, visible: number, before: number, after: number) =>
  offset === 0 && before > visible ? 0 : ((offset + visible / 2) * after) / before - visible / 2;
