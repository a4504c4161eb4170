import type { LocalFile } from '@/src/files/local-file';

const STORE = 'draft-attachments';

function openDatabase() {
  return new Promise<IDBDatabase>((resolve, reject) => {
    const opening = indexedDB.open('pabal');
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    opening.onsuccess = () => resolve(opening.result);
    opening.onerror = () => reject(new Error('IndexedDB did not open', { cause: opening.error }));
  });
}

async function inStore<Result>(mode: IDBTransactionMode, ask: (store: IDBObjectStore) => IDBRequest<Result>) {
  const database = await openDatabase();
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(STORE, mode);
    const request = ask(transaction.objectStore(STORE));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(new Error('IndexedDB refused', { cause: transaction.error }));
  }).finally(() => database.close());
}

/** The bytes of drafts' attachments, by id. */
export const keptFiles = {
  async write(id: string, { blob }: LocalFile) {
    // A picked file only points at the disk, where it may change or go.
    const copy = blob && new Blob([await blob.arrayBuffer()], { type: blob.type });
    await inStore('readwrite', (store) => store.put(copy, id));
  },
  async read(id: string) {
    const blob = await inStore('readonly', (store) => store.get(id) as IDBRequest<Blob | undefined>);
    return blob && { blob, uri: URL.createObjectURL(blob) };
  },
  remove: (id: string) => inStore('readwrite', (store) => store.delete(id)),
  clear: () => inStore('readwrite', (store) => store.clear()),
};
