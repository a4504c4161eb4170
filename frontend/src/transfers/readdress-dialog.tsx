import { rule } from '@pabal/contract/core/fields';
import { transfersApi, typedAddress } from '@pabal/contract/transfers';
import type { TransferRecipient } from '@pabal/contract/transfers/records';
import * as z from 'zod';
import { call } from '@/src/api/client';
import { TextField, ToggleField } from '@/src/components/inputs/fields';
import { keypads } from '@/src/components/inputs/text-box';
import { Dialog } from '@/src/components/overlays/dialog';
import { FormButtons } from '@/src/components/screens/form-screen';
import { Text } from '@/src/components/text';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useChaseStrings } from './chase-strings';
import { addressText, parseAddresses } from './typed-addresses';

const readdressForm = z.object({
  to: addressText.refine(
    (typed) => parseAddresses(typed).length === 1,
    rule({ en: 'Enter one address or code', ko: '이메일이나 조직 코드 하나를 입력해 주세요' }),
  ),
  updateContacts: z.boolean(),
});

export function ReaddressDialog({
  recipient,
  onClose,
}: {
  recipient: TransferRecipient;
  onClose: () => void;
}) {
  const t = useChaseStrings();
  const { id, name, email, mailState } = recipient;
  const form = useSchemaForm(
    readdressForm,
    ({ to, updateContacts }, idempotencyKey) =>
      call(
        transfersApi.readdress,
        { id, to: typedAddress.parse(parseAddresses(to)[0]), updateContacts },
        { idempotencyKey },
      ),
    {
      defaultValues: { to: email ?? '', updateContacts: mailState === 'refused' },
      asksBeforeLeaving: false,
      success: t('readdressed'),
      onDone: onClose,
    },
  );

  return (
    <Dialog
      title={t('readdress')}
      onClose={onClose}
      footer={<FormButtons form={form} submitLabel={t('readdressAction')} onCancel={onClose} />}
    >
      <Text>{t('readdressText', { old: email ?? name })}</Text>
      <TextField autoFocus form={form} name="to" label={t('newAddress')} {...keypads.email} />
      {email && <ToggleField form={form} name="updateContacts" label={t('updateContacts')} />}
    </Dialog>
  );
}
