import { customType, pgTable, uuid } from 'drizzle-orm/pg-core';
import { blobs } from '../tables';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A cache of a few kilobytes a picture, filled on first sight. It can be emptied at any time. */
export const thumbnails = pgTable('thumbnails', {
  blobId: uuid()
    .primaryKey()
    .references(() => blobs.id, { onDelete: 'cascade' }),
  /** Null for a picture that cannot be read, so that a list does not try it again and again. */
  jpeg: bytea(),
});
