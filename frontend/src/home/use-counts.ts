import { homeApi, outsiderAreas } from '@pabal/contract/home';
import { useApi } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';

/** For the navigation: how many things wait at each route, and the routes that hold nothing for an outsider. */
export function useCounts() {
  const { org } = useIdentity();
  const { data } = useApi(homeApi.read, {});
  return {
    waiting: Object.fromEntries(
      Object.entries<number>(data?.counts ?? {}).map(([area, count]) => [`/${area}`, count]),
    ),
    unused: (data?.emptyAreas ?? (org ? [] : outsiderAreas)).map((area) => `/${area}`),
  };
}
