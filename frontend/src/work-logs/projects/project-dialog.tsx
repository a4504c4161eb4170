import { workLogsApi } from '@pabal/contract/work-logs';
import type { Project } from '@pabal/contract/work-logs/projects';
import { call } from '@/src/api/client';
import { TextField } from '@/src/components/inputs/fields';
import { Dialog } from '@/src/components/overlays/dialog';
import { FormButtons } from '@/src/components/screens/form-screen';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useCommon } from '@/src/i18n/common';
import { useStrings } from '../strings';

export function ProjectDialog({ project, onClose }: { project?: Project; onClose: () => void }) {
  const t = useStrings();
  const form = useSchemaForm(
    workLogsApi.createProject.input,
    (values, idempotencyKey, editsOver) =>
      project
        ? call(workLogsApi.updateProject, editsOver({ id: project.id }))
        : call(workLogsApi.createProject, values, { idempotencyKey }),
    {
      defaultValues: { name: project?.name ?? '', client: project?.client ?? '' },
      success: useCommon()('saved'),
      onDone: onClose,
      asksBeforeLeaving: false,
    },
  );

  return (
    <Dialog
      title={t(project ? 'editProject' : 'newProject')}
      onClose={onClose}
      footer={<FormButtons form={form} onCancel={onClose} />}
    >
      <TextField form={form} name="name" label={t('projectName')} autoFocus />
      <TextField form={form} name="client" label={t('client')} />
    </Dialog>
  );
}
