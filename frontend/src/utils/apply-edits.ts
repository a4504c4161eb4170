import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';

const isRecord = (value: unknown): value is Record<string, unknown> => isPlainObject(value);
const isList = (value: unknown): value is unknown[] => Array.isArray(value);

/** Makes to `latest` the changes that lead from `opened` to `edited`. A list gains and loses single entries. */
export function applyEdits(opened: unknown, edited: unknown, latest: unknown): unknown {
  if (isEqual(opened, edited)) return latest;
  if (isList(opened) && isList(edited) && isList(latest))
    return [
      ...edited.filter((entry) => latest.includes(entry) || !opened.includes(entry)),
      ...latest.filter((entry) => !edited.includes(entry) && !opened.includes(entry)),
    ];
  if (!isRecord(opened) || !isRecord(edited) || !isRecord(latest)) return edited;
  return Object.fromEntries(
    Object.keys({ ...latest, ...edited }).map((key) => [
      key,
      applyEdits(opened[key], edited[key], latest[key]),
    ]),
  );
}
