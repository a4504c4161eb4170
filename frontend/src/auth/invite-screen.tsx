import { authApi, newLogin, passwordSignIn } from '@pabal/contract/auth';
import { router } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { signIn, useSignIn } from '@/src/api/session';
import { Facts } from '@/src/components/facts';
import { FormButtons } from '@/src/components/screens/form-screen';
import { Loaded } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useUrlState } from '@/src/hooks/use-url-state';
import { PasswordField } from './fields';
import { OtherAddress } from './other-address';
import { PublicPage, WayBack } from './public-page';
import { ForgotPassword } from './reset-password-screen';
import { signInWith } from './sign-in-and-out';
import { useStrings } from './strings';

interface Invite {
  code: string;
  email: string;
}

async function join(code: string, password?: string) {
  await signInWith(authApi.acceptInvite, { code, password });
  router.replace('/');
}

function JoinAsNewcomer({ code, email }: Invite) {
  const t = useStrings();
  const form = useSchemaForm(newLogin, ({ password }) => join(code, password), {
    defaultValues: { email, password: '' },
    asksBeforeLeaving: false,
  });
  return (
    <>
      <PasswordField isNew form={form} name="password" />
      <FormButtons form={form} submitLabel={t('join')} />
    </>
  );
}

function JoinWithAccount({ code, email }: Invite) {
  const t = useStrings();
  const isSignedIn = Boolean(useSignIn());

  async function signInAndJoin(typed: { email: string; password?: string }) {
    if (!signIn.get()) await signInWith(authApi.login, typed);
    await join(code);
  }

  const form = useSchemaForm(
    isSignedIn ? passwordSignIn.partial({ password: true }) : passwordSignIn,
    signInAndJoin,
    {
      defaultValues: { email },
      asksBeforeLeaving: false,
    },
  );

  if (isSignedIn) return <FormButtons form={form} submitLabel={t('join')} />;
  return (
    <>
      <Text>{t('hasAccount')}</Text>
      <PasswordField form={form} name="password" />
      <FormButtons form={form} submitLabel={t('signInAndJoin')} />
      <ForgotPassword next={`/invite/${code}`} email={email} />
    </>
  );
}

function Join({ hasPassword, ...invite }: Invite & { hasPassword: boolean }) {
  const signedIn = useSignIn();
  if (signedIn && signedIn.member.email !== invite.email) return <OtherAddress />;
  return hasPassword ? <JoinWithAccount {...invite} /> : <JoinAsNewcomer {...invite} />;
}

export function InviteScreen() {
  const t = useStrings();
  const [code] = useUrlState('code');
  return (
    <PublicPage title={t('invite')} footer={<WayBack />}>
      <Loaded query={useApi(authApi.readInvite, { code })}>
        {({ orgName, name, email, hasPassword }) => (
          <>
            <Facts
              facts={[
                [t('organization'), orgName],
                [t('yourName'), name],
                [t('email'), email],
              ]}
            />
            <Join code={code} email={email} hasPassword={hasPassword} />
          </>
        )}
      </Loaded>
    </PublicPage>
  );
}
