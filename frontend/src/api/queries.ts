import type { Endpoint, InputOf, OutputOf } from '@pabal/contract/core/endpoint';
import type { Page } from '@pabal/contract/core/fields';
import { keepPreviousData, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { call } from './client';

interface ReadOptions {
  enabled?: boolean;
  /** Keeps the last answer on screen while the next one loads, as in search. */
  keepPrevious?: boolean;
}

/** For `prefetchQuery` and `fetchQuery`. Every cache key starts with the endpoint's path and its input. */
export const apiQuery = <E extends Endpoint>(endpoint: E, input: InputOf<E>) =>
  queryOptions({
    queryKey: [endpoint.path, input as unknown],
    queryFn: () => call(endpoint, input) as Promise<OutputOf<E> & object>,
    meta: { refreshOn: endpoint.refreshOn },
  });

// A screen that is covered by another stops reading, and reads again when it is back in front.
function useReading({ enabled = true, keepPrevious }: ReadOptions) {
  return { enabled: useIsFocused() && enabled, placeholderData: keepPrevious ? keepPreviousData : undefined };
}

/** Reads one record. */
export const useApi = <E extends Endpoint>(endpoint: E, input: InputOf<E>, options: ReadOptions = {}) =>
  useQuery({ ...apiQuery(endpoint, input), ...useReading(options) });

export interface ListQuery<Item> {
  /** Undefined until the first page is there. */
  items: Item[] | undefined;
  error: Error | null;
  hasMore: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

type ItemOf<E extends Endpoint> = OutputOf<E> extends Page<infer Item> ? Item : never;

/** Reads a list page by page. `firstPage` also carries whatever else the endpoint answers with. */
export function useList<E extends Endpoint>(endpoint: E, input: InputOf<E>, options: ReadOptions = {}) {
  const { data, error, hasNextPage, isRefetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [endpoint.path, input as unknown, 'pages'],
    queryFn: ({ pageParam }) =>
      call(endpoint, { ...(input as object), cursor: pageParam } as InputOf<E>) as Promise<Page<ItemOf<E>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { refreshOn: endpoint.refreshOn },
    ...useReading(options),
  });

  async function loadMore() {
    if (!hasNextPage) return;
    // A refresh in flight finishes first; the next page would otherwise cancel it.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    firstPage: data?.pages[0] as OutputOf<E> | undefined,
    error,
    hasMore: hasNextPage,
    loadMore: () => void loadMore(),
    refetch,
  } satisfies ListQuery<ItemOf<E>> & { firstPage: unknown };
}
