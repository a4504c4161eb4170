import { buffer } from 'node:stream/consumers';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { docxFile, drawnPng, hwpFile, hwpxFile, pptxFile, xlsxFile } from '@pabal/dev/demo/office-files';
import { zipOf } from '@pabal/dev/demo/office-package';
import { paperPdf } from '@pabal/dev/demo/papers';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import yauzl from 'yauzl';
import { shelf, withStream } from '../../../test/reading';
import { askReader } from './ask-reader';

const { ctx, stored } = shelf();
const lines = ['물품 공급 계약서', '대금은 납품 후 30일 안에 지급한다'];

const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), {
  minLength: 1,
  maxLength: 20,
  size: 'max',
});

function mutated(original, changes) {
  const copy = Buffer.from(original);
  for (const [place, byte] of changes) copy[place % copy.length] = byte;
  return copy;
}

const mutatedRecords = (file, changes) =>
  withStream(file, '/BodyText/Section0', (packed) =>
    deflateRawSync(mutated(inflateRawSync(packed), changes)),
  );

/** Without compression, a changed byte reaches the XML reader instead of failing the unpacking. */
async function uncompressed(making) {
  const zip = await yauzl.fromBufferPromise(await making);
  const entries = {};
  for await (const entry of zip.eachEntry())
    entries[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  return zipOf(entries, { compress: false });
}

test.for([
  { name: 'container.hwp', make: () => hwpFile(lines) },
  { name: 'records.hwp', make: () => hwpFile(lines), mutate: mutatedRecords },
  { name: 'a.hwpx', make: () => uncompressed(hwpxFile(lines)) },
  { name: 'packed.docx', make: () => docxFile(lines) },
  { name: 'a.docx', make: () => uncompressed(docxFile(lines)) },
  { name: 'a.xlsx', make: () => uncompressed(xlsxFile([lines, [1, 2.5]])) },
  { name: 'a.pptx', make: () => uncompressed(pptxFile([lines])) },
  { name: 'a.pdf', make: () => paperPdf('계약서', lines) },
  {
    name: 'a.tif',
    make: async () =>
      sharp(await drawnPng())
        .resize(16)
        .tiff({ compression: 'lzw' })
        .toBuffer(),
    task: 'thumbnail',
  },
])(
  'no mutation of $name crashes or hangs its reader',
  async ({ name, make, mutate = mutated, task = 'text' }) => {
    const original = await make();
    await fc.assert(
      fc.asyncProperty(edits, async (changes) => {
        const { cause = '' } = await askReader(ctx, await stored(name, mutate(original, changes)), task);
        expect(cause).not.toMatch(/^(SIG|exit code|out of time)/);
      }),
      { seed: 7, numRuns: 150, endOnFailure: true },
    );
  },
);
