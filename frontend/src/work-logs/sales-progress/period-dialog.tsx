import { rule } from '@pabal/contract/core/fields';
import { workLogsApi } from '@pabal/contract/work-logs';
import { router } from 'expo-router';
import { Chip, ChipGroup } from '@/src/components/inputs/chips';
import { DateField } from '@/src/components/inputs/fields';
import { Dialog } from '@/src/components/overlays/dialog';
import { FormButtons } from '@/src/components/screens/form-screen';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useStrings } from '../strings';
import { useScope, type Period } from './use-scope';

const period = workLogsApi.salesProgress.input
  .pick({ from: true, to: true })
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    rule({ en: 'The end cannot be before the start', ko: '종료일은 시작일보다 빠를 수 없습니다' }, ['to']),
  );

export function PeriodDialog({ onClose }: { onClose: () => void }) {
  const t = useStrings();
  const { scope, presets, preset } = useScope();

  function apply({ from, to }: Period) {
    router.setParams({ from, to });
    onClose();
  }

  const form = useSchemaForm(period, (chosen) => Promise.resolve(chosen), {
    defaultValues: scope,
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
        {presets.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            chosen={option === preset}
            onPress={() => apply(option)}
          />
        ))}
      </ChipGroup>
      <DateField form={form} name="from" label={t('from')} />
      <DateField form={form} name="to" label={t('to')} />
    </Dialog>
  );
}
