import { faxSmsApi } from '@pabal/contract/fax-sms';
import { formatPhoneNumber } from '@pabal/contract/phone-numbers';
import { router } from 'expo-router';
import { useState } from 'react';
import { Card } from '@/src/components/card';
import { TextField } from '@/src/components/inputs/fields';
import { PickerDialog } from '@/src/components/inputs/picker';
import { keypads } from '@/src/components/inputs/text-box';
import { FormScreen } from '@/src/components/screens/form-screen';
import { useAddressBook } from '@/src/contacts/use-address-book';
import { useApiForm } from '@/src/hooks/use-form';
import { FaxContent } from './fax-content';
import { NotSetUp } from './not-set-up';
import { useStrings } from './strings';
import { INBOX, SENT } from './use-box-frame';

function FaxNumberPicker({ onPick, onClose }: { onPick: (number: string) => void; onClose: () => void }) {
  const t = useStrings();
  const options = useAddressBook()
    .contacts.filter(({ contact }) => contact.fax)
    .map((option) => ({ ...option, second: formatPhoneNumber(option.contact.fax) }));

  function pick(id: string) {
    onPick(options.find((option) => option.value === id)?.second ?? '');
    onClose();
  }

  return (
    <PickerDialog title={t('fromContacts')} options={options} chosen={[]} onPick={pick} onClose={onClose} />
  );
}

export function FaxFormScreen() {
  const t = useStrings();
  const [isPicking, setIsPicking] = useState(false);
  const form = useApiForm(faxSmsApi.sendFax, {
    defaultValues: { number: '', body: '', fileId: undefined },
    onDone: ({ id }) => router.replace(`${SENT}/${id}`),
  });

  return (
    <FormScreen title={t('sendFax')} back={INBOX} form={form} submitLabel={t('sendNow')}>
      <NotSetUp channel="fax" />
      <Card>
        <TextField
          {...keypads.phone}
          form={form}
          name="number"
          label={t('faxNumber')}
          button={{ icon: 'book-outline', label: t('fromContacts'), onPress: () => setIsPicking(true) }}
        />
      </Card>
      <FaxContent form={form} />
      {isPicking && (
        <FaxNumberPicker
          onPick={(number) => form.setValue('number', number, { shouldDirty: true, shouldValidate: true })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormScreen>
  );
}
