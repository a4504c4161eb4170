import type { OutputOf } from '@pabal/contract/core/endpoint';
import { documentsApi } from '@pabal/contract/documents';
import { router, useLocalSearchParams } from 'expo-router';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { Card } from '@/src/components/card';
import { TextField } from '@/src/components/inputs/fields';
import { keypads } from '@/src/components/inputs/text-box';
import { toast } from '@/src/components/overlays/toasts';
import { FormLoader, FormScreen } from '@/src/components/screens/form-screen';
import { Banner } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useToday } from '@/src/hooks/use-today';
import { useUrlState } from '@/src/hooks/use-url-state';
import { DocumentFields, documentForm } from './document-fields';
import { titleFromFileName } from './naming';
import { ReadersField, startingReaders } from './readers-field';
import { useStrings } from './strings';

interface Props {
  types: string[];
  source?: OutputOf<typeof documentsApi.checkFile>;
}

function RegisterForm({ types, source }: Props) {
  const t = useStrings();
  const { toSend, ...sendParams } = useLocalSearchParams();
  const form = useSchemaForm(
    documentForm,
    (values, idempotencyKey) => call(documentsApi.register, values, { idempotencyKey }),
    {
      defaultValues: {
        fileId: source?.file.id,
        title: titleFromFileName(source?.file.name ?? ''),
        type: types[0],
        date: useToday(),
        tags: [],
        attachmentIds: [],
        docNumber: '',
        readers: startingReaders(source),
      },
      onDone({ id, docNumber }) {
        toast(t('registered', { number: docNumber }));
        if (toSend)
          router.dismissTo({ pathname: '/transfers/new', params: { ...sendParams, documentId: id } });
        else router.replace(`/documents/${id}`);
      },
    },
  );

  return (
    <FormScreen title={t('registerTitle')} back="/documents" form={form} submitLabel={t('register')}>
      <DocumentFields form={form} known={source ? [source.file] : []}>
        <TextField
          {...keypads.verbatim}
          form={form}
          name="docNumber"
          label={t('number')}
          hint={t('numberHint')}
        />
      </DocumentFields>
      <Card>
        {source?.isPrivate && <Banner icon="lock-closed-outline" text={t('privateSource')} />}
        <ReadersField form={form} name="readers" label={t('readers')} />
      </Card>
      <Text variant="second" centered>
        {t('permanentHint')}
      </Text>
    </FormScreen>
  );
}

/** With `?fileId=`, it starts from a file that is elsewhere. With `?toSend=`, it returns to the send form. */
export function RegisterScreen() {
  const t = useStrings();
  const [fileId] = useUrlState('fileId');
  const source = useApi(documentsApi.checkFile, { fileId }, { enabled: Boolean(fileId) });
  const types = useApi(documentsApi.types, {});
  const head = { title: t('registerTitle'), back: '/documents' } as const;
  return (
    <FormLoader {...head} query={types}>
      {({ items }) =>
        fileId ? (
          <FormLoader {...head} query={source}>
            {(checked) => <RegisterForm types={items} source={checked} />}
          </FormLoader>
        ) : (
          <RegisterForm types={items} />
        )
      }
    </FormLoader>
  );
}
