import type { TransferSummary } from '@pabal/contract/transfers/records';
import { Capsule } from '@/src/components/capsule';
import { useStrings } from './strings';

const looks = {
  superseded: { tone: 'grey', icon: 'git-compare-outline' },
  unopened: { tone: 'amber', icon: 'mail-unread-outline' },
  opened: { tone: 'green', icon: 'mail-open-outline' },
  recalled: { tone: 'grey', icon: 'arrow-undo-outline' },
  sent: { tone: 'blue', icon: 'paper-plane-outline' },
  allReceived: { tone: 'green', icon: 'checkmark-done' },
} as const;

function nameOfState({ isSuperseded, readAt, received, total }: TransferSummary) {
  if (isSuperseded) return 'superseded';
  if (total === undefined) return readAt ? 'opened' : 'unopened';
  if (total === 0) return 'recalled';
  return received === total ? 'allReceived' : 'sent';
}

export function stateOf(transfer: TransferSummary) {
  const name = nameOfState(transfer);
  // The open-by date matters only while somebody has yet to open it.
  return {
    name,
    ...looks[name],
    deadline: name === 'unopened' || name === 'sent' ? transfer.openBy : null,
  } as const;
}

export function TransferCapsules({ transfer }: { transfer: TransferSummary }) {
  const t = useStrings();
  const { name, tone } = stateOf(transfer);
  return (
    <>
      <Capsule tone={tone} label={t(name)} />
      {transfer.isCorrection && <Capsule label={t('correction')} />}
      {transfer.isReply && <Capsule label={t('reply')} />}
    </>
  );
}

/** For the sender: "Hanul Trading and 299 others". */
export function useRecipientLine({ firstRecipient: name, total = 0 }: TransferSummary) {
  const t = useStrings();
  return name && total > 1 ? t('andOthers', { name, count: total - 1 }) : name;
}

export const recipientsPath = (transferId: string) => `/transfers/recipients/${transferId}`;
