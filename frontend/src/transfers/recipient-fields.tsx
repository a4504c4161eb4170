import { transfersApi } from '@pabal/contract/transfers';
import type { Transfer } from '@pabal/contract/transfers/records';
import { useWatch } from 'react-hook-form';
import { useWholeList } from '@/src/api/use-whole-list';
import { MultiPickerField, TextField } from '@/src/components/inputs/fields';
import { keypads } from '@/src/components/inputs/text-box';
import { Banner } from '@/src/components/states';
import type { Form } from '@/src/hooks/use-form';
import { useSendStrings } from './send-strings';
import { toPickerValue, useRecipientOptions } from './use-recipient-options';
import type { SendValues } from './use-send-form';

function ExceptField({ form, transferId }: { form: Form<SendValues>; transferId: string }) {
  const t = useSendStrings();
  const { items = [] } = useWholeList(transfersApi.recipients, { id: transferId });
  const options = items.map(({ id, name, email }) => ({
    value: id,
    label: name,
    second: email === name ? undefined : (email ?? t('onPabal')),
  }));
  return <MultiPickerField form={form} name="except" label={t('except')} options={options} />;
}

export function RecipientFields({ form, corrected }: { form: Form<SendValues>; corrected?: Transfer }) {
  const t = useSendStrings();
  const picked = useWatch({ control: form.control, name: 'picked' });
  const { id = '', total = 0, recalled = 0 } = corrected ?? {};
  const mayLeaveOut = total > 1 && picked.includes(toPickerValue({ recipientsOf: id }));
  return (
    <>
      <MultiPickerField
        form={form}
        name="picked"
        label={t('recipients')}
        hint={t('recipientsHint')}
        options={useRecipientOptions(corrected)}
      />
      {recalled > 0 && <Banner tone="grey" text={t('recalledLeftOut', { count: recalled })} />}
      {mayLeaveOut && <ExceptField form={form} transferId={id} />}
      <TextField
        multiline
        style={{ minHeight: 72 }}
        form={form}
        name="to"
        label={t('typed')}
        hint={t('typedHint')}
        {...keypads.verbatim}
      />
    </>
  );
}
