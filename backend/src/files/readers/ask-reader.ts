import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Context } from '../../core/context';
import type { Outcome, TaskName } from './messages';
import { atDesk, type Desk } from './pool';
import { ReaderProcess } from './reader-process';
import type { Tasks } from './tasks';

export interface ReadableFile {
  blobId: string;
  name: string;
  size: number;
  /** Not relied on: the reader looks at the whole content. */
  mime?: string;
}

/** No file is to blame for what goes wrong before it is parsed. */
function expectDone(outcome: Outcome<void>) {
  if (outcome.reason) throw new Error(`A file could not be handed to its reader: ${outcome.cause}`);
}

async function emptyReader(desk: Desk, name = '', size = 0) {
  desk.heldKey = undefined;
  const { reader: used } = desk;
  if (used?.isAlive && !used.isWorn && !(await used.ask('begin', name, size)).reason) return used;

  used?.stop();
  const fresh = (desk.reader = new ReaderProcess());
  expectDone(await fresh.ask('begin', name, size));
  return fresh;
}

/** The file goes over in chunks, so the server never holds it whole. */
async function readerHolding(ctx: Context, desk: Desk, file: ReadableFile, key: string) {
  if (desk.heldKey === key && desk.reader?.isAlive) return desk.reader;

  const reader = await emptyReader(desk, file.name, file.size);
  let offset = 0;
  for await (const chunk of (await ctx.storage.read(file.blobId)) as AsyncIterable<Buffer>) {
    expectDone(await reader.ask('receive', chunk, offset));
    offset += chunk.length;
  }
  if (offset !== file.size)
    throw new Error(`Storage gave ${offset} of the ${file.size} bytes of ${file.blobId}`);
  desk.heldKey = key;
  return reader;
}

/** Runs a task on a file in a reader's process. It throws when storage fails, and never because of the file. */
export function askReader<Name extends TaskName>(
  ctx: Context,
  file: ReadableFile,
  task: Name,
  ...args: Parameters<Tasks[Name]>
) {
  const key = file.blobId + path.extname(file.name);
  return atDesk({ key, isViewed: task === 'outline' || task === 'page' }, async (desk) => {
    const outcome = await (await readerHolding(ctx, desk, file, key)).ask(task, ...args);
    if (outcome.reason === 'damaged' || outcome.reason === 'too_large')
      ctx.log.info({ blobId: file.blobId, task, cause: outcome.cause }, 'a file could not be read');
    return outcome;
  });
}

export const askReaderToJoin = (parts: Uint8Array[]) =>
  atDesk({ key: randomUUID(), isViewed: false }, async (desk) =>
    (await emptyReader(desk)).ask('join', parts),
  );
