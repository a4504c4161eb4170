import { randomUUID } from 'node:crypto';
import type { Staff } from '@pabal/backend/core/actor';
import type { Context } from '@pabal/backend/core/context';
import { contentsEntry, detailsEntry } from '@pabal/backend/documents/search/entries';
import { splitIntoPassages } from '@pabal/backend/documents/search/passages';
import { blobReadings, contentsIndex, detailsIndex, passages } from '@pabal/backend/documents/search/tables';
import { documents, documentVersions } from '@pabal/backend/documents/tables';
import { storeAsUpload } from '@pabal/backend/files/service';
import { blobs } from '@pabal/backend/files/tables';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

export interface BulkDocument {
  serial: number;
  docNumber: string;
  title: string;
  type: string;
  tags: string[];
  date: string;
  audience: string[];
  /** What reading its file would have given. */
  text?: string;
}

/** Sends the rows as one parameter, which is many times faster than one for each value. */
async function insertAll<Table extends PgTable>(ctx: Context, table: Table, rows: Table['$inferInsert'][]) {
  const [first] = rows;
  if (!first) return;
  const given = Object.entries(getTableColumns(table)).filter(([name]) => name in first);
  const names = given.map(([name]) => toSnakeCase(name)).join();
  const shape = given.map(([name, column]) => `"${name}" ${column.getSQLType()}`).join();
  await ctx.db.execute(sql`
    insert into ${table} (${sql.raw(names)})
    select * from json_to_recordset(${JSON.stringify(rows)}) as given(${sql.raw(shape)})`);
}

/** Archives thousands of documents at once, indexed as the server would. They all name one file. */
export async function archiveInBulk(ctx: Context, author: Staff, batch: BulkDocument[]) {
  const { orgId } = author;
  const made = { authorId: author.memberId, createdAt: ctx.clock.now() };
  const fileId = await storeAsUpload(ctx, author, 'bulk.txt', Buffer.from('bulk'));

  const rows = batch.map(({ serial, docNumber, audience, text, ...details }) => {
    const document = { id: randomUUID(), orgId, serial, docNumber, audience, ...made };
    return {
      document,
      version: { documentId: document.id, version: 1, fileId, ...details, ...made },
      entry: { ...detailsEntry(document, details), outcome: text ? ('ready' as const) : ('none' as const) },
      blobId: document.id,
      read: splitIntoPassages(text ?? ''),
    };
  });
  const withText = rows.filter(({ read }) => read.length > 0);

  await insertAll(
    ctx,
    documents,
    rows.map(({ document }) => document),
  );
  await insertAll(
    ctx,
    documentVersions,
    rows.map(({ version }) => version),
  );
  await insertAll(
    ctx,
    detailsIndex,
    rows.map(({ entry }) => entry),
  );
  await insertAll(
    ctx,
    blobs,
    withText.map(({ blobId }) => ({ id: blobId, accountId: orgId })),
  );
  await insertAll(
    ctx,
    blobReadings,
    withText.map(({ blobId, entry }) => ({ blobId, outcome: entry.outcome })),
  );
  await insertAll(
    ctx,
    passages,
    withText.flatMap(({ blobId, read }) => read.map((passage) => ({ ...passage, blobId }))),
  );
  await insertAll(
    ctx,
    contentsIndex,
    withText.map(({ entry, blobId, read }) => contentsEntry(entry, [blobId], read)),
  );
}
