import { documentsApi } from '@pabal/contract/documents';
import type { FileRecord } from '@pabal/contract/files';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { useApi } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { DateField, TextField } from '@/src/components/inputs/fields';
import { Banner } from '@/src/components/states';
import { FilesField } from '@/src/files/files-field';
import { useScan } from '@/src/files/scan';
import type { Form } from '@/src/hooks/use-form';
import { numberAndTitle, titleFromFileName } from './naming';
import { useStrings } from './strings';
import { TagsField } from './tags-field';
import { TypeField } from './type-field';

export const documentForm = documentsApi.register.input.required({ date: true }).extend({
  note: documentsApi.addVersion.input.shape.note,
});
export type DocumentValues = z.input<typeof documentForm>;

function AlreadyArchived({ fileId, exceptId }: { fileId: string; exceptId?: string }) {
  const t = useStrings();
  const holders = useApi(documentsApi.checkFile, { fileId }).data?.alreadyIn ?? [];
  return holders
    .filter(({ id }) => id !== exceptId)
    .map((holder) => (
      <Banner
        key={holder.id}
        icon="copy-outline"
        text={t('alreadyIn', { document: numberAndTitle(holder) })}
        action={{ label: t('open'), onPress: () => router.push(`/documents/${holder.id}`) }}
      />
    ));
}

interface Props {
  form: Form<DocumentValues>;
  /** The document being edited. */
  documentId?: string;
  known: FileRecord[];
  /** More fields for the card of details. */
  children: ReactNode;
}

/** What registering and editing share. */
export function DocumentFields({ form, documentId, known, children }: Props) {
  const t = useStrings();
  const { fileId } = useWatch({ control: form.control });
  const [scans, setScans] = useState<FileRecord[]>([]);
  const fill = (name: 'title' | 'fileId', value: string) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  function suggestTitle(file: FileRecord) {
    if (!form.getValues('title')) fill('title', titleFromFileName(file.name));
  }

  const scan = useScan((file) => {
    setScans([file]);
    fill('fileId', file.id);
    suggestTitle(file);
  });

  return (
    <>
      <Card>
        <FilesField
          single
          form={form}
          name="fileId"
          label={t('file')}
          known={[...known, ...scans]}
          onUploaded={suggestTitle}
        />
        <Button kind="outline" icon="camera-outline" label={t('scan')} onPress={scan} />
        {fileId ? <AlreadyArchived fileId={fileId} exceptId={documentId} /> : null}
      </Card>
      <Card>
        <TextField form={form} name="title" label={t('title')} />
        <TypeField form={form} name="type" label={t('type')} />
        <DateField form={form} name="date" label={t('date')} />
        <TagsField form={form} name="tags" label={t('tags')} />
        <FilesField form={form} name="attachmentIds" label={t('attachments')} known={known} />
        {children}
      </Card>
    </>
  );
}
