import { useQuery } from '@tanstack/react-query';
import type { RichTextLibrary } from './library';

const PREFETCH_AFTER_MS = 1500;

let loaded: RichTextLibrary | undefined;

// It is too large for the first load, and it crashes under `React.lazy`.
async function load() {
  const { EnrichedText, EnrichedTextInput } = await import('react-native-enriched-html');
  return (loaded ??= { EnrichedText, EnrichedTextInput });
}

export const useRichTextLibrary = () =>
  useQuery({ queryKey: ['rich-text'], queryFn: load, initialData: loaded, structuralSharing: false });

/** Fetches it once the app has settled, so that it is there when the connection is not. */
export function prefetchRichText() {
  setTimeout(() => void load().catch(() => {}), PREFETCH_AFTER_MS);
}
