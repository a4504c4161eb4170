import { day } from '@pabal/contract/core/fields';
import { salesGroupings, type SalesScope } from '@pabal/contract/work-logs/sales-progress';
import dayjs from 'dayjs';
import { useLocalSearchParams } from 'expo-router';
import { useToday } from '@/src/hooks/use-today';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from '../strings';

export type Period = Pick<SalesScope, 'from' | 'to'>;

const whole = (unit: 'month' | 'year', around: dayjs.Dayjs) => ({
  from: around.startOf(unit).format('YYYY-MM-DD'),
  to: around.endOf(unit).format('YYYY-MM-DD'),
});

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

  const today = dayjs(useToday());
  const presets: (Period & { label: string })[] = [
    { label: t('allTime') },
    { label: t('thisMonth'), ...whole('month', today) },
    { label: t('lastMonth'), ...whole('month', today.subtract(1, 'month')) },
    { label: t('thisYear'), ...whole('year', today) },
  ];
  const preset = presets.find((option) => option.from === from && option.to === to);
  return { scope, periodName, presets, preset };
}
