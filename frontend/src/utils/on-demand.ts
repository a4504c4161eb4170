import { useQuery } from '@tanstack/react-query';

const PREFETCH_AFTER_MS = 1500;

/** Code that a browser fetches after its first load. Unlike `React.lazy`, a failed fetch can be tried again. */
export function onDemand<Module>(name: string, fetchModule: () => Promise<Module>) {
  let loaded: Module | undefined;
  const load = async () => (loaded ??= await fetchModule());

  return {
    useModule: () =>
      useQuery({ queryKey: [name], queryFn: load, initialData: loaded, structuralSharing: false }),
    /** Fetches it once the app has settled, so that it is there when the connection is not. */
    prefetch: () => void setTimeout(() => void load().catch(() => {}), PREFETCH_AFTER_MS),
  };
}
