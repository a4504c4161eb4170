import { loadHwpLibrary } from '@pabal/backend/files/readers/formats/hwp-pages';
import escape from 'lodash/escape.js';
import sharp from 'sharp';
import { officePackage, RELATIONS, SCHEMAS, type Part } from './office-package';

async function hancomFile(paragraphs: string[], save: 'exportHwp' | 'exportHwpx') {
  const document = (await loadHwpLibrary()).createEmpty();
  document.createBlankDocument();
  paragraphs.forEach((paragraph, index) => {
    document.insertText(0, index, 0, paragraph);
    document.splitParagraph(0, index, [...paragraph].length);
  });
  const [title = ''] = paragraphs;
  document.applyCharFormat(0, 0, 0, [...title].length, JSON.stringify({ bold: true, fontSize: 1800 }));
  document.applyParaFormat(0, 0, JSON.stringify({ alignment: 'center' }));

  const content = Buffer.from(document[save]());
  document.free();
  return content;
}

/** In these three, the first paragraph is the title. */
export const hwpFile = (paragraphs: string[]) => hancomFile(paragraphs, 'exportHwp');
export const hwpxFile = (paragraphs: string[]) => hancomFile(paragraphs, 'exportHwpx');

export function docxFile(paragraphs: string[]) {
  const body = paragraphs.map((paragraph, index) => {
    const style = index === 0 ? '<w:rPr><w:b/><w:sz w:val="36"/></w:rPr>' : '';
    return `<w:p><w:r>${style}<w:t xml:space="preserve">${escape(paragraph)}</w:t></w:r></w:p>`;
  });
  return officePackage({
    name: 'word/document.xml',
    type: 'wordprocessingml.document.main',
    xml: `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>${body.join('')}</w:body></w:document>`,
  });
}

