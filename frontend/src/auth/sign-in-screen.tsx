import { authApi, companySignIn, passwordSignIn } from '@pabal/contract/auth';
import type { InputOf } from '@pabal/contract/core/endpoint';
import { Redirect, router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useSignIn } from '@/src/api/session';
import { Button } from '@/src/components/button';
import { Tabs } from '@/src/components/inputs/chips';
import { TextField } from '@/src/components/inputs/fields';
import { keypads } from '@/src/components/inputs/text-box';
import { FormButtons } from '@/src/components/screens/form-screen';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { ProvenByCode } from './code-step';
import { EmailField, PasswordField } from './fields';
import { useNextPath, withNext } from './next-path';
import { PublicPage } from './public-page';
import { ForgotPassword } from './reset-password-screen';
import { signInWith } from './sign-in-and-out';
import { useStrings } from './strings';

const logIn = (typed: InputOf<typeof authApi.login>) => signInWith(authApi.login, typed);

function ByPassword({ next }: { next: string }) {
  const t = useStrings();
  const form = useSchemaForm(passwordSignIn, (typed) => logIn(typed), {
    defaultValues: { email: '', password: '' },
    asksBeforeLeaving: false,
  });
  const email = useWatch({ control: form.control, name: 'email' });
  return (
    <>
      <EmailField form={form} name="email" />
      <PasswordField form={form} name="password" />
      <FormButtons form={form} submitLabel={t('signIn')} />
      <ForgotPassword next={next} email={email} />
    </>
  );
}

function ByCompany({ next }: { next: string }) {
  const t = useStrings();
  const form = useSchemaForm(companySignIn, (typed) => logIn(typed), {
    defaultValues: { orgCode: '', loginId: '', password: '' },
    asksBeforeLeaving: false,
  });
  return (
    <>
      <TextField
        form={form}
        name="orgCode"
        label={t('orgCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        {...keypads.verbatim}
        form={form}
        name="loginId"
        label={t('loginId')}
        hint={t('loginIdHint')}
        autoComplete="username"
      />
      <PasswordField form={form} name="password" />
      <FormButtons form={form} submitLabel={t('signIn')} />
      <ForgotPassword next={next} />
    </>
  );
}

export function SignInScreen() {
  const t = useStrings();
  const next = useNextPath();
  const [way, setWay] = useUrlChoice('by', ['password', 'code', 'company']);
  if (useSignIn()) return <Redirect href={next} />;

  const footer = (
    <>
      <Button kind="outline" label={t('signUp')} onPress={() => router.push(withNext('/sign-up', next))} />
      <Button kind="quiet" label={t('haveInvite')} onPress={() => router.push('/invite')} />
    </>
  );

  return (
    <PublicPage title={t('signIn')} text={t('signInText')} footer={footer}>
      <Tabs
        value={way}
        onChange={setWay}
        options={[
          { value: 'password', label: t('byPassword') },
          { value: 'code', label: t('byCode') },
          { value: 'company', label: t('byCompany') },
        ]}
      />
      {way === 'password' && <ByPassword next={next} />}
      {way === 'company' && <ByCompany next={next} />}
      {way === 'code' && (
        <ProvenByCode schema={authApi.requestCode.input} defaultValues={{ email: '' }} finish={logIn}>
          {(form) => <EmailField form={form} name="email" />}
        </ProvenByCode>
      )}
    </PublicPage>
  );
}
