import { rule } from '@pabal/contract/core/fields';
import { workLogsApi } from '@pabal/contract/work-logs';
import type { SalesScope } from '@pabal/contract/work-logs/sales-progress';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { Chip, ChipGroup } from '@/src/components/inputs/chips';
import { DateField } from '@/src/components/inputs/fields';
import { Dialog } from '@/src/components/overlays/dialog';
import { FormButtons } from '@/src/components/screens/form-screen';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useToday } from '@/src/hooks/use-today';
import { useStrings } from '../strings';

type Period = Pick<SalesScope, 'from' | 'to'>;

const period = workLogsApi.salesProgress.input
  .pick({ from: true, to: true })
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    rule({ en: 'The end cannot be before the start', ko: '종료일은 시작일보다 빠를 수 없습니다' }, ['to']),
  );

const whole = (unit: 'month' | 'year', around: dayjs.Dayjs) => ({
  from: around.startOf(unit).format('YYYY-MM-DD'),
  to: around.endOf(unit).format('YYYY-MM-DD'),
});

export function PeriodDialog({ current, onClose }: { current: Period; onClose: () => void }) {
  const t = useStrings();
  const today = dayjs(useToday());
  const presets = [
    ['allTime', {}],
    ['thisMonth', whole('month', today)],
    ['lastMonth', whole('month', today.subtract(1, 'month'))],
    ['thisYear', whole('year', today)],
  ] as const;

  function apply({ from, to }: Period) {
    router.setParams({ from, to });
    onClose();
  }

  const form = useSchemaForm(period, (chosen) => Promise.resolve(chosen), {
    defaultValues: current,
    onDone: apply,
    asksBeforeLeaving: false,
  });

  return (
    <Dialog
      title={t('period')}
      onClose={onClose}
      footer={<FormButtons form={form} submitLabel={t('apply')} />}
    >
      <ChipGroup>
        {presets.map(([name, days]) => (
          <Chip key={name} label={t(name)} onPress={() => apply(days)} />
        ))}
      </ChipGroup>
      <DateField form={form} name="from" label={t('from')} />
      <DateField form={form} name="to" label={t('to')} />
    </Dialog>
  );
}
