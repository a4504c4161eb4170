import { mayCall } from '@pabal/contract/core/endpoint';
import { notificationKinds, notificationsApi } from '@pabal/contract/notifications';
import { useApi } from '@/src/api/queries';
import { useIdentity } from '@/src/api/session';
import { Card } from '@/src/components/card';
import { IconCircle } from '@/src/components/icon';
import { Toggle } from '@/src/components/inputs/toggle';
import { Column, Inline } from '@/src/components/layout';
import { DetailScreen } from '@/src/components/screens/screen';
import { Text } from '@/src/components/text';
import { useAction } from '@/src/hooks/use-action';
import { kinds } from './kinds';
import { PermissionBanner } from './permission-banner';
import { useStrings } from './strings';

export function NotificationSettingsScreen() {
  const t = useStrings();
  const { role } = useIdentity().member;
  const setKind = useAction(notificationsApi.setKind);
  const offered = notificationKinds.filter((kind) => mayCall(role, kinds[kind].for));

  return (
    <DetailScreen
      title={t('settings')}
      back="/more"
      maxWidth={720}
      query={useApi(notificationsApi.settings, {})}
    >
      {({ muted }) => (
        <>
          <PermissionBanner />
          <Text variant="second">{t('settingsHint')}</Text>
          <Card>
            <Column gap="xs">
              {offered.map((kind) => (
                <Inline key={kind} gap="md">
                  <IconCircle name={kinds[kind].icon} tone={muted.includes(kind) ? 'grey' : 'green'} />
                  <Column grow>
                    <Toggle
                      label={t(kind)}
                      value={!muted.includes(kind)}
                      onChange={(enabled) => setKind.run({ kind, enabled })}
                    />
                  </Column>
                </Inline>
              ))}
            </Column>
          </Card>
        </>
      )}
    </DetailScreen>
  );
}
