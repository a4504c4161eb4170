import type { Endpoint } from '@pabal/contract/core/endpoint';
import { ApiError, isTransient, messageOf } from '@/src/api/api-error';
import { call } from '@/src/api/client';
import { uploadFile } from '@/src/files/upload-file';
import { observable } from '@/src/utils/observable';
import type { Draft, DraftSlot, KeptFile, QueuedCall } from './draft';
import { discardDraft, draftIn, keyOf, writeDraft } from './draft-store';
import { keptFiles } from './kept-files';
import { translate } from './strings';

export type Outcome = { state: 'sent'; answer: unknown } | { state: 'waiting' | 'refused'; error?: unknown };

/** The attachment on its way up, and how much of it has gone. */
export const uploading = observable<{ id: string; progress: number } | undefined>(undefined);

/** Returns the call with this file moved from its `files` to its `attachmentIds`. */
async function upload(file: KeptFile, queued: QueuedCall, as: string): Promise<QueuedCall> {
  const { input, files, idempotencyKey } = queued;
  const content = await keptFiles.read(file.id);
  if (!content) throw new ApiError(410, 'file_gone', translate('fileGone', { name: file.name }));
  const { id } = await uploadFile(
    { ...file, ...content },
    {},
    {
      as,
      idempotencyKey: `${idempotencyKey}:${file.id}`,
      onUploadProgress: ({ progress = 0 }) => uploading.set({ id: file.id, progress }),
    },
  ).finally(() => uploading.set(undefined));
  return {
    ...queued,
    files: files.filter((other) => other.id !== file.id),
    input: { ...input, attachmentIds: [...(input.attachmentIds ?? []), id] },
  };
}

/** Stores each upload as it ends, so that a restart goes on from there. */
async function sendRest(slot: DraftSlot): Promise<Outcome> {
  const queued = draftIn(slot)?.call;
  if (!queued) return { state: 'waiting' };
  const { endpoint, input, idempotencyKey } = queued;
  const [file] = queued.files;

  // During a request, the draft may be edited, deleted, or sent by another tab.
  function unchanged() {
    const draft = draftIn(slot);
    return draft?.call?.idempotencyKey === idempotencyKey ? draft : undefined;
  }
  async function record(change: Partial<Draft>) {
    const draft = unchanged();
    if (draft) await writeDraft({ ...draft, ...change });
  }

  try {
    if (file) {
      await record({ call: await upload(file, queued, slot.authorId) });
      return await sendRest(slot);
    }
    await record({ wasTried: true });
    const answer = await call(endpoint as Endpoint, input, { as: slot.authorId, idempotencyKey });
    if (unchanged()) await discardDraft(slot);
    return { state: 'sent', answer };
  } catch (error) {
    if (isTransient(error)) return { state: 'waiting', error };
    await record({ call: undefined, wasTried: false, reason: messageOf(error) });
    return { state: 'refused', error };
  }
}

const underWay = new Map<string, Promise<Outcome>>();

export const isUnderWay = (slot: DraftSlot) => underWay.has(keyOf(slot));

/** Sends a queued draft. However often this runs, in however many tabs, the server acts on it once. */
export function sendQueued(slot: DraftSlot) {
  const key = keyOf(slot);
  const sending: Promise<Outcome> = Promise.resolve(underWay.get(key))
    .then(() => sendRest(slot))
    .finally(() => underWay.get(key) === sending && underWay.delete(key));
  underWay.set(key, sending);
  return sending;
}
