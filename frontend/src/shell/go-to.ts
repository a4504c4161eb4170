import { router } from 'expo-router';
import { Platform } from 'react-native';
import { mayLeave } from '@/src/hooks/use-leave-guard';

/** Opens a place from the navigation. A browser keeps its history; a phone starts the tab afresh. */
export async function goTo(href: string) {
  if (!(await mayLeave())) return;
  if (Platform.OS === 'web') return router.push(href);
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
