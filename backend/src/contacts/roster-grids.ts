import { buffer } from 'node:stream/consumers';
import { contactErrors, MAX_ROSTER_BYTES, MAX_ROSTER_ROWS } from '@pabal/contract/contacts';
import { CsvError, parse } from 'csv-parse/sync';
import trimEnd from 'lodash/trimEnd.js';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { Refusal, refuseUnless } from '../core/refusal';
import { askReader } from '../files/readers/ask-reader';
import { decodeText } from '../files/readers/formats/plain-text';
import { openFile } from '../files/service';
import { findHeader, ROWS_TO_HEADER } from './roster-header';

/** Leaves room for titles and empty rows. */
const MAX_LINES = 3 * MAX_ROSTER_ROWS;
const lenient = { relaxQuotes: true, relaxColumnCount: true, recordDelimiter: ['\r\n', '\n', '\r'] };

function splitText(text: string) {
  // A title can hold any character, so only the header tells which one divides the cells.
  const delimiter = ['\t', ',', ';'].find((delimiter) =>
    findHeader(parse(text, { ...lenient, delimiter, to: ROWS_TO_HEADER, skipRecordsWithError: true })),
  );
  refuseUnless(delimiter, contactErrors.rosterHasNoHeader);
  try {
    const grid = parse(trimEnd(text, ` \r\n${delimiter}`), { ...lenient, delimiter, to: MAX_LINES + 1 });
    refuseUnless(grid.length <= MAX_LINES, contactErrors.rosterTooLarge);
    return grid;
  } catch (error) {
    throw error instanceof CsvError
      ? new Refusal(contactErrors.rosterOpenQuote(Number(error.records) + 1))
      : error;
  }
}

/** The cells of pasted text or of a file, one grid for each sheet. */
export async function gridsOf(ctx: Context, actor: Staff, source: { text?: string; fileId?: string }) {
  if (!source.fileId) return [splitText(source.text ?? '')];

  const { file, recordRead } = await openFile(ctx, actor, { id: source.fileId }, 'download');
  refuseUnless(file.size <= MAX_ROSTER_BYTES, contactErrors.rosterTooLarge);
  await recordRead();
  if (/\.(csv|tsv|txt)$/i.test(file.name))
    return [splitText(decodeText(await buffer(await ctx.storage.read(file.blobId))))];

  const { value: sheets } = await askReader(ctx, file, 'sheets');
  refuseUnless(sheets, contactErrors.rosterUnreadable);
  return sheets;
}
