import * as z from 'zod';
import { bytes, endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import { byId, id, ordinal, requiredText, rule, timestamp } from './core/fields';

export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_NAME_LENGTH = 200;
export const MAX_ATTACHMENTS = 20;

export const fileErrors = {
  tooLarge: refusal(413, 'file_too_large', {
    en: 'A file can be 100 MB at most',
    ko: '파일은 100MB까지 올릴 수 있습니다',
  }),
  quotaReached: (gigabytes: number) =>
    refusal(413, 'storage_full', {
      en: `The storage limit of ${gigabytes} GB has been reached`,
      ko: `저장 공간 ${gigabytes}GB를 모두 사용했습니다`,
    }),
  missing: refusal(422, 'file_missing', { en: 'Choose a file to upload', ko: '올릴 파일을 선택해 주세요' }),
  badRange: refusal(416, 'bad_range', {
    en: 'That range lies outside the file',
    ko: '요청한 범위가 파일 크기를 벗어났습니다',
  }),
};

/** The name of a file or folder. It can never climb out of a folder when it is unzipped. */
export const fileName = requiredText(MAX_NAME_LENGTH).refine(
  (name) => !/[/\\\p{Cc}]|^\.\.?$/u.test(name),
  rule({
    en: 'A name cannot contain / or \\, or be only dots',
    ko: '이름에 / 또는 \\를 넣거나 점만 쓸 수 없습니다',
  }),
);

export const attachmentIds = z.array(id).max(MAX_ATTACHMENTS).default([]);

export const fileRecord = z.object({
  id,
  name: z.string(),
  size: z.number(),
  mime: z.string(),
  sha256: z.string(),
  version: z.number(),
  createdAt: timestamp,
});
export type FileRecord = z.output<typeof fileRecord>;

/** A file, at its latest version unless one is named. */
export const fileVersionInput = byId.extend({ version: ordinal().optional() });

export const filesApi = {
  upload: endpoint({
    method: 'POST',
    path: '/files',
    summary:
      "Uploads multipart `name`, then `file`. Without a folder it is the uploader's own until attached",
    caller: 'member',
    multipart: true,
    input: z.object({
      folderId: id.optional(),
      /** Keeps the file between the host and this one partner. */
      shareId: id.optional(),
      /** Files that name the same batch make one notification. */
      batchId: id.optional(),
    }),
    output: fileRecord.extend({ folderId: id.optional() }),
  }),
  download: endpoint({
    method: 'GET',
    path: '/files/:id',
    summary: 'Downloads a file as an attachment; honours Range',
    caller: 'member',
    input: fileVersionInput,
    output: bytes,
  }),
};
