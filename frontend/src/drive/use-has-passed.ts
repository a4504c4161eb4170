import { useCallback, useSyncExternalStore } from 'react';

const CHECK_MS = 1000;

/** Whether an instant lies in the past. It polls, because a long timer stands still while the device sleeps. */
export function useHasPassed(instant: number | undefined) {
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = instant === undefined ? undefined : setInterval(check, CHECK_MS);
      return () => clearInterval(timer);
    },
    [instant],
  );
  return useSyncExternalStore(subscribe, () => instant !== undefined && Date.now() > instant);
}
