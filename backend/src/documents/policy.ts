import { isManager } from '@pabal/contract/core/roles';
import type { Readers } from '@pabal/contract/documents';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { allowed, type Actor, type Staff } from '../core/actor';
import { idArray } from '../core/db/columns';
import { documents } from './tables';

export type DocumentRow = typeof documents.$inferSelect;

/** Stands in an audience for whoever handles incoming documents at the time. */
export const HANDLERS = '00000000-0000-0000-0000-000000000000';

/** A received document has no author here: whoever opened it reads it as a handler. */
export function audienceOf(
  document: Pick<DocumentRow, 'orgId' | 'authorId' | 'transferId'>,
  readers: Readers,
) {
  if (readers.company) return [document.orgId];
  const keeper = document.transferId ? HANDLERS : document.authorId;
  return [...new Set([keeper, ...readers.departmentIds, ...readers.memberIds])];
}

/** The ids by which an audience can take the actor in. Admins need none. */
export const readerIdsOf = (actor: Staff) =>
  actor.role === 'admin'
    ? undefined
    : [actor.orgId, actor.memberId, ...actor.deptIds, ...(actor.handlesDocuments ? [HANDLERS] : [])];

/** The one condition for reading, over `documents` or a search index's copy of these columns. */
export function isReadableBy(actor: Staff, row: { orgId: SQLWrapper; audience: SQLWrapper } = documents) {
  const readerIds = readerIdsOf(actor);
  const inCompany = sql`${row.orgId} = ${actor.orgId}`;
  return readerIds ? sql`(${inCompany} and ${row.audience} && ${idArray(readerIds)})` : inCompany;
}

/** What the actor may do with a document that they can read. */
export function documentActions(actor: Actor, document: DocumentRow) {
  const isKeeper = document.transferId ? actor.handlesDocuments : document.authorId === actor.memberId;
  const mayEdit = isKeeper || isManager(actor.role);
  const maySend = mayEdit || actor.handlesDocuments;
  const inForce = document.voidedAt === null;
  return allowed({
    edit: inForce && mayEdit,
    // A payroll filed by mistake has to be hidden as well as void.
    setReaders: mayEdit,
    send: inForce && maySend,
    trackSent: document.wasSent && maySend,
    openTransfer: document.transferId !== null && actor.handlesDocuments,
    void: inForce && actor.role === 'admin',
  });
}
