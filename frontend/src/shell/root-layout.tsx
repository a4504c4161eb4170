import { systemApi } from '@pabal/contract/system';
import { DarkTheme, Slot, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { watchConnection } from '@/src/api/connection';
import { ServerData } from '@/src/api/server-data';
import { restoreSession } from '@/src/api/session';
import { send } from '@/src/api/transport';
import { Brand } from '@/src/components/brand';
import { layout } from '@/src/components/layout';
import { Overlays } from '@/src/components/overlays/dialog';
import { restoreLanguage } from '@/src/i18n';
import { palette, tones } from '@/src/theme';
import { announceRemovals, watchMemberChanges } from './member-changes';

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.page, card: palette.page, primary: tones.green.ink },
};

const probeServer = () => void send(systemApi.health, {}).catch(() => {});

export function RootLayout() {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => watchConnection(probeServer), []);
  useEffect(() => watchMemberChanges(), []);
  useEffect(() => announceRemovals(), []);
  useEffect(
    () => void Promise.allSettled([restoreLanguage(), restoreSession()]).then(() => setIsRestored(true)),
    [],
  );

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="light" />
      <ServerData>
        {isRestored ? (
          <Slot />
        ) : (
          <View style={[layout.grow, layout.centered, { backgroundColor: palette.page }]}>
            <Brand markOnly size={96} />
          </View>
        )}
        <Overlays />
      </ServerData>
    </ThemeProvider>
  );
}
