import { promisify } from 'node:util';
import { errors } from '@pabal/contract/core/errors';
import { fileErrors, fileName, MAX_FILE_BYTES } from '@pabal/contract/files';
import multer, { type StorageEngine } from 'multer';
import * as z from 'zod';
import type { Context } from '../core/context';
import type { Http } from '../core/http/route';
import { parseInput } from '../core/parse-input';
import { Refusal, refuseUnless } from '../core/refusal';
import { discardBlob, writeBlob } from './blobs';
import type { Upload } from './service';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const limits = { files: 1, fields: 8, fieldSize: 4096, fieldNestingDepth: 0 };
const named = z.object({ name: fileName });

/** Streams a multipart upload to storage. When it fails, it leaves no bytes behind. */
export async function receiveUpload(ctx: Context, accountId: string, { req, res }: Http): Promise<Upload> {
  refuseUnless(
    Number(req.get('Content-Length') ?? 0) <= MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    fileErrors.tooLarge,
  );

  async function store({ originalname, stream }: Express.Multer.File) {
    const { name } = parseInput(named, { name: originalname, ...(req.body as object) });
    // A cut or garbled body is the caller's fault, unlike a failure of the storage.
    async function* content() {
      try {
        yield* stream.iterator({ destroyOnReturn: false });
      } catch {
        throw new Refusal(errors.malformed);
      }
    }
    return { name, blob: await writeBlob(ctx, accountId, content()) };
  }

  let storing: Promise<Upload> | undefined;
  const storage: StorageEngine = {
    _handleFile(_req, file, done) {
      storing = store(file);
      storing.then(() => done(null, {}), done);
    },
    _removeFile: (_req, _file, done) => done(null),
  };

  const parse = promisify(multer({ storage, limits, defParamCharset: 'utf8' }).single('file'));
  const isWellFormed = await parse(req, res).then(
    () => true,
    () => false,
  );
  const upload = await storing;
  if (upload && !isWellFormed) await discardBlob(ctx, upload.blob.id);
  refuseUnless(isWellFormed, errors.malformed);
  refuseUnless(upload, fileErrors.missing);
  return upload;
}
