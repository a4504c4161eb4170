import { driveApi } from '@pabal/contract/drive';
import type { DriveItem } from '@pabal/contract/drive/items';
import truncate from 'lodash/truncate';
import { call } from '@/src/api/client';
import { currentMemberId } from '@/src/api/session';
import { confirm } from '@/src/components/overlays/prompts';
import type { LocalFile } from '@/src/files/local-file';
import { translate } from './strings';

const LONGEST_LIST = 240;

const keyOf = ({ name }: { name: string }) => name.normalize().toLowerCase();

async function filesIn(folderId: string, cursor?: string): Promise<DriveItem[]> {
  const { items, nextCursor } = await call(driveApi.items, { folderId, cursor, limit: 200 });
  return nextCursor ? [...items, ...(await filesIn(folderId, nextCursor))] : items;
}

/** Asks before an upload hides what a colleague added, as a filled-in form would hide the blank one. */
export async function confirmReplacing(filesByFolder: Map<string, LocalFile[]>) {
  const theirs: DriveItem[] = [];
  for (const [folderId, files] of filesByFolder) {
    const keys = new Set(files.map(keyOf));
    // With no connection the files must still reach the tray, which keeps them for a retry.
    const stored = await filesIn(folderId).catch(() => []);
    theirs.push(...stored.filter((item) => keys.has(keyOf(item)) && item.uploadedBy !== currentMemberId()));
  }
  if (theirs.length === 0) return true;

  const names = theirs.map(({ name, uploader }) => `${name} (${uploader.name})`).join(', ');
  return confirm({
    icon: 'layers-outline',
    title: translate('replaceTitle'),
    text: translate('replaceText', { names: truncate(names, { length: LONGEST_LIST, omission: '…' }) }),
    action: translate('replace'),
  });
}
