import { fold, markMatches, wordsOf } from '@pabal/contract/documents/matching';
import { archiveInBulk } from '@pabal/dev/bulk-archive';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { archive, searchAll } from '../../../test/archive';
import { pabalForFile } from '../../../test/harness';

const pabal = await pabalForFile();
const seed = 20270107;

const plain = (text) => text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
const initials = (text) =>
  text
    .normalize('NFC')
    .replace(
      /[가-힣]/g,
      (s) => 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'[Math.floor((s.charCodeAt(0) - 0xac00) / 588)],
    );

/** The rules of search, written plainly. `archived` is in the order of registering. */
function expected(archived, { q, type, tag, from = '', to = '9999' }) {
  const words = q.split(' ').map(plain).filter(Boolean);
  const holdAll = (fields) => words.every((word) => fields.some((field) => plain(field).includes(word)));
  const details = ({ title, docNumber, tags }) => [title, initials(title), docNumber, ...tags];
  const candidates = archived
    .filter((it) => it.isOpen && (!type || it.type === type) && (!tag || it.tags.includes(tag)))
    .filter(({ date }) => date >= from && date <= to)
    .reverse()
    .sort((a, b) => b.date.localeCompare(a.date));
  return [
    ...candidates.filter((it) => holdAll(details(it))),
    ...candidates.filter((it) => !holdAll(details(it)) && holdAll([...details(it), it.text])),
  ].map(({ docNumber }) => docNumber);
}

const letters = [...'계약견적금형', '약'.normalize('NFD'), ...'aBＡ012%_\\', ' ', ' '];
const textOf = (alphabet, maxLength) =>
  fc.string({ unit: fc.constantFrom(...alphabet), maxLength, size: 'max' });
const sometimes = (value) => fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, value);
const type = fc.constantFrom('공문', '계약서');
const tags = ['금형', 'Ba', '적 금'];
const date = fc.constantFrom('2024-03-01', '2025-01-01', '2025-01-02', '2026-12-31');

const paper = fc.record({
  title: textOf(letters, 8).filter((title) => title.trim() !== ''),
  type,
  tags: fc.subarray(tags),
  date,
  text: textOf([...letters, '\n'], 40),
});
const query = fc.record({
  q: textOf([...letters, ...'ㄱㅇ'], 5),
  type: sometimes(type),
  tag: sometimes(fc.constantFrom(...tags)),
  from: sometimes(date),
  to: sometimes(date),
});

const agreesWithTheRules = (searcher, archived, limit, numRuns) =>
  fc.assert(
    fc.asyncProperty(query, limit, async (input, limit) => {
      const hits = await searchAll(searcher, { ...input, limit });
      expect(hits.map(({ docNumber }) => docNumber)).toEqual(expected(archived, input));
      for (const { snippet } of hits.filter((hit) => hit.snippet !== null))
        expect(markMatches(snippet, wordsOf(input.q)).some(({ isMatch }) => isMatch)).toBe(true);
    }),
    { seed, numRuns },
  );

test('search over registered files, paged to the end, agrees with the rules', async () => {
  const company = await pabal.company();
  const archived = [];
  for (const [index, { text, ...details }] of fc.sample(paper, { seed, numRuns: 40 }).entries()) {
    const isOpen = index % 4 > 0;
    const { docNumber } = await archive(company.admin, {
      ...details,
      content: `\uFEFF${text}`,
      readers: { company: isOpen },
    });
    archived.push({ ...details, text, docNumber, isOpen });
  }
  await pabal.runJobs();
  await agreesWithTheRules(await company.hire(), archived, fc.integer({ min: 1, max: 12 }), 150);
}, 90_000);

test('it still agrees in an archive too large to walk through, most of it hidden from the searcher', async () => {
  const company = await pabal.company();
  const deptId = await company.department('Sales');
  const searcher = await company.hire({ deptId });
  const papers = fc.sample(paper, { seed, numRuns: 7000 }).map((details, serial) => ({
    ...details,
    serial,
    docNumber: `n-${serial}`,
    audience: [[company.id, deptId, searcher.id][serial % 20] ?? company.admin.id],
  }));
  await archiveInBulk(pabal.ctx, company.admin.actor, papers);

  const archived = papers.map((it) => ({ ...it, isOpen: it.audience[0] !== company.admin.id }));
  await agreesWithTheRules(searcher, archived, fc.constantFrom(60, 200), 120);
}, 90_000);

test('it still agrees on words that were common long ago, and are in none of the newer documents', async () => {
  const company = await pabal.company();
  const papers = Array.from({ length: 4500 }, (_, serial) => {
    const isOld = serial < 3300;
    const day = Date.UTC(isOld ? 2018 : 2026, 10, 1 + (serial % 95));
    return {
      serial,
      docNumber: `n-${serial}`,
      title: isOld ? '금형' : '견적',
      text: isOld ? '계약' : '약',
      type: serial % 50 ? '공문' : '계약서',
      tags: [],
      date: new Date(day).toISOString().slice(0, 10),
      audience: [company.id],
    };
  });
  await archiveInBulk(pabal.ctx, company.admin.actor, papers);

  const archived = papers.map((it) => ({ ...it, isOpen: true }));
  for (const input of [{ q: '금형' }, { q: '계약', from: '2018-12-31' }, { q: '계약', type: '계약서' }]) {
    const hits = await searchAll(company.admin, { ...input, limit: 200 });
    expect(hits.map(({ docNumber }) => docNumber)).toEqual(expected(archived, input));
  }
}, 90_000);

test('highlighting keeps the text whole and marks exactly the words found', () => {
  expect(markMatches('㈜누리 임대차 계약서', wordsOf('임대차계약 ㄴㄹ'), { byInitials: true })).toEqual([
    { text: '㈜', isMatch: false },
    { text: '누리 임대차 계약', isMatch: true },
    { text: '서', isMatch: false },
  ]);
  fc.assert(
    fc.property(textOf(letters, 30), textOf(letters, 4), (typed, q) => {
      const text = typed.normalize('NFC');
      const runs = markMatches(text, wordsOf(q));
      const marked = runs.filter(({ isMatch }) => isMatch).map((run) => fold(run.text));
      expect(runs.map((run) => run.text).join('')).toBe(text);
      for (const word of wordsOf(q))
        expect(marked.some((run) => run.includes(word))).toBe(plain(text).includes(word));
    }),
    { seed },
  );
});
