import { readFileSync } from 'node:fs';
import path from 'node:path';
import { documentsApi } from '@pabal/contract/documents';
import { filesApi } from '@pabal/contract/files';
import { previewsApi } from '@pabal/contract/previews';
import { docxFile, drawnPng, hwpFile, hwpxFile, pptxFile, xlsxFile } from '@pabal/dev/demo/office-files';
import { paperPdf } from '@pabal/dev/demo/papers';
import { parse as parseDisposition } from 'content-disposition';
import { parse } from 'csv-parse/sync';
import { describe, expect, test, vi } from 'vitest';
import { archive, replaceFile, searchAll, titlesFound } from '../../test/archive';
import { pabalForFile } from '../../test/harness';
import { drawPdf } from '../core/pdf';

const pabal = await pabalForFile();
const { admin } = await pabal.company();

const clause = '납품이 늦으면 지체상금을 낸다';
const lockedPdf = () => drawPdf((pdf) => pdf.text(clause), { userPassword: 'secret' });

describe('reading', () => {
  test.for([
    ['a.pdf', () => paperPdf('계약서', [clause])],
    ['a.hwp', () => hwpFile(['계약서', clause])],
    ['a.hwpx', () => hwpxFile(['계약서', clause])],
    ['a.docx', () => docxFile(['계약서', clause])],
    ['a.xlsx', () => xlsxFile([['비고', clause]])],
    ['a.pptx', () => pptxFile([['계약', clause]])],
    ['a.txt', () => clause],
    ['a.csv', () => `비고\n${clause}`],
  ])('two syllables of a clause find %s', async ([name, make]) => {
    await archive(admin, { type: name, name, content: await make() });
    await pabal.runJobs();
    expect(await searchAll(admin, { q: '체상', type: name })).toMatchObject([
      { textState: 'ready', snippet: expect.stringContaining('지체상금') },
    ]);
  });

  test.for([
    ['locked', 'a.pdf', lockedPdf],
    ['none', 'scan.png', drawnPng],
    ['failed', 'cut.pdf', () => Buffer.from('%PDF-1.7\nand nothing more')],
  ])(
    'a file whose text is %s is stored unchanged and found by its title',
    async ([textState, name, make]) => {
      const content = await make();
      const { fileId } = await archive(admin, { title: `state ${textState}`, name, content });
      await pabal.runJobs();

      expect(await searchAll(admin, { q: `state ${textState}` })).toMatchObject([{ textState }]);
      const stored = await (await admin.request(filesApi.download, { id: fileId })).arrayBuffer();
      expect(Buffer.from(stored).equals(content)).toBe(true);
    },
  );
});

describe('exporting', () => {
  async function exportedText(input) {
    const response = await admin.request(documentsApi.exportPdf, input);
    const { id } = await admin.upload('export.pdf', new Uint8Array(await response.arrayBuffer()));
    return (await admin.call(previewsApi.text, { id })).text;
  }

  test('any version prints, and its record sheet has the number, the history and each hash', async () => {
    const first = await archive(admin, {
      title: '供給 계약',
      name: 'a.pdf',
      content: await paperPdf('계약서', ['처음 조건']),
    });
    const second = await replaceFile(admin, first, {
      name: 'a.docx',
      content: await docxFile(['바뀐 조건']),
      note: '단가 조정',
    });

    const latest = await exportedText({ id: first.id });
    expect(latest).toContain('바뀐 조건');
    expect(latest).not.toContain(first.docNumber);

    const earlier = await exportedText({ id: first.id, version: 1, recordSheet: true, language: 'ko' });
    for (const part of [
      '처음 조건',
      '供給 계약',
      '이전 버전',
      '단가 조정',
      first.docNumber,
      first.file.sha256,
      second.file.sha256,
    ])
      expect(earlier).toContain(part);
  });

  test('a file that cannot be printed gives the record sheet alone', async () => {
    const { id } = await archive(admin, { name: 'a.pdf', content: await lockedPdf() });
    expect(await exportedText({ id })).toMatch(/Document record.*cannot be printed/s);
  });

  test('a void document says so before its first page', async () => {
    const { id } = await archive(admin, { content: 'wrong price' });
    await admin.call(documentsApi.markVoid, { id, reason: 'Filed twice' });
    expect(await exportedText({ id })).toMatch(/is void.*Filed twice.*wrong price/s);
  });

  test('HEAD names the file and renders nothing', async () => {
    const { id } = await archive(admin, { docNumber: '총무/7', title: '1/4분기: 보고' });
    const reads = vi.spyOn(pabal.ctx.storage, 'read');
    const { headers } = await admin.request(documentsApi.exportPdf, { id }, { method: 'HEAD' });
    expect(parseDisposition(headers.get('Content-Disposition')).parameters.filename).toBe(
      '총무_7 1_4분기_ 보고 v1.pdf',
    );
    expect(reads).not.toHaveBeenCalled();
    reads.mockRestore();
  });
});

const { SAMPLES_DIR } = process.env;

test.runIf(SAMPLES_DIR)(
  'each phrase in a folder of real documents finds its file',
  { timeout: 180_000 },
  async () => {
    const read = (name) => readFileSync(path.join(SAMPLES_DIR, name));
    const samples = parse(read('manifest.tsv'), { delimiter: '\t', columns: true });
    for (const { file } of samples) await archive(admin, { title: file, name: file, content: read(file) });
    await pabal.runJobs();

    const states = { text: 'ready', locked: 'locked', 'no-text': 'none', image: 'none' };
    for (const { file, expect: kind, phrase1, phrase2 } of samples) {
      expect.soft((await searchAll(admin, { q: file }))[0].textState, file).toBe(states[kind]);
      for (const q of [phrase1, phrase2].filter(Boolean))
        expect.soft(await titlesFound(admin, { q }), q).toContain(file);
    }
  },
);
