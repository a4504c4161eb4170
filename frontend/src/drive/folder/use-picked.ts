import type { DriveItem } from '@pabal/contract/drive/items';
import { MAX_SELECTION } from '@pabal/contract/drive/limits';
import { useState } from 'react';
import { toast } from '@/src/components/overlays/toasts';
import { translate } from './strings';

export type Picked = ReturnType<typeof usePicked>;

/** The ticked rows of a list. One that leaves the list is no longer picked. */
export function usePicked(listed: DriveItem[] = []) {
  // Undefined until somebody starts to pick, because a phone shows no boxes before that.
  const [ids, setIds] = useState<string[]>();
  const items = ids ? listed.filter((item) => ids.includes(item.id)) : [];

  function set(wanted: DriveItem[]) {
    if (wanted.length > MAX_SELECTION)
      toast(translate('mostSelected', { count: MAX_SELECTION }), { tone: 'amber' });
    setIds(wanted.slice(0, MAX_SELECTION).map((item) => item.id));
  }

  return {
    items,
    isPicking: ids !== undefined,
    hasAll: items.length > 0 && items.length === Math.min(listed.length, MAX_SELECTION),
    toggle: (item: DriveItem) =>
      set(items.includes(item) ? items.filter((other) => other !== item) : [...items, item]),
    setAll: (isOn: boolean) => set(isOn ? listed : []),
    stop: () => setIds(undefined),
  };
}
