import type { AppNotification } from '@pabal/contract/notifications';

/** The page that the bell and the toasts share. */
export const LATEST = { limit: 10 };

/** Makes a filter that lets each unread notification through once, oldest first. Its first list is not news. */
export function createNewsFilter() {
  let seen: Set<string> | undefined;
  return (latest: AppNotification[]) => {
    const news = latest.filter(({ id, readAt }) => seen && !seen.has(id) && !readAt);
    seen = new Set(latest.map(({ id }) => id));
    return news.reverse();
  };
}
