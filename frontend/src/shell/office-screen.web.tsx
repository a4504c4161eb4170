import { createElement } from 'react';
import { View } from 'react-native';
import { ErrorState, Skeleton } from '@/src/components/states';
import { space } from '@/src/theme';
import { onDemand } from '@/src/utils/on-demand';
import type * as Screens from './office-screens';

const { useModule } = onDemand('office-screens', () => import('./office-screens'));

/** A screen that few people open, and that the first load leaves out, with the phone number tables. */
export const officeScreen = (name: keyof typeof Screens) =>
  function OfficeScreen() {
    const { data, error, refetch } = useModule();
    if (data) return createElement(data[name]);
    return (
      <View style={{ padding: space.lg }}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </View>
    );
  };
