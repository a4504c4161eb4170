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

async function upload(file: KeptFile, { idempotencyKey }: QueuedCall, as: string) {
  const content = await keptFiles.read(file.id);
  if (!content) throw new ApiError(410, 'file_gone', translate('fileGone', { name: file.name }));
  return uploadFile(
    { ...file, ...content },
    {},
    {
      as,
      idempotencyKey: `${idempotencyKey}:${file.id}`,
      onUploadProgress: ({ progress = 0 }) => uploading.set({ id: file.id, progress }),
    },
  ).finally(() => uploading.set(undefined));
}

/** Uploads one file or makes one call. Returns the calls that are left after it. */
async function advance(first: QueuedCall, later: QueuedCall[], as: string) {
  const [file, ...files] = first.files;
  if (file) {
    const attachmentIds = [...(first.input.attachmentIds ?? []), (await upload(file, first, as)).id];
    return { calls: [{ ...first, files, input: { ...first.input, attachmentIds } }, ...later] };
  }

  const { endpoint, input, idempotencyKey } = first;
  return { calls: later, answer: await call(endpoint as Endpoint, input, { as, idempotencyKey }) };
}

async function sendRest(slot: DraftSlot): Promise<Outcome> {
  const [first, ...later] = draftIn(slot)?.calls ?? [];
  if (!first) return { state: 'waiting' };

  // During a request, the draft may be edited, deleted, or sent by another tab.
  function unchanged() {
    const draft = draftIn(slot);
    return draft?.calls[0]?.idempotencyKey === first?.idempotencyKey ? draft : undefined;
  }
  async function record(change: Partial<Draft>) {
    const draft = unchanged();
    if (draft) await writeDraft({ ...draft, ...change });
  }

  try {
    if (first.files.length === 0) await record({ wasTried: true });
    const { calls, answer } = await advance(first, later, slot.authorId);
    if (calls.length === 0) {
      if (unchanged()) await discardDraft(slot);
      return { state: 'sent', answer };
    }
    await record({ calls });
  } catch (error) {
    if (isTransient(error)) return { state: 'waiting', error };
    await record({ calls: [], wasTried: false, reason: messageOf(error) });
    return { state: 'refused', error };
  }
  return sendRest(slot);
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
