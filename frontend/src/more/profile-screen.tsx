import { orgsApi } from '@pabal/contract/orgs';
import { sessionsApi } from '@pabal/contract/sessions';
import { call } from '@/src/api/client';
import { useIdentity } from '@/src/api/session';
import { LanguageChoice } from '@/src/auth/language-choice';
import { Card } from '@/src/components/card';
import { TextField } from '@/src/components/inputs/fields';
import { keypads } from '@/src/components/inputs/text-box';
import { FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useCommon } from '@/src/i18n/common';
import { useStrings } from './strings';

export function ProfileScreen() {
  const t = useStrings();
  const common = useCommon();
  const { name, phone, email } = useIdentity().member;
  const form = useSchemaForm(
    orgsApi.updateProfile.input,
    async (_values, _key, editsOver) =>
      call(orgsApi.updateProfile, editsOver((await call(sessionsApi.me, {})).member)),
    {
      defaultValues: { name, phone },
      success: common('saved'),
      onDone: () => goBack('/more'),
    },
  );
  return (
    <FormScreen title={t('profile')} second={email} back="/more" form={form}>
      <Card>
        <LanguageChoice hint={t('languageHint')} />
      </Card>
      <Card>
        <TextField form={form} name="name" label={t('name')} autoComplete="name" />
        <TextField {...keypads.phone} form={form} name="phone" label={t('phone')} autoComplete="tel" />
      </Card>
    </FormScreen>
  );
}
