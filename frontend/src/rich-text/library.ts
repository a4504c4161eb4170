import { EnrichedText, EnrichedTextInput } from 'react-native-enriched-html';
import type { Loadable } from '@/src/components/states';

const data = { EnrichedText, EnrichedTextInput };

export type RichTextLibrary = typeof data;

export const useRichTextLibrary = (): Loadable<RichTextLibrary> => ({ data, error: null, refetch() {} });

/** A phone has it in its bundle. */
export function prefetchRichText() {}
