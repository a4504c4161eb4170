import { orgsApi } from '@pabal/contract/orgs';
import { useEffect } from 'react';
import { call } from '@/src/api/client';
import { useIsOnline } from '@/src/api/connection';
import { useLanguage } from '@/src/i18n';

/** Keeps the language of the user's mail the same as the app's. A failure is made up at the next connection. */
export function useMailLanguage() {
  const language = useLanguage();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) call(orgsApi.setLanguage, { language }).catch(() => {});
  }, [language, isOnline]);
}
