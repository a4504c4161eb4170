import { randomInt } from 'node:crypto';
import type { Context } from '../core/context';
import { one } from '../core/db/database';
import { orgs } from './tables';

// No 0, 1, I, L or O: people read these codes over the phone.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export async function createOrg(
  ctx: Context,
  details: Pick<typeof orgs.$inferInsert, 'name' | 'bizNumber' | 'kind'>,
) {
  return one(
    await ctx.db
      .insert(orgs)
      .values({ ...details, code: randomCode(), createdAt: ctx.clock.now() })
      .returning(),
  );
}
