import { docxFile, drawnPng, hwpFile, hwpxFile, pptxFile, xlsxFile } from '@pabal/dev/demo/office-files';
import { zipOf } from '@pabal/dev/demo/office-package';
import { paperPdf } from '@pabal/dev/demo/papers';
import CFB from 'cfb';
import iconv from 'iconv-lite';
import escape from 'lodash/escape.js';
import { expect, test } from 'vitest';
import { shelf } from '../../../test/reading';
import { drawPdf } from '../../core/pdf';
import { extractText } from './extract-text';
import { loadHwpLibrary } from './formats/hwp-pages';
import { formatNumber } from './formats/number-format';

const { ctx, stored } = shelf();
const read = async (name, content) => extractText(ctx, await stored(name, content));
const textOf = async (name, content) => (await read(name, content)).text;

const lines = ['물품 공급 契約書', '대금은 <검수> & 납품 후 30일 안에 지급한다'];
const hwpml = `<?xml version="1.0" encoding="UTF-8"?><HWPML Version="2.91"><HEAD SecCnt="1"/><BODY><SECTION Id="0">
  ${lines.map((line) => `<P><TEXT><CHAR>${escape(line)}</CHAR></TEXT></P>`).join('')}</SECTION></BODY></HWPML>`;
const reopenedHwp = async () => new (await loadHwpLibrary())(await hwpFile(lines));

test.for([
  ['PDF', () => paperPdf(lines[0], [lines[1]])],
  ['HWP', () => hwpFile(lines)],
  ['HWPX', () => hwpxFile(lines)],
  ['HWPML', () => hwpml],
  ['DOCX', () => docxFile(lines)],
  ['XLSX', () => xlsxFile(lines.map((line) => [line]))],
  ['PPTX', () => pptxFile([lines])],
])('%s is read by its content, whatever its name', async ([, make]) => {
  expect(await read('wrongly named.txt', make())).toEqual({
    state: 'ready',
    text: expect.stringContaining(lines.join('\n')),
  });
});

test('text that starts like a picture is still text', async () => {
  expect(await textOf('list.csv', 'GIFT,수량')).toContain('GIFT');
});

test.for(['utf8', 'utf16', 'cp949'])('a CSV in %s is read', async (encoding) => {
  const roster = '이름,부서,전화번호\r\n김하늘,영업팀,010-2345-6789';
  expect(await textOf('명단.csv', iconv.encode(roster, encoding))).toBe(roster.replace('\r', ''));
});

test('text comes out in NFC, without what PostgreSQL cannot store', async () => {
  expect(await textOf('a.txt', `${'견적서를 송부합니다'.normalize('NFD')}\0\x07`)).toBe(
    '견적서를 송부합니다',
  );
});

test('a word split over runs is whole, a text box counts once, and deleted text not at all', async () => {
  const box = '<w:p><w:r><w:t>상자</w:t></w:r></w:p>';
  const file = zipOf({
    'word/document.xml': `<w:document>
      <w:p><w:r><w:t>계</w:t></w:r><w:del><w:delText>삭제</w:delText></w:del><w:r><w:t>약서</w:t></w:r></w:p>
      <mc:AlternateContent><mc:Choice>${box}</mc:Choice><mc:Fallback>${box}</mc:Fallback></mc:AlternateContent>
      <w:tbl><w:tr><w:tc><w:p><w:t>갑</w:t></w:p></w:tc><w:tc><w:p><w:t>을</w:t></w:p></w:tc></w:tr></w:tbl>
      </w:document>`,
    'word/header1.xml': '<w:hdr><w:p><w:t>대외비</w:t></w:p></w:hdr>',
    'word/footnotes.xml': '<w:footnotes><w:p><w:t>부가세 별도</w:t></w:p></w:footnotes>',
  });
  expect(await textOf('a.docx', file)).toBe('계약서\n상자\n\n갑\t을\n\n부가세 별도\n\n대외비');
});

