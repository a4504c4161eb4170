import { mayCall } from '@pabal/contract/core/endpoint';
import { faxSmsApi } from '@pabal/contract/fax-sms';
import { formatPhoneNumber } from '@pabal/contract/phone-numbers';
import { router } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import type { Action } from '@/src/components/button';
import { Tabs } from '@/src/components/inputs/chips';
import { showMenu } from '@/src/components/overlays/prompts';
import { useCommon } from '@/src/i18n/common';
import { NotSetUp } from './not-set-up';
import { useStrings } from './strings';

export const INBOX = '/fax-sms';
export const SENT = '/fax-sms/sent';

/** The head and the tabs that the fax inbox and the sent list share. */
export function useBoxFrame(box: string) {
  const t = useStrings();
  const common = useCommon();
  const { member } = useIdentity();
  const { data: lines } = useApi(faxSmsApi.lines, {});

  const sendFax: Action = {
    label: t('sendFax'),
    icon: 'print-outline',
    onPress: () => router.push('/fax-sms/new'),
  };
  const bulk: Action = {
    label: t('bulk'),
    icon: 'megaphone-outline',
    onPress: () => router.push('/fax-sms/bulk'),
  };
  const send: Action = {
    label: common('send'),
    onPress: mayCall(member.role, faxSmsApi.sendBulk.caller)
      ? () => showMenu(common('send'), [sendFax, bulk])
      : sendFax.onPress,
  };

  return {
    title: t('title'),
    second: lines?.fax ? t('ourNumber', { number: formatPhoneNumber(lines.fax) }) : undefined,
    phoneBack: '/more',
    add: send,
    filters: (
      <>
        <Tabs
          value={box}
          onChange={(path) => router.replace(path)}
          options={[
            { value: INBOX, label: t('inbox') },
            { value: SENT, label: t('sent') },
          ]}
        />
        <NotSetUp channel={box === INBOX ? 'fax' : undefined} />
      </>
    ),
  };
}
