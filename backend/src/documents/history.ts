import { ordinal, type PageInput } from '@pabal/contract/core/fields';
import type { FieldChange } from '@pabal/contract/documents/records';
import differenceBy from 'lodash/differenceBy.js';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { decodeCursor, encodeCursor } from '../core/db/keyset';
import { findDocument } from './read';
import { loadVersions, type Version } from './version-store';

type Value = string | Version['file'];

const valuesOf: Record<FieldChange['field'], (version: Version) => Value[]> = {
  file: ({ file }) => [file],
  title: ({ title }) => [title],
  type: ({ type }) => [type],
  date: ({ date }) => [date],
  tags: ({ tags }) => tags,
  attachments: ({ attachments }) => attachments,
};

const onlyIn = (these: Value[], those: Value[]) =>
  differenceBy(these, those, (value) => (typeof value === 'string' ? value : value.sha256 + value.name)).map(
    (value) => (typeof value === 'string' ? value : value.name),
  );

const changesBetween = (before: Version, after: Version) =>
  Object.entries(valuesOf)
    .map(([field, read]) => ({
      field: field as FieldChange['field'],
      removed: onlyIn(read(before), read(after)),
      added: onlyIn(read(after), read(before)),
    }))
    .filter(({ removed, added }) => removed.length + added.length > 0);

export async function listVersions(
  ctx: Context,
  actor: Staff,
  { id, cursor, limit }: PageInput & { id: string },
) {
  const { latestVersion } = await findDocument(ctx, actor, id);
  const newest = cursor ? decodeCursor(cursor, ordinal(latestVersion)) : latestVersion;
  const versions = await loadVersions(ctx, id, newest - limit, newest);
  return {
    items: versions.slice(0, limit).map((version, index) => {
      const before = versions[index + 1];
      return {
        ...version,
        sha256: version.file.sha256,
        changes: before ? changesBetween(before, version) : [],
      };
    }),
    nextCursor: newest > limit ? encodeCursor(newest - limit) : null,
  };
}
