import { authApi } from '@pabal/contract/auth';
import { useApi } from '@/src/api/queries';
import { PasswordField } from '@/src/auth/fields';
import { ForgotPassword, goResetPassword } from '@/src/auth/reset-password-screen';
import { Card } from '@/src/components/card';
import { FormLoader, FormScreen } from '@/src/components/screens/form-screen';
import { Screen } from '@/src/components/screens/screen';
import { goBack } from '@/src/components/screens/screen-head';
import { Banner, EmptyState } from '@/src/components/states';
import { useApiForm } from '@/src/hooks/use-form';
import { useStrings } from './strings';

interface Head {
  title: string;
  back: string;
}

function ChangePassword(head: Head) {
  const t = useStrings();
  const form = useApiForm(authApi.changePassword, {
    defaultValues: { currentPassword: '', password: '' },
    asksBeforeLeaving: false,
    success: t('passwordChanged'),
    onDone: () => goBack(head.back),
  });
  return (
    <FormScreen {...head} form={form} submitLabel={t('changePassword')}>
      <Banner tone="blue" text={t('changeHint')} />
      <Card>
        <PasswordField form={form} name="currentPassword" label={t('currentPassword')} />
        <PasswordField isNew form={form} name="password" />
        <ForgotPassword next={head.back} />
      </Card>
    </FormScreen>
  );
}

function NoPassword(head: Head) {
  const t = useStrings();
  const action = { label: t('setPassword'), onPress: () => goResetPassword(head.back) };
  return (
    <Screen {...head}>
      <EmptyState icon="key-outline" title={t('noPassword')} hint={t('noPasswordHint')} action={action} />
    </Screen>
  );
}

export function PasswordScreen() {
  const t = useStrings();
  const head = { title: t('password'), back: '/more' };
  return (
    <FormLoader {...head} query={useApi(authApi.passwordState, {})}>
      {({ isSet }) => (isSet ? <ChangePassword {...head} /> : <NoPassword {...head} />)}
    </FormLoader>
  );
}
