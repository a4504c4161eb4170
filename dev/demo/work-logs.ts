import type { Staff } from '@pabal/backend/core/actor';
import { approveLog, rejectLog } from '@pabal/backend/work-logs/approval';
import { createProject, updateProject } from '@pabal/backend/work-logs/projects';
import { saveLog } from '@pabal/backend/work-logs/saving';
import type { Demo } from './demo';

type Line = [about: { client: string; projectId?: string }, activity: string, hours: number, note?: string];

export async function seedWorkLogs({ ctx, day, goBack, trader }: Demo) {
  const { admin, manager, employee, clerk } = trader;

  async function project(name: string, client: string) {
    return { client, projectId: await createProject(ctx, manager, { name, client }) };
  }
  const moulds = await project('자동차 커넥터 금형 수출', '새봄정밀');
  const vietnam = await project('베트남 신규 판로 개척', '메콩전자');
  const supply = await project('포장재 연간 공급', '다온식품');
  const fair = await project('추계 금형 전시회 참가', '한빛금형협회');
  const freight = { client: '청해로지스' };
  const inHouse = { client: '' };

  // Today and yesterday stay free, for trying the editor.
  const workdaysAgo = Array.from({ length: 60 }, (_, index) => index + 2).filter(
    (ago) => ![0, 6].includes(new Date(day(-ago)).getUTCDay()),
  );

  function write(author: Staff, workday: number, lines: Line[], approver?: Staff) {
    const ago = workdaysAgo[workday] ?? 0;
    goBack(ago, '17:50');
    const entries = lines.map(([about, activity, hours, note]) => ({ ...about, activity, hours, note }));
    return saveLog(ctx, author, { date: day(-ago), entries, submitTo: approver?.memberId }).finally(() =>
      goBack(ago, '18:25'),
    );
  }

  async function approved(author: Staff, workday: number, ...lines: Line[]) {
    const approver = author === manager ? admin : manager;
    await approveLog(ctx, approver, { id: await write(author, workday, lines, approver) });
  }

  await approved(employee, 30, [fair, '전시 부스 운영, 바이어 상담', 8, '상담 14건, 견적 요청 3건']);
  await approved(manager, 24, [vietnam, '전시회 상담 후속 화상 회의', 2], [moulds, '수출 단가 협의', 3.5]);
  await approved(employee, 18, [moulds, '도면 검토, 사양 확정', 4], [supply, '연간 예상 물량 취합', 2.5]);
  await approved(employee, 12, [vietnam, '영문 견적서 작성, 발송', 3], [freight, '하이퐁행 운임 비교', 1.5]);
  await approved(manager, 9, [
    supply,
    '공급 계약 조건 협상',
    3,
    '단가 2% 인하 요청. 물량 보장을 조건으로 검토',
  ]);
  await approved(employee, 7, [moulds, '1차 시사출 입회', 6, '게이트 주변 수축이 있어 수정 요청']);
  await approved(
    employee,
    5,
    [vietnam, '샘플 포장, 특송 발송', 2.25],
    [moulds, '수정 일정 조율', 1],
    [inHouse, '월간 실적 정리', 2],
  );
  await approved(manager, 4, [moulds, '공장 방문, 납기 점검', 4.5], [vietnam, '출장 일정 협의', 1]);
  await approved(
    employee,
    3,
    [moulds, '2차 시사출 치수 검사', 5, '전 항목 공차 이내'],
    [supply, '계약서 초안 검토', 2],
  );
  await updateProject(ctx, manager, { id: fair.projectId, status: 'closed' });

  const id = await write(employee, 2, [[freight, '선적 서류 확인', 2]], manager);
  await rejectLog(ctx, manager, {
    id,
    comment: '오후 다온식품 방문 건이 빠져 있습니다. 추가해서 다시 올려 주세요.',
  });

  await write(
    employee,
    1,
    [
      [vietnam, '샘플 평가 회신 번역', 1.5],
      [moulds, '수출 신고 서류 준비', 4, '원산지 증명서 발급 신청 완료'],
      [freight, '선적 일정 확정', 1],
    ],
    manager,
  );
  await write(
    clerk,
    0,
    [
      [inHouse, '매입 세금계산서 대사', 5],
      [supply, '미수금 입금 확인', 0.5],
    ],
    admin,
  );
  await write(
    manager,
    0,
    [
      [supply, '최종 단가 합의', 2],
      [vietnam, '출장 발표 자료 작성', 4],
    ],
    admin,
  );
  await write(employee, 0, [[moulds, '포장 명세서 작성', 2]]);
  await write(admin, 0, [[inHouse, '연간 사업 계획 검토', 3]]);
}
