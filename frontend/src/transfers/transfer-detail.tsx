import { errors } from '@pabal/contract/core/errors';
import type { Transfer } from '@pabal/contract/transfers/records';
import { router } from 'expo-router';
import { hasCode } from '@/src/api/api-error';
import { Button } from '@/src/components/button';
import { FeaturedCard, Section } from '@/src/components/card';
import { Facts } from '@/src/components/facts';
import { DetailScreen } from '@/src/components/screens/screen';
import { useSelection } from '@/src/components/screens/split-view';
import { Banner } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { Tiles } from '@/src/components/tiles';
import { FileRow } from '@/src/files/attachment-list';
import { dotted, useFormat } from '@/src/i18n/format';
import { OtherCompanyHint } from '@/src/orgs/company-switcher';
import { RelatedTransfers } from './related-transfers';
import { useStrings } from './strings';
import { StandingBanner } from './standing-banner';
import { recipientsPath, stateOf, TransferCapsules, useRecipientLine } from './transfer-state';
import { useOpenedTransfer } from './use-opened-transfer';

interface Props {
  transfer: Transfer;
}

function Headline({ transfer }: Props) {
  const t = useStrings();
  const format = useFormat();
  const { select } = useSelection('/transfers');
  const { deadline } = stateOf(transfer);
  return (
    <>
      <StandingBanner transfer={transfer} onOpen={select} />
      <FeaturedCard
        headline={transfer.title}
        capsules={<TransferCapsules transfer={transfer} />}
        date={format.dateTime(transfer.sentAt)}
        deadline={deadline && t('openBy', { date: format.weekday(deadline) })}
      >
        {transfer.readAt && <Text variant="second">{transfer.fromOrgName}</Text>}
        {transfer.note ? <Text selectable>{transfer.note}</Text> : null}
      </FeaturedCard>
    </>
  );
}

function Progress({ transfer: { id, received = 0, total = 0, refused = 0, actions } }: Props) {
  const t = useStrings();
  const show = (view: string) => () => router.push(`${recipientsPath(id)}?view=${view}`);
  const waiting = total - received;
  return (
    <>
      <Tiles
        tiles={[
          {
            label: t('confirmed'),
            figure: received,
            tone: 'green',
            icon: 'checkmark-done',
            onPress: show('confirmed'),
          },
          {
            label: t('notConfirmed'),
            figure: waiting,
            tone: waiting ? 'amber' : 'grey',
            icon: 'time-outline',
            onPress: show('not-confirmed'),
          },
        ]}
      />
      {actions.includes('resend') && (
        <Banner
          icon="alert-circle-outline"
          text={t('refusedCount', { count: refused })}
          action={{ label: t('review'), onPress: show('refused') }}
        />
      )}
    </>
  );
}

function TransferFacts({ transfer }: Props) {
  const t = useStrings();
  const format = useFormat();
  const { readAt, remindedAt, remindAt } = transfer;
  return (
    <Facts
      facts={[
        [t('from'), dotted(transfer.fromOrgName, transfer.senderName)],
        [t('to'), useRecipientLine(transfer)],
        [t(transfer.archived ? 'sendersNumber' : 'number'), transfer.docNumber],
        [t('version'), transfer.version],
        [t('intakeNumber'), transfer.archived?.intakeNumber],
        [t('type'), transfer.type],
        [t('date'), format.date(transfer.date)],
        [t('firstOpened'), readAt && dotted(transfer.readByName, format.dateTime(readAt))],
        [t('lastReminder'), remindedAt && format.dateTime(remindedAt)],
        [t('nextReminder'), stateOf(transfer).deadline && remindAt && format.dateTime(remindAt)],
      ]}
    />
  );
}

function Buttons({ transfer }: Props) {
  const t = useStrings();
  const { id, actions, total } = transfer;
  const documentId = transfer.documentId ?? transfer.archived?.documentId;
  const goTo = (path: string) => () => router.push(path);
  return (
    <>
      {total !== undefined && (
        <Button icon="eye-outline" label={t('seeRecipients')} onPress={goTo(recipientsPath(id))} />
      )}
      {actions.includes('reply') && (
        <Button
          icon="arrow-undo-outline"
          label={t('sendReply')}
          onPress={goTo(`/transfers/new?replyToId=${id}`)}
        />
      )}
      {actions.includes('correct') && (
        <Button
          kind="outline"
          icon="git-compare-outline"
          label={t('sendCorrection')}
          onPress={goTo(`/transfers/new?supersedesId=${id}`)}
        />
      )}
      {documentId && (
        <Button
          kind="outline"
          icon="archive-outline"
          label={t('inArchive')}
          onPress={goTo(`/documents/${documentId}`)}
        />
      )}
    </>
  );
}

export function TransferDetail({ id }: { id: string }) {
  const t = useStrings();
  const query = useOpenedTransfer(id);
  return (
    <DetailScreen
      title={t('transfer')}
      back="/transfers"
      query={query}
      footer={hasCode(query.error, errors.notFound) && <OtherCompanyHint />}
    >
      {(transfer) => (
        <>
          <Headline transfer={transfer} />
          {Boolean(transfer.total) && <Progress transfer={transfer} />}
          <Section title={t('files')} count={transfer.files?.length}>
            {transfer.files?.map((file) => (
              <FileRow key={file.id} file={file} />
            ))}
          </Section>
          <TransferFacts transfer={transfer} />
          <Buttons transfer={transfer} />
          {transfer.related.length > 0 && <RelatedTransfers related={transfer.related} />}
        </>
      )}
    </DetailScreen>
  );
}