/** One sheet, of up to 26 columns. */
export function xlsxFile(rows: (string | number)[][], sheetName = 'Sheet1') {
  const namespaces = `xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONS}"`;
  const data = rows.map((values, row) => {
    const cells = values.map((value, column) => {
      const place = `${String.fromCharCode(65 + column)}${row + 1}`;
      return typeof value === 'number'
        ? `<c r="${place}"><v>${value}</v></c>`
        : `<c r="${place}" t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
    });
    return `<row r="${row + 1}">${cells.join('')}</row>`;
  });
  return officePackage(
    {
      name: 'xl/workbook.xml',
      type: 'spreadsheetml.sheet.main',
      xml: `<workbook ${namespaces}><sheets><sheet name="${escape(sheetName)}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
      links: [['worksheet', 'xl/worksheets/sheet1.xml']],
    },
    {
      name: 'xl/worksheets/sheet1.xml',
      type: 'spreadsheetml.worksheet',
      xml: `<worksheet ${namespaces}><sheetData>${data.join('')}</sheetData></worksheet>`,
    },
  );
}

const DECK_NAMESPACES = `xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:p="${SCHEMAS}/presentationml/2006/main" xmlns:r="${RELATIONS}"`;
const MASTER = 'ppt/slideMasters/slideMaster1.xml';
const LAYOUT = 'ppt/slideLayouts/slideLayout1.xml';
const THEME = 'ppt/theme/theme1.xml';
const ACCENTS = ['accent1', 'accent2', 'accent3', 'accent4', 'accent5', 'accent6', 'hlink', 'folHlink'];

const shapeTree = (shapes = '') =>
  `<p:cSld><p:spTree><p:nvGrpSpPr><p:cNvPr id="1" name=""/><p:cNvGrpSpPr/><p:nvPr/></p:nvGrpSpPr><p:grpSpPr/>${shapes}</p:spTree></p:cSld>`;

/** PowerPoint opens no deck without a master, a layout and a whole theme. */
function blankDesign(): Part[] {
  const color = (name: string, rgb = '1F4E79') => `<a:${name}><a:srgbClr val="${rgb}"/></a:${name}>`;
  const colors = [color('dk1', '000000'), color('lt1', 'FFFFFF'), color('dk2'), color('lt2', 'EEEEEE')];
  const fonts = '<a:latin typeface="Arial"/><a:ea typeface=""/><a:cs typeface=""/>';
  const fills = '<a:solidFill><a:schemeClr val="phClr"/></a:solidFill>'.repeat(3);
  return [
    {
      name: MASTER,
      type: 'presentationml.slideMaster',
      xml: `<p:sldMaster ${DECK_NAMESPACES}>${shapeTree()}
        <p:clrMap bg1="lt1" tx1="dk1" bg2="lt2" tx2="dk2" ${ACCENTS.map((name) => `${name}="${name}"`).join(' ')}/>
        <p:sldLayoutIdLst><p:sldLayoutId id="2147483649" r:id="rId1"/></p:sldLayoutIdLst></p:sldMaster>`,
      links: [
        ['slideLayout', LAYOUT],
        ['theme', THEME],
      ],
    },
    {
      name: LAYOUT,
      type: 'presentationml.slideLayout',
      xml: `<p:sldLayout ${DECK_NAMESPACES}>${shapeTree()}</p:sldLayout>`,
      links: [['slideMaster', MASTER]],
    },
    {
      name: THEME,
      type: 'theme',
      xml: `<a:theme ${DECK_NAMESPACES} name="Plain"><a:themeElements>
        <a:clrScheme name="Plain">${[...colors, ...ACCENTS.map((name) => color(name))].join('')}</a:clrScheme>
        <a:fontScheme name="Plain"><a:majorFont>${fonts}</a:majorFont><a:minorFont>${fonts}</a:minorFont></a:fontScheme>
        <a:fmtScheme name="Plain"><a:fillStyleLst>${fills}</a:fillStyleLst><a:lnStyleLst>${'<a:ln/>'.repeat(3)}</a:lnStyleLst>
        <a:effectStyleLst>${'<a:effectStyle><a:effectLst/></a:effectStyle>'.repeat(3)}</a:effectStyleLst>
        <a:bgFillStyleLst>${fills}</a:bgFillStyleLst></a:fmtScheme></a:themeElements></a:theme>`,
    },
  ];
}

function slidePart(lines: string[], index: number): Part {
  const paragraphs = lines.map(
    (line, place) =>
      `<a:p><a:r><a:rPr lang="ko-KR" sz="${place === 0 ? 4000 : 2400}"/><a:t>${escape(line)}</a:t></a:r></a:p>`,
  );
  const textBox = `<p:sp><p:nvSpPr><p:cNvPr id="2" name="Text"/><p:cNvSpPr txBox="1"/><p:nvPr/></p:nvSpPr>
    <p:spPr><a:xfrm><a:off x="720000" y="720000"/><a:ext cx="10752000" cy="5418000"/></a:xfrm><a:prstGeom prst="rect"/></p:spPr>
    <p:txBody><a:bodyPr/>${paragraphs.join('')}</p:txBody></p:sp>`;
  return {
    name: `ppt/slides/slide${index + 1}.xml`,
    type: 'presentationml.slide',
    xml: `<p:sld ${DECK_NAMESPACES}>${shapeTree(textBox)}</p:sld>`,
    links: [['slideLayout', LAYOUT]],
  };
}

/** Each slide is its title, then its lines. */
export function pptxFile(slides: string[][]) {
  const parts = slides.map(slidePart);
  const ids = parts.map((_, index) => `<p:sldId id="${256 + index}" r:id="rId${index + 3}"/>`);
  return officePackage(
    {
      name: 'ppt/presentation.xml',
      type: 'presentationml.presentation.main',
      xml: `<p:presentation ${DECK_NAMESPACES}><p:sldMasterIdLst><p:sldMasterId id="2147483648" r:id="rId1"/></p:sldMasterIdLst>
        <p:sldIdLst>${ids.join('')}</p:sldIdLst><p:sldSz cx="12192000" cy="6858000"/><p:notesSz cx="6858000" cy="9144000"/></p:presentation>`,
      links: [
        ['slideMaster', MASTER],
        ['theme', THEME],
        ...parts.map(({ name }): [string, string] => ['slide', name]),
      ],
    },
    ...blankDesign(),
    ...parts,
  );
}

/** A technical drawing of a flange. Each number of holes gives another picture. */
export function drawnPng(holes = 6) {
  const bolts = Array.from(
    { length: holes },
    (_, index) => `<circle cx="250" r="28" transform="rotate(${(360 * index) / holes})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="-600 -450 1200 900">
    <rect x="-600" y="-450" width="1200" height="900" fill="#17467A"/>
    <g fill="none" stroke="white" stroke-width="5">
      <rect x="-570" y="-420" width="1140" height="840" stroke-width="2"/>
      <circle r="320"/><circle r="170"/><circle r="110"/>${bolts.join('')}
      <g stroke-width="1.5" stroke-dasharray="24 6 4 6"><circle r="250"/><path d="M-380 0H380M0 -380V380"/></g>
      <path d="M20 -320H470M20 320H470M450 -320V320" stroke-width="1.5"/>
    </g></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
