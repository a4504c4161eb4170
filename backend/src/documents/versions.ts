import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import { documentErrors, type documentsApi } from '@pabal/contract/documents';
import isEqual from 'lodash/isEqual.js';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { transaction } from '../core/db/database';
import { refuseUnless } from '../core/refusal';
import { documentActions } from './policy';
import { lockDocument, readDocument } from './read';
import { recordChange } from './record-change';
import { attachToDocument } from './register';
import { updateDocument } from './standing';
import { insertVersion, loadVersion, type Version } from './version-store';

type Edit = ParsedInputOf<typeof documentsApi.addVersion> & { restoredFrom?: number };

const contentOf = ({ title, type, tags, date, fileId, attachments }: Version) => ({
  title,
  type,
  tags,
  date,
  fileId,
  attachmentIds: attachments.map((file) => file.id),
});

/** Returns the document's id. */
export function addVersion(
  ctx: Context,
  actor: Staff,
  { id, baseVersion, note, restoredFrom, ...changes }: Edit,
) {
  return transaction(ctx, async (ctx) => {
    const document = await lockDocument(ctx, actor, id);
    refuseUnless(!document.voidedAt, documentErrors.isVoid);
    refuseUnless(documentActions(actor, document).includes('edit'));
    refuseUnless(baseVersion === document.latestVersion, errors.stale);

    const before = contentOf(await loadVersion(ctx, id, baseVersion));
    const after = { ...before, ...changes };
    refuseUnless(note || !isEqual(before, after), documentErrors.unchanged);

    const version = baseVersion + 1;
    const attached = await attachToDocument(ctx, actor, id, after);
    await insertVersion(ctx, {
      ...after,
      ...attached,
      documentId: id,
      version,
      note,
      restoredFrom,
      authorId: actor.memberId,
    });
    await recordChange(ctx, await updateDocument(ctx, id, { latestVersion: version }));
    return id;
  });
}

export async function restoreVersion(
  ctx: Context,
  actor: Staff,
  { version, ...edit }: ParsedInputOf<typeof documentsApi.restore>,
) {
  const earlier = await readDocument(ctx, actor, { id: edit.id, version });
  return addVersion(ctx, actor, { ...edit, ...contentOf(earlier), restoredFrom: version });
}
