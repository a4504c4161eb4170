import { randomUUID } from 'node:crypto';
import type { Context } from '@pabal/backend/core/context';
import { receiveFax } from '@pabal/backend/fax-sms/inbound';

/** Faxes one page to an organization from outside. Does nothing when the organization has no fax number. */
export async function faxFromOutside(ctx: Context, orgCode: string, from: string, pdf: Uint8Array) {
  const to = await ctx.links.carriers.fax?.numberOf(orgCode);
  if (to) await receiveFax(ctx, { providerId: randomUUID(), from, to, pages: 1, pdf });
  return to;
}
