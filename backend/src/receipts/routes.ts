import { receiptsApi, type ReceiptItemType } from '@pabal/contract/receipts';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { route, type Feature } from '../core/http/route';

/** Sets the actor's receipt unless it is set, and returns its time. Refuses anyone who is no recipient. */
export type OpenItem = (ctx: Context, actor: Actor, itemId: string) => Promise<Date>;

export const receiptsFeature = (openers: Record<ReceiptItemType, OpenItem>): Feature => ({
  routes: [
    route(receiptsApi.open, async (ctx, actor, { itemType, itemId }) => ({
      readAt: await openers[itemType](ctx, actor, itemId),
    })),
  ],
});
