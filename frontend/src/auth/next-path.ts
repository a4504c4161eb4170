import { useUrlState } from '@/src/hooks/use-url-state';

// A browser reads `//host`, `/\host` and `/<tab>/host` as another site.
const APP_PATH = /^\/[a-z]/;

/** Where to go once signed in. */
export function useNextPath() {
  const [next] = useUrlState('next');
  return APP_PATH.test(next) ? next : '/';
}

export const withNext = (pathname: string, next: string, params = {}) => ({
  pathname,
  params: next === '/' ? params : { ...params, next },
});
