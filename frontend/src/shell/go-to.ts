import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { mayLeave } from '@/src/hooks/use-leave-guard';

/** Opens a place from the navigation. A browser keeps its history; a phone starts the tab afresh. */
export async function goTo(href: string) {
  if (!(await mayLeave())) return;
  if (Platform.OS === 'web') return router.push(href);
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** With no earlier screen, Android's back button goes to Home before it leaves the app. */
export function useBackToHome() {
  const isHome = usePathname() === '/';
  useEffect(() => {
    if (Platform.OS !== 'android' || isHome) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canGoBack()) return false;
      void goTo('/');
      return true;
    });
    return () => listener.remove();
  }, [isHome]);
}
