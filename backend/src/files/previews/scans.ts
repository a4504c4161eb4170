import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import { isPicture, previewErrors, type previewsApi } from '@pabal/contract/previews';
import type { Actor } from '../../core/actor';
import type { Context } from '../../core/context';
import { createOnce } from '../../core/http/idempotency';
import type { Http } from '../../core/http/route';
import { refuseUnless } from '../../core/refusal';
import { discardBlob, writeBlob } from '../blobs';
import { askReader } from '../readers/ask-reader';
import { keepAsOwnUpload, openFile, storageAccountOf } from '../service';
import { joinPdfs } from './as-pdf';

async function sheetFrom(ctx: Context, actor: Actor, id: string) {
  const { file } = await openFile(ctx, actor, { id }, 'download');
  refuseUnless(file.ownerKind === 'upload', errors.notFound);
  const sheet = isPicture(file) && (await askReader(ctx, file, 'pagesAsPdf')).value;
  refuseUnless(sheet, previewErrors.notAPicture(file.name));
  return sheet;
}

/** The shots stay the caller's uploads, so a retry finds them, until the sweeper takes them. */
export async function makeScan(
  ctx: Context,
  actor: Actor,
  { fileIds, name }: ParsedInputOf<typeof previewsApi.scan>,
  { req, res }: Http,
) {
  const sheets = [];
  for (const id of fileIds) sheets.push(await sheetFrom(ctx, actor, id));

  // The slow work comes before the transaction, which is why this is not a `creatingRoute`.
  const blob = await writeBlob(ctx, storageAccountOf(actor), [await joinPdfs(sheets)]);
  try {
    const upload = { name: name.replace(/(\.pdf)?$/i, '.pdf'), blob };
    const id = await createOnce(ctx, actor, req, (ctx) => keepAsOwnUpload(ctx, actor, upload));
    res.status(201);
    return (await openFile(ctx, actor, { id }, 'details')).file;
  } finally {
    // This spares bytes that a file now holds.
    await discardBlob(ctx, blob.id);
  }
}
