import * as z from 'zod';
import {
  addressBook,
  contact,
  contactGroup,
  contactWithActions,
  storedDetails,
  typedOrgCode,
} from './contacts/records';
import { endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import { byId, email, id, nothing, pageInput, pageOf, requiredText, rule, text } from './core/fields';
import { oneWholeNumber, toE164 } from './phone-numbers';

export const MAX_CONTACTS = 10_000;
export const MAX_GROUPS = 200;
export const MAX_ROSTER_ROWS = 2000;
export const MAX_ROSTER_BYTES = 2 * 1024 * 1024;
const MAX_PASTED_LENGTH = 250_000;

export const contactErrors = {
  bookFull: refusal(422, 'address_book_full', {
    en: 'The address book holds 10,000 contacts and 200 groups at most',
    ko: '주소록에는 연락처 10,000개, 그룹 200개까지 저장할 수 있습니다',
  }),
  exists: refusal(409, 'contact_exists', {
    en: 'This contact is already in the address book',
    ko: '이미 주소록에 있는 연락처입니다',
  }),
  groupNameTaken: refusal(409, 'group_name_taken', {
    en: 'A group with this name exists',
    ko: '같은 이름의 그룹이 있습니다',
  }),
  unknownOrgCode: refusal(422, 'unknown_org_code', {
    en: 'No organization has this code',
    ko: '이 코드를 쓰는 조직이 없습니다',
  }),
  rosterTooLarge: refusal(422, 'roster_too_large', {
    en: 'A roster can have 2,000 rows and 2 MB at most. Split it and import each part',
    ko: '명단은 2,000행, 2MB까지 가져올 수 있습니다. 나누어서 가져와 주세요',
  }),
  rosterUnreadable: refusal(422, 'roster_unreadable', {
    en: 'This file cannot be read. Save it as XLSX or CSV without a password',
    ko: '파일을 읽을 수 없습니다. 암호 없이 XLSX 또는 CSV로 저장해 주세요',
  }),
  rosterOpenQuote: (line: number) =>
    refusal(422, 'roster_open_quote', {
      en: `A quotation mark in row ${line} is never closed. Remove it and try again`,
      ko: `${line}행에 닫히지 않은 큰따옴표가 있습니다. 지운 뒤 다시 시도해 주세요`,
    }),
  rosterHasNoHeader: refusal(422, 'roster_has_no_header', {
    en: 'No header row was found. It needs Company or Person, and one of E-mail, Mobile, Fax or Organization code',
    ko: '제목 행을 찾지 못했습니다. 회사명 또는 담당자와 함께 이메일, 휴대폰, 팩스, 조직 코드 중 하나가 있어야 합니다',
  }),
};

const phoneOrEmpty = text(40)
  .refine((typed) => !typed || toE164(typed) !== undefined, oneWholeNumber)
  .overwrite((typed) => toE164(typed) ?? typed);

const emailOrEmpty = text(254)
  .toLowerCase()
  .refine(
    (typed) => !typed || email.safeParse(typed).success,
    rule({ en: 'Enter one address such as name@company.com', ko: '올바른 이메일 주소 하나를 입력해 주세요' }),
  );

const detailFields = z.object({
  company: text(100).default(''),
  person: text(100).default(''),
  email: emailOrEmpty.default(''),
  mobile: phoneOrEmpty.default(''),
  fax: phoneOrEmpty.default(''),
  orgCode: typedOrgCode.default(''),
});
export type ContactDetails = z.output<typeof detailFields>;

export const addressFields = ['email', 'mobile', 'fax', 'orgCode'] as const;

const groupName = requiredText(50);

const contactDetails = detailFields
  .refine(
    ({ company, person }) => company || person,
    rule({ en: 'Enter a company or a person', ko: '회사명이나 담당자를 입력해 주세요' }, ['company']),
  )
  .refine(
    (details) => addressFields.some((field) => details[field]),
    rule(
      {
        en: 'Enter an e-mail address, a number or an organization code',
        ko: '이메일, 전화번호, 조직 코드 중 하나는 입력해 주세요',
      },
      ['email'],
    ),
  );

/** One row of a roster. */
export const rosterEntry = contactDetails.safeExtend({ groups: z.array(groupName).max(MAX_GROUPS) });
export type RosterEntry = z.output<typeof rosterEntry>;
export const rosterColumn = z.enum(['company', 'person', ...addressFields, 'groups']);
export type RosterColumn = z.output<typeof rosterColumn>;

export const contactInput = contactDetails.safeExtend({ groupIds: z.array(id).max(MAX_GROUPS).default([]) });

const rosterInput = z
  .object({
    /** Cells copied from a spreadsheet. It is not trimmed, because a leading tab is an empty cell. */
    text: z.string().max(MAX_PASTED_LENGTH).optional(),
    /** An uploaded XLSX or CSV file. It is read in place of `text`. */
    fileId: id.optional(),
    /** Everyone on the roster joins this group, which is made if it is new. */
    groupName: text(50).optional(),
  })
  .refine(
    ({ text, fileId }) => text?.trim() || fileId,
    rule({ en: 'Choose a file or paste some rows', ko: '파일을 선택하거나 명단을 붙여 넣어 주세요' }, [
      'text',
    ]),
  );

const rosterOutcome = z.enum(['new', 'changed', 'known', 'repeated']);
export type RosterOutcome = z.output<typeof rosterOutcome>;

const rosterReport = z.object({
  rows: z.array(storedDetails.extend({ line: z.number(), outcome: rosterOutcome })),
  badRows: z.array(
    z.object({
      line: z.number(),
      name: z.string(),
      faults: z.array(z.object({ column: rosterColumn, value: z.string(), message: z.string() })),
      /** Otherwise it is among `rows` too, without its bad addresses. */
      isSkipped: z.boolean(),
    }),
  ),
  /** Headers of the columns that were not read. */
  unreadColumns: z.array(z.string()),
});
export type RosterReport = z.output<typeof rosterReport>;

export const contactsApi = {
  list: endpoint({
    method: 'GET',
    path: '/contacts',
    summary: "The company's address book by name. `q` finds names, addresses and numbers",
    caller: 'staff',
    input: pageInput.extend({ q: text(100).optional(), groupId: id.optional() }),
    output: pageOf(contact),
  }),
  all: addressBook,
  read: endpoint({
    method: 'GET',
    path: '/contacts/:id',
    summary: 'One contact',
    caller: 'staff',
    input: byId,
    output: contactWithActions,
  }),
  create: endpoint({
    method: 'POST',
    path: '/contacts',
    summary: 'Adds a contact',
    caller: 'staff',
    input: contactInput,
    output: contactWithActions,
  }),
  replace: endpoint({
    method: 'PUT',
    path: '/contacts/:id',
    summary: "Replaces a contact's details and groups",
    caller: 'staff',
    input: contactInput.safeExtend({ id }),
    output: contactWithActions,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/contacts/:id',
    summary: 'Deletes a contact. For whoever added it, managers and document handlers',
    caller: 'staff',
    input: byId,
    output: nothing,
  }),
  previewRoster: endpoint({
    method: 'POST',
    path: '/contacts/import/preview',
    summary: 'Tells what importing a roster would do, and names each bad row',
    caller: 'staff',
    input: rosterInput,
    output: rosterReport,
  }),
  importRoster: endpoint({
    method: 'POST',
    path: '/contacts/import',
    summary: "Imports a roster's good rows. Importing it again changes nothing",
    caller: 'staff',
    input: rosterInput,
    output: rosterReport,
  }),
  groups: endpoint({
    method: 'GET',
    path: '/contact-groups',
    summary: 'Every group, with its size, on one page',
    caller: 'staff',
    input: nothing,
    output: pageOf(contactGroup),
  }),
  createGroup: endpoint({
    method: 'POST',
    path: '/contact-groups',
    summary: 'Adds a group',
    caller: 'staff',
    input: z.object({ name: groupName }),
    output: contactGroup,
  }),
  changeGroup: endpoint({
    method: 'PATCH',
    path: '/contact-groups/:id',
    summary: 'Renames a group, or adds and removes contacts',
    caller: 'staff',
    input: byId.extend({
      name: groupName.optional(),
      addIds: z.array(id).max(MAX_CONTACTS).default([]),
      removeIds: z.array(id).max(MAX_CONTACTS).default([]),
    }),
    output: contactGroup,
  }),
  removeGroup: endpoint({
    method: 'DELETE',
    path: '/contact-groups/:id',
    summary: 'Deletes a group and keeps its contacts',
    caller: 'staff',
    input: byId,
    output: nothing,
  }),
};
