import path from 'node:path';
import { mayCall } from '@pabal/contract/core/endpoint';
import { isPicture, MAX_SHOWN_CHARACTERS, previewErrors, type Preview } from '@pabal/contract/previews';
import { allowed, type Actor } from '../../core/actor';
import type { Context } from '../../core/context';
import { describeContent } from '../../core/http/attachment';
import { languageOf } from '../../core/http/language';
import type { Http } from '../../core/http/route';
import { Refusal, refuseUnless } from '../../core/refusal';
import { sendStoredFile } from '../download';
import type { StoredFile } from '../policy';
import { askReader } from '../readers/ask-reader';
import { openFile } from '../service';
import { printout, valueOf } from './as-pdf';
import { describeOwner } from './owner';

const PDF = 'application/pdf';

export interface FileVersion {
  id: string;
  version?: number;
}

const renamed = (file: StoredFile, extension: string) => `${path.parse(file.name).name}.${extension}`;

async function previewOf(ctx: Context, file: StoredFile): Promise<Preview> {
  const outline = await askReader(ctx, file, 'outline');
  if (!outline.reason) return outline.value;
  // A document whose pages cannot be laid out may still have its words.
  const hasText = outline.reason === 'damaged' && (await askReader(ctx, file, 'text')).value;
  return hasText ? { kind: 'text' } : { kind: 'none', reason: outline.reason };
}

export async function describeFile(ctx: Context, actor: Actor, input: FileVersion) {
  const { file } = await openFile(ctx, actor, input, 'preview');
  const preview = await previewOf(ctx, file);
  const isShown = preview.kind !== 'none';
  const actions = allowed({
    readText: isShown && !isPicture(file),
    print: isShown,
    archive:
      mayCall(actor.role, 'staff') && file.ownerKind !== 'document' && file.version === file.latestVersion,
  });
  return { ...file, ...(await describeOwner(ctx, file)), preview, actions };
}

export async function sendPreview(
  ctx: Context,
  actor: Actor,
  input: FileVersion & { page: number },
  http: Http,
) {
  const opened = await openFile(ctx, actor, input, 'preview');
  const { file, recordRead } = opened;
  if (file.mime === PDF) return sendStoredFile(ctx, opened, http, 'inline');

  const { value: outline } = await askReader(ctx, file, 'outline');
  if (outline?.kind !== 'pages') return sendStoredFile(ctx, opened, http, 'attachment');
  const page = valueOf(await askReader(ctx, file, 'page', input.page - 1));
  refuseUnless(page, previewErrors.noSuchPage);

  if (http.req.method !== 'HEAD') await recordRead({ isPart: page.pageCount > 1 });
  describeContent(http.res, renamed(file, page.format), `image/${page.format}`, 'inline');
  http.res.send(page.content);
}

export async function readText(ctx: Context, actor: Actor, input: FileVersion, { req }: Http) {
  const { file, recordRead } = await openFile(ctx, actor, input, 'preview');
  const text = valueOf(await askReader(ctx, file, 'text'));
  // As a part, so that switching between a file's pages and its text stays one reading.
  if (req.method !== 'HEAD') await recordRead({ isPart: true });
  return { text: text.slice(0, MAX_SHOWN_CHARACTERS), isCut: text.length > MAX_SHOWN_CHARACTERS };
}

export async function sendAsPdf(ctx: Context, actor: Actor, input: FileVersion, http: Http) {
  const { req, res } = http;
  const opened = await openFile(ctx, actor, input, 'download');
  const { file, recordRead } = opened;
  const preview = await previewOf(ctx, file);
  if (preview.kind === 'none') throw new Refusal(previewErrors[preview.reason]);
  if (preview.kind === 'pdf') return sendStoredFile(ctx, opened, http, 'attachment');

  // A phone asks by HEAD before each download, which must not draw every page a second time.
  const pdf = req.method === 'HEAD' ? undefined : valueOf(await printout(ctx, file, languageOf(req)));
  if (pdf) await recordRead();
  describeContent(res, renamed(file, 'pdf'), PDF);
  res.send(pdf);
}
