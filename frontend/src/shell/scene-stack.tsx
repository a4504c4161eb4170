import { Stack } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Backdrop } from '@/src/components/brand';
import { layout } from '@/src/components/layout';

// A browser's history grows all day, so only the nearest screens stay mounted.
const KEPT_SCENES = 3;

function Scene({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isBuried = useNavigationState(({ routes }) =>
    routes.slice(0, -KEPT_SCENES).some((route) => route.key === routeKey),
  );
  return (
    !isBuried && (
      <View role="main" style={layout.grow}>
        <Backdrop />
        {children}
      </View>
    )
  );
}

export function SceneStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: 'fade', animationDuration: 150 }}
      screenLayout={({ route, children }) => <Scene routeKey={route.key}>{children}</Scene>}
    />
  );
}
