import { useState } from 'react';
import { Button } from '@/src/components/button';
import { Chip, ChipGroup } from '@/src/components/inputs/chips';
import { DateInput } from '@/src/components/inputs/date-input';
import { Dialog } from '@/src/components/overlays/dialog';
import { useToday } from '@/src/hooks/use-today';
import { useCommon } from '@/src/i18n/common';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';

const YEARS_OFFERED = 5;

type Dates = { from: string | undefined; to: string | undefined };

const wholeYear = (year: string) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** The year that the dates span exactly, if any. */
function yearOf({ from = '', to }: Dates) {
  const year = from.slice(0, 4);
  return from === wholeYear(year).from && to === wholeYear(year).to ? year : undefined;
}

export function useDatesLabel({ from, to }: Dates) {
  const t = useStrings();
  const format = useFormat();
  const year = yearOf({ from, to });
  if (year) return t('year', { year });
  return from || to
    ? [from, to]
        .map((day) => day && format.date(day))
        .join(' – ')
        .trim()
    : '';
}

interface Props {
  initial: Dates;
  onPick: (dates: Dates) => void;
  onClose: () => void;
}

export function DatesDialog({ initial, onPick, onClose }: Props) {
  const t = useStrings();
  const common = useCommon();
  const [from, setFrom] = useState(initial.from || undefined);
  const [to, setTo] = useState(initial.to || undefined);
  const thisYear = Number(useToday().slice(0, 4));
  const years = Array.from({ length: YEARS_OFFERED }, (_, ago) => String(thisYear - ago));
  const isReversed = Boolean(from && to && to < from);

  return (
    <Dialog
      title={t('date')}
      onClose={onClose}
      footer={<Button label={t('apply')} disabled={isReversed} onPress={() => onPick({ from, to })} />}
    >
      <ChipGroup>
        <Chip
          label={common('all')}
          chosen={!from && !to}
          onPress={() => onPick({ from: undefined, to: undefined })}
        />
        {years.map((year) => (
          <Chip
            key={year}
            label={t('year', { year })}
            chosen={year === yearOf({ from, to })}
            onPress={() => onPick(wholeYear(year))}
          />
        ))}
      </ChipGroup>
      <DateInput label={t('from')} value={from} onChange={setFrom} />
      <DateInput
        label={t('to')}
        value={to}
        onChange={setTo}
        error={isReversed ? t('datesReversed') : undefined}
      />
    </Dialog>
  );
}
