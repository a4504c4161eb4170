import { faxSmsApi } from '@pabal/contract/fax-sms';
import type { Channel } from '@pabal/contract/fax-sms/records';
import { useApi } from '@/src/api/queries';
import { Banner } from '@/src/components/states';
import { useStrings } from './strings';

/** Shows nothing while the company has a number on this channel. */
export function NotSetUp({ channel }: { channel: Channel }) {
  const t = useStrings();
  const { data: lines } = useApi(faxSmsApi.lines, {});
  return lines?.[channel] === null && <Banner text={t(`${channel}.notSetUp`)} />;
}
