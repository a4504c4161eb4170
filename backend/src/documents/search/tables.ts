import { readingOutcomes } from '@pabal/contract/documents/records';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { blobs } from '../../files/tables';
import { documentRef } from '../tables';

// Everything here can be made again from the archive, by `npm run reindex`.

export const readingOutcome = pgEnum('reading_outcome', readingOutcomes);

/** Stored bytes that have been read, however many documents hold them. */
export const blobReadings = pgTable('blob_readings', {
  blobId: uuid()
    .primaryKey()
    .references(() => blobs.id),
  outcome: readingOutcome().notNull(),
});

/** Their text, in pieces, so that a match or a snippet never loads a whole book. */
export const passages = pgTable(
  'passages',
  {
    blobId: uuid()
      .notNull()
      .references(() => blobReadings.blobId, { onDelete: 'cascade' }),
    position: integer().notNull(),
    text: text().notNull(),
    /** The start of the next passage, for a word that lies across the cut. */
    runOn: text().notNull(),
    /** Both of them, as search compares text. */
    folded: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.blobId, table.position] })],
);

const searchIndex = <Name extends string>(name: Name) =>
  pgTable(
    name,
    {
      documentId: documentRef().primaryKey(),
      orgId: uuid().notNull(),
      serial: bigint({ mode: 'number' }).notNull(),
      date: date().notNull(),
      /** The main file's. Null while any file of the current version waits to be read. */
      outcome: readingOutcome(),
      isVoid: boolean().notNull(),
      audience: uuid().array().notNull(),
      /** The title and its initials, the numbers, the sender and the tags: folded, one on each line. */
      details: text().notNull(),
      type: text().notNull(),
      tags: text().array().notNull(),
      foldedTags: text().notNull(),
      blobIds: uuid().array().notNull(),
      keys: integer().array().notNull(),
    },
    (table) => [
      index().on(table.orgId, table.date, table.serial),
      // A list of pending entries would be read through by every search.
      index().using('gin', table.keys).with({ fastupdate: 'off' }),
    ],
  );

export type SearchIndex = ReturnType<typeof searchIndex>;

/** Every document, keyed by its details. */
export const detailsIndex = searchIndex('details_index');

/** Documents whose files hold text, keyed by their details and that text. */
export const contentsIndex = searchIndex('contents_index');
