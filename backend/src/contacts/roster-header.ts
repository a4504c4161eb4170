import { addressFields, rosterColumn, type RosterColumn } from '@pabal/contract/contacts';

export const ROWS_TO_HEADER = 30;

/** What each column is called, without spaces or punctuation. An earlier pattern wins over a later one. */
const headings: Record<RosterColumn, RegExp[]> = {
  company: [
    /^(회사|업체|기업|회원사|조합원사|거래처|고객사|협력사|기관|단체|법인|사업장|상호)(명|이름)?$/,
    /^(company|organi[sz]ation|business|firm)(name)?$|^소속$/,
  ],
  person: [
    /^담당자?(명|성명|이름)?$|^(person|contact|contactperson)(name)?$/,
    /^(성명|이름|성함|고객명|수신자)$|^(full)?name$/,
    /^대표(자|이사)?(명|성명)?$|^(ceo|representative)$/,
  ],
  email: [/^담당자?(이메일|메일|email)/, /(메일|전자우편|mail)(주소|address)?1?$/],
  mobile: [
    /(휴대폰|휴대전화|핸드폰|이동전화|모바일)(번호)?1?$|^(mobile|cell)(phone)?(number|no)?$|^hp$/,
    /연락처1?$|^phone(number|no)?$/,
    /전화(번호)?1?$|^tel(ephone)?(number|no)?$/,
  ],
  fax: [/(팩스|fax)(번호|number|no)?$/],
  orgCode: [/^(조직|파발|파발조직)코드$|^(org|organi[sz]ation|pabal)code$/],
  groups: [/^그룹(명|이름)?$|^groups?(name)?$/],
};

/** `휴대폰 번호 (필수)` is read as `휴대폰번호`, and `연락처(팩스)` as `팩스`. */
function spellingsOf(cell: string) {
  const [outside = '', inside = ''] = cell.normalize('NFKC').toLowerCase().split(/[([]/);
  return [inside, outside].map((part) => part.replace(/[^\p{L}\p{N}]/gu, ''));
}

const isKnown = (spelling: string) =>
  Object.values(headings).some((patterns) => patterns.some((pattern) => pattern.test(spelling)));

function columnsOf(cells: string[]) {
  const names = cells.map((cell) => spellingsOf(cell).find(isKnown) ?? '');
  const columns = new Map<RosterColumn, number>();
  for (const column of rosterColumn.options) {
    const index = headings[column]
      .map((pattern) => names.findIndex((name) => pattern.test(name)))
      .find((position) => position >= 0);
    if (index !== undefined) columns.set(column, index);
  }
  return columns;
}

/** The first row that names somebody and a way to reach them. Titles and notes may stand above it. */
export function findHeader(grid: string[][]) {
  for (const [index, cells] of grid.slice(0, ROWS_TO_HEADER).entries()) {
    const columns = columnsOf(cells);
    if (
      (columns.has('company') || columns.has('person')) &&
      addressFields.some((field) => columns.has(field))
    )
      return { index, cells, columns };
  }
}
