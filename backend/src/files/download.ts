import { pipeline } from 'node:stream/promises';
import { fileErrors } from '@pabal/contract/files';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { describeContent } from '../core/http/attachment';
import type { Http } from '../core/http/route';
import { Refusal } from '../core/refusal';
import type { StoredFile } from './policy';
import { openFile } from './service';

type OpenedFile = Awaited<ReturnType<typeof openFile>>;

const etagOf = (file: StoredFile) => `"${file.sha256}"`;

function requestedRange({ req, res }: Http, file: StoredFile) {
  // A download resumed after a new version arrived must start over, not mix the two.
  const ifRange = req.get('If-Range');
  if (ifRange && ifRange !== etagOf(file)) return undefined;

  const ranges = req.range(file.size, { combine: true });
  if (ranges === -1) {
    res.setHeader('Content-Range', `bytes */${file.size}`);
    throw new Refusal(fileErrors.badRange);
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

/** Answers with a file's stored bytes, whole or in one range. The read is recorded before the first byte. */
export async function sendStoredFile(
  ctx: Context,
  { file, recordRead }: OpenedFile,
  http: Http,
  disposition: 'attachment' | 'inline',
) {
  const { req, res } = http;
  const range = requestedRange(http, file);
  // Knowing the end spares a small file a large buffer and a second read.
  const whole = file.size > 0 ? { start: 0, end: file.size - 1 } : undefined;
  const content = req.method === 'HEAD' ? undefined : await ctx.storage.read(file.blobId, range ?? whole);
  try {
    if (content) await recordRead({ isPart: range !== undefined });

    describeContent(res, file.name, file.mime, disposition);
    res.setHeader('Accept-Ranges', 'bytes');
    res.setHeader('ETag', etagOf(file));
    res.setHeader('Content-Length', range ? range.end - range.start + 1 : file.size);
    if (range) res.status(206).setHeader('Content-Range', `bytes ${range.start}-${range.end}/${file.size}`);

    if (content) await pipeline(content, res);
    else res.end();
  } finally {
    content?.destroy();
  }
}

export const downloadFile = async (
  ctx: Context,
  actor: Actor,
  input: { id: string; version?: number },
  http: Http,
) => sendStoredFile(ctx, await openFile(ctx, actor, input, 'download'), http, 'attachment');
