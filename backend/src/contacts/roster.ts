import { contactErrors, MAX_ROSTER_ROWS, rosterColumn, type RosterColumn } from '@pabal/contract/contacts';
import { cleanText } from '@pabal/contract/core/fields';
import isEqual from 'lodash/isEqual.js';
import { Refusal, refuseUnless } from '../core/refusal';
import { findHeader } from './roster-header';

export type TypedRow = Record<Exclude<RosterColumn, 'groups'>, string> & { groups: string[]; line: number };

/** What people write in a cell to say that there is nothing. */
const NOTHING = /^([-–—.]+|없음|n\/a)$/i;

/** Marks that come along when text is copied. The joiners are part of some scripts and of emoji. */
const INVISIBLE = /(?!\p{Join_Control})\p{Cf}/gu;

function tidy(cell = '') {
  const value = cleanText(cell.replace(INVISIBLE, '').replace(/[\s\p{Cc}]+/gu, ' '));
  return NOTHING.test(value) ? '' : value;
}

/** A Seoul number that lost its zero is as short as one without an area code, but has no dash. */
const SEOUL_WITHOUT_ZERO = /^2[3-9]\d{6}$/;

function firstTable(grids: string[][][]) {
  for (const grid of grids) {
    const header = findHeader(grid);
    if (header) return { grid, header };
  }
  throw new Refusal(contactErrors.rosterHasNoHeader);
}

/** Reads the first grid that has a header. Lines are numbered as the spreadsheet numbers its rows. */
export function readRoster(grids: string[][][]) {
  const { grid, header } = firstTable(grids);
  const valuesOf = (cells: string[]) =>
    Object.fromEntries(
      rosterColumn.options.map((column) => [column, tidy(cells[header.columns.get(column) ?? -1])]),
    ) as Record<RosterColumn, string>;
  const headings = valuesOf(header.cells);

  const typedRows: TypedRow[] = [];
  for (const [index, cells] of grid.entries()) {
    if (index <= header.index || !cells.some(Boolean)) continue;
    const values = valuesOf(cells);
    // A roster made for printing repeats its header on each page.
    if (!Object.values(values).some(Boolean) || isEqual(values, headings)) continue;
    refuseUnless(typedRows.length < MAX_ROSTER_ROWS, contactErrors.rosterTooLarge);

    const groups = values.groups.split(/[,;]/).map(tidy).filter(Boolean);
    const fax = values.fax.replace(SEOUL_WITHOUT_ZERO, '0$&');
    typedRows.push({ ...values, fax, groups, line: index + 1 });
  }

  const read = [...header.columns.values()];
  const unreadColumns = header.cells.map(tidy).filter((name, index) => name && !read.includes(index));
  return { typedRows, unreadColumns };
}
