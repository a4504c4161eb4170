import { isManager } from '@pabal/contract/core/roles';
import { workLogsApi } from '@pabal/contract/work-logs';
import { projectStatuses, type Project } from '@pabal/contract/work-logs/projects';
import { useState } from 'react';
import { useList } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import type { Actions } from '@/src/components/button';
import { Tabs } from '@/src/components/inputs/chips';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { useAction } from '@/src/hooks/use-action';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { useStrings } from '../strings';
import { ProjectDialog } from './project-dialog';

export function ProjectsScreen() {
  const t = useStrings();
  const common = useCommon();
  const manages = isManager(useIdentity().member.role);
  const [status, setStatus] = useUrlChoice('status', projectStatuses);
  const [editing, setEditing] = useState<{ project?: Project }>();
  const update = useAction(workLogsApi.updateProject, { success: common('saved') });
  const add = manages && { label: t('newProject'), onPress: () => setEditing({}) };

  const menuFor = (project: Project): Actions => [
    { label: common('edit'), icon: 'create-outline', onPress: () => setEditing({ project }) },
    project.status === 'active'
      ? {
          label: t('closeProject'),
          icon: 'archive-outline',
          onPress: () => update.run({ id: project.id, status: 'closed' }),
        }
      : {
          label: t('reopenProject'),
          icon: 'refresh',
          onPress: () => update.run({ id: project.id, status: 'active' }),
        },
  ];

  return (
    <>
      <ListScreen
        title={t('projects')}
        back="/sales-progress"
        add={add}
        filters={
          <Tabs
            options={projectStatuses.map((value) => ({ value, label: t(value) }))}
            value={status}
            onChange={setStatus}
          />
        }
        list={useList(workLogsApi.listProjects, { status })}
        empty={{
          icon: 'albums-outline',
          title: t(`${status}.empty`),
          hint: t(`${status}.hint`),
          action: status === 'active' && add,
        }}
        renderItem={(project) => (
          <Row
            icon="albums-outline"
            tone={project.status === 'active' ? 'green' : 'grey'}
            title={project.name}
            second={project.client}
            menu={manages ? menuFor(project) : undefined}
          />
        )}
      />
      {editing && <ProjectDialog project={editing.project} onClose={() => setEditing(undefined)} />}
    </>
  );
}
