import { approvalsApi, formTypes, type Approval } from '@pabal/contract/approvals';
import type { InputOf } from '@pabal/contract/core/endpoint';
import { router } from 'expo-router';
import { hasStatus } from '@/src/api/api-error';
import { useApi } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { MultiPickerField, SelectField } from '@/src/components/inputs/fields';
import { toast } from '@/src/components/overlays/toasts';
import { FormLoader } from '@/src/components/screens/form-screen';
import { useUrlState } from '@/src/hooks/use-url-state';
import { queuedCall } from '@/src/offline/draft';
import { DraftFilesField, type Attachments } from '@/src/offline/draft-files-field';
import { DraftFormScreen } from '@/src/offline/draft-form-screen';
import { useDraftForm } from '@/src/offline/use-draft-form';
import { useDraftSlot, type FormSlot } from '@/src/offline/use-drafts';
import { useDirectory } from '@/src/orgs/use-directory';
import { RichTextField } from '@/src/rich-text/rich-text-field';
import { TitleField } from '@/src/rich-text/title-field';
import { applyEdits } from '@/src/utils/apply-edits';
import { useStrings } from './strings';

export const REQUEST_DRAFT = 'approval';

/** With an `id`, it continues a draft that the server holds, and `opened` is that draft as editing began. */
export type RequestValues = InputOf<typeof approvalsApi.create> &
  Attachments & { id?: string; opened?: object };

const blank: RequestValues = {
  formType: 'general',
  title: '',
  body: '',
  approverIds: [],
  files: [],
  draft: false,
};

function valuesOf({ id, formType, title, body, attachmentIds, steps }: Approval): RequestValues {
  const approverIds = steps.map((step) => step.approverId);
  const opened = { ...blank, id, formType, title, body, attachmentIds, approverIds };
  return { ...opened, opened };
}

/** Another device may have changed the server's draft, or deleted it with its files, since these edits were made. */
function resume(kept: RequestValues, saved?: Approval) {
  if (!saved) return kept.id ? { ...kept, id: undefined, attachmentIds: [] } : kept;
  const latest = valuesOf(saved);
  return { ...(applyEdits(kept.opened, kept, latest) as RequestValues), opened: latest.opened };
}

const callFor = ({ id, files, opened, ...input }: RequestValues) =>
  id
    ? queuedCall(approvalsApi.replaceDraft, { ...input, id }, { files })
    : queuedCall(approvalsApi.create, input, { files });

function RequestForm({ slot, saved }: { slot: FormSlot; saved?: Approval }) {
  const t = useStrings();
  const { members, colleagues } = useDirectory();
  const draftForm = useDraftForm<RequestValues, Approval>(slot, approvalsApi.create.input, {
    defaultValues: saved ? valuesOf(saved) : blank,
    resume: (kept) => resume(kept, saved),
    callFor: (values) => callFor({ ...values, id: saved?.id }),
    onSent({ id, state }) {
      toast(t(state === 'draft' ? 'draftSaved' : 'submitted'));
      router.dismissTo(`/approvals/${id}?box=mine`);
    },
    onQueued: () => router.dismissTo('/approvals?box=mine'),
  });

  function send(draft: boolean) {
    draftForm.setValue('draft', draft);
    draftForm.submit();
  }
  const form = { ...draftForm, submit: () => send(false) };

  return (
    <DraftFormScreen
      title={t(saved ? 'editDraft' : 'newRequest')}
      back="/approvals?box=mine"
      form={form}
      slot={slot}
      submitLabel={t('submit')}
      tools={<Button small kind="outline" label={t('saveDraft')} onPress={() => send(true)} />}
    >
      <Card>
        <SelectField
          form={form}
          name="formType"
          label={t('formType')}
          options={formTypes.map((value) => ({ value, label: t(value) }))}
        />
        <TitleField form={form} name="title" label={t('title')} />
        <RichTextField form={form} name="body" label={t('body')} />
        <DraftFilesField form={form} known={saved?.attachments} />
        <MultiPickerField
          numbered
          form={form}
          name="approverIds"
          label={t('line')}
          hint={t(members.length === 1 ? 'noColleagues' : 'lineHint')}
          options={colleagues}
        />
      </Card>
    </DraftFormScreen>
  );
}

export function NewRequestScreen() {
  const slot = useDraftSlot(REQUEST_DRAFT);
  return slot && <RequestForm key={slot.formKey} slot={slot} />;
}

export function EditRequestScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  const slot = useDraftSlot(REQUEST_DRAFT, id);
  const query = useApi(approvalsApi.read, { id });
  // It was deleted on another device, so what was typed here becomes a new request.
  if (hasStatus(query.error, 404)) return slot && <RequestForm key={slot.formKey} slot={slot} />;
  return (
    <FormLoader title={t('editDraft')} back={`/approvals/${id}`} query={query}>
      {(saved) => slot && <RequestForm key={slot.formKey} slot={slot} saved={saved} />}
    </FormLoader>
  );
}
