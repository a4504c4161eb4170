import sharp from 'sharp';
import { limits } from '../limits';
import { Unreadable, unreadableUnless, type DrawnPages, type OpenDocument } from '../open-document';
import { pixelHeights } from './tiff-resolution';

const MAX_TIFF_PAGES = 1000;
// A larger PNG is a photograph.
const MAX_LINE_ART_BYTES = 2 * 1024 * 1024;

// Its cache would hold one file's pixels against the next file's memory limit.
sharp.cache(false);

function aspectRatioOf({ width, height }: { width: number; height: number }) {
  unreadableUnless(width * height <= limits.pixels, 'too_large');
  return width / height;
}

/** TIFF has many variants that libvips leaves out, and a sound file must not be called damaged. */
function unsupported(): never {
  throw new Unreadable('unsupported');
}

async function decodeHeic(content: Buffer): Promise<DrawnPages> {
  const { default: heic } = await import('heic-decode');
  const images = await heic.all({ buffer: content });
  images.dispose();
  return {
    aspectRatios: images.slice(0, 1).map(aspectRatioOf),
    async draw() {
      const { data, width, height } = await heic({ buffer: content });
      return sharp(data, { raw: { width, height, channels: 4 } });
    },
  };
}

// Every page's size is checked from its header before any is drawn.
const load = (content: Buffer, page = 0) =>
  sharp(content, { page, autoOrient: true, failOn: 'none', limitInputPixels: false });

async function decodeTiff(content: Buffer): Promise<DrawnPages> {
  const { pages = 1 } = await load(content).metadata().catch(unsupported);
  unreadableUnless(pages <= MAX_TIFF_PAGES, 'too_large');
  const stretches = pixelHeights(content, pages);

  async function sizeOf(page: number) {
    const { width, height } = (await load(content, page).metadata()).autoOrient;
    return { width, height: Math.round(height * (stretches[page] ?? 1)) };
  }

  const aspectRatios = [];
  for (let page = 0; page < pages; page++) aspectRatios.push(aspectRatioOf(await sizeOf(page)));
  await load(content).extract({ left: 0, top: 0, width: 1, height: 1 }).raw().toBuffer().catch(unsupported);

  return {
    aspectRatios,
    async draw(page) {
      if (stretches[page] === 1) return load(content, page);
      const stretched = load(content, page).resize({ ...(await sizeOf(page)), fit: 'fill' });
      return sharp(await stretched.png({ compressionLevel: 1 }).toBuffer());
    },
  };
}

async function decode(content: Buffer, mime: string): Promise<DrawnPages> {
  if (mime.startsWith('image/hei')) return decodeHeic(content);
  if (mime === 'image/tiff') return decodeTiff(content);
  return {
    aspectRatios: [aspectRatioOf((await load(content).metadata()).autoOrient)],
    draw: () => load(content),
  };
}

export const openPicture = (content: Buffer, mime: string): OpenDocument => ({
  pages: () => decode(content, mime),
  isLineArt: mime === 'image/png' && content.length <= MAX_LINE_ART_BYTES,
});
