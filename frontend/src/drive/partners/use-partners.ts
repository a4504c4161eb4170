import { driveApi } from '@pabal/contract/drive';
import type { Folder } from '@pabal/contract/drive/folders';
import { useList } from '@/src/api/queries';

export const usePartners = ({ rootId, actions }: Folder) =>
  useList(driveApi.shares, { folderId: rootId, limit: 200 }, { enabled: actions.includes('invite') });
