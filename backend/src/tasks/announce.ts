import type { Localized } from '@pabal/contract/core/language';
import type { TaskMove } from '@pabal/contract/tasks/moves';
import { eq } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { one } from '../core/db/database';
import { publish } from '../core/realtime/publish';
import { notify } from '../notifications/notify';
import { nameWithOrg } from '../orgs/people';
import { mailOutsiders } from './letters';
import { taskAssignees, tasks } from './tables';

const deeds: Record<TaskMove | 'issue' | 'comment', Localized> = {
  issue: { en: 'gave you a task order', ko: '업무를 지시했습니다' },
  accept: { en: 'accepted a task order', ko: '업무지시를 접수했습니다' },
  start: { en: 'started a task order', ko: '업무를 시작했습니다' },
  resolve: { en: 'resolved a task order', ko: '업무 처리를 완료했습니다' },
  confirm: { en: 'confirmed a task order', ko: '처리 결과를 확인했습니다' },
  reopen: { en: 'reopened a task order', ko: '업무 보완을 요청했습니다' },
  cancel: { en: 'cancelled a task order', ko: '업무지시를 철회했습니다' },
  comment: { en: 'commented on a task order', ko: '진행 의견을 남겼습니다' },
};

/** Refreshes the screens of an order's issuer and assignees, and notifies them. Returns what it said. */
export async function announceTask(ctx: Context, id: string, news: Localized, exceptId?: string) {
  const rows = await ctx.db
    .select({ title: tasks.title, issuerId: tasks.issuerId, assigneeId: taskAssignees.memberId })
    .from(tasks)
    .innerJoin(taskAssignees, eq(taskAssignees.taskId, tasks.id))
    .where(eq(tasks.id, id));
  const { title, issuerId } = one(rows);
  const parties = [issuerId, ...rows.map((row) => row.assigneeId)];
  const text = { en: `${news.en}: ${title}`, ko: `${news.ko}: ${title}` };

  await notify(ctx, {
    to: parties.filter((memberId) => memberId !== exceptId),
    kind: 'task',
    text,
    subjectId: id,
    link: `/tasks/${id}`,
  });
  await publish(ctx, { event: 'task.updated', id, to: parties });
  return text;
}

export async function announceDeed(
  ctx: Context,
  actor: Actor,
  deed: keyof typeof deeds,
  { id, communityId }: { id: string; communityId: string | null },
) {
  const name = communityId ? nameWithOrg(actor) : { en: actor.name, ko: actor.name };
  const news = { en: `${name.en} ${deeds[deed].en}`, ko: `${name.ko} 님이 ${deeds[deed].ko}` };
  const text = await announceTask(ctx, id, news, actor.memberId);
  if (['issue', 'reopen', 'cancel'].includes(deed)) await mailOutsiders(ctx, actor, id, text);
}
