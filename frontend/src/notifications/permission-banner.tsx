import { useQuery } from '@tanstack/react-query';
import { Linking, Platform } from 'react-native';
import { useServices } from '@/src/api/services';
import { Banner } from '@/src/components/states';
import { askPermission, readPermission } from './permission';
import { useStrings } from './strings';

/** Says how to turn notifications on. It checks again when the app returns from the settings. */
export function PermissionBanner() {
  const t = useStrings();
  const { pushGateway } = useServices();
  const { data, refetch } = useQuery({ queryKey: ['notification-permission'], queryFn: readPermission });

  // Firefox and Safari ask only after a click, so the question at sign-in may never have shown.
  if (data === 'undetermined' && pushGateway) {
    const allow = { label: t('allow'), onPress: () => askPermission().then(() => refetch()) };
    return <Banner tone="blue" icon="notifications-outline" text={t('undecided')} action={allow} />;
  }

  if (data !== 'denied') return null;
  const isPhone = Platform.OS !== 'web';
  return (
    <Banner
      icon="notifications-off-outline"
      text={t(isPhone ? 'deniedOnPhone' : 'deniedInBrowser')}
      action={isPhone && { label: t('openSettings'), onPress: () => Linking.openSettings() }}
    />
  );
}
