import { isManager } from '@pabal/contract/core/roles';
import { workLogsApi, type WorkLog } from '@pabal/contract/work-logs';
import { foldClient } from '@pabal/contract/work-logs/clients';
import uniqBy from 'lodash/uniqBy';
import { useApi } from '@/src/api/queries';
import { useWholeList } from '@/src/api/use-whole-list';
import { useDirectory } from '@/src/orgs/use-directory';

/** What the editor offers: clients, projects and approvers. A log keeps its own projects after they close. */
export function useChoices(log?: WorkLog | null) {
  const { data: earlier, isFetched } = useApi(workLogsApi.suggestions, {});
  const { items: active = [] } = useWholeList(workLogsApi.listProjects, { status: 'active' });
  const inLog = (log?.entries ?? []).flatMap(({ projectId, projectName, client }) =>
    projectId && projectName ? { id: projectId, name: projectName, client } : [],
  );
  const clients = [...(earlier?.clients ?? []), ...active.map((project) => project.client)];
  const directory = useDirectory();
  const approvers = directory.colleagues.filter(({ role }) => isManager(role));
  const rejecter = approvers.find(({ value }) => value === log?.approverId);

  return {
    isFetched: isFetched && directory.isFetched,
    clients: uniqBy(clients.filter(Boolean), foldClient),
    projects: uniqBy([...active, ...inLog], 'id'),
    approvers,
    usualApproverId: rejecter?.value ?? earlier?.approverId ?? undefined,
  };
}

export type Choices = ReturnType<typeof useChoices>;
