import { communities } from '@pabal/backend/communities/tables';
import type { Actor, Staff } from '@pabal/backend/core/actor';
import { one } from '@pabal/backend/core/db/database';
import { addComment } from '@pabal/backend/tasks/comments';
import { issueTask, moveTask } from '@pabal/backend/tasks/orders';
import type { InputOf } from '@pabal/contract/core/endpoint';
import { tasksApi } from '@pabal/contract/tasks';
import type { TaskMove } from '@pabal/contract/tasks/moves';
import type { Demo } from './demo';

type Details = Omit<InputOf<typeof tasksApi.create>, 'assigneeIds'>;

export async function seedTasks({ ctx, day, goBack, trader, supplier, association, outsider }: Demo) {
  const { admin, manager, employee, clerk } = trader;
  const { id: communityId } = one(await ctx.db.select().from(communities));

  const issue = (issuer: Staff, assignees: Actor[], details: Details) =>
    issueTask(
      ctx,
      issuer,
      tasksApi.create.input.parse({ ...details, assigneeIds: assignees.map(({ memberId }) => memberId) }),
    );
  const make = (actor: Actor, move: TaskMove, id: string, comment = '') =>
    moveTask(ctx, actor, { id, move, comment });

  goBack(14);
  const cards = await issue(manager, [employee], { title: '전시회 상담 고객 명단 정리', dueOn: day(-10) });
  await make(employee, 'accept', cards);
  goBack(11, '16:40');
  await make(employee, 'resolve', cards, '14개사 담당자 연락처와 관심 품목을 정리했습니다.');
  await make(manager, 'confirm', cards);

  goBack(7, '09:20');
  const stock = await issue(admin, [clerk], { title: '창고 재고 실사 결과 보고', dueOn: day(-1) });
  await make(clerk, 'accept', stock);
  const report = await issue(manager, [supplier.employee], {
    title: '2차 시사출 치수 성적서 제출',
    detail: '캐비티별 5개씩 측정한 성적서를 영문으로 부탁드립니다.',
    dueOn: day(1),
    communityId,
  });
  await make(supplier.employee, 'accept', report);

  goBack(4, '11:05');
  const quote = await issue(manager, [employee, clerk], {
    title: '메콩전자 2차 견적서 작성',
    detail: '수량 5만 개와 10만 개, 두 가지 안으로 작성해 주세요.\n운임은 하이퐁 도착 기준입니다.',
    dueOn: day(3),
    priority: 'high',
  });
  goBack(4, '13:30');
  await make(employee, 'accept', quote);
  await make(employee, 'start', quote);

  goBack(2, '15:10');
  await addComment(ctx, employee, {
    id: quote,
    text: '원가 산출은 끝났고, 청해로지스 운임 회신을 기다리고 있습니다.',
  });
  await issue(association.admin, [admin], {
    title: '회원사 수출 실적 조사표 회신',
    detail: '지난해 품목별 수출 실적을 회신해 주시기 바랍니다.',
    dueOn: day(9),
    communityId,
  });
  await issue(admin, [manager], { title: '상반기 영업 목표안 작성', dueOn: day(7) });

  goBack(1, '17:00');
  await make(supplier.employee, 'resolve', report, '성적서를 메일로 보내 드렸습니다. 전 항목 합격입니다.');
  await issue(manager, [outsider], {
    title: '제품 카탈로그 베트남어 번역 검수',
    dueOn: day(8),
    priority: 'low',
    communityId,
  });
}
