import { MAX_DEPARTMENT_DEPTH, orgsApi, type Department } from '@pabal/contract/orgs';
import { useState } from 'react';
import { View } from 'react-native';
import { call } from '@/src/api/client';
import { useList } from '@/src/api/queries';
import { TextField } from '@/src/components/inputs/fields';
import { Dialog } from '@/src/components/overlays/dialog';
import { confirm } from '@/src/components/overlays/prompts';
import { Row } from '@/src/components/row';
import { FormButtons } from '@/src/components/screens/form-screen';
import { ListScreen } from '@/src/components/screens/list-screen';
import { useAction } from '@/src/hooks/use-action';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useCommon } from '@/src/i18n/common';
import { space } from '@/src/theme';
import { DepartmentField } from './department-field';
import { useStrings } from './strings';

/** Without an id, a new department. */
type Draft = Pick<Department, 'name' | 'parentId'> & { id?: string };

function DepartmentDialog({ id, name, parentId, onClose }: Draft & { onClose: () => void }) {
  const t = useStrings();
  const form = useSchemaForm(
    orgsApi.createDepartment.input,
    (values, idempotencyKey, editsOver) =>
      id
        ? call(orgsApi.updateDepartment, editsOver({ id }))
        : call(orgsApi.createDepartment, values, { idempotencyKey }),
    { defaultValues: { name, parentId }, asksBeforeLeaving: false, onDone: onClose },
  );
  return (
    <Dialog
      title={t(id ? 'editDepartment' : 'addDepartment')}
      onClose={onClose}
      footer={<FormButtons form={form} onCancel={onClose} />}
    >
      <TextField autoFocus form={form} name="name" label={t('departmentName')} />
      <DepartmentField
        form={form}
        name="parentId"
        label={t('parent')}
        none={t('topLevel')}
        hint={t('depthHint', { count: MAX_DEPARTMENT_DEPTH })}
        outside={id}
      />
    </Dialog>
  );
}

function DepartmentRow({ department, onDraft }: { department: Department; onDraft: (draft: Draft) => void }) {
  const t = useStrings();
  const common = useCommon();
  const { id, name, parentId, lineage, memberCount, actions } = department;
  const remove = useAction(orgsApi.deleteDepartment, { success: t('deleted') });

  async function askToDelete() {
    const question = { title: t('deleteTitle', { name }), text: t('deleteText'), action: common('delete') };
    if (await confirm({ ...question, danger: true })) remove.run({ id });
  }

  return (
    <View style={{ paddingLeft: (lineage.length - 1) * space.xl }}>
      <Row
        icon={parentId ? 'return-down-forward' : 'people-outline'}
        tone={parentId ? 'blue' : 'green'}
        title={name}
        second={t('memberCount', { count: memberCount })}
        onPress={() => onDraft(department)}
        menu={[
          actions.includes('edit') && {
            label: t('editDepartment'),
            icon: 'create-outline',
            onPress: () => onDraft(department),
          },
          actions.includes('addChild') && {
            label: t('addChild'),
            icon: 'add',
            onPress: () => onDraft({ name: '', parentId: id }),
          },
          actions.includes('delete') && {
            label: common('delete'),
            icon: 'trash-outline',
            tone: 'red',
            onPress: askToDelete,
          },
        ]}
      />
    </View>
  );
}

export function DepartmentsScreen() {
  const t = useStrings();
  const common = useCommon();
  const list = useList(orgsApi.listDepartments, {});
  const [draft, setDraft] = useState<Draft>();
  const add = () => setDraft({ name: '', parentId: null });
  return (
    <>
      <ListScreen
        title={t('departments')}
        second={list.items && t('departmentCount', { count: list.items.length })}
        phoneBack="/more"
        add={{ label: common('add'), onPress: add }}
        list={list}
        empty={{
          icon: 'git-network-outline',
          title: t('noDepartments'),
          hint: t('noDepartmentsHint'),
          action: { label: t('addDepartment'), onPress: add },
        }}
        renderItem={(department) => <DepartmentRow department={department} onDraft={setDraft} />}
      />
      {draft && <DepartmentDialog {...draft} onClose={() => setDraft(undefined)} />}
    </>
  );
}
