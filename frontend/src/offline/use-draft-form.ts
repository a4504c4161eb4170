import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { online } from '@/src/api/connection';
import { toast } from '@/src/components/overlays/toasts';
import { useSchemaForm } from '@/src/hooks/use-form';
import type { Draft, DraftSlot, QueuedCall } from './draft';
import { discardDraft, draftIn, writeDraft } from './draft-store';
import { sendQueued } from './outbox';
import { translate } from './strings';
import type { FormSlot } from './use-drafts';

interface Options<Values, Answer> {
  /** What the form starts with when the slot holds no draft. */
  defaultValues: Values;
  callsFor: (values: Values) => QueuedCall[];
  /** Gets the last call's answer. */
  onSent: (answer: Answer) => unknown;
  onQueued?: () => unknown;
  /** Gets a refusal. Returns true when it has dealt with it itself. */
  onError?: (error: unknown) => boolean;
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

function store({ authorId, kind, id }: DraftSlot, values: FieldValues, calls: QueuedCall[]) {
  const slot = { authorId, kind, id };
  return writeDraft({
    ...slot,
    // The form goes on changing its values in place.
    values: JSON.parse(JSON.stringify(values)) as Draft['values'],
    calls,
    savedAt: new Date().toISOString(),
    wasTried: draftIn(slot)?.wasTried,
  });
}

/** A form that saves as it is typed in and submits through the queue. Editing takes a draft off the queue. */
export function useDraftForm<Values extends FieldValues, Answer = unknown>(
  slot: FormSlot,
  schema: z.ZodType<unknown, Values>,
  { defaultValues, callsFor, onSent, onQueued, onError }: Options<NoInfer<Values>, Answer>,
) {
  const [initial] = useState(() => ({ ...defaultValues, ...draftIn(slot)?.values }));

  async function send(values: Values) {
    await store(slot, values, callsFor(values));
    const outcome = online.get() ? await sendQueued(slot) : undefined;
    if (outcome?.state === 'refused') throw outcome.error;
    return outcome;
  }

  const form = useSchemaForm(schema, send, {
    defaultValues: initial as DefaultValues<Values>,
    asksBeforeLeaving: false,
    onError,
    onDone(outcome) {
      if (outcome?.state === 'sent') return onSent(outcome.answer as Answer);
      toast(translate('queuedToast'), { tone: 'amber' });
      return onQueued?.();
    },
  });

  const autosave = useEffectEvent((values: Values) => {
    const saving = isSame(values, defaultValues) ? discardDraft(slot) : store(slot, values, []);
    saving.then(slot.onSaved, () => toast(translate('notSaved'), { tone: 'red' }));
  });

  const { subscribe, getValues } = form;
  useEffect(() => {
    let last = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values, name }) {
        const now = JSON.stringify(values);
        // A reset names no field.
        if (name && now !== last) autosave(values);
        last = now;
      },
    });
  }, [subscribe, getValues]);

  return form;
}
