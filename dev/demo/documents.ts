import type { Staff } from '@pabal/backend/core/actor';
import { registerDocument } from '@pabal/backend/documents/register';
import { markVoid, setReaders } from '@pabal/backend/documents/standing';
import { addVersion } from '@pabal/backend/documents/versions';
import { storeAsUpload } from '@pabal/backend/files/service';
import { officePapers, salesPapers, supplyContract, writers, type Paper } from './archive-papers';
import type { Demo } from './demo';

const CONTRACT = '부품 공급계약서';

const contract: Paper = [725, 'hwp', '계약서', CONTRACT, ['새봄정밀'], ...supplyContract()];
const payroll: Paper = [
  17,
  'xlsx',
  '일반',
  '급여대장',
  ['인건비'],
  '성명|기본급|식대',
  '박준호|4800000|200000',
  '이하은|3300000|200000',
];
const mistake: Paper = [
  16,
  'xlsx',
  '발주서',
  '플랜지 정기 발주서',
  ['새봄정밀'],
  '품명|수량',
  '알루미늄 플랜지|80000',
];

const write = async (
  { ctx }: Demo,
  author: Staff,
  format: keyof typeof writers,
  title: string,
  lines: string[],
) => storeAsUpload(ctx, author, `${title}.${format}`, await writers[format](title, lines));

async function reviseContract(demo: Demo, id: string) {
  const { manager, admin } = demo.trader;
  const terms = { price: '4,350', days: 45 };

  demo.goBack(392, '15:20');
  await addVersion(demo.ctx, manager, {
    id,
    baseVersion: 1,
    note: '원자재 값 인상에 따른 단가와 결제 기한 조정',
    fileId: await write(demo, manager, 'hwp', CONTRACT, supplyContract(terms)),
    attachmentIds: [await write(demo, manager, 'xlsx', '별첨 단가표', ['품명|단가', '알루미늄 플랜지|4350'])],
  });

  demo.goBack(34, '11:05');
  const extra = ['제9조(하자보증) 공급자는 검수일부터 12개월 동안 제조상 하자를 무상으로 보수한다.'];
  await addVersion(demo.ctx, admin, {
    id,
    baseVersion: 2,
    note: '지체상금률 변경, 하자보증 조항 추가',
    tags: ['새봄정밀', '자동 연장'],
    fileId: await write(demo, admin, 'hwp', CONTRACT, supplyContract({ ...terms, penalty: '1.5', extra })),
  });
}

export async function seedDocuments(demo: Demo) {
  const { ctx } = demo;
  const { admin, manager, employee, clerk, departments } = demo.trader;
  const officeOnly = { company: false, departmentIds: [departments.office], memberIds: [] };

  const filings: { paper: Paper; by: Staff; afterwards?: (id: string) => Promise<unknown> }[] = [
    ...officePapers.map((paper) => ({ paper, by: clerk })),
    ...salesPapers.map((paper, index) => ({ paper, by: index % 2 ? employee : manager })),
    { paper: contract, by: employee, afterwards: (id) => reviseContract(demo, id) },
    { paper: payroll, by: clerk, afterwards: (id) => setReaders(ctx, clerk, { id, readers: officeOnly }) },
    {
      paper: mistake,
      by: employee,
      afterwards: (id) => markVoid(ctx, admin, { id, reason: '수량을 잘못 적어 새로 발행함' }),
    },
  ];

  // Oldest first, so that the numbers follow the dates.
  for (const { paper, by, afterwards } of filings.sort((a, b) => b.paper[0] - a.paper[0])) {
    const [daysAgo, format, type, title, tags, ...lines] = paper;
    demo.goBack(daysAgo);
    const fileId = await write(demo, by, format, title, lines);
    const id = await registerDocument(ctx, by, { title, type, tags, fileId, attachmentIds: [] });
    await afterwards?.(id);
  }
}
