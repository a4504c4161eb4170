import { day } from '@pabal/contract/core/fields';
import { salesGroupings, type SalesScope } from '@pabal/contract/work-logs/sales-progress';
import { useLocalSearchParams } from 'expo-router';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from '../strings';

/** The grouping and the period that the URL names. */
export function useScope() {
  const t = useStrings();
  const format = useFormat();
  const params = useLocalSearchParams();
  const [by] = useUrlChoice('by', salesGroupings);
  const [from, to] = [params.from, params.to].map((given) => day.safeParse(given).data);

  const scope: SalesScope = { by, ...(from && { from }), ...(to && { to }) };
  const periodName =
    from || to
      ? [from, to]
          .map((bound) => bound && format.date(bound))
          .join(' – ')
          .trim()
      : t('allTime');
  return { scope, periodName };
}
