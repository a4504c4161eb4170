import { router, useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useId, useRef } from 'react';
import { Platform } from 'react-native';
import { confirm, dismissPrompts, isPrompting } from '@/src/components/overlays/prompts';
import { common } from '@/src/i18n/common';

const page = Platform.OS === 'web' ? window : undefined;

const currentEntry = () => ({
  state: page?.history.state as { id: string } | null,
  href: page?.location.href,
});
type Entry = ReturnType<typeof currentEntry>;

/** Forms on the screen in front that hold unsaved input, each with its entry in the browser's history. */
const unsaved = new Map<string, Entry>();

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
  // On the way back to a form, the router shows it first and only then steps to its entry.
  if (!entry || entry.state?.id === currentEntry().state?.id) return dismissPrompts();
  event.stopImmediatePropagation();
  page.history.pushState(entry.state, '', entry.href);
  // The address may have gained a filter since the entry was noted, so the router writes it again.
  router.setParams({});
  // An open question may hold input of its own, so it is answered first.
  if (!isPrompting()) void mayLeave().then((agreed) => agreed && page.history.back());
});

/** Asks before unsaved input is lost to Back, a tab or a reload. Call `letGo` before leaving after a save. */
export function useLeaveGuard(isUnsaved: boolean) {
  const id = useId();
  const ownEntry = useRef<Entry>(undefined);
  const navigation = useNavigation();
  usePreventRemove(
    isUnsaved,
    ({ data }) => void mayLeave().then((agreed) => agreed && navigation.dispatch(data.action)),
  );

  useFocusEffect(
    useCallback(() => {
      if (isUnsaved) unsaved.set(id, ownEntry.current ?? currentEntry());
      return () => {
        unsaved.delete(id);
        ownEntry.current = currentEntry();
      };
    }, [id, isUnsaved]),
  );

  return { letGo: () => void unsaved.delete(id) };
}
