import * as z from 'zod';
import { bytes, endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import { id, ordinal } from './core/fields';
import { fileName, fileRecord, fileVersionInput, MAX_NAME_LENGTH } from './files';

export const MAX_PAGES = 5000;
export const MAX_SCAN_SHOTS = 30;
export const MAX_SHOWN_CHARACTERS = 200_000;

const noPreviewReason = z.enum(['locked', 'damaged', 'too_large', 'unsupported']);
export type NoPreviewReason = z.output<typeof noPreviewReason>;

export const previewErrors = {
  locked: refusal(422, 'file_locked', {
    en: 'This file is locked with a password',
    ko: '암호가 걸린 파일입니다',
  }),
  damaged: refusal(422, 'file_damaged', {
    en: 'This file is damaged and cannot be read',
    ko: '파일이 손상되어 읽을 수 없습니다',
  }),
  too_large: refusal(422, 'file_too_complex', {
    en: 'This file is too large to open here',
    ko: '내용이 너무 커서 여기서는 열 수 없습니다',
  }),
  unsupported: refusal(422, 'file_unsupported', {
    en: 'This kind of file has no preview',
    ko: '미리보기를 지원하지 않는 형식입니다',
  }),
  noSuchPage: refusal(404, 'no_such_page', { en: 'The file has no such page', ko: '없는 쪽입니다' }),
  notAPicture: (name: string) =>
    refusal(422, 'not_a_picture', {
      en: `${name} cannot be read as a picture`,
      ko: `${name} 파일은 사진으로 읽을 수 없습니다`,
    }),
};

const PICTURE_TYPE = /^image\/(jpeg|a?png|gif|webp|avif|tiff|hei[cf](-sequence)?)$/;

/** Pictures have a thumbnail, and can be the shots of a scan. */
export const isPicture = ({ mime }: { mime: string }) => PICTURE_TYPE.test(mime);

const preview = z.discriminatedUnion('kind', [
  z.object({
    /** The app draws a `pdf` itself, and asks for `pages` as one picture each. */
    kind: z.enum(['pdf', 'pages']),
    pageCount: z.number(),
    /** Each page's width over its height. */
    aspectRatios: z.array(z.number()),
  }),
  z.object({ kind: z.literal('text') }),
  z.object({ kind: z.literal('none'), reason: noPreviewReason }),
]);
export type Preview = z.output<typeof preview>;

const fileMark = z.enum(['void', 'superseded', 'outdated']);
export type FileMark = z.output<typeof fileMark>;

const fileDetails = fileRecord.extend({
  latestVersion: z.number(),
  preview,
  /** The app's route to the record that holds the file. */
  ownerLink: z.string(),
  /** Why the file no longer stands. An `outdated` one is only in earlier versions of its document. */
  mark: fileMark.nullable(),
  actions: z.array(z.enum(['readText', 'print', 'archive'])),
});
export type FileDetails = z.output<typeof fileDetails>;

export const scanName = fileName.max(MAX_NAME_LENGTH - '.pdf'.length);

export const previewsApi = {
  details: endpoint({
    method: 'GET',
    path: '/files/:id/details',
    summary: 'Describes a file and its preview, or says why it has none',
    caller: 'member',
    input: fileVersionInput,
    output: fileDetails,
    refreshOn: ['share.updated', 'document.updated', 'transfer.superseded'],
  }),
  preview: endpoint({
    method: 'GET',
    path: '/files/:id/preview',
    summary:
      'Shows a PDF, honouring Range, or one page of a picture, HWP or HWPX file. Anything else is an attachment',
    caller: 'member',
    input: fileVersionInput.extend({ page: ordinal(MAX_PAGES).default(1) }),
    output: bytes,
  }),
  thumbnail: endpoint({
    method: 'GET',
    path: '/files/:id/thumbnail',
    summary: 'A small square of a picture. It does not count as reading the file',
    caller: 'member',
    input: fileVersionInput,
    output: bytes,
  }),
  text: endpoint({
    method: 'GET',
    path: '/files/:id/text',
    summary: "The first 200,000 characters of a file's text",
    caller: 'member',
    input: fileVersionInput,
    output: z.object({ text: z.string(), isCut: z.boolean() }),
  }),
  pdf: endpoint({
    method: 'GET',
    path: '/files/:id/pdf',
    summary: "A file's pages, or else its text, as a PDF to print. It counts as a download",
    caller: 'member',
    input: fileVersionInput,
    output: bytes,
  }),
  scan: endpoint({
    method: 'POST',
    path: '/files/scans',
    summary: "Makes one PDF upload, a page for each, from the caller's own uploaded pictures",
    caller: 'member',
    input: z.object({ fileIds: z.array(id).min(1).max(MAX_SCAN_SHOTS), name: scanName }),
    output: fileRecord,
  }),
};
