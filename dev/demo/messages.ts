import type { Actor } from '@pabal/backend/core/actor';
import { openMessage } from '@pabal/backend/messages/receipts';
import { sendMessage } from '@pabal/backend/messages/sending';
import type { InputOf } from '@pabal/contract/core/endpoint';
import { messagesApi } from '@pabal/contract/messages';
import { attachPaper } from './attach-paper';
import type { Demo } from './demo';

type Content = InputOf<typeof messagesApi.send> & { openedBy?: Actor[] };

export async function seedMessages(demo: Demo) {
  const { ctx, goBack, supplier, accountants, outsider } = demo;
  const { admin, manager, employee, clerk, departments } = demo.trader;

  async function send(from: Actor, to: Actor[], { openedBy = [], ...content }: Content) {
    const memberIds = to.map((actor) => actor.memberId);
    const id = await sendMessage(ctx, from, messagesApi.send.input.parse({ ...content, memberIds }));
    for (const reader of openedBy) await openMessage(ctx, reader, id);
    return id;
  }

  goBack(8, '14:20');
  await send(clerk, [admin, manager, employee], {
    subject: '명함 재주문 받습니다',
    body: '직함이나 연락처가 바뀐 분은 금요일까지 답장 주세요. 한꺼번에 주문하겠습니다.',
    openedBy: [admin, manager, employee],
  });

  goBack(5, '10:05');
  const question = await send(manager, [employee], {
    subject: '하노이 견적 진행 상황',
    body: '하은 씨, 하노이 쪽 수정 견적은 언제쯤 나갈 수 있을까요? 운임이 올라서 단가를 다시 봐야 합니다.',
    openedBy: [employee],
  });
  goBack(5, '13:40');
  await send(employee, [manager], {
    replyToId: question,
    subject: 'Re: 하노이 견적 진행 상황',
    body: '오른 운임을 반영한 견적서를 첨부합니다.\n확인해 주시면 내일 오전에 보내겠습니다.',
    attachmentIds: await attachPaper(demo, employee, '수정 견적서', [
      '품목: 사출 금형 부품 12종',
      '금액: USD 48,600 (CIF 하이퐁)',
      '납기: 발주 후 45일',
    ]),
    openedBy: [manager],
  });

  goBack(3, '16:15');
  await send(manager, [outsider], {
    subject: '도면 검토 일정 문의',
    body: '오태식 님, 다음 주 중에 도면 검토가 가능한 날을 알려 주시면 맞춰서 준비하겠습니다.',
  });

  goBack(2, '09:30');
  await send(admin, [], {
    departmentIds: [departments.office, departments.sales],
    subject: '상반기 목표 제출 요청',
    body: '개인별 상반기 목표를 다음 주 수요일까지 보내 주세요. 숫자로 확인할 수 있는 목표 세 가지면 충분합니다.',
    openedBy: [clerk],
  });

  goBack(1, '11:10');
  await send(employee, [manager, clerk, admin], {
    subject: '내일 오전 외근합니다',
    body: '새봄정밀에서 시제품을 검수하고 오후 2시쯤 복귀합니다. 급한 일은 전화 주세요.',
    openedBy: [manager],
  });
  goBack(1, '15:45');
  await send(accountants.consultant, [admin, clerk], {
    subject: '부가세 신고 자료 요청드립니다',
    body: '안녕하세요, 바른회계법인 서예린입니다.\n영세율 적용에 필요한 수출실적명세서를 15일까지 부탁드립니다.',
    openedBy: [clerk],
  });

  goBack(0, '08:50');
  await send(supplier.employee, [employee, manager], {
    subject: '시제품 2차분 출고 안내',
    body: '안녕하세요, 새봄정밀 한지아입니다.\n시제품 2차분 20개를 오늘 오후 화물로 보냅니다. 받으시면 수량 확인 부탁드립니다.',
  });
}
