import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { allMemberKeys, memberKey } from '@/src/api/member-storage';
import { onSignOut } from '@/src/api/session';
import { observable } from '@/src/utils/observable';
import type { Draft, DraftSlot } from './draft';
import { keptFiles } from './kept-files';

// Each draft has a key of its own, so two tabs never write over each other's.
export const keyOf = ({ authorId, kind, id }: DraftSlot) => memberKey(authorId, `draft:${kind}:${id}`);
const isDraftKey = (key: string) => key.includes(':draft:');

/** Every member's drafts on this device. Undefined until they have been read. */
export const drafts = observable<Draft[] | undefined>(undefined);

export async function readDrafts() {
  const stored = await AsyncStorage.multiGet((await allMemberKeys()).filter(isDraftKey));
  const all = stored.flatMap(([, json]) => (json ? (JSON.parse(json) as Draft) : []));
  drafts.set(all);
  return all;
}

export const draftIn = (slot: DraftSlot) => drafts.get()?.find((draft) => keyOf(draft) === keyOf(slot));

const allBut = (slot: DraftSlot) => (drafts.get() ?? []).filter((draft) => keyOf(draft) !== keyOf(slot));

export function writeDraft(draft: Draft) {
  drafts.set([...allBut(draft), draft]);
  return AsyncStorage.setItem(keyOf(draft), JSON.stringify(draft));
}

export async function discardDraft(slot: DraftSlot) {
  const files = draftIn(slot)?.values.files ?? [];
  drafts.set(allBut(slot));
  await AsyncStorage.removeItem(keyOf(slot));
  await Promise.all(files.map((file) => keptFiles.remove(file.id)));
}

onSignOut(() => {
  drafts.set([]);
  return keptFiles.clear();
});

/** How often another tab has typed in each draft, by its key. */
export const editsElsewhere = observable<Record<string, number>>({});

const valuesIn = (json: string | null) => json && JSON.stringify((JSON.parse(json) as Draft).values);

async function followOtherTab({ key, oldValue, newValue }: StorageEvent) {
  if (key !== null && !isDraftKey(key)) return;
  await readDrafts();
  if (!key || !newValue || valuesIn(newValue) === valuesIn(oldValue)) return;
  editsElsewhere.set({ ...editsElsewhere.get(), [key]: (editsElsewhere.get()[key] ?? 0) + 1 });
}

if (Platform.OS === 'web') window.addEventListener('storage', (event) => void followOtherTab(event));
