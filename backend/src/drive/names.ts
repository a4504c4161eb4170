import path from 'node:path';
import { cleanText } from '@pabal/contract/core/fields';
import { driveErrors } from '@pabal/contract/drive/errors';
import { MAX_NAME_LENGTH } from '@pabal/contract/files';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { prepared, violates } from '../core/db/database';
import { fieldRefusal } from '../core/refusal';
import { items, NAME_RULE, shares } from './tables';

const LONGEST_ENDING = 12;

/** Ignores case, as Windows does, and puts each number's length before it, so that 2 sorts before 10. */
export const nameKeyOf = (name: string) =>
  name.toLowerCase().replace(/\d+/g, (digits) => String(digits.length).padStart(3, '0') + digits);

/** `견적서.pdf` becomes `견적서 (2).pdf`, shortened where it would pass the limit. */
export function withSuffix(name: string, suffix: string | number) {
  const ending = path.extname(name).length <= LONGEST_ENDING ? path.extname(name) : '';
  const tail = ` (${suffix})${ending}`;
  return cleanText(
    name.slice(0, Math.min(name.length - ending.length, MAX_NAME_LENGTH - tail.length)) + tail,
  );
}

export const numbered = (name: string, number: number) => (number === 1 ? name : withSuffix(name, number));

/** Names clash only within one audience of one folder. */
interface Place {
  parentId: string;
  shareId: string | null;
}

/** What a partner added for everyone counts as the host's in another shared folder or the file room. */
const authorShareId = sql<string | null>`(${sql`
  select ${shares.id} from ${shares}
  where ${shares.id} = ${items.authorShareId} and (${shares.folderId} = ${items.rootId} or ${items.shareId} is not null)`})`;

const namesakeQuery = prepared((db) =>
  db
    .select({ id: items.id, kind: items.kind, name: items.name, authorShareId })
    .from(items)
    .where(
      and(
        eq(items.parentId, sql.placeholder('parentId')),
        eq(items.nameKey, sql.placeholder('nameKey')),
        sql`${items.shareId} is not distinct from ${sql.placeholder('shareId')}`,
        isNull(items.trashedAt),
      ),
    )
    .prepare('drive_namesake'),
);

export const findNamesake = async (ctx: Context, place: Place, name: string) =>
  (await namesakeQuery(ctx.db).execute({ ...place, nameKey: nameKeyOf(name) }))[0];

type Namesake = NonNullable<Awaited<ReturnType<typeof findNamesake>>>;

/** The first of `name`, `name (2)` and so on that is free, or is held by an item that `isOwn` accepts. */
export async function settleName(
  ctx: Context,
  place: Place,
  wanted: string,
  isOwn: (namesake: Namesake) => boolean = () => false,
) {
  for (let number = 1; ; number++) {
    const name = numbered(wanted, number);
    const own = await findNamesake(ctx, place, name);
    if (!own || isOwn(own)) return { name: own?.name ?? name, own };
  }
}

/** For the `catch` of a statement that could break the name rule. */
export const refuseTakenName = (name: string) => (error: unknown) => {
  throw violates(error, NAME_RULE) ? fieldRefusal('name', driveErrors.nameTaken(name)) : error;
};
