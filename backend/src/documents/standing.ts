import { documentErrors, type Readers } from '@pabal/contract/documents';
import { eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { refuseUnless } from '../core/refusal';
import { requireColleagues, requireDepartments } from '../orgs/people';
import { announce } from './announce';
import { audienceOf, documentActions, type DocumentRow } from './policy';
import { lockDocument, readDocument } from './read';
import { recordChange } from './record-change';
import { documents } from './tables';

export const updateDocument = async (ctx: Context, id: string, values: Partial<DocumentRow>) =>
  one(await ctx.db.update(documents).set(values).where(eq(documents.id, id)).returning());

export async function requireReaders(ctx: Context, actor: Staff, readers: Readers) {
  if (readers.company) return;
  await requireDepartments(ctx, actor, readers.departmentIds);
  await requireColleagues(ctx, actor, readers.memberIds);
}

export function setReaders(ctx: Context, actor: Staff, { id, readers }: { id: string; readers: Readers }) {
  return transaction(ctx, async (ctx) => {
    const before = await lockDocument(ctx, actor, id);
    refuseUnless(documentActions(actor, before).includes('setReaders'));
    await requireReaders(ctx, actor, readers);
    await recordChange(ctx, await updateDocument(ctx, id, { audience: audienceOf(before, readers) }));
    // Those who lose it must see it leave their screens.
    await announce(ctx, before);
  });
}

export function markVoid(ctx: Context, actor: Staff, { id, reason }: { id: string; reason: string }) {
  return transaction(ctx, async (ctx) => {
    const document = await lockDocument(ctx, actor, id);
    refuseUnless(documentActions(actor, document).includes('void'), documentErrors.isVoid);
    const voided = { voidedAt: ctx.clock.now(), voidedBy: actor.memberId, voidReason: reason };
    await recordChange(ctx, await updateDocument(ctx, id, voided));
    return readDocument(ctx, actor, { id });
  });
}

/** From now on, the document's screen links to its transfers. */
export const markSent = async (ctx: Context, id: string) =>
  announce(ctx, await updateDocument(ctx, id, { wasSent: true }));
