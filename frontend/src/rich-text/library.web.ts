import { onDemand } from '@/src/utils/on-demand';
import type { RichTextLibrary } from './library';

// It is too large for the first load.
export const { useModule: useRichTextLibrary, prefetch: prefetchRichText } = onDemand<RichTextLibrary>(
  'rich-text',
  () => import('react-native-enriched-html'),
);
