import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '@/src/i18n';
import { common } from '@/src/i18n/common';

/** On the screen in front, from the list to the record that is open beside it. */
const titles = new Map<string, string>();

function showLatest() {
  const title = [...titles.values()].at(-1);
  if (title) document.title = `${title} · ${common('appName')}`;
}

/** Names the browser's tab while the screen is in front. */
export function usePageTitle(title: string | false) {
  const id = useId();
  const language = useLanguage();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web' || !title) return;
      document.documentElement.lang = language;
      titles.set(id, title);
      showLatest();
      return () => {
        titles.delete(id);
        showLatest();
      };
    }, [id, title, language]),
  );
}
