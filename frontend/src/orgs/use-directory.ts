import { peopleApi } from '@pabal/contract/people';
import { useMemo } from 'react';
import { useApi } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';

/** The company's people and departments as picker options. `colleagues` leaves out the member themselves. */
export function useDirectory() {
  const { member, org } = useIdentity();
  const { data, isFetched } = useApi(peopleApi.directory, {}, { enabled: org !== null });

  return useMemo(() => {
    const departmentNames = new Map<string | null, string>(
      data?.departments.map(({ id, name }) => [id, name]),
    );
    const members = (data?.members ?? []).map(({ id, name, role, deptId }) => ({
      value: id,
      label: name,
      second: departmentNames.get(deptId),
      icon: 'person-outline' as const,
      role,
    }));
    return {
      isFetched,
      members,
      colleagues: members.filter((option) => option.value !== member.id),
      departments: (data?.departments ?? []).map(({ id, name, parentId }) => ({
        value: id,
        label: name,
        second: departmentNames.get(parentId),
        icon: 'people-outline' as const,
      })),
    };
  }, [data, isFetched, member.id]);
}
