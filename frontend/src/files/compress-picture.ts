import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { contentAt } from './device-files';
import type { LocalFile } from './local-file';

const A4_AT_300_DPI = { long: 3508, short: 2480 };
const formats: Partial<Record<string, SaveFormat>> = {
  'image/jpeg': SaveFormat.JPEG,
  'image/png': SaveFormat.PNG,
};

export const isCompressible = (file: LocalFile) => file.mime in formats;

/** Shrinks a picture until it just covers A4, upright. The result is never larger than the original. */
export async function compressPicture(file: LocalFile): Promise<LocalFile> {
  const editor = ImageManipulator.manipulate(file.uri);
  try {
    const { width, height } = await editor.renderAsync();
    // Covering the page, and not fitting inside it, keeps a long receipt legible.
    const scale = Math.max(
      A4_AT_300_DPI.long / Math.max(width, height),
      A4_AT_300_DPI.short / Math.min(width, height),
    );
    if (scale < 1) editor.resize({ width: Math.round(width * scale) });
    const { uri } = await (
      await editor.renderAsync()
    ).saveAsync({ format: formats[file.mime], compress: 0.8 });
    const compressed = await contentAt(uri);
    return compressed.size < file.size ? { ...file, ...compressed } : file;
  } catch {
    // A picture that the device cannot decode is still a file worth keeping.
    return file;
  } finally {
    editor.release();
  }
}
