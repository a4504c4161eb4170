import { File } from 'expo-file-system';
import type { LocalFile } from './local-file';

export const contentAt = (uri: string): Promise<Pick<LocalFile, 'uri' | 'size' | 'blob'>> =>
  Promise.resolve({ uri, size: new File(uri).size });
