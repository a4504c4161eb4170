import { taskPriorities, tasksApi } from '@pabal/contract/tasks';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { call } from '@/src/api/client';
import { useCommunityMembers, usePartialListHint } from '@/src/communities/use-community-members';
import { Card } from '@/src/components/card';
import { DateField, MultiPickerField, SelectField, TextField } from '@/src/components/inputs/fields';
import { FormScreen } from '@/src/components/screens/form-screen';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useToday } from '@/src/hooks/use-today';
import { useDirectory } from '@/src/orgs/use-directory';
import { useStrings } from './strings';

export function NewTaskScreen() {
  const t = useStrings();
  const { members, colleagues } = useDirectory();
  const outsiders = useCommunityMembers();
  const aloneHint = members.length === 1 ? t('noAssignees') : undefined;
  const hint = usePartialListHint() ?? (outsiders.length > 0 ? t('assigneesHint') : aloneHint);
  const today = useToday();

  /** The community that the order goes through: one that all of its outside assignees belong to. */
  function communityOf(assigneeIds: string[]) {
    const chosen = outsiders.filter(({ value }) => assigneeIds.includes(value));
    return chosen[0]?.communityIds.find((id) =>
      chosen.every(({ communityIds }) => communityIds.includes(id)),
    );
  }

  const form = useSchemaForm(
    tasksApi.create.input,
    (values, idempotencyKey) =>
      call(tasksApi.create, { ...values, communityId: communityOf(values.assigneeIds) }, { idempotencyKey }),
    {
      defaultValues: { assigneeIds: [], title: '', detail: '', priority: 'normal' },
      success: t('issuedToast'),
      onDone: ({ id }) => router.replace(`/tasks/${id}`),
    },
  );
  const dueOn = useWatch({ control: form.control, name: 'dueOn' });

  return (
    <FormScreen title={t('newTask')} back="/tasks" form={form} submitLabel={t('issue')}>
      <Card>
        <MultiPickerField
          form={form}
          name="assigneeIds"
          label={t('assignees')}
          hint={hint}
          options={[...colleagues, ...outsiders]}
        />
        <TextField form={form} name="title" label={t('title')} />
        <TextField form={form} name="detail" label={t('detail')} multiline />
        <DateField
          form={form}
          name="dueOn"
          label={t('dueDate')}
          hint={dueOn && dueOn < today ? t('pastDue') : undefined}
        />
        <SelectField
          form={form}
          name="priority"
          label={t('priority')}
          options={taskPriorities.map((value) => ({ value, label: t(value) }))}
        />
      </Card>
    </FormScreen>
  );
}
