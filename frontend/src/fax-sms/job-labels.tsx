import type { SendJobSummary } from '@pabal/contract/fax-sms/records';
import { formatPhoneNumber } from '@pabal/contract/phone-numbers';
import { Capsule } from '@/src/components/capsule';
import { useStrings } from './strings';

const stateTones = {
  queued: 'amber',
  sending: 'blue',
  done: 'green',
  failed: 'red',
  stopped: 'grey',
} as const;

/** Names a job by its recipients. */
export function useJobTitle() {
  const t = useStrings();
  return ({ firstRecipient, total }: SendJobSummary) => {
    const name = firstRecipient.name ?? formatPhoneNumber(firstRecipient.to);
    return total > 1 ? t('andOthers', { name, count: total - 1 }) : name;
  };
}

export function JobCapsules({ job }: { job: SendJobSummary }) {
  const t = useStrings();
  const { channel, failed, wasStopped } = job;
  const state = wasStopped ? 'stopped' : job.state;
  return (
    <>
      <Capsule label={t(channel)} />
      <Capsule tone={stateTones[state]} label={t(`state.${state}`)} />
      {failed > 0 && state !== 'failed' && !wasStopped && (
        <Capsule tone="red" label={t('failedCount', { count: failed })} />
      )}
    </>
  );
}
