import { router } from 'expo-router';
import { useState } from 'react';
import { Chip, ChipBar } from '@/src/components/inputs/chips';
import { PickerDialog } from '@/src/components/inputs/picker';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { DatesDialog, useDatesLabel } from './dates-dialog';
import { useStrings } from './strings';
import { TagDialog } from './tag-dialog';
import { useTypeOptions } from './use-type-options';

export function useFilters() {
  const [type] = useUrlState('type');
  const [tag] = useUrlState('tag');
  const [from] = useUrlState('from');
  const [to] = useUrlState('to');
  const [onlyVoid] = useUrlState('void');
  const filters = { type, tag, from, to, void: onlyVoid === 'true' };
  return { filters, isFiltered: Object.values(filters).some(Boolean) };
}

const noFilters = { type: undefined, tag: undefined, from: undefined, to: undefined, void: undefined };

export function FilterBar({ typesShown }: { typesShown: string[] }) {
  const t = useStrings();
  const common = useCommon();
  const { filters, isFiltered } = useFilters();
  const typeOptions = useTypeOptions(filters.type, ...typesShown);
  const chosen = { type: filters.type, dates: useDatesLabel(filters), tag: filters.tag && `#${filters.tag}` };
  const [asking, setAsking] = useState<keyof typeof chosen>();
  const close = () => setAsking(undefined);

  function change(params: Partial<Record<keyof typeof filters, string>>) {
    close();
    router.setParams(params);
  }

  return (
    <>
      <ChipBar>
        {(['type', 'dates', 'tag'] as const).map((name) => (
          <Chip
            key={name}
            aria-label={chosen[name] ? `${t(name)}: ${chosen[name]}` : t(name)}
            label={chosen[name] || t(name)}
            chosen={Boolean(chosen[name])}
            trailingIcon="chevron-down"
            onPress={() => setAsking(name)}
          />
        ))}
        <Chip
          role="checkbox"
          aria-checked={filters.void}
          label={t('void')}
          chosen={filters.void}
          onPress={() => change({ void: filters.void ? undefined : 'true' })}
        />
        {isFiltered && <Chip icon="close" label={t('clearFilters')} onPress={() => change(noFilters)} />}
      </ChipBar>
      {asking === 'type' && (
        <PickerDialog
          title={t('type')}
          options={[{ value: '', label: common('all') }, ...typeOptions]}
          chosen={[filters.type]}
          onPick={(type) => change({ type: type || undefined })}
          onClose={close}
        />
      )}
      {asking === 'dates' && <DatesDialog initial={filters} onPick={change} onClose={close} />}
      {asking === 'tag' && (
        <TagDialog chosen={filters.tag} onPick={(tag) => change({ tag })} onClose={close} />
      )}
    </>
  );
}
