import { notificationsApi } from '@pabal/contract/notifications';
import { router } from 'expo-router';
import { useList } from '@/src/api/queries';
import { Button, IconButton } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { useAction } from '@/src/hooks/use-action';
import { useLanguage } from '@/src/i18n';
import { dotted, useFormat } from '@/src/i18n/format';
import { kinds } from './kinds';
import { useStrings } from './strings';
import { useOpenNotification } from './use-open-notification';

export function NotificationsScreen() {
  const t = useStrings();
  const language = useLanguage();
  const format = useFormat();
  const list = useList(notificationsApi.list, {});
  const open = useOpenNotification();
  const markAllRead = useAction(notificationsApi.markAllRead);

  const tools = (
    <>
      {Boolean(list.firstPage?.unread) && (
        <Button small kind="outline" label={t('markAllRead')} onPress={() => markAllRead.run({})} />
      )}
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={() => router.push('/more/notifications')}
      />
    </>
  );

  return (
    <ListScreen
      title={t('notifications')}
      back="/"
      tools={tools}
      list={list}
      empty={{ icon: 'notifications-outline', title: t('none'), hint: t('noneHint') }}
      renderItem={(notification) => (
        <Row
          icon={kinds[notification.kind].icon}
          tone={notification.readAt ? 'grey' : 'blue'}
          title={notification.text[language]}
          capsules={!notification.readAt && <Capsule tone="blue" label={t('unread')} />}
          date={dotted(t(notification.kind), format.recent(notification.createdAt))}
          onPress={() => open(notification)}
        />
      )}
    />
  );
}
