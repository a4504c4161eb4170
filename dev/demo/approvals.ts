import { approve, reject, withdraw } from '@pabal/backend/approvals/decisions';
import { createApproval } from '@pabal/backend/approvals/requests';
import type { Staff } from '@pabal/backend/core/actor';
import { approvalsApi } from '@pabal/contract/approvals';
import type { InputOf } from '@pabal/contract/core/endpoint';
import { attachPaper } from './attach-paper';
import type { Demo } from './demo';

export async function seedApprovals(demo: Demo) {
  const { ctx, goBack } = demo;
  const { admin, manager, employee, clerk } = demo.trader;

  function request(from: Staff, line: Staff[], content: InputOf<typeof approvalsApi.create>) {
    const approverIds = line.map((actor) => actor.memberId);
    return createApproval(ctx, from, approvalsApi.create.input.parse({ ...content, approverIds }));
  }

  goBack(14, '10:20');
  const trip = await request(employee, [manager, admin], {
    formType: 'expense',
    title: '하노이 출장비 정산',
    body: '<p>3박 4일 출장 경비를 정산합니다.</p><ul><li>항공료 612,000원</li><li>숙박비 384,000원</li></ul><p><b>합계 996,000원</b></p>',
  });
  goBack(14, '15:00');
  await approve(ctx, manager, { id: trip, comment: '증빙 확인했습니다.' });
  goBack(13, '09:15');
  await approve(ctx, admin, { id: trip, comment: '수고 많았습니다.' });

  goBack(9, '11:30');
  const laptop = await request(employee, [manager, admin], {
    formType: 'expense',
    title: '외근용 노트북 구매',
    body: '쓰던 노트북의 배터리가 한 시간을 버티지 못해 교체를 요청합니다. 예상 금액은 1,690,000원입니다.',
  });
  goBack(8, '09:40');
  await reject(ctx, manager, { id: laptop, comment: '비교 견적 두 곳을 첨부해서 다시 올려 주세요.' });

  goBack(6, '17:05');
  const halfDay = await request(employee, [manager], {
    formType: 'leave',
    title: '오후 반차 신청',
    body: '은행 업무로 오후 반차를 신청합니다.',
  });
  await withdraw(ctx, employee, { id: halfDay });

  goBack(3, '13:10');
  const fair = await request(employee, [manager, admin], {
    formType: 'general',
    title: '금형 전시회 참가 품의',
    body: '<h3>목적</h3><p>동남아 신규 바이어를 발굴합니다.</p><br><h3>예산</h3><ul><li>부스 임차 3,200,000원</li><li>카탈로그 제작 850,000원</li></ul>',
    attachmentIds: await attachPaper(demo, employee, '전시회 참가 계획서', [
      '1. 협회 공동관에 부스 한 개를 운영한다.',
      '2. 상담 40건, 견적 요청 10건을 목표로 한다.',
    ]),
  });
  goBack(2, '10:45');
  await approve(ctx, manager, { id: fair, comment: '공동관이라 비용 부담이 적습니다.' });

  goBack(1, '09:20');
  await request(clerk, [admin], {
    formType: 'expense',
    title: '복합기 토너 구입',
    body: '검정 토너 2개, 합계 176,000원입니다.',
  });
  goBack(1, '14:35');
  await request(manager, [admin], {
    formType: 'general',
    title: '해외영업팀 인턴 채용 건',
    body: '전시회 준비와 바이어 응대를 도울 인턴 한 명을 3개월간 채용하고자 합니다.',
  });

  goBack(0, '09:05');
  await request(employee, [manager], {
    formType: 'leave',
    title: '연차 신청 (2일)',
    body: `기간: ${demo.day(14)} ~ ${demo.day(15)}\n사유: 가족 행사\n업무 대행: 최민재`,
  });
  await request(employee, [manager], {
    formType: 'expense',
    title: '샘플 국제 특송비',
    body: '영수증을 받는 대로 금액을 적어 올릴 예정입니다.',
    draft: true,
  });
}
