import { isPicture, previewErrors } from '@pabal/contract/previews';
import { eq, sql } from 'drizzle-orm';
import type { Actor } from '../../core/actor';
import type { Context } from '../../core/context';
import { prepared } from '../../core/db/database';
import { describeContent } from '../../core/http/attachment';
import type { Http } from '../../core/http/route';
import { refuseUnless } from '../../core/refusal';
import type { StoredFile } from '../policy';
import { askReader } from '../readers/ask-reader';
import { ranOutOfTime } from '../readers/reader-process';
import { openFile } from '../service';
import type { FileVersion } from './service';
import { thumbnails } from './tables';

const keptThumbnail = prepared((db) =>
  db
    .select({ jpeg: thumbnails.jpeg })
    .from(thumbnails)
    .where(eq(thumbnails.blobId, sql.placeholder('blobId')))
    .prepare('kept_thumbnail'),
);

async function thumbnailOf(ctx: Context, file: StoredFile) {
  const { blobId } = file;
  const [kept] = await keptThumbnail(ctx.db).execute({ blobId });
  if (kept) return kept.jpeg;

  const outcome = await askReader(ctx, file, 'thumbnail');
  if (ranOutOfTime(outcome)) return null;
  const { value: jpeg = null } = outcome;
  await ctx.db.insert(thumbnails).values({ blobId, jpeg }).onConflictDoNothing();
  return jpeg;
}

export async function sendThumbnail(ctx: Context, actor: Actor, input: FileVersion, { res }: Http) {
  const { file } = await openFile(ctx, actor, input, 'thumbnail');
  const jpeg = isPicture(file) && (await thumbnailOf(ctx, file));
  refuseUnless(jpeg, previewErrors.notAPicture(file.name));
  describeContent(res, 'thumbnail.jpg', 'image/jpeg', 'inline');
  res.send(jpeg);
}
