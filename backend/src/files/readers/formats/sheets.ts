import path from 'node:path';
import clamp from 'lodash/clamp.js';
import { builtInFormat, formatNumber } from './number-format';
import type { XmlParts, XmlVisitor } from './xml-parts';

const MOST_BLANKS = 30;

/** `AB12` is in column 28. */
const columnOf = (place: string) =>
  [...place.replace(/[^A-Z]/g, '')].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0);

async function readWorkbook(parts: XmlParts) {
  const partOf = new Map<string | undefined, string>();
  await parts.scan('xl/_rels/workbook.xml.rels', {
    open(_name, { Id, Target }) {
      if (Target) partOf.set(Id, path.posix.resolve('/xl', Target).slice(1));
    },
  });

  const workbook = { sheets: [] as { title: string; part: string }[], countsFrom1904: false };
  await parts.scan('xl/workbook.xml', {
    open(name, { name: title = '', 'r:id': id, date1904 }) {
      if (name === 'sheet') workbook.sheets.push({ title, part: partOf.get(id) ?? '' });
      if (date1904 === '1' || date1904 === 'true') workbook.countsFrom1904 = true;
    },
  });
  return workbook;
}

async function readSharedStrings(parts: XmlParts) {
  const strings: string[] = [];
  await parts.scan('xl/sharedStrings.xml', {
    open: (name) => void (name === 'si' && strings.push('')),
    text: (text, parent) => void (parent === 't' && strings.push((strings.pop() ?? '') + text)),
  });
  return strings;
}

/** The number format of each cell style. */
async function readFormats(parts: XmlParts) {
  const custom = new Map<string | undefined, string | undefined>();
  const formats: string[] = [];
  let isInCellStyles = false;
  await parts.scan('xl/styles.xml', {
    open(name, { numFmtId, formatCode }) {
      if (name === 'numFmt') custom.set(numFmtId, formatCode);
      if (name === 'cellXfs') isInCellStyles = true;
      if (name === 'xf' && isInCellStyles)
        formats.push(custom.get(numFmtId) ?? builtInFormat(Number(numFmtId)));
    },
  });
  return formats;
}

/** Each sheet under its title, with a line for a row and a tab between cells. */
export async function* sheetsText(parts: XmlParts) {
  const { sheets, countsFrom1904 } = await readWorkbook(parts);
  const strings = await readSharedStrings(parts);
  const formats = await readFormats(parts);

  let cell: { t?: string; s?: string } = {};
  function shownValue(value: string) {
    const { t: type = 'n', s: style = 0 } = cell;
    if (type === 's') return strings[Number(value)];
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    return type === 'n' ? formatNumber(Number(value), formats[Number(style)] ?? '', countsFrom1904) : value;
  }

  let column = 0;
  let lastFilled = 0;
  const cells: XmlVisitor = {
    open(name, attributes) {
      if (name === 'row') column = lastFilled = 0;
      if (name === 'c') {
        cell = attributes;
        column = Math.max(columnOf(attributes.r ?? ''), column + 1);
      }
      if (name !== 'v' && name !== 'is') return '';
      // Without its blank cells, a ledger's withdrawal would stand under the deposits.
      const blanks = clamp(column - lastFilled - 1, 0, MOST_BLANKS);
      lastFilled = column;
      return '\t'.repeat(blanks);
    },
    text: (text, parent) => (parent === 'v' ? shownValue(text) : parent === 't' ? text : ''),
    close: (name) => (name === 'row' ? '\n' : name === 'v' || name === 'is' ? '\t' : ''),
  };

  for (const { title, part } of sheets) {
    yield `[${title}]\n`;
    yield* parts.read(part, cells);
    yield '\n';
  }
}
