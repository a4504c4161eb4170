import { newTransfer, transfersApi } from '@pabal/contract/transfers';
import { transferErrors } from '@pabal/contract/transfers/rules';
import { rule } from '@pabal/contract/core/fields';
import { router } from 'expo-router';
import { useEffect } from 'react';
import * as z from 'zod';
import { call } from '@/src/api/client';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useUrlState } from '@/src/hooks/use-url-state';
import { confirmSending } from './confirm-sending';
import { useSendStrings } from './send-strings';
import { addressText, parseAddresses } from './typed-addresses';
import { fromPickerValue } from './use-recipient-options';

// The typed text is named `to`, so that the server's word about the recipients shows under it.
const sendForm = newTransfer
  .extend({ picked: z.array(z.string()), except: z.array(z.string()), to: addressText })
  .refine(
    ({ picked, to }) => picked.length + parseAddresses(to).length > 0,
    rule(transferErrors.noRecipients, ['to']),
  );
export type SendValues = z.input<typeof sendForm>;

class Declined extends Error {}

async function confirmAndSend({ picked, except, to, ...values }: SendValues, idempotencyKey: string) {
  const chosen = picked
    .map(fromPickerValue)
    .map((address) => ('recipientsOf' in address ? { ...address, except } : address));
  const input = { ...values, to: [...chosen, ...parseAddresses(to)] };
  const preview = await call(transfersApi.preview, input);
  if (!(await confirmSending(preview))) throw new Declined();
  // The version that was shown goes out, even if a colleague has made another since.
  return call(transfersApi.send, { ...input, version: preview.version }, { idempotencyKey });
}

export function useSendForm(start: Partial<SendValues>) {
  const t = useSendStrings();
  const form = useSchemaForm(sendForm, confirmAndSend, {
    defaultValues: { picked: [], except: [], to: '', note: '', ...start },
    success: t('sent'),
    onError: (error) => error instanceof Declined,
    onDone: ({ id }) => router.replace(`/transfers/${id}?box=outbox`),
  });

  // A document that was registered from this form comes back in the URL.
  const [documentId] = useUrlState('documentId');
  const { getValues, setValue } = form;
  useEffect(() => {
    if (!documentId || documentId === getValues('documentId')) return;
    setValue('documentId', documentId, { shouldValidate: true });
    setValue('version', undefined);
  }, [documentId, getValues, setValue]);
  return form;
}
