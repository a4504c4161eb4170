import type { Folder } from '@pabal/contract/drive/folders';
import type { Share } from '@pabal/contract/drive/shares';
import { useIdentity } from '@/src/api/session';
import { observable, useObservable } from '@/src/utils/observable';

const chosen = observable<Record<string, Share | undefined>>({});

/** The one partner that the host adds files for. It lasts through subfolders, so that opening one never widens it. */
export function useAudience({ rootId, shareId }: Folder) {
  const key = `${useIdentity().member.id} ${rootId}`;
  const share = useObservable(chosen)[key];
  const choose = (next: Share | undefined) => chosen.set({ ...chosen.get(), [key]: next });
  // A private folder has its own partner.
  return [shareId ? undefined : share, choose] as const;
}
