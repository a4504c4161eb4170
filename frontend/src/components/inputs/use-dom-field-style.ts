import type { CSSProperties } from 'react';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { fieldBox, fieldText } from './labelled';

/** The field look for the browser's own `<select>` and `<input>`. */
export const useDomFieldStyle = (error?: string): CSSProperties => ({
  ...fieldBox(error),
  ...fieldText(useIsWide()),
  width: '100%',
  boxSizing: 'border-box',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
});
