import { randomInt } from 'node:crypto';
import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import type { orgsApi } from '@pabal/contract/orgs';
import { eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { one, transaction } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { staffChanged } from './members';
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

export const updateOrg = (
  ctx: Context,
  { orgId }: Staff,
  { orgName, ...details }: ParsedInputOf<typeof orgsApi.updateOrg>,
) =>
  transaction(ctx, async (ctx) => {
    await ctx.db
      .update(orgs)
      .set({ ...details, name: orgName })
      .where(eq(orgs.id, orgId));
    await publish(ctx, staffChanged(orgId, orgId));
  });
