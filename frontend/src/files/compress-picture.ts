import type { LocalFile, Redrawing } from './local-file';
import { redrawPicture } from './redraw-picture';

const A4_AT_300_DPI = { long: 3508, short: 2480 };

const forPrinting: Redrawing = {
  quality: 0.8,
  // Covering the page, and not fitting inside it, keeps a long receipt legible.
  scaleFor: ({ width, height }) =>
    Math.min(
      1,
      Math.max(A4_AT_300_DPI.long / Math.max(width, height), A4_AT_300_DPI.short / Math.min(width, height)),
    ),
};

export const isCompressible = ({ mime }: LocalFile) => mime === 'image/jpeg' || mime === 'image/png';

/** Shrinks a picture until it just covers A4, upright. The result is never larger than the original. */
export async function compressPicture(file: LocalFile): Promise<LocalFile> {
  // A picture that the device cannot decode is still a file worth keeping.
  const redrawn = await redrawPicture(file, forPrinting).catch(() => file);
  return redrawn.size < file.size ? redrawn : file;
}
