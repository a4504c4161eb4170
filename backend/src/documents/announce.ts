import { and, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { idArray, isAnyOf } from '../core/db/columns';
import { publish } from '../core/realtime/publish';
import { isActiveIn } from '../orgs/people';
import { departments, members } from '../orgs/tables';
import { HANDLERS, type DocumentRow } from './policy';

type Announced = Pick<DocumentRow, 'id' | 'orgId' | 'audience'>;

/** Whose sockets may hear of a document, for `publish`. */
export async function listenersOf(ctx: Context, { orgId, audience }: Announced) {
  if (audience.includes(orgId)) return [orgId];
  const readers = await ctx.db
    .select({ id: members.id })
    .from(members)
    .leftJoin(departments, eq(departments.id, members.deptId))
    .where(
      and(
        isActiveIn(orgId),
        or(
          eq(members.role, 'admin'),
          isAnyOf(members.id, audience),
          sql`${departments.lineage} && ${idArray(audience)}`,
          audience.includes(HANDLERS) ? eq(members.handlesDocuments, true) : undefined,
        ),
      ),
    );
  return readers.map((reader) => reader.id);
}

/** Tells a document's readers that it changed. Nobody else learns even that it exists. */
export const announce = async (ctx: Context, document: Announced) =>
  publish(ctx, { event: 'document.updated', id: document.id, to: await listenersOf(ctx, document) });
