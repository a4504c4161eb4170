import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFile } from '@/src/files/local-file';

// The pickers leave files in the cache, which the system may empty.
const folder = () => new Directory(Paths.document, 'draft-attachments');

function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

/** The bytes of drafts' attachments, by id. */
export const keptFiles = {
  async write(id: string, { uri }: LocalFile) {
    folder().create({ idempotent: true });
    await new File(uri).copy(new File(folder(), id));
  },
  read(id: string): Promise<Pick<LocalFile, 'uri' | 'blob'> | undefined> {
    const file = new File(folder(), id);
    return Promise.resolve(file.exists ? { uri: file.uri } : undefined);
  },
  remove: (id: string) => remove(new File(folder(), id)),
  clear: () => remove(folder()),
};
