import type { InputOf } from '@pabal/contract/core/endpoint';
import { noticesApi, type Notice } from '@pabal/contract/notices';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { Card } from '@/src/components/card';
import { ToggleField } from '@/src/components/inputs/fields';
import { toast } from '@/src/components/overlays/toasts';
import { FormLoader, FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { FilesField } from '@/src/files/files-field';
import { useStrings as useFileStrings } from '@/src/files/strings';
import { useSchemaForm, type Form } from '@/src/hooks/use-form';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { queuedCall } from '@/src/offline/draft';
import { DraftFilesField, type Attachments } from '@/src/offline/draft-files-field';
import { DraftFormScreen } from '@/src/offline/draft-form-screen';
import { useDraftForm } from '@/src/offline/use-draft-form';
import { useDraftSlot, type FormSlot } from '@/src/offline/use-drafts';
import { adminOnly } from '@/src/orgs/admin-only';
import { RichTextField } from '@/src/rich-text/rich-text-field';
import { TitleField } from '@/src/rich-text/title-field';
import { useStrings } from './strings';

export const NOTICE_DRAFT = 'notice';

export type NoticeValues = InputOf<typeof noticesApi.create> & Attachments;

function NoticeFields({ form, children }: { form: Form<NoticeValues>; children: ReactNode }) {
  const t = useStrings();
  return (
    <Card>
      <TitleField form={form} name="title" label={t('title')} />
      <RichTextField form={form} name="body" label={t('body')} />
      {children}
      <ToggleField form={form} name="pinned" label={t('pin')} />
    </Card>
  );
}

function NewNoticeForm({ slot }: { slot: FormSlot }) {
  const t = useStrings();
  const form = useDraftForm<NoticeValues, Notice>(slot, noticesApi.create.input, {
    defaultValues: { title: '', body: '', pinned: false, files: [] },
    callFor: ({ files, ...input }) => queuedCall(noticesApi.create, input, { files }),
    onSent({ id }) {
      toast(t('posted'));
      router.replace(`/notices/${id}`);
    },
    onQueued: () => router.dismissTo('/notices'),
  });
  return (
    <DraftFormScreen title={t('newNotice')} back="/notices" form={form} slot={slot} submitLabel={t('post')}>
      <NoticeFields form={form}>
        <DraftFilesField form={form} />
      </NoticeFields>
    </DraftFormScreen>
  );
}

function NewNotice() {
  const slot = useDraftSlot(NOTICE_DRAFT);
  return slot && <NewNoticeForm key={slot.formKey} slot={slot} />;
}

const valuesOf = ({ title, body, pinned, attachmentIds }: Notice) => ({ title, body, pinned, attachmentIds });

function EditNoticeForm({ notice }: { notice: Notice }) {
  const t = useStrings();
  const common = useCommon();
  const fileStrings = useFileStrings();
  const { id } = notice;
  const back = `/notices/${id}`;
  const form = useSchemaForm<NoticeValues, Notice>(
    noticesApi.create.input,
    async (_values, _key, editsOver) =>
      call(noticesApi.update, { ...editsOver(valuesOf(await call(noticesApi.read, { id }))), id }),
    {
      defaultValues: valuesOf(notice),
      success: common('saved'),
      onDone: () => goBack(back),
    },
  );
  return (
    <FormScreen title={t('editNotice')} back={back} form={form}>
      <NoticeFields form={form}>
        <FilesField
          form={form}
          name="attachmentIds"
          label={fileStrings('attachments')}
          known={notice.attachments}
        />
      </NoticeFields>
    </FormScreen>
  );
}

function EditNotice() {
  const t = useStrings();
  const [id] = useUrlState('id');
  return (
    <FormLoader title={t('editNotice')} back={`/notices/${id}`} query={useApi(noticesApi.read, { id })}>
      {(notice) => <EditNoticeForm notice={notice} />}
    </FormLoader>
  );
}

export const NewNoticeScreen = adminOnly(NewNotice, '/notices');
export const EditNoticeScreen = adminOnly(EditNotice, '/notices');
