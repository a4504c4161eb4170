import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { shelf } from '../../../test/reading';
import { askReader } from './ask-reader';
import { extractText } from './extract-text';

// A folder of real documents. Its `manifest.tsv` has the columns file, expect, phrase1 and phrase2.
const { SAMPLES_DIR } = process.env;
const sample = (name) => readFileSync(path.join(SAMPLES_DIR, name));

const [columns, ...rows] = (SAMPLES_DIR ? String(sample('manifest.tsv')) : '')
  .split('\n')
  .filter(Boolean)
  .map((line) => line.split('\t'));
const samples = rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));

const { ctx, stored } = shelf();
const states = { text: 'ready', locked: 'locked', 'no-text': 'none', image: 'none' };

describe.runIf(SAMPLES_DIR)('real documents', () => {
  test.for(samples)('$file reads as $expect', async (row) => {
    const file = await stored(row.file, sample(row.file));
    const { state, text } = await extractText(ctx, file);
    expect(state).toBe(states[row.expect]);
    for (const phrase of [row.phrase1, row.phrase2].filter(Boolean)) expect(text).toContain(phrase);

    const { value: preview, reason } = await askReader(ctx, file, 'outline');
    expect(reason).toBe(state === 'locked' ? 'locked' : undefined);
    if (preview?.kind === 'pages')
      expect((await askReader(ctx, file, 'page', preview.pageCount - 1)).value).toBeDefined();
  });
});
