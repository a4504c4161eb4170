import type { ReactNode } from 'react';
import type { HeadProps } from '@/src/components/screens/screen-head';

/** The head and the tabs, which each of a community's lists stands under. */
export interface TabFrame extends HeadProps {
  filters: ReactNode;
}
