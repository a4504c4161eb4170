import { workLogErrors, workLogsApi, type WorkLog } from '@pabal/contract/work-logs';
import { MAX_DAY_HOURS, tooManyHours, totalHours } from '@pabal/contract/work-logs/hours';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { PickerField } from '@/src/components/inputs/fields';
import { Inline } from '@/src/components/layout';
import { toast } from '@/src/components/overlays/toasts';
import { FormError } from '@/src/components/screens/form-screen';
import { useRevealFault } from '@/src/components/scroll-area';
import { Banner } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useLanguage } from '@/src/i18n';
import { useCommon } from '@/src/i18n/common';
import { queuedCall } from '@/src/offline/draft';
import { DraftBanner } from '@/src/offline/draft-banner';
import { useDraftForm } from '@/src/offline/use-draft-form';
import type { FormSlot } from '@/src/offline/use-drafts';
import { ApproverComment } from '../log-parts';
import { useStrings } from '../strings';
import { ConflictPanel } from './conflict-panel';
import { EntryFields } from './entry-fields';
import { blankEntry, logForm, valuesOf, type LogValues } from './log-values';
import type { Choices } from './use-choices';

interface Props {
  date: string;
  log: WorkLog | null;
  slot: FormSlot;
  choices: Choices;
}

export function LogForm({ date, log, slot, choices }: Props) {
  const t = useStrings();
  const common = useCommon();
  const language = useLanguage();

  const draftForm = useDraftForm<LogValues, WorkLog>(slot, logForm, {
    defaultValues: valuesOf(date, log, choices.usualApproverId),
    callFor: ({ approverId, submits, ...input }) =>
      queuedCall(workLogsApi.save, { ...input, submitTo: submits ? approverId : undefined }),
    onSent({ id, state }) {
      toast(state === 'draft' ? common('saved') : t('submittedToast'));
      router.dismissTo(`/work-logs/${id}`);
    },
    onQueued: () => router.dismissTo('/work-logs'),
  });

  function finish(submits: boolean) {
    draftForm.setValue('submits', submits);
    draftForm.submit();
  }

  // Enter in a field saves, and never submits.
  const form = { ...draftForm, submit: () => finish(false) };
  const { control, trigger } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'entries' });
  const [entries, baseVersion, submits] = useWatch({ control, name: ['entries', 'baseVersion', 'submits'] });
  const { isSubmitting, isSubmitted, submitCount } = useFormState({ control });
  const hours = totalHours(entries);
  const isOverfull = hours > MAX_DAY_HOURS;
  // Typing rechecks only its own field, which would leave the total's error standing.
  useEffect(() => void (isSubmitted && trigger('entries')), [isOverfull, isSubmitted, trigger]);
  useRevealFault(submitCount);

  const isWide = useIsWide();
  const [hasAdded, setHasAdded] = useState(false);
  function addEntry() {
    setHasAdded(true);
    append(blankEntry);
  }

  return (
    <>
      {log && <ApproverComment log={log} />}
      {log && !isSubmitting && (log.version !== baseVersion || !log.actions.includes('edit')) ? (
        <ConflictPanel form={form} slot={slot} log={log} />
      ) : (
        <DraftBanner form={form} slot={slot} />
      )}
      {fields.map((field, index) => (
        <EntryFields
          key={field.id}
          form={form}
          index={index}
          choices={choices}
          autoFocus={hasAdded && isWide}
          onRemove={() => remove(index)}
        />
      ))}
      <Button kind="outline" icon="add" label={t('addEntry')} onPress={addEntry} />
      <Card>
        <Text variant="dialogTitle" tone={isOverfull ? 'red' : undefined}>
          {t('total', { hours })}
        </Text>
        {fields.length === 0 && <Text variant="second">{workLogErrors.empty[language]}</Text>}
        <PickerField
          form={form}
          name="approverId"
          label={t('approver')}
          options={choices.approvers}
          hint={choices.approvers.length === 0 ? t('noApprovers') : undefined}
        />
      </Card>
      {isOverfull ? (
        <Banner tone="red" icon="alert-circle-outline" text={tooManyHours[language]} />
      ) : (
        <FormError form={form} />
      )}
      <Inline>
        <Button
          grow
          kind="outline"
          label={t('saveDraft')}
          busy={isSubmitting && !submits}
          onPress={form.submit}
        />
        <Button
          grow
          label={t('submit')}
          busy={isSubmitting && submits}
          disabled={fields.length === 0}
          onPress={() => finish(true)}
        />
      </Inline>
    </>
  );
}
