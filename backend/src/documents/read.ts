import type { Correction } from '@pabal/contract/documents/records';
import { and, eq, ne } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { isAnyOf } from '../core/db/columns';
import { found } from '../core/refusal';
import { isActiveIn, personOf } from '../orgs/people';
import { departments, members } from '../orgs/tables';
import { documentActions, isReadableBy, type DocumentRow } from './policy';
import { detailsIndex } from './search/tables';
import { documents } from './tables';
import { loadVersion, textStateOf } from './version-store';

declare module '../core/context' {
  interface Links {
    /** About documents that came by a transfer which its sender has since replaced. */
    corrections: {
      supersededAmong(ctx: Context, ids: string[]): Promise<string[]>;
      of(ctx: Context, actor: Staff, id: string): Promise<(Omit<Correction, 'at'> & { at: Date }) | null>;
    };
  }
}

const selectReadable = (ctx: Context, actor: Staff, id: string) =>
  ctx.db
    .select()
    .from(documents)
    .where(and(eq(documents.id, id), isReadableBy(actor)));

export const findDocument = async (ctx: Context, actor: Staff, id: string) =>
  found(await selectReadable(ctx, actor, id));

/** Makes changes to one document take turns. */
export const lockDocument = async (ctx: Context, actor: Staff, id: string) =>
  found(await selectReadable(ctx, actor, id).for('no key update'));

type Standing = Pick<
  DocumentRow,
  'orgId' | 'audience' | 'voidedAt' | 'transferId' | 'senderName' | 'senderNumber'
>;

/** What a row and a detail both say about a document, whatever its version. */
export const standingOf = ({
  orgId,
  audience,
  voidedAt,
  transferId,
  senderName,
  senderNumber,
}: Standing) => ({
  isRestricted: !audience.includes(orgId),
  isVoid: voidedAt !== null,
  received: transferId
    ? { transferId, senderName: senderName ?? '', senderNumber: senderNumber ?? '' }
    : null,
});

async function readersOf(ctx: Context, { orgId, audience, authorId, transferId }: DocumentRow) {
  if (audience.includes(orgId)) return { company: true, departments: [], members: [] };
  return {
    company: false,
    departments: await ctx.db
      .select({ id: departments.id, name: departments.name })
      .from(departments)
      .where(isAnyOf(departments.id, audience))
      .orderBy(departments.name),
    members: await ctx.db
      .select({ id: members.id, name: members.name })
      .from(members)
      .where(
        and(
          isActiveIn(orgId),
          isAnyOf(members.id, audience),
          transferId ? undefined : ne(members.id, authorId),
        ),
      )
      .orderBy(members.name),
  };
}

/** A document at one version, the latest by default, with its files and the actor's `actions`. */
export async function readDocument(ctx: Context, actor: Staff, input: { id: string; version?: number }) {
  const { document, author, voidedBy, indexedState } = found(
    await ctx.db
      .select({
        document: documents,
        author: personOf(documents.authorId),
        voidedBy: personOf(documents.voidedBy),
        indexedState: textStateOf(detailsIndex.outcome),
      })
      .from(documents)
      .leftJoin(detailsIndex, eq(detailsIndex.documentId, documents.id))
      .where(and(eq(documents.id, input.id), isReadableBy(actor))),
  );
  const version = await loadVersion(ctx, document.id, input.version ?? document.latestVersion);
  const correction = await ctx.links.corrections.of(ctx, actor, document.id);
  return {
    ...version,
    ...document,
    ...standingOf(document),
    author,
    correction,
    isSuperseded: correction !== null,
    textState: version.version === document.latestVersion ? indexedState : version.file.textState,
    readers: await readersOf(ctx, document),
    voided: document.voidedAt && { at: document.voidedAt, by: voidedBy, reason: document.voidReason ?? '' },
    actions: documentActions(actor, document),
  };
}
