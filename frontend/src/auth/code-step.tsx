import { authApi, CODE_DIGITS, CODE_MINUTES, codeSignIn } from '@pabal/contract/auth';
import { useState, type ReactNode } from 'react';
import type { DefaultValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type * as z from 'zod';
import { call } from '@/src/api/client';
import { Button } from '@/src/components/button';
import { useField } from '@/src/components/inputs/fields';
import { TextBox } from '@/src/components/inputs/text-box';
import { Inline, layout } from '@/src/components/layout';
import { attempt, toast } from '@/src/components/overlays/toasts';
import { FormButtons } from '@/src/components/screens/form-screen';
import { Banner } from '@/src/components/states';
import { useSchemaForm, type Form } from '@/src/hooks/use-form';
import { useCommon } from '@/src/i18n/common';
import { MailboxLink } from '@/src/orgs/mailbox-link';
import { useStrings } from './strings';

const codeAlone = codeSignIn.pick({ code: true });

interface StepProps {
  address: string;
  resend: () => Promise<unknown>;
  finish: (code: string) => Promise<unknown>;
  onBack?: () => void;
}

/** Takes a code that has just been mailed. The last digit submits it. */
export function CodeStep({ address, resend, finish, onBack }: StepProps) {
  const t = useStrings();
  const common = useCommon();
  const form = useSchemaForm(codeAlone, ({ code }) => finish(code), {
    defaultValues: { code: '' },
    asksBeforeLeaving: false,
  });
  const field = useField({ form, name: 'code' });

  function type(text: string) {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_DIGITS);
    field.onChange(digits);
    if (digits.length === CODE_DIGITS && digits !== field.value) form.submit();
  }

  async function sendAgain() {
    await resend();
    form.reset();
    toast(t('codeResent'));
  }

  return (
    <>
      <Banner tone="blue" icon="mail-outline" text={t('codeSent', { address, minutes: CODE_MINUTES })} />
      <TextBox
        autoFocus
        selectTextOnFocus
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={String(field.value)}
        error={field.error}
        onChange={type}
        onSubmit={form.submit}
        style={styles.digits}
      />
      <FormButtons form={form} submitLabel={t('continue')} />
      <Inline wrap style={layout.centered}>
        {onBack && (
          <Button kind="quiet" tone="grey" icon="chevron-back" label={common('back')} onPress={onBack} />
        )}
        <Button kind="quiet" label={t('resendCode')} onPress={() => attempt(sendAgain)} />
        <MailboxLink />
      </Inline>
    </>
  );
}

interface FlowProps<Values extends { email: string }> {
  schema: z.ZodType<unknown, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  finish: (values: Values & { code: string }) => Promise<unknown>;
  children: (form: Form<Values>) => ReactNode;
}

/** A form with an address in it, then the code that proves the address. Going back keeps what was typed. */
export function ProvenByCode<Values extends { email: string }>({
  schema,
  defaultValues,
  finish,
  children,
}: FlowProps<Values>) {
  const t = useStrings();
  const [sent, setSent] = useState<Values>();

  async function requestCode(values: Values) {
    await call(authApi.requestCode, { email: values.email });
    return values;
  }

  const form = useSchemaForm(schema, requestCode, {
    defaultValues,
    asksBeforeLeaving: false,
    onDone: setSent,
  });

  return sent ? (
    <CodeStep
      address={sent.email.trim()}
      resend={() => requestCode(sent)}
      finish={(code) => finish({ ...sent, code })}
      onBack={() => setSent(undefined)}
    />
  ) : (
    <>
      {children(form)}
      <FormButtons form={form} submitLabel={t('sendCode')} />
    </>
  );
}

const styles = StyleSheet.create({
  digits: { minHeight: 56, fontSize: 24, fontWeight: '800', letterSpacing: 8, textAlign: 'center' },
});
