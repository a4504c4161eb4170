import { createElement } from 'react';
import { ErrorState } from '@/src/components/states';
import { onDemand } from '@/src/utils/on-demand';
import type * as Screens from './office-screens';

const { useModule } = onDemand('office-screens', () => import('./office-screens'));

/** A screen that few people open, and that the first load leaves out, with the phone number tables. */
export const officeScreen = (name: keyof typeof Screens) =>
  function OfficeScreen() {
    const { data, error, refetch } = useModule();
    return data ? createElement(data[name]) : error && <ErrorState error={error} onRetry={refetch} />;
  };
