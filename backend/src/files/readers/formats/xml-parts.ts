import { SaxesParser } from 'saxes';
import yauzl, { type Entry } from 'yauzl';
import { limits } from '../limits';
import { unreadableUnless } from '../open-document';

// Word processors do write the odd character that XML forbids.
const TOLERATED_FAULTS = 1000;

/** Names come without their prefix. Whatever a method returns is added to the text. */
export interface XmlVisitor {
  open?(name: string, attributes: Partial<Record<string, string>>): string | void;
  text?(text: string, parent: string | undefined): string | void;
  close?(name: string): string | void;
}

export type XmlParts = Awaited<ReturnType<typeof openXmlParts>>;

const byNumber = new Intl.Collator('en', { numeric: true }).compare;

/** A second copy of a text box for older programs, phonetic guides, slide numbers, and the definitions of tab stops. */
const SKIPPED = new Set(['Fallback', 'rPh', 'fld', 'tabs', 'tabLst']);

async function* visit(xml: AsyncIterable<string>, visitor: XmlVisitor) {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const parents: string[] = [];
  let skippedDepth = 0;
  let faults = 0;
  let output = '';
  const add = (text: string | void) => void (output += text ?? '');
  const onText = (text: string) => skippedDepth === 0 && add(visitor.text?.(text, parents.at(-1)));

  parser.on('error', () => unreadableUnless(++faults <= TOLERATED_FAULTS, 'damaged'));
  parser.on('text', onText);
  parser.on('cdata', onText);
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    if (skippedDepth > 0 || SKIPPED.has(name)) return void skippedDepth++;
    parents.push(name);
    add(visitor.open?.(name, tag.attributes));
  });
  parser.on('closetag', () =>
    skippedDepth > 0 ? skippedDepth-- : add(visitor.close?.(parents.pop() ?? '')),
  );

  for await (const chunk of xml) {
    parser.write(chunk);
    yield output;
    output = '';
  }
}

/** The XML files of a zip. yauzl fails any entry that unpacks to more than the size which is checked here. */
export async function openXmlParts(content: Buffer) {
  const zip = await yauzl.fromBufferPromise(content);
  unreadableUnless(zip.entryCount <= limits.zipEntries, 'too_large');
  const entries = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    entries.set(entry.fileName, entry);
    unpackedBytes += entry.uncompressedSize;
  }

  const checkSize = () => unreadableUnless(unpackedBytes <= limits.unpackedBytes, 'too_large');

  /** A part that is missing has no text. */
  async function* read(name: string, visitor: XmlVisitor) {
    const entry = entries.get(name);
    if (entry) yield* visit((await zip.openReadStreamPromise(entry)).setEncoding('utf8'), visitor);
  }

  return {
    checkSize,
    read,
    named: (pattern: RegExp) => [...entries.keys()].filter((name) => pattern.test(name)).sort(byNumber),
    /** Reads a whole part for what the visitor collects. */
    async scan(name: string, visitor: XmlVisitor) {
      const pieces = read(name, visitor);
      while (!(await pieces.next()).done);
    },
  };
}
