import * as z from 'zod';
import { bytes, endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import { byId, day, flag, id, nothing, ordinal, pageInput, pageOf, requiredText, text } from './core/fields';
import { languages } from './core/language';
import {
  documentDetail,
  documentHit,
  documentLink,
  documentVersion,
  textComparison,
} from './documents/records';
import { attachmentIds, fileRecord } from './files';

export const MAX_TITLE_LENGTH = 200;
export const MAX_LABEL_LENGTH = 50;
const MAX_TAGS = 20;
const MAX_NOTE_LENGTH = 500;
const MAX_TYPES = 50;
const MAX_READERS = 200;

export const documentErrors = {
  numberTaken: refusal(409, 'number_taken', {
    en: 'Another document already has this number',
    ko: '이미 사용 중인 문서번호입니다',
  }),
  unchanged: refusal(422, 'unchanged', {
    en: 'Nothing differs from the current version',
    ko: '현재 버전과 달라진 내용이 없습니다',
  }),
  isVoid: refusal(409, 'document_void', {
    en: 'This document is void and cannot be changed',
    ko: '무효 처리된 문서는 변경할 수 없습니다',
  }),
  searchTooSlow: refusal(503, 'search_too_slow', {
    en: 'The search took too long. Add a word or a filter',
    ko: '검색 시간이 초과되었습니다. 검색어나 조건을 추가해 주세요',
  }),
};

const label = requiredText(MAX_LABEL_LENGTH);
const labels = (max: number) =>
  z
    .array(label)
    .max(max)
    .overwrite((list) => [...new Set(list)]);

/** Who may read, besides the author and admins. A department includes those below it. */
const readers = z.object({
  company: z.boolean().default(false),
  departmentIds: z.array(id).max(MAX_READERS).default([]),
  memberIds: z.array(id).max(MAX_READERS).default([]),
});
export type Readers = z.output<typeof readers>;

const details = z.object({
  title: requiredText(MAX_TITLE_LENGTH),
  type: label,
  tags: labels(MAX_TAGS),
  date: day.optional(),
  fileId: id,
  attachmentIds: attachmentIds.unwrap(),
});

const atVersion = byId.extend({ version: ordinal().optional() });
const newVersion = byId.extend({ baseVersion: ordinal(), note: text(MAX_NOTE_LENGTH).default('') });
const names = z.object({ items: z.array(z.string()) });

export const documentsApi = {
  search: endpoint({
    method: 'GET',
    path: '/documents',
    summary:
      'Searches current versions: matches in the details, then in the files, newest date first in each',
    caller: 'staff',
    input: pageInput.extend({
      q: text(MAX_TITLE_LENGTH).optional(),
      type: text(MAX_LABEL_LENGTH).optional(),
      tag: text(MAX_LABEL_LENGTH).optional(),
      from: day.or(z.literal('')).optional(),
      to: day.or(z.literal('')).optional(),
      /** Lists the void documents instead of the others. */
      void: flag.default(false),
    }),
    output: pageOf(documentHit),
    refreshOn: ['document.updated', 'transfer.superseded'],
  }),
  register: endpoint({
    method: 'POST',
    path: '/documents',
    summary: 'Archives a document for good. Without `docNumber` it gets the next number of the year',
    caller: 'staff',
    input: details.extend({
      tags: labels(MAX_TAGS).default([]),
      attachmentIds,
      docNumber: text(MAX_LABEL_LENGTH).optional(),
      /** By default the company, unless a file comes from somewhere more private. */
      readers: readers.optional(),
    }),
    output: documentDetail,
  }),
  read: endpoint({
    method: 'GET',
    path: '/documents/:id',
    summary: 'A document, at its latest version unless one is named',
    caller: 'staff',
    input: atVersion,
    output: documentDetail,
    refreshOn: ['document.updated', 'transfer.updated', 'transfer.superseded'],
  }),
  addVersion: endpoint({
    method: 'POST',
    path: '/documents/:id/versions',
    summary: 'Makes a new version from what changes. Answers 409 unless `baseVersion` is the latest',
    caller: 'staff',
    input: newVersion.extend(details.partial().shape),
    output: documentDetail,
  }),
  restore: endpoint({
    method: 'POST',
    path: '/documents/:id/restore',
    summary: 'Makes a new version that repeats an earlier one',
    caller: 'staff',
    input: newVersion.extend({ version: ordinal() }),
    output: documentDetail,
  }),
  versions: endpoint({
    method: 'GET',
    path: '/documents/:id/versions',
    summary: 'The history, newest first, with what each version changed',
    caller: 'staff',
    input: byId.extend(pageInput.shape),
    output: pageOf(documentVersion),
    refreshOn: ['document.updated'],
  }),
  compare: endpoint({
    method: 'GET',
    path: '/documents/:id/comparison',
    summary: "Compares the text of two versions' main files",
    caller: 'staff',
    input: byId.extend({ from: ordinal(), to: ordinal() }),
    output: textComparison,
    refreshOn: ['document.updated'],
  }),
  setReaders: endpoint({
    method: 'PUT',
    path: '/documents/:id/readers',
    summary: 'Sets who may read every version, besides the author and admins',
    caller: 'staff',
    input: byId.extend({ readers }),
    output: nothing,
  }),
  markVoid: endpoint({
    method: 'POST',
    path: '/documents/:id/void',
    summary: 'Marks a mistake void. It leaves default results and stays on record',
    caller: 'admin',
    input: byId.extend({ reason: requiredText(MAX_NOTE_LENGTH) }),
    output: documentDetail,
  }),
  exportPdf: endpoint({
    method: 'GET',
    path: '/documents/:id/pdf',
    summary: "A version's pages or text as a PDF. A file that has neither gives the record sheet alone",
    caller: 'staff',
    input: atVersion.extend({ recordSheet: flag.default(false), language: z.enum(languages).optional() }),
    output: bytes,
  }),
  checkFile: endpoint({
    method: 'GET',
    path: '/documents/file-check',
    summary: 'Before archiving a file: whether it is private, and which readable documents already hold it',
    caller: 'staff',
    input: z.object({ fileId: id }),
    output: z.object({ file: fileRecord, isPrivate: z.boolean(), alreadyIn: z.array(documentLink) }),
  }),
  tags: endpoint({
    method: 'GET',
    path: '/documents/tags',
    summary: 'Suggests tags from the documents that the caller may read',
    caller: 'staff',
    input: z.object({ q: text(MAX_LABEL_LENGTH).default('') }),
    output: names,
    refreshOn: ['document.updated'],
  }),
  types: endpoint({
    method: 'GET',
    path: '/documents/types',
    summary: 'The types that the form offers. A document may have any other',
    caller: 'staff',
    input: nothing,
    output: names,
    refreshOn: ['document.updated'],
  }),
  setTypes: endpoint({
    method: 'PUT',
    path: '/documents/types',
    summary: 'Replaces the list of types. Documents keep the type that they have',
    caller: 'admin',
    input: z.object({ items: labels(MAX_TYPES).min(1) }),
    output: names,
  }),
};
