import { faxSmsApi } from '@pabal/contract/fax-sms';
import type { Channel } from '@pabal/contract/fax-sms/records';
import { useApi } from '@/src/api/queries';
import { Banner } from '@/src/components/states';
import { useStrings } from './strings';

export const useLacksLine = (channel: Channel) => useApi(faxSmsApi.lines, {}).data?.[channel] === null;

/** Shows nothing while the company has a number on this channel or, when none is named, on both. */
export function NotSetUp({ channel }: { channel?: Channel }) {
  const t = useStrings();
  const fax = useLacksLine('fax') && channel !== 'sms';
  const sms = useLacksLine('sms') && channel !== 'fax';
  if (fax && sms) return <Banner text={t('notSetUp')} />;
  return (fax || sms) && <Banner text={t(fax ? 'fax.notSetUp' : 'sms.notSetUp')} />;
}
