import type { Actor } from '@pabal/backend/core/actor';
import { visitFolder } from '@pabal/backend/drive/shared-folders';
import { acceptShare } from '@pabal/backend/drive/shares';
import { deleteItems } from '@pabal/backend/drive/trash';
import { createOrg } from '@pabal/backend/orgs/organizations';
import { hire } from '../people';
import type { Demo } from './demo';
import { driveHands } from './drive-hands';
import { drawnPng, xlsxFile } from './office-files';
import { paperPdf } from './papers';

const NOTE =
  '도면과 입찰 안내서를 확인하신 뒤 견적서를 이 폴더에 올려 주세요. 금액은 부가세 별도로 적어 주시기 바랍니다.';

const guidePdf = () =>
  paperPdf(
    '플랜지 금형 입찰 안내서',
    [
      '1. 품목: 배관 플랜지 FL-220 단조 금형 1식',
      '2. 재질: SKD61, 열처리 경도 HRC 46~50',
      '3. 납기: 발주일로부터 6주 이내, 당사 인천 창고 도착 기준',
      '4. 제출 서류: 견적서(당사 양식), 사업자등록증 사본',
      '5. 선정 방법: 가격과 납기를 함께 평가해 마감 후 사흘 안에 개별 통보합니다.',
    ],
    '누리무역 영업본부',
  );

const quotePdf = (bidder: Actor, won: string, weeks: number) =>
  paperPdf(
    '견 적 서',
    [
      '수신: 누리무역 영업본부',
      '품목: 플랜지 FL-220 단조 금형 1식',
      `금액: ${won}원 (부가세 별도)`,
      `납기: 발주 후 ${weeks}주`,
    ],
    bidder.orgName ?? bidder.name,
  );

/** One set of drawings goes to five suppliers. Three have quoted, a drawing has changed, and one share ended yesterday. */
export async function seedBid({ ctx, day, goBack, trader, supplier, outsider }: Demo) {
  const { folder, invite, upload, download } = driveHands(ctx);
  const host = trader.manager;

  async function bidder(company: string, bizNumber: string, name: string, email: string) {
    const org = await createOrg(ctx, { name: company, bizNumber, kind: 'company' });
    return (await hire(ctx, { orgId: org.id, name, email, role: 'admin', language: 'ko' })).actor;
  }

  goBack(9, '09:20');
  const daeyang = await bidder('대양금속', '5678901230', '문성호', 'sales@daeyang.example');
  const ujin = await bidder('우진테크', '6789012340', '배수진', 'sales@ujin.example');
  const id = await folder(host, '플랜지 금형 입찰', { departmentIds: [trader.departments.sales] });
  const guide = await upload(host, id, '입찰 안내서.pdf', guidePdf());
  const drawing = await upload(host, id, 'FL-220 도면.png', drawnPng(6));
  const form = await upload(
    host,
    id,
    '견적 양식.xlsx',
    xlsxFile(
      [
        ['품목', '수량', '단가', '납기'],
        ['FL-220 금형', 1],
      ],
      '견적',
    ),
  );
  const references = await folder(host, '참고 도면', { parentId: id });
  await upload(trader.employee, references, 'FL-180 기존품.png', drawnPng(4));
  const mistaken = await upload(trader.employee, references, 'FL-300 시안.png', drawnPng(12));

  goBack(9, '10:05');
  await deleteItems(ctx, trader.employee, [mistaken]);
  const terms = { note: NOTE, expiresOn: day(3) };
  const invited: [Actor, string][] = [];
  for (const partner of [supplier.admin, daeyang, ujin])
    invited.push([partner, await invite(host, id, partner.email, terms)]);
  invited.push([outsider, await invite(host, id, outsider.email, { ...terms, expiresOn: day(-1) })]);
  await invite(host, id, 'bid@cheongsol.example', terms);

  for (const [index, [partner, shareId]] of invited.entries()) {
    goBack(8 - index, `1${index}:40`);
    await acceptShare(ctx, partner, { id: shareId });
    await visitFolder(ctx, partner, { id });
    await download(partner, guide, drawing, ...(partner === ujin ? [] : [form]));
  }

  goBack(4, '15:10');
  await upload(supplier.admin, id, '견적서.pdf', quotePdf(supplier.admin, '18,400,000', 6));
  goBack(4, '17:45');
  await upload(outsider, id, '견적서.pdf', quotePdf(outsider, '16,900,000', 7));

  goBack(3, '11:00');
  await upload(host, id, 'FL-220 도면.png', drawnPng(8));
  for (const colleague of [host, trader.admin, trader.employee]) await visitFolder(ctx, colleague, { id });
  goBack(2, '09:35');
  await download(daeyang, drawing);
  goBack(2, '14:20');
  await download(supplier.admin, drawing);
  goBack(1, '10:15');
  await upload(supplier.admin, id, '견적서.pdf', quotePdf(supplier.admin, '19,100,000', 6));
  goBack(1, '16:30');
  await upload(daeyang, id, '견적서.pdf', quotePdf(daeyang, '17,800,000', 5));
}
