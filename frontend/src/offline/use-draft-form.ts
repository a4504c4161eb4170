import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { online } from '@/src/api/connection';
import { toast } from '@/src/components/overlays/toasts';
import { useSchemaForm, type Form } from '@/src/hooks/use-form';
import { isQueued, type Draft, type DraftSlot, type QueuedCall } from './draft';
import { discardDraft, draftIn, drafts, writeDraft } from './draft-store';
import { sendQueued, type Outcome } from './outbox';
import { translate } from './strings';
import type { FormSlot } from './use-drafts';
import { announceOutcome } from './use-flush';

interface Options<Values, Answer> {
  /** What the form starts with when the slot holds no draft. */
  defaultValues: Values;
  /** Brings a kept draft up to date with its record. */
  resume?: (kept: Values) => Values;
  callFor: (values: Values) => QueuedCall;
  onSent: (answer: Answer) => unknown;
  /** Leaves the form once the queue has taken over. */
  onQueued: () => unknown;
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

function store({ authorId, kind, id }: DraftSlot, values: FieldValues, call?: QueuedCall) {
  const slot = { authorId, kind, id };
  return writeDraft({
    ...slot,
    // The form goes on changing its values in place.
    values: JSON.parse(JSON.stringify(values)) as Draft['values'],
    call,
    savedAt: new Date().toISOString(),
    wasTried: draftIn(slot)?.wasTried,
  });
}

function useAutosave<Values extends FieldValues>(
  { subscribe, getValues }: Form<Values>,
  slot: FormSlot,
  untouched: Values,
) {
  const save = useEffectEvent((values: Values) => {
    const saving = isSame(values, untouched) ? discardDraft(slot) : store(slot, values);
    saving.then(slot.onSaved, () => toast(translate('notSaved'), { tone: 'red' }));
  });

  useEffect(() => {
    let last = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values, name }) {
        const now = JSON.stringify(values);
        // A reset names no field.
        if (name && now !== last) save(values);
        last = now;
      },
    });
  }, [subscribe, getValues]);
}

/** Calls back when the queue sends what the form shows, so that the form cannot send it a second time. */
function useSentMeanwhile<Values extends FieldValues>(
  form: Form<Values>,
  slot: DraftSlot,
  callback: () => unknown,
) {
  const { isSubmitting } = form.formState;
  const onGone = useEffectEvent((gone: Draft) => {
    if (isQueued(gone) && !isSubmitting && isSame(gone.values, form.getValues())) callback();
  });
  const current = useEffectEvent(() => draftIn(slot));

  useEffect(() => {
    let last = current();
    return drafts.subscribe(() => {
      if (last && !current()) onGone(last);
      last = current();
    });
  }, []);
}

/** A form that saves as it is typed in and submits through the queue. Editing takes a draft off the queue. */
export function useDraftForm<Values extends FieldValues, Answer = unknown>(
  slot: FormSlot,
  schema: z.ZodType<unknown, Values>,
  { defaultValues, resume = (kept) => kept, callFor, onSent, onQueued }: Options<NoInfer<Values>, Answer>,
) {
  const navigation = useNavigation();
  const [initial] = useState(() => {
    const draft = draftIn(slot);
    const kept = { ...defaultValues, ...draft?.values };
    return draft && !isQueued(draft) ? resume(kept) : kept;
  });

  async function send(values: Values) {
    const stored = draftIn(slot);
    // What is queued already keeps its idempotency keys.
    if (!(stored && isQueued(stored) && isSame(stored.values, values)))
      await store(slot, values, callFor(values));
    const outcome: Outcome = online.get() ? await sendQueued(slot) : { state: 'waiting' };
    if (outcome.state === 'refused' && navigation.isFocused()) throw outcome.error;
    return outcome;
  }

  function conclude(outcome: Outcome) {
    // The author may have moved on during a long upload.
    if (!navigation.isFocused()) return announceOutcome(outcome);
    if (outcome.state === 'sent') return onSent(outcome.answer as Answer);
    toast(translate('queuedToast'), { tone: 'amber' });
    return onQueued();
  }

  const form = useSchemaForm(schema, send, {
    defaultValues: initial as DefaultValues<Values>,
    asksBeforeLeaving: false,
    onDone: conclude,
  });
  useAutosave(form, slot, defaultValues);
  useSentMeanwhile(form, slot, () => navigation.isFocused() && onQueued());
  return form;
}
