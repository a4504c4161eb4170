import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { byId, id, nothing, pageInput, pageOf, requiredText, timestamp } from './core/fields';
import { attachmentIds, fileRecord } from './files';
import { person } from './people';
import { confirmation, confirmationState } from './receipts';
import { richText } from './rich-text';

const title = requiredText(120);

export const noticeSummary = z.object({
  id,
  orgId: id,
  authorId: id,
  author: person,
  title: z.string(),
  pinned: z.boolean(),
  createdAt: timestamp,
  /** When the caller first opened it. */
  readAt: timestamp.nullable(),
  /** One from before the caller was invited is unread only while it is pinned. */
  isUnread: z.boolean(),
});
export type NoticeSummary = z.output<typeof noticeSummary>;

const notice = noticeSummary.extend({
  body: z.string(),
  editedAt: timestamp.nullable(),
  attachmentIds: z.array(id),
  attachments: z.array(fileRecord),
  /** For admins: how many have read it, of those and the members for whom it is unread. */
  readers: z.object({ read: z.number(), total: z.number() }).nullable(),
  actions: z.array(z.enum(['edit', 'delete'])),
});
export type Notice = z.output<typeof notice>;

export const noticesApi = {
  list: endpoint({
    method: 'GET',
    path: '/notices',
    summary: 'The company’s notices, pinned first and then newest first',
    caller: 'staff',
    input: pageInput,
    output: pageOf(noticeSummary),
    refreshOn: ['notice.updated'],
  }),
  read: endpoint({
    method: 'GET',
    path: '/notices/:id',
    summary: 'One notice. Only `POST /receipts/open` sets the receipt',
    caller: 'staff',
    input: byId,
    output: notice,
    refreshOn: ['notice.updated', 'receipt.updated'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/notices',
    summary: 'Posts a notice to the whole company',
    caller: 'admin',
    input: z.object({ title, body: richText.default(''), pinned: z.boolean().default(false), attachmentIds }),
    output: notice,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/notices/:id',
    summary: 'Changes the fields that are given. Receipts stay',
    caller: 'admin',
    input: byId.extend({
      title: title.optional(),
      body: richText.optional(),
      pinned: z.boolean().optional(),
      attachmentIds: attachmentIds.unwrap().optional(),
    }),
    output: notice,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/notices/:id',
    summary: 'Deletes a notice with its attachments, receipts and notifications',
    caller: 'admin',
    input: byId,
    output: nothing,
  }),
  recipients: endpoint({
    method: 'GET',
    path: '/notices/:id/recipients',
    summary: 'The members who have read a notice, or who have not',
    caller: 'admin',
    input: pageInput.extend({ id, state: confirmationState }),
    output: pageOf(confirmation),
    refreshOn: ['receipt.updated', 'member.updated'],
  }),
};
