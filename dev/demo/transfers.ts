import { listGroups } from '@pabal/backend/contacts/groups';
import type { Actor, Staff } from '@pabal/backend/core/actor';
import { registerDocument } from '@pabal/backend/documents/register';
import { addVersion } from '@pabal/backend/documents/versions';
import { storeAsUpload } from '@pabal/backend/files/service';
import { openTransfer } from '@pabal/backend/transfers/receipts';
import { sendTransfer } from '@pabal/backend/transfers/send';
import { enrolOutsider } from '../people';
import type { Demo } from './demo';
import { paperPdf } from './papers';

const typeUp = async ({ ctx }: Demo, author: Staff, title: string, paragraphs: string[]) =>
  storeAsUpload(ctx, author, `${title}.pdf`, await paperPdf(title, paragraphs, author.orgName));

const archiveLetter = async (
  demo: Demo,
  author: Staff,
  docNumber: string,
  title: string,
  paragraphs: string[],
) =>
  registerDocument(demo.ctx, author, {
    docNumber,
    title,
    type: '공문',
    tags: [],
    fileId: await typeUp(demo, author, title, paragraphs),
    attachmentIds: [],
  });

async function groupsNamed({ ctx }: Demo, owner: Staff, ...names: string[]) {
  const { items } = await listGroups(ctx, owner);
  return items.filter(({ name }) => names.includes(name)).map(({ id }) => ({ groupId: id }));
}

async function openAt(demo: Demo, id: string, readings: [reader: Actor, daysAgo: number, time: string][]) {
  for (const [reader, daysAgo, time] of readings) {
    demo.goBack(daysAgo, time);
    await openTransfer(demo.ctx, reader, id);
  }
}

/** The association writes to its members, then has to correct the venue. */
async function generalMeeting(demo: Demo) {
  const { ctx, day, goBack, trader, supplier, association, accountants, outsider } = demo;
  const title = '정기총회 개최 안내';
  const notice = (venue: string) => [
    '1. 회원사의 발전을 기원합니다.',
    '2. 정관 제18조에 따라 정기총회를 아래와 같이 개최하오니 참석하여 주시기 바랍니다.',
    `가. 일시: ${day(20)} 14:00\n나. 장소: ${venue}\n다. 안건: 결산 승인, 사업 계획, 임원 선출`,
  ];

  goBack(6, '09:40');
  const documentId = await archiveLetter(
    demo,
    association.admin,
    '한빛협 제112호',
    title,
    notice('협회 3층 회의실'),
  );
  const letter = { documentId, to: await groupsNamed(demo, association.admin, '회원사'), openBy: day(5) };
  const first = await sendTransfer(ctx, association.admin, {
    ...letter,
    note: '참석이 어려우면 위임장을 회신해 주세요.',
  });
  await openAt(demo, first, [
    [trader.clerk, 6, '10:12'],
    [supplier.admin, 6, '13:30'],
    [outsider, 5, '19:05'],
  ]);

  goBack(1, '11:20');
  const fileId = await typeUp(demo, association.admin, title, notice('금형회관 대강당'));
  await addVersion(ctx, association.admin, { id: documentId, baseVersion: 1, fileId, note: '장소 변경' });
  const note = '장소가 금형회관 대강당으로 바뀌었습니다. 일시는 같습니다.';
  const correction = await sendTransfer(ctx, association.admin, { ...letter, note, supersedesId: first });
  await openAt(demo, correction, [
    [supplier.admin, 1, '11:48'],
    [accountants.admin, 1, '16:02'],
  ]);
}

/** The trader asks its supplier something, and gets a document back. */
async function requestAndReply(demo: Demo) {
  const { ctx, goBack, trader, supplier } = demo;
  goBack(12, '14:00');
  const request = await sendTransfer(ctx, trader.employee, {
    documentId: await archiveLetter(demo, trader.employee, '누리-영업-231', '원산지 확인서 제출 요청', [
      '베트남 수출 건의 원산지 증명에 필요하오니, 납품하신 사출 금형의 원산지 확인서를 보내 주시기 바랍니다.',
    ]),
    to: [{ orgCode: supplier.org.code }],
    note: '선적 전에 받을 수 있도록 부탁드립니다.',
  });
  await openAt(demo, request, [[supplier.admin, 12, '15:10']]);

  goBack(10, '10:30');
  const reply = await sendTransfer(ctx, supplier.admin, {
    documentId: await archiveLetter(demo, supplier.admin, '새봄-품질-087', '원산지 확인서 송부', [
      '요청하신 사출 금형 3종은 모두 당사 인천 공장에서 제작한 국내산임을 확인합니다.',
    ]),
    to: [{ orgId: trader.org.id }],
    note: '',
    replyToId: request,
  });
  await openAt(demo, reply, [[trader.clerk, 10, '11:05']]);
}

/** The trader tells everyone it deals with. Some have opened it, and two addresses are wrong. */
async function changeOfAddress(demo: Demo) {
  const { ctx, day, goBack, trader, supplier } = demo;
  const guest = async (email: string, name: string) =>
    (await enrolOutsider(ctx, { email, name, language: 'ko' })).actor;

  goBack(3, '09:15');
  const id = await sendTransfer(ctx, trader.manager, {
    documentId: await archiveLetter(demo, trader.manager, '누리-영업-238', '물류창고 이전 안내', [
      '1. 평소 거래에 감사드립니다.',
      `2. 당사 물류창고가 ${day(14)}부터 평택 포승 물류단지로 이전합니다. 이날 이후의 납품과 반품은 새 창고로 보내 주시기 바랍니다.`,
    ]),
    to: await groupsNamed(demo, trader.manager, '고객사', '협력사'),
    note: '배차 담당자께도 꼭 전달해 주세요.',
    openBy: day(4),
  });
  await openAt(demo, id, [
    [supplier.admin, 3, '09:52'],
    [await guest('jihun@gaon.example', '문지훈'), 3, '11:26'],
    [await guest('gitae@narae.example', '송기태'), 2, '08:41'],
    [await guest('eunbi@hanul.example', '조은비'), 1, '17:18'],
  ]);
}

/** One goes to a person's own address, so their company's handlers never see it. */
async function personalCertificate(demo: Demo) {
  const { ctx, goBack, trader, association } = demo;
  goBack(2, '15:45');
  await sendTransfer(ctx, association.admin, {
    documentId: await archiveLetter(demo, association.admin, '한빛협 제115호', '수출 실무 교육 수료 안내', [
      '협회가 주관한 수출 실무 과정 16시간을 수료하셨음을 알려 드립니다.',
    ]),
    to: [trader.employee, trader.manager].map(({ name, email }) => ({ name, email })),
    note: '수료를 축하드립니다.',
  });
}

export async function seedTransfers(demo: Demo) {
  for (const story of [requestAndReply, generalMeeting, changeOfAddress, personalCertificate])
    await story(demo);
}
