import { communitiesApi } from '@pabal/contract/communities';
import { useMemo } from 'react';
import { useApi } from '@/src/api/queries';

/** People outside the company who share a community with the member, as picker options. */
export function useCommunityMembers() {
  const { data } = useApi(communitiesApi.people, {});
  return useMemo(
    () =>
      (data?.members ?? []).map(({ id, name, orgName, communityIds }) => ({
        value: id,
        label: name,
        second: orgName ?? undefined,
        icon: 'globe-outline' as const,
        communityIds,
      })),
    [data],
  );
}
