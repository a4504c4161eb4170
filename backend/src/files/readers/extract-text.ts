import type { Context } from '../../core/context';
import { askReader, type ReadableFile } from './ask-reader';
import { ranOutOfTime } from './reader-process';

interface ExtractedText {
  /** `none` is a picture, a scan or a format without a reader; `failed` is damaged or over the limits. */
  state: 'ready' | 'none' | 'locked' | 'failed';
  text: string;
}

const stateFor = { locked: 'locked', unsupported: 'none', damaged: 'failed', too_large: 'failed' } as const;

/** A file's text, in NFC and fit to store. It throws when storage fails, and never because of the file. */
export async function extractText(ctx: Context, file: ReadableFile): Promise<ExtractedText> {
  const first = await askReader(ctx, file, 'text');
  const { value: text = '', reason } = ranOutOfTime(first) ? await askReader(ctx, file, 'text') : first;
  return { state: text ? 'ready' : stateFor[reason ?? 'unsupported'], text };
}
