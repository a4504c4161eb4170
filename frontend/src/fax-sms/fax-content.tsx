import { documentsApi } from '@pabal/contract/documents';
import type { FileRecord } from '@pabal/contract/files';
import { useState } from 'react';
import type { Path } from 'react-hook-form';
import { call } from '@/src/api/client';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { TextField, useField } from '@/src/components/inputs/fields';
import { Inline } from '@/src/components/layout';
import { attempt } from '@/src/components/overlays/toasts';
import { DocumentPicker } from '@/src/documents/document-picker';
import { FilesField } from '@/src/files/files-field';
import { useScan } from '@/src/files/scan';
import type { Form } from '@/src/hooks/use-form';
import { useStrings } from './strings';

/** The pages and the cover note of a fax, single or bulk. */
export function FaxContent<Values extends { body?: string; fileId?: string }>({
  form,
}: {
  form: Form<Values>;
}) {
  const t = useStrings();
  const fileField = { form, name: 'fileId' as Path<Values> };
  const { onChange } = useField(fileField);
  const [known, setKnown] = useState<FileRecord[]>([]);
  const [isPicking, setIsPicking] = useState(false);

  function take(file: FileRecord) {
    setKnown([file]);
    onChange(file.id);
  }

  const scan = useScan(take);
  const takeDocument = ({ id }: { id: string }) =>
    void attempt(async () => take((await call(documentsApi.read, { id })).file));

  return (
    <Card>
      <FilesField single {...fileField} label={t('document')} known={known} />
      <Inline>
        <Button
          grow
          kind="outline"
          icon="archive-outline"
          label={t('fromArchive')}
          onPress={() => setIsPicking(true)}
        />
        <Button grow kind="outline" icon="camera-outline" label={t('scan')} onPress={scan} />
      </Inline>
      <TextField
        multiline
        form={form}
        name={'body' as Path<Values>}
        label={t('coverNote')}
        hint={t('coverNoteHint')}
      />
      {isPicking && <DocumentPicker onPick={takeDocument} onClose={() => setIsPicking(false)} />}
    </Card>
  );
}
