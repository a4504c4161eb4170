import { documentsApi } from '@pabal/contract/documents';
import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { archive, searchAll, titlesFound } from '../../../test/archive';
import { pabalForFile } from '../../../test/harness';
import { indexContents, rebuildIndex } from './indexing';
import { PASSAGE_LENGTH } from './passages';

const pabal = await pabalForFile();
const newAdmin = async () => (await pabal.company()).admin;

describe('in the details', async () => {
  const admin = await newAdmin();
  const [quote, lease] = ['금형견적서를 송부합니다', '임대차 계약 갱신'];
  await archive(admin, { title: lease, docNumber: '총무-2026-0142', tags: ['본사 사옥'] });
  for (const title of [quote, '50% 할인', '500 할인', 'a_b', 'axb', "O'Neil", 'C:\\temp', '㈜누리 ＭＯＵ'])
    await archive(admin, { title });

  test.for([
    ['견적', quote],
    ['견', quote],
    ['금형 견적서', quote],
    ['송부 금형', quote],
    ['ㄱㅈㅅ', quote],
    ['견적'.normalize('NFD'), quote],
    ['임대차계약', lease],
    ['ㄱㅇㄳ', lease],
    ['2026-014', lease],
    ['본사사옥 갱신', lease],
    ['50%', '50% 할인'],
    ['a_b', 'a_b'],
    ["'", "O'Neil"],
    ['\\', 'C:\\temp'],
    ['(주)누리 mou', '㈜누리 ＭＯＵ'],
  ])('%s finds %s and nothing else', async ([q, title]) => {
    expect(await titlesFound(admin, { q })).toEqual([title]);
  });

  test('a word never runs from one field into the next, and every word is needed', async () => {
    expect(await titlesFound(admin, { q: '갱신총무' })).toEqual([]);
    expect(await titlesFound(admin, { q: '견적 임대차' })).toEqual([]);
  });
});

test('matches in the details come first, then those in files, each by date, and only the latter have a snippet', async () => {
  const admin = await newAdmin();
  const clause = `${'앞의 조항은 이렇게 이어진다. '.repeat(20)}납품이 늦으면 지체 상금을 낸다. ${'뒤의 조항. '.repeat(40)}`;
  await archive(admin, { title: 'new file', date: '2026-04-01', content: clause });
  await archive(admin, { title: 'old 지체상금', date: '2024-01-01', content: clause });
  await archive(admin, {
    title: 'old file',
    date: '2025-01-01',
    attachmentIds: [(await admin.upload('a.txt', '지체상금')).id],
  });
  await archive(admin, { title: 'new tag', date: '2025-06-01', tags: ['지체상금'] });
  await pabal.runJobs();

  expect(
    (await searchAll(admin, { q: '지체상금', limit: 1 })).map(({ title, snippet }) => [title, snippet]),
  ).toEqual([
    ['new tag', null],
    ['old 지체상금', null],
    ['new file', expect.stringMatching(/^….{0,20}지체 상금을 낸다\. 뒤의 조항.*…$/)],
    ['old file', '지체상금'],
  ]);
});

test('words are found across the cut between passages, and far apart in a very long text', async () => {
  const admin = await newAdmin();
  // Nearly every pair of syllables differs, so that the text has some 400,000 keys.
  const book = Array.from({ length: 200_000 }, (_, at) =>
    String.fromCharCode(0xac00 + (at % 1009), 0xb400 + (at % 1013)),
  ).join('');
  await archive(admin, {
    title: 'book',
    content: `${'x'.repeat(PASSAGE_LENGTH - 2)}하자 보수 기간 ${book} 준거법`,
  });
  await pabal.runJobs();

  expect(await searchAll(admin, { q: '하자보수기간 준거법' })).toMatchObject([
    { snippet: expect.stringContaining('하자 보수 기간') },
  ]);
  expect(await titlesFound(admin, { q: book.slice(250_000, 250_090) })).toEqual(['book']);
});

test('tags are suggested by any fragment, the most used first', async () => {
  const admin = await newAdmin();
  for (const tags of [['새봄정밀', '금형'], ['새봄정밀'], ['정밀 검사']]) await archive(admin, { tags });
  expect((await admin.call(documentsApi.tags, { q: '정밀' })).items).toEqual(['새봄정밀', '정밀 검사']);
  expect((await admin.call(documentsApi.tags)).items).toHaveLength(3);
});

test('a document is pending until its files are read, and bytes that many documents hold are read once', async () => {
  const admin = await newAdmin();
  await pabal.runJobs();
  const { id, fileId, textState } = await archive(admin, { content: 'circular' });
  for (let copy = 0; copy < 5; copy++) await archive(admin, { fileId });
  expect(textState).toBe('pending');

  const reads = vi.spyOn(pabal.ctx.storage, 'read');
  await pabal.runJobs();
  expect(reads).toHaveBeenCalledTimes(1);
  reads.mockRestore();
  expect(await admin.call(documentsApi.read, { id })).toMatchObject({ textState: 'ready' });
  expect(await titlesFound(admin, { q: 'circular' })).toHaveLength(6);
});

async function whileStorageIsDown(work) {
  const reads = vi.spyOn(pabal.ctx.storage, 'read').mockRejectedValue(new Error('storage is down'));
  const log = vi.spyOn(pabal.ctx.log, 'error').mockReturnValue();
  await work().finally(() => [reads, log].forEach((spy) => spy.mockRestore()));
}

test('a storage fault is retried, then shown as failed, and a rebuild reads the file after all', async () => {
  const admin = await newAdmin();
  const { id: documentId } = await archive(admin, { title: 'Unlucky', content: 'recovered' });
  const tryToRead = (isLast) =>
    whileStorageIsDown(() => indexContents.run(pabal.ctx, { documentId }, { isLast }));
  await expect(tryToRead(false)).rejects.toThrow('storage is down');
  await tryToRead(true);
  expect(await searchAll(admin)).toMatchObject([{ textState: 'failed' }]);

  await pabal.ctx.db.execute(sql`truncate details_index, contents_index`);
  expect(await rebuildIndex(pabal.ctx)).toMatchObject({ failedCount: 0 });
  expect(await searchAll(admin, { q: 'unlucky recovered' })).toMatchObject([{ textState: 'ready' }]);
}, 60_000);

test('a rebuild while storage is down loses no text', async () => {
  const admin = await newAdmin();
  await archive(admin, { title: 'Safe', content: 'already read' });
  await pabal.runJobs();
  await whileStorageIsDown(() => rebuildIndex(pabal.ctx));
  expect(await titlesFound(admin, { q: 'already read' })).toEqual(['Safe']);
}, 60_000);

test('a cursor that the server did not make is refused', async () => {
  await expect((await newAdmin()).call(documentsApi.search, { cursor: 'e30' })).rejects.toMatchObject({
    status: 422,
  });
});
