import * as z from 'zod';
import { typedOrgCode } from './contacts/records';
import { bytes, endpoint } from './core/endpoint';
import { byId, day, email, flag, id, nothing, ordinal, pageInput, pageOf, text } from './core/fields';
import { languages } from './core/language';
import { confirmationState } from './receipts';
import { transfer, transferPreview, transferRecipient, transferSummary } from './transfers/records';
import { MAX_RECIPIENTS } from './transfers/rules';

export const transferBoxes = ['inbox', 'outbox', 'not-received'] as const;

/** An address that someone types. */
export const typedAddress = z.union([
  z.object({ orgCode: typedOrgCode.min(1) }),
  z.object({ email, name: text(100).optional() }),
]);

const address = z.union([
  ...typedAddress.options,
  /** An organization that shares a community with the sender, or has exchanged documents with them. */
  z.object({ orgId: id }),
  z.object({ contactId: id }),
  z.object({ groupId: id }),
  /** Every other organization in it. */
  z.object({ communityId: id }),
  /** Everyone to whom an earlier transfer went, but for those recalled and those whose ids are in `except`. */
  z.object({ recipientsOf: id, except: z.array(id).max(MAX_RECIPIENTS).optional() }),
]);
export type Address = z.output<typeof address>;

export const newTransfer = z.object({
  documentId: id,
  /** The latest, unless one is named. */
  version: ordinal().optional(),
  // Repeats are merged before the limit applies.
  to: z
    .array(address)
    .min(1)
    .max(2 * MAX_RECIPIENTS),
  note: text(2000).default(''),
  openBy: day.nullish(),
  /** The transfer that this one corrects. */
  supersedesId: id.optional(),
  /** The received transfer that this one answers. */
  replyToId: id.optional(),
});
export type NewTransfer = z.output<typeof newTransfer>;

const search = text(100).optional();
const counted = z.object({ count: z.number() });
const exportInput = byId.extend({ language: z.enum(languages).optional() });

export const transfersApi = {
  list: endpoint({
    method: 'GET',
    path: '/transfers',
    summary:
      'One box, newest first. `q` finds title, number, sender and your own recipients. It sets no receipt',
    caller: 'member',
    input: pageInput.extend({
      box: z.enum(transferBoxes).default('inbox'),
      q: search,
      /** In the Inbox. */
      unopened: flag.optional(),
      /** In the other boxes. */
      documentId: id.optional(),
    }),
    /** `handlers` names who opens the organization's Inbox, for staff who do not. */
    output: pageOf(transferSummary).extend({ handlers: z.array(z.string()).optional() }),
    refreshOn: ['transfer.updated', 'transfer.superseded', 'receipt.updated', 'member.updated'],
  }),
  read: endpoint({
    method: 'GET',
    path: '/transfers/:id',
    summary: 'One transfer. It sets no receipt, and a recipient gets the note and files only once opened',
    caller: 'member',
    input: byId,
    output: transfer,
    refreshOn: ['transfer.updated', 'transfer.superseded', 'receipt.updated'],
  }),
  correspondents: endpoint({
    method: 'GET',
    path: '/transfers/correspondents',
    summary: 'The communities and organizations that can be addressed by id',
    caller: 'staff',
    input: nothing,
    output: z.object({
      communities: z.array(z.object({ id, name: z.string() })),
      orgs: z.array(z.object({ id, name: z.string(), sharesCommunity: z.boolean() })),
    }),
  }),
  preview: endpoint({
    method: 'POST',
    path: '/transfers/preview',
    summary: 'Tells which version would go to whom, and sends nothing',
    caller: 'staff',
    input: newTransfer,
    output: transferPreview,
  }),
  send: endpoint({
    method: 'POST',
    path: '/transfers',
    summary: 'Sends one version of a document to up to 1,000 organizations and addresses',
    caller: 'staff',
    input: newTransfer,
    output: transfer,
  }),
  recipients: endpoint({
    method: 'GET',
    path: '/transfers/:id/recipients',
    summary: 'For the sender: recipients and their receipts, by name',
    caller: 'staff',
    input: pageInput.extend({
      id,
      /** `refused` are those of `not-confirmed` whose mail was refused. */
      state: z.enum([...confirmationState.options, 'refused', 'recalled']).optional(),
      q: search,
    }),
    output: pageOf(transferRecipient),
    refreshOn: ['transfer.updated', 'transfer.superseded', 'receipt.updated'],
  }),
  remind: endpoint({
    method: 'POST',
    path: '/transfers/:id/remind',
    summary: 'Reminds those who have not opened it, at most once a day',
    caller: 'staff',
    input: byId,
    output: counted,
  }),
  resend: endpoint({
    method: 'POST',
    path: '/transfers/:id/resend',
    summary: 'Mails again only the recipients whose mail was refused',
    caller: 'staff',
    input: byId,
    output: counted,
  }),
  recallUnopened: endpoint({
    method: 'POST',
    path: '/transfers/:id/recall-unopened',
    summary: 'Recalls it from everyone who has not opened it',
    caller: 'staff',
    input: byId,
    output: counted,
  }),
  exportList: endpoint({
    method: 'GET',
    path: '/transfers/:id/recipients.csv',
    summary: 'Every recipient, for Excel',
    caller: 'staff',
    input: exportInput,
    output: bytes,
  }),
  exportReport: endpoint({
    method: 'GET',
    path: '/transfers/:id/report.pdf',
    summary: "The receipt report: number, version, SHA-256 and every recipient's time",
    caller: 'staff',
    input: exportInput,
    output: bytes,
  }),
  recall: endpoint({
    method: 'POST',
    path: '/transfer-recipients/:id/recall',
    summary: 'Recalls it from one recipient who has not opened it',
    caller: 'staff',
    input: byId,
    output: nothing,
  }),
  readdress: endpoint({
    method: 'POST',
    path: '/transfer-recipients/:id/readdress',
    summary: 'Recalls it from a wrong address and sends it to the right one',
    caller: 'staff',
    input: byId.extend({
      to: typedAddress,
      /** Also corrects the contacts that have the old address. */
      updateContacts: z.boolean().default(false),
    }),
    output: transferRecipient,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/transfer-recipients/:id/accept',
    summary: "Binds what was sent to the caller's address to the member they act as. It sets no receipt",
    caller: 'member',
    input: byId,
    output: z.object({ transferId: id }),
  }),
};
