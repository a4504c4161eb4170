import { pipeline } from 'node:stream/promises';
import { create as contentDisposition } from 'content-disposition';
import { stringify } from 'csv-stringify';
import type { Response } from 'express';

/** Names what is about to be sent. The sandbox keeps a file that is opened directly from running script. */
export function describeContent(
  res: Response,
  name: string,
  mime: string,
  type: 'attachment' | 'inline' = 'attachment',
) {
  res.setHeader('Content-Type', mime);
  res.setHeader(
    'Content-Disposition',
    contentDisposition(name, { type, fallback: name.replace(/[^ -~]/g, '_') }),
  );
  res.setHeader('Content-Security-Policy', "default-src 'none'; sandbox");
}

type CsvRow = (string | number | null)[];

/** A CSV for Excel: the byte order mark keeps Hangul right, and no cell can become a formula. */
export async function sendCsv(res: Response, name: string, rows: Iterable<CsvRow> | AsyncIterable<CsvRow>) {
  describeContent(res, name, 'text/csv; charset=utf-8');
  await pipeline(
    rows,
    stringify({ bom: true, escape_formulas: true, quoted_string: true, record_delimiter: 'windows' }),
    res,
  );
}
