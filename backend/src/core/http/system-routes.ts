import { errors } from '@pabal/contract/core/errors';
import { systemApi } from '@pabal/contract/system';
import { sql } from 'drizzle-orm';
import { Refusal } from '../refusal';
import { addTicket } from './authenticate';
import { route, type Feature } from './route';

export const system: Feature = {
  routes: [
    route(systemApi.health, async (ctx) => {
      await ctx.db.execute(sql`select 1`).catch(() => Promise.reject(new Refusal(errors.unavailable)));
      return { status: 'ok' as const };
    }),
    route(systemApi.createTicket, async (ctx, actor, { url }) => ({ url: await addTicket(ctx, actor, url) })),
  ],
};
