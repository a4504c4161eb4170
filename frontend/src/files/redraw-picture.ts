import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { contentAt } from './device-files';
import type { LocalFile, Redrawing } from './local-file';

export async function redrawPicture(file: LocalFile, { scaleFor, quality }: Redrawing): Promise<LocalFile> {
  const editor = ImageManipulator.manipulate(file.uri);
  try {
    const picture = await editor.renderAsync();
    const scale = scaleFor(picture);
    if (scale < 1) editor.resize({ width: Math.round(picture.width * scale) });
    const format = file.mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await (await editor.renderAsync()).saveAsync({ format, compress: quality });
    return { ...file, ...(await contentAt(uri)) };
  } finally {
    editor.release();
  }
}
