import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { hwpFile } from '@pabal/dev/demo/office-files';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { shelf } from '../../../test/reading';
import { askReader } from './ask-reader';

const { ctx, stored } = shelf();

test('Hangul and Hanja are drawn on a server that has no fonts', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'pabal-fonts-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(path.join(folder, 'none.conf'), '<fontconfig/>');
  vi.stubEnv('FONTCONFIG_FILE', path.join(folder, 'none.conf'));

  // Each is one flat stroke, where a missing letter would be a box.
  for (const letter of ['ㅡ', '一']) {
    const { value: page } = await askReader(ctx, await stored('a.hwp', hwpFile([letter])), 'page', 0);
    const { info } = await sharp(page.content)
      .trim({ threshold: 100, lineArt: true })
      .toBuffer({ resolveWithObject: true });
    expect(info.width).toBeGreaterThan(4 * info.height);
  }
});
