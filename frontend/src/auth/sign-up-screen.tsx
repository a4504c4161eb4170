import { authApi, founder, newOrg } from '@pabal/contract/auth';
import type { InputOf } from '@pabal/contract/core/endpoint';
import { router } from 'expo-router';
import { useState } from 'react';
import { useSignIn } from '@/src/api/session';
import { TextField } from '@/src/components/inputs/fields';
import { FormButtons } from '@/src/components/screens/form-screen';
import { useSchemaForm } from '@/src/hooks/use-form';
import { OrgFields } from '@/src/orgs/org-fields';
import { ProvenByCode } from './code-step';
import { EmailField, PasswordField } from './fields';
import { useNextPath } from './next-path';
import { PublicPage, WayBack } from './public-page';
import { signInWith } from './sign-in-and-out';
import { useStrings } from './strings';

type Create = (values: InputOf<typeof authApi.createOrg>, idempotencyKey?: string) => Promise<void>;

const orgWithFounder = newOrg.extend(founder.omit({ code: true }).shape);
const blankOrg = { orgName: '', bizNumber: '', kind: 'company' } as const;

function FirstOrg({ create }: { create: Create }) {
  const t = useStrings();
  return (
    <ProvenByCode
      schema={orgWithFounder}
      defaultValues={{ ...blankOrg, name: '', email: '', password: '' }}
      finish={create}
    >
      {(form) => (
        <>
          <OrgFields form={form} />
          <TextField form={form} name="name" label={t('yourName')} autoComplete="name" />
          <EmailField form={form} name="email" />
          <PasswordField isNew form={form} name="password" label={t('password')} />
        </>
      )}
    </ProvenByCode>
  );
}

function AnotherOrg({ create }: { create: Create }) {
  const t = useStrings();
  const form = useSchemaForm(newOrg, create, { defaultValues: blankOrg, asksBeforeLeaving: false });
  return (
    <>
      <OrgFields form={form} />
      <FormButtons form={form} submitLabel={t('create')} />
    </>
  );
}

export function SignUpScreen() {
  const t = useStrings();
  const next = useNextPath();
  const [cameSignedIn] = useState(Boolean(useSignIn()));

  const create: Create = async (values, idempotencyKey) => {
    await signInWith(authApi.createOrg, values, idempotencyKey);
    router.replace(next);
  };

  return (
    <PublicPage title={t('signUp')} text={t('signUpText')} footer={<WayBack />}>
      {cameSignedIn ? <AnotherOrg create={create} /> : <FirstOrg create={create} />}
    </PublicPage>
  );
}
