import type { EventName } from '@pabal/contract/core/events';
import {
  focusManager,
  QueryCache,
  type QueryClient,
  QueryClientProvider,
  type Query,
} from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import throttle from 'lodash/throttle';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { toastError } from '@/src/components/overlays/toasts';
import { ApiError, hasStatus } from './api-error';
import { persistCache } from './cache-persistence';
import { online } from './connection';
import { RereadingClient } from './rereading-client';
import { keepSocketOpen } from './socket';

const EVENT_BURST_MS = 250;

function createQueryClient(gcTime: number) {
  const rereadFailed = (): unknown =>
    client.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
  const client = new RereadingClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // The cache stands in for an unreachable server, never for one that says no.
        if (hasStatus(error, 403, 404)) query.setState({ data: undefined });
        if (error instanceof ApiError && error.status >= 500) toastError(error, rereadFailed);
      },
    }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return client;
}

const accessEvents: EventName[] = ['share.updated', 'member.updated'];

function isRereadOn(name: EventName, { meta, state }: Query) {
  // Each reread of an ended share would stand in the host's log as another attempt by an idle partner.
  if (hasStatus(state.error, 403) && !accessEvents.includes(name)) return false;
  return (meta?.refreshOn as EventName[] | undefined)?.includes(name) ?? false;
}

function keepFresh(client: QueryClient) {
  // The first event of a kind refreshes at once; a burst of them, only a few times a second.
  const refresherFor = memoize((name: EventName) =>
    throttle(
      () => void client.invalidateQueries({ predicate: (query) => isRereadOn(name, query) }),
      EVENT_BURST_MS,
    ),
  );
  const refreshAll = () => void client.invalidateQueries();

  const stopWatching = online.subscribe(() => online.get() && refreshAll());
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const closeSocket = keepSocketOpen({ onReady: refreshAll, onEvent: ({ event }) => refresherFor(event)() });

  return () => {
    stopWatching();
    foreground.remove();
    closeSocket();
  };
}

/** One member's cache, kept fresh by their socket; key it by the member. Without one, nothing is cached. */
export function ServerData({ memberId, children }: { memberId?: string; children: ReactNode }) {
  const [client] = useState(() => createQueryClient(memberId ? Infinity : 0));
  useEffect(() => (memberId ? persistCache(client, memberId) : undefined), [client, memberId]);
  useEffect(() => (memberId ? keepFresh(client) : undefined), [client, memberId]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
