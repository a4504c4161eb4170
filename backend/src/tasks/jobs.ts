import { unresolvedStates } from '@pabal/contract/tasks/moves';
import { and, inArray, isNull, lt } from 'drizzle-orm';
import { transaction } from '../core/db/database';
import { defineJob } from '../core/jobs';
import { announceTask } from './announce';
import { tasks } from './tables';

const overdueNews = { en: 'A task order is overdue', ko: '업무지시 기한이 지났습니다' };

export const announceOverdueTasks = defineJob({
  name: 'announce-overdue-tasks',
  cron: '* * * * *',
  run: (ctx) =>
    transaction(ctx, async (ctx) => {
      const now = ctx.clock.now();
      const overdue = await ctx.db
        .update(tasks)
        .set({ overdueNotifiedAt: now })
        .where(
          and(isNull(tasks.overdueNotifiedAt), inArray(tasks.state, unresolvedStates), lt(tasks.dueAt, now)),
        )
        .returning({ id: tasks.id });
      for (const { id } of overdue) await announceTask(ctx, id, overdueNews);
    }),
});
