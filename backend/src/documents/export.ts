import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { documentsApi } from '@pabal/contract/documents';
import { exportName } from '@pabal/contract/documents/records';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { describeContent } from '../core/http/attachment';
import type { Http } from '../core/http/route';
import { joinPdfs, renderAsPdf } from '../files/previews/as-pdf';
import { readDocument } from './read';
import { drawRecordSheet } from './record-sheet';
import { loadVersions } from './version-store';

type ExportInput = ParsedInputOf<typeof documentsApi.exportPdf>;

async function render(
  ctx: Context,
  actor: Staff,
  document: Awaited<ReturnType<typeof readDocument>>,
  input: ExportInput,
) {
  const language = input.language ?? actor.language;
  const pages = await renderAsPdf(ctx, document.file, { language });
  const needsWarning = document.isVoid || document.isSuperseded;
  if (pages && !input.recordSheet && !needsWarning) return pages;

  const history = await loadVersions(ctx, document.id, 1, document.latestVersion);
  const sheet = await drawRecordSheet(
    document,
    history,
    { ...actor, language },
    { at: ctx.clock.now(), isAlone: !pages },
  );
  if (!pages) return sheet;
  return joinPdfs(needsWarning ? [sheet, pages] : [pages, sheet]);
}

export async function exportDocument(ctx: Context, actor: Staff, input: ExportInput, { req, res }: Http) {
  const document = await readDocument(ctx, actor, input);
  const pdf = req.method === 'HEAD' ? undefined : await render(ctx, actor, document, input);
  describeContent(res, exportName(document), 'application/pdf');
  res.end(pdf);
}
