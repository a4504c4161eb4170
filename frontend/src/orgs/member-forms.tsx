import { INVITE_DAYS, orgsApi, staffRole, type ManagedMember } from '@pabal/contract/orgs';
import { router } from 'expo-router';
import type { FieldValues, Path } from 'react-hook-form';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Card } from '@/src/components/card';
import { ChoiceField, TextField, ToggleField, useField } from '@/src/components/inputs/fields';
import { keypads } from '@/src/components/inputs/text-box';
import { FormLoader, FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { useApiForm, useSchemaForm, type Form } from '@/src/hooks/use-form';
import { useUrlState } from '@/src/hooks/use-url-state';
import { adminOnly } from './admin-only';
import { DepartmentField } from './department-field';
import { useStrings } from './strings';

function PositionCard<Values extends FieldValues>({ form }: { form: Form<Values> }) {
  const t = useStrings();
  const field = (name: 'role' | 'deptId' | 'handlesDocuments') => ({ form, name: name as Path<Values> });
  const role = staffRole.parse(useField(field('role')).value);
  return (
    <Card>
      <ChoiceField
        {...field('role')}
        label={t('role')}
        hint={t(`${role}Hint`)}
        options={staffRole.options.map((value) => ({ value, label: t(value) }))}
      />
      <DepartmentField {...field('deptId')} label={t('department')} none={t('noDepartment')} />
      <ToggleField {...field('handlesDocuments')} label={t('handler')} hint={t('handlerHint')} />
    </Card>
  );
}

function InviteForm() {
  const t = useStrings();
  const form = useApiForm(orgsApi.invite, {
    defaultValues: { name: '', email: '', role: 'employee', deptId: null, handlesDocuments: false },
    success: t('inviteSent'),
    onDone: ({ id }) => router.replace(`/members/${id}`),
  });
  return (
    <FormScreen title={t('inviteMember')} back="/members" form={form} submitLabel={t('sendInvite')}>
      <Card>
        <TextField form={form} name="name" label={t('name')} autoComplete="off" />
        <TextField
          {...keypads.email}
          form={form}
          name="email"
          label={t('email')}
          hint={t('inviteHint', { days: INVITE_DAYS })}
          autoComplete="off"
        />
      </Card>
      <PositionCard form={form} />
    </FormScreen>
  );
}

export const InviteMemberScreen = adminOnly(InviteForm, '/more');

function EditMemberForm({ id, name, role, deptId, handlesDocuments }: ManagedMember) {
  const t = useStrings();
  const isSelf = useIdentity().member.id === id;
  const back = `/members/${id}`;
  const form = useSchemaForm(
    orgsApi.updateMember.input,
    (_values, _key, editsOver) => call(orgsApi.updateMember, editsOver({ id })),
    {
      defaultValues: { id, name, role: staffRole.parse(role), deptId, handlesDocuments },
      // An admin who has stepped down can no longer open the member list.
      onDone: (saved) => (isSelf && saved.role !== 'admin' ? router.replace('/more') : goBack(back)),
    },
  );
  return (
    <FormScreen title={t('editMember')} back={back} form={form}>
      <Card>
        <TextField form={form} name="name" label={t('name')} autoComplete="off" />
      </Card>
      <PositionCard form={form} />
    </FormScreen>
  );
}

export function EditMemberScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  return (
    <FormLoader title={t('editMember')} back="/members" query={useApi(orgsApi.readMember, { id })}>
      {(member) => <EditMemberForm {...member} />}
    </FormLoader>
  );
}
