import type { FileRecord } from '@pabal/contract/files';
import { currentMemberId, onSignOut, signIn } from '@/src/api/session';
import { newId } from '@/src/utils/new-id';
import { observable } from '@/src/utils/observable';
import type { LocalFile } from './local-file';
import { uploadFile, type UploadTarget } from './upload-file';

const AT_ONCE = 3;

interface Order {
  target?: UploadTarget;
  /** A field that shows these uploads itself. The others appear in the shell's tray. */
  fieldId?: string;
  /** Part of the upload: if it throws, the retry chip runs it again with the same key. */
  onUploaded?: (file: FileRecord, attempt: { idempotencyKey: string; as?: string }) => unknown;
}

export interface QueuedUpload extends Order {
  id: string;
  memberId?: string;
  file: LocalFile;
  state: 'waiting' | 'sending' | 'failed';
  progress: number;
  error?: unknown;
  controller: AbortController;
}

/** Uploads that have not finished. They go on when their screen is left. */
export const uploads = observable<QueuedUpload[]>([]);

/** Grows with each finished upload, so that lists can be read again. */
export const finishedUploads = observable(0);

const update = (id: string, change: Partial<QueuedUpload>) =>
  uploads.set(uploads.get().map((upload) => (upload.id === id ? { ...upload, ...change } : upload)));

const drop = (id: string) => uploads.set(uploads.get().filter((upload) => upload.id !== id));

async function send({ id, memberId, file, target = {}, controller, onUploaded }: QueuedUpload) {
  update(id, { state: 'sending', progress: 0 });
  try {
    const attempt = { idempotencyKey: id, as: memberId };
    const uploaded = await uploadFile(file, target, {
      ...attempt,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => update(id, { progress }),
    });
    await onUploaded?.(uploaded, attempt);
    drop(id);
    finishedUploads.set(finishedUploads.get() + 1);
  } catch (error) {
    update(id, { state: 'failed', error });
  }
  sendNext();
}

function sendNext() {
  const inState = (state: QueuedUpload['state']) => uploads.get().filter((upload) => upload.state === state);
  const ready = inState('waiting').filter(({ memberId }) => memberId === currentMemberId());
  for (const upload of ready.slice(0, AT_ONCE - inState('sending').length)) void send(upload);
}

export function queueUploads(files: LocalFile[], order: Order = {}) {
  const memberId = currentMemberId();
  const added = files.map((file): QueuedUpload => ({
    ...order,
    id: newId(),
    memberId,
    file,
    state: 'waiting',
    progress: 0,
    controller: new AbortController(),
  }));
  uploads.set([...uploads.get(), ...added]);
  sendNext();
}

export function retryUpload({ id }: QueuedUpload) {
  update(id, { state: 'waiting', progress: 0, error: undefined });
  sendNext();
}

export function cancelUpload({ id, controller }: QueuedUpload) {
  drop(id);
  controller.abort();
}

// Uploads wait while their member has switched to another organization.
signIn.subscribe(sendNext);
onSignOut(() => uploads.get().forEach(cancelUpload));
