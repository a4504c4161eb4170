import { errors } from '@pabal/contract/core/errors';
import { documentsApi } from '@pabal/contract/documents';
import type { DocumentDetail } from '@pabal/contract/documents/records';
import { useState } from 'react';
import { hasCode } from '@/src/api/api-error';
import { call } from '@/src/api/client';
import { useApi, useList } from '@/src/api/queries';
import { Card } from '@/src/components/card';
import { TextField } from '@/src/components/inputs/fields';
import { attempt, toast } from '@/src/components/overlays/toasts';
import { FormLoader, FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { Banner } from '@/src/components/states';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useUrlState } from '@/src/hooks/use-url-state';
import { DocumentFields, documentForm, type DocumentValues } from './document-fields';
import { FieldChanges } from './field-changes';
import { useStrings } from './strings';

const valuesOf = ({ title, type, date, tags, fileId, attachments }: DocumentDetail): DocumentValues => ({
  title,
  type,
  date,
  tags,
  fileId,
  attachmentIds: attachments.map(({ id }) => id),
  note: '',
});

function changesTo(base: DocumentDetail, values: DocumentValues): Partial<DocumentValues> {
  const before: Record<string, unknown> = valuesOf(base);
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );
}

/** What others saved since the form was opened. */
function Overtaken({ opened }: { opened: DocumentDetail }) {
  const t = useStrings();
  const { items = [] } = useList(documentsApi.versions, { id: opened.id });
  return items
    .filter(({ version }) => version > opened.version)
    .map(({ version, author, changes }) => (
      <Card key={version} role="alert">
        <Banner text={t('overtaken', { name: author.name, version })} />
        <FieldChanges changes={changes} />
      </Card>
    ));
}

function EditForm({ document }: { document: DocumentDetail }) {
  const t = useStrings();
  const { id } = document;
  const [opened] = useState(document);
  const [base, setBase] = useState(document);

  const save = (values: DocumentValues, idempotencyKey: string) =>
    call(
      documentsApi.addVersion,
      { ...changesTo(base, values), id, baseVersion: base.version },
      { idempotencyKey },
    );

  const form = useSchemaForm(documentForm, save, {
    defaultValues: valuesOf(opened),
    onDone({ version }) {
      toast(t('versionSaved', { version }));
      goBack(`/documents/${id}`);
    },
    onError(error): boolean {
      if (!hasCode(error, errors.stale)) return false;
      toast(error.message, { tone: 'amber' });
      void attempt(carryOverToLatest);
      return true;
    },
  });

  /** Keeps what this person changed, and takes every other field from the newer version. */
  async function carryOverToLatest() {
    const latest = await call(documentsApi.read, { id });
    form.reset({ ...valuesOf(latest), ...changesTo(base, form.getValues()) }, { keepDefaultValues: true });
    setBase(latest);
  }

  return (
    <FormScreen
      title={t('editTitle')}
      second={document.docNumber}
      back={`/documents/${id}`}
      form={form}
      submitLabel={t('saveVersion', { version: base.version + 1 })}
    >
      <DocumentFields
        form={form}
        documentId={id}
        known={[opened, base].flatMap(({ file, attachments }) => [file, ...attachments])}
      >
        <TextField form={form} name="note" label={t('note')} />
      </DocumentFields>
      {base !== opened && <Overtaken opened={opened} />}
    </FormScreen>
  );
}

export function EditScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  const query = useApi(documentsApi.read, { id });
  return (
    <FormLoader title={t('editTitle')} back={`/documents/${id}`} query={query}>
      {(document) => <EditForm document={document} />}
    </FormLoader>
  );
}
