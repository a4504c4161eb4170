import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import type { DriveItem } from '@pabal/contract/drive/items';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { call } from '@/src/api/client';
import { useIdentity } from '@/src/api/session';

/** What the top of each shared folder was told, so that its subfolders mark the same files. */
const earlierVisits = new Map<string, string>();

/** Records a visit to a shared folder, and tells which files others have added since the one before. */
export function useIsNew({ id, rootId, area }: Folder) {
  const memberId = useIdentity().member.id;
  const [since, setSince] = useState<string>();

  useFocusEffect(
    useCallback(() => {
      if (area !== 'webdrive') return;
      const key = `${memberId} ${rootId}`;
      // Offline, the marks simply stay as they are.
      const visit = () => call(driveApi.visit, { id }, { as: memberId }).catch(() => undefined);

      void visit().then((answer) => {
        if (!answer) return;
        if (id === rootId || !earlierVisits.has(key)) earlierVisits.set(key, answer.lastSeenAt ?? '');
        setSince(earlierVisits.get(key));
      });
      // What arrived while the screen was in front has been seen too.
      return () => void visit();
    }, [area, id, memberId, rootId]),
  );

  return ({ kind, uploadedBy, updatedAt }: DriveItem) =>
    kind === 'file' && uploadedBy !== memberId && since !== undefined && updatedAt > since;
}
