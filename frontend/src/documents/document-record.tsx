import { documentsApi } from '@pabal/contract/documents';
import type { DocumentDetail } from '@pabal/contract/documents/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { call } from '@/src/api/client';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { Facts } from '@/src/components/facts';
import { askText } from '@/src/components/overlays/ask-text';
import { Row } from '@/src/components/row';
import { useRefresh } from '@/src/hooks/use-action';
import { dotted, useFormat } from '@/src/i18n/format';
import { ReadersDialog } from './readers-dialog';
import { useStrings } from './strings';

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
          [t('sender'), received?.senderName],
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

function TransferLinks({ document: { id, received, actions } }: Props) {
  const t = useStrings();
  return (
    <>
      {received && actions.includes('openTransfer') && (
        <Row
          icon="mail-open-outline"
          title={t('receivedFrom', { name: received.senderName })}
          second={t('receivedHint')}
          onPress={() => router.push(`/transfers/${received.transferId}`)}
        />
      )}
      {actions.includes('trackSent') && (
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

function VoidButton({ document: { id, actions } }: Props) {
  const t = useStrings();
  const refresh = useRefresh();
  const ask = () =>
    askText({
      danger: true,
      icon: 'ban-outline',
      title: t('markVoid'),
      text: t('voidText') + (actions.includes('trackSent') ? ` ${t('voidLeavesSent')}` : ''),
      label: t('reason'),
      action: t('markVoid'),
      save: (reason) => call(documentsApi.markVoid, { id, reason }).then(refresh),
    });
  return <Button kind="outline" tone="red" icon="ban-outline" label={t('markVoid')} onPress={ask} />;
}

export function DocumentRecord({ document }: Props) {
  return (
    <>
      <Registration document={document} />
      <TransferLinks document={document} />
      {document.actions.includes('void') && <VoidButton document={document} />}
    </>
  );
}
