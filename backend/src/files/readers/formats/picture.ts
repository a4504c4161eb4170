import sharp from 'sharp';
import { limits } from '../limits';
import { unreadableUnless, type DrawnPages, type OpenDocument } from '../open-document';

const MAX_TIFF_PAGES = 1000;
// A larger PNG is a photograph.
const MAX_LINE_ART_BYTES = 2 * 1024 * 1024;

// Its cache would hold one file's pixels against the next file's memory limit.
sharp.cache(false);

function aspectRatioOf({ width, height }: { width: number; height: number }) {
  unreadableUnless(width * height <= limits.pixels, 'too_large');
  return width / height;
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

async function decode(content: Buffer): Promise<DrawnPages> {
  // Every page's size is checked here, from its header, before any is drawn.
  const draw = (page: number) =>
    sharp(content, { page, autoOrient: true, failOn: 'none', limitInputPixels: false });
  const { format, pages = 1 } = await draw(0).metadata();
  // The frames of an animation are not pages.
  const pageCount = format === 'tiff' ? pages : 1;
  unreadableUnless(pageCount <= MAX_TIFF_PAGES, 'too_large');

  const aspectRatios = [];
  for (let page = 0; page < pageCount; page++)
    aspectRatios.push(aspectRatioOf((await draw(page).metadata()).autoOrient));
  return { aspectRatios, draw };
}

export const openPicture = (content: Buffer, mime: string): OpenDocument => ({
  pages: () => (mime.startsWith('image/hei') ? decodeHeic(content) : decode(content)),
  isLineArt: mime === 'image/png' && content.length <= MAX_LINE_ART_BYTES,
});
