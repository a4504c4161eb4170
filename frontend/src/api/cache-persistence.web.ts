import type { QueryClient } from '@tanstack/react-query';

/** A browser cannot load the app without its server, and PCs are shared, so its cache stays in memory. */
export const persistCache = (_queryClient: QueryClient, _memberId: string) => () => {};
