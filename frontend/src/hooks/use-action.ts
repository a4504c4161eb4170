import type { Endpoint, InputOf, OutputOf } from '@pabal/contract/core/endpoint';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { call, type CallOptions } from '@/src/api/client';
import { currentMemberId } from '@/src/api/session';
import { toast, toastError } from '@/src/components/overlays/toasts';
import { newId } from '@/src/utils/new-id';

interface ActionOptions<Result> {
  /** A toast for when it worked. */
  success?: string;
  onDone?: (result: Result) => unknown;
}

/** Rereads everything on screen, so that no list misses a change. */
export function useRefresh() {
  const client = useQueryClient();
  return () => void client.invalidateQueries();
}

/**
 * A change made by a button. It is pending until the screen has been reread, so that a button which no longer
 * applies cannot be pressed again. A failure shows a toast, with a retry where one could help.
 */
export function useAction<E extends Endpoint>(
  endpoint: E,
  { success, onDone }: ActionOptions<OutputOf<E>> = {},
) {
  const client = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ input, ...options }: { input: InputOf<E> } & CallOptions) =>
      call(endpoint, input, options),
    onSettled: () => client.invalidateQueries(),
    onError: (error, attempt): void => toastError(error, () => mutate(attempt), attempt.as),
    onSuccess(result) {
      if (success) toast(success);
      return onDone?.(result);
    },
  });
  return {
    run: (input: InputOf<E>) => mutate({ input, idempotencyKey: newId(), as: currentMemberId() }),
    isPending,
  };
}
