import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { memberKey } from './member-storage';
import { signIn } from './session';

// Android cannot read back a stored value over 2 MB, and a Hangul letter takes three bytes.
const MAX_CHARACTERS = 600_000;

function newestThatFit(saved: PersistedClient) {
  let room = MAX_CHARACTERS;
  const queries = [...saved.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({ ...query, state: { ...query.state, status: 'success' as const, error: null } }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

/** Keeps what a member has read across a restart. Returns the way to stop. */
export function persistCache(queryClient: QueryClient, memberId: string): () => void {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // Writes are throttled, and one that falls after sign-out must not bring the cache back.
    setItem: (key: string, value: string) =>
      signIn.get()?.member.id === memberId ? AsyncStorage.setItem(key, value) : undefined,
  };
  const [stop] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: memberKey(memberId, 'cache'),
      serialize: newestThatFit,
    }),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    // A list whose refresh failed offline still has rows worth keeping.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
  return stop;
}
