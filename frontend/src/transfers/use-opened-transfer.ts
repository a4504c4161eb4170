import { receiptsApi } from '@pabal/contract/receipts';
import { transfersApi } from '@pabal/contract/transfers';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { useRefresh } from '@/src/hooks/use-action';

/** Reads a transfer for its detail. A recipient's receipt is set first, once the screen is in front of them. */
export function useOpenedTransfer(id: string) {
  const query = useApi(transfersApi.read, { id });
  const needsOpening = query.data?.actions.includes('open') ?? false;
  const isFocused = useIsFocused();
  const { mutate: open, error } = useMutation({
    mutationFn: () => call(receiptsApi.open, { itemType: 'document', itemId: id }),
    onSettled: useRefresh(),
  });

  useEffect(() => {
    if (needsOpening && isFocused) open();
  }, [needsOpening, isFocused, open]);

  return needsOpening ? { data: undefined, error: error ?? query.error, refetch: () => open() } : query;
}
