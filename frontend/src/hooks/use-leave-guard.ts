import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useId } from 'react';
import { Platform } from 'react-native';
import { confirm } from '@/src/components/overlays/prompts';
import { common } from '@/src/i18n/common';

const page = Platform.OS === 'web' ? window : undefined;

/** Forms on the screen in front that hold unsaved input, each with its entry in the browser's history. */
const unsaved = new Map<string, { state: unknown; href?: string }>();

/** Asks first if the screen in front holds unsaved input. */
export async function mayLeave() {
  if (unsaved.size === 0) return true;
  const agreed = await confirm({
    title: common('leaveTitle'),
    text: common('leaveText'),
    action: common('leave'),
    danger: true,
  });
  if (agreed) unsaved.clear();
  return agreed;
}

page?.addEventListener('beforeunload', (event) => unsaved.size > 0 && event.preventDefault());

// The router cannot refuse the browser's Back. This listener is older than its own, so it can undo the step.
page?.addEventListener('popstate', (event) => {
  const [entry] = unsaved.values();
  if (!entry) return;
  event.stopImmediatePropagation();
  page.history.pushState(entry.state, '', entry.href);
  void mayLeave().then((agreed) => agreed && page.history.back());
});

/** Asks before unsaved input is lost to Back, a tab or a reload. Call `letGo` before leaving after a save. */
export function useLeaveGuard(isUnsaved: boolean) {
  const id = useId();
  const navigation = useNavigation();
  usePreventRemove(
    isUnsaved,
    ({ data }) => void mayLeave().then((agreed) => agreed && navigation.dispatch(data.action)),
  );

  useFocusEffect(
    useCallback(() => {
      if (isUnsaved) unsaved.set(id, { state: page?.history.state, href: page?.location.href });
      return () => void unsaved.delete(id);
    }, [id, isUnsaved]),
  );

  return { letGo: () => void unsaved.delete(id) };
}
