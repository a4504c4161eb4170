import * as z from 'zod';
import { id, timestamp } from '../core/fields';
import { fileRecord } from '../files';
import { person } from '../people';

// Sixty characters of any script fit the 255 bytes of a file name.
const MAX_EXPORT_STEM = 60;

/** What came of reading a file: `none` is a scan, a picture or a format that holds no text we can read. */
export const readingOutcomes = ['ready', 'none', 'locked', 'failed'] as const;
const textState = z.enum(['pending', ...readingOutcomes]);
export type TextState = z.output<typeof textState>;

const archivedFile = fileRecord.extend({ textState });
export type ArchivedFile = z.output<typeof archivedFile>;

export const documentLink = z.object({ id, docNumber: z.string(), title: z.string() });
export type DocumentLink = z.output<typeof documentLink>;

const documentRecord = documentLink.extend({
  orgId: id,
  type: z.string(),
  tags: z.array(z.string()),
  /** The document's own date, which orders the archive. */
  date: z.string(),
  version: z.number(),
  fileId: id,
  retention: z.literal('permanent').default('permanent'),
  createdAt: timestamp,
  /** `pending` until every file has been read, and then the main file's state. */
  textState,
  isRestricted: z.boolean(),
  isVoid: z.boolean(),
  /** It came by a transfer that the sender has since replaced with a correction. */
  isSuperseded: z.boolean(),
  /** Set on a document that another organization sent. Its `docNumber` is then the intake number. */
  received: z.object({ transferId: id, senderName: z.string(), senderNumber: z.string() }).nullable(),
});

export const documentHit = documentRecord.extend({
  fileName: z.string(),
  /** The words around a match inside a file. Null when the details alone match. */
  snippet: z.string().nullable(),
});
export type DocumentHit = z.output<typeof documentHit>;

const named = z.object({ id, name: z.string() });

const correction = z.object({
  at: timestamp,
  senderName: z.string(),
  /** The newest correction that the caller can open, if any: in the archive, or else in the Inbox. */
  documentId: id.optional(),
  transferId: id.optional(),
});
export type Correction = z.output<typeof correction>;

/** A document as one of its versions describes it. */
export const documentDetail = documentRecord.extend({
  latestVersion: z.number(),
  author: person,
  file: archivedFile,
  attachments: z.array(archivedFile),
  readers: z.object({
    company: z.boolean(),
    departments: z.array(named),
    members: z.array(named),
  }),
  voided: z.object({ at: timestamp, by: person, reason: z.string() }).nullable(),
  correction: correction.nullable(),
  actions: z.array(z.enum(['edit', 'setReaders', 'send', 'trackSent', 'openTransfer', 'void'])),
});
export type DocumentDetail = z.output<typeof documentDetail>;

const fieldChange = z.object({
  field: z.enum(['title', 'type', 'date', 'tags', 'file', 'attachments']),
  removed: z.array(z.string()),
  added: z.array(z.string()),
});
export type FieldChange = z.output<typeof fieldChange>;

export const documentVersion = z.object({
  version: z.number(),
  title: z.string(),
  author: person,
  createdAt: timestamp,
  note: z.string(),
  restoredFrom: z.number().nullable(),
  fileId: id,
  sha256: z.string(),
  /** Against the version before. */
  changes: z.array(fieldChange),
});
export type DocumentVersion = z.output<typeof documentVersion>;

const textRun = z.object({ kind: z.enum(['same', 'added', 'removed']), text: z.string() });
export type TextRun = z.output<typeof textRun>;

export const textComparison = z.object({
  state: z.enum(['compared', 'pending', 'noText', 'tooLarge']),
  /** Each changed place, with a little of the text around it. */
  places: z.array(z.array(textRun)),
  /** Changed places beyond those listed. */
  omitted: z.number(),
});
export type TextComparison = z.output<typeof textComparison>;

/** The file name of a version's PDF, without the characters that file systems refuse. */
export function exportName({ docNumber, title, version }: Omit<DocumentLink, 'id'> & { version: number }) {
  const stem = [...`${docNumber} ${title}`].slice(0, MAX_EXPORT_STEM).join('');
  return `${stem.replace(/[\\/:*?"<>|\p{Cc}]/gu, '_')} v${version}.pdf`;
}
