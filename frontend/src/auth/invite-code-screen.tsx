import { authApi } from '@pabal/contract/auth';
import { router } from 'expo-router';
import { call } from '@/src/api/client';
import { TextField } from '@/src/components/inputs/fields';
import { keypads } from '@/src/components/inputs/text-box';
import { FormButtons } from '@/src/components/screens/form-screen';
import { useSchemaForm } from '@/src/hooks/use-form';
import { MailboxLink } from '@/src/orgs/mailbox-link';
import { PublicPage, WayBack } from './public-page';
import { useStrings } from './strings';

async function openInvite(pasted: { code: string }) {
  const code = pasted.code.trim().replace(/^.*\/invite\//, '');
  await call(authApi.readInvite, { code });
  router.replace(`/invite/${code}`);
}

export function InviteCodeScreen() {
  const t = useStrings();
  const form = useSchemaForm(authApi.readInvite.input, openInvite, {
    defaultValues: { code: '' },
    asksBeforeLeaving: false,
  });
  return (
    <PublicPage title={t('invite')} text={t('inviteText')} footer={<WayBack />}>
      <TextField {...keypads.verbatim} autoFocus form={form} name="code" label={t('inviteCode')} />
      <FormButtons form={form} submitLabel={t('continue')} />
      <MailboxLink />
    </PublicPage>
  );
}
