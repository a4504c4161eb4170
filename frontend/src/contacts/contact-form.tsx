import { contactInput, contactsApi } from '@pabal/contract/contacts';
import type { Contact } from '@pabal/contract/contacts/records';
import { formatPhoneNumber } from '@pabal/contract/phone-numbers';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { Card } from '@/src/components/card';
import { MultiPickerField, TextField } from '@/src/components/inputs/fields';
import { keypads } from '@/src/components/inputs/text-box';
import { FormLoader, FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { useStrings } from './strings';
import { useGroupOptions } from './use-group-options';

const blank = { company: '', person: '', email: '', mobile: '', fax: '', orgCode: '' };

const valuesOf = (contact: Contact) => ({
  ...contact,
  mobile: formatPhoneNumber(contact.mobile),
  fax: formatPhoneNumber(contact.fax),
});

function ContactForm({ contact }: { contact?: Contact }) {
  const t = useStrings();
  const common = useCommon();
  const groups = useGroupOptions() ?? [];
  const [groupId] = useUrlState('groupId');
  const form = useSchemaForm(
    contactInput,
    async (values, idempotencyKey, editsOver) =>
      contact
        ? call(contactsApi.replace, editsOver(valuesOf(await call(contactsApi.read, { id: contact.id }))))
        : call(contactsApi.create, values, { idempotencyKey }),
    {
      defaultValues: contact ? valuesOf(contact) : { ...blank, groupIds: groupId ? [groupId] : [] },
      success: common('saved'),
      onDone: () => goBack('/contacts'),
    },
  );

  return (
    <FormScreen title={t(contact ? 'editContact' : 'newContact')} back="/contacts" form={form}>
      <Card>
        <TextField form={form} name="company" label={t('company')} />
        <TextField form={form} name="person" label={t('person')} />
        <TextField form={form} name="email" label={t('email')} {...keypads.email} />
        <TextField form={form} name="mobile" label={t('mobile')} {...keypads.phone} />
        <TextField form={form} name="fax" label={t('fax')} {...keypads.phone} />
        <TextField
          form={form}
          name="orgCode"
          label={t('orgCode')}
          hint={t('orgCodeHint')}
          {...keypads.verbatim}
        />
        {groups.length > 0 && (
          <MultiPickerField form={form} name="groupIds" label={t('groups')} options={groups} />
        )}
      </Card>
    </FormScreen>
  );
}

export function NewContactScreen() {
  return <ContactForm />;
}

export function EditContactScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  return (
    <FormLoader title={t('editContact')} back="/contacts" query={useApi(contactsApi.read, { id })}>
      {(contact) => <ContactForm contact={contact} />}
    </FormLoader>
  );
}
