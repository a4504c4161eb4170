import { storeAsUpload } from '@pabal/backend/files/service';
import { drawnPng, hwpFile, xlsxFile } from '@pabal/dev/demo/office-files';
import { paperPdf } from '@pabal/dev/demo/papers';

const title = '물품 공급 계약서';
const clauses = [
  '제1조 (목적) 이 계약은 금형 부품의 공급 조건을 정한다.',
  '제2조 (대금) 납품 후 30일 안에 지급한다.',
];
const quote = [
  ['품명', '규격', '수량', '단가'],
  ['플랜지', 'SUS304 150A', 120, 48000],
];

export async function screens({ pabal, demo }) {
  const as = demo.trader.admin;
  const files = {
    pdf: ['2027년도 금형 부품 공급 계약서 (법무 검토 반영, 날인 전 최종본).pdf', paperPdf(title, clauses)],
    hwp: ['공급 계약서.hwp', hwpFile([title, ...clauses])],
    picture: ['플랜지 도면.png', drawnPng()],
    text: ['견적서.xlsx', xlsxFile(quote, '견적')],
    unsupported: ['금형.dwg', Buffer.from('AC1032')],
  };
  return Promise.all(
    Object.entries(files).map(async ([name, [fileName, content]]) => ({
      name,
      as,
      path: `/files/${await storeAsUpload(pabal.ctx, as, fileName, await content)}`,
    })),
  );
}
