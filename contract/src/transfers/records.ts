import * as z from 'zod';
import { id, timestamp } from '../core/fields';
import { fileRecord } from '../files';
import { confirmation } from '../receipts';

export const transferSummary = z.object({
  id,
  title: z.string(),
  docNumber: z.string(),
  fromOrgId: id,
  fromOrgName: z.string(),
  sentAt: timestamp,
  openBy: z.string().nullable(),
  isCorrection: z.boolean(),
  isReply: z.boolean(),
  isSuperseded: z.boolean(),

  /** For a recipient: their receipt, which is null until they open it. */
  readAt: timestamp.nullable().optional(),

  /** For the sender. Recalled recipients are not counted. */
  received: z.number().optional(),
  total: z.number().optional(),
  documentId: id.optional(),
  version: z.number().optional(),
  firstRecipient: z.string().nullable().optional(),
});
export type TransferSummary = z.output<typeof transferSummary>;

export const transfer = transferSummary.extend({
  type: z.string(),
  date: z.string(),
  senderName: z.string(),
  /** Linked transfers that the caller may see. */
  related: z.array(
    z.object({
      id,
      relation: z.enum(['corrects', 'correctedBy', 'answers', 'answeredBy']),
      title: z.string(),
      fromOrgName: z.string(),
      sentAt: timestamp,
      isSuperseded: z.boolean(),
    }),
  ),
  /** The newest correction, of this one or of its corrections, that the caller may see. */
  correctionId: id.optional(),
  actions: z.array(z.enum(['open', 'reply', 'correct', 'remind', 'resend', 'recall'])),

  /** The content. A recipient gets it only with a receipt. */
  note: z.string().optional(),
  fileId: id.optional(),
  /** The main file, then its attachments. */
  files: z.array(fileRecord).optional(),

  /** For a recipient: who opened it, and the copy in their archive. */
  readByName: z.string().nullable().optional(),
  archived: z.object({ documentId: id, intakeNumber: z.string() }).optional(),

  /** For the sender. */
  toOrgIds: z.array(id).optional(),
  isVoid: z.boolean().optional(),
  refused: z.number().optional(),
  recalled: z.number().optional(),
  remindedAt: timestamp.nullable().optional(),
  /** When the automatic reminder is due. */
  remindAt: timestamp.nullable().optional(),
});
export type Transfer = z.output<typeof transfer>;

/** Of the latest mail. `accepted` says only that our mail server took it; `dropped`, that it was not needed. */
const mailState = z.enum(['queued', 'accepted', 'refused', 'dropped']);
export type MailState = z.output<typeof mailState>;

export const transferRecipient = confirmation.extend({
  orgId: id.nullable(),
  email: z.string().nullable(),
  readByName: z.string().nullable(),
  mailState,
  recalledAt: timestamp.nullable(),
  recalledByName: z.string().nullable(),
  actions: z.array(z.enum(['recall', 'readdress'])),
});
export type TransferRecipient = z.output<typeof transferRecipient>;

export const transferPreview = z.object({
  title: z.string(),
  docNumber: z.string(),
  version: z.number(),
  latestVersion: z.number(),
  fileNames: z.array(z.string()),
  /** Without an address, it is an organization on Pabal. */
  recipients: z.array(z.object({ name: z.string(), email: z.string().nullable() })),
  leftOut: z.array(z.object({ name: z.string(), reason: z.enum(['self', 'noAddress']) })),
  /** How many entries repeated another. */
  merged: z.number(),
});
export type TransferPreview = z.output<typeof transferPreview>;
