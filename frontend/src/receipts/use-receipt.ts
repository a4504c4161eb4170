import { receiptsApi, type ReceiptItemType } from '@pabal/contract/receipts';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '@/src/api/connection';
import { useAction } from '@/src/hooks/use-action';

/** Records that the item on screen has been opened, as soon as the server can be reached. */
export function useReceipt(
  itemType: ReceiptItemType,
  { id, readAt }: { id: string; readAt?: string | null },
) {
  const { run } = useAction(receiptsApi.open);
  const isDue = useIsOnline() && readAt === null;
  const open = useEffectEvent((itemId: string) => run({ itemType, itemId }));
  useEffect(() => {
    if (isDue) open(id);
  }, [isDue, id]);
}
