import { documentsApi } from '@pabal/contract/documents';
import type { Transfer } from '@pabal/contract/transfers/records';
import { router } from 'expo-router';
import range from 'lodash/range';
import { useState } from 'react';
import { messageOf } from '@/src/api/api-error';
import { useApi } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { FieldButton } from '@/src/components/inputs/field-button';
import { useField } from '@/src/components/inputs/fields';
import { Labelled } from '@/src/components/inputs/labelled';
import { Select } from '@/src/components/inputs/select';
import { Banner } from '@/src/components/states';
import { DocumentPicker } from '@/src/documents/document-picker';
import { StandingBanners } from '@/src/documents/standing-banners';
import type { Form } from '@/src/hooks/use-form';
import { EarlierSends } from './earlier-sends';
import { useSendStrings } from './send-strings';
import type { SendValues } from './use-send-form';

/** Which document goes out, and at which version. */
export function DocumentFields({ form, corrected }: { form: Form<SendValues>; corrected?: Transfer }) {
  const t = useSendStrings();
  const [isPicking, setIsPicking] = useState(false);
  const idField = useField({ form, name: 'documentId' });
  const versionField = useField({ form, name: 'version' });
  const id = idField.value as string;
  const { data: document, error: failure } = useApi(documentsApi.read, { id }, { enabled: Boolean(id) });
  const latest = document?.latestVersion ?? 0;
  const version = (versionField.value as number | undefined) ?? latest;
  const { supersedesId, replyToId } = form.getValues();

  const refusal =
    document && !document.isVoid && !document.actions.includes('send') ? t('mayNotSend') : undefined;
  const labels = { label: t('document'), error: failure ? messageOf(failure) : (refusal ?? idField.error) };

  function pick(picked: { id: string }) {
    idField.onChange(picked.id);
    versionField.onChange(undefined);
  }

  return (
    <>
      <Labelled {...labels} hint={document?.docNumber ?? t('documentHint')}>
        <FieldButton {...labels} icon="search" text={document?.title} onPress={() => setIsPicking(true)} />
      </Labelled>
      {isPicking && <DocumentPicker onClose={() => setIsPicking(false)} onPick={pick} />}
      {document && <StandingBanners document={document} />}
      {latest > 1 && (
        <Select
          label={t('version')}
          none={t('latest', { version: latest })}
          options={range(latest - 1, 0).map((version) => ({
            value: String(version),
            label: t('versionNumber', { version }),
          }))}
          value={version < latest ? String(version) : undefined}
          onChange={(chosen) => versionField.onChange(Number(chosen) || undefined)}
        />
      )}
      {!replyToId && latest > 1 && version === latest && (
        <EarlierSends documentId={id} version={version} correctedId={supersedesId} />
      )}
      {corrected?.documentId === id && corrected.version === version && (
        <Banner
          text={t('unchanged')}
          action={{ label: t('editDocument'), onPress: () => router.push(`/documents/${id}`) }}
        />
      )}
      {(!id || corrected) && (
        <Button
          small
          kind="outline"
          icon="add"
          label={t('registerNew')}
          onPress={() =>
            router.push({ pathname: '/documents/new', params: { toSend: 'true', supersedesId, replyToId } })
          }
        />
      )}
    </>
  );
}
