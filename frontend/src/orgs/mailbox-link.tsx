import { Linking } from 'react-native';
import { useServices } from '@/src/api/services';
import { Button } from '@/src/components/button';
import { useStrings } from './strings';

/** Shown wherever a code is awaited, if the entry point named a mailbox. */
export function MailboxLink() {
  const t = useStrings();
  const { mailboxUrl } = useServices();
  if (!mailboxUrl) return null;
  return (
    <Button
      kind="quiet"
      icon="open-outline"
      label={t('openMailbox')}
      onPress={() => Linking.openURL(mailboxUrl)}
    />
  );
}
