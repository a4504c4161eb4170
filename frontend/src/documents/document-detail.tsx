import { documentsApi } from '@pabal/contract/documents';
import type { DocumentDetail } from '@pabal/contract/documents/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { call } from '@/src/api/client';
import { useApi } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { Facts } from '@/src/components/facts';
import { askText } from '@/src/components/overlays/ask-text';
import { Row } from '@/src/components/row';
import { DetailScreen } from '@/src/components/screens/screen';
import { Banner } from '@/src/components/states';
import { useRefresh } from '@/src/hooks/use-action';
import { useCommon } from '@/src/i18n/common';
import { dotted, useFormat } from '@/src/i18n/format';
import { ReadersDialog } from './readers-dialog';
import { useStrings } from './strings';
import { VersionHistory } from './version-history';
import { VersionSummary } from './version-summary';

interface Props {
  document: DocumentDetail;
}

function Registration({ document }: Props) {
  const t = useStrings();
  const format = useFormat();
  const [isChoosingReaders, setIsChoosingReaders] = useState(false);
  const { readers, received, author, createdAt, actions } = document;
  const chosenReaders = [
    t(received ? 'handlersAndAdmins' : 'authorAndAdmins'),
    ...[...readers.departments, ...readers.members].map(({ name }) => name),
  ];

  return (
    <Section
      title={t('registration')}
      action={
        actions.includes('setReaders') && {
          label: t('changeReaders'),
          icon: 'people-outline',
          onPress: () => setIsChoosingReaders(true),
        }
      }
    >
      <Facts
        facts={[
          [t(received ? 'intakeNumber' : 'number'), document.docNumber],
          [t('senderNumber'), received?.senderNumber],
          [t('registeredBy'), dotted(author.name, format.dateTime(createdAt))],
          [t('readers'), readers.company ? t('company') : chosenReaders.join(', ')],
          [t('retention'), t(document.retention)],
        ]}
      />
      {isChoosingReaders && <ReadersDialog document={document} onClose={() => setIsChoosingReaders(false)} />}
    </Section>
  );
}

function TransferLinks({ document: { id, received, wasSent } }: Props) {
  const t = useStrings();
  return (
    <>
      {received && (
        <Row
          icon="mail-open-outline"
          title={t('receivedFrom', { name: received.senderName })}
          second={t('receivedHint')}
          onPress={() => router.push(`/transfers/${received.transferId}`)}
        />
      )}
      {wasSent && (
        <Row
          icon="paper-plane-outline"
          tone="blue"
          title={t('sentTitle')}
          second={t('sentHint')}
          onPress={() => router.push(`/transfers?box=outbox&documentId=${id}`)}
        />
      )}
    </>
  );
}

function VoidButton({ document: { id } }: Props) {
  const t = useStrings();
  const refresh = useRefresh();
  const ask = () =>
    askText({
      danger: true,
      icon: 'ban-outline',
      title: t('markVoid'),
      text: t('voidText'),
      label: t('reason'),
      action: t('markVoid'),
      save: (reason) => call(documentsApi.markVoid, { id, reason }).then(refresh),
    });
  return <Button kind="outline" tone="red" icon="ban-outline" label={t('markVoid')} onPress={ask} />;
}

function Detail({ document }: Props) {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const { id, version, voided, actions } = document;
  return (
    <>
      {voided && (
        <Banner
          tone="red"
          icon="ban-outline"
          text={t('voidedBy', { name: voided.by.name, date: format.date(voided.at), reason: voided.reason })}
        />
      )}
      <VersionSummary
        document={document}
        actions={[
          actions.includes('edit') && {
            label: common('edit'),
            icon: 'create-outline',
            onPress: () => router.push(`/documents/${id}/edit`),
          },
          actions.includes('send') && {
            label: t('send'),
            icon: 'paper-plane-outline',
            onPress: () => router.push(`/transfers/new?documentId=${id}&version=${version}`),
          },
        ]}
      />
      <Registration document={document} />
      <TransferLinks document={document} />
      <VersionHistory document={document} />
      {actions.includes('void') && <VoidButton document={document} />}
    </>
  );
}

export function DocumentDetailScreen({ id }: { id: string }) {
  const t = useStrings();
  const query = useApi(documentsApi.read, { id });
  return (
    <DetailScreen title={t('document')} back="/documents" query={query}>
      {(document) => <Detail document={document} />}
    </DetailScreen>
  );
}
