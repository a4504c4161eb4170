import { driveApi } from '@pabal/contract/drive';
import type { DriveItem } from '@pabal/contract/drive/items';
import truncate from 'lodash/truncate';
import { call } from '@/src/api/client';
import { currentMemberId } from '@/src/api/session';
import { confirm } from '@/src/components/overlays/prompts';
import { translate } from './strings';

const LONGEST_LIST = 240;

/** What is about to be added, by the id of the folder that it goes into. */
type Additions = Map<string, { name: string }[]>;

const keyOf = ({ name }: { name: string }) => name.normalize().toLowerCase();
const listOf = (names: string[]) => truncate(names.join(', '), { length: LONGEST_LIST, omission: '…' });

async function itemsIn(folderId: string, kind: DriveItem['kind'], cursor?: string): Promise<DriveItem[]> {
  const { items, nextCursor } = await call(driveApi.items, { folderId, kind, cursor, limit: 200 });
  return nextCursor ? [...items, ...(await itemsIn(folderId, kind, nextCursor))] : items;
}

async function namesakesOf(additions: Additions, kind: DriveItem['kind']) {
  const namesakes: DriveItem[] = [];
  for (const [folderId, added] of additions) {
    const keys = new Set(added.map(keyOf));
    // With no connection the files must still reach the tray, which keeps them for a retry.
    const stored = keys.size > 0 ? await itemsIn(folderId, kind).catch(() => []) : [];
    namesakes.push(...stored.filter((item) => keys.has(keyOf(item))));
  }
  return namesakes;
}

/** Asks before an upload hides what a colleague added, as a filled-in form would hide the blank one. */
export async function confirmReplacing(files: Additions, isForAll: boolean) {
  const theirs = (await namesakesOf(files, 'file')).filter(
    ({ audience, uploadedBy }) => (audience === 'all') === isForAll && uploadedBy !== currentMemberId(),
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
export async function confirmWidening(additions: Additions, kind: DriveItem['kind']) {
  const kept = (await namesakesOf(additions, kind)).filter(({ audience }) => audience !== 'all');
  if (kept.length === 0) return true;
  const names = kept.map(({ name, privateTo }) => `${name} (${privateTo ?? translate('hostOnly')})`);
  return confirm({
    title: translate('widenTitle'),
    text: translate('widenText', { names: listOf(names) }),
    action: translate('widen'),
    danger: true,
  });
}
