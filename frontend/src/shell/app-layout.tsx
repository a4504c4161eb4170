import { sessionsApi, type Identity } from '@pabal/contract/sessions';
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/src/api/connection';
import { useApi } from '@/src/api/queries';
import { ServerData } from '@/src/api/server-data';
import { IdentityContext, useSignIn } from '@/src/api/session';
import { withNext } from '@/src/auth/next-path';
import { Icon } from '@/src/components/icon';
import { Inline, layout } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { UploadTray } from '@/src/files/upload-tray';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useCommon } from '@/src/i18n/common';
import { NotificationWatcher } from '@/src/notifications/notification-watcher';
import { OutboxRunner } from '@/src/offline/outbox-runner';
import { palette, space, tones } from '@/src/theme';
import { LogChoicesKeeper } from '@/src/work-logs/editor/choices-keeper';
import { useBackToHome } from './go-to';
import { SceneStack } from './scene-stack';
import { useSections } from './sections';
import { Sidebar, useFolding } from './sidebar';
import { DestinationStrip, TabBar } from './tab-bar';

function OfflineBanner() {
  const t = useCommon();
  return (
    !useIsOnline() && (
      <Inline role="status" style={styles.offline}>
        <Icon name="cloud-offline-outline" size={16} tone="amber" />
        <Text variant="button" tone="amber">
          {t('offline')}
        </Text>
        <Text variant="second" style={layout.grow}>
          {t('offlineHint')}
        </Text>
      </Inline>
    )
  );
}

function Shell({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  const sections = useSections();
  const folding = useFolding();
  const { top } = useSafeAreaInsets();
  useBackToHome();

  return (
    <SafeAreaView edges={isWide ? undefined : ['top', 'left', 'right']} style={styles.shell}>
      {isWide && <Sidebar sections={sections} {...folding} />}
      <View style={layout.grow}>
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={layout.grow}>
          <OfflineBanner />
          {(!isWide || folding.isFolded) && <DestinationStrip sections={sections} />}
          {children}
          <UploadTray />
        </KeyboardAvoidingView>
        {!isWide && <TabBar sections={sections} />}
      </View>
    </SafeAreaView>
  );
}

/** A changed role or name shows without signing in again. */
function LiveIdentity({ signedIn, children }: { signedIn: Identity; children: ReactNode }) {
  const { data, isFetchedAfterMount } = useApi(sessionsApi.me, {});
  return <IdentityContext value={(isFetchedAfterMount && data) || signedIn}>{children}</IdentityContext>;
}

function ToSignIn() {
  const [next] = useState(useUnstableGlobalHref());
  return <Redirect href={withNext('/sign-in', next)} />;
}

/** Everything behind sign-in. */
export function AppLayout() {
  const signedIn = useSignIn();
  if (!signedIn) return <ToSignIn />;

  return (
    <ServerData key={signedIn.member.id} memberId={signedIn.member.id}>
      <LiveIdentity signedIn={signedIn}>
        <Shell>
          <SceneStack />
        </Shell>
        <NotificationWatcher />
        <OutboxRunner />
        {signedIn.org && <LogChoicesKeeper />}
      </LiveIdentity>
    </ServerData>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: palette.bar },
  offline: { paddingHorizontal: space.lg, paddingVertical: 6, backgroundColor: tones.amber.wash },
});
