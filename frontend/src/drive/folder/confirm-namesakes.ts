import { driveApi } from '@pabal/contract/drive';
import type { DriveItem } from '@pabal/contract/drive/items';
import truncate from 'lodash/truncate';
import { call } from '@/src/api/client';
import { currentMemberId } from '@/src/api/session';
import { confirm } from '@/src/components/overlays/prompts';
import type { LocalFile } from '@/src/files/local-file';
import { translate } from './strings';

const LONGEST_LIST = 240;

const keyOf = (name = '') => name.normalize().toLowerCase();
const listOf = (names: string[]) => truncate(names.join(', '), { length: LONGEST_LIST, omission: '…' });

async function itemsIn(folderId: string, kind: DriveItem['kind'], cursor?: string): Promise<DriveItem[]> {
  const { items, nextCursor } = await call(driveApi.items, { folderId, kind, cursor, limit: 200 });
  return nextCursor ? [...items, ...(await itemsIn(folderId, kind, nextCursor))] : items;
}

/** The stored files and folders that have the paths of these files, or of the folders that they came in. */
async function namesakesOf(folderId: string, files: LocalFile[], depth = 0): Promise<DriveItem[]> {
  const loose = new Set(files.filter(({ folders }) => !folders?.[depth]).map(({ name }) => keyOf(name)));
  const nested = files.filter(({ folders }) => folders?.[depth]);
  const stored = loose.size > 0 ? await itemsIn(folderId, 'file') : [];
  const namesakes = stored.filter(({ name }) => loose.has(keyOf(name)));
  for (const folder of nested.length > 0 ? await itemsIn(folderId, 'folder') : []) {
    const inside = nested.filter(({ folders }) => keyOf(folders?.[depth]) === keyOf(folder.name));
    if (inside.length > 0) namesakes.push(folder, ...(await namesakesOf(folder.id, inside, depth + 1)));
  }
  return namesakes;
}

/** Asks before an upload hides what a colleague added, as a filled-in form would hide the blank one. */
export async function confirmReplacing(folderId: string, files: LocalFile[], isForAll: boolean) {
  // With no connection the files must still reach the tray, which keeps them for a retry.
  const theirs = (await namesakesOf(folderId, files).catch(() => [])).filter(
    ({ kind, audience, uploadedBy }) =>
      kind === 'file' && (audience === 'all') === isForAll && uploadedBy !== currentMemberId(),
  );
  if (theirs.length === 0) return true;
  return confirm({
    icon: 'layers-outline',
    title: translate('replaceTitle'),
    text: translate('replaceText', {
      names: listOf(theirs.map(({ name, uploader }) => `${name} (${uploader.name})`)),
    }),
    action: translate('replace'),
  });
}

/** Asks before all partners get what, by its name, is a revision of something private to one of them. */
export async function confirmWidening(folderId: string, files: LocalFile[]) {
  const namesakes = await namesakesOf(folderId, files).catch(() => undefined);
  const kept = namesakes?.filter(({ audience }) => audience !== 'all');
  if (kept?.length === 0) return true;
  const names = kept?.map(({ name, privateTo }) => `${name} (${privateTo ?? translate('hostOnly')})`);
  return confirm({
    title: translate('widenTitle'),
    text: names ? translate('widenText', { names: listOf(names) }) : translate('widenUnchecked'),
    action: translate('widen'),
    danger: true,
  });
}
