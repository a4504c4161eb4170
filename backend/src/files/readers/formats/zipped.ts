import { unreadableUnless, type OpenDocument } from '../open-document';
import { openWithLayout } from './hwp-pages';
import { sheetsText } from './sheets';
import { openXmlParts, type XmlParts, type XmlVisitor } from './xml-parts';

/** The part that tells each format, and those that hold its paragraphs, in reading order. */
const formats = [
  {
    name: 'hwpx',
    main: /^Contents\/section\d+\.xml$/,
    prose: [/^Contents\/section\d+\.xml$/, /^Contents\/masterpage\d+\.xml$/],
  },
  {
    name: 'docx',
    main: /^word\/document\d*\.xml$/,
    prose: [
      /^word\/document\d*\.xml$/,
      /^word\/(footnotes|endnotes|comments|header|footer|diagrams\/data)\d*\.xml$/,
    ],
  },
  {
    name: 'pptx',
    main: /^ppt\/presentation\.xml$/,
    prose: [/^ppt\/slides\/[^/]+\.xml$/, /^ppt\/(notesSlides\/[^/]+|diagrams\/data\d*)\.xml$/],
  },
  { name: 'xlsx', main: /^xl\/workbook\.xml$/, prose: [/^xl\/(drawings\/drawing|comments)\d*\.xml$/] },
] as const;

const marks = new Map([
  ['tab', '\t'],
  ['br', '\n'],
  ['cr', '\n'],
  ['lineBreak', '\n'],
  ['nbSpace', ' '],
  ['fwSpace', ' '],
  ['noBreakHyphen', '-'],
  ['hyphen', '-'],
]);

/** All four formats keep text in `t`, paragraphs in `p`, and tables in `tr` and `tc`. A table row is one line. */
function paragraphs(): XmlVisitor {
  let cellDepth = 0;
  return {
    open(name) {
      if (name === 'tc') cellDepth++;
      return name === 'tbl' ? '\n' : marks.get(name);
    },
    text: (text, parent) => (parent === 't' ? text : ''),
    close(name) {
      if (name === 'tc') cellDepth--;
      if (name === 'p') return cellDepth > 0 ? ' ' : '\n';
      if (name === 'tr' || name === 'comment') return '\n';
      return name === 'tc' ? '\t' : '';
    },
  };
}

async function isEncrypted(parts: XmlParts) {
  const names = new Set<string>();
  await parts.scan('META-INF/manifest.xml', { open: (name) => void names.add(name) });
  return names.has('encryption-data');
}

export async function openZipped(content: Buffer): Promise<OpenDocument> {
  const parts = await openXmlParts(content);
  const format = formats.find(({ main }) => parts.named(main).length > 0);
  unreadableUnless(format, 'unsupported');
  parts.checkSize();
  const { name, prose } = format;

  async function* text() {
    if (name === 'xlsx') yield* sheetsText(parts);
    for (const part of prose.flatMap(parts.named)) {
      yield* parts.read(part, paragraphs());
      yield '\n';
    }
  }

  if (name !== 'hwpx') return { text };
  unreadableUnless(!(await isEncrypted(parts)), 'locked');
  return { ...openWithLayout(content), text };
}
