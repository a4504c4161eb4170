import { contactsApi } from '@pabal/contract/contacts';
import { docxFile, xlsxFile } from '@pabal/dev/demo/office-files';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import uniqBy from 'lodash/uniqBy.js';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';
import { matchRows } from './roster-match';

const pabal = await pabalForFile();

const header = ['회사명', '담당자', '이메일', '휴대폰', '팩스'];
const body = [
  ['가온전자, 수원 공장', '문지훈', 'jihun@gaon.example', '010-2345-6789', '02-555-0101'],
  ['한울상사', '조은비', '', '010-3456-7890', '031-555-0102'],
];
const expected = [
  {
    company: body[0][0],
    person: '문지훈',
    email: 'jihun@gaon.example',
    mobile: '+821023456789',
    fax: '+8225550101',
  },
  { company: '한울상사', person: '조은비', email: '', mobile: '+821034567890', fax: '+82315550102' },
];
const rows = [header, ...body];
const withCells = (change) => rows.map((row) => row.map(change));
const lostZero = (cell) => (/^0\d/.test(cell) ? Number(cell.replaceAll('-', '')) : cell);

const bookOf = async (person) => (await person.call(contactsApi.all)).contacts;

test.for([
  ['UTF-8', stringify(rows)],
  ['UTF-8 as Excel saves it', stringify(rows, { bom: true, record_delimiter: 'windows' })],
  ['CP949', iconv.encode(stringify(rows), 'cp949')],
  ['UTF-16 with tabs', iconv.encode(stringify(rows, { delimiter: '\t' }), 'utf16')],
  ['semicolons', stringify(rows, { delimiter: ';' })],
  ['a title above the header', `회원사 명단, 1월 기준\n\n${stringify(rows, { delimiter: ';' })}`],
  ['empty rows', stringify(rows).replaceAll('\n', '\n\n,,,,\n')],
  ['stray spaces', stringify(withCells((cell) => ` ${cell}\u00a0`))],
  ['numbers that lost their zero', stringify(withCells(lostZero))],
  ['dashes for nothing', stringify(withCells((cell) => cell || '-'))],
  ['a repeated header', stringify([header, body[0], header, body[1]])],
  ['English headers', stringify([['Company name', 'Contact', 'E-mail', 'Mobile phone', 'Fax No.'], ...body])],
  ['XLSX', await xlsxFile([['회원사 명단'], [], ...withCells(lostZero)])],
])('a roster gives the same contacts in or with %s', async ([form, content]) => {
  const { admin } = await pabal.company();
  const file = await admin.upload(form === 'XLSX' ? '명단.xlsx' : '명단.csv', content);
  expect((await admin.call(contactsApi.importRoster, { fileId: file.id })).badRows).toEqual([]);
  expect(await bookOf(admin)).toMatchObject(expected);
});

test('the preview names each bad row and each unread column, and saves nothing', async () => {
  const { admin } = await pabal.company();
  const text = `명단
    업체명,대표자,담당자,연락처,E-mail,조직 코드
    가온전자,김대표,문지훈,010-2345-6789,,

    다온모터스,,,1.02346E+09,sujin@daon,
    ,,,010-2345-6789,,
    마루건설,,,,,ZZZZZZZZ`;
  expect(await admin.call(contactsApi.previewRoster, { text })).toMatchObject({
    rows: [{ line: 3, person: '문지훈', outcome: 'new' }],
    badRows: [
      { line: 5, name: '다온모터스', faults: [{ value: 'sujin@daon' }, { value: '1.02346E+09' }] },
      { line: 6, faults: [{ column: 'company' }] },
      { line: 7, faults: [{ column: 'orgCode', message: 'No organization has this code' }] },
    ],
    unreadColumns: ['대표자'],
  });
  expect(await bookOf(admin)).toEqual([]);
});

test('a bad address costs its cell, and the row only when no address is left', async () => {
  const { admin } = await pabal.company();
  const text = `회사명,이메일,팩스,조직 코드
    가온전자,jihun@gaon.example,02-555-0101~2,ZZZZZZZZ
    마루건설,maru,555-0101,`;
  expect((await admin.call(contactsApi.importRoster, { text })).badRows).toMatchObject([
    { line: 2, isSkipped: false, faults: [{ column: 'fax' }, { column: 'orgCode' }] },
    { line: 3, isSkipped: true },
  ]);
  expect(await bookOf(admin)).toMatchObject([{ email: 'jihun@gaon.example', fax: '', orgCode: '' }]);

  await admin.call(contactsApi.importRoster, { text: text.replace('~2', '') });
  await admin.call(contactsApi.importRoster, { text });
  expect(await bookOf(admin)).toMatchObject([{ fax: '+8225550101' }]);
});

test('importing twice at once makes no duplicates, and a corrected roster updates its contacts', async () => {
  const { admin } = await pabal.company();
  const load = (text) => admin.call(contactsApi.importRoster, { text, groupName: '회원사' });
  await Promise.all([load(stringify(rows)), load(stringify(rows))]);
  const corrected = await load(stringify(rows).replace('jihun@', 'moon@').replace('02-555-0101', ''));

  expect(corrected.rows.map((row) => row.outcome)).toEqual(['changed', 'known']);
  expect(await admin.call(contactsApi.all)).toMatchObject({
    contacts: [{ ...expected[0], email: 'moon@gaon.example' }, expected[1]],
    groups: [{ name: '회원사', size: 2 }],
  });
});

test('an office number replaces no mobile, and a thinner row of the same person makes no second contact', async () => {
  const { admin } = await pabal.company();
  const load = (table) => admin.call(contactsApi.importRoster, { text: stringify(table) });
  const [company, person, email] = body[0];
  const thin = [company, person, email, '', ''];
  await load([header, thin]);
  await load([header, thin, body[0]]);
  await load([
    ['회사명', '담당자', '이메일', '전화번호'],
    [company, person, email, '02-555-0199'],
  ]);

  expect((await admin.call(contactsApi.all)).contacts).toMatchObject([expected[0]]);
});

test.for([
  ['roster_has_no_header', 'a.csv', stringify(body)],
  ['roster_open_quote', 'a.csv', 'Company,E-mail\n"Gaon,a@gaon.example\nHanul,b@hanul.example'],
  ['roster_too_large', 'a.csv', `Company,E-mail\n${'Gaon,a@gaon.example\n'.repeat(2001)}`],
  ['roster_unreadable', 'a.docx', await docxFile(['명단'])],
])('a file that is no roster is refused with %s', async ([code, name, content]) => {
  const { admin } = await pabal.company();
  const file = await admin.upload(name, content);
  await expect(admin.call(contactsApi.importRoster, { fileId: file.id })).rejects.toMatchObject({
    status: 422,
    code,
  });
});

test('after any import, every row is in the book and a second import changes nothing', () => {
  const cell = fc.constantFrom('', 'a', 'b');
  const roster = fc.array(
    fc.record({
      company: fc.constantFrom('x', 'y'),
      person: fc.constant(''),
      email: cell,
      mobile: cell,
      fax: cell,
      orgCode: cell,
    }),
  );
  const changesFrom = (rows, book) =>
    matchRows(rows, book).filter(({ outcome }) => ['new', 'changed'].includes(outcome));
  const load = (rows, book) => uniqBy([...changesFrom(rows, book), ...book], 'id');

  fc.assert(
    fc.property(roster, roster, (earlier, rows) => {
      expect(changesFrom(rows, load(rows, load(earlier, [])))).toEqual([]);
    }),
    { seed: 5, numRuns: 500 },
  );
});
