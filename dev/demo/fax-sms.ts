import type { Staff } from '@pabal/backend/core/actor';
import { prepareSendJob, queueSendJob, type SendRequest } from '@pabal/backend/fax-sms/queue';
import { storeAsUpload } from '@pabal/backend/files/service';
import { faxFromOutside } from '../stand-ins/fax-machine';
import type { Demo } from './demo';
import { paperPdf } from './papers';

const SUPPLIER_FAX = '032-555-0201';

export async function seedFaxSms({ ctx, goBack, trader }: Demo) {
  if (!ctx.links.carriers.fax || !ctx.links.carriers.sms) return;
  const send = async (who: Staff, request: SendRequest) =>
    queueSendJob(ctx, who, await prepareSendJob(ctx, who, request));

  goBack(6, '09:12');
  const arrival = await paperPdf(
    '화물 도착 안내',
    ['귀사의 수입 화물 3팔레트가 부산항에 도착했습니다.', '통관 서류를 보내 주시면 바로 신고하겠습니다.'],
    '나래물류',
  );
  await faxFromOutside(ctx, trader.org.code, '051-555-0202', arrival);

  goBack(4, '10:30');
  await send(trader.admin, {
    channel: 'sms',
    numbers: '010-2010-0101, 010-2010-0102, 010-2010-0103, 01020100103, 010-2010-0000, 010-2010-010',
    body: '[누리무역] 이번 주 금요일은 재고 조사로 출고가 없습니다. 목요일까지 주문해 주세요.',
  });

  goBack(2, '14:05');
  const order = await paperPdf(
    '발 주 서',
    ['수신: 새봄정밀 영업부', '커넥터 하우징 금형 2벌을 견적 조건대로 발주합니다.'],
    '누리무역',
  );
  await send(trader.employee, {
    channel: 'fax',
    numbers: SUPPLIER_FAX,
    body: '발주서를 보냅니다. 납기를 확인하신 뒤 회신 부탁드립니다.',
    fileId: await storeAsUpload(ctx, trader.employee, '금형 발주서.pdf', order),
  });

  goBack(1, '11:20');
  const answer = await paperPdf(
    '발주 접수 확인서',
    ['수신: 누리무역 해외영업팀', '커넥터 하우징 금형 2벌의 발주를 접수했습니다. 납기는 6주입니다.'],
    '새봄정밀',
  );
  await faxFromOutside(ctx, trader.org.code, SUPPLIER_FAX, answer);
}
