import { communitiesApi } from '@pabal/contract/communities';
import { useMemo } from 'react';
import { useApi } from '@/src/api/queries';
import { useStrings } from './strings';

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

/** A hint for the picker, when it cannot offer all of those people. */
export function usePartialListHint() {
  const t = useStrings();
  return useApi(communitiesApi.people, {}).data?.isPartial ? t('partialList') : undefined;
}
