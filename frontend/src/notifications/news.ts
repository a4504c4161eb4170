import type { AppNotification } from '@pabal/contract/notifications';

/** The page that the bell and the toasts share. */
export const LATEST = { limit: 10 };

/** Makes a filter that lets each unread notification through once, oldest first. Its first list is not news. */
export function createNewsFilter() {
  let previous: AppNotification[] | undefined;
  return (latest: AppNotification[]) => {
    const seen = previous ?? latest;
    previous = latest;
    // When one is deleted, an older one moves up into the page.
    const since = seen.at(-1)?.createdAt ?? '';
    return latest
      .filter(
        ({ id, createdAt, readAt }) => !readAt && createdAt >= since && !seen.some((old) => old.id === id),
      )
      .reverse();
  };
}
