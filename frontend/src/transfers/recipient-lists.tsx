import type { InputOf } from '@pabal/contract/core/endpoint';
import type { ConfirmationState } from '@pabal/contract/receipts';
import { transfersApi } from '@pabal/contract/transfers';
import type { Transfer, TransferRecipient } from '@pabal/contract/transfers/records';
import { useEffect } from 'react';
import { useList } from '@/src/api/queries';
import { Capsule } from '@/src/components/capsule';
import { Row } from '@/src/components/row';
import { InlineList } from '@/src/components/screens/list-screen';
import { Banner } from '@/src/components/states';
import { useAction } from '@/src/hooks/use-action';
import { useFormat } from '@/src/i18n/format';
import { ConfirmationLists } from '@/src/receipts/confirmation-lists';
import { useChaseStrings } from './chase-strings';
import { useRecipientMenu } from './use-recipient-menu';

const MAIL_POLL_MS = 3000;

interface Props {
  transfer: Transfer;
  q: string;
}

function useRecipients(
  { transfer: { id }, q }: Props,
  state: InputOf<typeof transfersApi.recipients>['state'],
) {
  const list = useList(transfersApi.recipients, { id, state, q }, { keepPrevious: true });
  const { refetch } = list;
  // A refusal is announced on the socket, but mail that simply goes out is not.
  const isMailWaiting =
    state === 'not-confirmed' && list.items?.some(({ mailState }) => mailState === 'queued');
  useEffect(() => {
    if (!isMailWaiting) return;
    const timer = setInterval(() => void refetch(), MAIL_POLL_MS);
    return () => clearInterval(timer);
  }, [isMailWaiting, refetch]);
  return list;
}

/** It never says "delivered": all that is known is whether our own mail server took the mail. */
function WhyNotConfirmed({ recipient: { mailState } }: { recipient: TransferRecipient }) {
  const t = useChaseStrings();
  if (mailState === 'refused') return <Capsule tone="red" label={t('refused')} />;
  return (
    <>
      <Capsule tone="amber" label={t('notOpened')} />
      {mailState === 'queued' && <Capsule label={t('mailWaiting')} />}
    </>
  );
}

export function StandingRecipients({ only, ...props }: Props & { only?: ConfirmationState }) {
  const { menuOf, dialog } = useRecipientMenu();
  return (
    <>
      <ConfirmationLists
        read={props.transfer.received ?? 0}
        total={props.transfer.total ?? 0}
        confirmed={useRecipients(props, 'confirmed')}
        notConfirmed={useRecipients(props, 'not-confirmed')}
        isFiltered={Boolean(props.q)}
        only={only}
        extrasOf={(recipient) =>
          recipient.readAt
            ? {}
            : { capsules: <WhyNotConfirmed recipient={recipient} />, menu: menuOf(recipient) }
        }
      />
      {dialog}
    </>
  );
}

export function RefusedRecipients(props: Props) {
  const t = useChaseStrings();
  const { id, actions } = props.transfer;
  const { menuOf, dialog } = useRecipientMenu();
  const resend = useAction(transfersApi.resend, { success: t('resent') });
  return (
    <>
      {actions.includes('resend') && (
        <Banner text={t('refusedHint')} action={{ label: t('resend'), onPress: () => resend.run({ id }) }} />
      )}
      <InlineList
        list={useRecipients(props, 'refused')}
        isFiltered={Boolean(props.q)}
        empty={{ icon: 'checkmark-done', title: t('noneRefused') }}
        renderItem={(recipient) => (
          <Row
            icon="alert"
            tone="red"
            title={recipient.name}
            second={recipient.detail}
            menu={menuOf(recipient)}
          />
        )}
      />
      {dialog}
    </>
  );
}

export function RecalledRecipients(props: Props) {
  const t = useChaseStrings();
  const format = useFormat();
  return (
    <InlineList
      list={useRecipients(props, 'recalled')}
      isFiltered={Boolean(props.q)}
      empty={{ icon: 'arrow-undo-outline', title: t('noneRecalled') }}
      renderItem={({ name, detail, recalledAt, recalledByName }) => (
        <Row
          icon="arrow-undo-outline"
          tone="grey"
          title={name}
          second={detail}
          capsules={<Capsule label={t('recalledBy', { name: recalledByName ?? '' })} />}
          date={recalledAt ? format.dateTime(recalledAt) : undefined}
        />
      )}
    />
  );
}
