import { Readable } from 'node:stream';
import { crc32, deflateRawSync } from 'node:zlib';
import { docxFile, drawnPng, hwpFile } from '@pabal/dev/demo/office-files';
import { zipOf } from '@pabal/dev/demo/office-package';
import { expect, onTestFinished, test, vi } from 'vitest';
import { shelf, withStream } from '../../../test/reading';
import { askReader } from './ask-reader';
import { extractText } from './extract-text';
import { limits } from './limits';
import { atDesk } from './pool';
import { ReaderProcess } from './reader-process';

const { ctx, stored } = shelf();
const withStorage = (read) => ({ ...ctx, storage: { read } });

/** Refused by a check, without running into the limits of time or memory. */
const refusedAtOnce = { reason: 'too_large', cause: 'Error: too_large' };

test('a zip that unpacks past the limit is refused', async () => {
  const bomb = zipOf({ 'word/document.xml': Buffer.alloc(limits.unpackedBytes + 1) });
  expect(await askReader(ctx, await stored('a.docx', bomb), 'text')).toEqual(refusedAtOnce);
});

test('an HWP that unpacks past the limit is refused', async () => {
  const bomb = withStream(await hwpFile(['계약']), '/BodyText/Section0', () =>
    deflateRawSync(Buffer.alloc(limits.unpackedBytes + 1), { level: 1 }),
  );
  expect(await askReader(ctx, await stored('a.hwp', bomb), 'text')).toEqual(refusedAtOnce);
});

test('a picture that claims too many pixels is refused', async () => {
  const bomb = await drawnPng();
  bomb.writeUInt32BE(60_000, 16);
  bomb.writeUInt32BE(60_000, 20);
  bomb.writeUInt32BE(crc32(bomb.subarray(12, 29)), 29);
  expect(await askReader(ctx, await stored('a.png', bomb), 'thumbnail')).toEqual(refusedAtOnce);
});

test('text stops at the limit', async () => {
  const file = await stored('a.docx', docxFile(Array(3000).fill('가'.repeat(1000))));
  expect((await extractText(ctx, file)).text.length).toBe(limits.characters);
});

test('a reader whose buffers outgrow the memory limit is ended', async () => {
  const reader = new ReaderProcess();
  onTestFinished(() => reader.stop());
  const chunk = Buffer.alloc(32 * 1024 * 1024, 1);
  const size = limits.memoryBytes + 8 * chunk.length;

  let outcome = await reader.ask('begin', '', size);
  for (let offset = 0; offset < size && !outcome.reason; offset += chunk.length)
    outcome = await reader.ask('receive', chunk, offset);
  expect(outcome).toEqual({ reason: 'too_large', cause: 'SIGKILL' });
});

test('a reader that does not answer in time is ended', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const reader = new ReaderProcess();
  const asking = reader.ask('text');
  vi.advanceTimersByTime(limits.wholeFileMs);
  expect(await asking).toEqual({ reason: 'too_large', cause: 'out of time' });
  expect(reader.isAlive).toBe(false);
});

test('a file that runs out of time gets a second try, and no third', async () => {
  const file = await stored('a.txt', '계약서');
  await askReader(ctx, file, 'outline');
  const outOfTime = { reason: 'too_large', cause: 'out of time' };
  const ask = vi.spyOn(ReaderProcess.prototype, 'ask').mockResolvedValueOnce(outOfTime);
  expect((await extractText(ctx, file)).text).toBe('계약서');

  ask.mockResolvedValueOnce(outOfTime).mockResolvedValueOnce(outOfTime);
  expect((await extractText(ctx, file)).state).toBe('failed');
});

test('a failure of storage throws, and the next try reads the file', async () => {
  const file = await stored('a.txt', '계약서를 송부합니다');
  const down = withStorage(() => Promise.reject(new Error('storage is down')));
  const cutShort = withStorage(async () => Readable.from([Buffer.from('계')]));

  await expect(extractText(down, file)).rejects.toThrow('storage is down');
  await expect(extractText(cutShort, file)).rejects.toThrow('Storage gave 3');
  expect((await extractText(ctx, file)).text).toBe('계약서를 송부합니다');
});

test('a file on screen is fetched once for all its pages, while other files are indexed', async () => {
  const read = vi.fn(ctx.storage.read);
  const file = await stored('a.hwp', hwpFile(Array(100).fill('조항')));
  const pages = await Promise.all([0, 1].map((page) => askReader(withStorage(read), file, 'page', page)));
  for (const text of 'abcdef') await extractText(ctx, await stored('a.txt', text));
  pages.push(await askReader(withStorage(read), file, 'page', 2));

  expect(pages.map(({ value }) => value.format)).toEqual(['jpeg', 'jpeg', 'jpeg']);
  expect(read).toHaveBeenCalledOnce();
});

test('files read at the same time each get their own text', async () => {
  const texts = Array.from({ length: 20 }, (_, index) => `${index}번 문서`);
  const read = await Promise.all(
    texts.map(async (text) => extractText(ctx, await stored('a.docx', docxFile([text])))),
  );
  expect(read.map(({ text }) => text)).toEqual(texts);
});

test('background work leaves a desk for someone who opens a file', async () => {
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  const work = vi.fn(() => finished);
  const background = [...'abcde'].map((key) => atDesk({ key, isViewed: false }, work));

  expect(await atDesk({ key: 'viewed', isViewed: true }, async () => 'seated')).toBe('seated');
  expect(work).toHaveBeenCalledTimes(2);
  finish();
  await Promise.all(background);
  expect(work).toHaveBeenCalledTimes(5);
});
