import {
  addressFields,
  contactErrors,
  rosterColumn,
  rosterEntry,
  type RosterEntry,
  type RosterReport,
} from '@pabal/contract/contacts';
import { typedOrgCode } from '@pabal/contract/contacts/records';
import { rule } from '@pabal/contract/core/fields';
import { issuesIn } from '@pabal/contract/core/issues';
import type { Language } from '@pabal/contract/core/language';
import omit from 'lodash/omit.js';
import type { Context } from '../core/context';
import { orgsByCode } from './org-codes';
import type { TypedRow } from './roster';

export type RosterRow = RosterEntry & { line: number };

/** A bad address costs only its own cell, so that a wrong fax number keeps nobody from a circular. */
export async function checkRows(ctx: Context, typedRows: TypedRow[], language: Language) {
  const orgs = await orgsByCode(
    ctx,
    typedRows.map(({ orgCode }) => typedOrgCode.safeParse(orgCode).data ?? ''),
  );
  const entry = rosterEntry.refine(
    ({ orgCode }) => !orgCode || orgs.has(orgCode),
    rule(contactErrors.unknownOrgCode, ['orgCode']),
  );

  const rows: RosterRow[] = [];
  const badRows: RosterReport['badRows'] = [];
  for (const { line, ...typed } of typedRows) {
    const { data, error } = entry.safeParse(typed, issuesIn(language));
    const faults = (error?.issues ?? []).map(({ path, message }) => {
      const column = rosterColumn.parse(path[0]);
      return { column, value: String(typed[column]), message };
    });
    const badAddresses = addressFields.filter((field) => faults.some(({ column }) => column === field));
    const usable = data ?? entry.safeParse(omit(typed, badAddresses)).data;
    if (usable) rows.push({ ...usable, line });
    if (error) badRows.push({ line, name: typed.company || typed.person, faults, isSkipped: !usable });
  }
  return { rows, badRows };
}
