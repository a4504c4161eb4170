import { useState, useSyncExternalStore } from 'react';
import { useIdentity } from '@/src/api/session';
import { useUrlState } from '@/src/hooks/use-url-state';
import { newId } from '@/src/utils/new-id';
import { useObservable } from '@/src/utils/observable';
import type { Draft, DraftSlot } from './draft';
import { draftIn, drafts, editsElsewhere, keyOf } from './draft-store';

/** The member's drafts of one kind, queued or not, newest first. */
export function useDrafts<Values>(kind: string) {
  const { member } = useIdentity();
  return (useObservable(drafts) ?? [])
    .filter((draft) => draft.authorId === member.id && draft.kind === kind)
    .sort((a, b) => b.savedAt.localeCompare(a.savedAt)) as Draft<Values>[];
}

export const useDraft = (slot: DraftSlot) => useSyncExternalStore(drafts.subscribe, () => draftIn(slot));

export interface FormSlot extends DraftSlot {
  /** Key the form by it, so that it starts afresh from what another tab has typed. */
  formKey: string;
  onSaved: () => void;
}

/**
 * A form's slot; undefined until the device's drafts have been read. A form for a new record gives no
 * `recordId`, and its draft is then named in the URL as `?draft=`, so that a reload finds it again.
 */
export function useDraftSlot(kind: string, recordId?: string): FormSlot | undefined {
  const { member } = useIdentity();
  const [namedId, nameInUrl] = useUrlState('draft');
  const [freshId] = useState(newId);
  const areRead = useSyncExternalStore(drafts.subscribe, () => drafts.get() !== undefined);
  const knownId = recordId || namedId;
  const onSaved = () => void (knownId || nameInUrl(freshId));
  const slot = { authorId: member.id, kind, id: knownId || freshId };
  const formKey = `${slot.id} ${useObservable(editsElsewhere)[keyOf(slot)] ?? 0}`;
  return areRead ? { ...slot, formKey, onSaved } : undefined;
}
