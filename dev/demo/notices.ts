import { postNotice } from '@pabal/backend/notices/posting';
import { openNotice } from '@pabal/backend/notices/receipts';
import { notifications } from '@pabal/backend/notifications/tables';
import { and, eq, lt } from 'drizzle-orm';
import { attachPaper } from './attach-paper';
import type { Demo } from './demo';

/** What an office announces every month, each on its day. */
const monthly = [
  [
    2,
    '월례회의 안내',
    '이번 주 목요일 오전 9시에 대회의실에서 진행합니다. 팀별 실적 자료는 전날까지 자료실에 올려 주세요.',
  ],
  [
    8,
    '선적 일정 공유',
    '부산항 출항 일정이 확정되었습니다. 선적 서류는 출항 사흘 전까지 포워더에 전달해 주세요.',
  ],
  [
    14,
    '안전·보안 점검 실시',
    '퇴근 전에 전열기 전원과 서랍 잠금을 확인해 주세요. 거래처 서류는 책상 위에 두지 않습니다.',
  ],
  [
    20,
    '법인카드 증빙 제출 안내',
    '사용 내역과 영수증을 25일까지 지출결의로 올려 주세요. 접대비는 참석자를 함께 적습니다.',
  ],
  [
    26,
    '매출 마감 안내',
    '세금계산서 발행 요청은 말일 오후 3시에 마감합니다. 이후 건은 다음 달 매출로 넘어갑니다.',
  ],
] as const;

const ROUTINE_COUNT = 55;

function routineNotices(demo: Demo) {
  const daysAgo = Array.from({ length: 400 }, (_, index) => index + 10);
  const notices = daysAgo.flatMap((days) => {
    const [, month, date] = demo.day(-days).split('-').map(Number);
    return monthly
      .filter(([itsDate]) => itsDate === date)
      .map(([, title, body]) => ({ days, title: `${month}월 ${title}`, body }));
  });
  return notices.slice(0, ROUTINE_COUNT);
}

async function recentNotices(demo: Demo) {
  return [
    {
      days: 40,
      pinned: true,
      title: '전자결재 결재선 지정 기준',
      body: '<p>기안할 때 아래 기준으로 결재선을 지정해 주세요.</p><ol><li>휴가신청: 소속 팀장</li><li>50만 원 미만 지출: 소속 팀장</li><li><b>50만 원 이상 지출: 소속 팀장, 대표</b></li></ol>',
    },
    {
      days: 6,
      title: '건강검진 예약 안내',
      body: '올해 검진 대상자는 다음 달 말까지 예약을 마쳐 주세요.\n검진 당일 오전은 공가로 처리합니다.',
    },
    {
      days: 3,
      pinned: true,
      title: '출장비 지급 기준 개정',
      body: '<p>물가 상승을 반영해 <b>다음 달 1일 출발분부터</b> 출장비를 올립니다.</p><br><h3>달라지는 점</h3><ul><li>국내 숙박비: 1박 8만 원에서 <b>10만 원</b></li><li>해외 일비: 50달러에서 <b>60달러</b></li><li>정산 기한: 복귀 후 <u>7일 이내</u></li></ul><br><p>궁금한 점은 경영지원팀으로 문의해 주세요.</p>',
      attachmentIds: await attachPaper(demo, demo.trader.admin, '출장비 지급 기준', [
        '제1조 국내 숙박비는 1박 10만 원 한도에서 실비로 지급한다.',
        '제2조 해외 출장 일비는 하루 60달러로 한다.',
        '제3조 출장자는 복귀 후 7일 이내에 증빙을 붙여 정산한다.',
      ]),
    },
    {
      days: 1,
      title: '지하 주차장 도색 공사',
      body: '이번 주말에 지하 2층 바닥을 도색합니다. 금요일 퇴근 때 차량을 모두 옮겨 주세요.',
    },
    {
      days: 0,
      title: '베트남 바이어 내방 안내',
      body: '다음 주 화요일 오후 2시에 하노이 거래처 구매팀 세 분이 방문합니다.\n그날 오후에는 대회의실을 쓸 수 없습니다.',
    },
  ];
}

export async function seedNotices(demo: Demo) {
  const { admin, manager, employee, clerk } = demo.trader;
  for (const { days, ...notice } of [...routineNotices(demo), ...(await recentNotices(demo))]) {
    demo.goBack(days, '09:10');
    const id = await postNotice(demo.ctx, admin, { pinned: false, attachmentIds: [], ...notice });
    demo.goBack(days, '11:25');
    for (const reader of days > 3 ? [manager, employee, clerk] : [clerk])
      await openNotice(demo.ctx, reader, id);
  }

  // A year of old notices would otherwise bury what is new under the bell.
  demo.goBack(4);
  const readAt = demo.ctx.clock.now();
  await demo.ctx.db
    .update(notifications)
    .set({ readAt })
    .where(and(eq(notifications.kind, 'notice'), lt(notifications.createdAt, readAt)));
}
