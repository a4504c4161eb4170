import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { Form } from '@/src/hooks/use-form';
import { useCommon } from '@/src/i18n/common';
import { Button } from '../button';
import { Column, Inline } from '../layout';
import { useRevealFault } from '../scroll-area';
import { Banner, type Loadable } from '../states';
import { DetailScreen, Screen } from './screen';
import { goBack, type HeadProps } from './screen-head';

const FORM_WIDTH = 720;

/** Why the last submit failed. */
export function FormError<Values extends FieldValues>({ form }: { form: Form<Values> }) {
  const t = useCommon();
  const { errors } = useFormState({ control: form.control });
  if (Object.keys(errors).length === 0) return null;
  return <Banner tone="red" icon="alert-circle-outline" text={errors.root?.message ?? t('checkFields')} />;
}

interface ButtonsProps<Values extends FieldValues> {
  form: Form<Values>;
  submitLabel?: string;
  /** Submitting takes something away for good. */
  danger?: boolean;
}

export function FormButtons<Values extends FieldValues>({
  form,
  submitLabel,
  danger,
  onCancel,
}: ButtonsProps<Values> & { onCancel?: () => void }) {
  const t = useCommon();
  const { isSubmitting, submitCount } = useFormState({ control: form.control });
  useRevealFault(submitCount);
  return (
    <Column>
      <FormError form={form} />
      <Inline>
        {onCancel && <Button grow kind="outline" tone="grey" label={t('cancel')} onPress={onCancel} />}
        <Button
          grow
          tone={danger ? 'red' : 'green'}
          label={submitLabel ?? t('save')}
          busy={isSubmitting}
          onPress={form.submit}
        />
      </Inline>
    </Column>
  );
}

/** A full-page form. Put its fields in one or more cards. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  danger,
  children,
  ...head
}: ButtonsProps<Values> & HeadProps & { back: string; children: ReactNode }) {
  return (
    <Screen {...head} maxWidth={FORM_WIDTH}>
      {children}
      <FormButtons form={form} submitLabel={submitLabel} danger={danger} onCancel={() => goBack(head.back)} />
    </Screen>
  );
}

/** Holds an edit form back until its record has been read afresh, so that it never starts from the cache. */
export function FormLoader<Data>({
  query,
  children,
  ...head
}: HeadProps & {
  query: Loadable<Data> & { isFetchedAfterMount: boolean };
  children: (data: Data) => ReactNode;
}) {
  if (query.data !== undefined && query.isFetchedAfterMount) return children(query.data);
  return (
    <DetailScreen
      {...head}
      maxWidth={FORM_WIDTH}
      query={{ data: undefined, error: query.error, refetch: query.refetch }}
    >
      {() => null}
    </DetailScreen>
  );
}
