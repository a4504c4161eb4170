import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { id, timestamp } from './core/fields';

const receiptItemTypes = ['message', 'notice', 'document'] as const;
export type ReceiptItemType = (typeof receiptItemTypes)[number];

/** Which of the two lists behind a "(read/total)" chip. */
export const confirmationState = z.enum(['confirmed', 'not-confirmed']);
export type ConfirmationState = z.output<typeof confirmationState>;

/** One recipient on those lists. */
export const confirmation = z.object({
  id,
  name: z.string(),
  /** Their company, or who opened it for their organization. */
  detail: z.string().nullable(),
  readAt: timestamp.nullable(),
});
export type Confirmation = z.output<typeof confirmation>;

export const receiptsApi = {
  open: endpoint({
    method: 'POST',
    path: '/receipts/open',
    summary: "Sets the caller's receipt the first time only. For `document`, the id is the transfer's",
    caller: 'member',
    input: z.object({ itemType: z.enum(receiptItemTypes), itemId: id }),
    output: z.object({ readAt: timestamp }),
  }),
};
