import type { DriveItem } from '@pabal/contract/drive/items';
import { translate } from './strings';

/** `.pdf` or `.7z`, but not the end of `2027.01.09`. */
export const endingOf = ({ kind, name }: DriveItem) =>
  (kind === 'file' && /.(\.\d?[a-z]\w{0,9})$/i.exec(name)?.[1]) || '';

/** A blank name stays blank, so that it is refused. */
export function withEnding(typed: string, ending: string) {
  const name = typed.trim();
  return !name || name.toLowerCase().endsWith(ending.toLowerCase()) ? name : name + ending;
}

/** One item by its name, and several by their number. */
export const nameOrCount = (items: DriveItem[]) =>
  translate(items.length === 1 ? 'oneItem' : 'manyItems', {
    count: items.length,
    name: items[0]?.name ?? '',
  });
