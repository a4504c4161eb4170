import { authApi, newLogin } from '@pabal/contract/auth';
import type { InputOf } from '@pabal/contract/core/endpoint';
import { router } from 'expo-router';
import { useSignIn } from '@/src/api/session';
import { Button } from '@/src/components/button';
import { toast } from '@/src/components/overlays/toasts';
import { useUrlState } from '@/src/hooks/use-url-state';
import { ProvenByCode } from './code-step';
import { EmailField, PasswordField } from './fields';
import { useNextPath, withNext } from './next-path';
import { PublicPage, WayBack } from './public-page';
import { signInWith } from './sign-in-and-out';
import { useStrings } from './strings';

export const goResetPassword = (next: string, email?: string) =>
  router.push(withNext('/reset-password', next, email ? { email } : {}));

export function ForgotPassword({ next, email }: { next: string; email?: string }) {
  const t = useStrings();
  return (
    <Button
      small
      kind="quiet"
      tone="grey"
      label={t('forgotPassword')}
      onPress={() => goResetPassword(next, email)}
    />
  );
}

export function ResetPasswordScreen() {
  const t = useStrings();
  const next = useNextPath();
  const [typedBefore] = useUrlState('email');
  const email = useSignIn()?.member.email ?? typedBefore;

  async function finish(values: InputOf<typeof authApi.resetPassword>) {
    await signInWith(authApi.resetPassword, values);
    toast(t('passwordSet'));
    router.replace(next);
  }

  return (
    <PublicPage title={t('resetPassword')} text={t('resetText')} footer={<WayBack />}>
      <ProvenByCode schema={newLogin} defaultValues={{ email, password: '' }} finish={finish}>
        {(form) => (
          <>
            <EmailField form={form} name="email" />
            <PasswordField isNew form={form} name="password" />
          </>
        )}
      </ProvenByCode>
    </PublicPage>
  );
}
