import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { callbackify } from 'node:util';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import type { driveApi } from '@pabal/contract/drive';
import { driveErrors } from '@pabal/contract/drive/errors';
import { MAX_ZIP_ITEMS } from '@pabal/contract/drive/limits';
import { and, arrayContains, isNull, sql } from 'drizzle-orm';
import countBy from 'lodash/countBy.js';
import { ZipFile } from 'yazl';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { describeContent } from '../core/http/attachment';
import type { Http } from '../core/http/route';
import { refuseUnless } from '../core/refusal';
import { openFile } from '../files/service';
import { openItem, type Access } from './access';
import { numbered, withSuffix } from './names';
import { inAudienceOf, within } from './policy';
import { privateTo } from './share-views';
import { items } from './tables';

async function findContent(ctx: Context, { item: folder, share }: Access, ids?: string[]) {
  const content = await ctx.db
    .select({
      id: items.id,
      kind: items.kind,
      parentId: items.parentId,
      name: items.name,
      updatedAt: items.updatedAt,
      privateTo,
    })
    .from(items)
    .where(
      and(
        arrayContains(items.lineage, [folder.id]),
        ids && within(ids),
        isNull(items.trashedAt),
        inAudienceOf(share?.id ?? null),
      ),
    )
    .orderBy(sql`cardinality(${items.lineage})`, items.nameKey, items.createdAt)
    .limit(MAX_ZIP_ITEMS + 1);
  refuseUnless(content.length <= MAX_ZIP_ITEMS, driveErrors.zipTooLarge);
  const present = new Set(content.map(({ id }) => id));
  refuseUnless(ids?.every((id) => present.has(id)) ?? true, errors.notFound);
  return content;
}

type Content = Awaited<ReturnType<typeof findContent>>;

/** Gives each item a path of its own: five partners' `견적서.pdf` each get their partner's name. Parents come first. */
function withPaths(content: Content) {
  const placeOf = ({ parentId, name }: Content[number]) => `${parentId}/${name.toLowerCase()}`;
  const namesakes = countBy(content, placeOf);
  const folderPaths = new Map<string | null, string>();
  const taken = new Set<string>();

  return content.map((item) => {
    const above = folderPaths.get(item.parentId) ?? '';
    const partner = namesakes[placeOf(item)] === 1 ? null : item.privateTo;
    // Windows cannot unpack a name that holds one of these.
    const name = (partner ? withSuffix(item.name, partner) : item.name).replace(/[\\/:*?"<>|]/g, '_');

    let path = above + name;
    for (let number = 2; taken.has(path.toLowerCase()); number++) path = above + numbered(name, number);
    taken.add(path.toLowerCase());
    folderPaths.set(item.id, `${path}/`);
    return { ...item, path };
  });
}

export async function sendZip(
  ctx: Context,
  actor: Actor,
  { id, ids }: ParsedInputOf<typeof driveApi.zip>,
  { req, res }: Http,
) {
  const access = await openItem(ctx, actor, id, 'folder');
  const content = await findContent(ctx, access, ids);
  describeContent(res, `${access.item.name}.zip`, 'application/zip');
  if (req.method === 'HEAD') return void res.end();

  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error) => output.destroy(error);
  let reading: Readable | undefined;

  // Each file is checked and logged when its turn comes, so a zip that is cut short logs only what it reached.
  const read = callbackify(async (id: string) => {
    const { file, recordRead } = await openFile(ctx, actor, { id }, 'download');
    await recordRead();
    reading = (await ctx.storage.read(file.blobId)).on('error', fail);
    return output.destroyed ? reading.destroy() : reading;
  });

  zip.on('error', fail);
  for (const { id, kind, path, updatedAt: mtime } of withPaths(content)) {
    // Office files, PDFs and pictures are compressed already.
    if (kind === 'file') zip.addReadStreamLazy(path, { mtime, compress: false }, (done) => read(id, done));
    else zip.addEmptyDirectory(path, { mtime });
  }
  zip.end();
  await pipeline(output, res).finally(() => reading?.destroy());
}
