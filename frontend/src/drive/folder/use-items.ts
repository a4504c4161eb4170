import { driveApi } from '@pabal/contract/drive';
import type { DriveItem, ItemSort } from '@pabal/contract/drive/items';
import { useMemo } from 'react';
import { useList, type ListQuery } from '@/src/api/queries';

/** A folder's content as one list: every subfolder, then the files. */
export function useItems(query: { folderId: string; sort: ItemSort; q: string }): ListQuery<DriveItem> {
  const options = { keepPrevious: true };
  // Folders have no size.
  const folderSort = query.sort === 'largest' ? 'name' : query.sort;
  const folders = useList(driveApi.items, { ...query, kind: 'folder', sort: folderSort }, options);
  const files = useList(driveApi.items, { ...query, kind: 'file' }, options);

  return {
    items: useMemo(
      () => folders.items && files.items && [...folders.items, ...(folders.hasMore ? [] : files.items)],
      [folders.items, folders.hasMore, files.items],
    ),
    error: folders.error ?? files.error,
    hasMore: folders.hasMore || files.hasMore,
    loadMore: folders.hasMore ? folders.loadMore : files.loadMore,
    refetch: () => Promise.all([folders.refetch(), files.refetch()]),
  };
}
