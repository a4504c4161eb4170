import sharp from 'sharp';

const plain = (width, height, background) => ({ create: { width, height, channels: 4, background } });

/** As a phone held upright takes it: stored on its side, with a note to turn it. Upright, its top half is red. */
export const sidewaysPhoto = () =>
  sharp(plain(4400, 3300, 'blue'))
    .composite([{ input: plain(2200, 3300, 'red'), gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();

export const clearPng = (options) =>
  sharp(plain(800, 600, 'transparent'))
    .png(options)
    .toBuffer();

/** What a picture's stored pixels look like, whatever its metadata says. */
export async function lookAt(bytes) {
  const { format, width, height } = await sharp(bytes).metadata();
  const corner = sharp(bytes).extract({ left: width - 1, top: 0, width: 1, height: 1 });
  const topRight = [...(await corner.ensureAlpha().raw().toBuffer())].map((value) => Math.round(value / 255));
  return { format, width, height, topRight };
}
