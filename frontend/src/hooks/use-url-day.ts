import { day } from '@pabal/contract/core/fields';
import { useToday } from './use-today';
import { useUrlState } from './use-url-state';

/** A calendar day that lives in the URL. It is today until the URL holds a real one. */
export function useUrlDay(name: string) {
  const today = useToday();
  const [value, setValue] = useUrlState(name);
  return [day.safeParse(value).data ?? today, setValue] as const;
}
