import { lt } from 'drizzle-orm';
import { defineJob } from '../core/jobs';
import { notifications } from './tables';

const KEPT_MS = 90 * 24 * 3_600_000;

export const pruneNotifications = defineJob({
  name: 'prune-notifications',
  cron: '35 18 * * *',
  run: (ctx) =>
    ctx.db
      .delete(notifications)
      .where(lt(notifications.createdAt, new Date(ctx.clock.now().getTime() - KEPT_MS))),
});
