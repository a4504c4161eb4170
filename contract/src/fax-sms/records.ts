import * as z from 'zod';
import { id, timestamp } from '../core/fields';
import { fileRecord } from '../files';
import { person } from '../people';

export const channels = ['sms', 'fax'] as const;
export type Channel = (typeof channels)[number];

export const sendJobStates = ['queued', 'sending', 'done', 'failed'] as const;
export const sendStatuses = ['pending', 'delivered', 'failed'] as const;

/** `unconfirmed` means that the carrier's answer was lost, so the message may have gone out. */
export const sendErrors = [
  'unknown_number',
  'busy',
  'no_answer',
  'refused',
  'unconfirmed',
  'not_set_up',
] as const;

const sendResult = z.object({
  id,
  jobId: id,
  to: z.string(),
  /** From the address book, when it knew the number. */
  name: z.string().nullable(),
  status: z.enum(sendStatuses),
  providerId: z.string().nullable(),
  /** A failure without one was stopped before it went out. */
  error: z.enum(sendErrors).nullable(),
});
export type SendResult = z.output<typeof sendResult>;

export const sendJobSummary = z.object({
  id,
  orgId: id,
  sender: person,
  channel: z.enum(channels),
  /** The SMS, or the fax's cover note. */
  body: z.string().nullable(),
  /** The fax as it goes out, cover page included. */
  fileId: id.nullable(),
  fileName: z.string().nullable(),
  firstRecipient: sendResult.pick({ to: true, name: true }),
  total: z.number(),
  /** Those that the carrier reported as delivered. */
  sent: z.number(),
  failed: z.number(),
  state: z.enum(sendJobStates),
  wasStopped: z.boolean(),
  createdAt: timestamp,
});
export type SendJobSummary = z.output<typeof sendJobSummary>;

export const sendJob = sendJobSummary.extend({
  isLong: z.boolean(),
  file: fileRecord.nullable(),
  /** Entries that were skipped, as they were typed. */
  invalid: z.array(z.string()),
  duplicates: z.number(),
  results: z.array(sendResult),
  actions: z.array(z.enum(['stop'])),
});
export type SendJob = z.output<typeof sendJob>;

export const inboundFax = z.object({
  id,
  orgId: id,
  /** Empty when the sender withheld it. */
  fromNumber: z.string(),
  fromName: z.string().nullable(),
  pages: z.number(),
  fileId: id,
  receivedAt: timestamp,
});
export type InboundFax = z.output<typeof inboundFax>;
