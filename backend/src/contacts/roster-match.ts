import { randomUUID } from 'node:crypto';
import { addressFields, type ContactDetails, type RosterOutcome } from '@pabal/contract/contacts';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import type { RosterRow } from './roster-check';

type Known = ContactDetails & { id: string };
export type MatchedRow = RosterRow & { id: string; outcome: RosterOutcome };

const namesOf = ({ company, person }: ContactDetails) =>
  `${company}\n${person}`.replace(/ /g, '').toLowerCase();

const addsNothing = (row: ContactDetails, contact: ContactDetails) =>
  addressFields.every((field) => !row[field] || row[field] === contact[field]);

const sharesAddress = (row: ContactDetails, contact: ContactDetails) =>
  addressFields.some((field) => row[field] && row[field] === contact[field]);

const KOREAN_MOBILE = /^\+821[016789]\d{7,8}$/;

/** A roster with only an office number leaves a known mobile alone. */
function withoutLandline(row: RosterRow, namesakes: Known[] = []) {
  const isLandline = row.mobile.startsWith('+82') && !KOREAN_MOBILE.test(row.mobile);
  const hasMobile = namesakes.some(
    (contact) => sharesAddress(row, contact) && KOREAN_MOBILE.test(contact.mobile),
  );
  return isLandline && hasMobile ? { ...row, mobile: '' } : row;
}

const blanksIn = (row: ContactDetails) => addressFields.filter((field) => !row[field]).length;

/**
 * Gives each row the id of the contact that it is, or will be. A row with a contact's names and one of its
 * addresses updates that contact, unless another row of the roster stands for it. An empty cell erases nothing.
 */
export function matchRows(roster: RosterRow[], book: Known[]) {
  const byNames = groupBy(book, namesOf);
  // The fullest first, so that a row which says less of the same person repeats it, wherever it stands.
  const rows = sortBy(
    roster.map((row, place) => ({ row: withoutLandline(row, byNames[namesOf(row)]), place })),
    ({ row }) => blanksIn(row),
  );
  const unchanged = rows.map(({ row }) =>
    byNames[namesOf(row)]?.find((contact) => addsNothing(row, contact)),
  );
  const inRoster = groupBy(rows, ({ row }) => namesOf(row));
  const isThinner = (row: RosterRow) =>
    inRoster[namesOf(row)]?.some(
      (other) => blanksIn(other.row) < blanksIn(row) && addsNothing(row, other.row),
    );
  const spokenFor = new Set(rows.map(({ row }, index) => !isThinner(row) && unchanged[index]));
  const earlier = new Map<string, MatchedRow[]>();

  function match(row: RosterRow, same?: Known): MatchedRow {
    const twin = earlier.get(namesOf(row))?.find((other) => addsNothing(row, other));
    if (twin) return { ...row, id: twin.id, outcome: 'repeated' };
    if (same) return { ...row, id: same.id, outcome: 'known' };

    const older = byNames[namesOf(row)]?.find(
      (contact) => !spokenFor.has(contact) && sharesAddress(row, contact),
    );
    if (!older) return { ...row, id: randomUUID(), outcome: 'new' };
    spokenFor.add(older);
    const addresses = Object.fromEntries(addressFields.map((field) => [field, row[field] || older[field]]));
    return { ...row, ...addresses, id: older.id, outcome: 'changed' };
  }

  const placed = rows.map(({ row, place }, index) => {
    const matched = match(row, unchanged[index]);
    earlier.set(namesOf(row), [...(earlier.get(namesOf(row)) ?? []), matched]);
    return { matched, place };
  });
  return sortBy(placed, 'place').map(({ matched }) => matched);
}
