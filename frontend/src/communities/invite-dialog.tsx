import { communitiesApi } from '@pabal/contract/communities';
import { useState } from 'react';
import { Choice } from '@/src/components/inputs/chips';
import { TextField } from '@/src/components/inputs/fields';
import { keypads } from '@/src/components/inputs/text-box';
import { Dialog } from '@/src/components/overlays/dialog';
import { FormButtons } from '@/src/components/screens/form-screen';
import { useApiForm } from '@/src/hooks/use-form';
import { useStrings } from './strings';

const addressFields = ['orgCode', 'email'] as const;
type AddressField = (typeof addressFields)[number];

interface Props {
  communityId: string;
  onClose: () => void;
}

function InviteForm({ communityId, field, onClose }: Props & { field: AddressField }) {
  const t = useStrings();
  const form = useApiForm(communitiesApi.invite, {
    defaultValues: { id: communityId, [field]: '' },
    asksBeforeLeaving: false,
    success: t('invitationSent'),
    onDone: onClose,
  });
  return (
    <>
      <TextField
        {...(field === 'email' ? keypads.email : keypads.verbatim)}
        autoFocus
        form={form}
        name={field}
        label={t(field)}
        hint={t(`${field}.hint`)}
      />
      <FormButtons form={form} submitLabel={t('sendInvitation')} onCancel={onClose} />
    </>
  );
}

export function InviteDialog(props: Props) {
  const t = useStrings();
  const [field, setField] = useState<AddressField>('orgCode');
  return (
    <Dialog title={t('inviteTitle')} onClose={props.onClose}>
      <Choice
        label={t('invitee')}
        value={field}
        onChange={setField}
        options={addressFields.map((value) => ({ value, label: t(`${value}.invitee`) }))}
      />
      <InviteForm key={field} field={field} {...props} />
    </Dialog>
  );
}
