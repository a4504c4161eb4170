import { zodResolver } from '@hookform/resolvers/zod';
import type { Endpoint, InputOf, OutputOf } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import { issuesIn } from '@pabal/contract/core/issues';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { ApiError, hasCode, hasStatus, isTransient, messageOf } from '@/src/api/api-error';
import { call } from '@/src/api/client';
import { currentMemberId } from '@/src/api/session';
import { toast, toastError, withdrawRetry } from '@/src/components/overlays/toasts';
import { useLanguage } from '@/src/i18n';
import { applyEdits } from '@/src/utils/apply-edits';
import { newId } from '@/src/utils/new-id';
import { useRefresh } from './use-action';
import { useLeaveGuard } from './use-leave-guard';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  /** Reasons to hold a submit back, by field, such as an upload that is still running. */
  holds: Map<Path<Values>, string>;
}

interface FormOptions<Values extends FieldValues, Result> {
  defaultValues: DefaultValues<Values>;
  success?: string;
  onDone?: (result: Result) => unknown;
  /** Returns true when it has dealt with the error itself. */
  onError?: (error: unknown) => boolean;
  /** Off for sign-in, for dialogs, and for forms whose drafts are kept. */
  asksBeforeLeaving?: boolean;
}

/**
 * Lays the user's edits over the record as it is now or, for a PATCH, over just its id. Saving that undoes nothing
 * that a colleague has done since the form opened.
 */
type EditsOver<Values> = <Latest extends object>(latest: Latest) => Latest & Partial<Values>;

/** A form checked by a schema, whose values go to `save`. The idempotency key lasts until something is saved. */
export function useSchemaForm<Values extends FieldValues, Result>(
  schema: z.ZodType<unknown, Values>,
  save: (values: Values, idempotencyKey: string, editsOver: EditsOver<Values>) => Promise<Result>,
  { defaultValues, success, onDone, onError, asksBeforeLeaving = true }: FormOptions<NoInfer<Values>, Result>,
): Form<Values> {
  const resolver = zodResolver(schema, issuesIn(useLanguage()), { raw: true }) as Resolver<Values>;
  const form = useForm<Values>({ defaultValues, resolver });
  const { letGo } = useLeaveGuard(asksBeforeLeaving && form.formState.isDirty);
  const refresh = useRefresh();
  const [holds] = useState(() => new Map<Path<Values>, string>());
  const draftKey = useRef<string>(undefined);
  const isBusy = useRef(false);
  const offeredRetry = useRef<() => void>(undefined);

  function showError(error: unknown, authorId?: string) {
    if (isTransient(error) && !hasStatus(error, 401, 429)) {
      offeredRetry.current = submit;
      return toastError(error, submit, authorId);
    }
    const fields = Object.entries(error instanceof ApiError ? error.fields : {}) as [Path<Values>, string][];
    for (const [name, message] of fields) if (name) form.setError(name, { message });
    // Only a field that is drawn has a `ref`, and it says what is wrong itself.
    if (!fields.some(([name]) => form.getFieldState(name).error?.ref))
      form.setError('root', { message: messageOf(error) });
  }

  const showHolds = () => holds.forEach((message, name) => form.setError(name, { message }));

  async function saveValid(values: Values) {
    if (holds.size > 0) return showHolds();
    const authorId = currentMemberId();
    const editsOver = ((latest) =>
      applyEdits(form.formState.defaultValues, values, latest)) as EditsOver<Values>;
    try {
      const result = await save(values, (draftKey.current ??= newId()), editsOver);
      draftKey.current = undefined;
      letGo();
      form.reset(values);
      refresh();
      if (success) toast(success);
      await onDone?.(result);
    } catch (error) {
      if (hasCode(error, errors.savedEarlier)) {
        draftKey.current = undefined;
        refresh();
      }
      if (!onError?.(error)) showError(error, authorId);
    }
  }

  function submit() {
    if (isBusy.current) return;
    isBusy.current = true;
    if (offeredRetry.current) withdrawRetry(offeredRetry.current);
    void form
      .handleSubmit(saveValid, showHolds)()
      .finally(() => (isBusy.current = false));
  }

  return { ...form, submit, holds };
}

/** A form whose fields, rules and messages are an endpoint's input. */
export const useApiForm = <E extends Endpoint<z.ZodType<unknown, FieldValues>>>(
  endpoint: E,
  options: FormOptions<InputOf<E>, OutputOf<E>>,
) =>
  useSchemaForm<InputOf<E>, OutputOf<E>>(
    endpoint.input as z.ZodType<unknown, InputOf<E>>,
    (values, idempotencyKey) => call(endpoint, values, { idempotencyKey }),
    options,
  );
