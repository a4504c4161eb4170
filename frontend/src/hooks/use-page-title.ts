import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '@/src/i18n';
import { common } from '@/src/i18n/common';

/** Names the browser's tab while the screen is in front. */
export function usePageTitle(title: string) {
  const language = useLanguage();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      document.title = `${title} · ${common('appName')}`;
      document.documentElement.lang = language;
    }, [title, language]),
  );
}
