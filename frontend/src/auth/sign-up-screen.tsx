import { authApi, founder, newOrg } from '@pabal/contract/auth';
import type { InputOf } from '@pabal/contract/core/endpoint';
import { isKoreanBizNumber } from '@pabal/contract/orgs';
import { orgKinds } from '@pabal/contract/people';
import { router } from 'expo-router';
import { useState } from 'react';
import type { Path } from 'react-hook-form';
import type * as z from 'zod';
import { useSignIn } from '@/src/api/session';
import { ChoiceField, fieldOf, TextField } from '@/src/components/inputs/fields';
import type { InputProps } from '@/src/components/inputs/labelled';
import { keypads, TextBox } from '@/src/components/inputs/text-box';
import { FormButtons } from '@/src/components/screens/form-screen';
import { Banner } from '@/src/components/states';
import { useSchemaForm, type Form } from '@/src/hooks/use-form';
import { ProvenByCode } from './code-step';
import { EmailField, PasswordField } from './fields';
import { useNextPath } from './next-path';
import { PublicPage, WayBack } from './public-page';
import { signInWith } from './sign-in-and-out';
import { useStrings } from './strings';

type Create = (values: InputOf<typeof authApi.createOrg>, idempotencyKey?: string) => Promise<void>;

const orgWithFounder = newOrg.extend(founder.omit({ code: true }).shape);
const blankOrg = { orgName: '', bizNumber: '', kind: 'company' } as const;

function BizNumberBox(box: InputProps<string>) {
  const t = useStrings();
  const [wasLeft, setWasLeft] = useState(false);
  const isFinished = wasLeft ? box.value !== '' : /(\d\D*){10}/.test(box.value);
  return (
    <>
      <TextBox {...box} {...keypads.verbatim} placeholder="000-00-00000" onBlur={() => setWasLeft(true)} />
      {isFinished && !isKoreanBizNumber(box.value) && <Banner text={t('bizNumberDoubt')} />}
    </>
  );
}

const BizNumberField = fieldOf(BizNumberBox);

function OrgFields<Values extends z.input<typeof newOrg>>({ form }: { form: Form<Values> }) {
  const t = useStrings();
  const field = (name: keyof typeof blankOrg) => ({ form, name: name as Path<Values>, label: t(name) });
  return (
    <>
      <TextField {...field('orgName')} autoComplete="organization" />
      <BizNumberField {...field('bizNumber')} />
      <ChoiceField {...field('kind')} options={orgKinds.map((value) => ({ value, label: t(value) }))} />
    </>
  );
}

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
