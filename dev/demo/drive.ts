import { visitFolder } from '@pabal/backend/drive/shared-folders';
import { askForTime, revokeShare } from '@pabal/backend/drive/shares';
import type { Demo } from './demo';
import { seedBid } from './drive-bid';
import { driveHands } from './drive-hands';
import { docxFile, drawnPng, hwpFile, pptxFile, xlsxFile } from './office-files';
import { paperPdf } from './papers';

async function seedOtherFolders({
  ctx,
  day,
  goBack,
  trader,
  supplier,
  association,
  accountants,
  outsider,
}: Demo) {
  const { folder, invite, admit, upload, download } = driveHands(ctx);

  goBack(40);
  const books = await folder(trader.admin, '부가세 신고 자료', { memberIds: [trader.clerk.memberId] });
  const ledger = xlsxFile(
    [
      ['거래처', '공급가액', '세액'],
      ['새봄정밀', 42_000_000, 4_200_000],
      ['대양금속', 13_500_000, 1_350_000],
    ],
    '매입',
  );
  const ledgerId = await upload(trader.clerk, books, '매입 세금계산서 합계표.xlsx', ledger);
  const lapsed = await admit(trader.admin, books, accountants.consultant, { expiresOn: day(-5) });
  const mistyped = await invite(trader.admin, books, 'tax@bareum.example');
  await revokeShare(ctx, trader.admin, { id: mistyped });
  goBack(12, '14:10');
  await download(accountants.consultant, ledgerId);
  const opinion = ['매입 세금계산서 두 건의 작성일이 공급 시기와 다릅니다. 수정 발급을 요청해 주십시오.'];
  await upload(
    accountants.consultant,
    books,
    '검토 의견서.pdf',
    paperPdf('검토 의견서', opinion, '바른회계법인'),
  );
  await visitFolder(ctx, trader.admin, { id: books });
  goBack(1, '13:25');
  await askForTime(ctx, accountants.consultant, { id: lapsed });

  goBack(20);
  const booth = await folder(trader.employee, '하노이 전시회 공동 부스', {
    companyWide: true,
    partnersSeeAll: true,
  });
  const plan = pptxFile([
    ['하노이 산업전 공동 부스'],
    ['준비 일정', '전시품 선적: 개막 4주 전', '부스 시공: 개막 이틀 전'],
  ]);
  await upload(trader.employee, booth, '부스 운영 계획.pptx', plan);
  for (const partner of [supplier.employee, outsider])
    await admit(trader.employee, booth, partner, {
      expiresOn: day(30),
      note: '전시품 도면과 사진을 이곳에 모아 주세요.',
    });
  goBack(6, '16:00');
  await upload(supplier.employee, booth, '전시품 도면.png', drawnPng(10));

  goBack(15);
  const reports = await folder(supplier.admin, '누리무역 납품 성적서');
  const results = ['품명: 플랜지 FL-180', '검사 수량: 200개 중 20개', '판정: 치수와 경도 모두 합격'];
  await upload(
    supplier.admin,
    reports,
    '검사 성적서.pdf',
    paperPdf('검사 성적서', results, '새봄정밀 품질팀'),
  );
  for (const partner of [trader.admin, trader.manager, trader.employee])
    await admit(supplier.admin, reports, partner, { canUpload: false, expiresOn: day(14) });

  goBack(2, '11:30');
  const survey = await folder(association.admin, '회원사 실태 조사');
  await upload(
    association.admin,
    survey,
    '실태 조사표.hwp',
    hwpFile(['회원사 실태 조사표', '1. 상시 근로자 수', '2. 주요 수출국']),
  );
  await invite(association.admin, survey, trader.admin.email, {
    expiresOn: day(10),
    note: '조사표를 작성해 올려 주시기 바랍니다.',
  });
}

async function seedFileRoom({ ctx, goBack, trader: { admin, manager, employee, clerk } }: Demo) {
  const { folder, upload } = driveHands(ctx);
  const area = 'fileroom';

  goBack(120);
  const rules = await folder(admin, '사내 규정', { area });
  const travel = [
    '제1조 국내 출장의 일비는 하루 3만 원으로 한다.',
    '제2조 정산은 복귀한 날부터 7일 안에 한다.',
  ];
  await upload(admin, rules, '출장 여비 규정.pdf', paperPdf('출장 여비 규정', travel, '누리무역'));

  goBack(90, '14:00');
  const forms = await folder(clerk, '업무 서식', { area });
  await upload(clerk, forms, '휴가 신청서.hwp', hwpFile(['휴가 신청서', '소속:', '성명:', '기간:', '사유:']));
  await upload(clerk, forms, '지출 결의서.xlsx', xlsxFile([['일자', '내용', '금액', '증빙']], '지출'));

  goBack(30, '16:20');
  const trade = await folder(employee, '무역 서식', { parentId: forms });
  await upload(
    employee,
    trade,
    '포장 명세서.docx',
    docxFile(['포장 명세서', '송하인:', '수하인:', '총중량:']),
  );
  const sales = await folder(manager, '영업 자료', { area });
  await upload(
    manager,
    sales,
    '회사 소개서.pptx',
    pptxFile([['누리무역 회사 소개'], ['주요 품목', '배관 플랜지', '산업용 밸브']]),
  );
  await upload(employee, sales, 'FL-180 제품 도면.png', drawnPng(4));
}

export async function seedDrive(demo: Demo) {
  await seedFileRoom(demo);
  await seedOtherFolders(demo);
  await seedBid(demo);
}
