import { useFormState, type FieldValues } from 'react-hook-form';
import { Banner } from '@/src/components/states';
import type { Form } from '@/src/hooks/use-form';
import { isQueued, type DraftSlot } from './draft';
import { useStrings } from './strings';
import { useDraft } from './use-drafts';

/** Tells a form's author that its draft is queued, or why it came back. */
export function DraftBanner<Values extends FieldValues>({
  form,
  slot,
}: {
  form: Form<Values>;
  slot: DraftSlot;
}) {
  const t = useStrings();
  const draft = useDraft(slot);
  const { isSubmitting, errors } = useFormState({ control: form.control });

  // The form's own buttons and errors speak for a submit that it made.
  if (!draft || isSubmitting || Object.keys(errors).length > 0) return null;
  if (draft.reason) return <Banner tone="red" icon="alert-circle-outline" text={draft.reason} />;
  if (isQueued(draft)) return <Banner icon="time-outline" text={t('queuedHint')} />;
  return draft.wasTried ? <Banner text={t('triedHint')} /> : null;
}
