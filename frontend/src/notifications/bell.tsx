import { notificationsApi } from '@pabal/contract/notifications';
import { StyleSheet, View } from 'react-native';
import { useApi } from '@/src/api/queries';
import { IconButton } from '@/src/components/button';
import { Badge } from '@/src/components/capsule';
import { LATEST } from './news';
import { useStrings } from './strings';

export function Bell({ onPress }: { onPress: () => unknown }) {
  const t = useStrings();
  const count = useApi(notificationsApi.list, LATEST).data?.unread;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count ? t('bell', { count }) : t('notifications')}
        onPress={onPress}
      />
      <View aria-hidden style={styles.badge}>
        <Badge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