test('slide 10 comes after slide 9', async () => {
  const titles = Array.from({ length: 11 }, (_, index) => `${index + 1}장`);
  expect(await textOf('a.pptx', pptxFile(titles.map((title) => [title])))).toBe(titles.join('\n\n'));
});

test("a sheet's shared strings, dates and amounts read as they are shown", async () => {
  const file = zipOf({
    'xl/workbook.xml': '<workbook><sheet name="견적" r:id="a"/></workbook>',
    'xl/_rels/workbook.xml.rels': '<r><Relationship Id="a" Target="/xl/worksheets/one.xml"/></r>',
    'xl/sharedStrings.xml': '<sst><si><t/></si><si><r><t>금</t></r><r><t>형</t></r></si></sst>',
    'xl/styles.xml': '<s><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="41"/></cellXfs></s>',
    'xl/worksheets/one.xml':
      '<row><c t="s"><v>1</v></c><c s="1"><v>46037</v></c><c s="2"><f>A1*2</f><v>4800000</v></c></row>',
  });
  expect(await textOf('a.xlsx', file)).toBe('[견적]\n금형\t2026-01-15\t4,800,000');
});

test('a blank cell keeps its place in a row', async () => {
  const file = zipOf({
    'xl/workbook.xml': '<workbook><sheet name="출납" r:id="a"/></workbook>',
    'xl/_rels/workbook.xml.rels': '<r><Relationship Id="a" Target="one.xml"/></r>',
    'xl/one.xml':
      '<s><row><c r="A1"><v>1</v></c><c r="C1"><v>500</v></c></row><row><c/><c><v>700</v></c></row></s>',
  });
  expect(await textOf('a.xlsx', file)).toBe('[출납]\n1\t\t500\n\t700');
});

test.for([
  [0.1 + 0.2, 'General', '0.3'],
  [1023456789, '', '1023456789'],
  [0.125, '0.0%', '12.5%'],
  [46037.375, 'yyyy"년" m"월" d"일" h:mm', '2026-01-15 09:00'],
  [3000, '#,##0 "days";[Red]-#,##0', '3,000'],
  [1e12, 'yyyy-mm-dd', '1000000000000'],
])('%d in the format %s reads %s', ([value, format, shown]) => {
  expect(formatNumber(value, format, false)).toBe(shown);
});

test.for([0, 90, 180])(
  'a PDF line drawn out of order and overprinted reads right at %d degrees',
  async (angle) => {
    const file = drawPdf((pdf) => {
      pdf.rotate(angle, { origin: [300, 300] }).fontSize(20);
      for (const [word, x] of [
        ['이내', 300],
        ['계약', 100],
        ['계약', 100.4],
        ['15일', 200],
      ])
        pdf.text(word, x, 300, { lineBreak: false });
    });
    expect(await textOf('a.pdf', file)).toBe('계약 15일 이내');
  },
);

function lockedOfficeFile() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(64));
  return CFB.write(container, { type: 'buffer' });
}

const firstHalf = async (making) => (await making).subarray(0, (await making).length / 2);

test.for([
  ['locked', 'a.pdf', () => drawPdf((pdf) => pdf.text('비밀'), { userPassword: 'secret' })],
  ['locked', 'a.hwp', async () => (await reopenedHwp()).exportHwpWithPassword('secret')],
  ['locked', 'a.hwpx', async () => (await reopenedHwp()).exportHwpxWithPassword('secret')],
  ['locked', 'a.docx', lockedOfficeFile],
  ['none', 'scan.pdf', () => drawPdf(async (pdf) => pdf.image(await drawnPng()))],
  ['none', 'a.png', drawnPng],
  ['none', 'a.zip', () => zipOf({ 'a.txt': '계약' })],
  ['none', 'a.dwg', () => 'AC1032'],
  ['none', 'empty.txt', () => ''],
  ['failed', 'empty.pdf', () => ''],
  ['failed', 'cut.docx', () => firstHalf(docxFile(lines))],
  ['failed', 'cut.pdf', () => firstHalf(paperPdf('계약', lines))],
])('the state is %s for %s', async ([state, name, make]) => {
  expect(await read(name, make())).toEqual({ state, text: '' });
});
