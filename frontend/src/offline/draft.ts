import type { Endpoint, InputOf } from '@pabal/contract/core/endpoint';
import type { LocalFile } from '@/src/files/local-file';
import { newId } from '@/src/utils/new-id';

/** An attachment whose bytes are in the device's lasting storage. */
export type KeptFile = Pick<LocalFile, 'name' | 'size' | 'mime' | 'original'> & { id: string };

/** The request of a queued draft. It is plain data, so it can be sent after a restart. */
export interface QueuedCall {
  endpoint: Pick<Endpoint, 'method' | 'path'>;
  input: { attachmentIds?: string[] };
  idempotencyKey: string;
  /** Still to be uploaded and added to the input's `attachmentIds`. */
  files: KeptFile[];
}

export const queuedCall = <E extends Endpoint>(
  { method, path }: E,
  input: InputOf<E> & object,
  { files = [] }: { files?: KeptFile[] } = {},
): QueuedCall => ({ endpoint: { method, path }, input, idempotencyKey: newId(), files });

/** Where one form keeps its draft. */
export interface DraftSlot {
  authorId: string;
  kind: string;
  id: string;
}

export interface Draft<Values = object> extends DraftSlot {
  values: Values & { files?: KeptFile[] };
  savedAt: string;
  /** Set while the draft is queued. */
  call?: QueuedCall;
  /** Its call has left the device, so the server may have it although no answer came. */
  wasTried?: boolean;
  /** Why it came back from the queue. */
  reason?: string;
}

export const isQueued = (draft: Draft) => draft.call !== undefined;
