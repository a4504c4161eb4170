import type { LocalFile, Redrawing } from './local-file';

// In a browser, expo-image-manipulator resizes in script, which stalls the page, and never frees its copies.
export async function redrawPicture(file: LocalFile, { scaleFor, quality }: Redrawing): Promise<LocalFile> {
  const picture = await createImageBitmap(await (await fetch(file.uri)).blob());
  try {
    const scale = scaleFor(picture);
    const canvas = new OffscreenCanvas(Math.round(picture.width * scale), Math.round(picture.height * scale));
    const pen = canvas.getContext('2d');
    if (!pen) return file;
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: file.mime, quality });
    return { ...file, blob, size: blob.size };
  } finally {
    picture.close();
  }
}
