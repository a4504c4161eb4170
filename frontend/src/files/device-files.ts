import { Directory, File, Paths } from 'expo-file-system';
import { onSignOut } from '@/src/api/session';
import type { LocalFile } from './local-file';

// Each of these libraries keeps a copy of what was chosen, in a cache folder named after it.
onSignOut(() => {
  for (const library of ['DocumentPicker', 'ImagePicker', 'ImageManipulator']) {
    const copies = new Directory(Paths.cache, library);
    if (copies.exists) copies.delete();
  }
});

export const contentAt = (uri: string): Promise<Pick<LocalFile, 'uri' | 'size' | 'blob'>> =>
  Promise.resolve({ uri, size: new File(uri).size });
